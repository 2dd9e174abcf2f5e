import { afterAll, beforeAll, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Tensor } from 'onnxruntime-common';
import { AppState, NativeModules } from 'react-native';
import type { TranslateRequest } from '~/modules/api/schemas/translate';
import { mapFeeds } from '~/modules/device/inference';
import { createPhoneInference } from '~/modules/device/phone-inference';
import { createLocalEngine } from '~/modules/translator/neural/local-engine';
import { VOCABULARY_FILE } from '~/modules/translator/neural/model-files';
import { translateText } from '~/modules/translator/translate-text';
import { fakeOnnxModule } from '~/test/fakes/fake-onnx-binding';
import { createMemoryFileStore } from '~/test/fakes/memory-file-store';
import { PROJECT_DIRECTORY, RESOURCE_MIRROR } from '~/test/support/test-paths';

const REQUEST: TranslateRequest = {
    text: 'Could you help me? My train to ’s-Hertogenbosch leaves at 9:15, and the café is closed.',
    source: 'en',
    target: 'nl',
    formality: 'formal',
};

beforeEach(() => {
    NativeModules.Onnxruntime = fakeOnnxModule;
});

test('the runtime is unavailable without its native module, as in Expo Go', () => {
    delete NativeModules.Onnxruntime;

    expect(createPhoneInference(createMemoryFileStore()).isAvailable).toBe(false);
});

test('the native library is not loaded at startup', () => {
    const install = jest.spyOn(fakeOnnxModule, 'install');

    expect(createPhoneInference(createMemoryFileStore()).isAvailable).toBe(true);
    expect(install).not.toHaveBeenCalled();
});

test.each([
    { eventName: 'memoryWarning', state: undefined, expectedCount: 1 },
    { eventName: 'change', state: 'background', expectedCount: 1 },
    { eventName: 'change', state: 'inactive', expectedCount: 0 },
])('the event $eventName ($state) reports memory pressure $expectedCount times', ({ eventName, state, expectedCount }) => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const listener = jest.fn();
    createPhoneInference(createMemoryFileStore()).addMemoryPressureListener(listener);

    new Map(addEventListener.mock.calls).get(eventName)(state);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
});

const hasModelFiles = existsSync(path.join(RESOURCE_MIRROR, 'vocab.nlen.spm.gz'));
const describeWithModels = hasModelFiles || process.env.CI === 'true' ? describe : describe.skip;

describeWithModels('the real model on onnxruntime-react-native (needs RESOURCE_MIRROR)', () => {
    let modelDirectory: string;
    let expected: string;

    beforeAll(() => {
        const args = ['--require', 'tsx/cjs', 'test/support/print-reference-translation.ts', JSON.stringify(REQUEST)];
        const reference = JSON.parse(execFileSync(process.execPath, args, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }));
        expected = reference.result;
        // The space is percent-encoded in a file URI.
        modelDirectory = mkdtempSync(path.join(tmpdir(), 'pontje models-'));
        cpSync(reference.modelDirectory, modelDirectory, { recursive: true });
    });

    afterAll(() => rmSync(modelDirectory, { recursive: true }));

    async function translateOnPhone(mapTensor = (tensor: Tensor) => tensor) {
        const inference = createPhoneInference({
            ...createMemoryFileStore(),
            getUri: async file => pathToFileURL(path.join(modelDirectory, file)).href,
        });
        const engine = createLocalEngine({
            async createSession(graphFile, weightsFile) {
                const session = await inference.createSession(graphFile, weightsFile);
                return { ...session, run: feeds => session.run(mapFeeds(feeds, mapTensor)) };
            },
            readVocabulary: async () => readFileSync(path.join(modelDirectory, VOCABULARY_FILE), 'utf8'),
        });
        return translateText(REQUEST, engine.createTranslator('en-nl')).finally(engine.release);
    }

    test("translates exactly as the server's runtime does", async () => {
        expect(expected).toContain('trein');
        expect(await translateOnPhone()).toBe(expected);
    });

    test('reads feeds that do not start at the beginning of their buffer', async () => {
        const addByteOffset = ({ type, data, dims }: Tensor) => {
            const paddedData = new data.constructor(data.length + 1);
            paddedData.set(data, 1);
            return new Tensor(type, paddedData.subarray(1), dims);
        };

        expect(await translateOnPhone(addByteOffset)).toBe(expected);
    });
});
