import classNames from 'classnames';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    isError?: boolean;
    action?: { label: string; icon?: IconName; onPress: () => void };
    /** Further actions, shown below `action`. */
    children?: ReactNode;
}

/** An empty, offline or error state. It fills its parent, and scrolls when large text does not fit. */
export function EmptyState({ icon, title, message, isError = false, action, children }: EmptyStateProps): ReactNode {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow items-center justify-center px-6 py-4">
            <View
                className={classNames(
                    'mb-4 h-[72px] w-[72px] items-center justify-center rounded-card',
                    isError ? 'bg-fill' : 'bg-accent',
                )}>
                <Icon name={icon} size={34} color={isError ? 'destructive-text' : 'primary-text'} />
            </View>
            <Text role="heading" size="xl" weight="semibold" className="max-w-full text-center">
                {title}
            </Text>
            {message !== undefined && (
                <Text tone="muted" className="mt-1 w-full max-w-80 text-center">
                    {message}
                </Text>
            )}
            <View className="mt-5 max-w-full gap-1">
                {action && <Button {...action} />}
                {children}
            </View>
        </ScrollView>
    );
}
