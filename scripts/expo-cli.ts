import path from 'node:path';

/** Run it with `node`, so that a signal reaches the CLI and not a wrapper. */
export const EXPO_CLI_PATH = path.join(__dirname, '..', 'node_modules', 'expo', 'bin', 'cli');

/** Lets the Expo CLI run without internet access, and keeps it from opening a browser or downloading its DevTools shell. */
export const EXPO_ENVIRONMENT = {
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
};
