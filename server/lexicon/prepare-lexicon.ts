import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createLexicon, type Lexicon } from '~/modules/lexicon/lexicon';
import { buildDirectoryOnce } from '../resources/build-directory';
import { fetchResource } from '../resources/fetch-resource';
import { hashSourceFiles } from '../resources/hash-source-files';
import { runBuildScript } from '../resources/run-build-script';
import type { ServerContext } from '../server-context';
import { ALL_SOURCES } from './lexicon-sources';

const BUILD_SCRIPT = path.join(__dirname, 'build', 'build-lexicon-script.ts');

/** The data and every module that the build script loads. */
export const LEXICON_BUILD_INPUTS = [
    'server/lexicon/core',
    'server/lexicon/build',
    'server/lexicon/lexicon-sources.ts',
    'modules/api/schemas/dictionary.ts',
    'modules/language.ts',
    'modules/lexicon/lexicon-format.ts',
    'modules/lexicon/lookup-keys.ts',
    'modules/lexicon/suggestions.ts',
    'modules/lexicon/word-context.ts',
    'utils/fold-text.ts',
];

export interface PreparedLexicon extends Lexicon {
    directory: string;
}

/** Returns the directory that has every source file, or undefined when one cannot be downloaded. */
async function fetchSources(context: ServerContext): Promise<string | undefined> {
    try {
        const [filePath] = await Promise.all(ALL_SOURCES.map(source => fetchResource(source, context)));
        return path.dirname(filePath);
    } catch (error) {
        context.shutdownSignal.throwIfAborted();
        context.logger.warn(`The dictionary has only the built-in core. ${(error as Error).message}`);
        return undefined;
    }
}

export async function prepareLexicon(context: ServerContext): Promise<PreparedLexicon> {
    const sourceDirectory = await fetchSources(context);
    const directory = await buildDirectoryOnce(
        {
            name: sourceDirectory ? 'lexicon' : 'core-lexicon',
            cacheKey: await hashSourceFiles(LEXICON_BUILD_INPUTS),
            writeFiles: outputDirectory => runBuildScript(BUILD_SCRIPT, [outputDirectory, sourceDirectory ?? ''], context),
        },
        context,
    );
    return { ...createLexicon(file => readFile(path.join(directory, file), 'utf8')), directory };
}
