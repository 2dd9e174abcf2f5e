import type { FastifyReply } from 'fastify';
import { PassThrough } from 'node:stream';
import { NDJSON_MEDIA_TYPE, translateRequestSchema, type TranslateRequest, type TranslateResponse } from '~/modules/api/schemas/translate';
import { createDisconnectSignal } from '../http/disconnect-signal';
import { convertToHttpError, formatError } from '../http/error-handler';
import type { HttpApp } from '../http/http-app';
import { collectLines, joinResults, type TranslationEngine } from './translation-engine';

async function sendWholeResult(engine: TranslationEngine, request: TranslateRequest, reply: FastifyReply): Promise<FastifyReply> {
    const lines = await collectLines(engine, request, createDisconnectSignal(reply));
    const fallbackLine = lines.find(line => line.engine !== 'llm');
    const response: TranslateResponse = { result: joinResults(lines), engine: fallbackLine?.engine ?? 'llm' };
    return reply.send(response);
}

/** The response starts with the first segment. An earlier error gets its HTTP status, and a later one becomes the last line. */
async function sendSegmentStream(engine: TranslationEngine, request: TranslateRequest, reply: FastifyReply): Promise<FastifyReply> {
    const stream = new PassThrough();
    let hasStarted = false;
    try {
        await engine(request, createDisconnectSignal(reply), line => {
            stream.write(`${JSON.stringify(line)}\n`);
            if (!hasStarted) {
                hasStarted = true;
                reply.type(`${NDJSON_MEDIA_TYPE}; charset=utf-8`).send(stream);
            }
        });
    } catch (error) {
        if (!hasStarted) {
            throw error;
        }
        stream.write(`${JSON.stringify(formatError(convertToHttpError(error as Error, reply.log)))}\n`);
    }
    stream.end();
    return reply;
}

export function registerTranslateRoutes(app: HttpApp, engine: TranslationEngine): void {
    app.post('/translate', { schema: { body: translateRequestSchema } }, ({ body, headers }, reply) =>
        headers.accept?.includes(NDJSON_MEDIA_TYPE) ? sendSegmentStream(engine, body, reply) : sendWholeResult(engine, body, reply),
    );
}
