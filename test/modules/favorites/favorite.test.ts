import { describe, expect, test } from 'vitest';
import { createFavorite, getFavoriteSides } from '~/modules/favorites/favorite';
import { buildFavorite } from '~/test/support/record-factories';

describe('createFavorite', () => {
    test.each([
        ['the translation of an English word', { headword: 'house', lang: 'en' }, { article: 'het' }, 'het'],
        ['a Dutch headword', { headword: 'pad', lang: 'nl', article: 'het' }, {}, 'het'],
        ['a Dutch headword in a sense with its own', { headword: 'pad', lang: 'nl', article: 'het' }, { headwordArticle: 'de' }, 'de'],
        ['no sense other than a noun', { headword: 'weer', lang: 'nl', article: 'het' }, { partOfSpeech: 'adverb' }, undefined],
    ])('takes the article of %s', (_, entry, senseFields, expectedArticle) => {
        const sense = { translation: 'x', partOfSpeech: 'noun', examples: [], ...senseFields };
        expect(createFavorite(entry, sense, new Date()).article).toBe(expectedArticle);
    });
});

test('getFavoriteSides gives the article and the Dutch example to the Dutch side', () => {
    const favorite = buildFavorite({ article: 'het', example: { src: 'My house.', tgt: 'Mijn huis.' } });
    expect(getFavoriteSides(favorite, 'nl')).toEqual([
        { word: 'huis', lang: 'nl', article: 'het', example: 'Mijn huis.' },
        { word: 'house', lang: 'en', example: 'My house.' },
    ]);
});
