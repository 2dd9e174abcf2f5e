import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertDialog } from '~/components/ui/alert-dialog';
import { Button } from '~/components/ui/button';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { useSizeFormatter } from './hooks/use-size-formatter';
import { PackNotice } from './pack-notice';

interface InstalledPackActionsProps {
    installed: PackManifest;
    /** The server's pack, when it is known. */
    available?: PackManifest;
    onUpdate(manifest: PackManifest): void;
    onDelete(): void;
}

/** A server that lost its downloads serves a basic pack, which must not replace a full one. */
function getUpdateKind(installed: PackManifest, available: PackManifest): 'update' | 'upgrade' | undefined {
    if (installed.edition !== available.edition) {
        return available.edition === 'full' ? 'upgrade' : undefined;
    }
    return installed.version === available.version ? undefined : 'update';
}

export function InstalledPackActions({ installed, available, onUpdate, onDelete }: InstalledPackActionsProps): ReactNode {
    const { t } = useTranslation(['pack', 'common']);
    const formatSize = useSizeFormatter();
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    const updateKind = available && getUpdateKind(installed, available);

    function confirmDeletion(): void {
        setIsConfirmingDeletion(false);
        onDelete();
    }

    return (
        <>
            {updateKind && (
                <>
                    <PackNotice icon="sparkles-outline" message={t(`${updateKind}Available`)} />
                    <Button
                        label={t(`action.${updateKind}`, { size: formatSize(available.sizeBytes) })}
                        onPress={() => onUpdate(available)}
                    />
                </>
            )}
            <Button label={t('action.delete')} variant="neutral" tone="destructive" onPress={() => setIsConfirmingDeletion(true)} />
            {isConfirmingDeletion && (
                <AlertDialog
                    isDestructive
                    title={t('deleteDialog.title')}
                    message={t('deleteDialog.message', { size: formatSize(installed.unpackedBytes) })}
                    confirmLabel={t('common:delete')}
                    onConfirm={confirmDeletion}
                    onCancel={() => setIsConfirmingDeletion(false)}
                />
            )}
        </>
    );
}
