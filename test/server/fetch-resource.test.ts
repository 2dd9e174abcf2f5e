import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, test, vi } from 'vitest';
import { buildDirectoryOnce } from '~/server/resources/build-directory';
import { fetchResource } from '~/server/resources/fetch-resource';
import { MIN_ABANDONED_AGE_MS, removeAbandonedFiles } from '~/server/resources/remove-abandoned-files';
import { startLoopbackServer } from '~/test/support/loopback-server';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { createTestContext } from '~/test/support/test-context';

const CONTENT = 'weights '.repeat(1000);
const SHA256 = createHash('sha256').update(CONTENT).digest('hex');

async function setup(getMirror = (_baseUrl: string) => '') {
    const respond = vi.fn((_request, response) => response.end(CONTENT));
    const baseUrl = await startLoopbackServer(respond);
    const dataDirectory = await createTemporaryDirectory();
    const { context } = await createTestContext({ DATA_DIRECTORY: dataDirectory, RESOURCE_MIRROR: getMirror(baseUrl) });
    return { respond, context, dataDirectory, resource: { file: 'model.bin', url: `${baseUrl}/origin`, sha256: SHA256 } };
}

describe('fetchResource', () => {
    test('downloads a file once', async () => {
        const { resource, context, respond } = await setup();
        await fetchResource(resource, context);
        await fetchResource(resource, context);
        expect(respond).toHaveBeenCalledTimes(1);
    });

    test('retries an interrupted download', async () => {
        const { resource, context, respond } = await setup();
        respond.mockImplementationOnce((_request, response) => response.write('weights', () => response.destroy()));
        expect(await readFile(await fetchResource(resource, context), 'utf8')).toBe(CONTENT);
    });

    test('retries a corrupt download', async () => {
        const { resource, context, respond } = await setup();
        respond.mockImplementationOnce((_request, response) => response.end('corrupt'));
        expect(await readFile(await fetchResource(resource, context), 'utf8')).toBe(CONTENT);
    });

    test('replaces a stored file that became corrupt', async () => {
        const { resource, context } = await setup();
        await writeFile(await fetchResource(resource, context), 'corrupt');
        expect(await readFile(await fetchResource(resource, context), 'utf8')).toBe(CONTENT);
    });

    test('keeps no file when every attempt is corrupt', async () => {
        const { resource, context, respond, dataDirectory } = await setup();
        respond.mockImplementation((_request, response) => response.end('corrupt'));
        await expect(fetchResource(resource, context)).rejects.toThrow(/model\.bin.*SHA-256.*RESOURCE_MIRROR/);
        expect(await readdir(path.join(dataDirectory, 'downloads'))).toEqual([]);
    });

    test('accepts a recompressed file by its uncompressed hash', async () => {
        const { resource, context, respond } = await setup();
        const archive = gzipSync(CONTENT, { level: 1 });
        respond.mockImplementation((_request, response) => response.end(archive));
        expect(await readFile(await fetchResource({ ...resource, isHashUncompressed: true }, context))).toEqual(archive);
    });

    test('uses only RESOURCE_MIRROR when it is set', async () => {
        const { resource, context, respond } = await setup(baseUrl => `${baseUrl}/mirror/`);
        await fetchResource(resource, context);
        expect(respond.mock.calls.map(([request]) => request.url)).toEqual(['/mirror/model.bin']);
    });
});

describe('buildDirectoryOnce', () => {
    test('builds again only when the cache key changes', async () => {
        const { context } = await setup();
        const writeFiles = vi.fn();
        for (const cacheKey of [1, 1, 2]) {
            await buildDirectoryOnce({ name: 'index', cacheKey, writeFiles }, context);
        }
        expect(writeFiles).toHaveBeenCalledTimes(2);
    });

    test('keeps no output of a failed build', async () => {
        const { context, dataDirectory } = await setup();
        const writeFiles = vi.fn().mockRejectedValue(new Error('Disk full'));
        await expect(buildDirectoryOnce({ name: 'index', cacheKey: 1, writeFiles }, context)).rejects.toThrow('Disk full');
        expect(await readdir(path.join(dataDirectory, 'built'))).toEqual([]);
    });
});

describe('removeAbandonedFiles', () => {
    test.each([
        ['deletes an old partial download', 'downloads/model.bin.1234.partial', 2 * MIN_ABANDONED_AGE_MS, 0],
        ['deletes an old partial build', 'built/pack-1234.partial-abcd', 2 * MIN_ABANDONED_AGE_MS, 0],
        ['keeps a download in progress', 'downloads/model.bin.1234.partial', 0, 1],
        ['keeps an old complete download', 'downloads/model.bin', 2 * MIN_ABANDONED_AGE_MS, 1],
    ])('%s', async (_name, relativePath, ageMs, expectedCount) => {
        const dataDirectory = await createTemporaryDirectory();
        const entryPath = path.join(dataDirectory, relativePath);
        const modificationTime = new Date(Date.now() - ageMs);
        await mkdir(entryPath, { recursive: true });
        await utimes(entryPath, modificationTime, modificationTime);

        await removeAbandonedFiles(dataDirectory);

        expect(await readdir(path.dirname(entryPath))).toHaveLength(expectedCount);
    });
});
