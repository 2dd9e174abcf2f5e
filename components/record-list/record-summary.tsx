import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';

interface RecordSummaryProps {
    title: string;
    subtitle: string;
    icon: IconName;
    /** The text beside `icon`. */
    details: string;
}

/** The content of a list row. */
export function RecordSummary({ title, subtitle, icon, details }: RecordSummaryProps): ReactNode {
    return (
        <>
            <Text size="lg" weight="medium" numberOfLines={1}>
                {title}
            </Text>
            <Text tone="muted" numberOfLines={1}>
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
