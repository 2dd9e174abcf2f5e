import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Config } from '../config';
import { sendError } from './error-handler';
import { HttpError } from './http-error';

export type HttpApp = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

const REQUEST_TIMEOUT_MS = 120_000;

/** Creates a Fastify instance with validation, CORS, rate limiting and the error format, and without routes. */
export async function createHttpApp(config: Config): Promise<HttpApp> {
    const app = Fastify({
        logger: { level: config.LOG_LEVEL },
        // A request log would contain the query string of /dictionary.
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy: config.TRUSTED_PROXIES ?? false,
        requestTimeout: REQUEST_TIMEOUT_MS,
        frameworkErrors: sendError,
    }).withTypeProvider<ZodTypeProvider>();

    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(sendError);
    app.setNotFoundHandler(request => {
        throw new HttpError(404, 'not_found', `No ${request.method} route has this path`);
    });
    // A phone's HTTP cache would otherwise keep looked-up words, and a second copy of the offline pack, on its disk.
    app.addHook('onRequest', async (_request, reply) => {
        reply.header('cache-control', 'no-store');
    });
    // During shutdown, a keep-alive connection would otherwise stay open after its last response.
    app.addHook('onResponse', async () => {
        if (!app.server.listening) {
            app.server.closeIdleConnections();
        }
    });
    await app.register(cors, { exposedHeaders: ['retry-after', 'content-range', 'etag'], maxAge: 86_400 });
    await app.register(rateLimit, { max: config.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });
    return app;
}
