import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LevelMeter } from '~/components/speech/level-meter';
import { Icon } from '~/components/ui/icon';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import type { Language } from '~/modules/language';
import type { VoiceInput, VoiceInputState } from '~/modules/speech/voice-input';

/** A finger drifts while its owner looks at the other person; that must not end the recording. */
const PRESS_RETENTION_OFFSET = 1000;
const METER_BAR_COUNT = 6;

interface HoldToTalkButtonProps {
    lang: Language;
    voiceInput: VoiceInput;
    /** The button is disabled while this one has the microphone. */
    otherVoiceInput: VoiceInput;
    onTranscript: (text: string) => void;
}

function usesMicrophone({ status }: VoiceInputState): boolean {
    return status === 'starting' || status === 'listening';
}

export function HoldToTalkButton({ lang, voiceInput, otherVoiceInput, onTranscript }: HoldToTalkButtonProps): ReactNode {
    const { t } = useTranslation('conversation', { lng: lang });
    const isHeld = useStore(voiceInput.store, usesMicrophone);
    const isTranscribing = useStore(voiceInput.store, state => state.status === 'transcribing');
    const isOtherHeld = useStore(otherVoiceInput.store, usesMicrophone);

    // A button that unmounts while held, as it does when the phone goes offline, is never released.
    useEffect(() => voiceInput.stopRecording, [voiceInput]);

    // iOS plays no haptics while it records, so both come outside the recording.
    async function startTalking(): Promise<void> {
        void impactAsync(ImpactFeedbackStyle.Medium);
        const transcript = await voiceInput.recordTranscript(lang);
        if (transcript) {
            onTranscript(transcript);
        }
    }

    function stopTalking(): void {
        voiceInput.stopRecording();
        void impactAsync(ImpactFeedbackStyle.Light);
    }

    // A screen reader cannot hold a button: its double tap starts the recording, and the next one stops it.
    const toggleTalking = isHeld ? stopTalking : startTalking;
    const isDisabled = isOtherHeld || isTranscribing;

    return (
        <SpringPressable
            aria-label={t('holdToTalk')}
            aria-busy={isHeld}
            accessibilityLanguage={lang}
            accessibilityHint={t('holdToTalkHint')}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={isDisabled ? undefined : toggleTalking}
            onAccessibilityTap={isDisabled ? undefined : toggleTalking}
            disabled={isDisabled}
            // The label is read while the button is held, so it keeps its contrast.
            pressedOpacity={1}
            cancelable={false}
            pressRetentionOffset={PRESS_RETENTION_OFFSET}
            onPressIn={startTalking}
            onPressOut={stopTalking}
            containerClassName="flex-1"
            className="min-h-12 select-none flex-row items-center justify-center gap-2 rounded-card bg-primary-fill px-3 py-1">
            {isHeld ? (
                <LevelMeter voiceInput={voiceInput} color="white" barCount={METER_BAR_COUNT} />
            ) : (
                <Icon name="mic-outline" size={21} color="white" />
            )}
            <Text size="lg" weight="semibold" tone="white" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="shrink text-center">
                {t('holdToTalk')}
            </Text>
        </SpringPressable>
    );
}
