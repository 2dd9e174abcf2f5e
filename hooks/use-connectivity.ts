import { useEffect, useState } from 'react';
import { subscribeToConnectivity } from '~/modules/connectivity';

export function useIsOnline(): boolean {
    const [isOnline, setIsOnline] = useState(true);
    useEffect(() => subscribeToConnectivity(setIsOnline), []);
    return isOnline;
}
