import { readFileSync } from 'node:fs';
import path from 'node:path';
import { decodeWav, parseWav } from '~/server/speech/recognition/parse-wav';
import { EVALUATION_DIRECTORY } from './test-paths';

export const SAMPLE_RATE = 16_000;

/** Three seconds of read English at SAMPLE_RATE. */
export const SPEECH_CLIP_PATH = path.join(EVALUATION_DIRECTORY, 'speech/en/sense_and_sensibility_01_austen_64kb-0880.wav');

export function readSpeechSamples() {
    return decodeWav(parseWav(readFileSync(SPEECH_CLIP_PATH))).samples;
}

export function createSilence(seconds: number) {
    return new Float32Array(Math.round(seconds * SAMPLE_RATE));
}

/** Returns the same white noise on every call. */
export function createNoise(seconds: number, amplitude: number) {
    let state = 1;
    return createSilence(seconds).map(() => {
        state = (state * 48_271) % 0x7fffffff;
        return amplitude * (state / 0x40000000 - 1);
    });
}
