import { createReadStream, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { extractResource } from '~/server/speech/models/extract-resource';
import { prepareRecognitionModels } from '~/server/speech/models/recognition-models';
import { SPEECH_RESOURCES } from '~/server/speech/models/speech-resources';
import { startLoopbackServer } from '~/test/support/loopback-server';
import { describeRequiring, NEEDS_EVALUATION_DATA } from '~/test/support/shared-data';
import { readSpeechSamples } from '~/test/support/speech-clips';
import { assembleSpeechMirror, pinToMirror, STUB_TRANSCRIPTS, writeArchive, writeOperatorModels } from '~/test/support/speech-models';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { createTestContext } from '~/test/support/test-context';
import { createSpeechServer } from './speech-server';

async function createContext(environment: Record<string, string>) {
    return (await createTestContext({ DATA_DIRECTORY: await createTemporaryDirectory(), ...environment })).context;
}

async function startFreshServer(environment: Record<string, string>) {
    const server = await createSpeechServer({ DATA_DIRECTORY: await createTemporaryDirectory(), ...environment });
    onTestFinished(() => server.app.close());
    return server;
}

function serveDirectory(directory: string) {
    return startLoopbackServer((request, response) => createReadStream(path.join(directory, path.basename(request.url!))).pipe(response));
}

async function createOperatorEnvironment() {
    const environment = { SPEECH_MODEL_DIRECTORY: await createTemporaryDirectory(), RESOURCE_MIRROR: await createTemporaryDirectory() };
    writeOperatorModels(environment.SPEECH_MODEL_DIRECTORY);
    return environment;
}

describeRequiring([NEEDS_EVALUATION_DATA], 'speech model installation', () => {
    test('a first start downloads, extracts and loads the models', async () => {
        const server = await startFreshServer({ RESOURCE_MIRROR: await serveDirectory((await assembleSpeechMirror()).mirrorDirectory) });
        expect([server.transcription.status, server.synthesis.status]).toEqual(['ready', 'ready']);
    });

    test.each(['small', 'turbo'])('extracts only the int8 files of WHISPER_MODEL=%s', async size => {
        const { mirrorDirectory, resources } = await assembleSpeechMirror();
        const models = await prepareRecognitionModels(
            await createContext({ RESOURCE_MIRROR: mirrorDirectory, WHISPER_MODEL: size }),
            resources,
        );
        expect(readdirSync(path.dirname(models.encoder)).sort()).toEqual([
            `${size}-decoder.int8.onnx`,
            `${size}-encoder.int8.onnx`,
            `${size}-tokens.txt`,
        ]);
    });

    test('a later start needs neither the mirror nor the Whisper archive', async () => {
        const { mirrorDirectory, resources } = await assembleSpeechMirror();
        const DATA_DIRECTORY = await createTemporaryDirectory();
        const firstModels = await prepareRecognitionModels(
            await createContext({ DATA_DIRECTORY, RESOURCE_MIRROR: mirrorDirectory }),
            resources,
        );
        rmSync(path.join(DATA_DIRECTORY, 'downloads', resources.whisper.small.file));

        const context = await createContext({ DATA_DIRECTORY, RESOURCE_MIRROR: await createTemporaryDirectory() });
        expect(await prepareRecognitionModels(context, resources)).toEqual(firstModels);
    });

    test('rejects an archive that does not have the pinned hash', async () => {
        const { mirrorDirectory, resources } = await assembleSpeechMirror();
        const context = await createContext({ RESOURCE_MIRROR: mirrorDirectory });
        await expect(prepareRecognitionModels(context, { ...resources, whisper: SPEECH_RESOURCES.whisper })).rejects.toThrow('SHA-256');
    });

    test('names the file that an archive lacks', async () => {
        const mirrorDirectory = await createTemporaryDirectory();
        writeArchive(path.join(mirrorDirectory, SPEECH_RESOURCES.voices.nl.file), { './present.txt': 'content' });
        const resource = pinToMirror(SPEECH_RESOURCES.voices.nl, mirrorDirectory);
        const context = await createContext({ RESOURCE_MIRROR: mirrorDirectory });

        const extraction = extractResource(resource, ['present.txt', 'absent.txt'], await createTemporaryDirectory(), context);
        await expect(extraction).rejects.toThrow('voice-nl-rdh-medium.tar.gz does not contain absent.txt');
    });

    test('answers 503 with the remedy when the models cannot be downloaded', async () => {
        const server = await startFreshServer({ RESOURCE_MIRROR: await createTemporaryDirectory() });
        for (const response of [await server.transcribeSamples(readSpeechSamples()), await server.synthesizeText('Hello.')]) {
            expect(response.statusCode).toBe(503);
            expect(response.json().error).toEqual({ code: 'unavailable', message: expect.stringContaining('RESOURCE_MIRROR') });
        }
    });

    test('runs the models of SPEECH_MODEL_DIRECTORY without a download', async () => {
        const server = await startFreshServer(await createOperatorEnvironment());
        const wav = (await server.synthesizeText('Good morning to you.')).rawPayload;
        expect((await server.transcribeWav(wav)).json()).toEqual({ text: STUB_TRANSCRIPTS.en });
    });

    test('names the file that SPEECH_MODEL_DIRECTORY lacks', async () => {
        const environment = await createOperatorEnvironment();
        rmSync(path.join(environment.SPEECH_MODEL_DIRECTORY, 'whisper-tokens.txt'));
        const server = await startFreshServer(environment);
        expect(server.transcription.reason).toBe('SPEECH_MODEL_DIRECTORY does not contain whisper-tokens.txt');
    });

    test('a corrupt Whisper model leaves synthesis ready', async () => {
        const environment = await createOperatorEnvironment();
        writeFileSync(path.join(environment.SPEECH_MODEL_DIRECTORY, 'whisper-encoder.onnx'), 'not a model');
        const server = await startFreshServer(environment);
        expect([server.transcription.status, server.synthesis.status]).toEqual(['unavailable', 'ready']);
    });
});
