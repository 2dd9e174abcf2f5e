import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { hasErrorCode } from '~/modules/api/service-error';
import type { FileStore } from '~/modules/device/file-store';
import { throwIfAborted, waitUnlessAborted } from './cancellation';
import type { InstallTask } from './install-task';
import { PackError } from './pack-error';
import { getChunkPath, getDownloadDirectory } from './pack-paths';

/** Parallel requests hide the round trip between chunks. */
const PARALLEL_REQUEST_COUNT = 3;
const RETRY_DELAYS_MS = [500, 2000, 5000];

export function countChunkBytes({ chunkBytes, sizeBytes }: PackManifest, chunkIndexes: number[]): number {
    return chunkIndexes.reduce((total, chunkIndex) => total + Math.min(chunkBytes, sizeBytes - chunkIndex * chunkBytes), 0);
}

/** Returns the indexes of the chunks that have a file, which an interrupted write may have left incomplete. */
export async function listStoredChunks(files: FileStore, manifest: PackManifest): Promise<number[]> {
    const fileNames = await files.listDirectory(getDownloadDirectory(manifest.version));
    return [...manifest.chunkHashes.keys()].filter(chunkIndex => fileNames.includes(String(chunkIndex)));
}

async function matchesChunkHash({ manifest, computeSha256 }: InstallTask, chunkIndex: number, chunk: Uint8Array): Promise<boolean> {
    // An empty array has a null data pointer, which expo-crypto's native code cannot take.
    return chunk.length > 0 && (await computeSha256(chunk)) === manifest.chunkHashes[chunkIndex];
}

/** Returns the indexes of the chunks that are not stored, or whose file has the wrong hash. */
export async function findMissingChunks(task: InstallTask): Promise<number[]> {
    const { files, manifest, signal, onProgress } = task;
    const verifiedIndexes: number[] = [];
    for (const chunkIndex of await listStoredChunks(files, manifest)) {
        throwIfAborted(signal);
        onProgress({ phase: 'verifying', completedBytes: countChunkBytes(manifest, verifiedIndexes) });
        if (await matchesChunkHash(task, chunkIndex, await files.readBytes(getChunkPath(manifest.version, chunkIndex)))) {
            verifiedIndexes.push(chunkIndex);
        }
    }
    return [...manifest.chunkHashes.keys()].filter(chunkIndex => !verifiedIndexes.includes(chunkIndex));
}

async function fetchVerifiedChunk(task: InstallTask, chunkIndex: number): Promise<Uint8Array> {
    const { service, manifest, signal } = task;
    throwIfAborted(signal);
    const chunk = await service.fetchPack(manifest, chunkIndex, signal);
    if (!(await matchesChunkHash(task, chunkIndex, chunk))) {
        throw new PackError('checksum_mismatch', `Chunk ${chunkIndex} of pack ${manifest.version} does not match its SHA-256`);
    }
    return chunk;
}

async function fetchChunkWithRetries(task: InstallTask, chunkIndex: number): Promise<Uint8Array> {
    for (const delayMs of RETRY_DELAYS_MS) {
        try {
            return await fetchVerifiedChunk(task, chunkIndex);
        } catch (error) {
            if (hasErrorCode(error, 'cancelled', 'pack_changed')) {
                throw error;
            }
            await waitUnlessAborted(delayMs, task.signal);
        }
    }
    return fetchVerifiedChunk(task, chunkIndex);
}

/** Stores each chunk in a file of its own. No request or write is in flight once the returned promise settles. */
export async function downloadChunks(task: InstallTask, chunkIndexes: number[]): Promise<void> {
    const { files, manifest, onProgress } = task;
    const queue = [...chunkIndexes];
    const errors: unknown[] = [];
    let completedBytes = manifest.sizeBytes - countChunkBytes(manifest, chunkIndexes);

    async function drainQueue(): Promise<void> {
        while (queue.length > 0 && errors.length === 0) {
            const chunkIndex = queue.shift()!;
            const chunk = await fetchChunkWithRetries(task, chunkIndex);
            await files.writeBytes(getChunkPath(manifest.version, chunkIndex), chunk);
            completedBytes += chunk.length;
            onProgress({ phase: 'downloading', completedBytes });
        }
    }

    onProgress({ phase: 'downloading', completedBytes });
    await Promise.all(Array.from({ length: PARALLEL_REQUEST_COUNT }, () => drainQueue().catch(error => errors.push(error))));
    if (errors.length > 0) {
        throw errors[0];
    }
}
