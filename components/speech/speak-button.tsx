import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonLook } from '~/components/ui/icon-button';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useSpeaker } from '~/hooks/use-speaker';
import type { Language } from '~/modules/language';

/** A longer text is not repeated in the button's accessibility label. */
const MAX_LABEL_TEXT_LENGTH = 40;

interface SpeakButtonProps extends IconButtonLook {
    text: string;
    lang: Language;
}

/** Reads `text` aloud, and stops on a second press. It is disabled offline. */
export function SpeakButton({ text, lang, color, ...look }: SpeakButtonProps): ReactNode {
    const { t } = useTranslation('speech');
    const isOnline = useIsOnline();
    const { speakText, stopSpeaking, utterance, isLoading } = useSpeaker();

    useEffect(() => stopSpeaking, [stopSpeaking, text, lang]);

    if (utterance) {
        return (
            <IconButton {...look} icon="stop" label={t('stopSpeaking')} color="primary-text" isLoading={isLoading} onPress={stopSpeaking} />
        );
    }
    return (
        <IconButton
            {...look}
            icon="volume-medium-outline"
            label={text.length > MAX_LABEL_TEXT_LENGTH ? t('speak') : t('speakText', { text })}
            color={color}
            disabled={!isOnline}
            accessibilityHint={isOnline ? undefined : t('speakError.offline')}
            onPress={() => speakText(text, lang)}
        />
    );
}
