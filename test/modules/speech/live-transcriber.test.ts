import * as fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import type { Waveform } from '~/modules/device/audio';
import { LiveTranscriber, MAX_WINDOW_SECONDS } from '~/modules/speech/live-transcriber';
import { parseWav } from '~/server/speech/recognition/parse-wav';
import { createToneChunks } from '~/test/fakes/fake-audio';

function measureSeconds(wav: Uint8Array) {
    const { frameCount, sampleRate } = parseWav(Buffer.from(wav));
    return frameCount / sampleRate;
}

/** The transcript of each request is its duration in seconds. */
function setup() {
    const transcribeWav = vi.fn(async (wav: Uint8Array, _signal: AbortSignal) => String(measureSeconds(wav)));
    const onTranscript = vi.fn();
    const onError = vi.fn();
    const transcriber = new LiveTranscriber({ transcribeWav, onTranscript, onError });

    async function recordChunks(...chunkGroups: Waveform[][]) {
        for (const chunk of chunkGroups.flat()) {
            transcriber.addChunk(chunk);
            await setImmediate();
        }
    }

    function blockNextRequest() {
        transcribeWav.mockImplementationOnce((_wav, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
    }

    const getRequestSeconds = () => transcribeWav.mock.calls.map(([wav]) => measureSeconds(wav));
    return { transcriber, transcribeWav, onTranscript, onError, recordChunks, blockNextRequest, getRequestSeconds };
}

function sumSeconds(transcript: string) {
    return transcript.split(' ').reduce((sum, seconds) => sum + Number(seconds), 0);
}

test('refreshes the transcript once a second', async () => {
    const { recordChunks, onTranscript } = setup();
    await recordChunks(createToneChunks(3.5));
    expect(onTranscript.mock.calls).toEqual([['1'], ['2'], ['3']]);
});

test('sends no request while one is in flight', async () => {
    const { recordChunks, blockNextRequest, transcribeWav } = setup();
    blockNextRequest();
    await recordChunks(createToneChunks(5));
    expect(transcribeWav).toHaveBeenCalledTimes(1);
});

test('commits the audio up to the middle of a pause', async () => {
    const { recordChunks, transcriber } = setup();
    await recordChunks(createToneChunks(6), createToneChunks(0.3, 0), createToneChunks(3));
    expect(await transcriber.finish()).toBe('6.15 3.15');
});

test('bounds every request of two minutes without a pause', async () => {
    const { recordChunks, transcriber, getRequestSeconds } = setup();
    await recordChunks(createToneChunks(120));
    await transcriber.finish();
    expect(Math.max(...getRequestSeconds())).toBeLessThanOrEqual(MAX_WINDOW_SECONDS);
});

test('bounds every request of a backlog', async () => {
    const { recordChunks, blockNextRequest, transcriber, getRequestSeconds } = setup();
    blockNextRequest();
    await recordChunks(createToneChunks(50));
    await transcriber.finish();
    expect(Math.max(...getRequestSeconds())).toBeLessThanOrEqual(MAX_WINDOW_SECONDS);
});

test('the final transcript covers every sample once, whichever refreshes fail', async () => {
    const sound = fc.record({
        chunkCount: fc.integer({ min: 1, max: 120 }),
        amplitude: fc.constantFrom(0, 0.01, 0.3),
        hasFailure: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(sound, { minLength: 1, maxLength: 6 }), async sounds => {
        const { recordChunks, transcriber, transcribeWav } = setup();
        const transcribeSuccessfully = transcribeWav.getMockImplementation()!;
        for (const { chunkCount, amplitude, hasFailure } of sounds) {
            transcribeWav.mockImplementation(hasFailure ? () => Promise.reject(new Error('503')) : transcribeSuccessfully);
            await recordChunks(createToneChunks(chunkCount / 10, amplitude));
        }
        transcribeWav.mockImplementation(transcribeSuccessfully);
        const expectedSeconds = sounds.reduce((sum, { chunkCount }) => sum + chunkCount / 10, 0);
        expect(sumSeconds(await transcriber.finish())).toBeCloseTo(expectedSeconds, 6);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('finish cancels a preview without reporting an error', async () => {
    const { recordChunks, blockNextRequest, transcriber, onError } = setup();
    blockNextRequest();
    await recordChunks(createToneChunks(1.5));
    expect(await transcriber.finish()).toBe('1.5');
    expect(onError).not.toHaveBeenCalled();
});

test('finish sends nothing for an empty recording', async () => {
    const { transcriber, transcribeWav } = setup();
    expect(await transcriber.finish()).toBe('');
    expect(transcribeWav).not.toHaveBeenCalled();
});

test('cancel aborts the request in flight', async () => {
    const { recordChunks, blockNextRequest, transcriber, transcribeWav } = setup();
    blockNextRequest();
    await recordChunks(createToneChunks(1));
    transcriber.cancel();
    expect(transcribeWav.mock.calls[0][1].aborted).toBe(true);
});

test('declares the sample rate that the microphone delivered', async () => {
    const { recordChunks, transcriber } = setup();
    await recordChunks([{ samples: new Float32Array(22_050), sampleRate: 44_100 }]);
    expect(await transcriber.finish()).toBe('0.5');
});
