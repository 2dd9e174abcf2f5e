import type { Direction } from '~/modules/language';
import { decodeBatch, type SentenceJob } from './decode-batch';
import type { ModelInput } from './model-input';
import type { NeuralModel } from './neural-model';
import { TensorBuffers } from './tensor-rows';

interface QueuedJob extends SentenceJob {
    direction: Direction;
}

/** The shortest padded source, 16 tokens, in characters. */
const MIN_PADDED_LENGTH = 64;

/** Decodes one batch at a time. A batch is the oldest queued sentence and those after it with the same direction. */
export class BatchQueue {
    /** Resolves when the queue is empty. Undefined while it is idle. */
    drained?: Promise<void>;
    readonly buffers = new TensorBuffers();
    private jobs: QueuedJob[] = [];

    /** `maxPaddedCharacters` limits a batch's sentence count times its longest sentence, which its memory is proportional to. */
    constructor(
        private readonly getModel: (direction: Direction) => Promise<NeuralModel>,
        private readonly maxPaddedCharacters: number,
    ) {}

    /** An idle queue starts on `inputs` at once, without waiting for later calls. */
    translateInputs(direction: Direction, inputs: ModelInput[], isCancelled: () => boolean): Promise<string[]> {
        const translations = inputs.map(
            input => new Promise<string>((resolve, reject) => this.jobs.push({ direction, input, isCancelled, resolve, reject })),
        );
        if (inputs.length > 0) {
            this.drained ??= this.drainJobs();
        }
        return Promise.all(translations);
    }

    private takeBatch(direction: Direction): QueuedJob[] {
        const batch: QueuedJob[] = [];
        let maxLength = MIN_PADDED_LENGTH;
        for (const job of this.jobs.filter(job => job.direction === direction)) {
            maxLength = Math.max(maxLength, job.input.text.length);
            if (batch.length > 0 && (batch.length + 1) * maxLength > this.maxPaddedCharacters) {
                break;
            }
            batch.push(job);
        }
        this.jobs = this.jobs.filter(job => !batch.includes(job));
        return batch;
    }

    private async drainJobs(): Promise<void> {
        while (this.jobs.length > 0) {
            const { direction } = this.jobs[0];
            const batch = this.takeBatch(direction);
            try {
                await decodeBatch(await this.getModel(direction), batch, this.buffers);
            } catch (error) {
                batch.forEach(job => job.reject(error));
            }
        }
        this.drained = undefined;
    }
}
