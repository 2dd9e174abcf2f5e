import { hasErrorCode } from '~/modules/api/service-error';
import type { Language } from '~/modules/language';
import { i18n } from './i18n';

/** Returns the text that the user sees for an error of `useTranslator`. `language` defaults to the interface language. */
export function describeTranslationError(error: unknown, language?: Language): string {
    if (hasErrorCode(error, 'pack_missing')) {
        return i18n.t('translationError.packMissing', { lng: language });
    }
    if (hasErrorCode(error, 'preparing')) {
        return i18n.t('translationError.preparing', { lng: language });
    }
    return i18n.t('translationError.failed', { lng: language });
}
