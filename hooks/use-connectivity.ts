import { useNetInfo } from '@react-native-community/netinfo';
import { isOnlineState } from '~/modules/connectivity';

export function useIsOnline(): boolean {
    return isOnlineState(useNetInfo());
}
