import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '~/components/ui/icon-button';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import { getOtherLanguage, type Language } from '~/modules/language';

interface LanguageButtonProps {
    side: 'source' | 'target';
    language: Language;
    onPress: () => void;
}

function LanguageButton({ side, language, onPress }: LanguageButtonProps): ReactNode {
    const { t } = useTranslation(['translate', 'common']);
    const languageName = t(`common:language.${language}`);
    return (
        <SpringPressable
            aria-label={t(`direction.${side}`, { language: languageName })}
            accessibilityHint={t('direction.toggleHint')}
            onPress={onPress}
            containerClassName="flex-1"
            className="min-h-9 items-center justify-center rounded-xl bg-fill px-1">
            <Text weight="semibold" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {languageName}
            </Text>
        </SpringPressable>
    );
}

interface DirectionBarProps {
    source: Language;
    onToggle: () => void;
    onSwap: () => void;
}

export function DirectionBar({ source, onToggle, onSwap }: DirectionBarProps): ReactNode {
    const { t } = useTranslation('translate');
    return (
        <View className="flex-row items-center gap-1 px-gutter pb-1.5 pt-3.5">
            <LanguageButton side="source" language={source} onPress={onToggle} />
            <IconButton icon="swap-horizontal-outline" label={t('direction.swap')} onPress={onSwap} />
            <LanguageButton side="target" language={getOtherLanguage(source)} onPress={onToggle} />
        </View>
    );
}
