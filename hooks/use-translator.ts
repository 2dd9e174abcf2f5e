import { useMemo } from 'react';
import { createFallbackTranslator, type Translator } from '~/modules/api/fallback-translator';
import { createOnlineTranslator } from '~/modules/api/online-translator';
import type { TranslationService } from '~/modules/api/translation-service';
import { checkIsOnline } from '~/modules/connectivity';
import { useOfflinePack } from './use-offline-pack';
import { useServices } from './use-services';

/** One for each service, so that all screens share its circuit breaker. */
const onlineTranslators = new WeakMap<TranslationService, TranslationService['translate']>();

function getOnlineTranslator(service: TranslationService): TranslationService['translate'] {
    const translator = onlineTranslators.get(service) ?? createOnlineTranslator(service);
    onlineTranslators.set(service, translator);
    return translator;
}

/** Returns a stable translator that stores nothing. `describeTranslationError` turns its errors into text for the user. */
export function useTranslator(): Translator {
    const { translation } = useServices();
    const offlinePack = useOfflinePack();
    return useMemo(
        () =>
            createFallbackTranslator({
                translateOnline: getOnlineTranslator(translation),
                translateOffline: offlinePack.translate,
                checkIsOnline,
            }),
        [translation, offlinePack],
    );
}
