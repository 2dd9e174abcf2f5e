import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.pontje.translator';

const config: ExpoConfig = {
    name: 'Pontje',
    slug: 'pontje',
    scheme: 'pontje',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    android: { package: APPLICATION_ID },
    ios: { bundleIdentifier: APPLICATION_ID },
    plugins: ['expo-router'],
    experiments: { typedRoutes: true },
};

export default config;
