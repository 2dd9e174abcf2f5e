import { describe, expect, test } from 'vitest';
import type { Formality } from '~/modules/language';
import { convertFormality } from '~/modules/translator/formality/convert-formality';
import { detectFormality, matchesFormality } from '~/modules/translator/formality/detect-formality';
import { translateWithUniformFormality } from '~/modules/translator/formality/uniform-formality';

describe('detection', () => {
    test.each([
        ['Kunt u helpen?', 'formal'],
        ['Alstublieft.', 'formal'],
        ['Is dit van jou?', 'informal'],
        ["Stuur een sms'je.", undefined],
        ['Rij 50 km/u tot de U-bocht om 14.00 u', undefined],
        ['Het menu is er nu.', undefined],
    ])('"%s" is %s', (text, expected) => {
        expect(detectFormality(text)).toBe(expected);
    });

    test.each([
        ['Dank je.', 'formal', false],
        ['Dank je.', 'informal', true],
        ['Dank je.', undefined, true],
        ['Bedankt.', 'formal', true],
    ] as const)('"%s" matches %s: %s', (text, formality, expected) => {
        expect(matchesFormality(text, formality)).toBe(expected);
    });
});

describe('conversion', () => {
    const PAIRS = [
        ['Kun je me helpen?', 'Kunt u me helpen?'],
        ['Dank je wel.', 'Dank u wel.'],
        ['Alsjeblieft', 'Alstublieft'],
        ['Wat is je naam?', 'Wat is uw naam?'],
        ['Hoe voel je je?', 'Hoe voelt u zich?'],
        ['Bemoei je met je eigen zaken.', 'Bemoei u met uw eigen zaken.'],
        ['Serveer je het ontbijt?', 'Serveert u het ontbijt?'],
    ];

    test.each(PAIRS)('"%s" becomes formal', (informal, formal) => {
        expect(convertFormality(informal, 'formal')).toBe(formal);
    });

    test.each(PAIRS)('"%s" is restored from its formal form', (informal, formal) => {
        expect(convertFormality(formal, 'informal')).toBe(informal);
    });

    test.each([
        ['formal', 'Kun u dat?', 'Kunt u dat?'],
        ['formal', 'Waar ga u heen?', 'Waar gaat u heen?'],
        ['informal', 'Wilt je thee?', 'Wil je thee?'],
        ['informal', 'Heeft je een pen?', 'Heb je een pen?'],
        ['informal', 'Je heeft gelijk.', 'Je hebt gelijk.'],
    ] as const)('%s: the verb of "%s" is corrected', (formality, text, expected) => {
        expect(convertFormality(text, formality)).toBe(expected);
    });

    test.each([
        ['formal', 'Ik bel u morgen.'],
        ['formal', 'Maak u geen zorgen.'],
        ['formal', 'De dokter wil u spreken.'],
        ['formal', 'Ik dank u en stuur u de brief.'],
        ['informal', 'Heeft je moeder gebeld?'],
        ['informal', 'Je kunt je aanmelden.'],
        ['informal', 'Dat helpt je niet.'],
    ] as const)('%s: the verb of "%s" has another subject', (formality, text) => {
        expect(convertFormality(text, formality)).toBe(text);
    });
});

describe('one form through a text', () => {
    const FORMS = { formal: 'u', informal: 'je' };

    /** `drafts` are the unsteered translations of `sentences`. */
    async function translateSentences(sentences: string[], drafts: string[], requested?: Formality) {
        let callCount = 0;
        const translations = translateWithUniformFormality(sentences, requested, async (index, formality) => {
            callCount++;
            return formality ? FORMS[formality] : drafts[index];
        });
        return { results: await Promise.all(translations), callCount };
    }

    test("Auto follows the model's first choice", async () => {
        const { results } = await translateSentences(['Rain.', 'You.', 'You.'], ['regen', 'u', 'je']);

        expect(results).toEqual(['regen', 'u', 'u']);
    });

    test('Auto follows a formal greeting', async () => {
        const { results } = await translateSentences(['Dear Mr. Cook,', 'You.'], ['geachte', 'je']);

        expect(results).toEqual(['geachte', 'u']);
    });

    test('a consistent text takes one pass', async () => {
        const { callCount } = await translateSentences(['You.', 'You.'], ['je', 'je']);

        expect(callCount).toBe(2);
    });

    test('the requested form also applies where only the Dutch has a pronoun', async () => {
        const { results } = await translateSentences(['Happy birthday!'], ['je'], 'formal');

        expect(results).toEqual(['u']);
    });
});
