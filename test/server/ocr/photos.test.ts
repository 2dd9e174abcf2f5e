import { afterAll, expect, test } from 'vitest';
import { countCharacterErrors } from '~/bench/ocr/error-rate';
import { generatePhoto, type Orientation, type PhotoKind } from '~/bench/ocr/generate-photos';
import type { OcrResponse } from '~/modules/api/schemas/ocr';
import { splitParagraphs } from '~/modules/image-jobs/image-job';
import type { Language } from '~/modules/language';
import { NEEDS_FONTS } from '~/test/support/fonts';
import { createOcrServer } from '~/test/support/ocr-server';
import { describeRequiring } from '~/test/support/shared-data';

const UPRIGHT: Orientation = { rotation: 0, hasExifRotation: false };

const { app, postImage } = await createOcrServer();

afterAll(() => app.close());

/** Every photo is skewed, in perspective, partly in shadow, blurred and noisy. */
async function recognizePhoto(kind: PhotoKind, language: Language, orientation = UPRIGHT, seed = 'test') {
    const photo = await generatePhoto(kind, language, seed, orientation);
    const response: OcrResponse = (await postImage(photo.image, 'nl')).json();
    return { ...response, expectedText: photo.text, errorRate: countCharacterErrors(photo.text, response.text) / photo.text.length };
}

describeRequiring([NEEDS_FONTS], 'synthetic photos', () => {
    test.each([
        ['letter', 'nl'],
        ['columns', 'en'],
        ['menu', 'nl'],
        ['screenshot', 'nl'],
    ] as const)('reads the kind %s in %s, paragraph by paragraph, with under 1 percent errors', async (kind, language) => {
        const { blocks, expectedText, errorRate } = await recognizePhoto(kind, language);
        expect(errorRate).toBeLessThan(0.01);
        expect(blocks).toHaveLength(splitParagraphs(expectedText).length);
    });

    test.each([90, 180, 270] as const)('reads a sign that is turned by %i degrees, and reports the turn that undoes it', async rotation => {
        const result = await recognizePhoto('sign', 'nl', { rotation, hasExifRotation: false }, `test/${rotation}`);
        expect(result).toMatchObject({ errorRate: 0, rotation: 360 - rotation });
    });

    test.each([
        ['wood grain', 'nl', 'benchmark/19'],
        ['leaves', 'en', 'benchmark/20'],
    ] as const)('does not extend the line of a sign into the %s beside it', async (_name, language, seed) => {
        expect(await recognizePhoto('sign', language, UPRIGHT, seed)).toMatchObject({ errorRate: 0 });
    });

    test('applies the EXIF orientation first', async () => {
        expect(await recognizePhoto('sign', 'en', { rotation: 0, hasExifRotation: true })).toMatchObject({ errorRate: 0, rotation: 0 });
    });

    test.each(['test/1', 'test/2'])('finds no text on a wall (seed %s)', async seed => {
        expect(await recognizePhoto('wall', 'nl', UPRIGHT, seed)).toMatchObject({ text: '', blocks: [] });
    });
});
