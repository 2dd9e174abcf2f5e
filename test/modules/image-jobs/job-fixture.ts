import { vi } from 'vitest';
import { imageJobRepository, imageJobsCollection } from '~/db/repositories/image-jobs.repository';
import { createFallbackTranslator } from '~/modules/api/fallback-translator';
import { ServiceError } from '~/modules/api/service-error';
import { splitParagraphs, type JobKind } from '~/modules/image-jobs/image-job';
import { createImageJobs } from '~/modules/image-jobs/image-jobs';
import { createFakeTranslationService } from '~/test/fakes/fake-translation-service';
import { createMemoryFileStore } from '~/test/fakes/memory-file-store';

/** The fixture's recognizer reads `text` in this photo. */
export function createPhoto(text: string) {
    return { jpeg: new TextEncoder().encode(text), width: 300, height: 400 };
}

export async function loadJob(jobId: string) {
    return (await imageJobsCollection.findRecord(jobId))!;
}

export function setUpJobs({ isOnline = true, files = createMemoryFileStore() } = {}) {
    const network = { isOnline };
    const checkIsOnline = async () => network.isOnline;
    const recognize = vi.fn(async (image: Uint8Array) => {
        const text = new TextDecoder().decode(image);
        return { text, blocks: splitParagraphs(text).map(paragraph => ({ text: paragraph, box: { x: 0, y: 0, width: 1, height: 1 } })) };
    });
    const translateOnline = vi.fn(createFakeTranslationService().translate);
    const translateOffline = vi.fn().mockRejectedValue(new ServiceError('pack_missing', 'No pack is installed'));
    const translate = createFallbackTranslator({ translateOnline, translateOffline, checkIsOnline });
    const jobs = createImageJobs({ repository: imageJobRepository, files, service: { recognize }, translate, checkIsOnline });

    /** Creates a job, and returns it once the queue has run. */
    async function capturePhoto(text: string, kind: JobKind = 'image') {
        const jobId = await jobs.createJob(createPhoto(text), kind, 'nl');
        await jobs.runJobs();
        return loadJob(jobId);
    }

    return { jobs, files, network, recognize, translateOnline, translateOffline, capturePhoto };
}
