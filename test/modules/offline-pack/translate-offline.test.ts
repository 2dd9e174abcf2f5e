import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { TranslateRequest } from '~/modules/api/schemas/translate';
import type { Lexicon } from '~/modules/lexicon/lexicon';
import { translateOffline } from '~/modules/offline-pack/translate-offline';
import type { TranslateSentence } from '~/modules/translator/neural/model-input';

const WORD: TranslateRequest = { text: 'giraffe', source: 'en', target: 'nl' };
const SENTENCE: TranslateRequest = { text: 'The giraffe sleeps.', source: 'en', target: 'nl' };

/** Every source has an answer that names the source. */
function createSources() {
    const translateSentence = vi.fn<TranslateSentence>(async () => 'Uit het model.');
    return {
        lexicon: {
            lookupWord: vi.fn(),
            suggestWords: vi.fn(),
            translateWord: vi.fn<Lexicon['translateWord']>(async () => 'woordenboek'),
            findSentencePair: vi.fn<Lexicon['findSentencePair']>(async () => 'Uit de zinnen.'),
            translateWordByWord: vi.fn(async () => 'Woord voor woord.'),
        },
        findEarlierResults: vi.fn(async () => ['Uit de geschiedenis.']),
        engine: { createTranslator: () => translateSentence, release: vi.fn() },
        translateSentence,
    };
}

let sources: ReturnType<typeof createSources>;

beforeEach(() => {
    sources = createSources();
});

function removeStoredTranslations() {
    sources.lexicon.translateWord.mockResolvedValue(undefined);
    sources.lexicon.findSentencePair.mockResolvedValue(undefined);
    sources.findEarlierResults.mockResolvedValue([]);
}

describe('lookup order', () => {
    test('a glossary entry comes first, and needs no model', async () => {
        const translation = await translateOffline(
            { text: 'Alleen pinnen', source: 'nl', target: 'en' },
            { ...sources, engine: undefined },
        );

        expect(translation).toEqual({ result: expect.stringMatching(/card/i), isApproximate: false });
    });

    test('one word comes from the dictionary', async () => {
        expect(await translateOffline(WORD, sources)).toEqual({ result: 'woordenboek', isApproximate: false });
    });

    test('a sentence pair comes before the history', async () => {
        expect(await translateOffline(SENTENCE, sources)).toEqual({ result: 'Uit de zinnen.', isApproximate: false });
    });

    test('the history comes before the model', async () => {
        sources.lexicon.findSentencePair.mockResolvedValue(undefined);

        expect(await translateOffline(SENTENCE, sources)).toEqual({ result: 'Uit de geschiedenis.', isApproximate: false });
    });

    test('the model comes before word by word', async () => {
        removeStoredTranslations();

        expect(await translateOffline(SENTENCE, sources)).toEqual({ result: 'Uit het model.', isApproximate: false });
    });

    test('without a model the result is word by word, and approximate', async () => {
        removeStoredTranslations();

        expect(await translateOffline(SENTENCE, { ...sources, engine: undefined })).toEqual({
            result: 'Woord voor woord.',
            isApproximate: true,
        });
    });
});

describe('faults', () => {
    test('a model that fails gives an approximate result', async () => {
        removeStoredTranslations();
        sources.translateSentence.mockRejectedValue('Failed to allocate memory');
        vi.spyOn(console, 'warn').mockImplementationOnce(() => {});

        expect(await translateOffline(SENTENCE, sources)).toEqual({ result: 'Woord voor woord.', isApproximate: true });
    });

    test('an unreadable shard and history leave the text to the model', async () => {
        sources.lexicon.findSentencePair.mockRejectedValue(new SyntaxError('Unexpected end of JSON input'));
        sources.findEarlierResults.mockRejectedValue(new Error('database is locked'));

        expect((await translateOffline(SENTENCE, sources)).result).toBe('Uit het model.');
    });
});

describe('a stored translation', () => {
    test.each([
        ['formal', 'Slaapt u?'],
        ['informal', 'Slaap je?'],
    ] as const)('from the history has the %s form of address', async (formality, expected) => {
        sources.lexicon.findSentencePair.mockResolvedValue(undefined);
        sources.findEarlierResults.mockResolvedValue(['Slaap je?', 'Slaapt u?']);

        expect((await translateOffline({ ...SENTENCE, text: 'Are you asleep?', formality }, sources)).result).toBe(expected);
    });

    test('keeps the whitespace around the text, and dollar signs in the result', async () => {
        sources.lexicon.findSentencePair.mockResolvedValue('Prijs: $$ of $&.');

        expect((await translateOffline({ ...SENTENCE, text: `  ${SENTENCE.text}\n` }, sources)).result).toBe('  Prijs: $$ of $&.\n');
    });

    test('is emitted sentence by sentence', async () => {
        sources.lexicon.findSentencePair.mockResolvedValue(undefined);
        sources.findEarlierResults.mockResolvedValue(['De giraf slaapt. De zebra eet.']);
        const onSegment = vi.fn();

        await translateOffline({ ...SENTENCE, text: 'The giraffe sleeps. The zebra eats.' }, sources, { onSegment });

        expect(onSegment.mock.calls.map(([segment]) => segment.result)).toEqual(['De giraf slaapt.', ' De zebra eet.']);
    });

    test('is not returned after the request was cancelled', async () => {
        await expect(translateOffline(WORD, sources, { signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'cancelled' });
    });
});
