import * as fc from 'fast-check';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import type { TranslatedSegment } from '~/modules/api/schemas/translate';
import { translateText } from '~/modules/translator/translate-text';
import { buildRequest } from '~/test/support/translate-request';
import { languageArbitrary, PROPERTY_OPTIONS, textArbitrary, translateWithStub } from './pipeline-support';

const THREE_SENTENCES = buildRequest(' Cats sleep. Dogs bark.\n\n- Birds sing.\n');

describe('streaming', () => {
    test('all sentences reach the model in the same turn', () => {
        const translateSentence = vi.fn(() => new Promise<string>(() => {}));

        void translateText(THREE_SENTENCES, translateSentence);

        expect(translateSentence).toHaveBeenCalledTimes(3);
    });

    test('segments are emitted in order when the model finishes in reverse', async () => {
        const resolvers: (() => void)[] = [];
        const segments: TranslatedSegment[] = [];
        const translation = translateText(
            THREE_SENTENCES,
            ({ text }) => new Promise(resolve => resolvers.unshift(() => resolve(text))),
            segment => segments.push(segment),
        );

        resolvers.forEach(resolve => resolve());
        await translation;

        expect(segments).toEqual([
            { index: 0, count: 3, result: ' Cats sleep.', sourceStart: 1, sourceEnd: 12 },
            { index: 1, count: 3, result: ' Dogs bark.', sourceStart: 13, sourceEnd: 23 },
            { index: 2, count: 3, result: '\n\n- Birds sing.\n', sourceStart: 27, sourceEnd: 38 },
        ]);
    });

    test('the first segment does not wait for later sentences', async () => {
        const onSegment = vi.fn();

        void translateText(
            THREE_SENTENCES,
            async ({ text }) => (text === 'Cats sleep.' ? 'Je kat slaapt.' : new Promise(() => {})),
            onSegment,
        );
        await waitForNextTurn();

        expect(onSegment).toHaveBeenCalledTimes(1);
    });

    test("a cancellation rejects with the model's error and leaves no rejection unhandled", async () => {
        const onUnhandledRejection = vi.fn();
        process.on('unhandledRejection', onUnhandledRejection);
        onTestFinished(() => void process.off('unhandledRejection', onUnhandledRejection));
        const error = new Error('cancelled');

        await expect(translateText(THREE_SENTENCES, () => Promise.reject(error))).rejects.toBe(error);
        await waitForNextTurn();

        expect(onUnhandledRejection).not.toHaveBeenCalled();
    });

    test.each(['', ' \n', '😀', '1,250', '12:30 - 13:00', '?!'])('%j has no letters and is one unchanged segment', async text => {
        const onSegment = vi.fn();

        await translateText(buildRequest(text), () => Promise.reject(new Error('unexpected model call')), onSegment);

        expect(onSegment.mock.calls).toEqual([[{ index: 0, count: 1, result: text, sourceStart: 0, sourceEnd: text.length }]]);
    });
});

describe('layout', () => {
    test('paragraph breaks, indentation, bullets and numbering come back', async () => {
        const text = 'Animals:\r\n\r\n  1. Cats sleep.\r\n\t• dogs\r\n\r\n\r\n> Birds sing.  Frogs jump.\n';

        expect((await translateWithStub(buildRequest(text))).result).toBe(text);
    });

    test('a wrap that falls between two sentences becomes a space', async () => {
        const { result } = await translateWithStub(
            buildRequest('Cats sleep through most of the\nday and they hunt during the night.\nDogs bark at them.'),
        );

        expect(result).toBe('Cats sleep through most of the day and they hunt during the night. Dogs bark at them.');
    });

    test('sentences on their own lines stay on them', async () => {
        const text = 'Cats sleep through most of the day and hunt at night.\nDogs bark at them whenever they see one of them.';

        expect((await translateWithStub(buildRequest(text))).result).toBe(text);
    });
});

describe('any text', () => {
    const MODELS = {
        copies: (text: string) => text,
        'returns nothing': () => '',
        'drops placeholders': (text: string) => text.replace(/ZXQ*\d+/g, ''),
    };

    test.each(Object.entries(MODELS))('no placeholder is left when the model %s', async (_, getOutput) => {
        const property = fc.asyncProperty(textArbitrary, languageArbitrary, async (text, source) => {
            const { result } = await translateWithStub(buildRequest(text.replaceAll('ZX', ''), source), input => getOutput(input.text));

            expect(result).not.toMatch(/ZX/i);
        });
        await fc.assert(property, PROPERTY_OPTIONS);
    });

    test('every emoji comes back', async () => {
        const listEmoji = (text: string) => text.match(/😀|👨‍👩‍👧/gu);
        const property = fc.asyncProperty(textArbitrary, languageArbitrary, async (text, source) => {
            const { result } = await translateWithStub(buildRequest(text, source), input => input.text.replace(/[^ -~]/g, ''));

            expect(listEmoji(result)).toEqual(listEmoji(text));
        });
        await fc.assert(property, PROPERTY_OPTIONS);
    });
});
