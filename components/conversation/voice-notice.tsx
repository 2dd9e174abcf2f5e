import useTimeout from 'ahooks/lib/useTimeout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { MicrophoneExplainer } from '~/components/speech/microphone-explainer';
import { BottomSheet } from '~/components/ui/bottom-sheet';
import { Button } from '~/components/ui/button';
import { Text } from '~/components/ui/text';
import { useAnnouncement } from '~/hooks/use-announcement';
import type { Language } from '~/modules/language';
import type { VoiceInput, VoiceInputError } from '~/modules/speech/voice-input';

export const NOTICE_DURATION_MS = 5000;

interface VoiceNoticeProps {
    lang: Language;
    voiceInput: VoiceInput;
    /** Receives the part of a failed recording that was transcribed, when the user chooses to send it. */
    onKeepTranscript: (text: string) => void;
}

function ErrorNotice({ lang, voiceInput, onKeepTranscript, error }: VoiceNoticeProps & { error: VoiceInputError }): ReactNode {
    const { t } = useTranslation(['conversation', 'speech'], { lng: lang });
    const transcript = useStore(voiceInput.store, state => state.transcript);
    const message = error === 'noSpeech' ? t('noSpeech') : t(`speech:voiceError.${error}.message`);

    useAnnouncement(message);
    useTimeout(voiceInput.dismissError, transcript ? undefined : NOTICE_DURATION_MS);

    function keepTranscript(): void {
        voiceInput.dismissError();
        onKeepTranscript(transcript);
    }

    return (
        <ScrollView
            alwaysBounceVertical={false}
            className="mx-3.5 mt-2 grow-0 rounded-2xl border border-separator"
            contentContainerClassName="px-3.5 py-2">
            <Text role="alert" size="sm" accessibilityLanguage={lang} className="text-center">
                {message}
            </Text>
            {transcript !== '' && <Button label={t('speech:keepTranscript')} variant="plain" size="sm" onPress={keepTranscript} />}
        </ScrollView>
    );
}

/** Says why a recording gave no turn. Only the phone's owner can grant the permission, so that explainer is in the interface language. */
export function VoiceNotice(props: VoiceNoticeProps): ReactNode {
    const { t } = useTranslation('speech');
    const error = useStore(props.voiceInput.store, state => state.error);
    if (error === 'permissionDenied') {
        return (
            <BottomSheet title={t('voiceInput')} onClose={props.voiceInput.dismissError}>
                <MicrophoneExplainer />
            </BottomSheet>
        );
    }
    return error && <ErrorNotice {...props} error={error} />;
}
