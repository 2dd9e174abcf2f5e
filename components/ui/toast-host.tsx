import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create, useStore } from 'zustand';
import { runToastAction, toastStore, type Toast } from '~/modules/toast';
import { SlideIn } from './slide-in';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';

/** Keeps the toast above a screen's bottom bar. */
const BOTTOM_OFFSET = 92;

/** The mounted hosts, topmost last. A modal covers the root layout's host, so it mounts its own. */
const useHostIds = create<string[]>(() => []);

function ToastView({ toast }: { toast: Toast }): ReactNode {
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));

    useEffect(() => AccessibilityInfo.announceForAccessibility(toast.message), [toast]);

    return (
        <View
            pointerEvents={toast.action ? 'box-none' : 'none'}
            className="absolute left-0 right-0 items-center px-gutter"
            style={{ bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }}>
            <SlideIn distance={16}>
                <View role="alert" className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-4 rounded-[22px] bg-toast px-5">
                    <Text tone="white" className="shrink grow py-2.5">
                        {toast.message}
                    </Text>
                    {toast.action && (
                        <SpringPressable onPress={runToastAction}>
                            <Text tone="white" weight="bold" className="underline">
                                {toast.action.label}
                            </Text>
                        </SpringPressable>
                    )}
                </View>
            </SlideIn>
        </View>
    );
}

/** Renders the toast of `showToast`. */
export function ToastHost(): ReactNode {
    const hostId = useId();
    const isTopmost = useHostIds(hostIds => hostIds.at(-1) === hostId);
    const toast = useStore(toastStore, state => state.toast);

    useEffect(() => {
        useHostIds.setState(hostIds => [...hostIds, hostId], true);
        return () => useHostIds.setState(hostIds => hostIds.filter(id => id !== hostId), true);
    }, [hostId]);

    return isTopmost && toast ? <ToastView key={toast.message} toast={toast} /> : null;
}
