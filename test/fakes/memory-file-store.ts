import { writeAndClose, type FileStore, type FileWriter } from '~/modules/device/file-store';

export interface MemoryFileStore extends FileStore {
    /** A write that would exceed this total size fails, as on a full disk. */
    capacityBytes: number;
    /** Returns the path of every file, sorted. */
    listPaths(): string[];
}

export function createMemoryFileStore(): MemoryFileStore {
    const partsByPath = new Map<string, Uint8Array[]>();

    function readFile(path: string) {
        const parts = partsByPath.get(path);
        if (!parts) {
            throw new Error(`File "${path}" does not exist`);
        }
        return Buffer.concat(parts);
    }

    function countFreeBytes() {
        return [...partsByPath.values()].flat().reduce((freeBytes, part) => freeBytes - part.length, store.capacityBytes);
    }

    function listDescendants(directory: string) {
        return store.listPaths().filter(path => path.startsWith(`${directory}/`));
    }

    async function openWriter(path: string): Promise<FileWriter> {
        const parts: Uint8Array[] = [];
        partsByPath.set(path, parts);
        return {
            async write(bytes) {
                if (bytes.length > countFreeBytes()) {
                    throw new Error(`ENOSPC: no space left for "${path}"`);
                }
                parts.push(new Uint8Array(bytes));
            },
            close: async () => {},
        };
    }

    const store: MemoryFileStore = {
        capacityBytes: Infinity,
        listPaths: () => [...partsByPath.keys()].sort(),
        readBytes: async path => new Uint8Array(readFile(path)),
        readText: async path => readFile(path).toString(),
        writeBytes: async (path, bytes) => writeAndClose(await openWriter(path), bytes),
        openWriter,
        async getUri(path) {
            readFile(path);
            return `memory:///${path}`;
        },
        listDirectory: async directory => [
            ...new Set(listDescendants(directory).map(path => path.slice(directory.length + 1).split('/')[0])),
        ],
        deletePath: async path => [path, ...listDescendants(path)].forEach(deletedPath => partsByPath.delete(deletedPath)),
        getFreeBytes: async () => countFreeBytes(),
    };
    return store;
}
