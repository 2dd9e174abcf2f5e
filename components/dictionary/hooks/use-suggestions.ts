import useDebounce from 'ahooks/lib/useDebounce';
import { useCallback } from 'react';
import { useAsyncValue } from '~/hooks/use-async-value';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useOfflinePack } from '~/hooks/use-offline-pack';
import { useServices } from '~/hooks/use-services';
import type { Suggestion } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';

const DEBOUNCE_MS = 120;

/** Asks the offline pack first, which spares a request for each keystroke. A failure gives no suggestions. */
export function useSuggestions(prefix: string, lang: Language): Suggestion[] {
    const { translation } = useServices();
    const offlinePack = useOfflinePack();
    const isOnline = useIsOnline();
    const debouncedPrefix = useDebounce(prefix, { wait: DEBOUNCE_MS });

    const loadSuggestions = useCallback(
        async (signal: AbortSignal) => {
            const packSuggestions = await offlinePack.suggestWords(debouncedPrefix, lang).catch(() => []);
            if (packSuggestions.length > 0 || !isOnline) {
                return packSuggestions;
            }
            return translation.suggestWords(debouncedPrefix, lang, signal).catch(() => []);
        },
        [debouncedPrefix, isOnline, lang, offlinePack, translation],
    );
    return useAsyncValue(loadSuggestions).value ?? [];
}
