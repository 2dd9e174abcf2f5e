import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** Slides `children` out of view as the keyboard opens. */
export function KeyboardCollapsible({ children }: PropsWithChildren): ReactNode {
    const { progress } = useReanimatedKeyboardAnimation();
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    const [height, setHeight] = useState(0);
    const animatedStyle = useAnimatedStyle(() => ({ marginTop: -height * progress.get(), opacity: 1 - progress.get() }));

    return (
        <View aria-hidden={isKeyboardVisible} className="overflow-hidden">
            <Animated.View style={animatedStyle}>
                <View onLayout={event => setHeight(event.nativeEvent.layout.height)}>{children}</View>
            </Animated.View>
        </View>
    );
}
