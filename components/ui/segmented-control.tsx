import classNames from 'classnames';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SpringPressable } from './spring-pressable';
import { MAX_CONTROL_FONT_SCALE, Text } from './text';

interface SegmentedControlProps<Value extends string> {
    /** What a screen reader calls the group. */
    label: string;
    options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
    value: Value;
    onChange: (value: Value) => void;
    /** The color of the track: `neutral` on a card, `card` on any other ground. */
    variant?: 'neutral' | 'card';
    /** Sizes the control to its labels instead of the width of its parent. */
    isCompact?: boolean;
    className?: string;
}

export function SegmentedControl<Value extends string>({
    label,
    options,
    value,
    onChange,
    variant = 'neutral',
    isCompact = false,
    className,
}: SegmentedControlProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} className={classNames('flex-row px-[3px]', isCompact && 'self-start', className)}>
            <View
                className={classNames('absolute bottom-1 left-0 right-0 top-1 rounded-card', variant === 'card' ? 'bg-card' : 'bg-fill')}
            />
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <SpringPressable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={option.accessibilityLabel ?? option.label}
                        onPress={() => onChange(option.value)}
                        containerClassName={classNames('shrink py-[7px]', !isCompact && 'grow')}
                        className={classNames(
                            'min-h-[30px] justify-center rounded-card px-2.5',
                            isSelected ? 'bg-primary-fill' : 'bg-transparent',
                        )}>
                        <Text
                            size="sm"
                            weight="medium"
                            tone={isSelected ? 'white' : 'default'}
                            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                            className="text-center">
                            {option.label}
                        </Text>
                    </SpringPressable>
                );
            })}
        </View>
    );
}
