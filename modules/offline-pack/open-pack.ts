import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import type { FileStore } from '~/modules/device/file-store';
import type { InferenceRuntime } from '~/modules/device/inference';
import { createLexicon, type Lexicon } from '~/modules/lexicon/lexicon';
import { createLocalEngine, type LocalEngine } from '~/modules/translator/neural/local-engine';
import { VOCABULARY_FILE } from '~/modules/translator/neural/model-files';
import { PACK_LEXICON_DIRECTORY, PACK_MODEL_DIRECTORY } from './pack-layout';
import { getPackDirectory } from './pack-paths';

export interface OpenedPack {
    lexicon: Lexicon;
    /** Undefined for a basic pack, and where the app has no inference runtime. */
    engine?: LocalEngine;
}

/** Reads nothing yet: shards and the model load on first use. */
export function openPack({ version, edition }: PackManifest, files: FileStore, inference: InferenceRuntime): OpenedPack {
    const directory = getPackDirectory(version);
    const lexicon = createLexicon(file => files.readText(`${directory}/${PACK_LEXICON_DIRECTORY}/${file}`));
    if (edition === 'basic' || !inference.isAvailable) {
        return { lexicon };
    }
    const modelDirectory = `${directory}/${PACK_MODEL_DIRECTORY}`;
    const engine = createLocalEngine({
        createSession: (graphFile, weightsFile) =>
            inference.createSession(`${modelDirectory}/${graphFile}`, `${modelDirectory}/${weightsFile}`),
        readVocabulary: () => files.readText(`${modelDirectory}/${VOCABULARY_FILE}`),
    });
    return { lexicon, engine };
}
