import * as fc from 'fast-check';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { concatenateSamples } from '~/modules/speech/samples';
import { joinTranscripts } from '~/server/speech/recognition/join-transcripts';
import { normalizeVolume } from '~/server/speech/recognition/normalize-volume';
import { MAX_SEGMENT_LENGTH, planSegments } from '~/server/speech/recognition/plan-segments';
import { loadSpeechDetector } from '~/server/speech/recognition/speech-detector';
import { describeRequiring, EVALUATION_DIRECTORY, NEEDS_EVALUATION_DATA } from '~/test/support/shared-data';
import { createNoise, createSilence, readSpeechSamples, SAMPLE_RATE } from '~/test/support/speech-clips';

const createRange = (startSeconds: number, endSeconds: number) => ({
    start: Math.round(startSeconds * SAMPLE_RATE),
    end: Math.round(endSeconds * SAMPLE_RATE),
});

describe('planSegments', () => {
    const samples = createNoise(120, 0.3);
    /** Ordered, disjoint ranges within two minutes. */
    const speechRanges = fc.uniqueArray(fc.nat(1200), { minLength: 2, maxLength: 16 }).map(tenths => {
        const boundaries = tenths.sort((first, second) => first - second).map(tenth => tenth / 10);
        return boundaries.flatMap((end, index) => (index % 2 === 1 ? [createRange(boundaries[index - 1], end)] : []));
    });

    test('keeps speech around a short pause in one segment', () => {
        expect(planSegments([createRange(1, 3), createRange(4, 6)], samples)).toEqual([createRange(0.5, 6.5)]);
    });

    test('leaves out a long silence', () => {
        expect(planSegments([createRange(1, 3), createRange(9, 10)], samples)).toEqual([createRange(0.5, 3.5), createRange(8.5, 10.5)]);
    });

    test('splits long speech at its pause', () => {
        const speech = concatenateSamples([createNoise(14, 0.3), createSilence(0.3), createNoise(15.7, 0.3)]);
        expect(planSegments([createRange(0, 30)], speech)).toEqual([createRange(0, 14.15), createRange(14.15, 30)]);
    });

    test('puts every sample of speech in exactly one segment', () => {
        const property = fc.property(speechRanges, ranges => {
            const segments = planSegments(ranges, samples);
            for (const { start, end } of ranges) {
                const overlaps = segments.map(segment => Math.max(0, Math.min(end, segment.end) - Math.max(start, segment.start)));
                expect(overlaps.reduce((sum, overlap) => sum + overlap)).toBe(end - start);
            }
        });
        fc.assert(property, { seed: 1 });
    });

    test('gives every segment a length that sherpa-onnx can decode', () => {
        const property = fc.property(speechRanges, ranges => {
            const lengths = planSegments(ranges, samples).map(({ start, end }) => end - start);
            expect(lengths.filter(length => length < 80 || length > MAX_SEGMENT_LENGTH)).toEqual([]);
        });
        fc.assert(property, { seed: 1 });
    });
});

describeRequiring([NEEDS_EVALUATION_DATA], 'normalizeVolume', () => {
    test('lets Silero VAD find as much of very quiet speech after a tap as of loud speech', () => {
        const detectSpeech = loadSpeechDetector(path.join(EVALUATION_DIRECTORY, 'speech-models/silero_vad.onnx'));
        const countSpeechSamples = (gain: number) => {
            const samples = concatenateSamples([
                createNoise(0.02, 0.9),
                createSilence(1),
                readSpeechSamples().map(sample => sample * gain),
            ]);
            return detectSpeech(normalizeVolume(samples)).reduce((sum, { start, end }) => sum + end - start, 0);
        };
        expect(countSpeechSamples(0.005)).toBeGreaterThan(0.95 * countSpeechSamples(1));
    });
});

describe('joinTranscripts', () => {
    test('joins segments with one space', () => {
        expect(joinTranscripts([' Good morning.', '', ' How are you? '])).toBe('Good morning. How are you?');
    });

    test.each([' [BLANK_AUDIO]', '(muziek)', '*gelach*', '♪ ♪', ' ...', '[Music].'])('drops the sound description %s', transcript => {
        expect(joinTranscripts([transcript])).toBe('');
    });

    test('keeps the words around a sound description', () => {
        expect(joinTranscripts(['Two coffees, [coughs] please.'])).toBe('Two coffees, please.');
    });

    test('keeps the words between two censored words', () => {
        expect(joinTranscripts(['The d*** train is f***ing late.'])).toBe('The d*** train is f***ing late.');
    });
});
