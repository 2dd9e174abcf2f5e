import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { hasErrorCode, ServiceError } from '~/modules/api/service-error';
import { countChunkBytes, downloadChunks, findMissingChunks, listStoredChunks } from './download-pack';
import { extractPack } from './extract-pack';
import type { InstallDependencies, InstallProgress, InstallTask } from './install-task';
import { PackError } from './pack-error';
import type { PackIndex, PackIndexRepository } from './pack-index';
import { PACK_FORMAT_VERSION } from './pack-layout';
import { getDownloadDirectory, getPackDirectory, PACK_ROOT } from './pack-paths';

/** An installation leaves this much free, so that history and favorites can still be saved. */
export const RESERVED_BYTES = 20_000_000;

export interface PackState extends PackIndex {
    isLoading: boolean;
    /** The stored bytes of `pending`, as of the last time that no installation was running. */
    downloadedBytes: number;
    /** Set while `pending` is being installed. */
    progress?: InstallProgress;
    /** Why the last operation failed. */
    error?: ServiceError;
}

/** Operations run one at a time. None rejects: a failure becomes `PackState.error`. */
export interface PackInstaller {
    store: StoreApi<PackState>;
    /** Resolves once the index has been read, and what an interrupted installation left behind has been deleted. */
    recovered: Promise<void>;
    /** Installs or updates to `manifest`, resuming from its stored chunks. The installed pack stays in use until the new one is complete. */
    installPack(manifest: PackManifest): Promise<void>;
    /** Stops the installation and keeps its chunks. */
    pauseInstall(): Promise<void>;
    /** Stops the installation and deletes its chunks. */
    cancelInstall(): Promise<void>;
    deletePack(): Promise<void>;
}

export interface PackInstallerDependencies extends InstallDependencies {
    repository: PackIndexRepository;
}

type Operation = (index: PackIndex) => Promise<void>;

/** The archive and its unpacked files are both on disk until activation. */
export function getRequiredBytes(manifest: PackManifest, downloadedBytes: number): number {
    return manifest.sizeBytes - downloadedBytes + manifest.unpackedBytes + RESERVED_BYTES;
}

/**
 * A pack is staged in a directory named after its version and activated by one write to the index. Nothing writes to the directory of
 * the installed pack, so no failure or interruption can damage it.
 */
export function createPackInstaller(dependencies: PackInstallerDependencies): PackInstaller {
    const { files, repository } = dependencies;
    const store = createStore<PackState>(() => ({ isLoading: true, downloadedBytes: 0 }));
    let queue = Promise.resolve();
    let installController = new AbortController();

    /** Omits an installed pack that this app cannot open, or whose files are gone, as after a restore that brought back only the index. */
    async function readUsableIndex(): Promise<PackIndex> {
        const { installed, pending } = await repository.readIndex();
        const isUsable =
            installed?.formatVersion === PACK_FORMAT_VERSION && (await files.listDirectory(PACK_ROOT)).includes(installed.version);
        return { installed: isUsable ? installed : undefined, pending };
    }

    /**
     * Publishes the stored index and deletes every file that it does not refer to: a partly unpacked pack, a replaced one, or the chunks
     * of a finished download. Deletes nothing when the index cannot be read.
     */
    async function reconcileWithIndex(): Promise<PackIndex> {
        const { installed, pending } = await readUsableIndex();
        const downloadedBytes = pending ? countChunkBytes(pending, await listStoredChunks(files, pending)) : 0;
        store.setState({ installed, pending, downloadedBytes });
        const referencedPaths = [installed && getPackDirectory(installed.version), pending && getDownloadDirectory(pending.version)];
        const paths = (await files.listDirectory(PACK_ROOT)).map(name => `${PACK_ROOT}/${name}`);
        await Promise.all(paths.filter(path => !referencedPaths.includes(path)).map(path => files.deletePath(path)));
        return { installed, pending };
    }

    /** The file system reports a full disk only in a localized message, so the free space decides. */
    async function classifyError(error: unknown): Promise<ServiceError> {
        if (error instanceof ServiceError) {
            return error;
        }
        return new PackError((await files.getFreeBytes()) < RESERVED_BYTES ? 'storage_full' : 'storage_failed', String(error));
    }

    async function publishError(error: unknown): Promise<void> {
        if (!hasErrorCode(error, 'cancelled')) {
            store.setState({ error: await classifyError(error) });
        }
    }

    async function runOperation(operation?: Operation): Promise<void> {
        store.setState({ error: undefined });
        const index = await reconcileWithIndex();
        if (operation) {
            await operation(index).catch(publishError);
            await reconcileWithIndex();
        }
    }

    function enqueueOperation(operation?: Operation): Promise<void> {
        queue = queue
            .then(() => runOperation(operation))
            .catch(publishError)
            .finally(() => store.setState({ isLoading: false, progress: undefined }));
        return queue;
    }

    async function stagePack(task: InstallTask): Promise<void> {
        const { manifest } = task;
        const missingIndexes = await findMissingChunks(task);
        const requiredBytes = getRequiredBytes(manifest, manifest.sizeBytes - countChunkBytes(manifest, missingIndexes));
        const freeBytes = await files.getFreeBytes();
        if (freeBytes < requiredBytes) {
            throw new PackError('storage_full', `The installation needs ${requiredBytes} bytes, and ${freeBytes} are free`);
        }
        await downloadChunks(task, missingIndexes);
        await extractPack(task);
    }

    async function runInstall(task: InstallTask, { installed }: PackIndex): Promise<void> {
        const { manifest, onProgress } = task;
        if (manifest.version === installed?.version) {
            return;
        }
        if (manifest.formatVersion !== PACK_FORMAT_VERSION) {
            throw new PackError('unsupported_format', `formatVersion is ${manifest.formatVersion}; expected ${PACK_FORMAT_VERSION}`);
        }
        onProgress({ phase: 'verifying', completedBytes: 0 });
        await repository.writeIndex({ installed, pending: manifest });
        await reconcileWithIndex();
        try {
            await stagePack(task);
        } catch (error) {
            const isResumable = !hasErrorCode(error, 'pack_changed', 'invalid_archive');
            if (!isResumable) {
                await repository.writeIndex({ installed });
            }
            throw error;
        }
        onProgress({ phase: 'activating', completedBytes: manifest.sizeBytes });
        await repository.writeIndex({ installed: manifest });
    }

    function installPack(manifest: PackManifest): Promise<void> {
        const task: InstallTask = {
            ...dependencies,
            manifest,
            signal: installController.signal,
            onProgress: progress => store.setState({ progress }),
        };
        return enqueueOperation(index => runInstall(task, index));
    }

    /** Aborts the running and queued installations, then runs `operation`. */
    function interruptInstall(operation?: Operation): Promise<void> {
        installController.abort();
        installController = new AbortController();
        return enqueueOperation(operation);
    }

    return {
        store,
        recovered: enqueueOperation(),
        installPack,
        pauseInstall: () => interruptInstall(),
        cancelInstall: () => interruptInstall(({ installed }) => repository.writeIndex({ installed })),
        deletePack: () => interruptInstall(() => repository.writeIndex({})),
    };
}
