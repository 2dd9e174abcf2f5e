import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

const FLIP_DURATION_MS = 320;
const PERSPECTIVE = 1600;

interface CardFaceProps {
    isVisible: boolean;
    /** The rotation while the other face is visible: 180 for the front, -180 for the back. */
    hiddenDegrees: number;
    onPress: () => void;
    children: ReactNode;
    /** Controls below `children`, outside the area that flips the card. */
    footer?: ReactNode;
}

export function CardFace({ isVisible, hiddenDegrees, onPress, children, footer }: CardFaceProps): ReactNode {
    const degrees = useDerivedValue(() => withTiming(isVisible ? 0 : hiddenDegrees, { duration: FLIP_DURATION_MS }));
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: Math.abs(degrees.get()) < 90 ? 1 : 0,
        transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get()}deg` }],
    }));

    return (
        <Animated.View
            aria-hidden={!isVisible}
            style={[StyleSheet.absoluteFill, { pointerEvents: isVisible ? 'auto' : 'none' }, animatedStyle]}>
            <View className="flex-1 overflow-hidden rounded-card bg-card">
                <ScrollView nestedScrollEnabled alwaysBounceVertical={false} contentContainerClassName="grow">
                    <Pressable role="button" tabIndex={isVisible ? 0 : -1} onPress={onPress} className="grow justify-center gap-2 p-gutter">
                        {children}
                    </Pressable>
                </ScrollView>
                {footer && <View className="h-16 items-center">{isVisible && footer}</View>}
            </View>
        </Animated.View>
    );
}
