import { describe, expect, test } from 'vitest';
import { createLexicon } from '~/modules/lexicon/lexicon';
import { buildCoreLexiconReader } from '~/test/support/test-lexicon';
import { buildRequest } from '~/test/support/translate-request';

const { translateWord, findSentencePair } = createLexicon(buildCoreLexiconReader());

describe('translateWord', () => {
    test.each([
        ['water', 'en', 'water'],
        ['house', 'en', 'huis'],
        ['“House”', 'en', '“Huis”'],
        ['HOUSE', 'en', 'HUIS'],
        [' umbrella\n', 'en', ' paraplu\n'],
        ['Ice', 'en', 'IJs'],
        ['maandag', 'nl', 'Monday'],
    ] as const)('translates %j (%s) as %j', async (text, source, expected) => {
        expect(await translateWord(buildRequest(text, source))).toBe(expected);
    });

    test.each([
        ['a plural', 'huizen', 'nl'],
        ['a past tense', 'liep', 'nl'],
        ['a word that is another with a capital', 'May', 'en'],
        ['an acronym', 'US', 'en'],
        ['a word that is a headword only without its accent', 'rosé', 'en'],
        ['an exclamation', 'Look!', 'en'],
        ['a command with a period', 'Wait.', 'en'],
        ['a question', 'Understand?', 'en'],
        ['a hashtag', '#house', 'en'],
        ['a file extension', '.app', 'en'],
        ['a compound without an entry', 'fietssleutel', 'nl'],
        ['two words', 'living room', 'en'],
    ] as const)('leaves %s to the model', async (_, text, source) => {
        expect(await translateWord(buildRequest(text, source))).toBeUndefined();
    });

    test('does not answer in the wrong form of address', async () => {
        expect(await translateWord({ ...buildRequest('you'), formality: 'formal' })).toBeUndefined();
    });
});

describe('findSentencePair', () => {
    test.each([
        ['Where is the station?', 'en', 'Waar is het station?'],
        ['Waar is het station?', 'nl', 'Where is the station?'],
        ['where is the station', 'en', 'waar is het station'],
        ['WHERE  IS THE STATION?!', 'en', 'WAAR IS HET STATION?!'],
        ['“I’m lost.” 😀\n', 'en', '“Ik ben verdwaald.” 😀\n'],
        ['the bill please', 'en', 'de rekening, alstublieft'],
        ['ik ben verdwaald', 'nl', "I'm lost"],
    ] as const)('translates %j (%s) as %j', async (text, source, expected) => {
        expect(await findSentencePair(buildRequest(text, source))).toBe(expected);
    });

    test.each([
        ['formal', 'Kunt u me helpen?'],
        ['informal', 'Kun je me helpen?'],
    ] as const)('answers in the %s form of address', async (formality, expected) => {
        expect(await findSentencePair({ ...buildRequest('Can you help me?'), formality })).toBe(expected);
    });

    test.each([
        ['a question for a stored statement', 'The train is delayed?', 'en'],
        ['a statement for a stored question', 'Card or cash.', 'en'],
        ['another number', 'A table for three, please.', 'en'],
        ['an article for a numeral', 'Voor een nacht.', 'nl'],
        ['a longer text', 'Where is the station? I am lost.', 'en'],
        ['words on separate lines', 'Good\nmorning', 'en'],
        ['punctuation', '?', 'en'],
    ] as const)('does not match %s', async (_, text, source) => {
        expect(await findSentencePair(buildRequest(text, source))).toBeUndefined();
    });
});
