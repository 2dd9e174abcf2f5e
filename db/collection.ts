import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTaskQueue } from '~/utils/task-queue';
import { readEntries, removeEntries, writeEntries } from './key-value-storage';
import { decodeRecord, encodeRecord, type RecordFormat } from './record-format';
import { reportWriteFailure, StorageWriteError } from './storage-error';

export interface CollectionOptions<T> extends RecordFormat<T> {
    /** A record's storage key is `<name>/<id>`. */
    name: string;
    /** The order of `CollectionState.records`. Records that compare equal, and all without this option, are in descending id order. */
    compareRecords?: (first: T, second: T) => number;
    /** A failed write to a cache rejects like any other, but the user is not told. */
    isCache?: boolean;
}

export interface CollectionState<T> {
    status: 'loading' | 'ready' | 'failed';
    records: readonly T[];
    /** The stored records that are corrupt, have a newer schema version, or were not returned by the storage. They stay in storage. */
    unreadableIds: readonly string[];
}

export interface CollectionWriter<T> {
    putRecords(records: readonly T[]): Promise<void>;
    deleteRecords(ids: readonly string[]): Promise<void>;
}

/** Operations run one at a time, in call order. `store` changes only after a write succeeded; a failed one rejects with a `StorageWriteError`. */
export interface Collection<T> extends CollectionWriter<T> {
    store: StoreApi<CollectionState<T>>;
    /** Returns the records after all earlier writes. Only the first successful call reads the storage. */
    loadRecords(): Promise<readonly T[]>;
    reloadRecords(): Promise<void>;
    findRecord(id: string): Promise<T | undefined>;
    putRecord(record: T): Promise<void>;
    /** Returns the updated record, or undefined when `id` does not exist. */
    updateRecord(id: string, update: (record: T) => T): Promise<T | undefined>;
    /** Also deletes the unreadable records, since they hold text that the user asked to erase. */
    deleteAllRecords(): Promise<void>;
    /** For a write that depends on the current records. `operation` must write through `writer`: this collection's own methods wait for it. */
    runExclusive<Result>(operation: (records: readonly T[], writer: CollectionWriter<T>) => Promise<Result>): Promise<Result>;
}

export function createCollection<T extends { id: string }>(options: CollectionOptions<T>): Collection<T> {
    const { name, compareRecords, isCache } = options;
    const keyPrefix = `${name}/`;
    const store = createStore<CollectionState<T>>(() => ({ status: 'loading', records: [], unreadableIds: [] }));
    const recordsById = new Map<string, T>();
    const unreadableById = new Map<string, { corruptValue?: string }>();
    const enqueueTask = createTaskQueue();

    function publishState(): void {
        const records = [...recordsById.values()].sort(
            (first, second) => compareRecords?.(first, second) || compareDescending(first.id, second.id),
        );
        store.setState({ status: 'ready', records, unreadableIds: [...unreadableById.keys()] });
    }

    async function readStorage(): Promise<void> {
        const entries = await readEntries(keyPrefix).catch((error: unknown) => {
            store.setState({ status: 'failed' });
            throw error;
        });
        recordsById.clear();
        unreadableById.clear();
        for (const { key, value } of entries) {
            const id = key.slice(keyPrefix.length);
            const decoded = value === undefined ? undefined : decodeRecord(value, options);
            if (decoded?.status === 'valid') {
                recordsById.set(id, decoded.record);
            } else {
                unreadableById.set(id, { corruptValue: decoded?.status === 'corrupt' ? value : undefined });
            }
        }
        publishState();
    }

    async function readStorageOnce(): Promise<readonly T[]> {
        if (store.getState().status !== 'ready') {
            await readStorage();
        }
        return store.getState().records;
    }

    /** A corrupt value is copied to `corrupt/<key>` before it is replaced. A value that may be intact is never replaced. */
    async function preserveUnreadableValue(id: string): Promise<void> {
        const corruptValue = unreadableById.get(id)?.corruptValue;
        if (corruptValue === undefined) {
            throw new Error(`The stored record "${id}" has a newer schema version or could not be read`);
        }
        await writeEntries([[`corrupt/${keyPrefix}${id}`, corruptValue]]);
    }

    const writer: CollectionWriter<T> = {
        async putRecords(records) {
            await Promise.all(records.filter(({ id }) => unreadableById.has(id)).map(({ id }) => preserveUnreadableValue(id)));
            await writeEntries(records.map(record => [keyPrefix + record.id, encodeRecord(record, options)]));
            for (const record of records) {
                recordsById.set(record.id, record);
                unreadableById.delete(record.id);
            }
            publishState();
        },
        async deleteRecords(ids) {
            await removeEntries(ids.map(id => keyPrefix + id));
            for (const id of ids) {
                recordsById.delete(id);
                unreadableById.delete(id);
            }
            publishState();
        },
    };

    async function runExclusive<Result>(
        operation: (records: readonly T[], writer: CollectionWriter<T>) => Promise<Result>,
    ): Promise<Result> {
        try {
            return await enqueueTask(async () => operation(await readStorageOnce(), writer));
        } catch (cause) {
            const error = new StorageWriteError(name, cause);
            if (!isCache) {
                reportWriteFailure(error);
            }
            throw error;
        }
    }

    function updateRecord(id: string, update: (record: T) => T): Promise<T | undefined> {
        return runExclusive(async () => {
            const record = recordsById.get(id);
            if (!record) {
                return undefined;
            }
            const updatedRecord = update(record);
            await writer.putRecords([updatedRecord]);
            return updatedRecord;
        });
    }

    return {
        store,
        loadRecords: () => enqueueTask(readStorageOnce),
        reloadRecords: () => enqueueTask(readStorage),
        findRecord: id => enqueueTask(() => readStorageOnce().then(() => recordsById.get(id))),
        putRecord: record => runExclusive(() => writer.putRecords([record])),
        putRecords: records => runExclusive(() => writer.putRecords(records)),
        deleteRecords: ids => runExclusive(() => writer.deleteRecords(ids)),
        deleteAllRecords: () => runExclusive(() => writer.deleteRecords([...recordsById.keys(), ...unreadableById.keys()])),
        updateRecord,
        runExclusive,
    };
}

/** Sorts ids and ISO timestamps newest first. */
export function compareDescending(first: string, second: string): number {
    if (first === second) {
        return 0;
    }
    return first < second ? 1 : -1;
}
