import type { z } from 'zod';
import { ServiceError } from './service-error';

/** Throws a ServiceError with the code `invalid_response` when `text` is not JSON that matches `schema`. */
export function parseResponseBody<Body>(text: string, schema: z.ZodType<Body>, status?: number): Body {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        throw new ServiceError('invalid_response', 'The response body does not have the expected format', status);
    }
}
