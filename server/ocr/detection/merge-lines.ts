import { getWidth, mergeBounds } from '../geometry';
import { haveSameColors } from './compare-glyphs';
import { getBaselineY } from './fit-baseline';
import type { TextLine } from './text-line';

/** These limits are multiples of the ascent. */
const MAX_BASELINE_STEP = 0.45;
const MAX_WORD_GAP = 1.2;
const MAX_STRETCHED_GAP = 2.5;
const MAX_SPANNED_GAP = 9;
const ADJACENT_ROW_DISTANCE = 3;
const NEARBY_ROW_DISTANCE = 12;
const ALIGNMENT_TOLERANCE = 0.8;

const MAX_ASCENT_RATIO = 1.7;
const MIN_COLUMN_LINE_COUNT = 3;
const MIN_WORD_SCORE = 1.2;
const MIN_LETTER_SCORE = 0.25;
/** A gap is a space when a row of at least this score runs across it, above or below. */
const MIN_SPANNING_SCORE = 4;

function isSameType(first: TextLine, second: TextLine): boolean {
    return (
        first.isDark === second.isDark && Math.max(first.ascent, second.ascent) <= MAX_ASCENT_RATIO * Math.min(first.ascent, second.ascent)
    );
}

function isContinuation(line: TextLine, next: TextLine): boolean {
    const ascent = Math.max(line.ascent, next.ascent);
    const junctionX = (line.right + next.left) / 2;
    return (
        next.left > line.left &&
        next.right > line.right &&
        isSameType(line, next) &&
        Math.abs(getBaselineY(line.baseline, junctionX) - getBaselineY(next.baseline, junctionX)) <= MAX_BASELINE_STEP * ascent
    );
}

/** Parts in different colors are text on both sides of a shadow's edge, or else text and the leaves beside its sign. */
function isSameSurface(line: TextLine, next: TextLine): boolean {
    return (
        haveSameColors(line.lastGlyph, next.firstGlyph) ||
        [line, next].every(part => part.score >= MIN_WORD_SCORE && part.letterScore >= MIN_LETTER_SCORE)
    );
}

/** Returns whether the gap between two parts of a row is a space, which justified text stretches, and not the gutter of two columns. */
function isSpace(line: TextLine, next: TextLine, lines: TextLine[]): boolean {
    const ascent = Math.max(line.ascent, next.ascent);
    const gap = (next.left - line.right) / ascent;
    if (gap > MAX_SPANNED_GAP) {
        return false;
    }
    const getRowDistance = (other: TextLine): number => Math.abs(getBaselineY(other.baseline, next.left) - next.baseline[0].y) / ascent;
    const isSpanned = lines.some(
        other =>
            other.left < line.right &&
            other.right > next.left &&
            other.score >= MIN_SPANNING_SCORE &&
            isSameType(line, other) &&
            getRowDistance(other) < ADJACENT_ROW_DISTANCE,
    );
    const alignedLines = lines.filter(
        other => Math.abs(other.left - next.left) < ALIGNMENT_TOLERANCE * ascent && getRowDistance(other) < NEARBY_ROW_DISTANCE,
    );
    return (
        isSpanned || (gap <= (alignedLines.length < MIN_COLUMN_LINE_COUNT ? MAX_STRETCHED_GAP : MAX_WORD_GAP) && isSameSurface(line, next))
    );
}

function joinLines(line: TextLine, next: TextLine): TextLine {
    const [shorter, longer] = getWidth(line) < getWidth(next) ? [line, next] : [next, line];
    const extension = shorter.baseline.filter(({ x }) => x < longer.left || x > longer.right);
    return {
        ...line,
        ...mergeBounds([line, next]),
        baseline: [...longer.baseline, ...extension].sort((first, second) => first.x - second.x),
        ascent: shorter.letterScore >= MIN_LETTER_SCORE ? Math.max(line.ascent, next.ascent) : longer.ascent,
        lastGlyph: next.lastGlyph,
        score: line.score + next.score,
        letterScore: longer.letterScore,
    };
}

/** Joins the parts of each row that a wide space, a fold or the edge of a shadow has separated. Keeps the order of `parts`. */
export function mergeLines(parts: TextLine[]): TextLine[] {
    const lines = [...parts];
    for (let index = 0; index < lines.length; index++) {
        const line = lines[index];
        const [next] = lines.filter(other => isContinuation(line, other)).sort((first, second) => first.left - second.left);
        if (next && isSpace(line, next, lines)) {
            const nextIndex = lines.indexOf(next);
            lines[Math.min(index, nextIndex)] = joinLines(line, next);
            lines.splice(Math.max(index, nextIndex), 1);
        }
    }
    return lines.length < parts.length ? mergeLines(lines) : lines;
}
