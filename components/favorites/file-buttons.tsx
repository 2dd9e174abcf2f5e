import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '~/components/ui/bottom-sheet';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { importFavorites } from '~/db/repositories/favorites.repository';
import { StorageWriteError } from '~/db/storage-error';
import { useServices } from '~/hooks/use-services';
import type { Favorite } from '~/modules/favorites/favorite';
import { FavoritesFileError } from '~/modules/favorites/file-error';
import { parseFavorites } from '~/modules/favorites/parse-favorites';
import { serializeFavorites } from '~/modules/favorites/serialize-favorites';
import { showToast } from '~/modules/toast';

export function ExportButton({ favorites }: { favorites: readonly Favorite[] }): ReactNode {
    const { t } = useTranslation('favorites');
    const { sharing } = useServices();

    function exportFile(): void {
        const fileName = `pontje-favorites-${lightFormat(new Date(), 'yyyy-MM-dd')}.csv`;
        sharing
            .shareTextFile({ fileName, mimeType: 'text/csv', content: serializeFavorites(favorites) })
            .catch(() => showToast({ message: t('export.failed') }));
    }

    return (
        <IconButton
            icon="share-outline"
            label={t('export.action')}
            variant="plain"
            disabled={favorites.length === 0}
            onPress={exportFile}
        />
    );
}

export function ImportButton(): ReactNode {
    const { t } = useTranslation('favorites');
    const { sharing } = useServices();
    const [isImporting, setIsImporting] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string>();

    async function importFile(): Promise<void> {
        setIsImporting(true);
        try {
            const content = await sharing.pickTextFile();
            if (content !== undefined) {
                const { addedCount, mergedCount } = await importFavorites(parseFavorites(content, new Date()));
                const added = t('import.added', { count: addedCount });
                showToast({ message: mergedCount > 0 ? `${added} ${t('import.merged', { count: mergedCount })}` : added });
            }
        } catch (error) {
            if (error instanceof FavoritesFileError) {
                setErrorMessage(t(`import.error.${error.code}`, { ...error.details }));
            } else if (!(error instanceof StorageWriteError)) {
                setErrorMessage(t('import.error.unreadable'));
            }
        } finally {
            setIsImporting(false);
        }
    }

    return (
        <>
            <IconButton
                icon="download-outline"
                label={t('import.action')}
                variant="plain"
                isLoading={isImporting}
                disabled={isImporting}
                onPress={importFile}
            />
            {errorMessage !== undefined && (
                <BottomSheet title={t('import.failedTitle')} onClose={() => setErrorMessage(undefined)}>
                    <Text role="alert" size="lg" className="pb-4">
                        {errorMessage}
                    </Text>
                </BottomSheet>
            )}
        </>
    );
}
