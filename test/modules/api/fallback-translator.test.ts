import { describe, expect, test, vi } from 'vitest';
import { createFallbackTranslator } from '~/modules/api/fallback-translator';
import { MAX_TEXT_LENGTH, type TranslatedSegment } from '~/modules/api/schemas/translate';
import { ServiceError } from '~/modules/api/service-error';
import { createFakeTranslationService } from '~/test/fakes/fake-translation-service';

const REQUEST = { text: 'house', source: 'en', target: 'nl' } as const;

function setup({ isOnline = true, hasPack = true } = {}) {
    const service = createFakeTranslationService();
    const dependencies = {
        checkIsOnline: vi.fn(async () => isOnline),
        translateOnline: vi.fn(service.translate),
        translateOffline: vi.fn(async () =>
            hasPack ? { result: 'woning', isApproximate: false } : Promise.reject(new ServiceError('pack_missing', '')),
        ),
    };
    return { service, ...dependencies, translate: createFallbackTranslator(dependencies) };
}

test('uses the backend while online', async () => {
    expect(await setup().translate(REQUEST)).toEqual({ result: 'huis', engine: 'online', isApproximate: false });
});

test('marks a result of the lexicon engine as approximate', async () => {
    const { service, translate } = setup();
    service.engine = 'lexicon';

    expect(await translate(REQUEST)).toMatchObject({ engine: 'online', isApproximate: true });
});

test('makes no request without a network', async () => {
    const { translate, translateOnline } = setup({ isOnline: false });

    expect(await translate(REQUEST)).toMatchObject({ result: 'woning', engine: 'offline' });
    expect(translateOnline).not.toHaveBeenCalled();
});

test('uses the pack when the backend fails', async () => {
    const { service, translate } = setup();
    service.behaviors.translate = 'fail';

    expect(await translate(REQUEST)).toMatchObject({ result: 'woning', engine: 'offline' });
});

test('does not use the pack for a cancelled request', async () => {
    const { translate, translateOffline } = setup();

    await expect(translate(REQUEST, { signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'cancelled' });
    expect(translateOffline).not.toHaveBeenCalled();
});

test('reports the error of the backend when there is a network and no pack', async () => {
    const { service, translate } = setup({ hasPack: false });
    service.behaviors.translate = 'fail';

    await expect(translate(REQUEST)).rejects.toMatchObject({ code: 'internal' });
});

test('reports the missing pack when the network is lost during the request', async () => {
    const { service, translate, checkIsOnline } = setup({ isOnline: false, hasPack: false });
    checkIsOnline.mockResolvedValueOnce(true);
    service.behaviors.translate = new ServiceError('network', '');

    await expect(translate(REQUEST)).rejects.toMatchObject({ code: 'pack_missing' });
});

describe('text over the limit', () => {
    const paragraphs = Array.from({ length: 300 }, (_, index) => `This is paragraph ${index} of a very long document.`);
    const text = paragraphs.join('\n\n');

    test('is sent in order, in chunks within the limit', async () => {
        const { translate, translateOnline } = setup();

        await translate({ ...REQUEST, text });

        const chunks = translateOnline.mock.calls.map(([request]) => request.text);
        expect(chunks.join('')).toBe(text);
        expect(Math.max(...chunks.map(chunk => chunk.length))).toBeLessThanOrEqual(MAX_TEXT_LENGTH);
    });

    test('is rejoined with its paragraph breaks', async () => {
        const { result } = await setup().translate({ ...REQUEST, text });

        expect(result).toBe(paragraphs.map(paragraph => `[nl] ${paragraph}`).join('\n\n'));
    });

    test('keeps the form of address of its first chunk', async () => {
        const { translate, translateOnline } = setup();
        translateOnline.mockResolvedValueOnce({ result: 'Kunt u uw naam invullen?', engine: 'neural' });

        await translate({ ...REQUEST, text });

        expect(translateOnline.mock.lastCall![0].formality).toBe('formal');
    });

    test('has segments that are numbered and located in the whole text', async () => {
        const segments: TranslatedSegment[] = [];

        await setup().translate({ ...REQUEST, text }, { onSegment: segment => segments.push(segment) });

        expect(segments.map(({ index, count, sourceStart, sourceEnd }) => [index, count, text.slice(sourceStart, sourceEnd)])).toEqual(
            paragraphs.map((paragraph, index) => [index, paragraphs.length, paragraph]),
        );
    });
});
