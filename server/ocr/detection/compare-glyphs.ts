import type { Glyph } from './find-glyphs';

const MAX_COLOR_DIFFERENCE = 0.35;
/** Bold type stays below this ratio to regular type, and an arrow or another pictogram exceeds it. */
const MAX_STROKE_RATIO = 2.4;

/** Returns how much the ink and the background of two glyphs differ, as a fraction of their contrast. */
export function getColorDifference(first: Glyph, second: Glyph): number {
    const contrast = Math.abs(first.backgroundLevel - first.inkLevel + second.backgroundLevel - second.inkLevel) / 2;
    return (Math.abs(first.inkLevel - second.inkLevel) + Math.abs(first.backgroundLevel - second.backgroundLevel)) / contrast;
}

export function haveSameColors(first: Glyph, second: Glyph): boolean {
    return getColorDifference(first, second) <= MAX_COLOR_DIFFERENCE;
}

export function haveSimilarStrokes(first: Glyph, second: Glyph): boolean {
    return Math.max(first.strokeWidth, second.strokeWidth) <= MAX_STROKE_RATIO * Math.min(first.strokeWidth, second.strokeWidth);
}
