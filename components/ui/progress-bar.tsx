import classNames from 'classnames';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

/** Each update restarts the animation, so one that starts slowly would fall behind frequent updates. */
const TIMING_CONFIG = { duration: 150, easing: Easing.out(Easing.quad) };

interface ProgressBarProps {
    /** From 0 to 1. */
    progress: number;
    /** What a screen reader says. */
    label: string;
    className?: string;
}

export function ProgressBar({ progress, label, className }: ProgressBarProps): ReactNode {
    const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
    const animatedStyle = useAnimatedStyle(() => ({ width: withTiming<`${number}%`>(`${percentage}%`, TIMING_CONFIG) }));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            className={classNames('overflow-hidden rounded-full bg-track', className)}>
            <Animated.View style={animatedStyle}>
                <View className="h-1.5 rounded-full bg-primary" />
            </Animated.View>
        </View>
    );
}
