import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { MAX_RECORDING_SECONDS } from '~/modules/api/schemas/speech';
import type { VoiceInput } from '~/modules/speech/voice-input';
import { LevelMeter } from './level-meter';

/** The limit is shown for this long before it ends the recording. */
const LIMIT_WARNING_SECONDS = 15;

function formatDuration(seconds: number): string {
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A pill with the elapsed time, the level meter and the stop button. */
export function RecorderBar({ voiceInput }: { voiceInput: VoiceInput }): ReactNode {
    const { t } = useTranslation('speech');
    const seconds = useStore(voiceInput.store, state => Math.floor(state.recordedSeconds));
    const isTranscribing = useStore(voiceInput.store, state => state.status === 'transcribing');
    const isNearLimit = seconds >= MAX_RECORDING_SECONDS - LIMIT_WARNING_SECONDS;

    return (
        <View className="flex-row items-center gap-3 rounded-full bg-fill p-2 pl-5">
            <Text size="lg" weight="medium" tone={isNearLimit ? 'destructive' : 'default'} style={{ fontVariant: ['tabular-nums'] }}>
                {formatDuration(seconds)}
                {isNearLimit && ` / ${formatDuration(MAX_RECORDING_SECONDS)}`}
            </Text>
            <LevelMeter voiceInput={voiceInput} color={isTranscribing ? 'muted' : 'primary'} className="flex-1" />
            <IconButton
                icon="stop"
                label={t('stopRecording')}
                variant="primary"
                shape="round"
                isLoading={isTranscribing}
                onPress={voiceInput.stopRecording}
            />
        </View>
    );
}
