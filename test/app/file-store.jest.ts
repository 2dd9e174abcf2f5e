import { afterEach, describe, expect, test } from '@jest/globals';
import { createPhoneFileStore } from '~/modules/device/phone-file-store';
import { createMemoryFileStore } from '~/test/fakes/memory-file-store';

describe.each([
    { name: "the phone's file store", files: createPhoneFileStore() },
    { name: 'the fake file store', files: createMemoryFileStore() },
])('$name', ({ files }) => {
    afterEach(() => files.deletePath('root'));

    test('reads the bytes that it wrote to a new directory', async () => {
        await files.writeBytes('root/a/b/file.bin', Uint8Array.of(0, 128, 255));

        expect(await files.readBytes('root/a/b/file.bin')).toEqual(Uint8Array.of(0, 128, 255));
    });

    test('reads text as UTF-8', async () => {
        await files.writeBytes('root/file.txt', new TextEncoder().encode('één café'));

        expect(await files.readText('root/file.txt')).toBe('één café');
    });

    test('replaces a longer file completely', async () => {
        await files.writeBytes('root/file.bin', Uint8Array.of(1, 2, 3));
        await files.writeBytes('root/file.bin', Uint8Array.of(4));

        expect(await files.readBytes('root/file.bin')).toEqual(Uint8Array.of(4));
    });

    test('writes parts in order, and of a view only its own bytes', async () => {
        const writer = await files.openWriter('root/file.bin');
        await writer.write(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
        await writer.write(new Uint8Array(0));
        await writer.write(Uint8Array.of(5));
        await writer.close();

        expect(await files.readBytes('root/file.bin')).toEqual(Uint8Array.of(2, 3, 5));
    });

    test.each(['readBytes', 'readText', 'getUri'] as const)('%s rejects for a missing file', async methodName => {
        await expect(files[methodName]('root/missing.bin')).rejects.toThrow('does not exist');
    });

    test('gives a file an absolute URI', async () => {
        await files.writeBytes('root/photo.jpg', Uint8Array.of(1));

        expect(await files.getUri('root/photo.jpg')).toMatch(/^\w+:\/\/.*\/root\/photo\.jpg$/);
    });

    test('lists the direct children of a directory', async () => {
        await files.writeBytes('root/file.bin', Uint8Array.of(1));
        await files.writeBytes('root/child/nested.bin', Uint8Array.of(1));

        expect((await files.listDirectory('root')).sort()).toEqual(['child', 'file.bin']);
    });

    test('lists a missing directory as empty', async () => {
        expect(await files.listDirectory('root/missing')).toEqual([]);
    });

    test.each(['root/a', 'root/a/nested/file.bin'])('deletes %s and no sibling', async path => {
        await files.writeBytes(path, Uint8Array.of(1));
        await files.writeBytes('root/a-download/0', Uint8Array.of(1));

        await files.deletePath('root/a');

        expect(await files.listDirectory('root')).toEqual(['a-download']);
    });

    test('deletes a missing path without an error', async () => {
        await expect(files.deletePath('root/missing')).resolves.toBeUndefined();
    });

    test('reports free space', async () => {
        expect(await files.getFreeBytes()).toBeGreaterThan(0);
    });
});
