import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertDialogProps } from '~/components/ui/alert-dialog';
import { BottomSheet } from '~/components/ui/bottom-sheet';
import { Button } from '~/components/ui/button';
import { TextField } from '~/components/ui/text-field';
import { ignoreWriteError } from '~/db/storage-error';
import { useImageJobs } from '~/hooks/use-image-jobs';
import { getBlocks, type ImageJob } from '~/modules/image-jobs/image-job';

interface CorrectionSheetProps {
    job: ImageJob;
    blockIndex: number;
    onClose: () => void;
}

export function CorrectionSheet({ job, blockIndex, onClose }: CorrectionSheetProps): ReactNode {
    const { t } = useTranslation('camera');
    const imageJobs = useImageJobs();
    const blocks = getBlocks(job.pages);
    const [recognizedText] = useState(blocks[blockIndex]?.text ?? '');
    const [text, setText] = useState(recognizedText);
    const [isSaving, setIsSaving] = useState(false);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const isEmpty = text.trim() === '';
    const removesBlock = isEmpty && blocks.length > 1;
    const discardDialog: AlertDialogProps = {
        isDestructive: true,
        title: t('correct.discardTitle'),
        message: t('correct.discardMessage'),
        confirmLabel: t('correct.discard'),
        onConfirm: onClose,
        onCancel: () => setIsConfirmingDiscard(false),
    };

    async function saveCorrection(): Promise<void> {
        setIsSaving(true);
        await imageJobs.correctBlock(job.id, blockIndex, text).then(onClose, ignoreWriteError);
        setIsSaving(false);
    }

    return (
        <BottomSheet
            title={t('correct.action')}
            onClose={text === recognizedText ? onClose : () => setIsConfirmingDiscard(true)}
            dialog={isConfirmingDiscard ? discardDialog : undefined}
            footer={
                <Button
                    label={t(removesBlock ? 'correct.remove' : 'correct.submit')}
                    size="xl"
                    isLoading={isSaving}
                    disabled={isEmpty && !removesBlock}
                    onPress={saveCorrection}
                />
            }>
            {/* The keyboard's language is usually not that of the text. */}
            <TextField label={t('correct.field')} multiline autoFocus autoCorrect={false} value={text} onChangeText={setText} />
        </BottomSheet>
    );
}
