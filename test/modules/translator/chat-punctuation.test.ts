import { expect, test } from 'vitest';
import { insertClauseCommas } from '~/modules/translator/sentence/chat-punctuation';

test.each([
    ['nl', 'ik sta voor de deur, kun je opendoen'],
    ['nl', 'hoi, ik ben wat later, mijn trein heeft vertraging'],
    ['nl', 'nee joh, maakt niet uit'],
    ['en', 'where are you, im at the station'],
    ['en', 'sounds good, see you then'],
    ['en', 'i have no cash, can you pay?'],
] as const)('%s: the commas of "%s" are restored', (language, expected) => {
    expect(insertClauseCommas(expected.replaceAll(',', ''), language)).toBe(expected);
});

test.each([
    ['nl', 'ik denk dat ik ga'],
    ['nl', 'mijn broer kan je helpen'],
    ['nl', 'zullen we gaan'],
    ['nl', 'kan niet inloggen'],
    ['en', 'which train are you on'],
    ['en', "i think i'm late"],
    ['en', "i'm so sorry"],
    ['en', 'are you ok'],
    ['en', 'thanks a lot'],
] as const)('%s: "%s" gets no comma', (language, text) => {
    expect(insertClauseCommas(text, language)).toBe(text);
});
