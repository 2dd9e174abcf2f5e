import classNames from 'classnames';
import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '~/theme/theme-scope';
import { ToastHost } from './toast-host';

interface OverlayProps {
    label: string;
    position: 'center' | 'bottom';
    /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
    onClose: () => void;
    children: ReactNode;
}

/** The modal layer of sheets and dialogs. */
export function Overlay({ label, position, onClose, children }: OverlayProps): ReactNode {
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            animationType={isMotionReduced ? 'none' : 'fade'}
            onRequestClose={onClose}>
            <GestureHandlerRootView>
                <ThemeScope>
                    <View className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
                        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
                            <View
                                className={classNames('flex-1', position === 'center' ? 'justify-center' : 'justify-end')}
                                style={{ paddingTop: insets.top + 12 }}>
                                <Pressable
                                    accessible={false}
                                    tabIndex={-1}
                                    className="absolute bottom-0 left-0 right-0 top-0"
                                    onPress={onClose}
                                />
                                {children}
                            </View>
                        </KeyboardAvoidingView>
                    </View>
                    <ToastHost />
                </ThemeScope>
            </GestureHandlerRootView>
        </Modal>
    );
}
