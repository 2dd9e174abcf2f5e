import { createOverloadError } from './http/http-error';

/** Runs one task at a time, in order of arrival. At most `maxLength` tasks wait. */
export class SerialQueue {
    private readonly waitingJobs = new Set<() => Promise<void>>();
    private isDraining = false;

    constructor(
        private readonly name: string,
        private readonly maxLength: number,
    ) {}

    /** Throws a 503 when the queue is full. */
    assertCapacity(): void {
        if (this.waitingJobs.size >= this.maxLength) {
            throw createOverloadError(this.name);
        }
    }

    /** Rejects as soon as `signal` aborts. A waiting `task` is then dropped, and a running one blocks the queue until it settles. */
    async runTask<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
        signal.throwIfAborted();
        this.assertCapacity();
        return new Promise((resolve, reject) => {
            const runJob = (): Promise<void> => task().then(resolve, reject);
            signal.addEventListener('abort', () => {
                this.waitingJobs.delete(runJob);
                reject(signal.reason);
            });
            this.waitingJobs.add(runJob);
            void this.drainQueue();
        });
    }

    private async drainQueue(): Promise<void> {
        if (this.isDraining) {
            return;
        }
        this.isDraining = true;
        // Iteration over a Set also visits the jobs that are added meanwhile.
        for (const runJob of this.waitingJobs) {
            this.waitingJobs.delete(runJob);
            await runJob();
        }
        this.isDraining = false;
    }
}
