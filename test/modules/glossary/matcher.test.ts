import { describe, expect, test } from 'vitest';
import { createSampleGlossary, rewriteSample } from './glossary-support';

function translateSample(entries, sentence, language = 'nl') {
    return createSampleGlossary(entries, sentence, language).findTranslation(sentence);
}

describe('kinds of entry', () => {
    test('a term fixes the target text of its piece only', () => {
        const glossary = createSampleGlossary([{ source: 'kliko', term: 'wheelie bin' }], '');
        expect(glossary.rewriteSentence('De kliko is vol.')).toEqual([
            { text: 'De ' },
            { text: 'kliko', translation: 'wheelie bin' },
            { text: ' is vol.' },
        ]);
    });

    test('a rewrite changes the source text', () => {
        const glossary = createSampleGlossary([{ source: 'hesp', rewrite: 'ham' }], '');
        expect(glossary.rewriteSentence('Met hesp, graag.')).toEqual([{ text: 'Met ham, graag.' }]);
    });

    test('a dish keeps its name as written and gains a description', () => {
        expect(translateSample([{ source: 'oliebol+', description: 'doughnut{s}' }], 'Oliebollen')).toBe('Oliebollen (doughnuts)');
    });

    test.each([
        ['Duwen', '{Push}'],
        ['Duwen, trekken en tillen', 'Duwen, trekken en tillen'],
        ['We duwen de auto.', 'We duwen de auto.'],
    ])('a segment entry needs the whole segment: %s', (sentence, expected) => {
        expect(rewriteSample([{ source: 'duwen', segment: 'push' }], sentence)).toBe(expected);
    });

    test.each([
        ['Geen dank, tot morgen.', "{You're welcome}, tot morgen."],
        ['Ze zei "geen dank".', `Ze zei "{you're welcome}".`],
        ['Ik kreeg geen dank.', 'Ik kreeg geen dank.'],
    ])('a clause entry needs a whole clause: %s', (sentence, expected) => {
        expect(rewriteSample([{ source: 'geen dank', clause: "you're welcome" }], sentence)).toBe(expected);
    });

    test.each(['Duwen aub', 'Graag duwen'])('a courtesy word moves to the end of a fixed clause: %s', sentence => {
        expect(translateSample([{ source: 'duwen', segment: 'push' }], sentence)).toBe('Push, please');
    });

    test('the longest of overlapping matches wins', () => {
        const entries = [
            { source: 'patatje', term: 'fries' },
            { source: 'patatje oorlog', term: 'fries with peanut sauce' },
        ];
        expect(rewriteSample(entries, 'Een patatje oorlog')).toBe('Een {fries with peanut sauce}');
    });
});

describe('findTranslation', () => {
    const entries = [
        { source: 'verboden toegang', clause: 'no entry' },
        { source: 'kliko', term: 'wheelie bin' },
        { source: 'hesp', rewrite: 'ham' },
        { source: 'bsn', term: 'citizen service number (BSN)' },
    ];

    test.each([
        ['verboden toegang', 'no entry'],
        ['Verboden toegang!', 'No entry!'],
        ['VERBODEN TOEGANG', 'NO ENTRY'],
        ['"Verboden toegang."', '"No entry."'],
    ])('keeps the letter case and punctuation of %s', (sentence, expected) => {
        expect(translateSample(entries, sentence)).toBe(expected);
    });

    test('does not take a lone acronym for text in capitals', () => {
        expect(translateSample(entries, 'BSN')).toBe('Citizen service number (BSN)');
    });

    test('joins entries that punctuation separates', () => {
        expect(translateSample(entries, 'Kliko: verboden toegang')).toBe('Wheelie bin: no entry');
    });

    test.each(['De kliko', 'Kliko kliko', 'Kliko 1,5', 'Hesp', '', '?!'])('leaves "%s" to the model', sentence => {
        expect(translateSample(entries, sentence)).toBeUndefined();
    });
});

describe('spelling', () => {
    test.each(['Kaassoufflé', 'Kaassouffle', 'Kaassouffle\u0301', 'KaasSoufflé'])('%s matches regardless of accents and case', word => {
        expect(translateSample([{ source: 'kaassoufflé', term: 'cheese pastry' }], word)).toBe('Cheese pastry');
    });

    test.each(["You're welcome", 'You’re welcome', 'Youre welcome', 'You are welcome'])('%s matches a contraction', sentence => {
        expect(translateSample([{ source: "you're welcome", segment: 'graag gedaan' }], sentence, 'en')).toBe('Graag gedaan');
    });

    test('a hyphen matches a space', () => {
        expect(translateSample([{ source: 'cv ketel', term: 'boiler' }], 'cv-ketel')).toBe('boiler');
    });

    test.each([
        ['Dicht i.v.m. ziekte.', 'Dicht vanwege ziekte.'],
        ['Dicht ivm ziekte.', 'Dicht vanwege ziekte.'],
        ['Dicht i.v.m.', 'Dicht vanwege.'],
    ])('an abbreviation takes its period unless it ends the sentence: %s', (sentence, expected) => {
        expect(rewriteSample([{ source: 'i.v.m.|ivm', rewrite: 'vanwege' }], sentence)).toBe(expected);
    });
});

describe('text that is left unchanged', () => {
    test.each([
        ['a longer word', { source: 'drop', term: 'liquorice' }, 'Een dropping in het bos'],
        ['words in two clauses', { source: 'koffie verkeerd', term: 'latte' }, 'Geen koffie, verkeerd besteld'],
        ['part of a hyphenated compound', { source: 'uwv', term: 'agency (UWV)' }, 'Het UWV-kantoor'],
        ['an acronym after its expansion', { source: 'bsn', term: 'number (BSN)' }, 'Uw nummer (BSN)'],
        ['a lower-case spelling of a pattern in capitals', { source: 'DUO', term: 'agency (DUO)' }, 'Het duo zingt.'],
        ['a phrase with an emoji between its words', { source: 'helaas pindakaas', clause: 'too bad' }, 'Helaas 🥜 pindakaas'],
        ['a phrase with an emoji before its courtesy word', { source: 'duwen', segment: 'push' }, 'Duwen 🙏 aub'],
        ['a statement, for a question pattern', { source: 'gaat het?', segment: 'are you okay' }, 'Gaat het.'],
        ['a clause that continues after $', { source: 'patat met$', term: 'fries' }, 'Patat met saus'],
        ['a clause that starts before ^', { source: '^fruit', rewrite: 'bak' }, 'Vers fruit'],
        ['a word without its context word', { source: 'spoor [<number>]', rewrite: 'perron' }, 'Een spoor van bloed'],
    ])('%s', (_name, entry, sentence) => {
        expect(rewriteSample([entry], sentence)).toBe(sentence);
    });
});

describe('slots', () => {
    test('a context word is not replaced', () => {
        expect(rewriteSample([{ source: 'spoor [<number>]', rewrite: 'perron' }], 'Van spoor 5b')).toBe('Van perron 5b');
    });

    test('numbers are copied in order', () => {
        const entry = { source: '<number> halen <number> betalen', clause: '<number> for <number>' };
        expect(translateSample([entry], '3 halen, 2 betalen')).toBe('3 for 2');
    });

    test.each(['Zo terug', 'Ben zo terug'])('an optional word can be absent: %s', sentence => {
        expect(translateSample([{ source: '(ben) zo terug', segment: 'back soon' }], sentence)).toBe('Back soon');
    });
});
