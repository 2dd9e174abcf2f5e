import { Unzip, UnzipInflate } from 'fflate';
import type { FileWriter } from '~/modules/device/file-store';
import { throwIfAborted, waitUnlessAborted } from './cancellation';
import type { InstallTask } from './install-task';
import { PackError } from './pack-error';
import { getChunkPath, getPackDirectory } from './pack-paths';

/** Inflating is synchronous, so a slice is the longest that the JavaScript thread is blocked beyond `YIELD_INTERVAL_MS`. */
const SLICE_BYTES = 32 * 1024;
const YIELD_INTERVAL_MS = 40;

/** No segment starts with a dot, so none is `..`; and no character has a meaning in a file URI, as `%` has. */
const SAFE_ENTRY_NAME = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

interface EntryPart {
    name: string;
    bytes: Uint8Array;
    isLast: boolean;
}

/** Returns a function that takes the next slice of a zip archive and returns the entry content that it yields, in order. */
function createSliceDecoder(): (slice: Uint8Array) => EntryPart[] {
    const parts: EntryPart[] = [];
    const unzip = new Unzip(entry => {
        if (!SAFE_ENTRY_NAME.test(entry.name)) {
            throw new Error(`The entry name ${JSON.stringify(entry.name)} is not a plain relative path`);
        }
        entry.ondata = (error, bytes, isLast) => {
            if (error) {
                throw error;
            }
            parts.push({ name: entry.name, bytes, isLast });
        };
        entry.start();
    });
    unzip.register(UnzipInflate);

    return slice => {
        try {
            unzip.push(slice);
        } catch (error) {
            throw new PackError('invalid_archive', String(error));
        }
        return parts.splice(0);
    };
}

/** Passes the stored chunks to `onSlice` in slices, and yields to the event loop in between so that touches are handled. */
async function readSlices(
    { files, manifest, signal, onProgress }: InstallTask,
    onSlice: (slice: Uint8Array) => Promise<void>,
): Promise<void> {
    let lastYieldTime = performance.now();
    for (const chunkIndex of manifest.chunkHashes.keys()) {
        onProgress({ phase: 'extracting', completedBytes: chunkIndex * manifest.chunkBytes });
        const chunk = await files.readBytes(getChunkPath(manifest.version, chunkIndex));
        for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
            throwIfAborted(signal);
            await onSlice(chunk.subarray(offset, offset + SLICE_BYTES));
            if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
                await waitUnlessAborted(0, signal);
                lastYieldTime = performance.now();
            }
        }
    }
}

/** Unpacks the downloaded chunks into the pack's directory, with one chunk in memory at a time. */
export async function extractPack(task: InstallTask): Promise<void> {
    const { files, manifest } = task;
    const decodeSlice = createSliceDecoder();
    let remainingBytes = manifest.unpackedBytes;
    let writer: FileWriter | undefined;

    async function writeSlice(slice: Uint8Array): Promise<void> {
        for (const { name, bytes, isLast } of decodeSlice(slice)) {
            remainingBytes -= bytes.length;
            if (remainingBytes < 0) {
                throw new PackError('invalid_archive', `The entries exceed unpackedBytes (${manifest.unpackedBytes})`);
            }
            writer ??= await files.openWriter(`${getPackDirectory(manifest.version)}/${name}`);
            await writer.write(bytes);
            if (isLast) {
                await writer.close();
                writer = undefined;
            }
        }
    }

    try {
        await readSlices(task, writeSlice);
    } finally {
        await writer?.close();
    }
    if (remainingBytes > 0) {
        throw new PackError(
            'invalid_archive',
            `The entries are ${remainingBytes} bytes short of unpackedBytes (${manifest.unpackedBytes})`,
        );
    }
}
