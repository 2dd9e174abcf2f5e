import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** While `isEnabled`, calls `onBackground` when the app is in the background or goes there. */
export function useBackgroundEffect(onBackground: () => void, isEnabled: boolean): void {
    useEffect(() => {
        if (!isEnabled) {
            return;
        }
        function handleAppState(appState: AppStateStatus): void {
            if (appState === 'background') {
                onBackground();
            }
        }
        handleAppState(AppState.currentState);
        const subscription = AppState.addEventListener('change', handleAppState);
        return () => subscription.remove();
    }, [onBackground, isEnabled]);
}
