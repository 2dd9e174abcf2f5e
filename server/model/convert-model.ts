/** Usage: convert-model.ts DIRECTION MARIAN_GZIP_PATH OUTPUT_DIRECTORY */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { directionSchema } from '~/modules/language';
import { getModelFiles } from '~/modules/translator/neural/model-files';
import { addDecoderGraph } from './decoder-graph';
import { addEncoderGraph } from './encoder-graph';
import { GraphBuilder } from './graph-builder';
import { LayerBuilder } from './layer-builder';
import { parseMarianWeights } from './marian-weights';
import { WeightsFile } from './weights-file';

const [direction, marianPath, outputDirectory] = process.argv.slice(2);
const files = getModelFiles(directionSchema.parse(direction));
const weights = parseMarianWeights(gunzipSync(readFileSync(marianPath)));
const weightsFile = new WeightsFile(files.weights);

function writeGraph(fileName: string, addGraph: (layers: LayerBuilder) => void): void {
    const graph = new GraphBuilder(fileName, weightsFile);
    addGraph(new LayerBuilder(graph, weights));
    writeFileSync(path.join(outputDirectory, fileName), graph.encodeModel());
}

writeGraph(files.encoder, addEncoderGraph);
writeGraph(files.decoder, addDecoderGraph);
writeFileSync(path.join(outputDirectory, files.weights), weightsFile.getBytes());
