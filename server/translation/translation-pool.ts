import path from 'node:path';
import { Piscina } from 'piscina';
import { directionSchema, type Direction } from '~/modules/language';
import { TranslationCancelledError } from '~/modules/translator/neural/decode-batch';
import type { ModelInput, TranslateSentence } from '~/modules/translator/neural/model-input';
import type { ServerContext } from '../server-context';
import { TYPESCRIPT_EXEC_ARGV } from '../typescript-loader';
import { assignSentences } from './assign-sentences';
import type { TranslationTask } from './translation-worker';

export interface TranslationPool {
    /** Returns the translator for one request. After `signal` aborts, its sentences reject within one decoder step. */
    createTranslator(direction: Direction, signal?: AbortSignal): TranslateSentence;
    /** Whether a new request must be refused. */
    isFull(): boolean;
}

/** A pool of one thread, so that tasks can be assigned by size. Piscina replaces the thread when it dies. */
interface Worker {
    thread: Piscina<TranslationTask, string[]>;
    queuedCharacters: number;
}

interface PendingSentence {
    input: ModelInput;
    resolve(translation: string): void;
    reject(error: unknown): void;
}

type TaskOptions = Omit<TranslationTask, 'inputs'>;

/** About two seconds of work for one worker. */
const MAX_QUEUED_CHARACTERS = 20_000;
/** A worker with more queued than this takes no priority tasks, which would otherwise starve its queue. */
const MAX_QUEUED_CHARACTERS_FOR_PRIORITY = 10_000;

async function runTask(worker: Worker, sentences: PendingSentence[], options: TaskOptions): Promise<void> {
    const inputs = sentences.map(sentence => sentence.input);
    const characterCount = inputs.reduce((sum, input) => sum + input.text.length, 0);
    worker.queuedCharacters += characterCount;
    try {
        const translations = await worker.thread.run({ ...options, inputs });
        sentences.forEach((sentence, index) => sentence.resolve(translations[index]));
    } catch (error) {
        const isCancelled = Atomics.load(options.cancellationFlag, 0) === 1;
        sentences.forEach(sentence => sentence.reject(isCancelled ? new TranslationCancelledError() : error));
    } finally {
        worker.queuedCharacters -= characterCount;
    }
}

function dispatchFirstSentence(workers: Worker[], sentence: PendingSentence, options: TaskOptions): void {
    const worker = workers.reduce((best, candidate) => (candidate.queuedCharacters < best.queuedCharacters ? candidate : best));
    void runTask(worker, [sentence], { ...options, hasPriority: worker.queuedCharacters < MAX_QUEUED_CHARACTERS_FOR_PRIORITY });
}

function dispatchSentences(workers: Worker[], sentences: PendingSentence[], options: TaskOptions): void {
    const assignments = assignSentences(
        sentences.map(sentence => sentence.input.text.length),
        workers.map(worker => worker.queuedCharacters),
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
    });
    thread.on('error', (error: Error) => logger.error(`A translation worker failed with ${error.name}`));
    shutdownSignal.addEventListener('abort', () => void thread.close());
    return { thread, queuedCharacters: 0 };
}

/** Starts WORKER_COUNT threads, and resolves once each has run both models. */
export async function startTranslationPool(modelDirectory: string, context: ServerContext): Promise<TranslationPool> {
    context.shutdownSignal.throwIfAborted();
    // ONNX Runtime reads the process's environment, of which a worker thread has only a copy.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    const workers = Array.from({ length: context.config.WORKER_COUNT }, () => startWorker(modelDirectory, context));
    for (const direction of directionSchema.options) {
        await Promise.all(workers.map(worker => createTranslator([worker], direction)({ text: 'Amsterdam' })));
    }
    return {
        createTranslator: (direction, signal) => createTranslator(workers, direction, signal),
        isFull: () => workers.every(worker => worker.queuedCharacters > MAX_QUEUED_CHARACTERS),
    };
}
