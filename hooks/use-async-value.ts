import { useEffect, useState } from 'react';

type LoadValue<T> = (signal: AbortSignal) => Promise<T>;

interface AsyncValue<T> {
    value: T | undefined;
    isLoading: boolean;
    reloadValue(): void;
}

/**
 * Returns the result of `loadValue`, which must be memoized and must not reject. A new `loadValue` aborts the previous one, whose last
 * result stays in `value` while `isLoading` is true.
 */
export function useAsyncValue<T>(loadValue: LoadValue<T>): AsyncValue<T> {
    const [attempt, setAttempt] = useState(0);
    const [loaded, setLoaded] = useState<{ value: T; loadValue: LoadValue<T>; attempt: number }>();

    useEffect(() => {
        const controller = new AbortController();
        void loadValue(controller.signal).then(value => {
            if (!controller.signal.aborted) {
                setLoaded({ value, loadValue, attempt });
            }
        });
        return () => controller.abort();
    }, [loadValue, attempt]);

    return {
        value: loaded?.value,
        isLoading: loaded?.loadValue !== loadValue || loaded.attempt !== attempt,
        reloadValue: () => setAttempt(attempt + 1),
    };
}
