import { useRecyclingState } from '@shopify/flash-list';
import classNames from 'classnames';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './icon';
import { Separator } from './separator';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
const SLIDE_TIMING = { duration: 160 };

interface SwipeableRowProps {
    /** What a screen reader says. */
    label: string;
    onPress: () => void;
    /** The row slides back when it is still mounted after this settles. */
    onDelete: () => Promise<void>;
    children: ReactNode;
}

/**
 * A full-width row on a panel, with a separator. A swipe to the left deletes it, and so does the screen reader's "Delete" action.
 * ReanimatedSwipeable is not used: it mounts two gestures and several animated views for each row, and also captures swipes to the right.
 */
export function SwipeableRow({ label, onPress, onDelete, children }: SwipeableRowProps): ReactNode {
    const { t } = useTranslation();
    const { width } = useWindowDimensions();
    const offset = useSharedValue(0);
    // A new label means that the list has recycled the row for another record.
    const [isSwiping, setIsSwiping] = useRecyclingState(false, [label]);
    useLayoutEffect(() => offset.set(0), [label, offset]);
    const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    function slideBack(): void {
        offset.set(withTiming(0, SLIDE_TIMING, isFinished => isFinished && scheduleOnRN(setIsSwiping, false)));
    }

    function deleteRow(): void {
        void onDelete().finally(slideBack);
    }

    const panGesture = Gesture.Pan()
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, isReleased) => {
            if (isReleased && translationX < -DELETE_DISTANCE) {
                offset.set(withTiming(-width, SLIDE_TIMING, () => scheduleOnRN(deleteRow)));
            } else {
                scheduleOnRN(slideBack);
            }
        });

    return (
        <View className="overflow-hidden">
            {isSwiping && (
                <View className="absolute h-full w-full items-end justify-center bg-destructive pr-7">
                    <Icon name="trash-outline" size={24} color="white" />
                </View>
            )}
            <GestureDetector gesture={panGesture} touchAction="pan-y">
                <Animated.View style={animatedStyle}>
                    <Pressable
                        role="button"
                        aria-label={label}
                        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
                        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteRow()}
                        onPress={isSwiping ? undefined : onPress}>
                        {({ pressed }) => (
                            <View className={classNames('min-h-11 px-gutter pt-3', pressed && !isSwiping ? 'bg-fill' : 'bg-card')}>
                                {children}
                                <Separator className="mt-3" />
                            </View>
                        )}
                    </Pressable>
                </Animated.View>
            </GestureDetector>
        </View>
    );
}
