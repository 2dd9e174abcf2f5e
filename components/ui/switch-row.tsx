import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useColors } from '~/theme/use-colors';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** A row with the platform's switch. The whole row is the touch target, and the switch is the control that a screen reader finds. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
    const colors = useColors();
    return (
        <View className="flex-row items-center gap-3">
            <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={() => onChange(!value)}>
                <ListRow {...rowProps} />
            </Pressable>
            <View>
                <Switch
                    aria-label={rowProps.title}
                    value={value}
                    onValueChange={onChange}
                    hitSlop={12}
                    thumbColor={colors.white}
                    trackColor={{ false: colors.muted, true: colors.primary }}
                />
            </View>
        </View>
    );
}
