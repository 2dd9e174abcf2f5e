import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { describeRequiring, NEEDS_EVALUATION_DATA, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { SPEECH_CLIP_PATH } from '~/test/support/speech-clips';
import { writeOperatorModels } from '~/test/support/speech-models';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { renderTextImage } from '~/test/support/text-image';
import { buildRequest } from '~/test/support/translate-request';
import { NEEDS_NGINX, startNginx } from './nginx';
import { startReplica } from './replica';

const USER_TEXT = 'Zwanenburgwal';

/** Sends USER_TEXT to every route, in valid and invalid requests, and returns the statuses. */
async function sendUserText(baseUrl) {
    const post = (route, body, type = 'application/json') =>
        fetch(baseUrl + route, { method: 'POST', headers: { 'content-type': type }, body });
    const responses = await Promise.all([
        post('/translate', JSON.stringify(buildRequest(`I live on the ${USER_TEXT}.`))),
        fetch(`${baseUrl}/dictionary?word=${USER_TEXT}&lang=nl`),
        post('/ocr?lang=nl', await renderTextImage([[USER_TEXT, 100, 100]]), 'image/png'),
        post('/speech/synthesize', JSON.stringify({ text: USER_TEXT, lang: 'nl', rate: 1 })),
        post('/speech/transcribe?lang=en', await readFile(SPEECH_CLIP_PATH), 'audio/wav'),
        post('/translate', `{"text": ${USER_TEXT}`),
        fetch(`${baseUrl}/dictionary?word=${USER_TEXT}&lang=fr`),
        fetch(`${baseUrl}/unknown?word=${USER_TEXT}`),
    ]);
    await Promise.all(responses.map(response => response.arrayBuffer()));
    return responses.map(response => response.status);
}

async function listFilesModifiedSince(directory, time) {
    const filePaths = (await readdir(directory, { recursive: true })).map(name => path.join(directory, name));
    const stats = await Promise.all(filePaths.map(filePath => stat(filePath)));
    return filePaths.filter((_, index) => stats[index].isFile() && stats[index].mtimeMs >= time);
}

describeRequiring([NEEDS_RESOURCES, NEEDS_EVALUATION_DATA, NEEDS_NGINX], 'user text', () => {
    async function setup(environment) {
        const speechModelDirectory = await createTemporaryDirectory();
        await writeOperatorModels(speechModelDirectory);
        const replica = await startReplica({ SPEECH_MODEL_DIRECTORY: speechModelDirectory, LOG_LEVEL: 'debug', ...environment });
        return { replica, nginx: await startNginx([replica.url, replica.url]) };
    }

    test('reaches no log of the backend or nginx, also when the backend is down', async () => {
        const { replica, nginx } = await setup({});
        await sendUserText(nginx.url);
        await replica.stop();
        await fetch(`${nginx.url}/dictionary?word=${USER_TEXT}&lang=nl`);

        const nginxFiles = await Promise.all((await listFilesModifiedSince(nginx.directory, 0)).map(filePath => readFile(filePath)));
        const logs = [replica.getOutput(), ...nginxFiles].join('\n');
        expect(logs).toContain('GET /dictionary 200');
        expect(logs).not.toMatch(new RegExp(USER_TEXT, 'i'));
    });

    test('is served without a write to the disk', async () => {
        const directory = await createTemporaryDirectory();
        const { nginx } = await setup({ DATA_DIRECTORY: directory, TMPDIR: directory, HOME: directory, TSX_DISABLE_CACHE: '1' });
        const startTime = Date.now();
        expect(await sendUserText(nginx.url)).toEqual([200, 200, 200, 200, 200, 400, 400, 404]);
        expect(await listFilesModifiedSince(directory, startTime)).toEqual([]);
    });
});
