import classNames from 'classnames';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors, type ColorName } from '~/theme/use-colors';
import { Icon, type IconName } from './icon';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';

const VARIANTS = {
    neutral: { surface: 'bg-fill', color: 'foreground' },
    card: { surface: 'bg-card', color: 'foreground' },
    primary: { surface: 'bg-primary-fill', color: 'white' },
    scrim: { surface: 'bg-scrim', color: 'white' },
    plain: { surface: '', color: 'foreground' },
} as const;

const SHAPE_CLASSES = { square: 'h-9 w-9 rounded-xl', round: 'h-12 w-12 rounded-full' };

export interface IconButtonLook {
    variant?: keyof typeof VARIANTS;
    /** `square` is 36 px and `round` is 48 px. */
    shape?: keyof typeof SHAPE_CLASSES;
    /** Overrides the icon color of `variant`. */
    color?: ColorName;
    /** Margin and alignment in the parent. */
    className?: string;
}

export interface IconButtonProps extends IconButtonLook, Omit<SpringPressableProps, 'children' | 'containerClassName'> {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
    isLoading?: boolean;
}

export function IconButton({
    icon,
    label,
    variant = 'neutral',
    shape = 'square',
    color = VARIANTS[variant].color,
    isLoading = false,
    className,
    ...props
}: IconButtonProps): ReactNode {
    const colors = useColors();
    const iconSize = shape === 'round' || variant === 'plain' ? 23 : 20;
    return (
        <SpringPressable
            aria-label={label}
            aria-busy={isLoading}
            pressedScale={0.88}
            containerClassName={classNames('items-center', className)}
            className={classNames('items-center justify-center', SHAPE_CLASSES[shape], VARIANTS[variant].surface)}
            {...props}>
            {isLoading ? (
                <ActivityIndicator aria-hidden size="small" color={colors[color]} />
            ) : (
                <Icon name={icon} size={iconSize} color={color} />
            )}
        </SpringPressable>
    );
}
