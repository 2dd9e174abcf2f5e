import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeScope } from '~/theme/theme-scope';
import { AppearanceContext } from '~/theme/use-colors';
import { CaptureView } from './capture-view';

/** The camera is dark in both appearances, so that the preview is the brightest thing on screen. */
export function CameraScreen(): ReactNode {
    const isFocused = useIsFocused();
    return (
        <AppearanceContext value="dark">
            <ThemeScope>
                {isFocused && <StatusBar style="light" />}
                <CaptureView isFocused={isFocused} />
            </ThemeScope>
        </AppearanceContext>
    );
}
