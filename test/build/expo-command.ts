import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '~/scripts/expo-cli';

/** Runs the Expo CLI as from a developer's shell: without the test runner's NODE_ENV, and without a local .env file. */
export function runExpo(cwd: string, args: string[], environment: Record<string, string> = {}) {
    const env = { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: undefined, EXPO_NO_DOTENV: '1', CI: '1', ...environment };
    return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], { cwd, env });
}
