import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android accepts a larger value but cannot read it back: a row has to fit in its 2 MiB cursor window. */
export const MAX_VALUE_BYTES = 2_000_000;

/** `multiGet` removes duplicate keys in quadratic time. */
const READ_BATCH_SIZE = 500;

export interface StoredEntry {
    key: string;
    /** Undefined when the storage could not return the value. */
    value: string | undefined;
}

export async function readEntries(keyPrefix: string): Promise<StoredEntry[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
    const entries: StoredEntry[] = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
        entries.push(...(await readBatch(keys.slice(start, start + READ_BATCH_SIZE))));
    }
    return entries;
}

async function readBatch(keys: string[]): Promise<StoredEntry[]> {
    try {
        const pairs = await AsyncStorage.multiGet(keys);
        return pairs.map(([key, value]) => ({ key, value: value ?? undefined }));
    } catch {
        // One unreadable row fails the whole `multiGet`.
        return Promise.all(keys.map(readEntry));
    }
}

async function readEntry(key: string): Promise<StoredEntry> {
    const value = await AsyncStorage.getItem(key).catch(() => undefined);
    return { key, value: value ?? undefined };
}

export async function writeEntries(entries: [key: string, value: string][]): Promise<void> {
    const encoder = new TextEncoder();
    for (const [key, value] of entries) {
        const byteCount = encoder.encode(value).length;
        if (byteCount > MAX_VALUE_BYTES) {
            throw new Error(`The value of "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
        }
    }
    // `multiSet` throws on an empty array.
    if (entries.length > 0) {
        await AsyncStorage.multiSet(entries);
    }
}

export async function removeEntries(keys: string[]): Promise<void> {
    if (keys.length > 0) {
        await AsyncStorage.multiRemove(keys);
    }
}
