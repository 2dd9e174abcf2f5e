import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { encodeWav } from '~/modules/speech/encode-wav';
import { concatenateSamples } from '~/modules/speech/samples';
import { MAX_WAV_BYTES } from '~/server/speech/speech-routes';
import { describeRequiring, NEEDS_EVALUATION_DATA } from '~/test/support/shared-data';
import { createNoise, createSilence, readSpeechSamples, SAMPLE_RATE, SPEECH_CLIP_PATH } from '~/test/support/speech-clips';
import { STUB_TRANSCRIPTS } from '~/test/support/speech-models';
import { createSpeechServer, type SpeechServer } from './speech-server';

describeRequiring([NEEDS_EVALUATION_DATA], 'POST /speech/transcribe', () => {
    let server: SpeechServer;
    beforeAll(async () => void (server = await createSpeechServer()));
    afterAll(() => server.app.close());

    test.each(['en', 'nl'] as const)('runs Whisper in the requested language: %s', async lang => {
        const response = await server.transcribeSamples(readSpeechSamples(), lang);
        expect(response.json()).toEqual({ text: STUB_TRANSCRIPTS[lang] });
    });

    test.each([
        ['silence', createSilence(3)],
        ['faint noise', createNoise(3, 0.002)],
        ['loud noise', createNoise(3, 0.5)],
        ['mains hum', createSilence(3).map((_, index) => 0.2 * Math.sin((2 * Math.PI * 50 * index) / SAMPLE_RATE))],
        ['a tap', concatenateSamples([createSilence(1), createNoise(0.02, 0.9), createSilence(1)])],
        ['fewer samples than Whisper can take', createNoise(0.002, 0.5)],
    ])('returns empty text for %s', async (_, samples) => {
        expect((await server.transcribeSamples(samples)).json()).toEqual({ text: '' });
    });

    test('detects speech at 48 kHz', async () => {
        const speech = readSpeechSamples();
        const samples = Float32Array.from({ length: speech.length * 3 }, (_, index) => speech[Math.floor(index / 3)]);
        const response = await server.transcribeWav(encodeWav({ samples, sampleRate: 48_000 }));
        expect(response.json()).toEqual({ text: STUB_TRANSCRIPTS.en });
    });

    test('transcribes each utterance of a two-minute recording', async () => {
        const speech = readSpeechSamples();
        const samples = createSilence(120);
        const offsets = [0, 29 * SAMPLE_RATE, 70 * SAMPLE_RATE, samples.length - speech.length];
        offsets.forEach(offset => samples.set(speech, offset));
        const response = await server.transcribeSamples(samples);
        expect(response.json()).toEqual({ text: offsets.map(() => STUB_TRANSCRIPTS.en).join(' ') });
    });

    test('splits continuous speech into segments that fit the 30 s of Whisper', async () => {
        const samples = concatenateSamples(Array(45).fill(readSpeechSamples())).subarray(0, 120 * SAMPLE_RATE);
        const { text } = (await server.transcribeSamples(samples)).json();
        expect(text.match(/Good morning\./g).length).toBeGreaterThan(120 / 29.5);
    });

    test('accepts a WAV file with another media type', async () => {
        const headers = { 'content-type': 'application/octet-stream' };
        const response = await server.app.inject({
            method: 'POST',
            url: '/speech/transcribe?lang=en',
            headers,
            body: readFileSync(SPEECH_CLIP_PATH),
        });
        expect(response.json()).toEqual({ text: STUB_TRANSCRIPTS.en });
    });

    const encodeSilence = (seconds: number) => encodeWav({ samples: createSilence(seconds), sampleRate: SAMPLE_RATE });

    test.each([
        ['an empty body', () => Buffer.alloc(0), 400, 'empty_audio', 'empty'],
        ['a file without samples', () => encodeSilence(0), 400, 'empty_audio', 'no samples'],
        ['another file type', () => Buffer.from('OggS and more bytes'), 400, 'invalid_audio', 'not a valid WAV file'],
        ['a truncated file', () => encodeSilence(1).subarray(0, 1000), 400, 'invalid_audio', 'truncated'],
        ['more than two minutes', () => encodeSilence(121), 413, 'audio_too_long', 'the limit is 120 s'],
        ['an oversized body', () => Buffer.alloc(MAX_WAV_BYTES + 1), 413, 'too_large', '24 MB'],
    ])('refuses %s', async (_, createBody, expectedStatus, expectedCode, expectedMessage) => {
        const response = await server.transcribeWav(createBody());
        expect(response.statusCode).toBe(expectedStatus);
        expect(response.json().error).toEqual({ code: expectedCode, message: expect.stringContaining(expectedMessage) });
    });

    test('refuses an unknown language', async () => {
        expect((await server.transcribeSamples(readSpeechSamples(), 'de')).statusCode).toBe(400);
    });
});
