import type { FastifyReply } from 'fastify';

/** Returns a signal that aborts when the connection closes before the response is complete. */
export function createDisconnectSignal(reply: FastifyReply): AbortSignal {
    const controller = new AbortController();
    reply.raw.once('close', () => {
        if (!reply.raw.writableFinished) {
            controller.abort();
        }
    });
    return controller.signal;
}
