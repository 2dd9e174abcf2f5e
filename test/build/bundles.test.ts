import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PROJECT_DIRECTORY } from '~/test/support/test-paths';
import { runExpo } from './expo-command';

const API_URL = 'https://pontje.example';
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist', `test-${process.pid}`);
/** Compiling to bytecode rejects the syntax that Hermes lacks. Its compiler has no build for Linux on Arm. */
const BYTECODE_ARGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function exportBundles(apiUrl: string) {
    const args = [
        'export',
        '--platform',
        'android',
        '--platform',
        'ios',
        '--output-dir',
        OUTPUT_DIRECTORY,
        ...BYTECODE_ARGS,
        '--source-maps',
    ];
    return runExpo(PROJECT_DIRECTORY, args, { EXPO_PUBLIC_API_URL: apiUrl });
}

function readOutput(relativePath: string) {
    return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

afterAll(() => rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true }));

test.each(['', 'pontje.example', 'http://pontje.example'])('a release build fails with EXPO_PUBLIC_API_URL="%s"', async apiUrl => {
    await expect(exportBundles(apiUrl)).rejects.toThrow("needs the backend's https:// address in EXPO_PUBLIC_API_URL");
});

describe('release bundles', () => {
    beforeAll(async () => {
        await exportBundles(API_URL);
    });

    describe.each(['android', 'ios'])('%s', platform => {
        const getBundlePath = () => JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
        const listSources = (): string[] => JSON.parse(readOutput(`${getBundlePath()}.map`)).sources;

        test("has the phone's adapters and inference runtime", () => {
            expect(listSources()).toEqual(
                expect.arrayContaining(['/modules/device/phone-file-store.ts', '/node_modules/onnxruntime-react-native/lib/binding.ts']),
            );
        });

        test('holds nothing from dev/, test/, bench/ or server/', () => {
            expect(listSources().filter(source => /^\/(dev|test|bench|server)\//.test(source))).toEqual([]);
        });

        test('holds no browser or server runtime', () => {
            expect(listSources().filter(source => /\/(react-native-web|onnxruntime-web|onnxruntime-node|fastify)\//.test(source))).toEqual(
                [],
            );
        });

        test("has the backend's address", () => {
            expect(readOutput(getBundlePath()).includes(API_URL)).toBe(true);
        });
    });
});
