import type { TranslateRequest, TranslateResponse } from './schemas/translate';
import { hasErrorCode, ServiceError } from './service-error';
import type { TranslateOptions, TranslationService } from './translation-service';

/** How long a translation waits for a health check, after the backend has failed to answer. */
export const HEALTH_CHECK_WAIT_MS = 1000;

function isUnanswered(error: unknown): boolean {
    return hasErrorCode(error, 'timeout', 'network');
}

/**
 * Returns `service.translate` with one retry that skips the LLM, and with a circuit breaker for a backend that does not answer. A timeout
 * is not retried while `isPackInstalled`, because the pack answers sooner than a second timeout.
 */
export function createOnlineTranslator(service: TranslationService, isPackInstalled: () => boolean): TranslationService['translate'] {
    let isCircuitOpen = false;

    /** A health check that outlasts the wait keeps running, so a backend that answers slowly still closes the circuit. */
    function waitForHealthCheck(): Promise<void> {
        return new Promise(resolve => {
            const timer = setTimeout(resolve, HEALTH_CHECK_WAIT_MS);
            function finishCheck(error?: unknown): void {
                if (!isUnanswered(error)) {
                    isCircuitOpen = false;
                }
                clearTimeout(timer);
                resolve();
            }
            service.checkHealth().then(() => finishCheck(), finishCheck);
        });
    }

    async function sendAttempt(request: TranslateRequest, options?: TranslateOptions): Promise<TranslateResponse> {
        try {
            const response = await service.translate(request, options);
            isCircuitOpen = false;
            return response;
        } catch (error) {
            isCircuitOpen ||= isUnanswered(error);
            throw error;
        }
    }

    return async (request, options) => {
        if (isCircuitOpen) {
            await waitForHealthCheck();
        }
        if (isCircuitOpen) {
            throw new ServiceError('network', `The backend did not answer a health check within ${HEALTH_CHECK_WAIT_MS} ms`);
        }
        try {
            return await sendAttempt(request, options);
        } catch (error) {
            if (hasErrorCode(error, 'cancelled', 'preparing') || (hasErrorCode(error, 'timeout') && isPackInstalled())) {
                throw error;
            }
            return sendAttempt({ ...request, skipLlm: true }, options);
        }
    };
}
