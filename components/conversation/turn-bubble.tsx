import classNames from 'classnames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpeakButton } from '~/components/speech/speak-button';
import { IconButton } from '~/components/ui/icon-button';
import { Skeleton } from '~/components/ui/skeleton';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { useAnnouncement } from '~/hooks/use-announcement';
import { describeTranslationError } from '~/i18n/describe-translation-error';
import { getOtherLanguage, type Language } from '~/modules/language';
import { useBubbleLayout } from './hooks/use-bubble-layout';
import type { DisplayedTurn } from './hooks/use-turns';

interface TurnBubbleProps {
    turn: DisplayedTurn;
    /** The language of the half that shows the bubble. */
    readerLanguage: Language;
    hasActions: boolean;
    isExpanded: boolean;
    onPress: () => void;
    onCorrect: () => void;
    onRetry: () => void;
}

/** Both texts of a turn, the one in `readerLanguage` larger. */
export function TurnBubble({ turn, readerLanguage, hasActions, isExpanded, onPress, onCorrect, onRetry }: TurnBubbleProps): ReactNode {
    const { t } = useTranslation(['conversation', 'common'], { lng: readerLanguage });
    const isOwn = turn.lang === readerLanguage;
    const { surfaceClasses, maxWidthClass, collapsedLineCount } = useBubbleLayout({ isOwn });
    const [readerText, otherText] = isOwn ? [turn.original, turn.translated] : [turn.translated, turn.original];
    const errorMessage = turn.error === undefined ? undefined : describeTranslationError(turn.error, readerLanguage);
    useAnnouncement(errorMessage);

    return (
        <View className={classNames('flex-wrap items-end', isOwn ? 'flex-row-reverse' : 'flex-row')}>
            <SpringPressable
                aria-expanded={isExpanded}
                accessibilityHint={t('bubble.hint')}
                onPress={onPress}
                pressedScale={0.98}
                containerClassName={maxWidthClass}
                className={surfaceClasses}>
                {errorMessage === undefined && (
                    <Text
                        size="sm"
                        tone="muted"
                        numberOfLines={isExpanded ? undefined : collapsedLineCount}
                        accessibilityLanguage={getOtherLanguage(readerLanguage)}>
                        {isOwn && turn.isTranslating ? t('bubble.translating') : otherText}
                    </Text>
                )}
                {!isOwn && turn.isTranslating ? (
                    <Skeleton lineCount={1} className="w-40" />
                ) : (
                    <Text size="xl" accessibilityLanguage={readerLanguage}>
                        {readerText}
                    </Text>
                )}
                {turn.isApproximate && (
                    <Text size="sm" tone="muted" className="italic">
                        {t('common:approximate')}
                    </Text>
                )}
                {errorMessage !== undefined && (
                    <Text size="sm" tone="destructive">
                        {errorMessage}
                    </Text>
                )}
            </SpringPressable>
            {(hasActions || errorMessage !== undefined) && !turn.isTranslating && (
                <View className="flex-row">
                    {isOwn && (
                        <IconButton icon="create-outline" label={t('bubble.correct')} variant="plain" color="muted" onPress={onCorrect} />
                    )}
                    {errorMessage === undefined ? (
                        <SpeakButton
                            text={turn.translated}
                            lang={getOtherLanguage(turn.lang)}
                            labelLanguage={readerLanguage}
                            variant="plain"
                            color="muted"
                        />
                    ) : (
                        <IconButton icon="refresh" label={t('common:retry')} variant="plain" color="primary-text" onPress={onRetry} />
                    )}
                </View>
            )}
        </View>
    );
}
