import type { InferenceSession } from 'onnxruntime-common';
import type { Direction } from '~/modules/language';
import { getModelFiles } from './model-files';
import { createTokenizer, type Tokenizer } from './tokenizer';

export interface ModelSession {
    run(feeds: InferenceSession.FeedsType): Promise<InferenceSession.ReturnType>;
    release(): Promise<void>;
}

/** Opens the files of the model directory on one platform's ONNX Runtime. */
export interface ModelLoader {
    createSession(graphFile: string, weightsFile: string): Promise<ModelSession>;
    readVocabulary(): Promise<string>;
}

/**
 * One direction's graphs.
 * - `encoder`, one sentence a run: `token_ids`, `positions` and `padding` → the context tensors (`keys_N`, `values_N`, `mask`).
 * - `decoder`, a batch a run: `token_ids`, `positions`, `state`, `watched_ids`, `max_steps` and the stacked context tensors →
 *   `best_ids` [steps, rows], `scores` [steps, rows, candidates] and `next_state`. A run ends after `max_steps`, or when a row emits a
 *   watched token. The candidates start with `watched_ids`.
 */
export interface NeuralModel {
    tokenizer: Tokenizer;
    encoder: ModelSession;
    decoder: ModelSession;
}

export const MODEL_WIDTH = 384;
export const DECODER_LAYER_COUNT = 4;
export const STATE_SIZE = DECODER_LAYER_COUNT * MODEL_WIDTH;

export async function loadTokenizer(loader: ModelLoader): Promise<Tokenizer> {
    return createTokenizer(JSON.parse(await loader.readVocabulary()));
}

export async function loadModel(loader: ModelLoader, direction: Direction, tokenizer: Tokenizer): Promise<NeuralModel> {
    const files = getModelFiles(direction);
    const encoder = await loader.createSession(files.encoder, files.weights);
    try {
        return { tokenizer, encoder, decoder: await loader.createSession(files.decoder, files.weights) };
    } catch (error) {
        await encoder.release();
        throw error;
    }
}
