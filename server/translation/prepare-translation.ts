import path from 'node:path';
import { env } from 'onnxruntime-common';
import { buildDirectoryOnce } from '../resources/build-directory';
import { hashSourceFiles } from '../resources/hash-source-files';
import { runBuildScript } from '../resources/run-build-script';
import type { ServerContext } from '../server-context';
import { startTranslationPool, type TranslationPool } from './translation-pool';

/**
 * Returns a copy of the models with the weights in the layout of ONNX Runtime's kernels. All workers map these files, and so share one copy
 * in memory and in the processor's cache, where each would otherwise rearrange the weights into a copy of its own.
 */
async function prepackModels(modelDirectory: string, context: ServerContext): Promise<string> {
    const scriptPath = path.join(__dirname, 'prepack-script.ts');
    const scriptHash = await hashSourceFiles(['server/translation/prepack-script.ts']);
    return buildDirectoryOnce(
        {
            name: 'prepacked-models',
            cacheKey: [path.basename(modelDirectory), scriptHash, env.versions.common, process.arch],
            writeFiles: outputDirectory => runBuildScript(scriptPath, [modelDirectory, outputDirectory], context),
        },
        context,
    );
}

export async function prepareTranslation(context: ServerContext, modelDirectory: string): Promise<TranslationPool> {
    // ONNX Runtime reads the process's environment, of which a worker thread has only a copy.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    return startTranslationPool(await prepackModels(modelDirectory, context), context);
}
