import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createAxiosTranslationService } from '~/modules/api/axios-translation-service';
import { createOfflinePack, type OfflinePack } from '~/modules/offline-pack/offline-pack';
import { findViolations, readEverydayRows } from '~/test/support/everyday-rows';
import { createNodeDevice } from '~/test/support/node-device';
import { describeRequiring, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { startTestServer } from '~/test/support/test-server';
import { buildRequest, fetchTranslation } from '~/test/support/translate-request';

// Sorted, because the offline engine loads a model at each change of direction.
const ROWS = [...readEverydayRows(), ...readEverydayRows('everyday-second-set.jsonl')].sort((a, b) => a.source.localeCompare(b.source));

describeRequiring([NEEDS_RESOURCES], 'everyday inputs', () => {
    let server: Awaited<ReturnType<typeof startTestServer>>;
    let deviceDirectory: string;
    let pack: OfflinePack;

    beforeAll(async () => {
        server = await startTestServer();
        deviceDirectory = await mkdtemp(path.join(tmpdir(), 'pontje-device-'));
        pack = createOfflinePack({ ...createNodeDevice(deviceDirectory), service: createAxiosTranslationService(server.url) });
        await pack.installPack((await server.app.inject('/offline-pack/manifest')).json());
    });

    afterAll(async () => {
        await server.close();
        await rm(deviceDirectory, { recursive: true });
    });

    test.each(ROWS)('server, $category: $text', async row => {
        const { result } = await fetchTranslation(server.url, buildRequest(row.text, row.source));

        expect(findViolations(row, result)).toEqual([]);
    });

    test.each(ROWS)('offline, $category: $text', async row => {
        const { result } = await pack.translate(buildRequest(row.text, row.source));

        expect(findViolations(row, result)).toEqual([]);
    });
});
