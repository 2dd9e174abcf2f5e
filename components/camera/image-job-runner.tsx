import { router, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { describeJobStatus } from '~/components/photo/describe-job-status';
import { subscribeToHistoryRemovals } from '~/db/repositories/history.repository';
import { imageJobsCollection } from '~/db/repositories/image-jobs.repository';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useForegroundEffect } from '~/hooks/use-foreground-effect';
import { useImageJobs } from '~/hooks/use-image-jobs';
import { i18n } from '~/i18n/i18n';
import type { ImageJob } from '~/modules/image-jobs/image-job';
import { isUnfinished } from '~/modules/image-jobs/job-queue';
import { showToast, toastStore } from '~/modules/toast';

/** A cleanup that fails is repeated at the next start. */
function ignoreCleanupError(): void {}

function showResultToast(job: ImageJob): void {
    // Replacing a toast with an action could take away an Undo.
    if (!toastStore.getState().toast?.action) {
        showToast({
            message: job.status === 'done' ? i18n.t('camera:finished.done') : describeJobStatus(job),
            action: { label: i18n.t('camera:finished.view'), onPress: () => router.navigate(`/photo/${job.id}`) },
        });
    }
}

/** Runs the image jobs on every screen, reports those that finish out of sight, and deletes photos whose history item is gone. */
export function ImageJobRunner(): ReactNode {
    const imageJobs = useImageJobs();
    const isOnline = useIsOnline();
    const pathname = usePathname();

    useEffect(() => void imageJobs.runJobs(), [imageJobs, isOnline]);

    // iOS reports no network change to an app in the background.
    useForegroundEffect(imageJobs.runJobs);

    useEffect(() => {
        imageJobs.deleteJobsWithoutHistory().then(imageJobs.deleteOrphanedPhotos).catch(ignoreCleanupError);
        return subscribeToHistoryRemovals(() => imageJobs.deleteJobsWithoutHistory().catch(ignoreCleanupError));
    }, [imageJobs]);

    useEffect(() => {
        return imageJobsCollection.store.subscribe(({ records }, previous) => {
            const runningId = previous.records.find(job => job.status === 'processing')?.id;
            const job = records.find(({ id }) => id === runningId);
            if (job && !isUnfinished(job) && pathname !== `/photo/${job.id}`) {
                showResultToast(job);
            }
        });
    }, [pathname]);

    return null;
}
