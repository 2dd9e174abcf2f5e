import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Android rejects both calls while the app has no activity, and then there is no screen to keep on. */
function ignoreWakeLockError(): void {}

/** While `isEnabled`, prevents the auto-lock that would put the app in the background after as little as 30 s without a touch. */
export function useWakeLock(isEnabled: boolean): void {
    const tag = useId();
    useEffect(() => {
        if (!isEnabled) {
            return;
        }
        const activation = activateKeepAwakeAsync(tag).catch(ignoreWakeLockError);
        return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreWakeLockError);
    }, [tag, isEnabled]);
}
