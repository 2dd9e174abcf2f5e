import { quantile } from 'simple-statistics';
import type { GrayImage } from './gray-image';

export const FLAT = 1;
export const INK = 2;
const BACKGROUND = 3;

export const WHITE = 255;
/** A tile is 4 by 4 pixels, and a window is 5 by 5 tiles. */
const TILE_SIZE_BITS = 2;
const WINDOW_RADIUS = 2;
/** The contrast that noise stays within: a constant, plus a fraction of the brighter level. */
const NOISE_RANGE = { constant: 18, fraction: 0.08 };
/** Less than half of the contrast, because blur fades the hairlines of serif type. */
const MIN_INK_FRACTION = 0.4;
const CONTRAST_QUANTILE = 0.75;
/** Text in a deep shadow keeps this fraction of its line's contrast. The limit keeps noise between words from turning black. */
const MIN_CONTRAST_FRACTION = 0.45;
/** The fraction of the contrast next to the background level that becomes white. */
const WHITE_FRACTION = 0.18;

/** The gray levels around each tile of an image with dark ink. Both images have one pixel for each tile. */
export interface LocalLevels {
    ink: GrayImage;
    background: GrayImage;
}

export function invertImage({ pixels, width, height }: GrayImage): GrayImage {
    const inverted = new Uint8Array(pixels.length);
    for (let index = 0; index < pixels.length; index++) {
        inverted[index] = WHITE - pixels[index];
    }
    return { pixels: inverted, width, height };
}

function getTileIndex(tiles: GrayImage, x: number, y: number): number {
    return (y >> TILE_SIZE_BITS) * tiles.width + (x >> TILE_SIZE_BITS);
}

/** Takes the maximum of each horizontal window, and swaps rows and columns. */
function dilateRows({ pixels, width, height }: GrayImage): GrayImage {
    const transposed = new Uint8Array(pixels.length);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            let maximum = 0;
            for (let windowX = Math.max(0, x - WINDOW_RADIUS); windowX <= x + WINDOW_RADIUS && windowX < width; windowX++) {
                maximum = Math.max(maximum, pixels[y * width + windowX]);
            }
            transposed[x * height + y] = maximum;
        }
    }
    return { pixels: transposed, width: height, height: width };
}

function dilateImage(image: GrayImage): GrayImage {
    return dilateRows(dilateRows(image));
}

function erodeImage(image: GrayImage): GrayImage {
    return invertImage(dilateImage(invertImage(image)));
}

/** The background is a morphological closing, which removes strokes that are narrower than a window and keeps the edge of a shadow. */
export function measureLocalLevels({ pixels, width, height }: GrayImage): LocalLevels {
    const size = { width: ((width - 1) >> TILE_SIZE_BITS) + 1, height: ((height - 1) >> TILE_SIZE_BITS) + 1 };
    const minima = { pixels: new Uint8Array(size.width * size.height).fill(WHITE), ...size };
    const maxima = { pixels: new Uint8Array(size.width * size.height), ...size };
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const tile = getTileIndex(minima, x, y);
            minima.pixels[tile] = Math.min(minima.pixels[tile], pixels[y * width + x]);
            maxima.pixels[tile] = Math.max(maxima.pixels[tile], pixels[y * width + x]);
        }
    }
    return { ink: erodeImage(minima), background: erodeImage(dilateImage(maxima)) };
}

/** Returns the value of `tiles` at a pixel of the image. */
export function getLocalLevel(tiles: GrayImage, x: number, y: number): number {
    return tiles.pixels[Math.min(getTileIndex(tiles, x, y), tiles.pixels.length - 1)];
}

/** Returns the mean of `tiles` at the pixels `pixelIndexes` of an image that is `width` wide. */
export function getMeanLevel(tiles: GrayImage, pixelIndexes: number[], width: number): number {
    let total = 0;
    for (const index of pixelIndexes) {
        total += getLocalLevel(tiles, index % width, Math.floor(index / width));
    }
    return total / pixelIndexes.length;
}

/**
 * Classifies each pixel as INK or BACKGROUND, or as FLAT where there is only noise. The outermost pixels have no class (0), so every
 * classified pixel has four neighbors. `isInverted` says that the image is the negative of the photo.
 */
export function classifyPixels({ pixels, width, height }: GrayImage, { ink, background }: LocalLevels, isInverted: boolean): Uint8Array {
    const thresholds = background.pixels.map((backgroundLevel, tile) => {
        const brighterLevel = isInverted ? WHITE - ink.pixels[tile] : backgroundLevel;
        const contrast = backgroundLevel - ink.pixels[tile];
        const hasContrast = contrast > NOISE_RANGE.constant + NOISE_RANGE.fraction * brighterLevel;
        return hasContrast ? backgroundLevel - MIN_INK_FRACTION * contrast : 0;
    });
    const classes = new Uint8Array(pixels.length);
    for (let y = 1; y < height - 1; y++) {
        for (let x = 1; x < width - 1; x++) {
            const threshold = thresholds[getTileIndex(ink, x, y)];
            const contrastClass = pixels[y * width + x] < threshold ? INK : BACKGROUND;
            classes[y * width + x] = threshold > 0 ? contrastClass : FLAT;
        }
    }
    return classes;
}

/** Makes the ink of `line` black and its background white, in light and shadow alike. Its text must cross its middle row. */
export function normalizeContrast(line: GrayImage): void {
    const { pixels, width, height } = line;
    const { ink, background } = measureLocalLevels(line);
    const nearbyInk = erodeImage(ink);
    const middleRow = getTileIndex(ink, 0, height / 2);
    const contrasts = Array.from(
        { length: ink.width },
        (_, column) => background.pixels[middleRow + column] - nearbyInk.pixels[middleRow + column],
    );
    const minContrast = MIN_CONTRAST_FRACTION * quantile(contrasts, CONTRAST_QUANTILE);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const contrast = Math.max(1, minContrast, contrasts[x >> TILE_SIZE_BITS]);
            const darkness = (getLocalLevel(background, x, y) - pixels[y * width + x]) / contrast;
            pixels[y * width + x] = WHITE * Math.max(0, Math.min(1, (1 - darkness) / (1 - WHITE_FRACTION)));
        }
    }
}
