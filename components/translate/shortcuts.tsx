import classNames from 'classnames';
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

/** The width that the Dutch labels need at the default text size. */
const MIN_ROW_WIDTH = 320;

/** The labels scale only as far as all four fit. The row scrolls if a wide system font still overflows it. */
export function Shortcuts(): ReactNode {
    const { t } = useTranslation('translate');
    const { width, fontScale } = useWindowDimensions();
    const maxLabelScale = Math.min(Math.max(width / MIN_ROW_WIDTH, 1), MAX_CONTROL_FONT_SCALE);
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
                    containerClassName="grow px-0.5"
                    className={classNames('items-center gap-0.5', fontScale <= 1 && 'min-[370px]:min-w-[86px]')}>
                    <Icon name={icon} size={34} />
                    <Text size="sm" weight="medium" maxFontSizeMultiplier={maxLabelScale}>
                        {t(`shortcut.${name}`)}
                    </Text>
                </SpringPressable>
            ))}
        </ScrollView>
    );
}
