import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { NDJSON_MEDIA_TYPE } from '~/modules/api/schemas/translate';
import { registerTranslateRoutes } from '~/server/translation/translate-routes';
import { createTestContext } from '~/test/support/test-context';
import { buildRequest, postTranslate } from '~/test/support/translate-request';

const FIRST_LINE = { index: 0, count: 2, result: 'Hallo.', sourceStart: 0, sourceEnd: 6, engine: 'neural' };
const REQUEST = buildRequest('Hello. Bye.');

async function setup(engine = async (_request, _signal, onLine) => onLine(FIRST_LINE), environment = {}) {
    const { app } = await createTestContext(environment);
    registerTranslateRoutes(app, engine);
    onTestFinished(async () => {
        app.server.closeAllConnections();
        await app.close();
    });
    return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

test.each([
    ['text', { text: 'a'.repeat(5001) }],
    ['text', { text: 42 }],
    ['source', { source: 'fr' }],
    ['target', { target: 'en' }],
    ['formality', { formality: 'polite' }],
])('names the field %s in a 400', async (field, fields) => {
    const { url } = await setup();
    const response = await postTranslate(url, { ...REQUEST, ...fields });
    expect([response.status, await response.json()]).toEqual([
        400,
        { error: { code: 'invalid_request', message: expect.stringContaining(field) } },
    ]);
});

test('refuses malformed JSON with a 400', async () => {
    const { app } = await setup();
    const response = await app.inject({ method: 'POST', url: '/translate', headers: { 'content-type': 'application/json' }, body: '{' });
    expect([response.statusCode, response.json().error.message]).toEqual([400, expect.stringContaining('JSON')]);
});

test.each(['application/json', NDJSON_MEDIA_TYPE])('forbids caching of a response of type %s', async accept => {
    const { url } = await setup();
    expect((await postTranslate(url, REQUEST, accept)).headers.get('cache-control')).toBe('no-store');
});

test('hides the detail of an unexpected error', async () => {
    const { url } = await setup(() => Promise.reject(new Error('secret detail')));
    const response = await postTranslate(url, REQUEST, NDJSON_MEDIA_TYPE);
    expect([response.status, await response.json()]).toEqual([500, { error: { code: 'internal', message: 'Internal server error' } }]);
});

test('ends a stream that fails halfway with an error line', async () => {
    const { url } = await setup(async (_request, _signal, onLine) => {
        onLine(FIRST_LINE);
        throw new Error('Worker exited');
    });
    const body = await (await postTranslate(url, REQUEST, NDJSON_MEDIA_TYPE)).text();
    expect(
        body
            .trim()
            .split('\n')
            .map(line => JSON.parse(line)),
    ).toMatchObject([FIRST_LINE, { error: { code: 'internal' } }]);
});

test("aborts the engine's signal when the client disconnects", async () => {
    let engineSignal;
    const { url } = await setup(async (_request, signal, onLine) => {
        engineSignal = signal;
        onLine(FIRST_LINE);
        await once(signal, 'abort');
    });
    const controller = new AbortController();
    await postTranslate(url, REQUEST, NDJSON_MEDIA_TYPE, controller.signal);
    controller.abort();
    await vi.waitFor(() => expect(engineSignal.aborted).toBe(true), 10_000);
});

test('answers 429 with Retry-After past RATE_LIMIT_PER_MINUTE', async () => {
    const { url } = await setup(undefined, { RATE_LIMIT_PER_MINUTE: '1' });
    await postTranslate(url, REQUEST);
    const response = await postTranslate(url, REQUEST);
    expect([response.status, (await response.json()).error.code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('ignores X-Forwarded-For without TRUSTED_PROXIES', async () => {
    const { app } = await setup(undefined, { RATE_LIMIT_PER_MINUTE: '1' });
    const postFrom = address => app.inject({ method: 'POST', url: '/translate', headers: { 'x-forwarded-for': address }, body: REQUEST });
    await postFrom('127.0.0.2');
    expect((await postFrom('127.0.0.3')).statusCode).toBe(429);
});
