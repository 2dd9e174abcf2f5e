import type { TranslationOutcome } from '~/modules/api/fallback-translator';
import type { ImageJob } from './image-job';

/** The stored jobs, and their items in the history. */
export interface ImageJobRepository {
    /** Newest first. */
    loadJobs(): Promise<readonly ImageJob[]>;
    /** Includes the jobs that this version of the app cannot read. */
    loadStoredJobIds(): Promise<Set<string>>;
    addJob(job: ImageJob): Promise<void>;
    /** Returns undefined when `jobId` does not exist. */
    updateJob(jobId: string, update: (job: ImageJob) => ImageJob): Promise<ImageJob | undefined>;
    /** Also deletes the job's history item, unless another job shares it. */
    deleteJob(jobId: string): Promise<void>;
    /** Deletes the jobs whose history item is gone for good, and returns their ids. */
    deleteJobsWithoutHistory(): Promise<string[]>;
    /** Creates or updates the one history item of `job`, and returns its id. */
    saveTranslation(job: ImageJob, outcome: TranslationOutcome): Promise<string>;
}
