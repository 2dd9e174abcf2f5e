import { workerData } from 'piscina';
import type { Direction } from '~/modules/language';
import { BatchQueue } from '~/modules/translator/neural/batch-queue';
import type { ModelInput } from '~/modules/translator/neural/model-input';
import { loadModel, loadTokenizer, type ModelSession, type NeuralModel } from '~/modules/translator/neural/neural-model';
import { createNodeModelLoader } from './node-model-loader';

export interface TranslationTask {
    direction: Direction;
    inputs: ModelInput[];
    /** A priority task suspends the other tasks of its worker between two runs of a graph. */
    hasPriority: boolean;
    /** In shared memory: element 0 becomes 1 when the request is cancelled. */
    cancellationFlag: Int32Array;
}

type TaskHandler = (task: TranslationTask) => Promise<string[]>;

const MAX_PADDED_CHARACTERS = 2800;

/** Returns a view of `model` whose runs first wait for `priorityQueue`. */
function deferModel(model: NeuralModel, priorityQueue: BatchQueue): NeuralModel {
    function deferSession(session: ModelSession): ModelSession {
        return {
            async run(feeds) {
                await priorityQueue.drained;
                return session.run(feeds);
            },
            release: () => session.release(),
        };
    }
    return { ...model, encoder: deferSession(model.encoder), decoder: deferSession(model.decoder) };
}

async function createTaskHandler(modelDirectory: string): Promise<TaskHandler> {
    const loader = createNodeModelLoader(modelDirectory);
    const tokenizer = await loadTokenizer(loader);
    const models = { 'en-nl': await loadModel(loader, 'en-nl', tokenizer), 'nl-en': await loadModel(loader, 'nl-en', tokenizer) };
    const priorityQueue = new BatchQueue(async direction => models[direction], MAX_PADDED_CHARACTERS);
    const standardQueue = new BatchQueue(async direction => deferModel(models[direction], priorityQueue), MAX_PADDED_CHARACTERS);

    return ({ direction, inputs, hasPriority, cancellationFlag }) => {
        const queue = hasPriority ? priorityQueue : standardQueue;
        return queue.translateInputs(direction, inputs, () => Atomics.load(cancellationFlag, 0) === 1);
    };
}

let taskHandler: Promise<TaskHandler> | undefined;

/** The first task loads the models, so that a load error reaches the caller. */
export default async function runTask(task: TranslationTask): Promise<string[]> {
    taskHandler ??= createTaskHandler(workerData.modelDirectory);
    const handleTask = await taskHandler;
    return handleTask(task);
}
