import { router, type Href } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeJobStatus } from '~/components/photo/describe-job-status';
import { PageThumbnail } from '~/components/photo/page-image';
import { BottomSheet } from '~/components/ui/bottom-sheet';
import { Button } from '~/components/ui/button';
import { IconButton } from '~/components/ui/icon-button';
import { Separator } from '~/components/ui/separator';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { ignoreWriteError } from '~/db/storage-error';
import { useCurrentTime } from '~/hooks/use-current-time';
import { useImageJobs } from '~/hooks/use-image-jobs';
import { formatDay, formatTime } from '~/i18n/format-date';
import { getTranslatedText, type ImageJob } from '~/modules/image-jobs/image-job';

const MAX_DONE_JOB_COUNT = 10;
const PREVIEW_LENGTH = 80;

function JobRow({ job, onPress }: { job: ImageJob; onPress: () => void }): ReactNode {
    const { t } = useTranslation(['camera', 'common']);
    const imageJobs = useImageJobs();
    const now = useCurrentTime();
    const isFailed = job.status === 'failed';
    const title = job.status === 'done' ? getTranslatedText(job).slice(0, PREVIEW_LENGTH).replace(/\n+/g, ' · ') : describeJobStatus(job);
    return (
        <View className="flex-row items-center gap-2">
            <SpringPressable
                pressedScale={0.99}
                onPress={onPress}
                containerClassName="flex-1"
                className="flex-row items-center gap-3 py-2.5">
                <PageThumbnail page={job.pages[0]} size={56} />
                <View className="flex-1">
                    <Text size="lg" tone={isFailed ? 'destructive' : 'default'} numberOfLines={job.status === 'done' ? 1 : undefined}>
                        {title}
                    </Text>
                    <Text size="sm" tone="muted">
                        {[t(`kind.${job.kind}`), formatDay(job.createdAt, now), formatTime(job.createdAt)].join(' · ')}
                    </Text>
                </View>
            </SpringPressable>
            {isFailed && (
                <IconButton icon="refresh" label={t('common:retry')} onPress={() => imageJobs.retryJob(job.id).catch(ignoreWriteError)} />
            )}
        </View>
    );
}

/** Lists every job that is not done, and then the latest ones that are. */
export function JobListSheet({ jobs, onClose }: { jobs: readonly ImageJob[]; onClose: () => void }): ReactNode {
    const { t } = useTranslation('camera');
    const doneJobs = jobs.filter(job => job.status === 'done');
    const listedJobs = [...jobs.filter(job => job.status !== 'done'), ...doneJobs.slice(0, MAX_DONE_JOB_COUNT)];

    function openScreen(href: Href): void {
        onClose();
        router.navigate(href);
    }

    return (
        <BottomSheet title={t('photos.title')} onClose={onClose}>
            {jobs.length === 0 && (
                <Text tone="muted" className="pb-6">
                    {t('photos.empty')}
                </Text>
            )}
            {listedJobs.map((job, index) => (
                <Fragment key={job.id}>
                    {index > 0 && <Separator />}
                    <JobRow job={job} onPress={() => openScreen(`/photo/${job.id}`)} />
                </Fragment>
            ))}
            {doneJobs.length > MAX_DONE_JOB_COUNT && (
                <Button label={t('photos.history')} variant="plain" onPress={() => openScreen('/history')} />
            )}
        </BottomSheet>
    );
}
