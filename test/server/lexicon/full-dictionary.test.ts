import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import type { DictionaryEntry } from '~/modules/api/schemas/dictionary';
import { languageSchema, type Language } from '~/modules/language';
import type { Lexicon } from '~/modules/lexicon/lexicon';
import { readFrequencies } from '~/server/lexicon/build/sources/downloaded-sources';
import { prepareLexicon } from '~/server/lexicon/prepare-lexicon';
import { describeRequiring, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { createTestContext } from '~/test/support/test-context';
import { RESOURCE_MIRROR } from '~/test/support/test-paths';
import { buildRequest } from '~/test/support/translate-request';

describeRequiring([NEEDS_RESOURCES], 'the dictionary built from the downloaded sources', () => {
    let lexicon: Lexicon;

    beforeAll(async () => {
        lexicon = await prepareLexicon((await createTestContext()).context);
    });

    async function lookupSenses(word: string, lang: Language) {
        return (await lexicon.lookupWord(word, lang))?.senses ?? [];
    }

    describe.each(languageSchema.options)('the 5,000 most frequent words in %s', lang => {
        const entries: DictionaryEntry[] = [];

        beforeAll(async () => {
            for (const word of [...readFrequencies(path.join(RESOURCE_MIRROR, `frequency-${lang}.txt`)).keys()].slice(0, 5000)) {
                const entry = await lexicon.lookupWord(word, lang);
                if (entry && !entry.parts) {
                    entries.push(entry);
                }
            }
        });

        test('have an entry in 90% of the cases', () => {
            expect(entries.length).toBeGreaterThanOrEqual(4500);
        });

        test('have no sense twice', () => {
            expect(entries.filter(({ senses }) => new Set(senses.map(sense => sense.id)).size < senses.length)).toEqual([]);
        });

        test('have their archaic senses last', () => {
            const misorderedEntries = entries.filter(({ senses }) =>
                senses.some((sense, index) => senses[index - 1]?.register === 'archaic' && sense.register !== 'archaic'),
            );
            expect(misorderedEntries).toEqual([]);
        });

        test('have no markup or grammar note as a translation', () => {
            const translations = entries.flatMap(({ senses }) => senses.map(sense => sense.translation));
            expect(translations.filter(text => /[(){}[\];]|\b(?:plural|inflection|participle|indicative) of\b/.test(text))).toEqual([]);
        });
    });

    test('"house" has its pronunciation, and starts with huis and woning', async () => {
        const entry = await lexicon.lookupWord('house', 'en');
        expect([entry?.ipa, entry?.senses[0].translation, entry?.senses[1].translation]).toEqual(['/haʊs/', 'huis', 'woning']);
    });

    test.each([
        ['dragon', 'en', { translation: 'draak', article: 'de', forms: { plural: 'draken' } }],
        ['monastery', 'en', { translation: 'klooster', article: 'het' }],
        ['betray', 'en', { translation: 'verraden', partOfSpeech: 'verb' }],
        ['wasbeer', 'nl', { translation: 'raccoon' }],
        ['kroop', 'nl', { translation: 'crawl' }],
    ] as const)('the first sense of %j, which is not in the core, is the common one', async (word, lang, expected) => {
        expect((await lookupSenses(word, lang))[0]).toMatchObject(expected);
    });

    test.each([
        ['huizen', 'nl', 'huis'],
        ['gelopen', 'nl', 'lopen'],
        ['dingen', 'nl', 'ding'],
        ['found', 'en', 'find'],
    ] as const)('the common form %j is not hidden by a rare headword of that spelling', async (word, lang, headword) => {
        expect((await lexicon.lookupWord(word, lang))?.headword).toBe(headword);
    });

    test.each([
        ['bank', 'oever', /\bbanks? of\b/],
        ['book', 'boeken', /\bto book\b|\bbooked\b/],
        ['plant', 'planten', /\bplant(?:ed|ing)?\b/],
        ['watch', 'horloge', /\b(?:the|a|my|this) watch\b/i],
    ])('the first example of %j as %j shows that sense', async (word, translation, pattern) => {
        const example = (await lookupSenses(word, 'en')).find(sense => sense.translation === translation)?.examples[0];
        expect(example?.src).toMatch(pattern);
    });

    test('an uncountable English noun has no plural', async () => {
        const [sense] = await lookupSenses('luchtvaart', 'nl');
        expect([sense.translation, sense.forms]).toEqual(['aviation', undefined]);
    });

    test('a final -s of a headword is not taken for the link of a compound', async () => {
        expect((await lexicon.lookupWord('polismap', 'nl'))?.parts?.[0].word).toBe('polis');
    });

    test('suggestions are in order of frequency', async () => {
        expect((await lexicon.suggestWords('hou', 'en')).slice(0, 2).map(({ word }) => word)).toEqual(['house', 'hour']);
    });

    test('a word with one common sense is translated by the dictionary', async () => {
        expect(await lexicon.translateWord(buildRequest('dragon'))).toBe('draak');
    });

    test.each([
        ['huizen', 'nl'],
        ['romp', 'nl'],
        ['Maria', 'nl'],
        ['left', 'en'],
        ['seal', 'en'],
        ['Turkey', 'en'],
    ] as const)('the ambiguous word %j is left to the model', async (word, source) => {
        expect(await lexicon.translateWord(buildRequest(word, source))).toBeUndefined();
    });

    test.each([
        [undefined, /\bje\b/],
        ['formal', /\bu\b/],
    ] as const)('of several corpus translations, the singular one for the formality %s is chosen', async (formality, pronoun) => {
        expect(await lexicon.findSentencePair({ ...buildRequest('Are you going to use this?'), formality })).toMatch(pronoun);
    });

    test('of several corpus translations, the one with the usual words is chosen', async () => {
        expect(await lexicon.findSentencePair(buildRequest('Should I cut my hair?'))).toContain('knippen');
    });
});
