import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useActiveColorScheme, useColors } from '~/theme/use-colors';

export function RootStack(): ReactNode {
    const isDark = useActiveColorScheme() === 'dark';
    const { background } = useColors();
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        setBackgroundColorAsync(background);
    }, [background]);

    return (
        <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <Stack
                screenOptions={{
                    headerShown: false,
                    contentStyle: { backgroundColor: background },
                    animation: isMotionReduced ? 'none' : 'default',
                    // By default, iOS 26 goes back on any drag to the right, such as on the slider or while holding the talk button.
                    fullScreenGestureEnabled: false,
                }}
            />
        </ThemeProvider>
    );
}
