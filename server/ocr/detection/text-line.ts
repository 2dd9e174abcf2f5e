import { median, quantile } from 'simple-statistics';
import {
    createEmptyBounds,
    extendBounds,
    getHeight,
    getHorizontalOverlap,
    getWidth,
    mergeBounds,
    type Bounds,
    type TextFrame,
} from '../geometry';
import type { GlyphChain } from './chain-glyphs';
import type { Glyph } from './find-glyphs';
import { fitBaseline, getBaselineY, type Baseline } from './fit-baseline';
import { scoreChain } from './score-chain';

/** A strip of the image that may hold a line of text, in the coordinates of `frame`. */
export interface TextLine extends Bounds {
    frame: TextFrame;
    baseline: Baseline;
    /** The height of the tallest letters above the baseline. */
    ascent: number;
    isDark: boolean;
    firstGlyph: Glyph;
    lastGlyph: Glyph;
    /** The result of `scoreChain`. */
    score: number;
    /** The mean score of its glyphs as letters, from 0 to 1. */
    letterScore: number;
    hasBullet?: boolean;
}

/** These are multiples of the median letter height. */
const SLICE_WIDTH = 0.55;
const BASELINE_TOLERANCE = 0.12;
const MIN_ASCENT = 0.7;
const ASCENT_QUANTILE = 0.97;

/** Cuts the letters into vertical slices, so that letters which touch give as many baseline samples as separate ones. */
function sliceLetters({ letters }: GlyphChain, frame: TextFrame, sliceWidth: number): Bounds[] {
    const slices: Bounds[] = [];
    for (const { glyph } of letters) {
        for (let index = 0; index < glyph.outline.length; index += 2) {
            const { x, y } = frame.convertFromImage(glyph.outline[index], glyph.outline[index + 1]);
            const sliceIndex = Math.floor((x - letters[0].left) / sliceWidth);
            slices[sliceIndex] ??= createEmptyBounds();
            extendBounds(slices[sliceIndex], x, y);
        }
    }
    return slices.filter(Boolean);
}

export function createTextLine(chain: GlyphChain, frame: TextFrame): TextLine {
    const letterHeight = median(chain.letters.map(getHeight));
    const slices = sliceLetters(chain, frame, SLICE_WIDTH * letterHeight);
    const samples = slices.map(slice => ({ x: (slice.left + slice.right) / 2, y: slice.bottom }));
    const baseline = fitBaseline(samples, BASELINE_TOLERANCE * letterHeight);
    const sliceAscents = slices.map((slice, index) => getBaselineY(baseline, samples[index].x) - slice.top);
    const score = scoreChain(chain);
    return {
        ...mergeBounds(chain.letters),
        right: chain.right,
        frame,
        baseline,
        ascent: Math.max(quantile(sliceAscents, ASCENT_QUANTILE), MIN_ASCENT * letterHeight),
        isDark: chain.letters[0].glyph.isDark,
        score,
        letterScore: score / chain.letters.length,
        firstGlyph: chain.letters[0].glyph,
        lastGlyph: chain.letters[chain.letters.length - 1].glyph,
    };
}

export function getLineArea(line: TextLine): number {
    return getWidth(line) * line.ascent;
}

export function getOverlapArea(first: TextLine, second: TextLine): number {
    const width = getHorizontalOverlap(first, second);
    if (width <= 0) {
        return 0;
    }
    const x = Math.max(first.left, second.left) + width / 2;
    const firstY = getBaselineY(first.baseline, x);
    const secondY = getBaselineY(second.baseline, x);
    return width * Math.max(0, Math.min(firstY, secondY) - Math.max(firstY - first.ascent, secondY - second.ascent));
}
