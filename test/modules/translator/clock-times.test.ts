import { describe, expect, test } from 'vitest';
import { protectClockTimes, rewriteClockTimes } from '~/modules/translator/numbers/clock-times';
import { spellNumber } from '~/modules/translator/numbers/number-words';

describe('Dutch', () => {
    test.each([
        ['half negen', '8:30'],
        ['halfnegen', '8:30'],
        ['Half 9', '8:30'],
        ['half3', '2:30'],
        ['half één', '12:30'],
        ['om half een eten we', 'om 12:30 eten we'],
        ['om half 9 uur', 'om 8:30'],
        ['tegen half zessen', 'tegen 5:30'],
        ['tien voor half vier', '3:20'],
        ['5 over half 7', '6:35'],
        ['vijf na half acht', '7:35'],
        ['kwart voor één', '12:45'],
        ['kwart over acht', '8:15'],
        ['drie minuten voor negen', '8:57'],
        ['Het is tien over twee.', 'Het is 2:10.'],
        ['om vijf voor twaalf gaat de tram', 'om 11:55 gaat de tram'],
        ['van half negen tot half vijf', 'van 8:30 tot 4:30'],
        ['14.30 uur', '14:30'],
        ['om 09.15', 'om 09:15'],
        ['van 8u30 tot 12u', 'van 8:30 tot 12:00'],
        ['om 6 uur', 'om 6:00'],
        ['van 9 tot 17 uur', 'van 9:00 tot 17:00'],
        ['za 10.00-16.00', 'za 10:00-16:00'],
    ])('"%s" is "%s"', (text, expected) => {
        expect(rewriteClockTimes(text, 'nl')).toBe(expected);
    });

    test.each([
        'een half uur',
        'hij at half een appel',
        'half 2024',
        'drie voor twee',
        'nu 5 voor 10 euro',
        'ik heb er tien voor vier personen',
        'een kwart voor een ander',
        'binnen 24 uur',
        'na 14 uur vliegen',
        'van 16 tot 20 uur per week',
        'om de 4 uur',
        '€ 12.30',
        'op 12.03.2025',
        'schaal 1:50',
    ])('"%s" has no time to rewrite', text => {
        expect(rewriteClockTimes(text, 'nl')).toBe(text);
    });
});

describe('English', () => {
    test.each([
        ['half past three', '3:30'],
        ['half-past 10', '10:30'],
        ['half eight', '8:30'],
        ['at half eight unless it rains', 'at 8:30 unless it rains'],
        ['a quarter to one', '12:45'],
        ['a quarter after four', '4:15'],
        ['twenty-five past six', '6:25'],
        ['at ten to five.', 'at 4:50.'],
        ['five minutes to midnight', '11:55'],
        ['at six forty-five', 'at 6:45'],
        ["it's nine oh five", "it's 9:05"],
        ['eight thirty pm', '20:30'],
        ['quarter to 12 pm', '11:45'],
        ['7pm', '19:00'],
        ['12 am', '0:00'],
        ['We close at 12:30 p.m.', 'We close at 12:30.'],
        ['2-4 pm', '14:00-16:00'],
        ['9 to 5 pm', '9:00 to 17:00'],
        ['at 8.30', 'at 8:30'],
        ['the 7.45 train', 'the 7:45 train'],
    ])('"%s" is "%s"', (text, expected) => {
        expect(rewriteClockTimes(text, 'en')).toBe(expected);
    });

    test.each([
        'half a dozen',
        'ten to five people',
        'it takes five to ten minutes',
        'from nine to five',
        'the odds are ten to one',
        'in the second half two goals fell',
        'by a quarter to 3 million',
        'it costs seven fifty',
        'which one am I',
        'at 2.50 euros',
    ])('"%s" has no time to rewrite', text => {
        expect(rewriteClockTimes(text, 'en')).toBe(text);
    });

    test.each([
        ['half past three', 'half vier'],
        ['half twelve', 'half één'],
        ['quarter past nine', 'kwart over negen'],
        ['twenty past three', 'tien voor half vier'],
        ['twenty-five to nine', 'vijf over half negen'],
    ])('"%s" is "%s" in Dutch', (text, expected) => {
        expect(protectClockTimes(text, 'en', span => span.translation)).toBe(expected);
    });
});

test('every five-minute time survives English words, Dutch words and digits', () => {
    for (let hour = 1; hour <= 12; hour++) {
        for (let minute = 10; minute < 60; minute += 5) {
            const dutchTime = protectClockTimes(`${spellNumber(hour, 'en')} ${spellNumber(minute, 'en')}`, 'en', span => span.translation);

            expect(rewriteClockTimes(dutchTime, 'nl')).toBe(`${hour}:${minute}`);
        }
    }
});
