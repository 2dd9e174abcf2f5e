import { describe, expect, test } from 'vitest';
import { rewriteSample } from './glossary-support';

describe('nouns and adjectives', () => {
    test.each([
        ['bitterbal', 'bitterballen'],
        ['aanslag', 'aanslagen'],
        ['pepernoot', 'pepernoten'],
        ['bamischijf', 'bamischijven'],
        ['bagagekluis', 'bagagekluizen'],
        ['tosti', 'tosti’s'],
        ['spiegelei', 'spiegeleieren'],
        ['eenheid', 'eenheden'],
        ['bitterbal', 'bitterballetjes'],
    ])('%s has the plural %s', (noun, form) => {
        expect(rewriteSample([{ source: `${noun}+`, term: '{one|several}' }], form)).toBe('{several}');
    });

    test.each([
        ['kroket', 'kroketje'],
        ['frikandel', 'frikandelletje'],
        ['loempia', 'loempiaatje'],
        ['vlaai', 'vlaaitje'],
        ['haring', 'harinkje'],
    ])('%s has the singular diminutive %s', (noun, form) => {
        expect(rewriteSample([{ source: `${noun}+`, term: '{one|several}' }], form)).toBe('{one}');
    });

    test('an English plural selects the Dutch plural', () => {
        expect(rewriteSample([{ source: 'ice lolly+', term: 'waterijsje{s}' }], 'Two ice lollies', 'en')).toBe('Two {waterijsjes}');
    });

    test('an adjective keeps its -e', () => {
        expect(rewriteSample([{ source: 'plezant+e', rewrite: 'leuk{e}' }], 'Een plezante avond')).toBe('Een leuke avond');
    });
});

describe('verbs', () => {
    const idiom = { source: '@hakken de knoop door', rewrite: '@nemen een besluit' };

    test.each([
        ['Hij hakt de knoop door.', 'Hij neemt een besluit.'],
        ['Hakten jullie gisteren de knoop door?', 'Namen jullie gisteren een besluit?'],
        ['We moeten de knoop door hakken.', 'We moeten een besluit nemen.'],
        ['Ze heeft de knoop doorgehakt.', 'Ze heeft een besluit genomen.'],
    ])('a Dutch verb keeps its form and position: %s', (sentence, expected) => {
        expect(rewriteSample([idiom], sentence)).toBe(expected);
    });

    test('an adverb can interrupt an idiom', () => {
        expect(rewriteSample([idiom], 'Ze heeft de knoop toch doorgehakt.')).toBe('Ze heeft een besluit genomen.');
    });

    test.each(['Hij hakt hout, zij knipt de knoop door.', 'Hij hakt hout en knipt de knoop door.'])(
        'a verb in another clause is no part of the idiom: %s',
        sentence => {
            expect(rewriteSample([idiom], sentence)).toBe(sentence);
        },
    );

    test('a rewrite to a lone verb leaves no extra space', () => {
        expect(rewriteSample([{ source: '@tikken op de kop', rewrite: '@kopen' }], 'Ik tikte een fiets op de kop.')).toBe(
            'Ik kocht een fiets.',
        );
    });

    test.each([
        ['She is pulling my leg.', 'She is fooling me.'],
        ['We pulled their leg.', 'We fooled them.'],
    ])('a pronoun keeps its person: %s', (sentence, expected) => {
        expect(rewriteSample([{ source: '@pull <possessive> leg', rewrite: '@fool <object>' }], sentence, 'en')).toBe(expected);
    });
});
