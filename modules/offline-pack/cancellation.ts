import { ServiceError } from '~/modules/api/service-error';

export function throwIfAborted(signal: AbortSignal | undefined): void {
    if (signal?.aborted) {
        throw new ServiceError('cancelled', 'The operation was cancelled');
    }
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
    return new Promise(resolve => {
        function stopWaiting(): void {
            clearTimeout(timer);
            signal.removeEventListener('abort', stopWaiting);
            resolve();
        }
        const timer = setTimeout(stopWaiting, signal.aborted ? 0 : durationMs);
        signal.addEventListener('abort', stopWaiting);
    });
}
