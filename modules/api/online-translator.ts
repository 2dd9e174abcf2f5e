import { hasErrorCode, ServiceError } from './service-error';
import type { TranslationService } from './translation-service';

/** How long a translation waits for a health check, after the backend has failed to answer. */
export const HEALTH_CHECK_WAIT_MS = 1000;

function isUnanswered(error: unknown): boolean {
    return hasErrorCode(error, 'timeout', 'network');
}

/** Returns `service.translate` with one retry that skips the LLM, and with a circuit breaker for a backend that does not answer. */
export function createOnlineTranslator(service: TranslationService): TranslationService['translate'] {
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

    const translateWithRetry: TranslationService['translate'] = async (request, options) => {
        try {
            return await service.translate(request, options);
        } catch (error) {
            if (hasErrorCode(error, 'cancelled', 'preparing')) {
                throw error;
            }
            // Set before the retry, which the next keystroke may cancel.
            isCircuitOpen = isUnanswered(error);
            return service.translate({ ...request, skipLlm: true }, options);
        }
    };

    return async (request, options) => {
        if (isCircuitOpen) {
            await waitForHealthCheck();
        }
        if (isCircuitOpen) {
            throw new ServiceError('network', `The backend did not answer a health check within ${HEALTH_CHECK_WAIT_MS} ms`);
        }
        const response = await translateWithRetry(request, options);
        isCircuitOpen = false;
        return response;
    };
}
