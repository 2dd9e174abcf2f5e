import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '~/components/ui/icon-button';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import { TextInput } from '~/components/ui/text-input';
import { MAX_TEXT_LENGTH } from '~/modules/api/schemas/translate';
import type { Language } from '~/modules/language';

interface ComposerHeaderProps {
    lang: Language;
    isCorrection: boolean;
    onClose: () => void;
}

export function ComposerHeader({ lang, isCorrection, onClose }: ComposerHeaderProps): ReactNode {
    const { t } = useTranslation('conversation', { lng: lang });
    return (
        <View className="flex-row items-center gap-2 pl-gutter pr-2.5 pt-2.5">
            <Text
                role="heading"
                size="lg"
                weight="semibold"
                accessibilityLanguage={lang}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className="flex-1">
                {isCorrection ? t('composer.correctionTitle') : t('composer.title')}
            </Text>
            <IconButton icon="chevron-down" label={t('composer.close')} onPress={onClose} />
        </View>
    );
}

interface ComposerProps {
    lang: Language;
    text: string;
    onChangeText: (text: string) => void;
    /** Receives the trimmed text, which is neither empty nor too long. */
    onSubmit: (text: string) => void;
}

export function Composer({ lang, text, onChangeText, onSubmit }: ComposerProps): ReactNode {
    const { t } = useTranslation('conversation', { lng: lang });
    const isTooLong = text.length > MAX_TEXT_LENGTH;
    const canSubmit = text.trim() !== '' && !isTooLong;

    function submitText(): void {
        if (canSubmit) {
            onSubmit(text.trim());
        }
    }

    return (
        <>
            <View className="flex-1 gap-1">
                {isTooLong && (
                    <Text role="alert" size="sm" tone="destructive">
                        {t('composer.tooLong', { length: text.length.toLocaleString(lang), limit: MAX_TEXT_LENGTH.toLocaleString(lang) })}
                    </Text>
                )}
                <TextInput
                    autoFocus
                    multiline
                    aria-label={t('composer.label')}
                    placeholder={t('composer.placeholder')}
                    value={text}
                    onChangeText={onChangeText}
                    returnKeyType="send"
                    submitBehavior="submit"
                    onSubmitEditing={submitText}
                    className="max-h-32 min-h-12 rounded-3xl bg-fill px-4 py-[11px] text-lg"
                />
            </View>
            <IconButton
                icon="arrow-up"
                label={t('composer.send')}
                variant="primary"
                shape="round"
                disabled={!canSubmit}
                onPress={submitText}
            />
        </>
    );
}
