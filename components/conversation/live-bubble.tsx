import classNames from 'classnames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '~/components/ui/text';
import type { Language } from '~/modules/language';
import type { VoiceInput } from '~/modules/speech/voice-input';
import { getBubbleClasses } from './bubble-classes';

interface LiveBubbleProps {
    lang: Language;
    voiceInput: VoiceInput;
}

/** The transcript of the recording in progress. */
export function LiveBubble({ lang, voiceInput }: LiveBubbleProps): ReactNode {
    const { t } = useTranslation(['conversation', 'speech'], { lng: lang });
    const transcript = useStore(voiceInput.store, state => state.transcript);
    const isTranscribing = useStore(voiceInput.store, state => state.status === 'transcribing');
    return (
        <View className={classNames('max-w-[88%] self-end', getBubbleClasses(true))}>
            <Text size="sm" tone="primary">
                {isTranscribing ? t('speech:transcribing') : t('listening')}
            </Text>
            <Text size="xl" tone={transcript ? 'default' : 'muted'} accessibilityLanguage={lang}>
                {transcript || t('speakNow')}
            </Text>
        </View>
    );
}
