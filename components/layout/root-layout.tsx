import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { colorScheme } from 'nativewind';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ImageJobRunner } from '~/components/camera/image-job-runner';
import { ToastHost } from '~/components/ui/toast-host';
import { subscribeToWriteFailures } from '~/db/storage-error';
import { useForegroundEffect } from '~/hooks/use-foreground-effect';
import { useSettings } from '~/hooks/use-settings';
import { getSystemLanguage, i18n } from '~/i18n/i18n';
import { checkIsOnline } from '~/modules/connectivity';
import { showToast } from '~/modules/toast';
import { ThemeScope } from '~/theme/theme-scope';
import { AppearanceContext } from '~/theme/use-colors';
import { RootStack } from './root-stack';

// The splash screen stays until the settings are loaded, so that the first screen has the chosen appearance and language.
preventAutoHideAsync();

export function RootLayout(): ReactNode {
    const { settings, isLoading } = useSettings();
    const { appearance, interfaceLanguage } = settings;

    useLayoutEffect(() => {
        i18n.changeLanguage(interfaceLanguage === 'system' ? getSystemLanguage() : interfaceLanguage);
    }, [interfaceLanguage]);

    // Applies the appearance to native views, such as the keyboard and the share sheet.
    useLayoutEffect(() => colorScheme.set(appearance), [appearance]);

    useEffect(() => subscribeToWriteFailures(() => showToast({ message: i18n.t('writeFailed') })), []);

    // iOS reports no network change to an app in the background.
    useForegroundEffect(checkIsOnline);

    if (isLoading) {
        return null;
    }
    return (
        <GestureHandlerRootView onLayout={() => hideSplashScreen()}>
            <KeyboardProvider>
                <AppearanceContext value={appearance}>
                    <ThemeScope>
                        <RootStack />
                        <ImageJobRunner />
                        <ToastHost />
                    </ThemeScope>
                </AppearanceContext>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
