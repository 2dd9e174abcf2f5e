import { createStore } from 'zustand/vanilla';

const MESSAGE_DURATION_MS = 3500;
export const ACTION_DURATION_MS = 6000;

export interface Toast {
    message: string;
    action?: { label: string; onPress: () => void };
    /** Called once when the toast times out or is replaced, and not when its action is pressed. */
    onExpire?: () => void;
}

export const toastStore = createStore<{ toast?: Toast }>(() => ({}));

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

function removeToast(): Toast | undefined {
    const { toast } = toastStore.getState();
    clearTimeout(expiryTimer);
    toastStore.setState({ toast: undefined });
    return toast;
}

export function expireToast(): void {
    removeToast()?.onExpire?.();
}

export function runToastAction(): void {
    removeToast()?.action?.onPress();
}

/** Shows `toast` instead of the current one. */
export function showToast(toast: Toast): void {
    const replacedToast = removeToast();
    toastStore.setState({ toast });
    expiryTimer = setTimeout(expireToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    replacedToast?.onExpire?.();
}
