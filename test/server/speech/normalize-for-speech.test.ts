import { expect, test } from 'vitest';
import { normalizeForSpeech } from '~/server/speech/synthesis/normalize-for-speech';

test.each([
    ['nl', 'Dat kost € 12,50.', 'Dat kost 12 euro 50.'],
    ['nl', '€\u00a01.250,- per maand', '1250 euro per maand'],
    ['nl', 'ruim € 2,5 miljoen', 'ruim 2,5 miljoen euro'],
    ['en', 'It is $1, or £3.05.', 'It is 1 dollar, or 3 pounds 5.'],
    ['en', '€1,250.00 a month', '1250 euros a month'],
    ['en', 'a £2.5 fee', 'a 2 pounds 50 fee'],
] as const)('says the currency after the amount (%s): %s', (language, text, expected) => {
    expect(normalizeForSpeech(text, language)).toBe(expected);
});

test.each([
    ['nl', '€ 1,899 per liter', '1,899 euro per liter'],
    ['en', '$3.499 a gallon', '3.499 dollars a gallon'],
] as const)('does not take three decimals for thousands (%s): %s', (language, text, expected) => {
    expect(normalizeForSpeech(text, language)).toBe(expected);
});

test.each([
    ['nl', 'Geachte mevr. Smit, bel a.u.b. vandaag.', 'Geachte mevrouw Smit, bel alstublieft vandaag.'],
    ['en', 'Dear Mr. Smith, see example.com.', 'Dear mister Smith, see example.com.'],
] as const)('expands abbreviations (%s): %s', (language, text, expected) => {
    expect(normalizeForSpeech(text, language)).toBe(expected);
});

test.each([
    ['de 1e verdieping', 'de eerste verdieping'],
    ['op de 18de', 'op de achttiende'],
    ['haar 22ste verjaardag', 'haar tweeëntwintigste verjaardag'],
    ['de 80e keer', 'de tachtigste keer'],
])('spells a Dutch ordinal: %s', (text, expected) => {
    expect(normalizeForSpeech(text, 'nl')).toBe(expected);
});

test('reads a phone number digit by digit', () => {
    expect(normalizeForSpeech('Bel 06-12345678.', 'nl')).toBe('Bel 0 6 1 2 3 4 5 6 7 8.');
});

test.each(['on 01-02-2026 10:30', 'about 10 000 000 000 cells', 'It took 20 ms.', 'We raised $5k.', 'Call the constructor.'])(
    'leaves other text as it is: %s',
    text => {
        expect(normalizeForSpeech(text, 'en')).toBe(text);
    },
);

test('composes accents, which eSpeak NG otherwise ignores', () => {
    expect(normalizeForSpeech('Belgie\u0308', 'nl')).toBe('België');
});

test('removes emoji, asterisks and soft hyphens', () => {
    expect(normalizeForSpeech('**Goede\u00admorgen**😀', 'nl').trim()).toBe('Goedemorgen');
});
