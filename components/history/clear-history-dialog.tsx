import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertDialog } from '~/components/ui/alert-dialog';
import { clearDictionaryCache } from '~/db/repositories/dictionary-cache.repository';
import { clearHistory } from '~/db/repositories/history.repository';
import { ignoreWriteError } from '~/db/storage-error';
import { showToast } from '~/modules/toast';

export function ClearHistoryDialog({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation('history');

    function confirmClear(): void {
        onClose();
        // The dictionary lists its cache as recent words, which would still show what was translated.
        Promise.all([clearHistory(), clearDictionaryCache()]).then(() => showToast({ message: t('cleared') }), ignoreWriteError);
    }

    return (
        <AlertDialog
            isDestructive
            title={t('confirmClear.title')}
            message={t('confirmClear.message')}
            confirmLabel={t('confirmClear.action')}
            onConfirm={confirmClear}
            onCancel={onClose}
        />
    );
}
