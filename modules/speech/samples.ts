import type { Waveform } from '~/modules/device/audio';

const FRAME_SECONDS = 0.05;
/** 300 ms: longer than the closure of a plosive, so that a pause is not found inside a word. */
const PAUSE_FRAME_COUNT = 6;

export function concatenateSamples(parts: Float32Array[]): Float32Array {
    const samples = new Float32Array(parts.reduce((sampleCount, part) => sampleCount + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        samples.set(part, offset);
        offset += part.length;
    }
    return samples;
}

/** Returns the mean square of `samples`. */
export function computePower(samples: Float32Array): number {
    let sum = 0;
    for (let index = 0; index < samples.length; index++) {
        sum += samples[index] * samples[index];
    }
    return sum / Math.max(samples.length, 1);
}

/** Returns the power of each whole frame of 50 ms. */
export function computeFramePowers({ samples, sampleRate }: Waveform): number[] {
    const frameLength = FRAME_SECONDS * sampleRate;
    return Array.from({ length: Math.floor(samples.length / frameLength) }, (_, frame) =>
        computePower(samples.subarray(Math.round(frame * frameLength), Math.round((frame + 1) * frameLength))),
    );
}

function computeMean(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

interface Pause {
    /** The sample in the middle of the pause. */
    sampleIndex: number;
    /** The power of the pause divided by that of the whole waveform. */
    relativePower: number;
}

/** Returns the quietest 300 ms after `minSeconds`; of equally quiet ones, the last. `waveform` must extend 300 ms past `minSeconds`. */
export function findQuietestPause(waveform: Waveform, minSeconds: number): Pause {
    const framePowers = computeFramePowers(waveform);
    let quietest = { frame: 0, power: Infinity };
    for (let frame = Math.round(minSeconds / FRAME_SECONDS); frame + PAUSE_FRAME_COUNT <= framePowers.length; frame++) {
        const power = computeMean(framePowers.slice(frame, frame + PAUSE_FRAME_COUNT));
        if (power <= quietest.power) {
            quietest = { frame, power };
        }
    }
    return {
        sampleIndex: Math.round((quietest.frame + PAUSE_FRAME_COUNT / 2) * FRAME_SECONDS * waveform.sampleRate),
        relativePower: quietest.power === 0 ? 0 : quietest.power / computeMean(framePowers),
    };
}
