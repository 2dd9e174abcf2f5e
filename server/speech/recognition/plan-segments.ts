import { findQuietestPause } from '~/modules/speech/samples';

export const MODEL_SAMPLE_RATE = 16_000;

/** sherpa-onnx drops audio past 29.5 s, and fast Dutch can reach Whisper's limit of output tokens before that. */
export const MAX_SEGMENT_LENGTH = 20 * MODEL_SAMPLE_RATE;
/** Neither part of a split in continuous speech is shorter than this. */
const MIN_SPLIT_SECONDS = 5;
/** The detector reports quiet consonants at the start and end of speech as silence. */
const PADDING_LENGTH = 0.5 * MODEL_SAMPLE_RATE;
/** Whisper invents words in long silences, so a longer gap between padded ranges is left out. */
const MAX_GAP_LENGTH = MODEL_SAMPLE_RATE;

/** Sample indices at MODEL_SAMPLE_RATE. `end` is exclusive. */
export interface SampleRange {
    start: number;
    end: number;
}

function mergeRanges(ranges: SampleRange[]): SampleRange[] {
    const merged: SampleRange[] = [];
    for (const range of ranges) {
        const previous = merged.at(-1);
        if (previous && range.start - previous.end <= MAX_GAP_LENGTH) {
            previous.end = range.end;
        } else {
            merged.push({ ...range });
        }
    }
    return merged;
}

function splitAtPauses({ start, end }: SampleRange, samples: Float32Array): SampleRange[] {
    if (end - start <= MAX_SEGMENT_LENGTH) {
        return [{ start, end }];
    }
    const searchEnd = Math.min(start + MAX_SEGMENT_LENGTH, end - MIN_SPLIT_SECONDS * MODEL_SAMPLE_RATE);
    const pause = findQuietestPause({ samples: samples.subarray(start, searchEnd), sampleRate: MODEL_SAMPLE_RATE }, MIN_SPLIT_SECONDS);
    const splitIndex = start + pause.sampleIndex;
    return [{ start, end: splitIndex }, ...splitAtPauses({ start: splitIndex, end }, samples)];
}

/** Returns the ranges that Whisper transcribes one by one. They cover `speechRanges`, do not overlap, and fit MAX_SEGMENT_LENGTH. */
export function planSegments(speechRanges: SampleRange[], samples: Float32Array): SampleRange[] {
    const paddedRanges = speechRanges.map(({ start, end }) => ({
        start: Math.max(start - PADDING_LENGTH, 0),
        end: Math.min(end + PADDING_LENGTH, samples.length),
    }));
    return mergeRanges(paddedRanges).flatMap(range => splitAtPauses(range, samples));
}
