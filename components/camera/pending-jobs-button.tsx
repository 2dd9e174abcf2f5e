import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import { MAX_CONTROL_FONT_SCALE } from '~/components/ui/text';
import type { ImageJob } from '~/modules/image-jobs/image-job';
import { isUnfinished } from '~/modules/image-jobs/job-queue';

/** Counts the jobs that are waiting, or else those that failed. Renders nothing when every job is done. */
export function PendingJobsButton({ jobs, onPress }: { jobs: readonly ImageJob[]; onPress: () => void }): ReactNode {
    const { t } = useTranslation('camera');
    const pendingCount = jobs.filter(isUnfinished).length;
    const failedCount = jobs.filter(job => job.status === 'failed').length;
    const props = { variant: 'plain', size: 'sm', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE, onPress } as const;

    if (pendingCount > 0) {
        return <Button icon="time-outline" label={t('photos.pending', { count: pendingCount })} {...props} />;
    }
    return (
        failedCount > 0 && (
            <Button icon="alert-circle-outline" tone="destructive" label={t('photos.failed', { count: failedCount })} {...props} />
        )
    );
}
