import classNames from 'classnames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Skeleton } from '~/components/ui/skeleton';
import { Text } from '~/components/ui/text';
import type { Language } from '~/modules/language';
import type { VoiceInput } from '~/modules/speech/voice-input';
import { useBubbleLayout } from './hooks/use-bubble-layout';

interface OwnLiveBubbleProps {
    lang: Language;
    voiceInput: VoiceInput;
}

/** The transcript of this half's recording in progress. */
export function OwnLiveBubble({ lang, voiceInput }: OwnLiveBubbleProps): ReactNode {
    const { t } = useTranslation(['conversation', 'speech'], { lng: lang });
    const { surfaceClasses, maxWidthClass } = useBubbleLayout({ isOwn: true });
    const transcript = useStore(voiceInput.store, state => state.transcript);
    const isTranscribing = useStore(voiceInput.store, state => state.status === 'transcribing');
    return (
        <View className={classNames('self-end', maxWidthClass, surfaceClasses)}>
            <Text size="sm" tone="primary">
                {isTranscribing ? t('speech:transcribing') : t('listening')}
            </Text>
            {isTranscribing && !transcript ? (
                <Skeleton lineCount={1} className="w-40" />
            ) : (
                <Text size="xl" tone={transcript ? 'default' : 'muted'} accessibilityLanguage={lang}>
                    {transcript || t('speakNow')}
                </Text>
            )}
        </View>
    );
}

/** Tells the reader of the half in `lang` that the other half is recording. */
export function OtherLiveBubble({ lang }: { lang: Language }): ReactNode {
    const { t } = useTranslation('conversation', { lng: lang });
    const { surfaceClasses, maxWidthClass } = useBubbleLayout({ isOwn: false });
    return (
        <View className={classNames('self-start', maxWidthClass, surfaceClasses)}>
            <Text size="sm" tone="muted">
                {t('otherIsTalking')}
            </Text>
            <Skeleton lineCount={1} className="w-40" />
        </View>
    );
}
