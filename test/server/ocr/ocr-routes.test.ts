import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { NEEDS_FONTS } from '~/test/support/fonts';
import { createOcrServer } from '~/test/support/ocr-server';
import { describeRequiring } from '~/test/support/shared-data';
import { renderTextImage } from '~/test/support/text-image';

const { app, postImage } = await createOcrServer();
const sign = await renderTextImage([['Alleen pinnen', 500, 250]]);

afterAll(() => app.close());

function createBlankImage(width: number, height: number) {
    return sharp({ create: { width, height, channels: 3, background: 'white' } })
        .jpeg()
        .toBuffer();
}

describeRequiring([NEEDS_FONTS], 'an image with text', () => {
    test('returns the text, and the box of its block as fractions of the image', async () => {
        const response = await postImage(sign);
        const box = {
            x: expect.closeTo(0.5, 1),
            y: expect.closeTo(0.46, 1),
            width: expect.closeTo(0.18, 1),
            height: expect.closeTo(0.06, 1),
        };
        expect(response.json()).toEqual({
            text: 'Alleen pinnen',
            blocks: [{ text: 'Alleen pinnen', box, tilt: expect.closeTo(0, 0) }],
            rotation: 0,
        });
    });

    test.each(['application/octet-stream', 'application/x-www-form-urlencoded', 'application/json'])(
        'reads an image sent as %s',
        async contentType => {
            const response = await postImage(sign, 'nl', contentType);
            expect(response.json().text).toBe('Alleen pinnen');
        },
    );

    test.each([
        ['WebP', sharp(sign).webp()],
        ['a CMYK JPEG', sharp(sign).flatten().toColourspace('cmyk').jpeg()],
        ['a 16-bit PNG', sharp(sign).toColourspace('rgb16').png()],
        [
            'a transparent PNG whose text touches its edges',
            sharp({ text: { text: 'Alleen pinnen', font: 'Liberation Sans, 40', rgba: true } }).png(),
        ],
    ])('reads %s', async (_name, image) => {
        const response = await postImage(await image.toBuffer());
        expect(response.json().text).toBe('Alleen pinnen');
    });
});

test.each([
    [1, 1],
    [20_000, 1],
    [2, 20_000],
])('finds no text in a blank image of %i by %i pixels', async (width, height) => {
    const response = await postImage(await createBlankImage(width, height));
    expect(response.json()).toEqual({ text: '', blocks: [], rotation: 0 });
});

test.each([
    ['an empty body', Buffer.alloc(0)],
    ['a PDF', Buffer.from('%PDF-1.7\n')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>')],
    ['a truncated PNG', sign.subarray(0, sign.length / 2)],
])('refuses %s as no image', async (_name, body) => {
    const response = await postImage(body);
    expect([response.statusCode, response.json().error.code]).toEqual([400, 'invalid_image']);
});

test('refuses a file past 15 MB and names the limit', async () => {
    const response = await postImage(Buffer.alloc(15 * 1024 * 1024 + 1));
    expect([response.statusCode, response.json().error]).toEqual([413, { code: 'too_large', message: 'The image is larger than 15 MB' }]);
});

test('refuses an image past 50 megapixels and names the limit', async () => {
    const response = await postImage(await createBlankImage(10_000, 5001));
    expect([response.statusCode, response.json().error.message]).toEqual([413, expect.stringContaining('50 megapixels')]);
});

test('refuses an unknown language', async () => {
    const response = await postImage(sign, 'de');
    expect([response.statusCode, response.json().error.code]).toEqual([400, 'invalid_request']);
});
