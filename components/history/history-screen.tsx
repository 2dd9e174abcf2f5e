import type { ListRenderItemInfo } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdSlot } from '~/components/ads/ad-slot';
import { Screen } from '~/components/layout/screen';
import { useRecordSearch } from '~/components/record-list/hooks/use-record-search';
import { SearchableList } from '~/components/record-list/searchable-list';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { historyCollection } from '~/db/repositories/history.repository';
import { MAX_HISTORY_SIZE, type Translation } from '~/db/schemas/translation';
import { useCollection } from '~/hooks/use-collection';
import { useCurrentTime } from '~/hooks/use-current-time';
import { formatDay } from '~/i18n/format-date';
import { createSearchIndex, getExcerpt } from '~/utils/text-search';
import { ClearHistoryDialog } from './clear-history-dialog';
import { HistoryRow } from './history-row';

const searchIndex = createSearchIndex<Translation>(item => [item.sourceText, item.resultText]);

export function HistoryScreen(): ReactNode {
    const { t } = useTranslation('history');
    const history = useCollection(historyCollection);
    const now = useCurrentTime();
    const [isConfirmingClear, setIsConfirmingClear] = useState(false);
    const search = useRecordSearch(history.records, searchIndex);

    function renderItem({ item, index }: ListRenderItemInfo<Translation>): ReactElement {
        const startsDay = index === 0 || !isSameDay(item.createdAt, search.matches[index - 1].createdAt);
        return (
            <HistoryRow
                translation={item}
                dayHeading={startsDay ? formatDay(item.createdAt, now) : undefined}
                sourceExcerpt={getExcerpt(item.sourceText, search.terms)}
                resultExcerpt={getExcerpt(item.resultText, search.terms)}
            />
        );
    }

    return (
        <Screen
            hasPanel
            title={t('title')}
            headerRight={
                history.records.length > 0 && (
                    <Button label={t('clearAll')} variant="plain" tone="destructive" size="md" onPress={() => setIsConfirmingClear(true)} />
                )
            }>
            <SearchableList
                collection={history}
                search={search}
                renderItem={renderItem}
                emptyState={
                    <EmptyState
                        icon="time-outline"
                        title={t('empty.title')}
                        message={t('empty.message', { limit: MAX_HISTORY_SIZE })}
                        action={{ label: t('empty.action'), onPress: () => router.dismissTo('/') }}
                    />
                }
                noMatchesState={<EmptyState icon="search-outline" title={t('noMatches.title')} message={t('noMatches.message')} />}
            />
            <AdSlot />
            {isConfirmingClear && <ClearHistoryDialog onClose={() => setIsConfirmingClear(false)} />}
        </Screen>
    );
}
