import { median, sum } from 'simple-statistics';
import { getHeight, getHorizontalOverlap, TextFrame } from '../geometry';
import type { ImagePyramid } from '../gray-image';
import { chainGlyphs, type GlyphChain } from './chain-glyphs';
import { haveSameColors, haveSimilarStrokes } from './compare-glyphs';
import { findGlyphs, type Glyph } from './find-glyphs';
import { getBaselineSlope, getBaselineY } from './fit-baseline';
import { mergeLines } from './merge-lines';
import { scoreChain } from './score-chain';
import { createTextLine, getLineArea, getOverlapArea, type TextLine } from './text-line';

/** The glyphs of one polarity in one pyramid level. */
export interface GlyphLayer {
    glyphs: Glyph[];
    pixelSize: number;
}

const MIN_LETTER_HEIGHT_PIXELS = 7;
const MIN_CHAIN_SCORE = 0.25;
const MIN_SCORE_PER_LETTER = 0.05;
const MAX_COVERED_FRACTION = 0.5;
/** A line is found in up to this many layers. */
const CHAINS_PER_LINE = 4;
/** Lengths are multiples of the line's ascent. */
const PLAIN_WORD = { maxLetterCount: 4, maxGap: 40, minHeight: 0.65, maxHeight: 1.15, maxBaselineOffset: 0.15 };
const SKEW_SAMPLE_COUNT = 9;

export function findGlyphLayers(pyramid: ImagePyramid): GlyphLayer[] {
    return pyramid.flatMap(level => {
        const pixelSize = (pyramid[0].width + pyramid[0].height) / (level.width + level.height);
        return [true, false].map(isDark => ({ glyphs: findGlyphs(level, isDark, pixelSize, pyramid[0]), pixelSize }));
    });
}

/** Returns whether `chain` stands in the row of `line`, in the same type. Words such as "I", "it" and "7" have only plain shapes. */
function isPlainWordOf(line: TextLine, { letters, band }: GlyphChain): boolean {
    const gap = -getHorizontalOverlap(line, band);
    const nearestGlyph = band.left < line.left ? line.firstGlyph : line.lastGlyph;
    const relativeHeight = getHeight(band) / line.ascent;
    return (
        gap > 0 &&
        gap < PLAIN_WORD.maxGap * line.ascent &&
        letters.length <= PLAIN_WORD.maxLetterCount &&
        relativeHeight > PLAIN_WORD.minHeight &&
        relativeHeight < PLAIN_WORD.maxHeight &&
        Math.abs(band.bottom - getBaselineY(line.baseline, band.left)) < PLAIN_WORD.maxBaselineOffset * line.ascent &&
        haveSameColors(nearestGlyph, letters[0].glyph) &&
        haveSimilarStrokes(nearestGlyph, letters[0].glyph)
    );
}

/** Returns the `maxCount` most text-like lines that run along `frame`, in that order. */
export function findLines(layers: GlyphLayer[], frame: TextFrame, maxCount: number): TextLine[] {
    const chains = layers.flatMap(({ glyphs, pixelSize }) => chainGlyphs(glyphs, frame, MIN_LETTER_HEIGHT_PIXELS * pixelSize));
    const lines: TextLine[] = [];
    const addUnlessCovered = (chain: GlyphChain): void => {
        const line = createTextLine(chain, frame);
        if (sum(lines.map(other => getOverlapArea(line, other))) < MAX_COVERED_FRACTION * getLineArea(line)) {
            lines.push(line);
        }
    };
    chains
        .map(chain => ({ chain, score: scoreChain(chain) }))
        .filter(({ chain, score }) => score >= Math.max(MIN_CHAIN_SCORE, MIN_SCORE_PER_LETTER * chain.letters.length))
        .sort((first, second) => second.score - first.score)
        .slice(0, CHAINS_PER_LINE * maxCount)
        .forEach(({ chain }) => addUnlessCovered(chain));
    chains
        .filter(chain => lines.some(line => chain.band.bottom > line.top && chain.band.top < line.bottom && isPlainWordOf(line, chain)))
        .forEach(addUnlessCovered);
    return mergeLines(lines).slice(0, maxCount);
}

/** Returns the angle of the text that runs within about 30 degrees of `approximateAngle`. */
export function measureTextAngle(layers: GlyphLayer[], approximateAngle: number): number {
    const lines = findLines(layers, new TextFrame(approximateAngle), SKEW_SAMPLE_COUNT);
    const slopes = lines.filter(line => line.score >= lines[0].score / 2).map(line => getBaselineSlope(line.baseline));
    return approximateAngle + (slopes.length > 0 ? Math.atan(median(slopes)) : 0);
}
