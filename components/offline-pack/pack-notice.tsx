import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';

interface PackNoticeProps {
    icon: IconName;
    message: string;
    isError?: boolean;
}

export function PackNotice({ icon, message, isError = false }: PackNoticeProps): ReactNode {
    return (
        <View accessible role={isError ? 'alert' : undefined} className="flex-row items-center gap-2.5">
            <Icon name={icon} color={isError ? 'destructive-text' : 'muted'} />
            <Text size="sm" tone={isError ? 'destructive' : 'default'} className="flex-1">
                {message}
            </Text>
        </View>
    );
}
