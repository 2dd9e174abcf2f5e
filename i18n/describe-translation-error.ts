import { hasErrorCode } from '~/modules/api/service-error';
import { i18n } from './i18n';

/** Returns the text that the user sees for an error of `useTranslator`. */
export function describeTranslationError(error: unknown): string {
    if (hasErrorCode(error, 'pack_missing')) {
        return i18n.t('translationError.packMissing');
    }
    if (hasErrorCode(error, 'preparing')) {
        return i18n.t('translationError.preparing');
    }
    return i18n.t('translationError.failed');
}
