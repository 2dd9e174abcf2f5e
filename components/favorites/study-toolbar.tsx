import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '~/components/ui/button';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';

interface StudyToolbarProps {
    wordCount: number;
    dueCount: number;
}

/** The number of due cards and the Study button. It makes room for search results while the keyboard is open. */
export function StudyToolbar({ wordCount, dueCount }: StudyToolbarProps): ReactNode {
    const { t } = useTranslation('favorites');
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    if (isKeyboardVisible) {
        return null;
    }
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 px-gutter pb-4">
            <View className="shrink">
                <Text size="2xl" weight="semibold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                    {t('dueCount', { count: dueCount })}
                </Text>
                <Text size="sm" tone="muted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                    {t('wordCount', { count: wordCount })}
                </Text>
            </View>
            <Button
                label={t('study')}
                icon="albums-outline"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                disabled={wordCount === 0}
                onPress={() => router.navigate('/study')}
            />
        </View>
    );
}
