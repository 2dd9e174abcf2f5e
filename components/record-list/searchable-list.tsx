import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';
import { SearchField } from '~/components/ui/search-field';
import { Text } from '~/components/ui/text';
import type { CollectionView } from '~/hooks/use-collection';
import { CollectionPlaceholder } from './collection-placeholder';

/** In screen heights. A search replaces every mounted row, so few are kept beyond the visible ones. */
const RENDER_WINDOW_SIZE = 5;

interface SearchableListProps<T> {
    collection: CollectionView<T>;
    /** The records of `collection` that match `query`. */
    matches: readonly T[];
    query: string;
    onChangeQuery: (query: string) => void;
    renderItem: ListRenderItem<T>;
    /** Shown when `collection` has no records. */
    emptyState: ReactElement;
    /** Shown when no record matches. */
    noMatchesState: ReactElement;
}

/** The records of a collection below a search field, with the loading, error and empty states. */
export function SearchableList<T extends { id: string }>(props: SearchableListProps<T>): ReactNode {
    const { collection, matches, query, onChangeQuery, renderItem, emptyState, noMatchesState } = props;
    const { t } = useTranslation();
    const listRef = useRef<FlatList<T>>(null);

    function changeQuery(newQuery: string): void {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
        onChangeQuery(newQuery);
    }

    if (collection.status !== 'ready') {
        return <CollectionPlaceholder collection={collection} />;
    }
    const hasRecords = collection.records.length > 0;
    return (
        <>
            {hasRecords && <SearchField value={query} onChangeText={changeQuery} className="mx-gutter mb-1 mt-gutter" />}
            {collection.unreadableIds.length > 0 && (
                <Text size="sm" tone="destructive" className="px-gutter pt-3">
                    {t('storage.unreadable', { count: collection.unreadableIds.length })}
                </Text>
            )}
            {matches.length === 0 && (hasRecords ? noMatchesState : emptyState)}
            {matches.length > 0 && (
                <FlatList
                    ref={listRef}
                    data={matches}
                    renderItem={renderItem}
                    windowSize={RENDER_WINDOW_SIZE}
                    keyboardDismissMode="on-drag"
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="pb-gutter"
                />
            )}
        </>
    );
}
