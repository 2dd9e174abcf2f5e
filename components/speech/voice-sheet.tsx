import useMemoizedFn from 'ahooks/lib/useMemoizedFn';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomSheet } from '~/components/ui/bottom-sheet';
import { useVoiceInput } from '~/hooks/use-voice-input';
import type { Language } from '~/modules/language';
import { LiveTranscript } from './live-transcript';
import { RecorderBar } from './recorder-bar';
import { VoiceErrorState } from './voice-error-state';

interface VoiceSheetProps {
    lang: Language;
    /** Receives the final transcript, which is never empty. `onClose` is called right after it. */
    onTranscript: (text: string) => void;
    onClose: () => void;
}

/** Records from the moment it mounts. Unmounting it discards the recording. */
export function VoiceSheet({ lang, onTranscript, onClose }: VoiceSheetProps): ReactNode {
    const { t } = useTranslation('speech');
    const voiceInput = useVoiceInput();
    const isTranscribing = useStore(voiceInput.store, state => state.status === 'transcribing');
    const transcript = useStore(voiceInput.store, state => state.transcript);
    const error = useStore(voiceInput.store, state => state.error);

    const submitTranscript = useMemoizedFn((text: string) => {
        onTranscript(text);
        onClose();
    });

    const startRecording = useMemoizedFn(async () => {
        const finalTranscript = await voiceInput.recordTranscript(lang);
        if (finalTranscript) {
            submitTranscript(finalTranscript);
        }
    });

    useEffect(() => void startRecording(), [startRecording]);

    return (
        <BottomSheet title={t('voiceInput')} onClose={onClose} footer={!error && <RecorderBar voiceInput={voiceInput} />}>
            {error ? (
                <VoiceErrorState
                    error={error}
                    onRetry={startRecording}
                    onKeepTranscript={transcript ? () => submitTranscript(transcript) : undefined}
                />
            ) : (
                <LiveTranscript
                    transcript={transcript}
                    lang={lang}
                    placeholder={isTranscribing ? t('transcribing') : t(`speakNow.${lang}`)}
                />
            )}
        </BottomSheet>
    );
}
