import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ACTION_DURATION_MS, runToastAction, showToast, toastStore } from '~/modules/toast';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.runAllTimers().useRealTimers());

function showUndoToast() {
    const onPress = vi.fn();
    const onExpire = vi.fn();
    showToast({ message: 'Deleted', action: { label: 'Undo', onPress }, onExpire });
    return { onPress, onExpire };
}

test('a toast expires after its duration', () => {
    const { onExpire } = showUndoToast();

    vi.advanceTimersByTime(ACTION_DURATION_MS);

    expect(onExpire).toHaveBeenCalledOnce();
    expect(toastStore.getState().toast).toBeUndefined();
});

test('a replaced toast expires at once', () => {
    const { onExpire } = showUndoToast();

    showToast({ message: 'Copied' });

    expect(onExpire).toHaveBeenCalledOnce();
    expect(toastStore.getState().toast?.message).toBe('Copied');
});

test('a toast whose action was pressed does not expire', () => {
    const { onPress, onExpire } = showUndoToast();

    runToastAction();
    vi.runAllTimers();

    expect(onPress).toHaveBeenCalledOnce();
    expect(onExpire).not.toHaveBeenCalled();
});
