import { useEffect, useState } from 'react';

type LoadValue<T> = (signal: AbortSignal) => Promise<T>;

/**
 * Returns the result of `loadValue`, which must be memoized and must not reject. A new `loadValue` aborts the previous one, whose last
 * result stays in `value` while `isLoading` is true.
 */
export function useAsyncValue<T>(loadValue: LoadValue<T>): { value: T | undefined; isLoading: boolean } {
    const [loaded, setLoaded] = useState<{ value: T; loadValue: LoadValue<T> }>();

    useEffect(() => {
        const controller = new AbortController();
        void loadValue(controller.signal).then(value => {
            if (!controller.signal.aborted) {
                setLoaded({ value, loadValue });
            }
        });
        return () => controller.abort();
    }, [loadValue]);

    return { value: loaded?.value, isLoading: loaded?.loadValue !== loadValue };
}
