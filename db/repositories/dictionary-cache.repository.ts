import { z } from 'zod';
import { compareDescending, createCollection } from '~/db/collection';
import { dictionaryEntrySchema, type DictionaryEntry } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';

export const MAX_CACHED_ENTRIES = 200;

export const dictionaryCacheCollection = createCollection({
    name: 'dictionary-cache',
    schema: dictionaryEntrySchema.extend({ id: z.string(), fetchedAt: z.iso.datetime() }),
    compareRecords: (first, second) => compareDescending(first.fetchedAt, second.fetchedAt),
    isCache: true,
});

/** `word` is the query, which may be an inflected form of the headword. */
export function getCacheId(word: string, lang: Language): string {
    return `${lang}:${word.trim().toLowerCase()}`;
}

export function findCachedEntry(word: string, lang: Language): Promise<DictionaryEntry | undefined> {
    return dictionaryCacheCollection.findRecord(getCacheId(word, lang));
}

/** Evicts the least recently fetched entries beyond MAX_CACHED_ENTRIES. */
export function cacheEntry(word: string, entry: DictionaryEntry): Promise<void> {
    return dictionaryCacheCollection.runExclusive(async (cachedEntries, writer) => {
        const id = getCacheId(word, entry.lang);
        const otherIds = cachedEntries.map(cached => cached.id).filter(otherId => otherId !== id);
        await writer.putRecords([{ ...entry, id, fetchedAt: new Date().toISOString() }]);
        await writer.deleteRecords(otherIds.slice(MAX_CACHED_ENTRIES - 1));
    });
}

export function clearDictionaryCache(): Promise<void> {
    return dictionaryCacheCollection.deleteAllRecords();
}
