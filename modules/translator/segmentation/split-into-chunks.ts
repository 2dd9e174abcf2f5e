import type { Language } from '~/modules/language';
import { segmentText } from './segment-text';
import { alignToCodePoint } from './text-range';

interface Boundary {
    index: number;
    /** 2 for a paragraph break, 1 for a line break, 0 between two sentences of one block. */
    rank: number;
}

function findBoundaries(text: string, language: Language): Boundary[] {
    const { gaps, sentences } = segmentText(text, language);
    return sentences.slice(1).map(({ start, continuesBlock }, previousIndex) => {
        const gapLines = gaps[previousIndex + 1].split('\n');
        if (gapLines.length === 1) {
            return { index: start, rank: 0 };
        }
        // The indentation and list marker stay with their line.
        return { index: start - gapLines[gapLines.length - 1].length, rank: continuesBlock ? 0 : Math.min(gapLines.length - 1, 2) };
    });
}

/**
 * Splits `text` into chunks of at most `maxLength` (2 or more) characters that concatenate to `text`: on paragraph breaks, or on lines
 * and then sentences where one paragraph is longer.
 */
export function splitIntoChunks(text: string, language: Language, maxLength: number): string[] {
    if (text.length <= maxLength) {
        return [text];
    }
    const boundaries = findBoundaries(text, language);
    const chunks: string[] = [];
    let start = 0;
    while (text.length - start > maxLength) {
        const limit = start + maxLength;
        let best: Boundary = { index: alignToCodePoint(text, limit), rank: -1 };
        for (const boundary of boundaries) {
            if (boundary.index > start && boundary.index <= limit && boundary.rank >= best.rank) {
                best = boundary;
            }
        }
        chunks.push(text.slice(start, best.index));
        start = best.index;
    }
    return [...chunks, text.slice(start)];
}
