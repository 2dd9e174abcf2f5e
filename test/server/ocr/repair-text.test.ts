import { expect, test } from 'vitest';
import { repairText } from '~/server/ocr/repair-text';

test.each([
    ['en', '| agree and | will sign', 'I agree and I will sign'],
    ['en', 'Thanks. 1 have paid', 'Thanks. I have paid'],
    ['nl', 'lk kom morgen', 'Ik kom morgen'],
    ['nl', 'Soep €5,50', 'Soep € 5,50'],
    ['nl', 'Totaal £€ 32,10', 'Totaal € 32,10'],
    ['nl', 'Woensdag | 15.00', 'Woensdag 15.00'],
    ['nl', '« een pasfoto', '• een pasfoto'],
] as const)('repairs the %s line "%s"', (language, text, expected) => {
    expect(repairText(text, language)).toBe(expected);
});

test.each(['Platform 1 will close', '1 can of beans', 'Add 2 l water', 'Open until 1 am', '-5 degrees', '.50 a minute'])(
    'leaves "%s" unchanged',
    text => {
        expect(repairText(text, 'en')).toBe(text);
    },
);
