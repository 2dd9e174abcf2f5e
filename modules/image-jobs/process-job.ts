import type { Translator } from '~/modules/api/fallback-translator';
import type { OcrResponse } from '~/modules/api/schemas/ocr';
import { hasErrorCode } from '~/modules/api/service-error';
import type { TranslationService } from '~/modules/api/translation-service';
import type { FileStore } from '~/modules/device/file-store';
import { assignTranslation, updatePage, type ImageJob, type JobError } from './image-job';
import type { ImageJobRepository } from './image-job-repository';
import { translateRecognizedText } from './translate-recognized-text';

export interface JobDependencies {
    repository: ImageJobRepository;
    files: FileStore;
    service: Pick<TranslationService, 'recognize'>;
    translate: Translator;
    checkIsOnline(): Promise<boolean>;
}

export const RECOGNITION_RETRY_DELAY_MS = 1000;
/** A connection that has just returned, a full queue, or a replica that was stopped behind its proxy. */
const TRANSIENT_ERROR_CODES = ['network', 'overloaded', 'recognizer_stopped', 'invalid_response'];

export class JobFailure extends Error {
    constructor(readonly reason: JobError) {
        super(`The image job failed: ${reason}`);
        this.name = 'JobFailure';
    }
}

function failJob(reason: JobError): never {
    throw new JobFailure(reason);
}

function classifyRecognitionError(error: unknown): JobError {
    if (hasErrorCode(error, 'network', 'timeout')) {
        return 'unreachable';
    }
    if (hasErrorCode(error, 'overloaded', 'rate_limited', 'preparing')) {
        return 'busy';
    }
    return hasErrorCode(error, 'invalid_image', 'too_large') ? 'unreadable_photo' : 'recognition_failed';
}

async function retryTransientError(recognize: () => Promise<OcrResponse>): Promise<OcrResponse> {
    try {
        return await recognize();
    } catch (error) {
        if (!hasErrorCode(error, ...TRANSIENT_ERROR_CODES)) {
            throw error;
        }
        await new Promise(resolve => setTimeout(resolve, RECOGNITION_RETRY_DELAY_MS));
        return recognize();
    }
}

/**
 * Recognizes the new pages of `initialJob`, translates its text and marks it done. Each step is stored, so a later run continues where
 * this one stopped. Once `signal` aborts, the job is no longer changed.
 */
export async function processJob(initialJob: ImageJob, dependencies: JobDependencies, signal: AbortSignal): Promise<void> {
    const { repository, files, service, translate } = dependencies;
    let job = initialJob;

    async function saveJob(nextJob: ImageJob): Promise<void> {
        const savedJob = await repository.updateJob(job.id, storedJob => (signal.aborted ? storedJob : nextJob));
        if (savedJob !== nextJob) {
            throw new Error(`The image job ${job.id} was changed or deleted while it ran`);
        }
        job = nextJob;
    }

    await saveJob({ ...job, status: 'processing' });
    for (const { photoPath } of job.pages.filter(page => !page.blocks)) {
        const jpeg = await files.readBytes(photoPath).catch(() => failJob('unreadable_photo'));
        const recognition = retryTransientError(() => service.recognize(jpeg, job.sourceLang, signal));
        const { blocks, rotation = 0 } = await recognition.catch(error => failJob(classifyRecognitionError(error)));
        await saveJob(updatePage(job, photoPath, { rotation, blocks: blocks.map(block => ({ ...block, translation: null })) }));
    }

    const text = job.recognizedText || failJob('no_text');
    const outcome = await translateRecognizedText(text, job, translate, signal).catch(() => failJob('translation_failed'));
    await saveJob(assignTranslation({ ...job, sourceLang: outcome.sourceLang }, outcome.result));

    const translationId = await repository.saveTranslation(job, outcome);
    await saveJob({ ...job, translationId, status: 'done' });
}
