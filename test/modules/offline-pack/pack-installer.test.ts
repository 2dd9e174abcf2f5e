import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { PackInstaller } from '~/modules/offline-pack/pack-installer';
import { getChunkPath, getPackDirectory, PACK_ROOT } from '~/modules/offline-pack/pack-paths';
import { createTestDevice, NEW_PACK, OLD_PACK } from './test-device';

const ALL_CHUNKS = [...NEW_PACK.manifest.chunkHashes.keys()];

let device: ReturnType<typeof createTestDevice>;

beforeEach(() => {
    vi.useFakeTimers();
    device = createTestDevice();
});

/** Installs NEW_PACK until its fifth chunk is requested, then calls `interrupt`. */
async function interruptDownload(installer: PackInstaller, interrupt: () => Promise<void>) {
    device.interceptChunks(4, (...parameters) => {
        void interrupt();
        return device.server.fetchPack(...parameters);
    });
    const state = await device.installPack(installer, NEW_PACK);
    device.fetchPack.mockReset();
    return state;
}

describe('installation', () => {
    test('unpacks every entry and records the pack', async () => {
        await device.installPack(await device.startInstaller(), NEW_PACK);

        await device.expectInstalled(NEW_PACK);
    });

    test('reports the phases in order', async () => {
        const installer = await device.startInstaller();
        const phases = new Set();
        installer.store.subscribe(({ progress }) => progress && phases.add(progress.phase));

        await device.installPack(installer, NEW_PACK);

        expect([...phases]).toEqual(['verifying', 'downloading', 'extracting', 'activating']);
    });

    test('is still there after a restart', async () => {
        await device.startWithOldPack();

        const restartedInstaller = await device.startInstaller();

        expect(restartedInstaller.store.getState().installed).toEqual(OLD_PACK.manifest);
    });

    test('requested twice downloads once', async () => {
        const installer = await device.startInstaller();

        void installer.installPack(NEW_PACK.manifest);
        await device.installPack(installer, NEW_PACK);

        expect(device.listRequestedChunks()).toEqual(ALL_CHUNKS);
    });

    test('of an update deletes the old pack and the download', async () => {
        await device.installPack(await device.startWithOldPack(), NEW_PACK);

        expect(await device.files.listDirectory(PACK_ROOT)).toEqual([NEW_PACK.manifest.version]);
    });
});

describe('pause and resume', () => {
    test('a pause keeps the downloaded chunks and is no error', async () => {
        const installer = await device.startInstaller();

        const state = await interruptDownload(installer, installer.pauseInstall);

        expect(state).toEqual({ isLoading: false, pending: NEW_PACK.manifest, downloadedBytes: 4 * NEW_PACK.manifest.chunkBytes });
    });

    test('after a restart only the missing chunks are requested', async () => {
        const installer = await device.startInstaller();
        await interruptDownload(installer, installer.pauseInstall);

        await device.installPack(await device.startInstaller(), NEW_PACK);

        expect(device.listRequestedChunks()).toEqual(ALL_CHUNKS.slice(4));
        await device.expectInstalled(NEW_PACK);
    });

    test('a stored chunk that was damaged is requested again', async () => {
        const installer = await device.startInstaller();
        await interruptDownload(installer, installer.pauseInstall);
        await device.files.writeBytes(getChunkPath(NEW_PACK.manifest.version, 1), new Uint8Array(NEW_PACK.manifest.chunkBytes));

        await device.installPack(installer, NEW_PACK);

        expect(device.listRequestedChunks()).toEqual([1, ...ALL_CHUNKS.slice(4)]);
    });

    test('a pause during extraction resumes without the network', async () => {
        const installer = await device.startInstaller();
        const unsubscribe = installer.store.subscribe(({ progress }) => {
            if (progress?.phase === 'extracting') {
                unsubscribe();
                void installer.pauseInstall();
            }
        });
        expect((await device.installPack(installer, NEW_PACK)).installed).toBeUndefined();

        await device.installPack(installer, NEW_PACK);

        expect(device.listRequestedChunks()).toEqual([]);
        await device.expectInstalled(NEW_PACK);
    });

    test('starting another version deletes the chunks of the paused one', async () => {
        const installer = await device.startInstaller();
        await interruptDownload(installer, installer.pauseInstall);

        await device.installPack(installer, OLD_PACK);

        expect(await device.files.listDirectory(PACK_ROOT)).toEqual([OLD_PACK.manifest.version]);
    });
});

describe('cancel and delete', () => {
    test('cancelling an update deletes its chunks and keeps the installed pack', async () => {
        const installer = await device.startWithOldPack();

        const state = await interruptDownload(installer, installer.cancelInstall);

        expect(state).toEqual({ isLoading: false, installed: OLD_PACK.manifest, downloadedBytes: 0 });
        expect(await device.files.listDirectory(PACK_ROOT)).toEqual([OLD_PACK.manifest.version]);
    });

    test('deleting the pack leaves the other files of the app', async () => {
        const installer = await device.startWithOldPack();
        await device.files.writeBytes('photos/1.jpg', Uint8Array.of(1));

        await installer.deletePack();

        expect(installer.store.getState().installed).toBeUndefined();
        expect(device.files.listPaths()).toEqual(['photos/1.jpg']);
    });
});

describe('recovery', () => {
    test('a pack whose directory is gone is not installed', async () => {
        await device.startWithOldPack();
        await device.files.deletePath(getPackDirectory(OLD_PACK.manifest.version));

        expect((await device.startInstaller()).store.getState().installed).toBeUndefined();
    });

    test('a pack of an unknown format version is not opened', async () => {
        await device.startWithOldPack();
        await device.repository.writeIndex({ installed: { ...OLD_PACK.manifest, formatVersion: 99 } });

        expect((await device.startInstaller()).store.getState().installed).toBeUndefined();
    });

    test('an index that cannot be read deletes nothing', async () => {
        await device.startWithOldPack();
        vi.spyOn(device.repository, 'readIndex').mockRejectedValueOnce(new Error('database is locked'));

        const installer = await device.startInstaller();

        expect(installer.store.getState().error?.code).toBe('storage_failed');
        await device.expectInstalled(OLD_PACK);
    });
});
