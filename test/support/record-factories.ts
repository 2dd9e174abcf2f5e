import type { NewTranslation } from '~/db/schemas/translation';
import type { NewFavorite } from '~/modules/favorites/favorite';
import type { CardState } from '~/modules/flashcards/leitner';

export function buildTranslation(fields: Partial<NewTranslation> = {}): NewTranslation {
    return {
        sourceLang: 'en',
        targetLang: 'nl',
        sourceText: 'Where is the station?',
        resultText: 'Waar is het station?',
        mode: 'text',
        engine: 'online',
        isApproximate: false,
        ...fields,
    };
}

export function buildCard(fields: Partial<CardState> = {}): CardState {
    return { box: 1, dueAt: '2020-01-01T12:00:00.000Z', reviews: 0, lapses: 0, ...fields };
}

/** The default card is due. */
export function buildFavorite(fields: Partial<NewFavorite> = {}): NewFavorite {
    return {
        word: 'house',
        lang: 'en',
        translation: 'huis',
        note: '',
        createdAt: '2020-01-01T12:00:00.000Z',
        card: buildCard(),
        ...fields,
    };
}

export function buildNumberedFavorites(favoriteCount: number) {
    return Array.from({ length: favoriteCount }, (_, index) => buildFavorite({ word: `word${index}` }));
}
