import { z } from 'zod';
import { articleSchema, exampleSchema, type Article, type DictionaryEntry, type Sense } from '~/modules/api/schemas/dictionary';
import { cardStateSchema, createCard } from '~/modules/flashcards/leitner';
import { getOtherLanguage, languageSchema, type Language } from '~/modules/language';

export const MAX_NOTE_LENGTH = 1000;

export const favoriteSchema = z.object({
    id: z.string(),
    word: z.string(),
    lang: languageSchema,
    translation: z.string(),
    /** Belongs to whichever of `word` and `translation` is Dutch. */
    article: articleSchema.optional(),
    /** `src` is in `lang`. */
    example: exampleSchema.optional(),
    note: z.string(),
    createdAt: z.iso.datetime(),
    card: cardStateSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;
export type NewFavorite = Omit<Favorite, 'id'>;

/** The half of a favorite that is in one language. */
export interface FavoriteSide {
    word: string;
    lang: Language;
    article?: Article;
    example?: string;
}

/** Favorites with equal keys are the same word. Letter case is ignored; accents are not, since "één" is not "een". */
export function getFavoriteKey({ word, lang }: Pick<Favorite, 'word' | 'lang'>): string {
    return `${lang}:${word.toLowerCase()}`;
}

export function findFavorite(favorites: readonly Favorite[], target: Pick<Favorite, 'word' | 'lang'>): Favorite | undefined {
    const key = getFavoriteKey(target);
    return favorites.find(favorite => getFavoriteKey(favorite) === key);
}

export function createFavorite(entry: DictionaryEntry, sense: Sense, now: Date): NewFavorite {
    const headwordArticle = sense.partOfSpeech === 'noun' ? (sense.headwordArticle ?? entry.article) : undefined;
    return {
        word: entry.headword,
        lang: entry.lang,
        translation: sense.translation,
        article: entry.lang === 'nl' ? headwordArticle : sense.article,
        example: sense.examples[0],
        note: '',
        createdAt: now.toISOString(),
        card: createCard(now),
    };
}

function getFavoriteSide(favorite: NewFavorite, lang: Language): FavoriteSide {
    const article = lang === 'nl' ? favorite.article : undefined;
    return lang === favorite.lang
        ? { word: favorite.word, lang, article, example: favorite.example?.src }
        : { word: favorite.translation, lang, article, example: favorite.example?.tgt };
}

export function getFavoriteSides(favorite: NewFavorite, firstLanguage: Language): [FavoriteSide, FavoriteSide] {
    return [getFavoriteSide(favorite, firstLanguage), getFavoriteSide(favorite, getOtherLanguage(firstLanguage))];
}

export function formatWithArticle({ word, article }: { word: string; article?: Article }): string {
    return article ? `${article} ${word}` : word;
}

/** Keeps `stored`, with the card that has more reviews, and with the imported note when it has none of its own. */
export function mergeFavorites(stored: Favorite, imported: NewFavorite): Favorite {
    return {
        ...stored,
        note: stored.note || imported.note,
        card: imported.card.reviews > stored.card.reviews ? imported.card : stored.card,
    };
}
