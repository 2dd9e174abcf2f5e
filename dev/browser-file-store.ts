import { writeAndClose, type FileStore, type FileWriter } from '~/modules/device/file-store';

async function openDirectory(segments: string[], options?: FileSystemGetDirectoryOptions): Promise<FileSystemDirectoryHandle> {
    let directory = await navigator.storage.getDirectory();
    for (const segment of segments) {
        directory = await directory.getDirectoryHandle(segment, options);
    }
    return directory;
}

async function openParent(
    path: string,
    options?: FileSystemGetDirectoryOptions,
): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
    const segments = path.split('/');
    return { parent: await openDirectory(segments.slice(0, -1), options), name: segments[segments.length - 1] };
}

async function readFile(path: string): Promise<File> {
    const { parent, name } = await openParent(path);
    return (await parent.getFileHandle(name)).getFile();
}

async function openWriter(path: string): Promise<FileWriter> {
    const { parent, name } = await openParent(path, { create: true });
    const stream = await (await parent.getFileHandle(name, { create: true })).createWritable();
    return { write: bytes => stream.write(bytes as Uint8Array<ArrayBuffer>), close: () => stream.close() };
}

function rethrowUnlessMissing(error: unknown): void {
    if (!(error instanceof DOMException && error.name === 'NotFoundError')) {
        throw error;
    }
}

/** Keeps files in the origin private file system, which needs a secure context such as localhost. */
export function createBrowserFileStore(): FileStore {
    return {
        readBytes: async path => new Uint8Array(await (await readFile(path)).arrayBuffer()),
        readText: async path => (await readFile(path)).text(),
        writeBytes: async (path, bytes) => writeAndClose(await openWriter(path), bytes),
        openWriter,
        getUri: async path => URL.createObjectURL(await readFile(path)),
        async listDirectory(path) {
            const directory = await openDirectory(path.split('/')).catch(rethrowUnlessMissing);
            return directory ? Array.fromAsync(directory.keys()) : [];
        },
        async deletePath(path) {
            try {
                const { parent, name } = await openParent(path);
                await parent.removeEntry(name, { recursive: true });
            } catch (error) {
                rethrowUnlessMissing(error);
            }
        },
        async getFreeBytes() {
            const { quota = 0, usage = 0 } = await navigator.storage.estimate();
            return quota - usage;
        },
    };
}
