import { execFileSync } from 'node:child_process';
import { encodeWav } from '~/modules/speech/encode-wav';
import { Capability } from '~/server/capability';
import { registerSpeechRoutes } from '~/server/speech/speech-routes';
import { prepareSynthesis, prepareTranscription } from '~/server/speech/speech-services';
import { SAMPLE_RATE } from '~/test/support/speech-clips';
import { assembleSpeechMirror } from '~/test/support/speech-models';
import { createTestContext } from '~/test/support/test-context';

/** Returns a backend with only the speech routes, on the test models, once both capabilities have settled. */
export async function createSpeechServer(environment: Record<string, string> = {}) {
    const { mirrorDirectory, resources } = await assembleSpeechMirror();
    const { app, context } = await createTestContext({ RESOURCE_MIRROR: mirrorDirectory, ...environment });
    const transcription = new Capability('transcription', prepareTranscription(context, resources), app.log);
    const synthesis = new Capability('synthesis', prepareSynthesis(context, resources), app.log);
    registerSpeechRoutes(app, transcription, synthesis);
    await Promise.all([transcription.settled, synthesis.settled]);

    const transcribeWav = (wav: Uint8Array, lang = 'en') =>
        app.inject({
            method: 'POST',
            url: `/speech/transcribe?lang=${lang}`,
            headers: { 'content-type': 'audio/wav' },
            body: Buffer.from(wav),
        });
    const transcribeSamples = (samples: Float32Array, lang = 'en') => transcribeWav(encodeWav({ samples, sampleRate: SAMPLE_RATE }), lang);
    const synthesizeText = (text: string, fields = {}) =>
        app.inject({ method: 'POST', url: '/speech/synthesize', body: { text, lang: 'en', ...fields } });

    return { app, transcription, synthesis, transcribeWav, transcribeSamples, synthesizeText };
}

export type SpeechServer = Awaited<ReturnType<typeof createSpeechServer>>;

/** Returns the id of the child of this process that runs `scriptName`. */
export function findChildProcessId(scriptName: string) {
    const rows = execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8' }).split('\n');
    const child = rows
        .map(row => row.trim().split(/\s+/))
        .find(columns => Number(columns[1]) === process.pid && columns.at(-1)?.endsWith(scriptName));
    return child && Number(child[0]);
}
