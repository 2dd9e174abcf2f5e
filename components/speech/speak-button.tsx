import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonLook } from '~/components/ui/icon-button';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useActiveSpeech, useSpeaker } from '~/hooks/use-speaker';
import type { Language } from '~/modules/language';

/** A longer text is not repeated in the button's accessibility label. */
const MAX_LABEL_TEXT_LENGTH = 40;

interface SpeakButtonProps extends IconButtonLook {
    text: string;
    lang: Language;
    /** Defaults to the interface language. */
    labelLanguage?: Language;
}

/** Reads `text` aloud, and stops on a second press. It is disabled offline. */
export function SpeakButton({ text, lang, labelLanguage, color, ...look }: SpeakButtonProps): ReactNode {
    const { t } = useTranslation('speech', { lng: labelLanguage });
    const isOnline = useIsOnline();
    const { speakText, stopSpeaking } = useSpeaker();
    const speech = useActiveSpeech(text, lang);

    useEffect(() => stopSpeaking, [stopSpeaking, text, lang]);

    if (speech) {
        return (
            <IconButton
                {...look}
                icon="stop-circle"
                label={t('stopSpeaking')}
                color="primary-text"
                isLoading={speech.isLoading}
                onPress={speech.stopSpeaking}
            />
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
