import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdSlot } from '~/components/ads/ad-slot';
import { Screen } from '~/components/layout/screen';
import { useRecordSearch } from '~/components/record-list/hooks/use-record-search';
import { SearchableList } from '~/components/record-list/searchable-list';
import { EmptyState } from '~/components/ui/empty-state';
import { favoritesCollection } from '~/db/repositories/favorites.repository';
import { useCollection } from '~/hooks/use-collection';
import { useCurrentTime } from '~/hooks/use-current-time';
import type { Favorite } from '~/modules/favorites/favorite';
import { filterDueCards } from '~/modules/flashcards/leitner';
import { createSearchIndex } from '~/utils/text-search';
import { formatCardStatus } from './card-status';
import { FavoriteRow } from './favorite-row';
import { FavoriteSheet } from './favorite-sheet';
import { ExportButton, ImportButton } from './file-buttons';
import { NoFavoritesState } from './no-favorites-state';
import { StudyToolbar } from './study-toolbar';

const searchIndex = createSearchIndex<Favorite>(({ word, translation, article, note }) => [word, translation, article ?? '', note]);

export function FavoritesScreen(): ReactNode {
    const { t } = useTranslation('favorites');
    const favorites = useCollection(favoritesCollection);
    const now = useCurrentTime();
    const [editedFavorite, setEditedFavorite] = useState<Favorite>();
    const { records } = favorites;
    const search = useRecordSearch(records, searchIndex);

    return (
        <Screen
            hasPanel
            title={t('title')}
            headerRight={
                <>
                    <ImportButton />
                    <ExportButton favorites={records} />
                </>
            }
            header={
                favorites.status === 'ready' && <StudyToolbar wordCount={records.length} dueCount={filterDueCards(records, now).length} />
            }>
            <SearchableList
                collection={favorites}
                search={search}
                renderItem={({ item }) => (
                    <FavoriteRow favorite={item} cardStatus={formatCardStatus(item.card, now)} onEdit={setEditedFavorite} />
                )}
                emptyState={<NoFavoritesState />}
                noMatchesState={<EmptyState icon="search-outline" title={t('noMatches.title')} message={t('noMatches.message')} />}
            />
            <AdSlot />
            {editedFavorite && <FavoriteSheet favorite={editedFavorite} onClose={() => setEditedFavorite(undefined)} />}
        </Screen>
    );
}
