import { getHeight, getVerticalOverlap, getWidth, mergeBounds, type Bounds, type TextFrame } from '../geometry';
import { haveSameColors, haveSimilarStrokes } from './compare-glyphs';
import type { Glyph } from './find-glyphs';

export interface FramedGlyph extends Bounds {
    glyph: Glyph;
}

/** Glyphs that follow each other from left to right. */
export interface GlyphChain {
    letters: FramedGlyph[];
    /** The punctuation marks after the last letter. */
    trailingMarks: FramedGlyph[];
    /** The bounds of the last few letters, which the next letter must line up with. */
    band: Bounds;
    /** Where the chain ends, with its punctuation. */
    right: number;
}

const BAND_LETTER_COUNT = 4;
/** These limits are multiples of the band's height. */
const MAX_GAP = 1.3;
const MAX_LETTER_GAP = 0.4;
const MAX_ENCLOSURE = 0.1;
const MAX_MARK_GAP = 0.8;
const MIN_LETTER_HEIGHT = 0.42;
const MAX_LETTER_HEIGHT = 2.1;
const MAX_INITIAL_HEIGHT = 1.5;
const MAX_MARK_DISTANCE = 0.25;

const MIN_OVERLAP_FRACTION = 0.6;
const PICTOGRAM = { maxComplexity: 1.1, minWidth: 1.1, minStrokeWidth: 0.22 };
/** More marks than this in a row are a dot leader, which is not part of the text. */
const MAX_TRAILING_MARK_COUNT = 4;

function frameGlyph(glyph: Glyph, frame: TextFrame): FramedGlyph {
    const { left, top, right, bottom } = frame.measureBounds(glyph.outline);
    return { left, top, right, bottom, glyph };
}

/** No letter is solid, plain and wider than it is high, as an arrow is. */
function isPictogram(shape: FramedGlyph): boolean {
    const { complexity, strokeWidth } = shape.glyph;
    const height = getHeight(shape);
    return (
        complexity < PICTOGRAM.maxComplexity &&
        getWidth(shape) > PICTOGRAM.minWidth * height &&
        strokeWidth > PICTOGRAM.minStrokeWidth * height
    );
}

function isInRow({ band }: GlyphChain, glyph: FramedGlyph): boolean {
    const margin = MAX_MARK_DISTANCE * (band.bottom - band.top);
    return glyph.bottom > band.top - margin && glyph.top < band.bottom + margin;
}

function isNextLetter({ band, letters }: GlyphChain, candidate: FramedGlyph): boolean {
    const previous = letters[letters.length - 1];
    const bandHeight = getHeight(band);
    const height = getHeight(candidate);
    // The frame of a button or a table cell is not the first letter of the text inside it.
    const isEnclosed = candidate.right < previous.right - MAX_ENCLOSURE * bandHeight;
    // At the edge of a shadow the colors change within a word.
    const isInWord = candidate.left - previous.right <= MAX_LETTER_GAP * Math.min(bandHeight, height);
    return (
        height >= MIN_LETTER_HEIGHT * bandHeight &&
        height <= MAX_LETTER_HEIGHT * bandHeight &&
        getVerticalOverlap(band, candidate) >= MIN_OVERLAP_FRACTION * Math.min(bandHeight, height) &&
        !isEnclosed &&
        !isPictogram(candidate) &&
        haveSimilarStrokes(previous.glyph, candidate.glyph) &&
        (isInWord || (height <= MAX_INITIAL_HEIGHT * bandHeight && haveSameColors(previous.glyph, candidate.glyph)))
    );
}

function isNextMark({ band, right }: GlyphChain, glyph: FramedGlyph): boolean {
    const maxMarkSize = MIN_LETTER_HEIGHT * getHeight(band);
    const isComma = getWidth(glyph) < maxMarkSize && getHeight(glyph) < 2 * maxMarkSize;
    return (isComma || getHeight(glyph) < maxMarkSize) && glyph.left - right <= MAX_MARK_GAP * getHeight(band);
}

function appendLetter(chain: GlyphChain, letter: FramedGlyph): void {
    chain.letters.push(letter);
    chain.trailingMarks = [];
    chain.band = mergeBounds(chain.letters.slice(-BAND_LETTER_COUNT));
    chain.right = chain.band.right;
}

function appendMark(chain: GlyphChain, mark: FramedGlyph): void {
    if (mark.right > chain.band.right) {
        chain.trailingMarks.push(mark);
        chain.right = chain.trailingMarks.length > MAX_TRAILING_MARK_COUNT ? chain.band.right : Math.max(chain.right, mark.right);
    }
}

/** Links `glyphs` into chains along the x axis of `frame`. A glyph lower than `minHeight` starts no chain. */
export function chainGlyphs(glyphs: Glyph[], frame: TextFrame, minHeight: number): GlyphChain[] {
    const framedGlyphs = glyphs.map(glyph => frameGlyph(glyph, frame)).sort((first, second) => first.left - second.left);
    const chains: GlyphChain[] = [];
    let openChains: GlyphChain[] = [];
    for (const glyph of framedGlyphs) {
        openChains = openChains.filter(({ band, right }) => glyph.left - right <= MAX_GAP * (band.bottom - band.top));
        const nearbyChains = openChains.filter(chain => isInRow(chain, glyph));
        const [longestChain] = nearbyChains
            .filter(chain => isNextLetter(chain, glyph))
            .sort((first, second) => second.letters.length - first.letters.length);
        if (longestChain) {
            appendLetter(longestChain, glyph);
            continue;
        }
        // What is a mark beside a large shape may also be the first letter of a smaller text.
        nearbyChains.filter(chain => isNextMark(chain, glyph)).forEach(chain => appendMark(chain, glyph));
        if (getHeight(glyph) >= minHeight && !isPictogram(glyph)) {
            const chain = { letters: [glyph], trailingMarks: [], band: mergeBounds([glyph]), right: glyph.right };
            chains.push(chain);
            openChains.push(chain);
        }
    }
    return chains;
}
