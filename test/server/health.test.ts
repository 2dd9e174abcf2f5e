import { expect, onTestFinished, test } from 'vitest';
import { createApp } from '~/server/app';
import { parseConfig } from '~/server/config';
import { startLoopbackServer } from '~/test/support/loopback-server';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { TEST_ENVIRONMENT } from '~/test/support/test-context';
import { startTestServer } from '~/test/support/test-server';
import { buildRequest, fetchTranslation } from '~/test/support/translate-request';

async function startServerWithoutDownloads(environment = {}) {
    const directory = await createTemporaryDirectory();
    const server = await startTestServer({ DATA_DIRECTORY: directory, RESOURCE_MIRROR: directory, ...environment });
    onTestFinished(() => server.close());
    return server;
}

test('answers 503 `preparing` while the models download', async () => {
    const stalledMirror = await startLoopbackServer(() => undefined);
    const app = await createApp(
        parseConfig({ ...TEST_ENVIRONMENT, DATA_DIRECTORY: await createTemporaryDirectory(), RESOURCE_MIRROR: stalledMirror }),
    );
    onTestFinished(() => app.close());
    const response = await app.inject({ method: 'POST', url: '/translate', body: buildRequest('Hello') });
    expect([response.statusCode, response.json().error.code, response.headers['retry-after']]).toEqual([503, 'preparing', '1']);
});

test('prepares the other capabilities when the models cannot be downloaded', async () => {
    const { app } = await startServerWithoutDownloads();
    expect((await app.inject('/health')).json()).toMatchObject({
        capabilities: { translation: 'unavailable', dictionary: 'ready', offlinePack: 'ready', ocr: 'ready' },
        reasons: { translation: expect.stringMatching(/Cannot download .* set RESOURCE_MIRROR/) },
    });
});

test('translates with the lexicon when the models cannot be downloaded', async () => {
    const { url } = await startServerWithoutDownloads();
    expect(await fetchTranslation(url, buildRequest('Where is the station?'))).toEqual({
        result: 'Waar is het station?',
        engine: 'lexicon',
    });
});

test('translates with the LLM when LLM_BASE_URL and LLM_MODEL are set', async () => {
    const completion = { choices: [{ message: { content: 'Waar ligt het station?' }, finish_reason: 'stop' }] };
    const llmUrl = await startLoopbackServer((_request, response) => response.end(JSON.stringify(completion)));
    const { url } = await startServerWithoutDownloads({ LLM_BASE_URL: llmUrl, LLM_MODEL: 'test-model' });
    expect(await fetchTranslation(url, buildRequest('Where is the station?'))).toEqual({ result: 'Waar ligt het station?', engine: 'llm' });
});

test.each([
    [{ WORKER_COUNT: '0' }, 'WORKER_COUNT'],
    [{ LLM_MODEL: 'test-model' }, 'LLM_BASE_URL'],
])('parseConfig names the variable that is wrong in %j', (environment, variable) => {
    expect(() => parseConfig(environment)).toThrow(variable);
});
