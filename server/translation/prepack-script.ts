/** Usage: prepack-script.ts MODEL_DIRECTORY OUTPUT_DIRECTORY */
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { InferenceSession } from 'onnxruntime-node';
import { directionSchema } from '~/modules/language';
import { getModelFiles, VOCABULARY_FILE } from '~/modules/translator/neural/model-files';

async function writePrepackedModels(modelDirectory: string, outputDirectory: string): Promise<void> {
    await copyFile(path.join(modelDirectory, VOCABULARY_FILE), path.join(outputDirectory, VOCABULARY_FILE));
    for (const graphFile of directionSchema.options.map(getModelFiles).flatMap(files => [files.encoder, files.decoder])) {
        const session = await InferenceSession.create(path.join(modelDirectory, graphFile), {
            // The level `all` would add transformations that depend on the processor.
            graphOptimizationLevel: 'extended',
            optimizedModelFilePath: path.join(outputDirectory, graphFile),
            extra: {
                session: {
                    optimized_model_external_initializers_file_name: `${graphFile}.bin`,
                    save_external_prepacked_constant_initializers: '1',
                },
            },
        });
        await session.release();
    }
}

void writePrepackedModels(process.argv[2], process.argv[3]);
