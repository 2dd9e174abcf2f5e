import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdSlot } from '~/components/ads/ad-slot';
import { Screen } from '~/components/layout/screen';
import { favoritesCollection } from '~/db/repositories/favorites.repository';
import { useCollection } from '~/hooks/use-collection';
import { useCurrentTime } from '~/hooks/use-current-time';
import type { Favorite } from '~/modules/favorites/favorite';
import { filterDueCards } from '~/modules/flashcards/leitner';
import { FavoriteList } from './favorite-list';
import { FavoriteSheet } from './favorite-sheet';
import { ExportButton, ImportButton } from './file-buttons';
import { StudyToolbar } from './study-toolbar';

export function FavoritesScreen(): ReactNode {
    const { t } = useTranslation('favorites');
    const favorites = useCollection(favoritesCollection);
    const now = useCurrentTime();
    const [editedFavorite, setEditedFavorite] = useState<Favorite>();
    const { records } = favorites;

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
            <FavoriteList favorites={favorites} now={now} onEdit={setEditedFavorite} />
            <AdSlot />
            {editedFavorite && <FavoriteSheet favorite={editedFavorite} onClose={() => setEditedFavorite(undefined)} />}
        </Screen>
    );
}
