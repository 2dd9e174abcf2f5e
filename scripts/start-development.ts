import { concurrently } from 'concurrently';
import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { parseConfig } from '~/server/config';
import { copyBrowserRuntime } from './copy-browser-runtime';
import { EXPO_ENVIRONMENT } from './expo-cli';
import { selectLanAddress } from './lan-address';

const ALL_INTERFACES = '0.0.0.0';

const { HOST, PORT } = parseConfig({ ...process.env, HOST: process.env.HOST || ALL_INTERFACES });
const expoPort = Number(process.env.EXPO_PORT || 8081);
const previewPort = Number(process.env.PREVIEW_PORT || 8082);
const address = HOST === ALL_INTERFACES ? selectLanAddress(networkInterfaces()) : HOST;
const browserHostname = HOST === ALL_INTERFACES ? 'localhost' : HOST;
const hostOption = ['127.0.0.1', 'localhost'].includes(HOST) ? '--localhost' : '--lan';
const isDevelopmentBuild = process.argv.includes('--dev-client');
const clientOption = isDevelopmentBuild ? '--dev-client' : '--go';
const expoEnvironment = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: PORT, REACT_NATIVE_PACKAGER_HOSTNAME: address };

/** Expo prints its own QR code only in interactive mode, which needs the terminal for itself. */
function printAddresses(): void {
    const phoneUrl = isDevelopmentBuild
        ? `exp+pontje://expo-development-client/?url=${encodeURIComponent(`http://${address}:${expoPort}`)}`
        : `exp://${address}:${expoPort}`;
    console.log(`\n${renderUnicodeCompact(phoneUrl, { border: 2 })}\n`);
    console.log(`Phone:    scan the code to open ${phoneUrl} in ${isDevelopmentBuild ? 'the development build' : 'Expo Go'}`);
    console.log(`Browser:  http://${browserHostname}:${previewPort}`);
    console.log(`Backend:  http://${browserHostname}:${PORT}/health`);
    console.log('Press Ctrl-C to stop.\n');
}

copyBrowserRuntime();

const {
    commands: [phoneServer],
    result,
} = concurrently(
    [
        { name: 'phone', command: `expo start ${clientOption} ${hostOption} --port ${expoPort}`, env: expoEnvironment },
        { name: 'preview', command: `expo start dev --web ${hostOption} --port ${previewPort}`, env: expoEnvironment },
        { name: 'backend', command: 'npm start --silent', env: { HOST, PORT } },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['cyan', 'magenta', 'blue'] },
);

const subscription = phoneServer.stdout.subscribe(output => {
    // Expo logs its address once it listens.
    if (output.includes(`:${expoPort}`)) {
        subscription.unsubscribe();
        printAddresses();
    }
});

result.catch(() => {
    process.exitCode = 1;
});
