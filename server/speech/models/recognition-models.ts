import path from 'node:path';
import { buildDirectoryOnce } from '~/server/resources/build-directory';
import { fetchResource } from '~/server/resources/fetch-resource';
import type { ServerContext } from '~/server/server-context';
import { assertFilesExist, extractResource } from './extract-resource';
import type { SpeechResources } from './speech-resources';

export interface RecognitionModelPaths {
    vad: string;
    encoder: string;
    decoder: string;
    tokens: string;
}

function findOperatorModels(directory: string): RecognitionModelPaths {
    const fileNames = ['silero_vad.onnx', 'whisper-encoder.onnx', 'whisper-decoder.onnx', 'whisper-tokens.txt'];
    assertFilesExist(directory, fileNames, 'SPEECH_MODEL_DIRECTORY');
    const [vad, encoder, decoder, tokens] = fileNames.map(fileName => path.resolve(directory, fileName));
    return { vad, encoder, decoder, tokens };
}

async function downloadModels(context: ServerContext, resources: SpeechResources): Promise<RecognitionModelPaths> {
    const size = context.config.WHISPER_MODEL;
    const archive = resources.whisper[size];
    const memberPaths = ['encoder.int8.onnx', 'decoder.int8.onnx', 'tokens.txt'].map(
        suffix => `sherpa-onnx-whisper-${size}/${size}-${suffix}`,
    );
    const vad = await fetchResource(resources.vad, context);
    const directory = await buildDirectoryOnce(
        {
            name: `whisper-${size}`,
            cacheKey: archive.sha256,
            writeFiles: outputDirectory => extractResource(archive, memberPaths, outputDirectory, context),
        },
        context,
    );
    const [encoder, decoder, tokens] = memberPaths.map(memberPath => path.join(directory, memberPath));
    return { vad, encoder, decoder, tokens };
}

export async function prepareRecognitionModels(context: ServerContext, resources: SpeechResources): Promise<RecognitionModelPaths> {
    const operatorDirectory = context.config.SPEECH_MODEL_DIRECTORY;
    return operatorDirectory ? findOperatorModels(operatorDirectory) : downloadModels(context, resources);
}
