import { createFallbackTranslator, type Translator } from '~/modules/api/fallback-translator';
import { createOnlineTranslator } from '~/modules/api/online-translator';
import { checkIsOnline } from '~/modules/connectivity';
import type { Services } from '~/modules/services';
import { memoizeByReference } from '~/utils/memoize-by-reference';
import { getOfflinePack } from './use-offline-pack';
import { useServices } from './use-services';

/** All screens share one instance, and so one circuit breaker. */
export const getTranslator = memoizeByReference((services: Services): Translator => {
    const offlinePack = getOfflinePack(services);
    const isPackInstalled = (): boolean => offlinePack.store.getState().installed !== undefined;
    return createFallbackTranslator({
        translateOnline: createOnlineTranslator(services.translation, isPackInstalled),
        translateOffline: offlinePack.translate,
        checkIsOnline,
    });
});

/** Returns a stable translator that stores nothing. `describeTranslationError` turns its errors into text for the user. */
export function useTranslator(): Translator {
    return getTranslator(useServices());
}
