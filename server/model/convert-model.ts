/** Usage: convert-model.ts DIRECTION MARIAN_GZIP_PATH OUTPUT_DIRECTORY, where OUTPUT_DIRECTORY already has the vocabulary. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { directionSchema, type Direction } from '~/modules/language';
import { getModelFiles, VOCABULARY_FILE } from '~/modules/translator/neural/model-files';
import { createTokenizer } from '~/modules/translator/neural/tokenizer';
import { addDecoderGraph } from './decoder-graph';
import { addEncoderGraph } from './encoder-graph';
import { GraphBuilder } from './graph-builder';
import { LayerBuilder } from './layer-builder';
import { parseMarianWeights } from './marian-weights';
import { computeOutputScreen } from './output-screen';
import { sampleHiddenVectors } from './sample-hidden-vectors';
import { WeightsFile } from './weights-file';

async function convertModel(direction: Direction, marianPath: string, outputDirectory: string): Promise<void> {
    const weights = parseMarianWeights(gunzipSync(readFileSync(marianPath)));
    const tokenizer = createTokenizer(JSON.parse(readFileSync(path.join(outputDirectory, VOCABULARY_FILE), 'utf8')));
    const screen = await computeOutputScreen(weights, await sampleHiddenVectors(direction, weights, tokenizer));

    const files = getModelFiles(direction);
    const weightsFile = new WeightsFile(files.weights);
    const encoder = new LayerBuilder(new GraphBuilder('encoder', weightsFile), weights);
    const decoder = new LayerBuilder(new GraphBuilder('decoder', weightsFile), weights);
    addEncoderGraph(encoder);
    addDecoderGraph(decoder, screen);

    writeFileSync(path.join(outputDirectory, files.encoder), encoder.graph.encodeModel());
    writeFileSync(path.join(outputDirectory, files.decoder), decoder.graph.encodeModel());
    writeFileSync(path.join(outputDirectory, files.weights), weightsFile.getBytes());
}

void convertModel(directionSchema.parse(process.argv[2]), process.argv[3], process.argv[4]);
