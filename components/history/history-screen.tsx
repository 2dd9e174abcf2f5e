import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdSlot } from '~/components/ads/ad-slot';
import { Screen } from '~/components/layout/screen';
import { Button } from '~/components/ui/button';
import { MAX_CONTROL_FONT_SCALE } from '~/components/ui/text';
import { historyCollection } from '~/db/repositories/history.repository';
import { useCollection } from '~/hooks/use-collection';
import { ClearHistoryDialog } from './clear-history-dialog';
import { HistoryList } from './history-list';

export function HistoryScreen(): ReactNode {
    const { t } = useTranslation('history');
    const history = useCollection(historyCollection);
    const [isConfirmingClear, setIsConfirmingClear] = useState(false);

    return (
        <Screen
            hasPanel
            title={t('title')}
            headerRight={
                history.records.length > 0 && (
                    <Button
                        label={t('clearAll')}
                        variant="plain"
                        tone="destructive"
                        size="md"
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        onPress={() => setIsConfirmingClear(true)}
                    />
                )
            }>
            <HistoryList history={history} />
            <AdSlot />
            {isConfirmingClear && <ClearHistoryDialog onClose={() => setIsConfirmingClear(false)} />}
        </Screen>
    );
}
