import { expect, test } from 'vitest';
import { detectLanguage } from '~/modules/translator/detect-language';

test.each(['Waar is het station?', 'dank je', 'VERBODEN TOEGANG', 'ziekenhuis', 'Ik werk bij The Good Food Company.'])(
    '"%s" is Dutch',
    text => {
        expect(detectLanguage(text)).toBe('nl');
    },
);

test.each(['Where is the station?', 'thank you', 'I don’t know', 'I visited Jan van der Berg in Den Haag.'])('"%s" is English', text => {
    expect(detectLanguage(text)).toBe('en');
});

test.each(['', '12:30', '😀', 'water', 'hotel is open', 'van', 'Amsterdam', 'www.het-huis.nl', 'thank you, dank je', 'constructor'])(
    '"%s" is undecided',
    text => {
        expect(detectLanguage(text)).toBeUndefined();
    },
);
