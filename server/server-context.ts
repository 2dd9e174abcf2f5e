import type { FastifyBaseLogger } from 'fastify';
import { setMaxListeners } from 'node:events';
import type { Config } from './config';
import type { HttpApp } from './http/http-app';

export interface ServerContext {
    config: Config;
    logger: FastifyBaseLogger;
    /** Aborts when the server has closed, after the last response: downloads stop, and threads and child processes end. */
    shutdownSignal: AbortSignal;
}

export function createServerContext(app: HttpApp, config: Config): ServerContext {
    const shutdown = new AbortController();
    setMaxListeners(0, shutdown.signal);
    app.addHook('onClose', async () => shutdown.abort());
    return { config, logger: app.log, shutdownSignal: shutdown.signal };
}
