import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { packManifestSchema, type PackManifest } from '~/modules/api/schemas/offline-pack';
import type { PreparedLexicon } from '../lexicon/prepare-lexicon';
import { buildDirectoryOnce } from '../resources/build-directory';
import { hashSourceFiles } from '../resources/hash-source-files';
import { runBuildScript } from '../resources/run-build-script';
import type { ServerContext } from '../server-context';
import { MANIFEST_FILE } from './write-pack';

const BUILD_SCRIPT = path.join(__dirname, 'build-pack-script.ts');
const BUILD_INPUTS = ['server/pack/write-pack.ts', 'server/pack/NOTICES.txt', 'modules/offline-pack/pack-layout.ts'];

export interface PreparedPack {
    directory: string;
    manifest: PackManifest;
}

/** Builds the full pack, or the basic pack when `modelDirectory` is undefined. */
export async function preparePack(
    context: ServerContext,
    lexicon: PreparedLexicon,
    modelDirectory: string | undefined,
): Promise<PreparedPack> {
    if (!modelDirectory) {
        context.logger.warn('The offline pack is the basic edition, because the server has no neural model');
    }
    const inputDirectories = modelDirectory ? [lexicon.directory, modelDirectory] : [lexicon.directory];
    const directory = await buildDirectoryOnce(
        {
            name: 'pack',
            // The name of a built directory ends with the digest of its own cache key.
            cacheKey: [...inputDirectories.map(inputDirectory => path.basename(inputDirectory)), await hashSourceFiles(BUILD_INPUTS)],
            writeFiles: outputDirectory => runBuildScript(BUILD_SCRIPT, [outputDirectory, ...inputDirectories], context),
        },
        context,
    );
    return { directory, manifest: packManifestSchema.parse(JSON.parse(await readFile(path.join(directory, MANIFEST_FILE), 'utf8'))) };
}
