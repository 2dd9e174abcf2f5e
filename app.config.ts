import type { ExpoConfig } from 'expo/config';
import englishStrings from './i18n/native/en.json';
import packageJson from './package.json';
import palettes from './theme/colors.json';

const APPLICATION_ID = 'app.pontje.translator';

/** Expo sets NODE_ENV to `production` when it bundles a release. Such a build has no Metro address to derive the backend's from. */
function assertReleaseApiUrl({ NODE_ENV, EXPO_PUBLIC_API_URL = '' }: NodeJS.ProcessEnv): void {
    const isHttpsUrl = URL.canParse(EXPO_PUBLIC_API_URL) && new URL(EXPO_PUBLIC_API_URL).protocol === 'https:';
    if (NODE_ENV === 'production' && !isHttpsUrl) {
        throw new Error(`A release build needs the backend's https:// address in EXPO_PUBLIC_API_URL; got "${EXPO_PUBLIC_API_URL}"`);
    }
}

const APP_CONFIG: ExpoConfig = {
    name: 'Pontje',
    slug: 'pontje',
    scheme: 'pontje',
    version: packageJson.version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: palettes.light.primary,
    icon: './assets/images/icon.png',
    locales: { en: './i18n/native/en.json', nl: './i18n/native/nl.json' },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/adaptive-icon.png',
            backgroundColor: palettes.light.primary,
        },
        allowBackup: false,
        // The template and dependencies declare these. The system's photo and document pickers need no permission.
        blockedPermissions: [
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png', tinted: './assets/images/icon-tinted.png' },
        config: { usesNonExemptEncryption: false },
        infoPlist: { ...englishStrings.ios, RCTAsyncStorageExcludeFromBackup: true },
    },
    plugins: [
        'expo-router',
        'expo-dev-client',
        ['expo-audio', { enableBackgroundPlayback: false }],
        // On Android this option also needs `expo.autolinking` in package.json.
        ['expo-camera', { barcodeScannerEnabled: false }],
        ['expo-localization', { supportedLocales: ['en', 'nl'], supportsRTL: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash.png',
                imageWidth: 160,
                backgroundColor: palettes.light.background,
                dark: { image: './assets/images/splash-dark.png', backgroundColor: palettes.dark.background },
            },
        ],
        './plugins/with-async-storage-size.ts',
        './plugins/with-icloud-backup-exclusion.ts',
        './plugins/with-onnx-runtime.ts',
    ],
    experiments: { typedRoutes: true },
};

/** Expo evaluates this module once, before it sets NODE_ENV and reads the .env files, but calls this function again afterwards. */
export default function getConfig(): ExpoConfig {
    assertReleaseApiUrl(process.env);
    return APP_CONFIG;
}
