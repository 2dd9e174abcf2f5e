import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import type { IconName } from '~/components/ui/icon';
import { useAnnouncement } from '~/hooks/use-announcement';
import type { VoiceInputError } from '~/modules/speech/voice-input';
import { MicrophoneExplainer } from './microphone-explainer';

const ERROR_ICONS: Record<Exclude<VoiceInputError, 'permissionDenied'>, IconName> = {
    offline: 'cloud-offline-outline',
    microphoneFailed: 'mic-off-outline',
    noSpeech: 'ear-outline',
    preparing: 'hourglass-outline',
    unavailable: 'mic-off-outline',
    failed: 'alert-circle-outline',
};

interface VoiceErrorStateProps {
    error: VoiceInputError;
    onRetry: () => void;
    /** Set when part of the recording was transcribed before the error. */
    onKeepTranscript?: () => void;
}

export function VoiceErrorState({ error, onRetry, onKeepTranscript }: VoiceErrorStateProps): ReactNode {
    const { t } = useTranslation('speech');
    const title = t(`voiceError.${error}.title`);
    const message = t(`voiceError.${error}.message`);

    useAnnouncement(`${title}. ${message}`);

    if (error === 'permissionDenied') {
        return (
            <MicrophoneExplainer>
                <Button label={t('tryAgain')} variant="plain" onPress={onRetry} />
            </MicrophoneExplainer>
        );
    }
    return (
        <EmptyState
            icon={ERROR_ICONS[error]}
            title={title}
            message={message}
            isError={error === 'failed' || error === 'microphoneFailed'}
            action={{ label: t('tryAgain'), icon: 'mic-outline', onPress: onRetry }}>
            {onKeepTranscript && <Button label={t('keepTranscript')} variant="plain" onPress={onKeepTranscript} />}
        </EmptyState>
    );
}
