import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createAxiosTranslationService } from '~/modules/api/axios-translation-service';
import type { TranslateRequest } from '~/modules/api/schemas/translate';
import type { TranslationService } from '~/modules/api/translation-service';
import { createOfflinePack, type OfflinePack } from '~/modules/offline-pack/offline-pack';
import { createNodeDevice } from '~/test/support/node-device';
import { describeRequiring, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { startTestServer } from '~/test/support/test-server';

const SENTENCE: TranslateRequest = { text: 'My dog is in the garden.', source: 'en', target: 'nl' };

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pontje-basic-pack-'));
let basicServer: Awaited<ReturnType<typeof startTestServer>>;
let service: TranslationService;
let pack: OfflinePack;

function createEmptyDirectory() {
    return mkdtempSync(temporaryDirectory + path.sep);
}

async function installFromServer(serverUrl: string) {
    service = createAxiosTranslationService(serverUrl);
    await pack.installPack(await service.fetchPackManifest());
}

beforeAll(async () => {
    basicServer = await startTestServer({ RESOURCE_MIRROR: createEmptyDirectory(), DATA_DIRECTORY: createEmptyDirectory() });
});

beforeEach(async () => {
    pack = createOfflinePack({
        ...createNodeDevice(createEmptyDirectory()),
        service: { fetchPack: (...args) => service.fetchPack(...args) },
    });
    await installFromServer(basicServer.url);
});

afterAll(async () => {
    await basicServer.close();
    rmSync(temporaryDirectory, { recursive: true });
});

test('the basic pack translates a core word exactly', async () => {
    expect(await pack.translate({ ...SENTENCE, text: 'house' })).toEqual({ result: 'huis', isApproximate: false });
});

test('the basic pack translates a sentence approximately', async () => {
    expect(await pack.translate(SENTENCE)).toEqual({ result: 'Mijn hond is in de tuin.', isApproximate: true });
});

test('a deleted pack answers nothing, although its shards were cached', async () => {
    await pack.lookupWord('house', 'en');

    await pack.deletePack();

    await expect(pack.translate(SENTENCE)).rejects.toMatchObject({ code: 'pack_missing' });
    expect(await pack.lookupWord('house', 'en')).toBeUndefined();
    expect(await pack.suggestWords('hou', 'en')).toEqual([]);
});

describeRequiring([NEEDS_RESOURCES], 'an upgrade to the full pack', () => {
    test('takes effect without a restart', async () => {
        const fullServer = await startTestServer();
        onTestFinished(fullServer.close);

        await installFromServer(fullServer.url);

        expect(await pack.translate(SENTENCE)).toEqual({ result: expect.stringContaining('hond'), isApproximate: false });
    }, 600_000);
});
