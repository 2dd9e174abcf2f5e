import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AlertDialogProps } from '~/components/ui/alert-dialog';
import { BottomSheet } from '~/components/ui/bottom-sheet';
import { Button } from '~/components/ui/button';
import { ignoreWriteError } from '~/db/storage-error';
import { useImageJobs } from '~/hooks/use-image-jobs';
import type { ImageJob } from '~/modules/image-jobs/image-job';
import { rotateSize } from '~/modules/image-jobs/photo-layout';
import { MarkedPhoto } from './marked-photo';

interface PageSheetProps {
    job: ImageJob;
    pageIndex: number;
    onClose: () => void;
}

/** Shows the whole photo of one page of a document. */
export function PageSheet({ job, pageIndex, onClose }: PageSheetProps): ReactNode {
    const { t } = useTranslation(['camera', 'common']);
    const imageJobs = useImageJobs();
    const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
    const page = job.pages[pageIndex];
    const number = pageIndex + 1;
    const { width, height } = rotateSize(page, page.rotation);
    const removalDialog: AlertDialogProps = {
        isDestructive: true,
        title: t('document.removePageTitle', { number }),
        message: t('document.removePageMessage'),
        confirmLabel: t('common:delete'),
        onConfirm: removePage,
        onCancel: () => setIsConfirmingRemoval(false),
    };

    function removePage(): void {
        onClose();
        imageJobs.removePage(job.id, page.photoPath).catch(ignoreWriteError);
    }

    return (
        <BottomSheet
            title={t('document.page', { number })}
            onClose={onClose}
            dialog={isConfirmingRemoval ? removalDialog : undefined}
            footer={
                job.pages.length > 1 && (
                    <Button
                        label={t('document.removePage')}
                        variant="neutral"
                        tone="destructive"
                        onPress={() => setIsConfirmingRemoval(true)}
                    />
                )
            }>
            <View style={{ aspectRatio: width / height }}>
                <MarkedPhoto page={{ ...page, blocks: null }} />
            </View>
        </BottomSheet>
    );
}
