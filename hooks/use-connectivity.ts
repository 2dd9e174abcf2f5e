import { useStore } from 'zustand';
import { connectivityStore } from '~/modules/connectivity';

export function useIsOnline(): boolean {
    return useStore(connectivityStore, state => state.isOnline);
}
