import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { useIsLargeText } from '~/components/ui/use-font-scale';

interface RecordSummaryProps {
    title: string;
    subtitle: string;
    icon: IconName;
    /** The text beside `icon`. */
    details: string;
}

/** The content of a list row. */
export function RecordSummary({ title, subtitle, icon, details }: RecordSummaryProps): ReactNode {
    const lineCount = useIsLargeText() ? 2 : 1;
    return (
        <>
            <Text size="lg" weight="medium" numberOfLines={lineCount}>
                {title}
            </Text>
            <Text tone="muted" numberOfLines={lineCount}>
                {subtitle}
            </Text>
            <View className="mt-1 flex-row items-center gap-1.5">
                <Icon name={icon} size={15} color="muted" />
                <Text size="sm" tone="muted" className="shrink">
                    {details}
                </Text>
            </View>
        </>
    );
}
