import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import { Skeleton } from '~/components/ui/skeleton';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import type { PackAvailability } from './hooks/use-pack-availability';
import { PackNotice } from './pack-notice';

interface PackDownloadProps {
    availability: PackAvailability;
    onDownload(manifest: PackManifest): void;
    onRetry(): void;
}

/** The download button of a phone without a pack, or the reason why there is none. */
export function PackDownload({ availability, onDownload, onRetry }: PackDownloadProps): ReactNode {
    const { t } = useTranslation(['pack', 'common']);
    switch (availability.status) {
        case 'loading':
            return <Skeleton />;
        case 'available':
            return <Button label={t('action.download')} icon="arrow-down" onPress={() => onDownload(availability.manifest)} />;
        case 'offline':
            return <PackNotice icon="cloud-offline-outline" message={t('availability.offline')} />;
        case 'preparing':
            return <PackNotice icon="hourglass-outline" message={t('availability.preparing')} />;
        case 'unsupported':
            return <PackNotice icon="arrow-up-circle-outline" message={t('availability.unsupported')} />;
        case 'failed':
            return (
                <>
                    <PackNotice isError icon="alert-circle-outline" message={t('availability.failed')} />
                    <Button label={t('common:retry')} variant="neutral" onPress={onRetry} />
                </>
            );
    }
}
