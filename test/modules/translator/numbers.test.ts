import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rewriteDutchUnits } from '~/modules/translator/numbers/dutch-units';
import { findLostNumbers } from '~/modules/translator/numbers/number-check';
import { parseCardinal, spellNumber } from '~/modules/translator/numbers/number-words';
import { convertSeparators, correctSeparators } from '~/modules/translator/numbers/separators';
import { protectSpelledNumbers } from '~/modules/translator/numbers/spelled-numbers';
import { languageArbitrary, PROPERTY_OPTIONS } from './pipeline-support';

describe('number words', () => {
    test('a spelled number parses to its value', () => {
        const property = fc.property(fc.nat(999_999), languageArbitrary, (value, language) => {
            expect(parseCardinal(spellNumber(value, language), language)).toBe(value);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test.each([
        ['nl', 'vierentachtig', 'eighty-four'],
        ['nl', 'tweeënnegentig', 'ninety-two'],
        ['nl', 'drieentwintig', 'twenty-three'],
        ['nl', 'tweeduizend honderdelf', 'two thousand one hundred and eleven'],
        ['nl', 'tweeënvijftigste', '52nd'],
        ['nl', 'in negentienhonderdvierentachtig', 'in 1984'],
        ['en', 'sixty seven', 'zevenenzestig'],
        ['en', 'seven hundred and seventy-two', 'zevenhonderdtweeënzeventig'],
        ['en', 'in nineteen eighty-four', 'in 1984'],
    ] as const)('%s: "%s" is "%s"', (source, text, expected) => {
        expect(protectSpelledNumbers(text, source, span => span.translation)).toBe(expected);
    });

    test.each([
        ['nl', 'honderden mensen'],
        ['en', 'two thirty-year-olds'],
        ['en', 'between one hundred and two hundred'],
    ] as const)('%s: "%s" is left to the model', (source, text) => {
        expect(protectSpelledNumbers(text, source, span => span.translation)).toBe(text);
    });
});

describe('separators', () => {
    test('a Dutch quantity gets the English notation', () => {
        const property = fc.property(fc.nat(99_999_999_999), cents => {
            expect(convertSeparators((cents / 100).toLocaleString('nl'), 'nl')).toBe((cents / 100).toLocaleString('en'));
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('an English quantity gets the Dutch notation', () => {
        const property = fc.property(fc.nat(99_999_999_999), cents => {
            expect(convertSeparators((cents / 100).toLocaleString('en'), 'en')).toBe((cents / 100).toLocaleString('nl'));
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test.each([
        ['nl', '03.04.1985'],
        ['nl', '7731.55.902'],
        ['nl', 'klantnummer 123.456.789'],
        ['nl', '192.168.100.200'],
        ['nl', 'lijn 1,2,5'],
        ['en', 'version 2.5'],
        ['en', 'v1.2'],
        ['en', '2.10.1'],
        ['en', 'section 3.2'],
        ['en', '802.11n'],
    ] as const)('%s: "%s" is not a quantity', (source, text) => {
        expect(convertSeparators(text, source)).toBe(text);
    });

    test.each(['It weighs 1,250 kg.', 'It weighs 1.250 kg.', 'It weighs 1250 kg.'])(
        '"%s" gets the separator of its source',
        translation => {
            expect(correctSeparators('Het weegt 1,250 kg.', translation, 'nl')).toBe('It weighs 1.250 kg.');
        },
    );

    test('numbers with the same digits are matched in order', () => {
        expect(correctSeparators('1,250 kg voor 1.250 euro', '1,250 kg for 1,250 euros', 'nl')).toBe('1.250 kg for 1,250 euros');
    });
});

describe('Dutch units', () => {
    test.each([
        ['twee ons ham', '200 gram ham'],
        ['anderhalf ons', '150 gram'],
        ['tweeënhalf ons kaas', '250 gram kaas'],
        ['een onsje meer', '100 gram meer'],
        ['per ons', 'per 100 gram'],
        ['een half pond', '250 gram'],
        ['3 pond appels', '1,5 kilo appels'],
        ['drie kwartier', '45 minuten'],
        ['duurt 1u45', 'duurt 1 uur en 45 minuten'],
    ])('"%s" is "%s"', (text, expected) => {
        expect(rewriteDutchUnits(text)).toBe(expected);
    });

    test.each(['dit is ons huis', 'een ons onbekende man', 'het kost 10 pond', 'ik betaalde vijf pond voor de koffie', '500 pond boete'])(
        '"%s" has no shop unit',
        text => {
            expect(rewriteDutchUnits(text)).toBe(text);
        },
    );
});

describe('findLostNumbers', () => {
    test.each([
        ['a dropped number', 'Betaal 410 euro voor 3 mei.', 'Pay before 3 May.', ['410']],
        ['a changed digit', 'Het kost 1.234,56.', 'It costs 1,243.56.', ['1.234,56']],
        ['a changed time', 'Om 19:40.', 'At 9:40 p.m.', ['19:40']],
    ])('%s is lost', (_, sourceText, translation, expected) => {
        expect(findLostNumbers(sourceText, translation, 'nl')).toEqual(expected);
    });

    test.each([
        ['nl', '€ 1.250,00', '€1,250'],
        ['nl', '3 dagen', 'three days'],
        ['nl', 'de 1e keer', 'the first time'],
        ['nl', 'om 19.40 uur', 'at 7:40 p.m.'],
        ['nl', 'om half 9', 'at half past eight'],
        ['nl', 'de jaren 30', 'the 1930s'],
        ['en', 'the 1990s', 'de jaren negentig'],
        ['en', 'at 7 pm', 'om 19.00 uur'],
        ['en', '25,000 people', '25 000 mensen'],
    ] as const)('%s: "%s" is present in "%s"', (source, sourceText, translation) => {
        expect(findLostNumbers(sourceText, translation, source)).toEqual([]);
    });
});
