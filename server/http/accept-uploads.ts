import type { FastifyError } from 'fastify';
import { finished } from 'node:stream';
import type { HttpApp } from './http-app';
import { createOverloadError, HttpError } from './http-error';

/** The total size of the bodies that one scope receives, queues and processes at a time. */
export const MAX_RESERVED_BYTES = 100_000_000;

export interface UploadLimit {
    maxBytes: number;
    /** The message of the 413 for a body past `maxBytes`. */
    message: string;
}

/**
 * Gives the routes of `scope` their body as a Buffer, whatever its Content-Type. Each request reserves its Content-Length, or `maxBytes`
 * without one, and gets a 503 before its body is buffered when the reservations would exceed MAX_RESERVED_BYTES.
 */
export function acceptUploads(scope: HttpApp, { maxBytes, message }: UploadLimit): void {
    let reservedBytes = 0;

    scope.addHook('preParsing', async (request, reply) => {
        const byteCount = Math.min(Number(request.headers['content-length'] ?? maxBytes), maxBytes);
        if (reservedBytes + byteCount > MAX_RESERVED_BYTES) {
            throw createOverloadError('upload');
        }
        reservedBytes += byteCount;
        finished(reply.raw, () => (reservedBytes -= byteCount));
    });

    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: maxBytes }, (_request, body, done) => done(null, body));
    scope.setErrorHandler((error: FastifyError) => {
        throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? new HttpError(413, 'too_large', message) : error;
    });
}
