import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseDutchEntry } from '~/server/lexicon/build/sources/dutch-wiktionary';
import { chooseEnglishIpa } from '~/server/lexicon/build/sources/english-ipa';
import { parseEnglishRow } from '~/server/lexicon/build/sources/english-wiktionary';
import { extractTranslations } from '~/server/lexicon/build/sources/parse-definition';
import { parseTable } from '~/server/lexicon/build/sources/read-table';

fc.configureGlobal({ seed: 6, numRuns: 1000 });

const NOUN = 'zelfstandig naamwoord';
const markup = fc.string({ unit: fc.constantFrom(...'()[]{};,.:/ ', 'a ', 'to ', ' or ', 'boat', 'ferry ', '{n}'), maxLength: 25 });

describe('extractTranslations', () => {
    test.each([
        ['a boat, vessel; ferry', 'noun', ['boat', 'vessel', 'ferry']],
        ['to row (a boat (small)), to paddle', 'verb', ['row', 'paddle']],
        ['a ferry, especially one on a cable, raft', 'noun', ['ferry']],
        ['the front part of a ship, barge or raft', 'noun', []],
        ['a quay or jetty', 'noun', ['quay', 'jetty']],
        ['Frisian, in, from or relating to Friesland', 'adjective', ['Frisian']],
        ['a coot, Fulica atra', 'noun', ['coot']],
        ['Used to soften a request, politely.', 'adverb', []],
    ] as const)('reads %j', (definition, partOfSpeech, expected) => {
        expect(extractTranslations(definition, partOfSpeech)).toEqual(expected);
    });

    test('returns only short phrases without markup', () => {
        fc.assert(
            fc.property(markup, definition => {
                expect(extractTranslations(definition, 'noun').filter(text => !/^[a-z]+(?: [a-z]+){0,2}$/.test(text))).toEqual([]);
            }),
        );
    });
});

describe('parseDutchEntry', () => {
    test('takes the article from the gender', () => {
        const { pairs } = parseDutchEntry('veer', {
            s: [
                { pos: NOUN, def: 'ferry', tags: ['neuter'] },
                { pos: NOUN, def: 'feather', tags: ['feminine'] },
            ],
        });
        expect(pairs.map(pair => pair.article)).toEqual(['het', 'de']);
    });

    test('reads "plural of" as a form and not as a translation', () => {
        expect(parseDutchEntry('ponten', { s: [{ pos: NOUN, def: 'plural of pont' }] })).toMatchObject({
            pairs: [],
            references: [{ form: 'ponten', lemma: 'pont', inflection: 'plural' }],
        });
    });

    test('restores a capital that the listed forms show', () => {
        const { pairs } = parseDutchEntry('deen', { s: [{ pos: NOUN, def: 'Dane' }], f: ['Denen (plural)'] });
        expect(pairs[0].lemmas.nl).toBe('Deen');
    });

    test('never returns an empty lemma', () => {
        fc.assert(
            fc.property(markup, def => {
                expect(parseDutchEntry('pont', { s: [{ pos: NOUN, def }] }).pairs.map(pair => pair.lemmas.en)).not.toContain('');
            }),
        );
    });
});

describe('parseEnglishRow', () => {
    test('reads translations with their gender and register', () => {
        expect(parseEnglishRow('ferry {n} (a boat, or its route) :: pont {m} {f}, veer {n} [archaic, poetic]')?.pairs).toMatchObject([
            { lemmas: { en: 'ferry', nl: 'pont' }, article: 'de', register: undefined },
            { lemmas: { en: 'ferry', nl: 'veer' }, article: 'het', register: 'archaic' },
        ]);
    });

    test('reads a link as a variant', () => {
        expect(parseEnglishRow('harbour {n} (harbor) SEE: harbor ::')).toMatchObject({ pairs: [], reference: { lemma: 'harbor' } });
    });

    test('does not translate a given name', () => {
        expect(parseEnglishRow('Henry {prop} (male given name) :: Hendrik')?.pairs.map(pair => pair.lemmas.nl)).toEqual(['Henry']);
    });

    test('returns only translations without markup', () => {
        fc.assert(
            fc.property(markup, translations => {
                const pairs = parseEnglishRow(`ferry {n} (boat) :: ${translations}`)?.pairs;
                expect(pairs?.filter(pair => !/^[a-z]+(?: [a-z]+)*$/.test(pair.lemmas.nl))).toEqual([]);
            }),
        );
    });
});

test.each([
    ['put', ['p ʌ t', 'p ʊ t'], 'pʊt'],
    ['under', ['ʊ n d ə', 'ʌ n d ə'], 'ʌndə'],
    ['earth', ['ɜː f', 'ɜː θ'], 'ɜːθ'],
])('chooseEnglishIpa takes the standard pronunciation of %j', (word, variants, expected) => {
    expect(chooseEnglishIpa(variants.map(variant => [word, variant])).get(word)).toBe(expected);
});

test('parseTable reads rows after a byte order mark and a comment, with either line ending', () => {
    const rows = fc.array(fc.array(fc.stringMatching(/^[a-zé'"]{1,8}$/), { minLength: 1 }));
    fc.assert(
        fc.property(rows, fc.constantFrom('\n', '\r\n'), (expectedRows, lineEnding) => {
            const lines = ['\ufeff# header', ...expectedRows.map(cells => cells.join('\t')), ''];
            expect(parseTable(lines.join(lineEnding))).toEqual(expectedRows);
        }),
    );
});
