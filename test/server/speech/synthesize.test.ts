import { afterAll, beforeAll, expect, test } from 'vitest';
import { parseWav } from '~/server/speech/recognition/parse-wav';
import { describeRequiring, NEEDS_EVALUATION_DATA } from '~/test/support/shared-data';
import { STUB_TRANSCRIPTS } from '~/test/support/speech-models';
import { createSpeechServer, type SpeechServer } from './speech-server';

const SENTENCE = 'Good morning, could you tell me where the station is? ';

describeRequiring([NEEDS_EVALUATION_DATA], 'POST /speech/synthesize', () => {
    let server: SpeechServer;
    beforeAll(async () => void (server = await createSpeechServer()));
    afterAll(() => server.app.close());

    async function measureSeconds(text: string, fields = {}) {
        const { frameCount, sampleRate } = parseWav((await server.synthesizeText(text, fields)).rawPayload);
        return frameCount / sampleRate;
    }

    test('answers with the WAV media type', async () => {
        expect((await server.synthesizeText('Hello.')).headers['content-type']).toBe('audio/wav');
    });

    test.each([
        ['en', SENTENCE],
        ['nl', 'Goedemorgen, waar is het station?'],
    ] as const)('returns audio in which Silero VAD detects speech: %s', async (lang, text) => {
        const wav = (await server.synthesizeText(text, { lang })).rawPayload;
        expect((await server.transcribeWav(wav, lang)).json()).toEqual({ text: STUB_TRANSCRIPTS[lang] });
    });

    // The voice draws its phoneme durations at random, so these two tests sum over several sentences.
    test('rate 0.5 lengthens the audio', async () => {
        const text = SENTENCE.repeat(4);
        expect(await measureSeconds(text, { rate: 0.5 })).toBeGreaterThan(1.15 * (await measureSeconds(text)));
    });

    test('rate 1.5 shortens the audio', async () => {
        const text = SENTENCE.repeat(4);
        expect(await measureSeconds(text, { rate: 1.5 })).toBeLessThan(0.95 * (await measureSeconds(text)));
    });

    test('speaks all of a long sentence without punctuation', async () => {
        const phrase = 'the train to the station leaves in the morning and ';
        expect(await measureSeconds(phrase.repeat(20))).toBeGreaterThan(12 * (await measureSeconds(phrase)));
    });

    test('speaks the text after a null character', async () => {
        expect(await measureSeconds(`A\u0000${SENTENCE}`)).toBeGreaterThan(1.5);
    });

    test('speaks a long sequence of dotted letters, which crashes eSpeak NG as it is', async () => {
        expect((await server.synthesizeText('a.'.repeat(120))).statusCode).toBe(200);
    });

    test.each(['...', '😀', '—'])('returns a short pause for the wordless text %s', async text => {
        expect(await measureSeconds(text)).toBe(0.2);
    });

    test.each([
        ['blank text', '  ', {}],
        ['more than 5,000 characters', 'a'.repeat(5001), {}],
        ['an unknown language', 'Hallo', { lang: 'de' }],
        ['a rate below 0.5', 'Hello', { rate: 0.4 }],
        ['a rate above 1.5', 'Hello', { rate: 1.6 }],
    ])('refuses %s', async (_, text, fields) => {
        expect((await server.synthesizeText(text, fields)).statusCode).toBe(400);
    });
});
