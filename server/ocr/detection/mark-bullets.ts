import { getHeight, getHorizontalOverlap, getWidth, type Bounds } from '../geometry';
import { haveSameColors } from './compare-glyphs';
import type { Glyph } from './find-glyphs';
import { getBaselineY } from './fit-baseline';
import type { TextLine } from './text-line';

/** These limits are multiples of the line's ascent. The elevation is that of the bullet's center above the baseline. */
const MAX_DISTANCE = 3;
const WIDTH = { min: 0.18, max: 1 };
const MAX_HEIGHT = 0.7;
const ELEVATION = { min: 0.2, max: 0.65 };
const MAX_ITEM_DISTANCE = 12;

const MAX_COMPLEXITY = 1.1;

function isBulletOf(line: TextLine, bounds: Bounds): boolean {
    if (bounds.right >= line.left || bounds.right < line.left - MAX_DISTANCE * line.ascent) {
        return false;
    }
    const width = getWidth(bounds) / line.ascent;
    const elevation = (line.baseline[0].y - (bounds.top + bounds.bottom) / 2) / line.ascent;
    const hasBulletSize = width >= WIDTH.min && width <= WIDTH.max && getHeight(bounds) <= MAX_HEIGHT * line.ascent;
    return hasBulletSize && elevation >= ELEVATION.min && elevation <= ELEVATION.max;
}

function isSameList(first: TextLine, second: TextLine): boolean {
    return Math.abs(first.left - second.left) < first.ascent && Math.abs(first.bottom - second.bottom) < MAX_ITEM_DISTANCE * first.ascent;
}

/** Sets `hasBullet` on the items of lists. A bullet or dash is too small, and often too far from its text, to be part of a line. */
export function markBullets(lines: TextLine[], allGlyphs: Glyph[]): TextLine[] {
    if (lines.length < 2) {
        return lines;
    }
    const glyphs = allGlyphs.filter(glyph => glyph.complexity <= MAX_COMPLEXITY);
    const glyphBounds = glyphs.map(glyph => lines[0].frame.measureBounds(glyph.outline));
    const isInsideText = (bounds: Bounds): boolean =>
        lines.some(
            line =>
                getHorizontalOverlap(line, bounds) > 0 && Math.abs(getBaselineY(line.baseline, bounds.left) - bounds.bottom) < line.ascent,
        );
    const items = lines.filter(line =>
        glyphBounds.some(
            (bounds, index) => isBulletOf(line, bounds) && haveSameColors(glyphs[index], line.firstGlyph) && !isInsideText(bounds),
        ),
    );
    return lines.map(line => ({
        ...line,
        hasBullet: items.includes(line) && items.some(other => other !== line && isSameList(line, other)),
    }));
}
