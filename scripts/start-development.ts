import { concurrently } from 'concurrently';
import { parseConfig } from '~/server/config';
import { copyBrowserRuntime } from './copy-browser-runtime';
import { EXPO_ENVIRONMENT } from './expo-cli';

/** How long a process may take to stop before it is killed. */
const KILL_TIMEOUT_MS = 5000;

const { HOST, PORT } = parseConfig({ ...process.env, HOST: process.env.HOST || '0.0.0.0' });
const expoPort = Number(process.env.EXPO_PORT || 8081);
const previewPort = Number(process.env.PREVIEW_PORT || 8082);
const hostOption = ['127.0.0.1', 'localhost'].includes(HOST) ? '--localhost' : '--lan';
const clientOption = process.argv.includes('--dev-client') ? '--dev-client' : '--go';
const expoEnvironment = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: PORT };

copyBrowserRuntime();
console.log(`Browser preview: http://localhost:${previewPort}\nBackend: http://localhost:${PORT}/health\n`);

const { result } = concurrently(
    [
        { name: 'backend', command: 'npm start --silent', env: { HOST, PORT } },
        { name: 'preview', command: `expo start dev --web ${hostOption} --port ${previewPort}`, env: expoEnvironment },
        // Expo prints its QR code only to a terminal, which `raw` passes through. It then also reads Ctrl-C, and its exit stops the others.
        { name: 'phone', command: `expo start ${clientOption} ${hostOption} --port ${expoPort}`, env: expoEnvironment, raw: true },
    ],
    { killOthersOn: ['success', 'failure'], killTimeout: KILL_TIMEOUT_MS, successCondition: 'first', prefixColors: ['blue', 'magenta'] },
);

result.catch(() => {
    process.exitCode = 1;
});
