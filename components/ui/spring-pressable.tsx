import classNames from 'classnames';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING_CONFIG = { mass: 0.5, damping: 14, stiffness: 380 };

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'children'> {
    children: ReactNode;
    /** Classes of the visible surface: background, radius, padding and the layout of `children`. */
    className?: string;
    /** Classes of the touch target around the surface: flex, margin and alignment in the parent. */
    containerClassName?: string;
    pressedScale?: number;
    pressedOpacity?: number;
}

/** A touch target of at least 44 by 44 px whose surface springs when pressed. */
export function SpringPressable({
    children,
    className,
    containerClassName,
    pressedScale = 0.96,
    pressedOpacity = 0.75,
    onPressIn,
    onPressOut,
    ...props
}: SpringPressableProps): ReactNode {
    const pressProgress = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: Math.min(1, 1 - pressProgress.get() * (1 - pressedOpacity)),
        transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
    }));

    return (
        <Pressable
            role="button"
            className={classNames('min-h-11 min-w-11 justify-center', containerClassName)}
            onPressIn={event => {
                pressProgress.set(withSpring(1, SPRING_CONFIG));
                onPressIn?.(event);
            }}
            onPressOut={event => {
                pressProgress.set(withSpring(0, SPRING_CONFIG));
                onPressOut?.(event);
            }}
            {...props}>
            <Animated.View style={animatedStyle}>
                <View className={classNames(className, props.disabled && 'opacity-40')}>{children}</View>
            </Animated.View>
        </Pressable>
    );
}
