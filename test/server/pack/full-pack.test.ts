import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { prepareLexicon } from '~/server/lexicon/prepare-lexicon';
import { prepareModels } from '~/server/model/prepare-models';
import { preparePack } from '~/server/pack/prepare-pack';
import { ARCHIVE_FILE } from '~/server/pack/write-pack';
import { describeRequiring, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { createTestContext } from '~/test/support/test-context';
import { computeNodeSha256 } from '~/test/support/test-pack';

describeRequiring([NEEDS_RESOURCES], 'the full pack', () => {
    let modelDirectory: string;
    let manifest: PackManifest;
    let archive: Buffer;
    let files: Unzipped;

    beforeAll(async () => {
        const { context } = await createTestContext();
        modelDirectory = await prepareModels(context);
        const pack = await preparePack(context, await prepareLexicon(context), modelDirectory);
        manifest = pack.manifest;
        archive = readFileSync(path.join(pack.directory, ARCHIVE_FILE));
        files = unzipSync(archive);
    });

    test('is labelled as full', () => {
        expect(manifest.edition).toBe('full');
    });

    test('is at most 70 MB', () => {
        expect(archive.length).toBeLessThanOrEqual(70e6);
    });

    test('has every model file', () => {
        expect(Object.keys(files)).toEqual(expect.arrayContaining(readdirSync(modelDirectory).map(name => `models/${name}`)));
    });

    test.each(['Mozilla', 'Wiktionary', 'Tatoeba', 'UniMorph', 'Měchura', 'WikiPron', 'Hermit Dave'])('credits %s', name => {
        expect(strFromU8(files['NOTICES.txt'])).toContain(name);
    });

    test('has a hash for each chunk, including the short last one', async () => {
        const hashes = [];
        for (let offset = 0; offset < archive.length; offset += manifest.chunkBytes) {
            hashes.push(await computeNodeSha256(archive.subarray(offset, offset + manifest.chunkBytes)));
        }
        expect(manifest.chunkHashes).toEqual(hashes);
    });
});
