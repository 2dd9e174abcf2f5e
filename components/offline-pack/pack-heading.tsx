import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { useIsLargeText } from '~/components/ui/use-font-scale';

interface PackHeadingProps {
    icon: IconName;
    title: string;
    subtitle: string;
}

export function PackHeading({ icon, title, subtitle }: PackHeadingProps): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <View className="flex-row items-center gap-3">
            {!isLargeText && <Icon name={icon} size={32} color="primary" />}
            <View className="flex-1">
                <Text role="heading" size="lg" weight="semibold">
                    {title}
                </Text>
                <Text size="sm" tone="muted">
                    {subtitle}
                </Text>
            </View>
        </View>
    );
}
