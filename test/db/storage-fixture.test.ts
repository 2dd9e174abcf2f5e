import { beforeAll, expect, test, vi } from 'vitest';
import { packIndexRepository } from '~/db/repositories/offline-pack.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import storedValues from '~/test/fixtures/storage-version-1.json';
import { COLLECTIONS } from '~/test/support/storage';

// The fixture is what version 1 stored on users' phones. When a test here fails, add a migration and leave the fixture unchanged.

vi.mock('@react-native-async-storage/async-storage', () => import('~/test/fakes/android-async-storage'));

const { 'offline-pack': storedPackIndex, ...storedRecords } = storedValues;

beforeAll(() => {
    fakeStorage.values = new Map(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]));
});

function loadAllCollections() {
    return Promise.all(COLLECTIONS.map(collection => collection.loadRecords()));
}

test.each(Object.entries(storedRecords))('%s opens with every field', async (_, { record }) => {
    const records = (await loadAllCollections()).flat();
    expect(records.find(({ id }) => id === record.id)).toMatchObject(record);
});

test('the pack index opens with every field', async () => {
    expect(await packIndexRepository.readIndex()).toMatchObject(storedPackIndex.record);
});

test('the fixture covers every collection', async () => {
    expect(await loadAllCollections()).not.toContainEqual([]);
});
