import { z } from 'zod';
import { compareDescending, createCollection } from '~/db/collection';
import { dictionaryEntrySchema, type DictionaryEntry } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';

export const MAX_CACHED_ENTRIES = 200;

const cachedEntrySchema = dictionaryEntrySchema.extend({ id: z.string(), query: z.string(), fetchedAt: z.iso.datetime() });
type CachedEntry = z.infer<typeof cachedEntrySchema>;

export const dictionaryCacheCollection = createCollection({
    name: 'dictionary-cache',
    schema: cachedEntrySchema,
    compareRecords: (first, second) => compareDescending(first.fetchedAt, second.fetchedAt),
    isCache: true,
});

/** `query` may be an inflected form of the headword. */
function getCacheId(query: string, lang: Language): string {
    return `${lang}:${query.trim().toLowerCase()}`;
}

export function findCachedEntry(cachedEntries: readonly CachedEntry[], query: string, lang: Language): DictionaryEntry | undefined {
    const id = getCacheId(query, lang);
    return cachedEntries.find(entry => entry.id === id);
}

/** Evicts the least recently fetched entries beyond MAX_CACHED_ENTRIES. */
export function cacheEntry(query: string, entry: DictionaryEntry): Promise<void> {
    return dictionaryCacheCollection.runExclusive(async (cachedEntries, writer) => {
        const id = getCacheId(query, entry.lang);
        const otherIds = cachedEntries.map(cached => cached.id).filter(otherId => otherId !== id);
        await writer.putRecords([{ ...entry, id, query: query.trim(), fetchedAt: new Date().toISOString() }]);
        await writer.deleteRecords(otherIds.slice(MAX_CACHED_ENTRIES - 1));
    });
}

export function clearDictionaryCache(): Promise<void> {
    return dictionaryCacheCollection.deleteAllRecords();
}
