import { Matrix } from 'ml-matrix';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getLanguagePair, type Direction } from '~/modules/language';
import { BatchQueue } from '~/modules/translator/neural/batch-queue';
import { MODEL_WIDTH, type ModelSession } from '~/modules/translator/neural/neural-model';
import type { Tokenizer } from '~/modules/translator/neural/tokenizer';
import { addDecoderGraph } from './decoder-graph';
import { addEncoderGraph } from './encoder-graph';
import { GraphBuilder } from './graph-builder';
import { LayerBuilder } from './layer-builder';
import type { MarianWeights } from './marian-weights';
import { createWasmSession } from './wasm-runtime';
import { WeightsFile } from './weights-file';

/** Translates the calibration sentences without an output screen, and returns the decoder's hidden vector of each step as a row. */
export async function sampleHiddenVectors(direction: Direction, weights: MarianWeights, tokenizer: Tokenizer): Promise<Matrix> {
    const [encoderLayers, decoderLayers] = ['encoder', 'decoder'].map(
        name => new LayerBuilder(new GraphBuilder(name, new WeightsFile(name)), weights),
    );
    addEncoderGraph(encoderLayers);
    addDecoderGraph(decoderLayers);
    const encoder = await createWasmSession(encoderLayers.graph);
    const decoder = await createWasmSession(decoderLayers.graph);

    const hiddenVectors: number[][] = [];
    const recordingDecoder: ModelSession = {
        async run(feeds) {
            const outputs = await decoder.run(feeds);
            for (let offset = 0; offset < outputs.scores.size; offset += MODEL_WIDTH) {
                hiddenVectors.push([...(outputs.scores.data as Float32Array).subarray(offset, offset + MODEL_WIDTH)]);
            }
            return outputs;
        },
        release: () => decoder.release(),
    };

    const sentences = readFileSync(path.join(__dirname, 'calibration', `${getLanguagePair(direction).source}.txt`), 'utf8');
    const inputs = sentences
        .trim()
        .split('\n')
        .map(text => ({ text }));
    const queue = new BatchQueue(async () => ({ tokenizer, encoder, decoder: recordingDecoder }), Infinity);
    await queue.translateInputs(direction, inputs, () => false);
    return new Matrix(hiddenVectors);
}
