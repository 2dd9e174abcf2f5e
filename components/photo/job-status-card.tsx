import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { historyCollection } from '~/db/repositories/history.repository';
import { ignoreWriteError } from '~/db/storage-error';
import { useCollection } from '~/hooks/use-collection';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useImageJobs } from '~/hooks/use-image-jobs';
import type { ImageJob, JobError } from '~/modules/image-jobs/image-job';
import { useColors } from '~/theme/use-colors';
import { describeJobStatus } from './describe-job-status';

interface StatusCardProps {
    icon: ReactNode;
    title: string;
    message?: string;
    children?: ReactNode;
}

function StatusCard({ icon, title, message, children }: StatusCardProps): ReactNode {
    return (
        <Card variant="neutral" className="my-2 gap-1">
            <View className="flex-row items-center gap-2">
                {icon}
                <Text role="heading" size="lg" weight="semibold" className="flex-1">
                    {title}
                </Text>
            </View>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            {children}
        </Card>
    );
}

function FailureCard({ job, error }: { job: ImageJob; error: JobError }): ReactNode {
    const { t } = useTranslation(['camera', 'common']);
    const imageJobs = useImageJobs();
    const needsNewPhoto = (error === 'no_text' || error === 'unreadable_photo') && job.pages.length === 1;

    function replacePhoto(): void {
        imageJobs.deleteJob(job.id).then(() => router.dismissTo('/camera'), ignoreWriteError);
    }

    return (
        <StatusCard
            icon={
                error === 'no_text' ? (
                    <Icon name="scan-outline" size={22} />
                ) : (
                    <Icon name="alert-circle-outline" size={22} color="destructive-text" />
                )
            }
            title={describeJobStatus(job)}
            message={t(`error.${error}.message`)}>
            <View className="mt-2 flex-row flex-wrap gap-2">
                {needsNewPhoto && <Button label={t('retake')} className="shrink grow" onPress={replacePhoto} />}
                <Button
                    label={t('common:retry')}
                    variant={needsNewPhoto ? 'card' : 'primary'}
                    className="shrink grow"
                    onPress={() => imageJobs.retryJob(job.id).catch(ignoreWriteError)}
                />
            </View>
        </StatusCard>
    );
}

/** Says why `job` has no translation yet, or that its translation is approximate. */
export function JobStatusCard({ job }: { job: ImageJob }): ReactNode {
    const { t } = useTranslation(['camera', 'common', 'translate']);
    const colors = useColors();
    const isOnline = useIsOnline();
    const translation = useCollection(historyCollection).records.find(({ id }) => id === job.translationId);

    if (job.error) {
        return <FailureCard job={job} error={job.error} />;
    }
    if (job.status === 'pending') {
        const icon = <Icon name={isOnline ? 'time-outline' : 'cloud-offline-outline'} size={22} />;
        return <StatusCard icon={icon} title={describeJobStatus(job)} message={t(isOnline ? 'pending.queued' : 'pending.offline')} />;
    }
    if (job.status === 'processing') {
        return <StatusCard icon={<ActivityIndicator aria-hidden color={colors.primary} />} title={describeJobStatus(job)} />;
    }
    return (
        translation?.isApproximate && (
            <Text size="sm" tone="muted" className="my-1">
                {t(translation.engine === 'offline' ? 'common:approximate' : 'translate:result.wordByWord')}
            </Text>
        )
    );
}
