import * as fc from 'fast-check';
import { createHash } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { downloadChunks } from '~/modules/offline-pack/download-pack';
import { extractPack } from '~/modules/offline-pack/extract-pack';
import { getPackDirectory } from '~/modules/offline-pack/pack-paths';
import { createFakeTranslationService } from '~/test/fakes/fake-translation-service';
import { createMemoryFileStore } from '~/test/fakes/memory-file-store';
import { buildTestPack, computeNodeSha256, type TestPack } from '~/test/support/test-pack';

const ZIP_SIGNATURES = [Buffer.from('PK\x03\x04'), Buffer.from('PK\x01\x02'), Buffer.from('PK\x07\x08')];

function createIncompressibleBytes(length: number) {
    return createHash('shake128', { outputLength: length }).update(String(length)).digest();
}

async function downloadPack(pack: TestPack) {
    const service = Object.assign(createFakeTranslationService(), { pack });
    const { manifest } = pack;
    const { signal } = new AbortController();
    const task = { files: createMemoryFileStore(), service, computeSha256: computeNodeSha256, manifest, signal, onProgress: () => {} };
    await downloadChunks(task, [...manifest.chunkHashes.keys()]);
    return task;
}

test('entries come out unchanged wherever the chunk boundaries fall', async () => {
    const part = fc.oneof(
        fc.nat(3000).map(createIncompressibleBytes),
        fc.nat(50_000).map(Buffer.alloc),
        fc.constantFrom(...ZIP_SIGNATURES),
    );
    const content = fc.array(part, { maxLength: 5 }).map(parts => Buffer.concat(parts));
    const property = fc.asyncProperty(
        fc.array(content, { minLength: 1, maxLength: 5 }),
        fc.integer({ min: 7, max: 2000 }),
        async (contents, chunkBytes) => {
            const entries = Object.fromEntries(contents.map((bytes, index) => [`models/${index}.bin`, bytes]));
            const task = await downloadPack(buildTestPack(entries, { chunkBytes }));

            await extractPack(task);

            for (const [name, bytes] of Object.entries(entries)) {
                expect(bytes.equals(await task.files.readBytes(`${getPackDirectory(task.manifest.version)}/${name}`))).toBe(true);
            }
        },
    );
    await fc.assert(property, { seed: 6, numRuns: 150 });
});

test('on a slow device, timers run while one chunk is unpacked', async () => {
    const task = await downloadPack(buildTestPack({ 'weights.bin': createIncompressibleBytes(500_000) }, { chunkBytes: 1_000_000 }));
    let currentTime = 0;
    const clock = vi.spyOn(performance, 'now').mockImplementation(() => (currentTime += 100));
    const onTick = vi.fn();
    const timer = setInterval(onTick);
    onTestFinished(() => {
        clearInterval(timer);
        clock.mockRestore();
    });

    await extractPack(task);

    expect(onTick.mock.calls.length).toBeGreaterThan(5);
});
