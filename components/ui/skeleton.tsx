import classNames from 'classnames';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
    lineCount?: number;
    className?: string;
}

/** Pulsing lines that stand for text that is loading. */
export function Skeleton({ lineCount = 2, className }: SkeletonProps): ReactNode {
    const { t } = useTranslation();
    const opacity = useSharedValue(1);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);

    return (
        <View accessible role="progressbar" aria-label={t('loading')} className={className}>
            <Animated.View style={animatedStyle}>
                {Array.from({ length: lineCount }, (_, index) => (
                    <View key={index} className={classNames('my-[7px] h-3 rounded-full bg-track', index === lineCount - 1 && 'w-3/5')} />
                ))}
            </Animated.View>
        </View>
    );
}
