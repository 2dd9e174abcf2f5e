import classNames from 'classnames';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors, type ColorName } from '~/theme/use-colors';
import { Icon, type IconName } from './icon';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';
import { MAX_CONTROL_FONT_SCALE, MAX_FONT_SCALE, Text, type Tone } from './text';

const VARIANTS = {
    primary: { surface: 'bg-primary-fill', tone: 'white' },
    neutral: { surface: 'bg-fill', tone: 'default' },
    card: { surface: 'bg-card', tone: 'default' },
    plain: { surface: '', tone: 'primary' },
} as const;

const SIZES = {
    sm: { surface: 'min-h-[30px] px-3', textSize: 'sm', iconSize: 15 },
    md: { surface: 'min-h-9 px-3.5', textSize: 'base', iconSize: 17 },
    lg: { surface: 'min-h-[42px] px-5', textSize: 'base', iconSize: 19 },
    xl: { surface: 'min-h-12 px-4', textSize: 'lg', iconSize: 21 },
} as const;

const ICON_COLORS: Record<Tone, ColorName> = {
    default: 'foreground',
    muted: 'muted',
    primary: 'primary-text',
    destructive: 'destructive-text',
    white: 'white',
};

export interface ButtonProps extends Omit<SpringPressableProps, 'children' | 'containerClassName'> {
    label: string;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    /** Overrides the text color of `variant`. */
    tone?: Tone;
    isLoading?: boolean;
    maxFontSizeMultiplier?: number;
    /** Flex, margin and alignment in the parent. */
    className?: string;
}

/** A pill button. */
export function Button({
    label,
    icon,
    variant = 'primary',
    size = 'lg',
    tone = VARIANTS[variant].tone,
    isLoading = false,
    maxFontSizeMultiplier = size === 'xl' ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE,
    disabled,
    className,
    ...props
}: ButtonProps): ReactNode {
    const colors = useColors();
    const { surface, textSize, iconSize } = SIZES[size];
    return (
        <SpringPressable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            containerClassName={className}
            className={classNames('flex-row items-center justify-center gap-1.5 rounded-card py-1', surface, VARIANTS[variant].surface)}
            {...props}>
            {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[ICON_COLORS[tone]]} />}
            {!isLoading && icon && <Icon name={icon} size={iconSize} color={ICON_COLORS[tone]} />}
            <Text
                size={textSize}
                weight={variant === 'plain' ? 'medium' : 'semibold'}
                tone={tone}
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                className="shrink text-center">
                {label}
            </Text>
        </SpringPressable>
    );
}
