import type { Language } from '~/modules/language';
import { cleanSentence } from './clean-sentence';
import { findCellRanges } from './columns';
import { joinWrappedLines } from './line-wraps';
import { findParagraphs } from './lines';
import { findSentenceRanges } from './sentence-boundaries';
import { splitAtClauses } from './split-at-clauses';
import type { TextRange } from './text-range';

export interface Sentence extends TextRange {
    /** The cleaned sentence, on one line. */
    text: string;
    /** Whether the sentence continues the running text of the one before, so that a line break between them is only a wrap. */
    continuesBlock: boolean;
}

/**
 * Text is gap, sentence, gap. Invariant: `gaps.length === sentences.length + 1`, and the input equals
 * `gaps[0] + slice(sentences[0]) + gaps[1] + ...`. Gaps hold the layout: whitespace, list markers, cell separators and emoji.
 */
export interface SegmentedText {
    gaps: string[];
    sentences: Sentence[];
}

const MAX_SENTENCE_LENGTH = 500;
/** Text without punctuation is usually several sentences, of which the model drops some. */
const MAX_UNPUNCTUATED_LENGTH = 240;

function splitLongSentence(sentence: string, language: Language): TextRange[] {
    const isPunctuated = sentence.includes(', ') || (sentence.length <= MAX_SENTENCE_LENGTH && /[.!?]/.test(sentence.slice(-3)));
    return splitAtClauses(sentence, isPunctuated ? MAX_SENTENCE_LENGTH : MAX_UNPUNCTUATED_LENGTH, language);
}

/** Splits `block` into cells, those into sentences, and overlong sentences into clauses. */
function splitBlock(text: string, block: TextRange, language: Language): TextRange[] {
    let ranges = [block];
    for (const findRanges of [findCellRanges, findSentenceRanges, splitLongSentence]) {
        ranges = ranges.flatMap(({ start, end }) =>
            findRanges(text.slice(start, end), language).map(range => ({ start: start + range.start, end: start + range.end })),
        );
    }
    return ranges;
}

export function segmentText(text: string, language: Language): SegmentedText {
    const gaps: string[] = [];
    const sentences: Sentence[] = [];
    let gapStart = 0;
    for (const block of findParagraphs(text).flatMap(lines => joinWrappedLines(lines, language))) {
        splitBlock(text, block, language).forEach(({ start, end }, index) => {
            gaps.push(text.slice(gapStart, start));
            sentences.push({ start, end, text: cleanSentence(text.slice(start, end), language), continuesBlock: index > 0 });
            gapStart = end;
        });
    }
    gaps.push(text.slice(gapStart));
    return { gaps, sentences };
}
