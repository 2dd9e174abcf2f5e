import Constants from 'expo-constants';

const DEFAULT_PORT = '8787';

/** Returns the address of the backend that `npm run dev` starts on `hostname`. */
export function getDevelopmentApiUrl(hostname: string): string {
    return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_PORT}`;
}

/** Returns EXPO_PUBLIC_API_URL or, in development, the backend on the computer that serves the JavaScript bundle. */
export function getApiUrl(): string {
    if (process.env.EXPO_PUBLIC_API_URL) {
        return process.env.EXPO_PUBLIC_API_URL;
    }
    const hostUri = Constants.expoConfig?.hostUri;
    if (!hostUri) {
        throw new Error('EXPO_PUBLIC_API_URL must be set in a build that does not load from a development server');
    }
    return getDevelopmentApiUrl(new URL(`http://${hostUri}`).hostname);
}
