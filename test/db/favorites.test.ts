import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
    favoritesCollection,
    gradeFavorite,
    importFavorites,
    restoreFavorite,
    toggleFavorite,
    updateFavoriteNote,
} from '~/db/repositories/favorites.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { buildCard, buildFavorite, buildNumberedFavorites } from '~/test/support/record-factories';
import { reloadCollections, resetStorage } from '~/test/support/storage';

vi.mock('@react-native-async-storage/async-storage', () => import('~/test/fakes/android-async-storage'));

const STUDIED_FAVORITE = buildFavorite({ note: 'Rhymes with muis', card: buildCard({ box: 4, reviews: 5 }) });

async function readStoredFavorites() {
    await reloadCollections();
    return favoritesCollection.loadRecords();
}

beforeEach(resetStorage);

describe('toggleFavorite', () => {
    test.each([{ translation: 'woning' }, { word: 'House' }])('removes the favorite for the same word with %o', async fields => {
        await toggleFavorite(buildFavorite());
        await toggleFavorite(buildFavorite(fields));
        expect(await readStoredFavorites()).toEqual([]);
    });

    test.each([
        [
            { word: 'water', lang: 'en' },
            { word: 'water', lang: 'nl' },
        ],
        [
            { word: 'een', lang: 'nl' },
            { word: 'één', lang: 'nl' },
        ],
    ])('keeps both %o and %o', async (first, second) => {
        await toggleFavorite(buildFavorite(first));
        await toggleFavorite(buildFavorite(second));
        expect(await readStoredFavorites()).toHaveLength(2);
    });

    test('applies concurrent calls in order', async () => {
        await Promise.all(['huis', 'woning', 'pand'].map(translation => toggleFavorite(buildFavorite({ translation }))));
        expect(await readStoredFavorites()).toMatchObject([{ translation: 'pand' }]);
    });
});

test('restoreFavorite replaces a favorite that was added for the word in the meantime', async () => {
    await toggleFavorite(STUDIED_FAVORITE);
    const { removedFavorite } = await toggleFavorite(buildFavorite());
    await toggleFavorite(buildFavorite({ translation: 'woning' }));
    await restoreFavorite(removedFavorite);
    expect(await readStoredFavorites()).toMatchObject([STUDIED_FAVORITE]);
});

test('a concurrent note and answer are both stored', async () => {
    await toggleFavorite(buildFavorite());
    const [{ id }] = await readStoredFavorites();
    await Promise.all([updateFavoriteNote(id, 'A note'), gradeFavorite(id, 'good')]);
    expect(await readStoredFavorites()).toMatchObject([{ note: 'A note', card: { box: 2 } }]);
});

describe('importFavorites', () => {
    test('counts each word once, as added or as merged', async () => {
        await toggleFavorite(buildFavorite());
        const summary = await importFavorites(['house', 'bike', 'Bike'].map(word => buildFavorite({ word })));
        expect(summary).toEqual({ addedCount: 1, mergedCount: 1 });
    });

    test('restores the note and card of a word that was starred on the new phone', async () => {
        await toggleFavorite(buildFavorite());
        await importFavorites([STUDIED_FAVORITE]);
        expect(await readStoredFavorites()).toMatchObject([STUDIED_FAVORITE]);
    });

    test('keeps the stored note and card when the file is older', async () => {
        await toggleFavorite(STUDIED_FAVORITE);
        await importFavorites([buildFavorite({ note: 'An old note', card: buildCard({ box: 2, reviews: 1 }) })]);
        expect(await readStoredFavorites()).toMatchObject([STUDIED_FAVORITE]);
    });

    test("stores 5,000 favorites within Android's limits", async () => {
        await importFavorites(buildNumberedFavorites(5000));
        expect(await readStoredFavorites()).toHaveLength(5000);
    });

    test('stores nothing when the file does not fit', async () => {
        fakeStorage.databaseBytes = 1000;
        await expect(importFavorites(buildNumberedFavorites(50))).rejects.toThrow('SQLITE_FULL');
        expect(await readStoredFavorites()).toEqual([]);
    });
});
