import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

// By default, NetInfo on iOS polls a Google address. This must run before the first listener is added.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * An unknown state counts as online. `isInternetReachable` is ignored: it is false without the poll, and on a local network
 * that has the backend but no internet.
 */
function isOnlineState(state: NetInfoState): boolean {
    return state.isConnected !== false;
}

/** Reads the network state from the operating system, for an action that is about to run. */
export async function checkIsOnline(): Promise<boolean> {
    return isOnlineState(await NetInfo.refresh());
}

/** Calls `listener` with the current state and at each change. Returns the function that unsubscribes. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    let wasOnline: boolean | undefined;
    // NetInfo also calls its listeners for each `refresh`.
    return NetInfo.addEventListener(state => {
        const isOnline = isOnlineState(state);
        if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            listener(isOnline);
        }
    });
}

export const connectivityStore = createStore(() => ({ isOnline: true }));

subscribeToConnectivity(isOnline => connectivityStore.setState({ isOnline }));
