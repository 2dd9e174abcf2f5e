import { computeFramePowers } from '~/modules/speech/samples';
import { MODEL_SAMPLE_RATE } from './plan-segments';

/** The loudest frames may be a tap on the phone, so they do not determine the level. */
const IGNORED_FRAME_COUNT = 3;
const TARGET_RMS = 0.1;
const MAX_GAIN = 30;

/** Amplifies a quiet recording. iOS records without gain control, and Silero VAD misses parts of quiet speech. */
export function normalizeVolume(samples: Float32Array): Float32Array {
    const framePowers = computeFramePowers({ samples, sampleRate: MODEL_SAMPLE_RATE });
    const speechPower = framePowers.sort((first, second) => second - first)[IGNORED_FRAME_COUNT] ?? 1;
    const gain = Math.min(TARGET_RMS / Math.sqrt(speechPower), MAX_GAIN);
    return gain > 1 ? samples.map(sample => Math.max(-1, Math.min(1, sample * gain))) : samples;
}
