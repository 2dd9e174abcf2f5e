import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '~/components/layout/navigate-back';
import { Screen } from '~/components/layout/screen';
import { SpeakButton } from '~/components/speech/speak-button';
import { DirectionBar } from '~/components/translate/direction-bar';
import { AlertDialog } from '~/components/ui/alert-dialog';
import { CopyButton } from '~/components/ui/copy-button';
import { FloatingBar } from '~/components/ui/floating-bar';
import { IconButton } from '~/components/ui/icon-button';
import { ignoreWriteError } from '~/db/storage-error';
import { useImageJobs } from '~/hooks/use-image-jobs';
import { getBlocks, getTranslatedText, type ImageJob } from '~/modules/image-jobs/image-job';
import { getOtherLanguage } from '~/modules/language';

interface JobLayoutProps {
    job: ImageJob;
    /** The photo or the pages, above the panel. */
    header: ReactNode;
    /** The widest button of the floating bar. */
    mainAction: ReactNode;
    children: ReactNode;
}

/** What a photo and a document share: deletion, the direction, and the floating bar. */
export function JobLayout({ job, header, mainAction, children }: JobLayoutProps): ReactNode {
    const { t } = useTranslation(['camera', 'common']);
    const imageJobs = useImageJobs();
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    const translatedText = getTranslatedText(job);

    function swapDirection(): void {
        imageJobs.swapDirection(job.id).catch(ignoreWriteError);
    }

    function deleteJob(): void {
        setIsConfirmingDeletion(false);
        imageJobs.deleteJob(job.id).then(navigateBack, ignoreWriteError);
    }

    return (
        <Screen
            hasPanel
            title={t(`kind.${job.kind}`)}
            header={header}
            headerRight={
                <IconButton icon="trash-outline" label={t('common:delete')} variant="plain" onPress={() => setIsConfirmingDeletion(true)} />
            }>
            {getBlocks(job.pages).length > 0 && <DirectionBar source={job.sourceLang} onToggle={swapDirection} onSwap={swapDirection} />}
            {children}
            {job.status !== 'failed' && (
                <View className="-mt-8 px-gutter pb-2.5">
                    <FloatingBar>
                        {job.status === 'done' && (
                            <>
                                <CopyButton text={translatedText} shape="round" />
                                <SpeakButton text={translatedText} lang={getOtherLanguage(job.sourceLang)} shape="round" />
                            </>
                        )}
                        {mainAction}
                    </FloatingBar>
                </View>
            )}
            {isConfirmingDeletion && (
                <AlertDialog
                    isDestructive
                    title={t('delete.title')}
                    message={t('delete.message', { count: job.pages.length })}
                    confirmLabel={t('common:delete')}
                    onConfirm={deleteJob}
                    onCancel={() => setIsConfirmingDeletion(false)}
                />
            )}
        </Screen>
    );
}
