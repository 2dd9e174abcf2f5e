/** AsyncStorage in memory, with the limits and the error messages of its Android implementation. */

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
export const DEFAULT_DATABASE_BYTES = 6 * 1024 * 1024;

/** The state of the fake. Tests read and write `values` directly, and set the other fields to cause faults. */
export const fakeStorage = {
    values: new Map<string, string>(),
    databaseBytes: DEFAULT_DATABASE_BYTES,
    failsReads: false,
    failsWrites: false,
};

export function resetFakeStorage() {
    Object.assign(fakeStorage, { values: new Map(), databaseBytes: DEFAULT_DATABASE_BYTES, failsReads: false, failsWrites: false });
}

function assertReadable() {
    if (fakeStorage.failsReads) {
        throw new Error('Database Error');
    }
}

function assertWritable() {
    if (fakeStorage.failsWrites) {
        throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
    }
}

async function multiGet(keys: readonly string[]) {
    assertReadable();
    return keys.map(key => {
        const value = fakeStorage.values.get(key) ?? null;
        if (value !== null && Buffer.byteLength(value) > CURSOR_WINDOW_BYTES) {
            throw new Error('Row too big to fit into CursorWindow requiredPos=0, totalRows=1');
        }
        return [key, value];
    });
}

/** One transaction, as on Android. */
async function multiSet(entries: [string, string][]) {
    if (entries.length === 0) {
        throw new Error('[AsyncStorage] Expected array of key-value pairs as first argument to multiSet');
    }
    await Promise.resolve();
    assertWritable();
    const values = new Map([...fakeStorage.values, ...entries]);
    let byteCount = 0;
    values.forEach((value, key) => (byteCount += Buffer.byteLength(key) + Buffer.byteLength(value)));
    if (byteCount > fakeStorage.databaseBytes) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    fakeStorage.values = values;
}

async function multiRemove(keys: readonly string[]) {
    await Promise.resolve();
    assertWritable();
    keys.forEach(key => fakeStorage.values.delete(key));
}

async function getAllKeys() {
    assertReadable();
    return [...fakeStorage.values.keys()];
}

async function getItem(key: string) {
    const [[, value]] = await multiGet([key]);
    return value;
}

export default {
    getAllKeys,
    getItem,
    multiGet,
    multiSet,
    multiRemove,
    setItem: (key: string, value: string) => multiSet([[key, value]]),
    removeItem: (key: string) => multiRemove([key]),
};
