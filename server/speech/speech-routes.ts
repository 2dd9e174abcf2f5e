import {
    MAX_RECORDING_SECONDS,
    synthesizeRequestSchema,
    transcribeQuerySchema,
    transcribeResponseSchema,
} from '~/modules/api/schemas/speech';
import type { Capability } from '../capability';
import { acceptUploads } from '../http/accept-uploads';
import { createDisconnectSignal } from '../http/disconnect-signal';
import type { HttpApp } from '../http/http-app';
import { parseWav } from './recognition/parse-wav';
import type { SynthesisService, TranscriptionService } from './speech-services';

/** Enough for MAX_RECORDING_SECONDS of 16-bit stereo at 48 kHz. */
export const MAX_WAV_BYTES = 24_000_000;

function registerTranscribeRoute(scope: HttpApp, transcription: Capability<TranscriptionService>): void {
    acceptUploads(scope, {
        maxBytes: MAX_WAV_BYTES,
        message: `The WAV file is too large; the limits are ${MAX_WAV_BYTES / 1e6} MB and ${MAX_RECORDING_SECONDS} s`,
    });

    scope.post(
        '/speech/transcribe',
        {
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
