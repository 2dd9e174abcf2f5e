import { create, type AxiosProgressEvent, type InternalAxiosRequestConfig } from 'axios';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { sendRequest } from '~/modules/api/send-request';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Sends a request through an adapter that never responds. */
async function startRequest(signal?: AbortSignal) {
    const adapter = vi.fn(
        (config: InternalAxiosRequestConfig) => new Promise<never>((_, reject) => config.signal!.addEventListener!('abort', reject)),
    );
    const onError = vi.fn();
    sendRequest(create({ adapter }), { url: '/translate', signal }, 'text').catch(error => onError(error.code));
    await vi.advanceTimersByTimeAsync(0);
    return { config: adapter.mock.calls[0]?.[0], onError };
}

test('times out after 15 s without data', async () => {
    const { onError } = await startRequest();

    await vi.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith('timeout');
});

test.each(['onDownloadProgress', 'onUploadProgress'] as const)('%s restarts the timeout', async listenerName => {
    const { config, onError } = await startRequest();

    await vi.advanceTimersByTimeAsync(14_000);
    config[listenerName]!({} as AxiosProgressEvent);
    await vi.advanceTimersByTimeAsync(14_000);

    expect(onError).not.toHaveBeenCalled();
});

test('an abort is a cancellation and not a timeout', async () => {
    const controller = new AbortController();
    const { onError } = await startRequest(controller.signal);

    controller.abort();
    await vi.advanceTimersByTimeAsync(0);

    expect(onError).toHaveBeenCalledWith('cancelled');
});

test('sends nothing when the signal is already aborted', async () => {
    const { config, onError } = await startRequest(AbortSignal.abort());

    expect(config).toBeUndefined();
    expect(onError).toHaveBeenCalledWith('cancelled');
});
