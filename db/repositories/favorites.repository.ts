import { compareDescending, createCollection } from '~/db/collection';
import {
    favoriteSchema,
    findFavorite,
    getFavoriteKey,
    mergeFavorites,
    type Favorite,
    type NewFavorite,
} from '~/modules/favorites/favorite';
import { gradeCard, type Grade } from '~/modules/flashcards/leitner';
import { createId } from '~/utils/create-id';

export interface ImportSummary {
    addedCount: number;
    /** The words that were already favorites. */
    mergedCount: number;
}

export const favoritesCollection = createCollection({
    name: 'favorites',
    schema: favoriteSchema,
    compareRecords: (first, second) => compareDescending(first.createdAt, second.createdAt),
});

/** Adds `newFavorite`, unless its word is already a favorite: then that one is removed and returned. */
export function toggleFavorite(newFavorite: NewFavorite): Promise<{ removedFavorite?: Favorite }> {
    return favoritesCollection.runExclusive(async (favorites, writer) => {
        const stored = findFavorite(favorites, newFavorite);
        if (stored) {
            await writer.deleteRecords([stored.id]);
        } else {
            await writer.putRecords([{ ...newFavorite, id: createId() }]);
        }
        return { removedFavorite: stored };
    });
}

export function deleteFavorite(id: string): Promise<void> {
    return favoritesCollection.deleteRecords([id]);
}

/** Stores a removed favorite again, in place of any that has been added for its word since. */
export function restoreFavorite(favorite: Favorite): Promise<void> {
    return favoritesCollection.runExclusive((favorites, writer) => {
        const { id } = findFavorite(favorites, favorite) ?? favorite;
        return writer.putRecords([{ ...favorite, id }]);
    });
}

export async function updateFavoriteNote(id: string, note: string): Promise<void> {
    await favoritesCollection.updateRecord(id, favorite => ({ ...favorite, note }));
}

export async function gradeFavorite(id: string, grade: Grade): Promise<void> {
    await favoritesCollection.updateRecord(id, favorite => ({ ...favorite, card: gradeCard(favorite.card, grade, new Date()) }));
}

export function importFavorites(importedFavorites: readonly NewFavorite[]): Promise<ImportSummary> {
    return favoritesCollection.runExclusive(async (favorites, writer) => {
        const storedByKey = new Map(favorites.map(favorite => [getFavoriteKey(favorite), favorite]));
        const changedByKey = new Map<string, Favorite>();
        for (const imported of importedFavorites) {
            const key = getFavoriteKey(imported);
            const current = changedByKey.get(key) ?? storedByKey.get(key);
            changedByKey.set(key, current ? mergeFavorites(current, imported) : { ...imported, id: createId() });
        }
        await writer.putRecords([...changedByKey.values()]);
        const mergedCount = [...changedByKey.keys()].filter(key => storedByKey.has(key)).length;
        return { addedCount: changedByKey.size - mergedCount, mergedCount };
    });
}
