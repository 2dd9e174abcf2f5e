import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { cacheEntry, dictionaryCacheCollection, findCachedEntry, MAX_CACHED_ENTRIES } from '~/db/repositories/dictionary-cache.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { resetStorage } from '~/test/support/storage';

vi.mock('@react-native-async-storage/async-storage', () => import('~/test/fakes/android-async-storage'));

const FULL_CACHE_WORDS = Array.from({ length: MAX_CACHED_ENTRIES }, (_, index) => `word${index}`);

async function cacheWords(words) {
    for (const word of words) {
        vi.advanceTimersByTime(1000);
        await cacheEntry(word, { headword: word, lang: 'en', senses: [] });
    }
}

async function readCachedEntry(query, lang) {
    return findCachedEntry(await dictionaryCacheCollection.loadRecords(), query, lang);
}

beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    await resetStorage();
});
afterEach(() => vi.useRealTimers());

test('an entry is found by its query in any letter case', async () => {
    await cacheEntry('Huizen', { headword: 'huis', lang: 'nl', senses: [] });
    expect(await readCachedEntry('huizen', 'nl')).toMatchObject({ headword: 'huis' });
});

test('an entry is not found in the other language', async () => {
    await cacheWords(['water']);
    expect(await readCachedEntry('water', 'nl')).toBeUndefined();
});

test('the cache is bounded', async () => {
    await cacheWords([...FULL_CACHE_WORDS, 'house', 'bike']);
    expect(fakeStorage.values.size).toBe(MAX_CACHED_ENTRIES);
});

test('the least recently fetched entry is evicted', async () => {
    await cacheWords([...FULL_CACHE_WORDS, 'word0', 'house']);
    expect(await readCachedEntry('word0', 'en')).toBeDefined();
    expect(await readCachedEntry('word1', 'en')).toBeUndefined();
});
