import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { parseResponseBody } from './response-body';
import { errorResponseSchema } from './schemas/error';
import { ServiceError } from './service-error';

/** The longest time without any data. The `timeout` of axios limits the whole request, and would end a stream that makes progress. */
export const IDLE_TIMEOUT_MS = 15_000;

interface ResponseBodies {
    text: string;
    arraybuffer: ArrayBuffer;
}

export interface RequestConfig extends Omit<AxiosRequestConfig, 'responseType'> {
    signal?: AbortSignal;
}

function createResponseError({ data, status }: AxiosResponse<string | ArrayBuffer>): ServiceError {
    const text = typeof data === 'string' ? data : new TextDecoder().decode(data);
    const { error } = parseResponseBody(text, errorResponseSchema, status);
    return new ServiceError(error.code, error.message, status);
}

async function receiveResponse(client: AxiosInstance, config: RequestConfig, responseType: keyof ResponseBodies): Promise<AxiosResponse> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function restartIdleTimer(): void {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    }

    if (config.signal?.aborted) {
        abortRequest();
    }
    config.signal?.addEventListener('abort', abortRequest);
    restartIdleTimer();
    try {
        return await client.request({
            ...config,
            responseType,
            signal: controller.signal,
            validateStatus: () => true,
            onUploadProgress: restartIdleTimer,
            onDownloadProgress: progress => {
                restartIdleTimer();
                config.onDownloadProgress?.(progress);
            },
        });
    } catch (error) {
        if (config.signal?.aborted) {
            throw new ServiceError('cancelled', `The request to ${config.url} was cancelled`);
        }
        if (controller.signal.aborted) {
            throw new ServiceError('timeout', `The request to ${config.url} transferred no data for ${IDLE_TIMEOUT_MS} ms`);
        }
        throw new ServiceError('network', `The request to ${config.url} failed: ${String(error)}`);
    } finally {
        clearTimeout(idleTimer);
        config.signal?.removeEventListener('abort', abortRequest);
    }
}

/** Returns the body of a successful response. Every failure rejects with a ServiceError. */
export async function sendRequest<Type extends keyof ResponseBodies>(
    client: AxiosInstance,
    config: RequestConfig,
    responseType: Type,
): Promise<ResponseBodies[Type]> {
    const response = await receiveResponse(client, config, responseType);
    if (response.status >= 300) {
        throw createResponseError(response);
    }
    return response.data;
}
