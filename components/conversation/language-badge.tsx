import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import type { Language } from '~/modules/language';

export function LanguageBadge({ lang }: { lang: Language }): ReactNode {
    const { t } = useTranslation('common', { lng: lang });
    return (
        <View
            accessible
            role="img"
            aria-label={t(`language.${lang}`)}
            className="min-h-12 min-w-12 items-center justify-center rounded-full bg-fill px-1">
            <Text weight="semibold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {lang.toUpperCase()}
            </Text>
        </View>
    );
}
