import { beforeEach, describe, expect, test, vi } from 'vitest';
import { ServiceError } from '~/modules/api/service-error';
import { writeAndClose, type FileWriter } from '~/modules/device/file-store';
import { getRequiredBytes, type PackInstaller, type PackInstallerDependencies } from '~/modules/offline-pack/pack-installer';
import { getPackDirectory, PACK_ROOT } from '~/modules/offline-pack/pack-paths';
import { buildTestPack, type TestPack } from '~/test/support/test-pack';
import { createTestDevice, NEW_PACK, OLD_PACK } from './test-device';

const NETWORK_ERROR = new ServiceError('network', 'Network Error');

let device: ReturnType<typeof createTestDevice>;
let installer: PackInstaller;

async function resetDevice() {
    device = createTestDevice();
    installer = await device.startWithOldPack();
}

beforeEach(async () => {
    vi.useFakeTimers();
    await resetDevice();
});

async function expectFailedUpdate(pack: TestPack, expectedCode: string) {
    const state = await device.installPack(installer, pack);
    expect(state).toMatchObject({ installed: OLD_PACK.manifest, progress: undefined, error: { code: expectedCode } });
    expect(await device.files.listDirectory(getPackDirectory(pack.manifest.version))).toEqual([]);
    await device.expectInstalled(OLD_PACK);
    return state;
}

describe('network faults', () => {
    test('one failed request is retried', async () => {
        device.fetchPack.mockRejectedValueOnce(NETWORK_ERROR);

        await device.installPack(installer, NEW_PACK);

        await device.expectInstalled(NEW_PACK);
    });

    test('a lost connection leaves a download that can be resumed', async () => {
        device.interceptChunks(3, () => Promise.reject(NETWORK_ERROR));

        const state = await expectFailedUpdate(NEW_PACK, 'network');

        expect(state).toMatchObject({ pending: NEW_PACK.manifest, downloadedBytes: 3 * NEW_PACK.manifest.chunkBytes });
    });

    test('a chunk with the wrong checksum is not stored', async () => {
        device.interceptChunks(3, async () => new TextEncoder().encode('<html>Sign in to this Wi-Fi network</html>'));

        const state = await expectFailedUpdate(NEW_PACK, 'checksum_mismatch');

        expect(state.downloadedBytes).toBe(3 * NEW_PACK.manifest.chunkBytes);
    });

    test('a pack that changed in mid-download is discarded', async () => {
        device.interceptChunks(3, () => Promise.reject(new ServiceError('pack_changed', 'The version is not current', 409)));

        const state = await expectFailedUpdate(NEW_PACK, 'pack_changed');

        expect(state.pending).toBeUndefined();
        expect(await device.files.listDirectory(PACK_ROOT)).toEqual([OLD_PACK.manifest.version]);
    });
});

describe('storage faults', () => {
    test('too little free space is refused before the first request', async () => {
        device.files.capacityBytes = getRequiredBytes(NEW_PACK.manifest, 0);

        await expectFailedUpdate(NEW_PACK, 'storage_full');

        expect(device.fetchPack).not.toHaveBeenCalled();
    });

    test.each(['downloading', 'extracting'])('the disk fills up while %s', async phase => {
        installer.store.subscribe(({ progress }) => {
            if (progress?.phase === phase && progress.completedBytes > 0) {
                device.files.capacityBytes = 0;
            }
        });

        await expectFailedUpdate(NEW_PACK, 'storage_full');
    });

    test('the index cannot be written at activation', async () => {
        installer.store.subscribe(({ progress }) => {
            if (progress?.phase === 'activating') {
                device.repository.writeIndex = () => Promise.reject(new Error('database is locked'));
            }
        });

        await expectFailedUpdate(NEW_PACK, 'storage_failed');
    });
});

describe('invalid packs', () => {
    test('an unknown format version is refused before the first request', async () => {
        await expectFailedUpdate(buildTestPack(NEW_PACK.contents, { formatVersion: 2 }), 'unsupported_format');

        expect(device.fetchPack).not.toHaveBeenCalled();
    });

    test.each([
        `../${OLD_PACK.manifest.version}/lexicon/index.json`,
        'lexicon/../../../photos/1.jpg',
        '/photos/1.jpg',
        '..\\photos\\1.jpg',
        '%2e%2e/1.jpg',
        'file:///photos/1.jpg',
        '..',
    ])('the entry name %s writes no file', async name => {
        const pathsBefore = device.files.listPaths();

        await expectFailedUpdate(buildTestPack({ 'lexicon/index.json': 'index', [name]: 'replaced' }), 'invalid_archive');

        expect(device.files.listPaths()).toEqual(pathsBefore);
    });

    test('entries larger than the manifest says are refused', async () => {
        await expectFailedUpdate(buildTestPack({ 'zeros.bin': new Uint8Array(100_000) }, { unpackedBytes: 1000 }), 'invalid_archive');
    });

    test('an archive that ends inside an entry is refused', async () => {
        const truncatedPack = buildTestPack(NEW_PACK.contents, { chunkHashes: NEW_PACK.manifest.chunkHashes.slice(0, 4) });

        await expectFailedUpdate(truncatedPack, 'invalid_archive');
    });
});

describe('a killed app', () => {
    /** Returns a storage on which every write after the first `writeLimit` never happens and never returns. */
    function limitWrites(writeLimit: number): Partial<PackInstallerDependencies> {
        const { files, repository } = device;
        let writeCount = 0;
        const runWrite = <Result>(write: () => Promise<Result>) => (++writeCount > writeLimit ? new Promise<Result>(() => {}) : write());

        async function openWriter(path: string): Promise<FileWriter> {
            const writer = await runWrite(() => files.openWriter(path));
            return { ...writer, write: bytes => runWrite(() => writer.write(bytes)) };
        }
        return {
            files: {
                ...files,
                openWriter,
                writeBytes: async (path, bytes) => writeAndClose(await openWriter(path), bytes),
                deletePath: path => runWrite(() => files.deletePath(path)),
            },
            repository: { ...repository, writeIndex: index => runWrite(() => repository.writeIndex(index)) },
        };
    }

    test('leaves a complete pack installed at every write of an update, and the update then finishes', async () => {
        const interruptedPhases = new Set();
        for (let writeLimit = 0; ; writeLimit++) {
            await resetDevice();
            const { progress } = await device.installPack(await device.startInstaller(limitWrites(writeLimit)), NEW_PACK);
            if (!progress) {
                break;
            }
            interruptedPhases.add(progress.phase);

            const restartedInstaller = await device.startInstaller();
            const isUpdated = restartedInstaller.store.getState().installed?.version === NEW_PACK.manifest.version;
            await device.expectInstalled(isUpdated ? NEW_PACK : OLD_PACK);

            await device.installPack(restartedInstaller, NEW_PACK);
            await device.expectInstalled(NEW_PACK);
            expect(await device.files.listDirectory(PACK_ROOT)).toEqual([NEW_PACK.manifest.version]);
        }
        expect([...interruptedPhases]).toEqual(['verifying', 'downloading', 'extracting', 'activating']);
    });
});
