import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import { useServices } from '~/hooks/use-services';
import { formatDocumentHtml } from '~/modules/image-jobs/document-html';
import type { ImageJob } from '~/modules/image-jobs/image-job';
import { getDirection } from '~/modules/language';
import { showToast } from '~/modules/toast';

export function SharePdfButton({ job, includesOriginal }: { job: ImageJob; includesOriginal: boolean }): ReactNode {
    const { t } = useTranslation(['camera', 'common']);
    const { sharing } = useServices();
    const [isSharing, setIsSharing] = useState(false);

    async function sharePdf(): Promise<void> {
        const date = format(job.createdAt, 'yyyy-MM-dd');
        const html = formatDocumentHtml(job, {
            title: t('document.translation'),
            subtitle: ['Pontje', t(`common:direction.${getDirection(job.sourceLang)}`), date].join(' · '),
            pageHeadings: job.pages.map((_, index) => t('document.page', { number: index + 1 })),
            includesOriginal,
        });
        setIsSharing(true);
        await sharing.sharePdf(html, t('document.fileName', { date })).catch(() => showToast({ message: t('document.shareFailed') }));
        setIsSharing(false);
    }

    return (
        <Button
            label={t('document.sharePdf')}
            size="xl"
            className="flex-1"
            isLoading={isSharing}
            disabled={job.status !== 'done'}
            onPress={sharePdf}
        />
    );
}
