import type { ImageJob } from './image-job';
import { JobFailure, processJob, type JobDependencies } from './process-job';

export interface JobQueue {
    /** Runs the unfinished jobs one at a time, oldest first. Resolves when none is left that can run now, and never rejects. */
    runJobs(): Promise<void>;
    /** Stops the job that is running, if it is `jobId`, and leaves its record as it is. */
    abortJob(jobId: string): void;
}

type JobState = Pick<ImageJob, 'status' | 'error'>;

export const PENDING_STATE: JobState = { status: 'pending', error: null };

/** A job that is "processing" while the queue is not running it was interrupted, as when the app is killed. */
export function isUnfinished({ status }: ImageJob): boolean {
    return status === 'pending' || status === 'processing';
}

export function createJobQueue(dependencies: JobDependencies): JobQueue {
    const { repository, checkIsOnline } = dependencies;
    let activeRun: { jobId: string; controller: AbortController } | undefined;
    let lastPass = Promise.resolve();

    async function getStateAfterError(error: unknown): Promise<JobState> {
        const reason = error instanceof JobFailure ? error.reason : 'save_failed';
        const needsConnection = (reason === 'unreachable' || reason === 'translation_failed') && !(await checkIsOnline());
        return needsConnection ? PENDING_STATE : { status: 'failed', error: reason };
    }

    async function runJob(jobId: string): Promise<void> {
        activeRun = { jobId, controller: new AbortController() };
        const { signal } = activeRun.controller;
        const job = (await repository.loadJobs()).find(({ id }) => id === jobId);
        if (!job) {
            return;
        }
        const saveState = (state: JobState): Promise<unknown> =>
            repository.updateJob(jobId, storedJob => (signal.aborted ? storedJob : { ...storedJob, ...state }));

        // Recognition needs the backend. Text that is already recognized may be translated with the offline pack.
        if (job.recognizedText !== null || (await checkIsOnline())) {
            await processJob(job, dependencies, signal).catch(error => getStateAfterError(error).then(saveState));
        } else if (job.status === 'processing') {
            await saveState(PENDING_STATE);
        }
    }

    async function runPass(): Promise<void> {
        const jobs = await repository.loadJobs();
        for (const { id } of jobs.filter(isUnfinished).reverse()) {
            await runJob(id);
        }
    }

    return {
        runJobs() {
            // A pass rejects only when the storage fails, which the storage reports itself. Its jobs stay unfinished for the next pass.
            lastPass = lastPass.then(runPass).catch(() => undefined);
            return lastPass;
        },

        abortJob(jobId) {
            if (activeRun?.jobId === jobId) {
                activeRun.controller.abort();
            }
        },
    };
}
