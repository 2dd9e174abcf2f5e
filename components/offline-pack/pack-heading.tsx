import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';

interface PackHeadingProps {
    icon: IconName;
    title: string;
    subtitle: string;
}

export function PackHeading({ icon, title, subtitle }: PackHeadingProps): ReactNode {
    return (
        <View className="flex-row items-center gap-3">
            <Icon name={icon} size={32} color="primary" />
            <View className="flex-1">
                <Text role="heading" size="lg" weight="semibold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                    {title}
                </Text>
                <Text size="sm" tone="muted">
                    {subtitle}
                </Text>
            </View>
        </View>
    );
}
