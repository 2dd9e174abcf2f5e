import { describe, expect, test } from 'vitest';
import { buildRequest } from '~/test/support/translate-request';
import { translateWithStub } from './pipeline-support';

describe('verbatim spans', () => {
    test.each([
        'https://example.com/green-house?a=1,2',
        'https://nl.wikipedia.org/wiki/Pont_(boot)',
        'www.green-house.nl',
        'green-house.nl/garden',
        'summer-house.pdf',
        'anna.green@blue-sky.co.uk',
        '@green_house',
        '#summer',
        'NL00 TEST 0123 4567 89',
        '+31 (0)20 123 45 67',
        '06-12345678',
        '👨‍👩‍👧',
        '👍🏽',
        '🇳🇱',
        'm²',
        '1½',
        '你好',
    ])('the model gets a placeholder for %s', async span => {
        const { result, modelTexts } = await translateWithStub(buildRequest(`Cats like the ${span}.`));

        expect(modelTexts).toEqual(['Cats like the ZX1.']);
        expect(result).toBe(`Cats like the ${span}.`);
    });

    test('text that looks like a placeholder stays text', async () => {
        expect((await translateWithStub(buildRequest('ZX1 is on www.zx.nl today.'))).result).toBe('ZX1 is on www.zx.nl today.');
    });

    test('an address keeps its letter case in a sentence in capitals', async () => {
        expect((await translateWithStub(buildRequest('CATS LIKE www.a.nl/Cats'))).result).toBe('CATS LIKE www.a.nl/Cats');
    });

    test.each([
        ['a signature', 'Groeten,\nSjoerd Timmerman', 'Sjoerd Timmerman'],
        ['a street above a postcode', 'Lange Voorhout 34\n2514 EE Den Haag', 'Lange Voorhout 34'],
    ])('%s does not reach the model', async (_, text, line) => {
        expect((await translateWithStub(buildRequest(text, 'nl'))).modelTexts).not.toContain(line);
    });
});

describe('a second pass with placeholders', () => {
    test.each([
        ['a name after a title', 'Cats like Dr. Long.', 'Long', 'Lang'],
        ['a full name', 'Cats like Mary White.', 'White', 'Wit'],
        ['a street', 'Cats like High Street.', 'High Street', 'Hoogstraat'],
        ['a number', 'Cats like 4821 mice.', '4821', '4281'],
        ['a currency', 'Cats like $40.', '$', '€'],
        ['a code', 'Cats like HOUSE-123.', 'HOUSE', 'HUIS'],
        ['a postcode', 'Cats like 5611 EM.', 'EM', 'EK'],
    ])('restores %s', async (_, text, original, corrupted) => {
        const { result } = await translateWithStub(buildRequest(text), input => input.text.replace(original, corrupted));

        expect(result).toBe(text);
    });

    test.each([
        ['Spreekt de dokter Engels?', 'Engels', 'English'],
        ['Spreekt mevrouw Vos Engels?', 'Engels', 'English'],
        ['Karin van Ziggo slaapt.', 'van', 'from'],
    ])('does not take the word after the name in "%s" for a part of it', async (text, word, translation) => {
        const { result } = await translateWithStub(buildRequest(text, 'nl'), input => input.text.replace(word, translation));

        expect(result).toContain(translation);
    });

    test('is not needed when the output has every span', async () => {
        const { modelTexts } = await translateWithStub(buildRequest('Dr. Long feeds 12 cats at half past three.'));

        expect(modelTexts).toEqual(['Dr. Long feeds 12 cats at 3:30.']);
    });
});

describe('degenerate outputs', () => {
    const SENTENCE = 'Cats sleep through most of the day, but dogs bark at every bird.';

    test.each([
        ['is empty', ''],
        ['loops', 'Katten slapen de dag de dag de dag de dag de dag.'],
        ['is far too short', 'Katten slapen.'],
    ])('an output that %s is replaced by the translations of smaller pieces', async (_, output) => {
        const { result } = await translateWithStub(buildRequest(SENTENCE), ({ text }) =>
            text === SENTENCE ? output : `${text.slice(0, -1)} ok`,
        );

        expect(result).toBe('Cats sleep through most of the day ok, but dogs bark at every bird ok.');
    });

    test('words that the model cannot translate are copied', async () => {
        expect((await translateWithStub(buildRequest(SENTENCE), () => '')).result).toBe(SENTENCE);
    });
});

describe('short inputs', () => {
    test.each([
        ['Kikker.', 'Frog. Frog. Frog.', 'Frog.'],
        ['Kikker.', 'Frog, frog. Toad.', 'Frog.'],
        ['Kikker?', '- Frog? - Yes.', 'Frog?'],
        ['Kikker?!', 'Frog.', 'Frog?!'],
        ['kikker', 'Frog.', 'frog'],
        ['KIKKER', 'Frog', 'FROG'],
        ['("Kikker")', 'Frog', '("Frog")'],
        ['Kikker, kikker.', 'Frog, frog, frog.', 'Frog, frog.'],
    ])('"%s" answered with "%s" gives "%s"', async (text, output, expected) => {
        expect((await translateWithStub(buildRequest(text, 'nl'), () => output)).result).toBe(expected);
    });
});

test('the model gets capitals as an ordinary sentence with its acronyms and names', async () => {
    const { modelTexts } = await translateWithStub(buildRequest('DE KLM VLIEGT NIET NAAR DEN HAAG', 'nl'));

    expect(modelTexts).toEqual(['De KLM vliegt niet naar Den Haag']);
});

test('an "a.m." that the source does not imply is removed', async () => {
    const { result } = await translateWithStub(buildRequest('De kat slaapt om half zes.', 'nl'), () => 'The cat sleeps at 5:30 a.m.');

    expect(result).toBe('The cat sleeps at 5:30.');
});

describe('gender context', () => {
    test('a sentence after one about a woman gets the feminine cue', async () => {
        const { inputs } = await translateWithStub(buildRequest('She studied art. Okafor became a teacher.'));

        expect(inputs[1]).toEqual({ text: 'She. Okafor became a teacher.', targetPrefix: 'Zij.' });
    });

    test.each(['She met him. Okafor became a teacher.', 'She studied art. I became a teacher.'])('"%s" gets no cue', async text => {
        expect((await translateWithStub(buildRequest(text))).inputs[1].targetPrefix).toBeUndefined();
    });
});
