import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '~/components/ui/button';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { MAX_TEXT_LENGTH } from '~/modules/api/schemas/translate';
import { showToast } from '~/modules/toast';
import { useColors } from '~/theme/use-colors';
import { isLongText } from './text-length';

interface SourceToolbarProps {
    text: string;
    isTranslating: boolean;
    isExpanded: boolean;
    onToggleExpanded: () => void;
    onPaste: (text: string) => void;
    onClear: () => void;
}

export function SourceToolbar({ text, isTranslating, isExpanded, onToggleExpanded, onPaste, onClear }: SourceToolbarProps): ReactNode {
    const { t } = useTranslation('translate');
    const colors = useColors();
    const isTooLong = text.length > MAX_TEXT_LENGTH;

    async function pasteText(): Promise<void> {
        const clipboardText = await getStringAsync().catch(() => '');
        if (clipboardText.trim() === '') {
            showToast({ message: t('source.clipboardEmpty') });
        } else {
            onPaste(clipboardText);
        }
    }

    return (
        <View className="flex-row items-center pl-gutter pr-2">
            <Text size="sm" tone={isTooLong ? 'destructive' : 'muted'} weight={isTooLong ? 'semibold' : 'regular'} className="flex-1">
                {t('source.counter', { length: text.length, limit: MAX_TEXT_LENGTH })}
            </Text>
            {isTranslating && <ActivityIndicator aria-hidden size="small" color={colors.primary} />}
            {isLongText(text) && (
                <IconButton
                    icon={isExpanded ? 'chevron-collapse-outline' : 'chevron-expand-outline'}
                    label={t(isExpanded ? 'source.collapse' : 'source.expand')}
                    variant="plain"
                    color="muted"
                    onPress={onToggleExpanded}
                />
            )}
            {text === '' ? (
                <Button
                    label={t('source.paste')}
                    icon="clipboard-outline"
                    variant="neutral"
                    size="sm"
                    className="mr-2.5 py-1.5"
                    onPress={pasteText}
                />
            ) : (
                <IconButton icon="close-circle-outline" label={t('source.clear')} variant="plain" color="muted" onPress={onClear} />
            )}
        </View>
    );
}
