import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { formatWithArticle, getFavoriteSides, type Favorite } from '~/modules/favorites/favorite';

/** The notice does not scroll, so larger text would leave no room for the entry. */
const MAX_NOTICE_FONT_SCALE = 1.3;

/** Says which sense is saved, and why every star of the entry is filled. */
export function FavoriteNotice({ favorite }: { favorite: Favorite }): ReactNode {
    const { t } = useTranslation('dictionary');
    const [, target] = getFavoriteSides(favorite, favorite.lang);
    return (
        <View accessible aria-live="polite" className="mx-3.5 my-2 flex-row items-center gap-3 rounded-card bg-accent px-gutter py-2.5">
            <Icon name="star" color="primary" />
            <View className="flex-1">
                <Text weight="medium" maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}>
                    {t('savedAs', { translation: formatWithArticle(target) })}
                </Text>
                <Text size="sm" tone="muted" maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}>
                    {t('savedHint')}
                </Text>
            </View>
        </View>
    );
}
