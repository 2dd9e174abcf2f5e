import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLexicon } from '~/modules/lexicon/lexicon';
import { buildCoreLexiconReader } from '~/test/support/test-lexicon';
import { buildRequest } from '~/test/support/translate-request';

const { translateWordByWord } = createLexicon(buildCoreLexiconReader());

test.each([
    ['takes the longest phrase', 'The living room is cold.', 'De woonkamer is koud.'],
    ['uses the imperative for an exclaimed verb', 'Wait!', 'Wacht!'],
    ['uses the imperative for a command', 'Bring the book.', 'Breng het boek.'],
    ['keeps the infinitive of a lone verb', 'bring', 'brengen'],
    ['inflects nouns and verbs', 'We bought two houses.', 'We kochten twee huizen.'],
    ['makes articles and adjectives agree', 'The small house has a red door.', 'Het kleine huis heeft een rode deur.'],
    ['leaves an adjective bare before an indefinite neuter noun', 'I see a small house.', 'Ik zie een klein huis.'],
    ['tells a verb from a noun', 'We book the book.', 'We boeken het boek.'],
    ['uses the participle after an auxiliary', 'She has worked.', 'Ze heeft gewerkt.'],
    ['drops "do" in a question', 'Do you have a dog?', 'Heb je een hond?'],
    ['drops "do" in a negation', "He doesn't want to work today.", 'Hij wil niet werken vandaag.'],
    ['keeps unknown words', 'the blorpt and the constructor', 'de blorpt en de constructor'],
    ['keeps capitals', 'THE DOG SLEEPS', 'DE HOND SLAAPT'],
    ['keeps punctuation and layout', '- bread, (cheese)\n\n  - milk!\n', '- brood, (kaas)\n\n  - melk!\n'],
    ['keeps a name that is also a word', 'I see Mr. Baker.', 'Ik zie meneer Baker.'],
    ['uses a stored sentence inside a text', "I'm hungry. The dog sleeps.", 'Ik heb honger. De hond slaapt.'],
])('from English, word by word %s', async (_, text, expected) => {
    expect(await translateWordByWord(buildRequest(text, 'en'))).toBe(expected);
});

test.each([
    ['keeps number', 'huizen', 'houses'],
    ['keeps tense', 'Hij liep naar het oude station.', 'He walked to the old station.'],
    ['joins a separable verb', 'Ik bel je morgen op.', 'I call you tomorrow.'],
    ['tells the two meanings of "zijn" apart', 'Zijn huizen zijn groter dan onze huizen.', 'His houses are bigger than our houses.'],
    ['tells "they" from "she"', 'Ze eten en ze drinkt.', 'They eat and she drinks.'],
    ['chooses the indefinite article by sound', 'Ik heb een euro.', 'I have a euro.'],
    ['puts the subject before the verb', "'s Avonds eet hij een appel.", 'In the evening he eats an apple.'],
    ['translates a compound by its parts', 'Mijn fietssleutel is nieuw.', 'My bicycle key is new.'],
    ['keeps addresses', 'Schrijf naar info@water.nl of www.huis.nl/brood', 'Write to info@water.nl or www.huis.nl/brood'],
])('from Dutch, word by word %s', async (_, text, expected) => {
    expect(await translateWordByWord(buildRequest(text, 'nl'))).toBe(expected);
});

test('"half negen" is 8:30', async () => {
    expect(await translateWordByWord(buildRequest('De trein vertrekt om half negen.', 'nl'))).toMatch(/at (8:30|half past eight)\.$/);
});

test('an amount gets the separators of the target language', async () => {
    expect(await translateWordByWord(buildRequest('De huur is € 1.250,50.', 'nl'))).toContain('1,250.50');
});

test('the requested form of address is used', async () => {
    expect(await translateWordByWord({ ...buildRequest('I see your dog.'), formality: 'formal' })).toBe('Ik zie uw hond.');
});

test('each sentence is reported as a segment', async () => {
    const results: string[] = [];
    await translateWordByWord(buildRequest('The dog sleeps. The cat eats.'), segment => results.push(segment.result));
    expect(results).toEqual(['De hond slaapt.', ' De kat eet.']);
});

test('no unknown word is lost, whatever surrounds it', async () => {
    const word = fc.constantFrom('blorpt', 'do', "don't", 'you', 'to', 'want', 'the', 'house', 'pick', 'up', 'has', 'left', 'cat,', 'go?');
    await fc.assert(
        fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 12 }), async words => {
            const result = await translateWordByWord(buildRequest(words.join(' ')));
            expect(result.match(/blorpt/gi) ?? []).toHaveLength(words.filter(text => text === 'blorpt').length);
        }),
        { seed: 6, numRuns: 300 },
    );
});
