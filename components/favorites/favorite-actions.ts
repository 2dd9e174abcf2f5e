import { deleteFavorite, restoreFavorite, toggleFavorite } from '~/db/repositories/favorites.repository';
import { ignoreWriteError } from '~/db/storage-error';
import { i18n } from '~/i18n/i18n';
import type { Favorite, NewFavorite } from '~/modules/favorites/favorite';
import { showToast } from '~/modules/toast';

function offerUndo(removedFavorite: Favorite): void {
    showToast({
        message: i18n.t('favorites:removed', { word: removedFavorite.word }),
        action: { label: i18n.t('undo'), onPress: () => restoreFavorite(removedFavorite).catch(ignoreWriteError) },
    });
}

export function deleteFavoriteWithUndo(favorite: Favorite): Promise<void> {
    return deleteFavorite(favorite.id).then(() => offerUndo(favorite), ignoreWriteError);
}

export async function toggleFavoriteWithUndo(favorite: NewFavorite): Promise<void> {
    const result = await toggleFavorite(favorite).catch(ignoreWriteError);
    if (result?.removedFavorite) {
        offerUndo(result.removedFavorite);
    }
}
