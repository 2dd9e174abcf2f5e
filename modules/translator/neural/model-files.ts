import type { Direction } from '~/modules/language';

/** Paths relative to the model directory. Both graphs read their initializers from `weights`, as ONNX external data. */
export interface ModelFiles {
    encoder: string;
    decoder: string;
    weights: string;
}

export const VOCABULARY_FILE = 'vocabulary.json';

export function getModelFiles(direction: Direction): ModelFiles {
    return { encoder: `${direction}.encoder.onnx`, decoder: `${direction}.decoder.onnx`, weights: `${direction}.weights.bin` };
}
