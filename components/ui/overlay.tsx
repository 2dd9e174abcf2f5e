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
    /** Called for Android's back button. */
    onClose: () => void;
    /** One or more `OverlayLayer`s, topmost last. */
    children: ReactNode;
}

/**
 * The modal window of sheets and dialogs. Overlays must not be nested: when two unmount together, iOS dismisses only the inner one, and the
 * outer one then blocks every touch.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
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
                    {children}
                    <ToastHost />
                </ThemeScope>
            </GestureHandlerRootView>
        </Modal>
    );
}

interface OverlayLayerProps {
    position: 'center' | 'bottom';
    /** True while another layer is above this one. */
    isCovered?: boolean;
    /** Called for a tap on the scrim and VoiceOver's escape gesture. */
    onClose: () => void;
    children: ReactNode;
}

/** A scrim with `children` on it, above the keyboard. */
export function OverlayLayer({ position, isCovered = false, onClose, children }: OverlayLayerProps): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <View aria-hidden={isCovered} className="absolute bottom-0 left-0 right-0 top-0 bg-scrim" onAccessibilityEscape={onClose}>
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
                <View
                    className={classNames('flex-1', position === 'center' ? 'justify-center' : 'justify-end')}
                    style={{ paddingTop: insets.top + 12 }}>
                    <Pressable accessible={false} tabIndex={-1} className="absolute bottom-0 left-0 right-0 top-0" onPress={onClose} />
                    {children}
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}
