import path from 'node:path';
import { Piscina } from 'piscina';
import { directionSchema, getLanguagePair, type Direction } from '~/modules/language';
import { TranslationCancelledError } from '~/modules/translator/neural/decode-batch';
import type { ModelInput, TranslateSentence } from '~/modules/translator/neural/model-input';
import { translateText } from '~/modules/translator/translate-text';
import type { ServerContext } from '../server-context';
import { TYPESCRIPT_EXEC_ARGV } from '../typescript-loader';
import { assignSentences, estimateBatchCost } from './assign-sentences';
import type { TranslationTask } from './translation-worker';

export interface TranslationPool {
    /** Returns the translator for one request. After `signal` aborts, its sentences reject within one decoder run. */
    createTranslator(direction: Direction, signal?: AbortSignal): TranslateSentence;
    /** Whether a new request must be refused. */
    isFull(): boolean;
}

/** A pool of one thread, so that tasks can be assigned by size. Piscina replaces the thread when it dies. */
interface Worker {
    thread: Piscina<TranslationTask, string[]>;
    /** The summed `estimateBatchCost` of its unfinished tasks. */
    load: number;
}

interface PendingSentence {
    input: ModelInput;
    resolve(translation: string): void;
    reject(error: unknown): void;
}

type TaskOptions = Omit<TranslationTask, 'inputs'>;

/** About two seconds of work for one worker. */
const MAX_LOAD = 20_000;
/** A worker with a higher load takes no priority tasks, which would otherwise starve its queue. */
const MAX_LOAD_FOR_PRIORITY = 10_000;
/** The fixed cost of a sentence, in characters: its encoder run and its end token. */
const SENTENCE_OVERHEAD = 20;
const WARM_UP_TEXTS = { en: 'The ferry crosses the river 12 times a day.', nl: 'De pont steekt de rivier 12 keer per dag over.' };

function getEffectiveLength({ input }: PendingSentence): number {
    return input.text.length + SENTENCE_OVERHEAD;
}

async function runTask(worker: Worker, sentences: PendingSentence[], options: TaskOptions): Promise<void> {
    const inputs = sentences.map(sentence => sentence.input);
    const cost = estimateBatchCost(sentences.map(getEffectiveLength));
    worker.load += cost;
    try {
        const translations = await worker.thread.run({ ...options, inputs });
        sentences.forEach((sentence, index) => sentence.resolve(translations[index]));
    } catch (error) {
        const isCancelled = Atomics.load(options.cancellationFlag, 0) === 1;
        sentences.forEach(sentence => sentence.reject(isCancelled ? new TranslationCancelledError() : error));
    } finally {
        worker.load -= cost;
    }
}

function dispatchFirstSentence(workers: Worker[], sentence: PendingSentence, options: TaskOptions): void {
    const worker = workers.reduce((best, candidate) => (candidate.load < best.load ? candidate : best));
    void runTask(worker, [sentence], { ...options, hasPriority: worker.load < MAX_LOAD_FOR_PRIORITY });
}

function dispatchSentences(workers: Worker[], sentences: PendingSentence[], options: TaskOptions): void {
    const assignments = assignSentences(
        sentences.map(getEffectiveLength),
        workers.map(worker => worker.load),
    );
    assignments.forEach((sentenceIndices, workerIndex) => {
        const batch = sentenceIndices.map(index => sentences[index]);
        if (batch.length > 0) {
            void runTask(workers[workerIndex], batch, options);
        }
    });
}

function createTranslator(workers: Worker[], direction: Direction, signal?: AbortSignal): TranslateSentence {
    const cancellationFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
    const options: TaskOptions = { direction, cancellationFlag, hasPriority: false };
    const pendingSentences: PendingSentence[] = [];
    let isFirstSentence = true;
    signal?.addEventListener('abort', () => Atomics.store(cancellationFlag, 0, 1));

    return input =>
        new Promise((resolve, reject) => {
            if (isFirstSentence) {
                isFirstSentence = false;
                dispatchFirstSentence(workers, { input, resolve, reject }, options);
                return;
            }
            if (pendingSentences.length === 0) {
                process.nextTick(() => dispatchSentences(workers, pendingSentences.splice(0), options));
            }
            pendingSentences.push({ input, resolve, reject });
        });
}

function startWorker(modelDirectory: string, { logger, shutdownSignal }: ServerContext): Worker {
    const thread = new Piscina({
        filename: path.join(__dirname, 'translation-worker.ts'),
        execArgv: TYPESCRIPT_EXEC_ARGV,
        workerData: { modelDirectory },
        minThreads: 1,
        maxThreads: 1,
        concurrentTasksPerWorker: Infinity,
        atomics: 'disabled',
        // Frequent young-generation collections free the tensors of finished steps early.
        resourceLimits: { maxYoungGenerationSizeMb: 3 },
    });
    thread.on('error', (error: Error) => logger.error(`A translation worker failed with ${error.name}`));
    shutdownSignal.addEventListener('abort', () => void thread.close());
    return { thread, load: 0 };
}

/** Loads both models, and builds the pipeline's indexes, before the first request needs them. */
async function warmUpWorker(worker: Worker): Promise<void> {
    for (const direction of directionSchema.options) {
        const pair = getLanguagePair(direction);
        await translateText({ ...pair, text: WARM_UP_TEXTS[pair.source] }, createTranslator([worker], direction));
    }
}

/** Starts WORKER_COUNT threads, and resolves once each has run both models. */
export async function startTranslationPool(modelDirectory: string, context: ServerContext): Promise<TranslationPool> {
    context.shutdownSignal.throwIfAborted();
    const workers = Array.from({ length: context.config.WORKER_COUNT }, () => startWorker(modelDirectory, context));
    await Promise.all(workers.map(warmUpWorker));
    return {
        createTranslator: (direction, signal) => createTranslator(workers, direction, signal),
        isFull: () => workers.every(worker => worker.load > MAX_LOAD),
    };
}
