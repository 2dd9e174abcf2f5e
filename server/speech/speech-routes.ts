import type { FastifyError } from 'fastify';
import {
    MAX_RECORDING_SECONDS,
    synthesizeRequestSchema,
    transcribeQuerySchema,
    transcribeResponseSchema,
} from '~/modules/api/schemas/speech';
import type { Capability } from '../capability';
import { createDisconnectSignal } from '../http/disconnect-signal';
import type { HttpApp } from '../http/http-app';
import { HttpError } from '../http/http-error';
import { parseWav } from './recognition/parse-wav';
import type { SynthesisService, TranscriptionService } from './speech-services';

/** Enough for MAX_RECORDING_SECONDS of 16-bit stereo at 48 kHz. */
export const MAX_WAV_BYTES = 24_000_000;

function registerTranscribeRoute(scope: HttpApp, transcription: Capability<TranscriptionService>): void {
    // WAV has several media types, so the content decides whether a body is valid.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    scope.setErrorHandler((error: FastifyError) => {
        if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
            throw new HttpError(
                413,
                'too_large',
                `The WAV file is too large; the limits are ${MAX_WAV_BYTES / 1e6} MB and ${MAX_RECORDING_SECONDS} s`,
            );
        }
        throw error;
    });

    scope.post(
        '/speech/transcribe',
        {
            bodyLimit: MAX_WAV_BYTES,
            schema: { querystring: transcribeQuerySchema, response: { 200: transcribeResponseSchema } },
            // Refuses before the body is buffered.
            preParsing: async () => transcription.getService().assertCapacity(),
        },
        async (request, reply) => {
            const wav = parseWav((request.body as Buffer | undefined) ?? Buffer.alloc(0));
            return { text: await transcription.getService().runRequest({ wav, lang: request.query.lang }, createDisconnectSignal(reply)) };
        },
    );
}

export function registerSpeechRoutes(
    app: HttpApp,
    transcription: Capability<TranscriptionService>,
    synthesis: Capability<SynthesisService>,
): void {
    app.register(async scope => registerTranscribeRoute(scope, transcription));

    app.post('/speech/synthesize', { schema: { body: synthesizeRequestSchema } }, async (request, reply) => {
        const wav = await synthesis.getService().runRequest(request.body, createDisconnectSignal(reply));
        return reply.type('audio/wav').send(wav);
    });
}
