import { type ServerResponse } from 'node:http';
import { expect, test } from 'vitest';
import { createAxiosTranslationService } from '~/modules/api/axios-translation-service';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { FIRST_SEGMENT_LINE, LAST_SEGMENT_LINE, startMockBackend } from '~/test/support/mock-backend';

const REQUEST = { text: 'One. Two.', source: 'en', target: 'nl' } as const;
const MANIFEST = { version: 'ab12', chunkBytes: 100, sizeBytes: 250 } as PackManifest;

async function setup(sendResponse: (response: ServerResponse) => void) {
    const { requests, url } = await startMockBackend(sendResponse);
    return { requests, service: createAxiosTranslationService(url) };
}

test('translate asks for NDJSON and joins the segments', async () => {
    const { service, requests } = await setup(response => response.end(FIRST_SEGMENT_LINE + LAST_SEGMENT_LINE));

    expect(await service.translate(REQUEST)).toEqual({ result: 'Eén. Twee.', engine: 'neural' });
    expect(requests[0].headers.accept).toBe('application/x-ndjson');
});

test('a connection that breaks in mid-stream is a network error', async () => {
    const { service } = await setup(response => response.write(FIRST_SEGMENT_LINE, () => response.destroy()));

    await expect(service.translate(REQUEST)).rejects.toMatchObject({ code: 'network' });
});

test('an error response keeps its code and status', async () => {
    const { service } = await setup(response => response.writeHead(503).end('{"error":{"code":"preparing","message":""}}'));

    await expect(service.translate(REQUEST)).rejects.toMatchObject({ code: 'preparing', status: 503 });
});

test('the error response to a binary request keeps its code', async () => {
    const { service } = await setup(response => response.writeHead(409).end('{"error":{"code":"pack_changed","message":""}}'));

    await expect(service.fetchPack(MANIFEST, 0)).rejects.toMatchObject({ code: 'pack_changed' });
});

test.each([200, 502])('an HTML page with status %i is an invalid response', async status => {
    const { service } = await setup(response => response.writeHead(status).end('<html>Sign in to this network</html>'));

    await expect(service.lookup('house', 'en')).rejects.toMatchObject({ code: 'invalid_response' });
});

test('a word stays text in the query string', async () => {
    const word = 'a&lang=nl#é+%';
    const { service, requests } = await setup(response => response.end('{"suggestions":[]}'));

    await service.suggestWords(word, 'en');

    expect(Object.fromEntries(requests[0].url.searchParams)).toEqual({ word, lang: 'en' });
});

test('an upload sends only the bytes of a typed array view', async () => {
    const { service, requests } = await setup(response => response.end('{"text":""}'));

    await service.transcribe(Uint8Array.of(1, 2, 3, 4).subarray(1, 3), 'en');

    expect([...requests[0].body]).toEqual([2, 3]);
});

test('the range of the last pack chunk ends at the last byte', async () => {
    const { service, requests } = await setup(response => response.writeHead(206).end(Buffer.of(7)));

    expect(await service.fetchPack(MANIFEST, 2)).toEqual(Uint8Array.of(7));
    expect(requests[0].headers.range).toBe('bytes=200-249');
});
