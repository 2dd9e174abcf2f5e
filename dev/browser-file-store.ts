import type { FileStore } from '~/modules/device/file-store';

const STORE_NAME = 'files';

function openDatabase(): Promise<IDBDatabase> {
    return new Promise((resolve, reject) => {
        const request = indexedDB.open('pontje');
        request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}

function getDescendantRange(directory: string): IDBKeyRange {
    return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
}

/** Keeps each file in IndexedDB, as an array of parts under its path. */
export function createBrowserFileStore(): FileStore {
    const database = openDatabase();

    async function runRequest<Result>(
        mode: IDBTransactionMode,
        createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
    ): Promise<Result> {
        const transaction = (await database).transaction(STORE_NAME, mode);
        const request = createRequest(transaction.objectStore(STORE_NAME));
        return new Promise((resolve, reject) => {
            transaction.oncomplete = () => resolve(request.result);
            transaction.onabort = () => reject(transaction.error);
        });
    }

    async function readFile(path: string): Promise<Blob> {
        const parts = await runRequest<BlobPart[] | undefined>('readonly', store => store.get(path));
        if (!parts) {
            throw new Error(`File "${path}" does not exist`);
        }
        return new Blob(parts);
    }

    async function writeFile(path: string, parts: Uint8Array[]): Promise<void> {
        await runRequest('readwrite', store => store.put(parts, path));
    }

    return {
        readBytes: async path => new Uint8Array(await (await readFile(path)).arrayBuffer()),
        readText: async path => (await readFile(path)).text(),
        writeBytes: (path, bytes) => writeFile(path, [bytes]),
        async openWriter(path) {
            const parts: Uint8Array[] = [];
            // IndexedDB would store the whole buffer behind a view, so each part is copied.
            return { write: async bytes => void parts.push(bytes.slice()), close: () => writeFile(path, parts) };
        },
        getUri: async path => URL.createObjectURL(await readFile(path)),
        async listDirectory(path) {
            const descendants = await runRequest('readonly', store => store.getAllKeys(getDescendantRange(path)));
            const depth = path.split('/').length;
            return [...new Set(descendants.map(descendant => String(descendant).split('/')[depth]))];
        },
        async deletePath(path) {
            await runRequest('readwrite', store => store.delete(path));
            await runRequest('readwrite', store => store.delete(getDescendantRange(path)));
        },
        async getFreeBytes() {
            const { quota = 0, usage = 0 } = await navigator.storage.estimate();
            return quota - usage;
        },
    };
}
