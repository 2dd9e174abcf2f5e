import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '~/components/ui/icon-button';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import { navigateBack } from './navigate-back';

interface ScreenHeaderProps {
    title: string;
    right?: ReactNode;
    onBack?: () => void;
}

/** `right` moves to a second row when large text leaves no room for it beside the title. */
export function ScreenHeader({ title, right, onBack = navigateBack }: ScreenHeaderProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row flex-wrap items-center justify-end p-1.5">
            <View className="shrink grow flex-row items-center">
                <IconButton icon="chevron-back" label={t('back')} variant="plain" onPress={() => onBack()} />
                <Text
                    role="heading"
                    size="xl"
                    weight="semibold"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    className="shrink">
                    {title}
                </Text>
            </View>
            <View className="flex-row items-center">{right}</View>
        </View>
    );
}
