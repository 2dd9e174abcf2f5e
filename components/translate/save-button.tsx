import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/ui/icon-button';
import { historyCollection } from '~/db/repositories/history.repository';
import { useCollection } from '~/hooks/use-collection';
import { showToast } from '~/modules/toast';

interface SaveButtonProps {
    sourceText: string;
    resultText: string;
    disabled: boolean;
    /** Resolves to whether the item was written. */
    onSave: () => Promise<boolean>;
}

/** The bookmark is filled while the history has this translation. */
export function SaveButton({ sourceText, resultText, disabled, onSave }: SaveButtonProps): ReactNode {
    const { t } = useTranslation('translate');
    const { records } = useCollection(historyCollection);
    const isSaved = records.some(item => item.sourceText === sourceText && item.resultText === resultText);

    async function saveResult(): Promise<void> {
        if (await onSave()) {
            showToast({ message: t('result.saved') });
        }
    }

    return (
        <IconButton
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            label={t(isSaved ? 'result.saved' : 'result.save')}
            variant="card"
            color={isSaved ? 'primary' : 'foreground'}
            disabled={disabled}
            onPress={saveResult}
        />
    );
}
