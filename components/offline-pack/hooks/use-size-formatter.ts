import { useTranslation } from 'react-i18next';

/** Returns a function that formats a byte count in decimal megabytes, as the phone's own settings do. */
export function useSizeFormatter(): (byteCount: number) => string {
    const { t, i18n } = useTranslation('pack');
    return byteCount => {
        const megabytes = byteCount / 1_000_000;
        return t('megabytes', { amount: megabytes.toLocaleString(i18n.language, { maximumFractionDigits: megabytes < 10 ? 1 : 0 }) });
    };
}
