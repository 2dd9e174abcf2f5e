import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSummary } from '~/components/record-list/record-summary';
import { type IconName } from '~/components/ui/icon';
import { SwipeableRow } from '~/components/ui/swipeable-row';
import { Text } from '~/components/ui/text';
import type { Translation, TranslationMode } from '~/db/schemas/translation';
import { formatTime } from '~/i18n/format-date';
import { deleteTranslationWithUndo, reopenTranslation } from './history-actions';

const MODE_ICONS: Record<TranslationMode, IconName> = {
    text: 'text-outline',
    voice: 'mic-outline',
    image: 'camera-outline',
    document: 'document-text-outline',
    conversation: 'chatbubbles-outline',
};

interface HistoryRowProps {
    translation: Translation;
    /** Set on the first row of a day. */
    dayHeading?: string;
    sourceExcerpt: string;
    resultExcerpt: string;
}

export const HistoryRow = memo(function HistoryRow({ translation, dayHeading, sourceExcerpt, resultExcerpt }: HistoryRowProps): ReactNode {
    const { t } = useTranslation(['history', 'common']);
    const { sourceLang, targetLang, mode, engine, isApproximate, createdAt } = translation;
    const details = [
        t(`mode.${mode}`),
        `${sourceLang} → ${targetLang}`.toUpperCase(),
        formatTime(createdAt),
        engine === 'offline' && t('common:offline'),
        isApproximate && t('approximate'),
    ].filter(Boolean);
    const label = [sourceExcerpt, resultExcerpt, ...details].join(', ');

    return (
        <>
            {dayHeading !== undefined && (
                <Text role="heading" size="sm" weight="medium" tone="muted" className="px-gutter pt-4">
                    {dayHeading}
                </Text>
            )}
            <SwipeableRow
                label={label}
                onPress={() => reopenTranslation(translation)}
                onDelete={() => deleteTranslationWithUndo(translation)}>
                <RecordSummary title={sourceExcerpt} subtitle={resultExcerpt} icon={MODE_ICONS[mode]} details={details.join(' · ')} />
            </SwipeableRow>
        </>
    );
});
