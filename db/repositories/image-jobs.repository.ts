import { createCollection } from '~/db/collection';
import { isPhotoTranslation, type NewTranslation } from '~/db/schemas/translation';
import { imageJobSchema, type ImageJob } from '~/modules/image-jobs/image-job';
import type { ImageJobRepository } from '~/modules/image-jobs/image-job-repository';
import { getOtherLanguage } from '~/modules/language';
import { addTranslation, deleteTranslation, historyCollection, loadRetainedTranslationIds, updateTranslation } from './history.repository';

export const imageJobsCollection = createCollection({ name: 'image-jobs', schema: imageJobSchema });

/**
 * Returns the id of the history item that belongs to `job` alone. A job shares the item of the same text that was typed or photographed
 * within 60 s, and a job that was interrupted right after its item was saved does not know that item's id.
 */
async function findOwnTranslationId(job: ImageJob): Promise<string | undefined> {
    const [jobs, history] = await Promise.all([imageJobsCollection.loadRecords(), historyCollection.loadRecords()]);
    if (history.some(item => item.id === job.translationId && !isPhotoTranslation(item))) {
        return undefined;
    }
    const matchingItems = history.filter(
        item => item.mode === job.kind && item.sourceText === job.recognizedText && item.createdAt >= job.createdAt,
    );
    const candidateIds = job.translationId ? [job.translationId] : matchingItems.map(item => item.id);
    return candidateIds.find(id => jobs.every(other => other.id === job.id || other.translationId !== id));
}

export const imageJobRepository: ImageJobRepository = {
    loadJobs: imageJobsCollection.loadRecords,
    addJob: imageJobsCollection.putRecord,
    updateJob: imageJobsCollection.updateRecord,

    async loadStoredJobIds() {
        const jobs = await imageJobsCollection.loadRecords();
        return new Set([...jobs.map(job => job.id), ...imageJobsCollection.store.getState().unreadableIds]);
    },

    async deleteJob(jobId) {
        const job = await imageJobsCollection.findRecord(jobId);
        const translationId = job && (await findOwnTranslationId(job));
        await imageJobsCollection.deleteRecords([jobId]);
        if (translationId) {
            const deletion = await deleteTranslation(translationId);
            deletion?.finalize();
        }
    },

    async deleteJobsWithoutHistory() {
        // Read in this order, a job that finishes in between has no translationId yet.
        const jobs = await imageJobsCollection.loadRecords();
        const retainedIds = await loadRetainedTranslationIds();
        const jobIds = jobs.filter(job => job.translationId && !retainedIds.has(job.translationId)).map(job => job.id);
        if (jobIds.length > 0) {
            await imageJobsCollection.deleteRecords(jobIds);
        }
        return jobIds;
    },

    async saveTranslation(job, { result, engine, isApproximate }) {
        const fields: NewTranslation = {
            sourceLang: job.sourceLang,
            targetLang: getOtherLanguage(job.sourceLang),
            sourceText: job.recognizedText ?? '',
            resultText: result,
            mode: job.kind,
            engine,
            isApproximate,
        };
        const ownId = await findOwnTranslationId(job);
        if (ownId) {
            await updateTranslation(ownId, fields);
            return ownId;
        }
        const { translation } = await addTranslation(fields);
        return translation.id;
    },
};
