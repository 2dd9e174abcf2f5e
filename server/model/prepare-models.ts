import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { directionSchema, type Direction } from '~/modules/language';
import { VOCABULARY_FILE } from '~/modules/translator/neural/model-files';
import { buildDirectoryOnce } from '../resources/build-directory';
import { fetchResource } from '../resources/fetch-resource';
import { hashSourceFiles } from '../resources/hash-source-files';
import { runBuildScript } from '../resources/run-build-script';
import type { ServerContext } from '../server-context';
import { MODEL_RESOURCES, VOCABULARY_RESOURCE } from './model-resources';
import { parseSentencePieceModel } from './sentencepiece-model';

const BUILD_INPUTS = ['server/model', 'modules/translator/neural'];

async function writeVocabulary(outputDirectory: string, context: ServerContext): Promise<void> {
    const file = gunzipSync(await readFile(await fetchResource(VOCABULARY_RESOURCE, context)));
    await writeFile(path.join(outputDirectory, VOCABULARY_FILE), JSON.stringify(parseSentencePieceModel(file)));
}

async function writeModel(direction: Direction, outputDirectory: string, context: ServerContext): Promise<void> {
    const marianPath = await fetchResource(MODEL_RESOURCES[direction], context);
    await runBuildScript(path.join(__dirname, 'convert-model.ts'), [direction, marianPath, outputDirectory], context);
}

/** Returns the directory with the ONNX models of both directions and the vocabulary. */
export async function prepareModels(context: ServerContext): Promise<string> {
    async function writeFiles(outputDirectory: string): Promise<void> {
        await writeVocabulary(outputDirectory, context);
        await Promise.all(directionSchema.options.map(direction => writeModel(direction, outputDirectory, context)));
    }
    return buildDirectoryOnce({ name: 'models', cacheKey: await hashSourceFiles(BUILD_INPUTS), writeFiles }, context);
}
