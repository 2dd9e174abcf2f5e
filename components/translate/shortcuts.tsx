import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';

const SHORTCUTS = [
    { name: 'conversation', icon: 'chatbubbles-outline' },
    { name: 'dictionary', icon: 'book-outline' },
    { name: 'favorites', icon: 'star-outline' },
    { name: 'history', icon: 'time-outline' },
] as const;

/** The row scrolls when large text makes it wider than the screen. */
export function Shortcuts(): ReactNode {
    const { t } = useTranslation('translate');
    const { fontScale } = useWindowDimensions();
    return (
        <ScrollView
            horizontal
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="grow px-1 pb-3.5 pt-1.5">
            {SHORTCUTS.map(({ name, icon }) => (
                <SpringPressable
                    key={name}
                    aria-label={t(`shortcut.${name}`)}
                    pressedScale={0.9}
                    onPress={() => router.navigate(`/${name}`)}
                    containerClassName={fontScale > 1 ? 'grow px-1.5' : 'grow px-0.5'}
                    className="items-center gap-0.5 min-[370px]:min-w-[86px]">
                    <Icon name={icon} size={34} />
                    <Text size="sm" weight="medium" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                        {t(`shortcut.${name}`)}
                    </Text>
                </SpringPressable>
            ))}
        </ScrollView>
    );
}
