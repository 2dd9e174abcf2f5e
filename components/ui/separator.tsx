import classNames from 'classnames';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Separator({ className }: { className?: string }): ReactNode {
    return <View className={classNames('border-t-hairline border-separator', className)} />;
}
