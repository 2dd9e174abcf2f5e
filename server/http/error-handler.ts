import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorResponse } from '~/modules/api/schemas/error';
import { HttpError } from './http-error';

const RETRY_AFTER_SECONDS = 1;
const CLIENT_ERROR_CODES: Record<number, string> = { 413: 'too_large', 415: 'unsupported_media_type', 429: 'rate_limited' };

/** Logs the type and stack frames of `error`. Its message is omitted, because a library may quote user text there. */
export function logUnexpectedError(error: Error, logger: FastifyBaseLogger): void {
    const frames = error.stack?.replace(error.message, '');
    logger.error({ errorType: error.name, frames }, 'Unexpected error');
}

export function convertToHttpError(error: Error & Partial<FastifyError>, logger: FastifyBaseLogger): HttpError {
    if (error instanceof HttpError) {
        return error;
    }
    if (error.name === 'AbortError') {
        return new HttpError(499, 'cancelled', 'The client closed the connection');
    }
    if (error.statusCode !== undefined && error.statusCode < 500) {
        return new HttpError(error.statusCode, CLIENT_ERROR_CODES[error.statusCode] ?? 'invalid_request', error.message);
    }
    logUnexpectedError(error, logger);
    return new HttpError(500, 'internal', 'Internal server error');
}

export function formatError({ code, message }: HttpError): ErrorResponse {
    return { error: { code, message } };
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
    const httpError = convertToHttpError(error, request.log);
    if (httpError.statusCode === 503) {
        reply.header('retry-after', RETRY_AFTER_SECONDS);
    }
    reply.status(httpError.statusCode).type('application/json').send(formatError(httpError));
}
