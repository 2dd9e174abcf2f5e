import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitExample } from '~/components/dictionary/split-example';

test.each([
    ['*House* after *house*, a warehouse.', { headword: 'house', lang: 'en' }],
    ['He *stopped* twice.', { headword: 'stop', lang: 'en' }],
    ['She *tried* it.', { headword: 'try', lang: 'en' }],
    ['We are *making* tea.', { headword: 'make', lang: 'en' }],
    ['He *went* home.', { headword: 'go', lang: 'en', forms: { past: 'went' } }],
    ['I care about my *car*.', { headword: 'car', lang: 'en' }],
    ['Tom *gives* *up*.', { headword: 'give up', lang: 'en' }],
    ['Hij *loopt* snel.', { headword: 'lopen', lang: 'nl' }],
    ['Ik *schrijf* een brief.', { headword: 'schrijven', lang: 'nl' }],
    ['Hoe *kan* dat?', { headword: 'kunnen', lang: 'nl' }],
    ['Dit is *zijn* fiets.', { headword: 'zijn', lang: 'nl' }],
    ['Een *grote* hond.', { headword: 'groot', lang: 'nl' }],
    ['Het *café* is dicht.', { headword: 'café', lang: 'nl' }],
])('marks the headword in "%s"', (expected, entry) => {
    const parts = splitExample(expected.replaceAll('*', ''), entry);
    expect(parts.map(({ text, isHeadword }) => (isHeadword ? `*${text}*` : text)).join('')).toBe(expected);
});

test('the parts concatenate to the sentence, for any headword', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (sentence, headword) => {
            const texts = splitExample(sentence, { headword, lang: 'nl' }).map(part => part.text);
            expect(texts.join('')).toBe(sentence);
        }),
        { seed: 8 },
    );
});
