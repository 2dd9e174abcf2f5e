type Listener = (state: { isConnected: boolean | null }) => void;

const listeners = new Set<Listener>();

/** `isConnected: null` is an unknown state. Assigning it changes the network without telling the listeners. */
export const fakeNetwork: { isConnected: boolean | null } = { isConnected: true };

export function emitNetworkState(isConnected: boolean | null) {
    fakeNetwork.isConnected = isConnected;
    listeners.forEach(listener => listener({ isConnected }));
}

export default {
    configure: () => undefined,
    /** Like NetInfo, it calls the listeners even when the state is unchanged. */
    async refresh() {
        await Promise.resolve();
        emitNetworkState(fakeNetwork.isConnected);
        return { ...fakeNetwork };
    },
    addEventListener(listener: Listener) {
        listeners.add(listener);
        listener({ ...fakeNetwork });
        return () => void listeners.delete(listener);
    },
};
