import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '~/components/ui/search-field';
import { Text } from '~/components/ui/text';
import type { CollectionView } from '~/hooks/use-collection';
import { CollectionPlaceholder } from './collection-placeholder';
import type { RecordSearch } from './hooks/use-record-search';

/** The pixels rendered beyond each edge of the viewport. A search renders all of those rows again before its first frame. */
const DRAW_DISTANCE = 200;
const CONTENT_STYLE = { paddingBottom: 18 };
/** Anchoring to the first visible row would leave a restored first row, or new search results, above the viewport. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface SearchableListProps<T> {
    collection: CollectionView<T>;
    search: RecordSearch<T>;
    /** Rows are recycled: one mounted row shows different records over time. */
    renderItem: ListRenderItem<T>;
    /** Shown when `collection` has no records. */
    emptyState: ReactNode;
    /** Shown when no record matches. */
    noMatchesState: ReactNode;
}

function getRecordId(record: { id: string }): string {
    return record.id;
}

/** The records of a collection below a search field, with the loading, error and empty states. */
export function SearchableList<T extends { id: string }>({
    collection,
    search,
    renderItem,
    emptyState,
    noMatchesState,
}: SearchableListProps<T>): ReactNode {
    const { t } = useTranslation();
    const listRef = useRef<FlashListRef<T>>(null);

    function changeQuery(query: string): void {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
        search.setQuery(query);
    }

    if (collection.status !== 'ready') {
        return <CollectionPlaceholder collection={collection} />;
    }
    const hasRecords = collection.records.length > 0;
    return (
        <>
            {hasRecords && <SearchField value={search.query} onChangeText={changeQuery} className="mx-gutter mb-1 mt-gutter" />}
            {collection.unreadableIds.length > 0 && (
                <Text size="sm" tone="destructive" className="px-gutter pt-3">
                    {t('storage.unreadable', { count: collection.unreadableIds.length })}
                </Text>
            )}
            {search.matches.length === 0 && (hasRecords ? noMatchesState : emptyState)}
            {search.matches.length > 0 && (
                <FlashList
                    ref={listRef}
                    data={search.matches}
                    keyExtractor={getRecordId}
                    renderItem={renderItem}
                    drawDistance={DRAW_DISTANCE}
                    maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
                    keyboardDismissMode="on-drag"
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={CONTENT_STYLE}
                />
            )}
        </>
    );
}
