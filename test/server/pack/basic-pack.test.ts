import { unzipSync } from 'fflate';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { createLexicon } from '~/modules/lexicon/lexicon';
import { Capability } from '~/server/capability';
import { prepareLexicon } from '~/server/lexicon/prepare-lexicon';
import { registerPackRoutes } from '~/server/pack/pack-routes';
import { preparePack } from '~/server/pack/prepare-pack';
import { ARCHIVE_FILE } from '~/server/pack/write-pack';
import { createTestContext } from '~/test/support/test-context';
import { computeNodeSha256 } from '~/test/support/test-pack';
import { startTestServer } from '~/test/support/test-server';
import { buildRequest, fetchTranslation } from '~/test/support/translate-request';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'pontje-pack-'));

/** The mirror is empty. The data directory is hidden, like the default one. */
function createOfflineEnvironment() {
    return { RESOURCE_MIRROR: rootDirectory, DATA_DIRECTORY: mkdtempSync(path.join(rootDirectory, '.data-')) };
}

afterEach(() => vi.unstubAllEnvs());
afterAll(() => rmSync(rootDirectory, { recursive: true }));

describe('a server that can download nothing', () => {
    let server: Awaited<ReturnType<typeof startTestServer>>;
    let manifest: PackManifest;
    let archive: Buffer;

    beforeAll(async () => {
        server = await startTestServer(createOfflineEnvironment());
        manifest = (await server.app.inject('/offline-pack/manifest')).json();
        archive = (await server.app.inject('/offline-pack/file')).rawPayload;
    });
    afterAll(() => server.close());

    function requestRange(range: string, version = manifest.version) {
        return server.app.inject({ url: '/offline-pack/file', query: { version }, headers: { range } });
    }

    test('serves the dictionary', async () => {
        expect((await server.app.inject('/dictionary?word=house&lang=en')).json().senses[0].translation).toBe('huis');
    });

    test('translates with the lexicon engine', async () => {
        expect(await fetchTranslation(server.url, buildRequest('The dog sleeps.'))).toEqual({
            result: 'De hond slaapt.',
            engine: 'lexicon',
        });
    });

    test('labels its pack as basic', () => {
        expect(manifest.edition).toBe('basic');
    });

    test('serves a pack whose lexicon opens', async () => {
        const files = unzipSync(archive);
        const lexicon = createLexicon(async name => Buffer.from(files[`lexicon/${name}`]).toString());
        expect(await lexicon.translateWord(buildRequest('umbrella'))).toBe('paraplu');
    });

    test('describes the archive in the manifest', async () => {
        const sha256 = await computeNodeSha256(archive);
        const unpackedBytes = Buffer.concat(Object.values(unzipSync(archive))).length;
        expect(manifest).toMatchObject({ sha256, version: sha256.slice(0, 12), sizeBytes: archive.length, unpackedBytes });
    });

    test('answers a Range with those bytes', async () => {
        const response = await requestRange('bytes=100-199');
        expect(response.statusCode).toBe(206);
        expect(response.headers['content-range']).toBe(`bytes 100-199/${archive.length}`);
        expect(response.rawPayload).toEqual(archive.subarray(100, 200));
    });

    test('answers an open Range with the rest of the archive', async () => {
        expect((await requestRange(`bytes=${archive.length - 50}-`)).rawPayload).toEqual(archive.subarray(-50));
    });

    test('refuses a Range past the end', async () => {
        const response = await requestRange(`bytes=${archive.length}-`);
        expect([response.statusCode, response.json().error.code]).toEqual([416, 'invalid_range']);
    });

    test('refuses a request for another version', async () => {
        const response = await requestRange('bytes=0-99', '0123456789ab');
        expect([response.statusCode, response.json().error.code]).toEqual([409, 'pack_changed']);
    });
});

test('the fallback to the built-in core is logged', async () => {
    const { context } = await createTestContext(createOfflineEnvironment());
    const warn = vi.spyOn(context.logger, 'warn');
    await prepareLexicon(context);
    expect(warn).toHaveBeenCalledWith(expect.stringMatching(/only the built-in core.*RESOURCE_MIRROR/));
});

test.each(['/offline-pack/manifest', '/offline-pack/file'])('%s is not served while the server is preparing', async url => {
    const { app } = await createTestContext();
    registerPackRoutes(app, new Capability('offlinePack', new Promise(() => {}), app.log));
    const response = await app.inject(url);
    expect([response.statusCode, response.json().error.code]).toEqual([503, 'preparing']);
});

test('two builds in different time zones and directories give the same bytes', async () => {
    async function hashBuild(timeZone: string) {
        vi.stubEnv('TZ', timeZone);
        const { context } = await createTestContext(createOfflineEnvironment());
        const { directory } = await preparePack(context, await prepareLexicon(context), undefined);
        return computeNodeSha256(readFileSync(path.join(directory, ARCHIVE_FILE)));
    }

    expect(await hashBuild('Pacific/Auckland')).toBe(await hashBuild('America/Los_Angeles'));
});
