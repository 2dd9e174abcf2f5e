import { getBaselineY } from './detection/fit-baseline';
import type { TextLine } from './detection/text-line';
import { getWidth } from './geometry';
import type { GrayImage, ImagePyramid } from './gray-image';
import { invertImage, normalizeContrast, WHITE } from './local-levels';

/** The layout of a crop, in its own pixels. */
const ASCENT = 30;
const MARGIN = { top: 14, bottom: 19, side: 12 };
const MAX_INK_LEVEL = 225;

function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
    const clampedX = Math.max(0, Math.min(width - 2, x));
    const clampedY = Math.max(0, Math.min(height - 2, y));
    const weightX = clampedX - Math.floor(clampedX);
    const weightY = clampedY - Math.floor(clampedY);
    const upper = Math.floor(clampedY) * width + Math.floor(clampedX);
    const lower = upper + width;
    return (
        (1 - weightY) * ((1 - weightX) * pixels[upper] + weightX * pixels[upper + 1]) +
        weightY * ((1 - weightX) * pixels[lower] + weightX * pixels[lower + 1])
    );
}

/** Returns `line` with its baseline made straight and its ink made dark. */
function straightenLine(pyramid: ImagePyramid, line: TextLine, stretch: number): GrayImage {
    const stepY = line.ascent / ASCENT;
    const stepX = stepY / stretch;
    const level = pyramid.findLast(image => pyramid[0].width / image.width <= stepX) ?? pyramid[0];
    const scaleX = level.width / pyramid[0].width;
    const scaleY = level.height / pyramid[0].height;
    const width = Math.ceil(getWidth(line) / stepX) + 2 * MARGIN.side;
    const height = MARGIN.top + ASCENT + MARGIN.bottom;
    const pixels = new Uint8Array(width * height);
    for (let column = 0; column < width; column++) {
        const frameX = line.left + (column - MARGIN.side) * stepX;
        const top = getBaselineY(line.baseline, frameX) - (MARGIN.top + ASCENT) * stepY;
        for (let row = 0; row < height; row++) {
            const { x, y } = line.frame.convertToImage(frameX, top + row * stepY);
            pixels[row * width + column] = samplePixel(level, x * scaleX - 0.5, y * scaleY - 0.5);
        }
    }
    const crop = { pixels, width, height };
    return line.isDark ? crop : invertImage(crop);
}

/** Erases the ink in the margins that enters from outside: the border of a sign, or descenders of the line above. */
function clearMargins({ pixels, width, height }: GrayImage): void {
    const stack: number[] = [];
    for (let column = 0; column < width; column++) {
        stack.push(column, (height - 1) * width + column);
    }
    for (let row = 0; row < height; row++) {
        stack.push(row * width, (row + 1) * width - 1);
    }
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
        const column = index % width;
        const row = Math.floor(index / width);
        const isInMargin = row < MARGIN.top || row > MARGIN.top + ASCENT || column < MARGIN.side || column >= width - MARGIN.side;
        if (isInMargin && row >= 0 && row < height && pixels[index] <= MAX_INK_LEVEL) {
            pixels[index] = WHITE;
            stack.push(index - width, index + width, index - 1, index + 1);
        }
    }
}

/** Returns `line` as straight black text of a fixed height on white, widened by the factor `stretch`. */
export function cropLine(pyramid: ImagePyramid, line: TextLine, stretch = 1): GrayImage {
    const crop = straightenLine(pyramid, line, stretch);
    normalizeContrast(crop);
    clearMargins(crop);
    return crop;
}
