import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';
import { Text } from './text';
import { useIsLargeText } from './use-font-scale';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-3';

export interface ListRowProps extends Omit<SpringPressableProps, 'children' | 'className'> {
    title: string;
    subtitle?: string;
    icon?: IconName;
    isDestructive?: boolean;
    /** Replaces the chevron that a row with `onPress` ends with; `null` removes it. */
    trailing?: ReactNode;
}

export function ListRow({ title, subtitle, icon, isDestructive = false, trailing, ...props }: ListRowProps): ReactNode {
    const hasChevron = trailing === undefined && props.onPress !== undefined;
    // Large text needs the width of the icon.
    const isLargeText = useIsLargeText();
    const content = (
        <>
            {icon && !isLargeText && <Icon name={icon} size={22} color={isDestructive ? 'destructive-text' : 'foreground'} />}
            <View className="flex-1">
                <Text size="lg" tone={isDestructive ? 'destructive' : 'default'}>
                    {title}
                </Text>
                {subtitle !== undefined && (
                    <Text size="sm" tone="muted">
                        {subtitle}
                    </Text>
                )}
            </View>
            {hasChevron ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
        </>
    );

    if (!props.onPress) {
        return <View className={ROW_CLASSES}>{content}</View>;
    }
    return (
        <SpringPressable pressedScale={0.99} className={ROW_CLASSES} {...props}>
            {content}
        </SpringPressable>
    );
}
