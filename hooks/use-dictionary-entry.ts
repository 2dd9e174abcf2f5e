import { useCallback } from 'react';
import { cacheEntry, dictionaryCacheCollection, findCachedEntry } from '~/db/repositories/dictionary-cache.repository';
import { ignoreWriteError } from '~/db/storage-error';
import type { DictionaryEntry } from '~/modules/api/schemas/dictionary';
import { checkIsOnline } from '~/modules/connectivity';
import type { Language } from '~/modules/language';
import { useAsyncValue } from './use-async-value';
import { useCollection } from './use-collection';
import { useIsOnline } from './use-connectivity';
import { useIsPackInstalled, useOfflinePack } from './use-offline-pack';
import { useServices } from './use-services';

export interface DictionaryLookup {
    /** Has at least one sense. */
    entry: DictionaryEntry | undefined;
    isLoading: boolean;
    /** True when the server answered that it has no sense for the word. */
    isUnknownWord: boolean;
    retryLookup(): void;
}

/** Returns the server's entry. While the request is pending, and when it fails, returns the cached entry or else the offline pack's. */
export function useDictionaryEntry(word: string, lang: Language): DictionaryLookup {
    const { translation } = useServices();
    const offlinePack = useOfflinePack();
    const isPackInstalled = useIsPackInstalled();
    const isOnline = useIsOnline();
    const cache = useCollection(dictionaryCacheCollection);

    const fetchEntry = useCallback(
        async (signal: AbortSignal) => {
            if (!isOnline || !(await checkIsOnline())) {
                return undefined;
            }
            const entry = await translation.lookup(word, lang, signal).catch(() => undefined);
            if (entry && entry.senses.length > 0) {
                cacheEntry(word, entry).catch(ignoreWriteError);
            }
            return entry;
        },
        [isOnline, lang, translation, word],
    );
    const readPackEntry = useCallback(
        async () => (isPackInstalled ? offlinePack.lookupWord(word, lang).catch(() => undefined) : undefined),
        [isPackInstalled, lang, offlinePack, word],
    );

    const serverLookup = useAsyncValue(fetchEntry);
    const packLookup = useAsyncValue(readPackEntry);
    const serverEntry = serverLookup.isLoading ? undefined : serverLookup.value;
    const packEntry = packLookup.isLoading ? undefined : packLookup.value;
    const isUnknownWord = serverEntry?.senses.length === 0;

    return {
        entry: (isUnknownWord ? undefined : serverEntry) ?? findCachedEntry(cache.records, word, lang) ?? packEntry,
        isLoading: serverLookup.isLoading || packLookup.isLoading || cache.status === 'loading',
        isUnknownWord,
        retryLookup: serverLookup.reloadValue,
    };
}
