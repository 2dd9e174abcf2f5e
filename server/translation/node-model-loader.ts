import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { InferenceSession } from 'onnxruntime-node';
import { VOCABULARY_FILE } from '~/modules/translator/neural/model-files';
import type { ModelLoader } from '~/modules/translator/neural/neural-model';

const SESSION_OPTIONS: InferenceSession.SessionOptions = { intraOpNumThreads: 1, interOpNumThreads: 1 };

export function createNodeModelLoader(modelDirectory: string): ModelLoader {
    return {
        createSession: graphFile => InferenceSession.create(path.join(modelDirectory, graphFile), SESSION_OPTIONS),
        readVocabulary: () => readFile(path.join(modelDirectory, VOCABULARY_FILE), 'utf8'),
    };
}
