import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, row by row; 0 is black. */
export interface GrayImage {
    pixels: Uint8Array;
    width: number;
    height: number;
}

/** The same image at decreasing sizes. Coordinates in this directory are pixels of the first level, unless stated otherwise. */
export type ImagePyramid = GrayImage[];

const WORKING_PIXEL_COUNT = 5_000_000;
/** A small image is enlarged, so that its letters do not touch. */
const MAX_ENLARGEMENT = 2.5;
const LEVEL_SCALES = [1 / 2.5, 1 / 6, 1 / 15];

async function resizeImage(input: Sharp, width: number, height: number): Promise<GrayImage> {
    const size = { width: Math.ceil(width), height: Math.ceil(height) };
    const pixels = await input
        .resize({ ...size, fit: 'fill' })
        .grayscale()
        .raw()
        .toBuffer();
    return { pixels, ...size };
}

/** Decodes an image file, with its EXIF orientation applied and its transparent parts white. */
export async function decodePyramid(file: Uint8Array): Promise<ImagePyramid> {
    const input = sharp(file, { autoOrient: true, failOn: 'error' }).flatten({ background: 'white' });
    const { width, height } = (await input.metadata()).autoOrient;
    const scale = Math.min(MAX_ENLARGEMENT, Math.sqrt(WORKING_PIXEL_COUNT / (width * height)));
    const base = await resizeImage(input, width * scale, height * scale);

    const raw = { width: base.width, height: base.height, channels: 1 } as const;
    const levels = LEVEL_SCALES.map(levelScale =>
        resizeImage(sharp(base.pixels, { raw }), base.width * levelScale, base.height * levelScale),
    );
    return [base, ...(await Promise.all(levels))];
}
