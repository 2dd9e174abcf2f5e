import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { dictionaryEntrySchema } from '~/modules/api/schemas/dictionary';
import { createLexicon } from '~/modules/lexicon/lexicon';
import { createShardReader, MAX_CACHED_FILE_COUNT } from '~/modules/lexicon/shard-reader';
import { buildCoreLexiconReader } from '~/test/support/test-lexicon';

const readFile = buildCoreLexiconReader();
const lexicon = createLexicon(readFile);

describe('lookupWord', () => {
    test('lists the senses of "house" in order, with their grammar', async () => {
        expect((await lexicon.lookupWord('house', 'en'))?.senses).toMatchObject([
            { translation: 'huis', partOfSpeech: 'noun', article: 'het', forms: { plural: 'huizen' } },
            { translation: 'woning', partOfSpeech: 'noun', article: 'de', forms: { plural: 'woningen' } },
            { translation: 'huisvesten', partOfSpeech: 'verb', forms: { past: 'huisvestte', participle: 'gehuisvest' } },
        ]);
    });

    test.each([
        ['HUIS', 'nl', 'huis'],
        ['“Huis”?', 'nl', 'huis'],
        ['het huis', 'nl', 'huis'],
        ['huizen', 'nl', 'huis'],
        ['liep', 'nl', 'lopen'],
        ['gelopen', 'nl', 'lopen'],
        ['belt op', 'nl', 'opbellen'],
        ['opbelde', 'nl', 'opbellen'],
        ['grotere', 'nl', 'groot'],
        ['cafe', 'nl', 'café'],
        ['ideeen', 'nl', 'idee'],
        ['een', 'nl', 'een'],
        ['Eén', 'nl', 'één'],
        ['auto’s', 'nl', 'auto'],
        ['ĳs', 'nl', 'ijs'],
        ['zieken\u00adhuis', 'nl', 'ziekenhuis'],
        ['went', 'en', 'go'],
        ['children', 'en', 'child'],
        ['to walk', 'en', 'walk'],
        ["dog's", 'en', 'dog'],
        ['monday', 'en', 'Monday'],
    ] as const)('finds %j (%s) under %j', async (word, lang, headword) => {
        expect((await lexicon.lookupWord(word, lang))?.headword).toBe(headword);
    });

    test.each(['blorpt', '', '?!', '😀', 'constructor', '__proto__'])('has no entry for %j', async word => {
        expect(await lexicon.lookupWord(word, 'en')).toBeUndefined();
    });

    test('puts the verb first for a verb form of a word that is mostly a noun', async () => {
        expect((await lexicon.lookupWord('booked', 'en'))?.senses[0].translation).toBe('boeken');
    });

    test('refers from a headword to the word that it is also a form of', async () => {
        expect(await lexicon.lookupWord('left', 'en')).toMatchObject({ headword: 'left', otherReadings: [{ word: 'leave' }] });
    });

    test('gives the other article of a homograph with its sense', async () => {
        expect(await lexicon.lookupWord('pad', 'nl')).toMatchObject({
            article: 'het',
            senses: [{ translation: 'path' }, { translation: 'toad', headwordArticle: 'de' }],
        });
    });

    test.each([
        ['liggen', 'lay'],
        ['liegen', 'lied'],
    ])('conjugates "lie" as the translation of %j with the past %j', async (word, past) => {
        expect((await lexicon.lookupWord(word, 'nl'))?.senses[0]).toMatchObject({ translation: 'lie', forms: { past } });
    });

    test('returns a valid entry or none for any text', async () => {
        await fc.assert(
            fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z]{1,4}$/)), async text => {
                expect(dictionaryEntrySchema.optional().safeParse(await lexicon.lookupWord(text, 'nl')).error).toBeUndefined();
            }),
            { seed: 6, numRuns: 500 },
        );
    });
});

describe('an unknown Dutch compound', () => {
    test.each([
        ['fietssleutel', ['fiets', 'sleutel']],
        ['stationsplein', ['station', 'plein']],
        ['boekenplank', ['boek', 'plank']],
        ['auto-sleutel', ['auto', 'sleutel']],
        ['huurtoeslagaanvraag', ['huur', 'toeslag', 'aanvraag']],
    ])('%j has the parts %j', async (word, expectedParts) => {
        expect((await lexicon.lookupWord(word, 'nl'))?.parts?.map(part => part.word)).toEqual(expectedParts);
    });

    test('has the article of its last part', async () => {
        expect((await lexicon.lookupWord('kaasmes', 'nl'))?.article).toBe('het');
    });

    test('is translated with only its last part in the plural', async () => {
        expect((await lexicon.lookupWord('boekenplanken', 'nl'))?.senses[0].translation).toBe('book shelves');
    });
});

describe('suggestWords', () => {
    test('completes a prefix to headwords with their translations', async () => {
        expect(await lexicon.suggestWords('Hous', 'en')).toContainEqual({ word: 'house', translation: 'huis, woning' });
    });

    test('starts with the lemma of an inflected form', async () => {
        expect((await lexicon.suggestWords('went', 'en'))[0].word).toBe('go');
    });

    test.each([...'abdeghklmoprstvwz'])('has eight words for the initial %j, in whichever shards they are', async initial => {
        const suggestions = await lexicon.suggestWords(initial, 'nl');
        expect(suggestions.map(({ word }) => word.normalize('NFD')[0].toLowerCase())).toEqual(Array(8).fill(initial));
    });

    test('has nothing for punctuation', async () => {
        expect(await lexicon.suggestWords('?', 'en')).toEqual([]);
    });
});

describe('file reads', () => {
    test('a lookup of an irregular form reads the index and one shard', async () => {
        const readFileSpy = vi.fn(readFile);
        await createLexicon(readFileSpy).lookupWord('went', 'en');
        expect(readFileSpy.mock.calls.flat()).toEqual(['index.json', expect.stringMatching(/^words-en-/)]);
    });

    test('concurrent lookups share their reads', async () => {
        const readFileSpy = vi.fn(readFile);
        const { lookupWord } = createLexicon(readFileSpy);
        await Promise.all([lookupWord('house', 'en'), lookupWord('House', 'en')]);
        expect(readFileSpy).toHaveBeenCalledTimes(2);
    });

    test('a failed read is repeated by the next lookup', async () => {
        const { lookupWord } = createLexicon(vi.fn(readFile).mockRejectedValueOnce(new Error('EIO')));
        await expect(lookupWord('house', 'en')).rejects.toThrow('EIO');
        expect((await lookupWord('house', 'en'))?.headword).toBe('house');
    });

    test.each([
        ['the least recently used shard is evicted', 'readWordShard', 2],
        ["a word's rows outlast the eviction of their shard", 'readWordRows', 1],
    ] as const)('%s', async (_, method, expectedReadCount) => {
        const keys = Array.from({ length: MAX_CACHED_FILE_COUNT + 1 }, (_, index) => String(100 + index));
        const shard = { rows: [[keys[0], [], [], 0]], entries: [] };
        const readFileSpy = vi.fn(async (name: string) =>
            JSON.stringify(name === 'index.json' ? { firstKeys: { 'words-en': keys } } : shard),
        );
        const reader = createShardReader(readFileSpy);
        for (const key of [...keys, keys[0]]) {
            await reader[method](key, 'en');
        }
        expect(readFileSpy.mock.calls.filter(([name]) => name === 'words-en-0.json')).toHaveLength(expectedReadCount);
    });
});
