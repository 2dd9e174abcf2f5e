import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './use-colors';

/** Fills its parent and defines the variables that the color classes of its descendants read. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
    const colors = useColors();
    const colorVariables = useMemo(() => vars(colors), [colors]);
    return (
        <View className="flex-1" style={colorVariables}>
            {children}
        </View>
    );
}
