import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { segmentText } from '~/modules/translator/segmentation/segment-text';
import { languageArbitrary, listSentences, PROPERTY_OPTIONS, textArbitrary } from './pipeline-support';

const anyText = fc.oneof(textArbitrary, fc.string({ unit: 'binary' }));

describe('invariants', () => {
    test('gaps and sentences rejoin to the input', () => {
        const property = fc.property(anyText, languageArbitrary, (text, language) => {
            const { gaps, sentences } = segmentText(text, language);
            const slices = sentences.map(({ start, end }) => text.slice(start, end));

            expect(gaps).toHaveLength(sentences.length + 1);
            expect(gaps.map((gap, index) => gap + (slices[index] ?? '')).join('')).toBe(text);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('no word is left in a gap', () => {
        const property = fc.property(textArbitrary, languageArbitrary, (text, language) => {
            expect(segmentText(text, language).gaps.join(' ')).not.toMatch(/\p{L}{2}/u);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('a cleaned sentence has only single spaces between its words', () => {
        const property = fc.property(anyText, languageArbitrary, (text, language) => {
            expect(listSentences(text, language).filter(sentence => /[^\S ]| {2}|^ | $/.test(sentence))).toEqual([]);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe('sentence boundaries', () => {
    test.each([
        ['nl', 'Dhr. J. de Vries komt o.a. op 3 jan. langs.'],
        ['nl', 'Prof. dr. ir. K. De Smet van Philips N.V. komt ook.'],
        ['nl', 'Zie blz. 12 en art. 3 van de wet.'],
        ['nl', 'Het kost ca. 1.250,50 euro incl. btw.'],
        ['nl', 'Hij woont op de 2. verdieping.'],
        ['nl', 'Kijk op www.ns.nl/reis?a=1.B voor de tijden.'],
        ['nl', '"Kom je ook?" vroeg hij.'],
        ['nl', 'Ik dacht... misschien morgen.'],
        ['en', 'The U.S. Army left at 5 p.m. on Sept. 3.'],
        ['en', 'She lives at No. 10 with Dr. A. B. Cook.'],
        ['en', '"Are you sure?" Anna asked.'],
        ['en', 'He works at Yahoo! and likes it.'],
    ] as const)('%s: "%s" is one sentence', (language, text) => {
        expect(listSentences(text, language)).toEqual([text]);
    });

    test.each([
        ['nl', ['Hallo!', 'Hoe gaat het?', 'Goed.']],
        ['nl', ['Koop appels, peren enz.', 'Daarna gaan we.']],
        ['nl', ['Ik drink thee.', "'s Avonds drink ik bier."]],
        ['nl', ['Dat was plan B.', 'Jammer.']],
        ['nl', ['Hij woont in de VS.', 'Zij niet.']],
        ['nl', ['Hij zei: "Ik kom niet."', 'Toen ging hij weg.']],
        ['nl', ['ik kom zo.', 'tot dan']],
        ['en', ['He said no.', 'She left.']],
        ['en', ['Lunch is at 1 p.m.', 'Please be on time.']],
    ] as const)('%s: %j are separate sentences', (language, sentences) => {
        expect(listSentences(sentences.join(' '), language)).toEqual(sentences);
    });
});

describe('gaps', () => {
    test.each(['- ', '* ', '• ', '1. ', '12) ', '2.1. ', 'a) ', '(iv) ', '## ', '> ', '- [x] ', '    ', '\t'])(
        '%j before a line is a gap',
        prefix => {
            expect(segmentText(`${prefix}melk`, 'nl').gaps).toEqual([prefix, '']);
        },
    );

    test('an initial at the start of a line is not a list marker', () => {
        expect(listSentences('A. Jansen komt.')).toEqual(['A. Jansen komt.']);
    });

    test('capital letters in sequence are list markers', () => {
        expect(listSentences('A. Melk\nB. Brood')).toEqual(['Melk', 'Brood']);
    });

    test.each([' ........ ', '\t', '     ', ' | '])('%j between the cells of a row is a gap', separator => {
        expect(segmentText(`Soep${separator}€ 6,50`, 'nl').gaps).toEqual(['', separator, '']);
    });

    test('emoji between and after sentences are gaps', () => {
        expect(segmentText('Klaar. 🎂 Leuk 😀 tot zo 👨‍👩‍👧', 'nl').gaps).toEqual(['', ' 🎂 ', ' 😀 ', ' 👨‍👩‍👧']);
    });

    test('an emoji that stands for a word stays in its sentence', () => {
        expect(listSentences('Onze 🐕 is ziek.')).toEqual(['Onze 🐕 is ziek.']);
    });
});

describe('cleaning', () => {
    test.each([
        ['CRLF', 'Het café is "fijn"\r\nen dichtbij.'],
        ['tabs', 'Het\tcafé is\t"fijn" en dichtbij.'],
        ['no-break spaces', 'Het\u00A0café is "fijn"\u202Fen dichtbij.'],
        ['soft hyphens', 'Het café is "fijn" en dicht\u00ADbij.'],
        ['decomposed accents', 'Het cafe\u0301 is "fijn" en dichtbij.'],
        ['curly quotes', 'Het café is „fijn” en dichtbij.'],
        ['ligatures', 'Het café is "\uFB01jn" en dichtb\u0133.'],
        ['zero-width characters', '\uFEFFHet café is "fijn" \u200Ben dichtbij.'],
    ])('%s give the clean sentence', (_, text) => {
        expect(listSentences(text)).toEqual(['Het café is "fijn" en dichtbij.']);
    });
});

describe('text without punctuation', () => {
    const text = 'we liepen lang door de stad maar het regende hard '.repeat(100).trim();

    test('it is split into pieces that keep every word', () => {
        expect(listSentences(text).join(' ')).toBe(text);
    });

    test('no piece exceeds 240 characters', () => {
        expect(listSentences(text).filter(piece => piece.length > 240)).toEqual([]);
    });

    test('pieces start at a conjunction', () => {
        expect(listSentences(text).filter(piece => !piece.startsWith('maar'))).toHaveLength(1);
    });

    test('a list without spaces is split after commas', () => {
        expect(listSentences('appel,'.repeat(800)).filter(piece => !/^(appel,){1,40}$/.test(piece))).toEqual([]);
    });

    test('a long URL is not split', () => {
        const url = `https://example.com/${'groen-huis/'.repeat(80)}`;

        expect(listSentences(url)).toEqual([url]);
    });
});
