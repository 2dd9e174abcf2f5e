import { LRUCache } from 'lru-cache';
import type { Direction } from '~/modules/language';
import { BatchQueue } from './batch-queue';
import type { TranslateSentence } from './model-input';
import { loadModel, loadTokenizer, type ModelLoader, type NeuralModel } from './neural-model';

/** The neural model in the caller's own thread, as on the phone. It loads on first use and holds one direction at a time. */
export interface LocalEngine {
    /** After `signal` aborts, pending sentences reject with an error named `AbortError`. */
    createTranslator(direction: Direction, signal?: AbortSignal): TranslateSentence;
    /** Frees the model once the queued sentences are translated. The next sentence loads it again. */
    release(): Promise<void>;
}

const MAX_PADDED_CHARACTERS = 1600;
const MAX_CACHED_SENTENCES = 500;

export function createLocalEngine(loader: ModelLoader): LocalEngine {
    const cache = new LRUCache<string, string>({ max: MAX_CACHED_SENTENCES });
    const queue = new BatchQueue(getModel, MAX_PADDED_CHARACTERS);
    let loaded: { direction: Direction; model: NeuralModel } | undefined;

    async function unloadModel(): Promise<void> {
        const model = loaded?.model;
        loaded = undefined;
        queue.buffers.clear();
        await model?.encoder.release();
        await model?.decoder.release();
    }

    async function getModel(direction: Direction): Promise<NeuralModel> {
        if (loaded?.direction !== direction) {
            const tokenizer = loaded?.model.tokenizer ?? (await loadTokenizer(loader));
            await unloadModel();
            loaded = { direction, model: await loadModel(loader, direction, tokenizer) };
        }
        return loaded.model;
    }

    return {
        createTranslator: (direction, signal) => async input => {
            const cacheKey = JSON.stringify([direction, input]);
            let translation = cache.get(cacheKey);
            if (translation === undefined) {
                [translation] = await queue.translateInputs(direction, [input], () => signal?.aborted ?? false);
                cache.set(cacheKey, translation);
            }
            return translation;
        },
        async release() {
            while (queue.drained) {
                await queue.drained;
            }
            await unloadModel();
        },
    };
}
