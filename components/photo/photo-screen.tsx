import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/components/layout/screen';
import { CollectionPlaceholder } from '~/components/record-list/collection-placeholder';
import { EmptyState } from '~/components/ui/empty-state';
import { imageJobsCollection } from '~/db/repositories/image-jobs.repository';
import { useAnnouncement } from '~/hooks/use-announcement';
import { useCollection } from '~/hooks/use-collection';
import { getTranslatedText } from '~/modules/image-jobs/image-job';
import { CorrectionSheet } from './correction-sheet';
import { describeJobStatus } from './describe-job-status';
import { DocumentView } from './document-view';
import { ImageView } from './image-view';

export function PhotoScreen(): ReactNode {
    const { t } = useTranslation('camera');
    const { id } = useLocalSearchParams<{ id: string }>();
    const jobs = useCollection(imageJobsCollection);
    const job = jobs.records.find(record => record.id === id);
    const [correctedIndex, setCorrectedIndex] = useState<number>();

    useAnnouncement(job && (job.status === 'done' && job.kind === 'image' ? getTranslatedText(job) : describeJobStatus(job)));

    if (!job) {
        const action = { label: t('newPhoto'), onPress: () => router.dismissTo('/camera') };
        return (
            <Screen title={t('kind.image')} hasPanel>
                {jobs.status === 'ready' ? (
                    <EmptyState icon="image-outline" title={t('missing.title')} message={t('missing.message')} action={action} />
                ) : (
                    <CollectionPlaceholder collection={jobs} />
                )}
            </Screen>
        );
    }

    const JobView = job.kind === 'image' ? ImageView : DocumentView;
    return (
        <>
            <JobView key={job.id} job={job} onCorrect={setCorrectedIndex} />
            {correctedIndex !== undefined && (
                <CorrectionSheet job={job} blockIndex={correctedIndex} onClose={() => setCorrectedIndex(undefined)} />
            )}
        </>
    );
}
