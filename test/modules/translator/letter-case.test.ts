import { expect, test } from 'vitest';
import { matchLetterCase } from '~/modules/translator/letter-case';

test.each([
    ['nooit', 'Never', 'never'],
    ['Nooit', 'never', 'Never'],
    ['NOOIT', 'never', 'NEVER'],
    ['I', 'ik', 'Ik'],
    ['Ice', 'ijs', 'IJs'],
    ['ice', 'IJs', 'ijs'],
    ['At night', "'s nachts", "'s Nachts"],
    ['"Nee"', '"no"', '"No"'],
    ['ik kom', 'I come', 'I come'],
    ['maandag', 'Monday', 'Monday'],
    ['btw', 'VAT', 'VAT'],
    ['morgen komt Jan', 'Jan comes tomorrow', 'Jan comes tomorrow'],
    ['2 appels', 'Two apples', 'Two apples'],
])('after "%s", "%s" is written "%s"', (source, translation, expected) => {
    expect(matchLetterCase(source, translation)).toBe(expected);
});
