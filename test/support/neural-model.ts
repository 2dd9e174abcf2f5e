import { createLocalEngine } from '~/modules/translator/neural/local-engine';
import { prepareModels } from '~/server/model/prepare-models';
import { createNodeModelLoader } from '~/server/translation/node-model-loader';
import { createTestContext } from './test-context';

export async function prepareTestModels() {
    const { context } = await createTestContext();
    return prepareModels(context);
}

/** Returns the phone's engine with the real weights, on onnxruntime-node. */
export async function loadTestEngine() {
    return createLocalEngine(createNodeModelLoader(await prepareTestModels()));
}
