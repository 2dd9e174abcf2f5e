import type { PreparedPhoto } from '~/modules/device/photos';
import { getOtherLanguage, type Language } from '~/modules/language';
import { createId } from '~/utils/create-id';
import { replaceBlocks, splitParagraphs, summarizePages, type ImageJob, type JobKind, type JobPage } from './image-job';
import { createJobQueue, PENDING_STATE } from './job-queue';
import type { JobDependencies } from './process-job';

/** The photos of a job are in `photos/<job id>/`. */
const PHOTO_DIRECTORY = 'photos';

/** Every change to a job queues it again. A method resolves once the change is stored, and does not wait for the run. */
export interface ImageJobs {
    /** Returns the new job's id. `fallbackLanguage` is the source language of text whose own language is unclear. */
    createJob(photo: PreparedPhoto, kind: JobKind, fallbackLanguage: Language): Promise<string>;
    addPage(jobId: string, photo: PreparedPhoto): Promise<void>;
    /** The job must have another page. */
    removePage(jobId: string, photoPath: string): Promise<void>;
    /** Blank lines in `text` split the block, and an empty `text` removes it. */
    correctBlock(jobId: string, blockIndex: number, text: string): Promise<void>;
    swapDirection(jobId: string): Promise<void>;
    retryJob(jobId: string): Promise<void>;
    deleteJob(jobId: string): Promise<void>;
    deleteJobsWithoutHistory(): Promise<void>;
    /** Deletes the photos that have no job, because the app was killed between the two writes. */
    deleteOrphanedPhotos(): Promise<void>;
    runJobs(): Promise<void>;
}

export function createImageJobs(dependencies: JobDependencies): ImageJobs {
    const { repository, files } = dependencies;
    const queue = createJobQueue(dependencies);
    /** Their photos are no orphans, even before their records are stored. */
    const createdJobIds = new Set<string>();

    async function storePage(
        jobId: string,
        { jpeg, width, height }: PreparedPhoto,
        saveRecord: (page: JobPage) => Promise<void>,
    ): Promise<void> {
        const photoPath = `${PHOTO_DIRECTORY}/${jobId}/${createId()}.jpg`;
        try {
            await files.writeBytes(photoPath, jpeg);
            await saveRecord({ photoPath, width, height, rotation: 0, blocks: null });
        } catch (error) {
            await files.deletePath(photoPath);
            throw error;
        }
    }

    async function editJob(jobId: string, edit: (job: ImageJob) => ImageJob): Promise<void> {
        queue.abortJob(jobId);
        try {
            await repository.updateJob(jobId, job => ({ ...edit(job), ...PENDING_STATE }));
        } finally {
            void queue.runJobs();
        }
    }

    function editPages(jobId: string, edit: (pages: JobPage[]) => JobPage[]): Promise<void> {
        return editJob(jobId, job => ({ ...job, ...summarizePages(edit(job.pages)) }));
    }

    async function deletePhotos(jobIds: string[]): Promise<void> {
        await Promise.all(jobIds.map(jobId => files.deletePath(`${PHOTO_DIRECTORY}/${jobId}`)));
    }

    return {
        async createJob(photo, kind, fallbackLanguage) {
            const id = createId();
            const createdAt = new Date().toISOString();
            const fields = { id, kind, createdAt, sourceLang: fallbackLanguage, isDirectionChosen: false, translationId: null };
            createdJobIds.add(id);
            await storePage(id, photo, page => repository.addJob({ ...fields, ...PENDING_STATE, ...summarizePages([page]) }));
            void queue.runJobs();
            return id;
        },

        addPage(jobId, photo) {
            return storePage(jobId, photo, page => editPages(jobId, pages => [...pages, page]));
        },

        async removePage(jobId, photoPath) {
            await editPages(jobId, pages => pages.filter(page => page.photoPath !== photoPath));
            await files.deletePath(photoPath);
        },

        correctBlock(jobId, blockIndex, text) {
            return editJob(jobId, job =>
                replaceBlocks(job, (block, index) =>
                    index === blockIndex
                        ? splitParagraphs(text).map(paragraph => ({ ...block, text: paragraph, translation: null }))
                        : block,
                ),
            );
        },

        swapDirection(jobId) {
            return editJob(jobId, job => ({
                ...replaceBlocks(job, block => ({ ...block, translation: null })),
                sourceLang: getOtherLanguage(job.sourceLang),
                isDirectionChosen: true,
            }));
        },

        retryJob(jobId) {
            return editPages(jobId, pages => pages.map(page => (page.blocks?.length ? page : { ...page, blocks: null })));
        },

        async deleteJob(jobId) {
            queue.abortJob(jobId);
            await repository.deleteJob(jobId);
            await deletePhotos([jobId]);
        },

        async deleteJobsWithoutHistory() {
            await deletePhotos(await repository.deleteJobsWithoutHistory());
        },

        async deleteOrphanedPhotos() {
            const [directoryNames, storedJobIds] = await Promise.all([files.listDirectory(PHOTO_DIRECTORY), repository.loadStoredJobIds()]);
            await deletePhotos(directoryNames.filter(name => !storedJobIds.has(name) && !createdJobIds.has(name)));
        },

        runJobs: queue.runJobs,
    };
}
