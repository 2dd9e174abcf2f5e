import type { Direction } from '~/modules/language';
import { decodeBatch, type SentenceJob } from './decode-batch';
import type { ModelInput } from './model-input';
import type { NeuralModel } from './neural-model';
import { TensorBuffers } from './tensor-rows';

interface QueuedJob extends SentenceJob {
    direction: Direction;
}

/** Decodes one batch at a time. A batch is the oldest queued sentence and those after it with the same direction. */
export class BatchQueue {
    /** Resolves when the queue is empty. Undefined while it is idle. */
    drained?: Promise<void>;
    readonly buffers = new TensorBuffers();
    private jobs: QueuedJob[] = [];

    constructor(
        private readonly getModel: (direction: Direction) => Promise<NeuralModel>,
        private readonly maxBatchSize: number,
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

    private async drainJobs(): Promise<void> {
        while (this.jobs.length > 0) {
            const { direction } = this.jobs[0];
            const batch = this.jobs.filter(job => job.direction === direction).slice(0, this.maxBatchSize);
            this.jobs = this.jobs.filter(job => !batch.includes(job));
            try {
                await decodeBatch(await this.getModel(direction), batch, this.buffers);
            } catch (error) {
                batch.forEach(job => job.reject(error));
            }
        }
        this.drained = undefined;
    }
}
