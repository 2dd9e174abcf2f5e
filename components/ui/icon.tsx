import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useColors, type ColorName } from '~/theme/use-colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** A decorative icon: screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactNode {
    const colors = useColors();
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
