import { useCallback } from 'react';
import { cacheEntry, dictionaryCacheCollection, findCachedEntry, getCacheId } from '~/db/repositories/dictionary-cache.repository';
import { ignoreWriteError } from '~/db/storage-error';
import type { DictionaryEntry } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import { useAsyncValue } from './use-async-value';
import { useCollection } from './use-collection';
import { useIsOnline } from './use-connectivity';
import { useOfflinePack } from './use-offline-pack';
import { useServices } from './use-services';

export interface DictionaryLookup {
    /** Undefined when neither the server, the cache nor the pack answered. An answer for an unknown word has no senses. */
    entry: DictionaryEntry | undefined;
    isLoading: boolean;
}

/** Asks the server, then the cache, then the offline pack. A cached entry is shown while the server is being asked. */
export function useDictionaryEntry(word: string, lang: Language): DictionaryLookup {
    const { translation } = useServices();
    const offlinePack = useOfflinePack();
    const isOnline = useIsOnline();
    const { records: cachedEntries } = useCollection(dictionaryCacheCollection);

    const loadEntry = useCallback(
        async (signal: AbortSignal) => {
            const fetchedEntry = isOnline ? await translation.lookup(word, lang, signal).catch(() => undefined) : undefined;
            if (fetchedEntry && fetchedEntry.senses.length > 0) {
                cacheEntry(word, fetchedEntry).catch(ignoreWriteError);
                return fetchedEntry;
            }
            const cachedEntry = await findCachedEntry(word, lang).catch(() => undefined);
            return cachedEntry ?? (await offlinePack.lookupWord(word, lang).catch(() => undefined)) ?? fetchedEntry;
        },
        [isOnline, lang, offlinePack, translation, word],
    );
    const { value, isLoading } = useAsyncValue(loadEntry);

    const cacheId = getCacheId(word, lang);
    const entry = isLoading ? cachedEntries.find(({ id }) => id === cacheId) : value;
    return { entry, isLoading: isLoading && !entry };
}
