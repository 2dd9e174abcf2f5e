import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createCollection } from '~/db/collection';
import { StorageWriteError, subscribeToWriteFailures } from '~/db/storage-error';
import { fakeStorage, resetFakeStorage } from '~/test/fakes/android-async-storage';

vi.mock('@react-native-async-storage/async-storage', () => import('~/test/fakes/android-async-storage'));

const counterSchema = z.object({ id: z.string(), count: z.number(), label: z.string().optional() });

/** Each call reads the storage anew, as a start of the app does. */
function openCounters(options = {}) {
    return createCollection({ name: 'counters', schema: counterSchema, ...options });
}

function observeWriteFailures() {
    const listener = vi.fn();
    onTestFinished(subscribeToWriteFailures(listener));
    return listener;
}

beforeEach(resetFakeStorage);

describe('writing', () => {
    test('stores each record under its own key, with the schema version', async () => {
        await openCounters().putRecords([
            { id: 'a', count: 1 },
            { id: 'b', count: 2 },
        ]);
        expect(Object.fromEntries(fakeStorage.values)).toEqual({
            'counters/a': '{"version":1,"record":{"id":"a","count":1}}',
            'counters/b': '{"version":1,"record":{"id":"b","count":2}}',
        });
    });

    test('loses none of 100 concurrent updates', async () => {
        const counters = openCounters();
        await counters.putRecord({ id: 'a', count: 0 });
        await Promise.all(
            Array.from({ length: 100 }, () => counters.updateRecord('a', record => ({ ...record, count: record.count + 1 }))),
        );
        expect(await openCounters().findRecord('a')).toEqual({ id: 'a', count: 100 });
    });

    test('an update does not bring back a deleted record', async () => {
        const counters = openCounters();
        await counters.putRecord({ id: 'a', count: 0 });
        await Promise.all([counters.deleteRecords(['a']), counters.updateRecord('a', record => ({ ...record, count: 1 }))]);
        expect(await openCounters().loadRecords()).toEqual([]);
    });

    test.each(['__proto__', 'constructor', 'a/b'])('accepts the id %s', async id => {
        await openCounters().putRecord({ id, count: 1 });
        expect(await openCounters().findRecord(id)).toEqual({ id, count: 1 });
    });
});

describe('a failed write', () => {
    test('rejects and is reported once', async () => {
        const listener = observeWriteFailures();
        fakeStorage.databaseBytes = 0;
        await expect(openCounters().putRecord({ id: 'a', count: 1 })).rejects.toThrow(StorageWriteError);
        expect(listener).toHaveBeenCalledOnce();
    });

    test('is not reported for a cache', async () => {
        const listener = observeWriteFailures();
        fakeStorage.databaseBytes = 0;
        await expect(openCounters({ isCache: true }).putRecord({ id: 'a', count: 1 })).rejects.toThrow('SQLITE_FULL');
        expect(listener).not.toHaveBeenCalled();
    });

    test('leaves the records in memory as they are stored', async () => {
        const counters = openCounters();
        await counters.putRecord({ id: 'a', count: 1 });
        fakeStorage.failsWrites = true;
        await Promise.allSettled([counters.putRecord({ id: 'a', count: 2 }), counters.deleteRecords(['a'])]);
        expect(counters.store.getState().records).toEqual([{ id: 'a', count: 1 }]);
    });

    test('does not block later writes', async () => {
        const counters = openCounters();
        await Promise.allSettled([counters.putRecord({ id: 'a', count: NaN }), counters.putRecord({ id: 'b', count: 1 })]);
        expect(await openCounters().loadRecords()).toEqual([{ id: 'b', count: 1 }]);
    });

    test('is the result of a value that Android could not read back', async () => {
        await expect(openCounters().putRecord({ id: 'a', count: 1, label: 'é'.repeat(1_100_000) })).rejects.toThrow('the limit is 2000000');
    });
});

describe.each([
    ['truncated JSON', '{"version":1,"rec'],
    ['an invalid field', '{"version":1,"record":{"id":"bad","count":"many"}}'],
    ['a newer schema version', '{"version":2,"record":{"id":"bad","count":1}}'],
    ['a row larger than the cursor window', 'x'.repeat(3_000_000)],
])('a record with %s', (_, value) => {
    beforeEach(async () => {
        await openCounters().putRecord({ id: 'good', count: 1 });
        fakeStorage.values.set('counters/bad', value);
    });

    test('does not hide the other records', async () => {
        const counters = openCounters();
        await counters.loadRecords();
        expect(counters.store.getState()).toEqual({ status: 'ready', records: [{ id: 'good', count: 1 }], unreadableIds: ['bad'] });
    });

    test('stays in storage', async () => {
        await openCounters().putRecord({ id: 'other', count: 2 });
        expect(fakeStorage.values.get('counters/bad') === value).toBe(true);
    });
});

describe('replacing an unreadable record', () => {
    test('keeps a copy of a corrupt value', async () => {
        fakeStorage.values.set('counters/a', '{"vers');
        await openCounters().putRecord({ id: 'a', count: 1 });
        expect(fakeStorage.values.get('corrupt/counters/a')).toBe('{"vers');
    });

    test('is refused for a newer schema version', async () => {
        const newerValue = '{"version":2,"record":{"id":"a","total":7}}';
        fakeStorage.values.set('counters/a', newerValue);
        await expect(openCounters().putRecord({ id: 'a', count: 1 })).rejects.toThrow('newer schema version');
        expect(fakeStorage.values.get('counters/a')).toBe(newerValue);
    });
});

describe('migrations', () => {
    const migrations = [record => ({ ...record, count: record.count + 1 }), record => ({ ...record, count: record.count * 10 })];

    test.each([
        [1, 20],
        [2, 10],
        [3, 1],
    ])('run in order from stored version %i', async (version, expectedCount) => {
        fakeStorage.values.set('counters/a', JSON.stringify({ version, record: { id: 'a', count: 1 } }));
        expect(await openCounters({ migrations }).findRecord('a')).toEqual({ id: 'a', count: expectedCount });
    });

    test('raise the version of the next write', async () => {
        await openCounters().putRecord({ id: 'a', count: 1 });
        await openCounters({ migrations }).updateRecord('a', record => record);
        expect(fakeStorage.values.get('counters/a')).toBe('{"version":3,"record":{"id":"a","count":20}}');
    });
});

describe('a storage that cannot be read', () => {
    test('gives the status "failed"', async () => {
        fakeStorage.failsReads = true;
        const counters = openCounters();
        await expect(counters.loadRecords()).rejects.toThrow();
        expect(counters.store.getState().status).toBe('failed');
    });

    test('is read again by the next load', async () => {
        await openCounters().putRecord({ id: 'a', count: 1 });
        const counters = openCounters();
        fakeStorage.failsReads = true;
        await counters.loadRecords().catch(() => undefined);
        fakeStorage.failsReads = false;
        expect(await counters.loadRecords()).toEqual([{ id: 'a', count: 1 }]);
    });
});
