import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/ui/card';
import { Skeleton } from '~/components/ui/skeleton';
import { Text } from '~/components/ui/text';
import { useServices } from '~/hooks/use-services';
import { hasErrorCode } from '~/modules/api/service-error';
import { getRequiredBytes, RESERVED_BYTES, type PackState } from '~/modules/offline-pack/pack-installer';
import { usePackAvailability } from './hooks/use-pack-availability';
import { usePackInstaller } from './hooks/use-pack-installer';
import { InstalledPackActions } from './installed-pack-actions';
import { PackDownload } from './pack-download';
import { PackErrorNotice } from './pack-error-notice';
import { PackFacts } from './pack-facts';
import { PackHeading } from './pack-heading';
import { PackProgress } from './pack-progress';

function getStatus({ progress, pending, installed }: PackState): 'installing' | 'paused' | 'installed' | 'notInstalled' {
    if (progress) {
        return 'installing';
    }
    if (installed) {
        return 'installed';
    }
    return pending ? 'paused' : 'notInstalled';
}

/** The pack's card in Settings. */
export function OfflinePackSection(): ReactNode {
    const { t } = useTranslation('pack');
    const { inference } = useServices();
    const { availability, refreshAvailability } = usePackAvailability();
    const installer = usePackInstaller();
    const { installed, pending, downloadedBytes, error } = installer;
    const shownPack = pending ?? installed ?? availability.manifest;
    const isBasic = (installed ?? shownPack)?.edition === 'basic';
    const fullDescription = t(inference.isAvailable ? 'description.full' : 'description.withoutRuntime');

    useEffect(() => {
        if (hasErrorCode(error, 'pack_changed')) {
            refreshAvailability();
        }
    }, [error, refreshAvailability]);

    if (installer.isLoading) {
        return (
            <Card>
                <Skeleton lineCount={4} />
            </Card>
        );
    }
    return (
        <Card className="gap-3">
            <PackHeading
                icon={installed ? 'cloud-done' : 'cloud-download-outline'}
                title={t(isBasic ? 'basicTitle' : 'title')}
                subtitle={t(`status.${getStatus(installer)}`)}
            />
            <Text>{isBasic ? t('description.basic') : fullDescription}</Text>
            {shownPack && <PackFacts manifest={shownPack} isInstalled={shownPack === installed} />}
            {error && (
                <PackErrorNotice error={error} requiredBytes={pending ? getRequiredBytes(pending, downloadedBytes) : RESERVED_BYTES} />
            )}
            {pending && (
                <PackProgress
                    totalBytes={pending.sizeBytes}
                    downloadedBytes={downloadedBytes}
                    progress={installer.progress}
                    onPause={installer.pauseInstall}
                    onResume={() => installer.installPack(pending)}
                    onCancel={installer.cancelInstall}
                />
            )}
            {!pending && installed && (
                <InstalledPackActions
                    installed={installed}
                    available={availability.manifest}
                    onUpdate={installer.installPack}
                    onDelete={installer.deletePack}
                />
            )}
            {!pending && !installed && (
                <PackDownload availability={availability} onDownload={installer.installPack} onRetry={refreshAvailability} />
            )}
        </Card>
    );
}
