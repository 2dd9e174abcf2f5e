import type { ListRenderItemInfo } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordSearch } from '~/components/record-list/hooks/use-record-search';
import { SearchableList } from '~/components/record-list/searchable-list';
import { EmptyState } from '~/components/ui/empty-state';
import { MAX_HISTORY_SIZE, type Translation } from '~/db/schemas/translation';
import type { CollectionView } from '~/hooks/use-collection';
import { useCurrentTime } from '~/hooks/use-current-time';
import { formatDay } from '~/i18n/format-date';
import { createSearchIndex, getExcerpt } from '~/utils/text-search';
import { HistoryRow } from './history-row';

const searchIndex = createSearchIndex<Translation>(item => [item.sourceText, item.resultText]);

export function HistoryList({ history }: { history: CollectionView<Translation> }): ReactNode {
    const { t } = useTranslation('history');
    const now = useCurrentTime();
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
    );
}
