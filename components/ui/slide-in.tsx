import { useEffect, type ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const TIMING_CONFIG = { duration: 240, easing: Easing.out(Easing.cubic) };

interface SlideInProps {
    /** The initial offset below the final position, in px. */
    distance: number;
    children: ReactNode;
}

/** Slides `children` up when it mounts. */
export function SlideIn({ distance, children }: SlideInProps): ReactNode {
    const offset = useSharedValue(distance);
    const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    useEffect(() => offset.set(withTiming(0, TIMING_CONFIG)), [offset]);

    return <Animated.View style={[{ flexShrink: 1, maxWidth: '100%' }, animatedStyle]}>{children}</Animated.View>;
}
