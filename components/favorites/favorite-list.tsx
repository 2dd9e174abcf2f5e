import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordSearch } from '~/components/record-list/hooks/use-record-search';
import { SearchableList } from '~/components/record-list/searchable-list';
import { EmptyState } from '~/components/ui/empty-state';
import type { CollectionView } from '~/hooks/use-collection';
import type { Favorite } from '~/modules/favorites/favorite';
import { createSearchIndex } from '~/utils/text-search';
import { formatCardStatus } from './card-status';
import { FavoriteRow } from './favorite-row';
import { NoFavoritesState } from './no-favorites-state';

const searchIndex = createSearchIndex<Favorite>(({ word, translation, article, note }) => [word, translation, article ?? '', note]);

interface FavoriteListProps {
    favorites: CollectionView<Favorite>;
    now: Date;
    onEdit: (favorite: Favorite) => void;
}

export function FavoriteList({ favorites, now, onEdit }: FavoriteListProps): ReactNode {
    const { t } = useTranslation('favorites');
    const search = useRecordSearch(favorites.records, searchIndex);
    return (
        <SearchableList
            collection={favorites}
            search={search}
            renderItem={({ item }) => <FavoriteRow favorite={item} cardStatus={formatCardStatus(item.card, now)} onEdit={onEdit} />}
            emptyState={<NoFavoritesState />}
            noMatchesState={<EmptyState icon="search-outline" title={t('noMatches.title')} message={t('noMatches.message')} />}
        />
    );
}
