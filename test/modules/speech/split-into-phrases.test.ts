import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitIntoPhrases } from '~/modules/speech/split-into-phrases';

test('leaves a sentence within the limit whole', () => {
    expect(splitIntoPhrases('Yes, please.', 12)).toEqual(['Yes, please.']);
});

test('splits at the end of a clause', () => {
    expect(splitIntoPhrases('When it rains, we go by bus.', 22)).toEqual(['When it rains, ', 'we go by bus.']);
});

test('splits at a word when the only clause is short', () => {
    expect(splitIntoPhrases('Yes, we always go there by bus.', 22)).toEqual(['Yes, we always go ', 'there by bus.']);
});

test('the phrases fit the limit and concatenate to the sentence', () => {
    const sentence = fc.string({ unit: fc.constantFrom('a', 'ə', ' ', ',', ';', '\n'), maxLength: 200, size: 'max' });
    const property = fc.property(sentence, fc.integer({ min: 1, max: 40 }), (text, maxLength) => {
        const phrases = splitIntoPhrases(text, maxLength);
        expect(phrases.join('')).toBe(text);
        expect(phrases.filter(phrase => phrase === '' || phrase.length > maxLength)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
});
