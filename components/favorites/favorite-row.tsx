import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { WordWithArticle } from '~/components/dictionary/word-with-article';
import { Icon } from '~/components/ui/icon';
import { SwipeableRow } from '~/components/ui/swipeable-row';
import { Text } from '~/components/ui/text';
import { formatWithArticle, getFavoriteSides, type Favorite } from '~/modules/favorites/favorite';
import { CardStatus } from './card-status';
import { deleteFavoriteWithUndo } from './favorite-actions';

interface FavoriteRowProps {
    favorite: Favorite;
    cardStatus: string;
    onEdit: (favorite: Favorite) => void;
}

export const FavoriteRow = memo(function FavoriteRow({ favorite, cardStatus, onEdit }: FavoriteRowProps): ReactNode {
    const [source, target] = getFavoriteSides(favorite, favorite.lang);
    const label = [formatWithArticle(source), formatWithArticle(target), favorite.note, cardStatus].filter(Boolean).join(', ');

    return (
        <SwipeableRow label={label} onPress={() => onEdit(favorite)} onDelete={() => deleteFavoriteWithUndo(favorite)}>
            <View className="flex-row items-center gap-2">
                <WordWithArticle word={source.word} article={source.article} size="lg" numberOfLines={3} className="w-0 grow" />
                <Icon name="create-outline" size={18} color="muted" />
            </View>
            <Text tone="muted" numberOfLines={2} className="mb-1">
                {formatWithArticle(target)}
            </Text>
            {favorite.note !== '' && (
                <View className="mb-2 max-w-full self-start rounded-xl bg-accent px-2.5 py-1">
                    <Text size="sm" numberOfLines={2}>
                        {favorite.note}
                    </Text>
                </View>
            )}
            <CardStatus box={favorite.card.box} text={cardStatus} />
        </SwipeableRow>
    );
});
