import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { filterByPrefix, findShardIndex } from '~/modules/lexicon/lexicon-format';
import { findWords, getWordKey, splitPunctuation } from '~/modules/lexicon/lookup-keys';
import { isSingleWord } from '~/modules/lexicon/single-word';
import { foldText } from '~/utils/fold-text';

fc.configureGlobal({ seed: 6, numRuns: 500 });

const anyText = fc.string({ unit: fc.oneof(fc.constantFrom(..."aeZéË '’-.?\n"), fc.string({ unit: 'grapheme', maxLength: 1 })) });
const sortedKeys = fc.uniqueArray(fc.stringMatching(/^[a-c]{1,4}$/), { minLength: 1 }).map(keys => keys.sort());

test('foldText removes capitals and accents', () => {
    expect(foldText('Eén Café in België')).toBe('een cafe in belgie');
});

describe('isSingleWord', () => {
    test.each(['house', ' house\n', 'e-mail!', 'x'.repeat(40)])('accepts %j', text => {
        expect(isSingleWord(text)).toBe(true);
    });

    test.each(['', '  ', 'good morning', 'two\nlines', 'x'.repeat(41)])('rejects %j', text => {
        expect(isSingleWord(text)).toBe(false);
    });
});

test('a word has one key in any letter case, Unicode form and surrounding punctuation', () => {
    const punctuation = fc.string({ unit: fc.constantFrom(...' .,!?"“”()…\u200b') });
    fc.assert(
        fc.property(fc.stringMatching(/^[a-zéëïö]{1,12}$/), punctuation, punctuation, (word, leading, trailing) => {
            expect(getWordKey(leading + word.toUpperCase().normalize('NFD') + trailing)).toBe(foldText(word));
        }),
    );
});

test('the parts of splitPunctuation concatenate to the text', () => {
    fc.assert(
        fc.property(anyText, text => {
            const { leading, content, trailing } = splitPunctuation(text);
            expect(leading + content + trailing).toBe(text);
        }),
    );
});

test('findWords loses no ASCII letter', () => {
    const getLetters = (text: string) => text.replace(/[^a-z]/gi, '');
    fc.assert(
        fc.property(anyText, text => {
            const words = findWords(text).map(({ start, end }) => text.slice(start, end));
            expect(getLetters(words.join(''))).toBe(getLetters(text));
        }),
    );
});

test('findShardIndex returns the last shard that starts at or before the key', () => {
    fc.assert(
        fc.property(sortedKeys, fc.stringMatching(/^[a-c]{0,4}$/), (firstKeys, key) => {
            expect(findShardIndex(firstKeys, key)).toBe(
                Math.max(
                    0,
                    firstKeys.findLastIndex(firstKey => firstKey <= key),
                ),
            );
        }),
    );
});

test('filterByPrefix equals a linear search', () => {
    fc.assert(
        fc.property(sortedKeys, fc.stringMatching(/^[a-c]{0,3}$/), (keys, prefix) => {
            expect(filterByPrefix(keys, prefix, key => key)).toEqual(keys.filter(key => key.startsWith(prefix)));
        }),
    );
});
