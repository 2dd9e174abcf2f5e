import { median, sum } from 'simple-statistics';
import { getHeight } from '../geometry';
import type { FramedGlyph, GlyphChain } from './chain-glyphs';
import { getColorDifference } from './compare-glyphs';

/** Each measure scores 1 at its `text` value and 0 at its `noise` value. */
const COMPLEXITY = { text: 1.35, noise: 1.05 };
const MISALIGNMENT = { text: 0.05, noise: 0.4 };
const CLUTTER = { text: 0.06, noise: 0.3 };
const COLOR_DIFFERENCE = { text: 0.04, noise: 0.4 };
/** A lone glyph has no neighbor to confirm it. */
const LONE_GLYPH_FACTOR = 0.35;
/** Ranks a chain that runs on into the surroundings below the same text in another pyramid level. */
const OVERSIZED_GLYPH_SCORE = -1;
const MAX_RELATIVE_HEIGHT = 2.1;

function scoreMeasure(value: number, { text, noise }: { text: number; noise: number }): number {
    return Math.min(1, Math.max(0, (value - noise) / (text - noise)));
}

/** A letter has bowls or arches and an even background, and shares its colors and its top or bottom with its neighbor. */
function scoreLetter(letter: FramedGlyph, neighbor: FramedGlyph): number {
    const { glyph } = letter;
    const misalignment = Math.min(Math.abs(letter.top - neighbor.top), Math.abs(letter.bottom - neighbor.bottom));
    return (
        scoreMeasure(glyph.complexity, COMPLEXITY) *
        scoreMeasure(misalignment / getHeight(letter), MISALIGNMENT) *
        scoreMeasure(glyph.clutter, CLUTTER) *
        scoreMeasure(getColorDifference(glyph, neighbor.glyph), COLOR_DIFFERENCE)
    );
}

/** Estimates how many glyphs of `chain` are letters, and not bricks, leaves or the holes in other letters. */
export function scoreChain({ letters }: GlyphChain): number {
    if (letters.length === 1) {
        return LONE_GLYPH_FACTOR * scoreLetter(letters[0], letters[0]);
    }
    const maxHeight = MAX_RELATIVE_HEIGHT * median(letters.map(getHeight));
    return sum(
        letters.map((letter, index) =>
            getHeight(letter) > maxHeight ? OVERSIZED_GLYPH_SCORE : scoreLetter(letter, letters[index === 0 ? 1 : index - 1]),
        ),
    );
}
