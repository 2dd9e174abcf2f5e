import { expect, test } from 'vitest';
import { getOtherLanguage, languageSchema } from '~/modules/language';
import { matchesFormality } from '~/modules/translator/formality/detect-formality';
import { readCore, readCoreDirectory, readSenseOrder } from '~/server/lexicon/build/sources/core';

const { pairs, phrases } = readCore();
const wordRows = readCoreDirectory('words');
const phraseRows = readCoreDirectory('phrases');

test.each(languageSchema.options)('the core has at least 2,000 headwords in %s', lang => {
    expect(new Set(pairs.map(pair => pair.lemmas[lang])).size).toBeGreaterThanOrEqual(2000);
});

test('the core has at least 500 phrases', () => {
    expect(new Set(phraseRows.map(([english]) => english)).size).toBeGreaterThanOrEqual(500);
});

test('every noun has an article and a plural column', () => {
    expect(wordRows.filter(([partOfSpeech, dutch, , plural]) => partOfSpeech === 'noun' && !(/^(de|het) /.test(dutch) && plural))).toEqual(
        [],
    );
});

test('every one-word verb has a past tense and a participle', () => {
    const verbRows = wordRows.filter(([partOfSpeech, dutch]) => partOfSpeech === 'verb' && !dutch.includes(' '));
    expect(verbRows.filter(([, , , forms]) => forms?.split(', ').length !== 2)).toEqual([]);
});

test('no word has two rows', () => {
    const keys = wordRows.map(([partOfSpeech, dutch]) => `${partOfSpeech} ${dutch}`);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test.each(languageSchema.options)('the sense order for %s names only translations that the core has', lang => {
    const knownPairs = new Set(pairs.map(({ lemmas }) => `${lemmas[lang].toLowerCase()}: ${lemmas[getOtherLanguage(lang)]}`));
    const orderedPairs = [...readSenseOrder(lang)].flatMap(([headword, translations]) => translations.map(text => `${headword}: ${text}`));
    expect(orderedPairs.filter(pair => !knownPairs.has(pair))).toEqual([]);
});

test.each(['formal', 'informal'] as const)('every phrase has a Dutch variant for the %s form of address', formality => {
    expect(phraseRows.filter(([, ...variants]) => !variants.some(variant => matchesFormality(variant, formality)))).toEqual([]);
});

test('a phrase is a question in both languages or in neither', () => {
    expect(phrases.filter(({ en, nl }) => en.endsWith('?') !== nl.endsWith('?'))).toEqual([]);
});
