import type { Language } from '~/modules/language';
import { getInitialCase, hasLetters, isAllCapitals } from '~/modules/translator/letter-case';
import { getAbbreviationKind } from './abbreviations';
import { isContinuationWord, startsWithSentenceOpener } from './function-words';
import type { Line } from './lines';
import { getTextAfter, getWordBefore } from './neighbor-words';
import type { TextRange } from './text-range';

/** From this width in characters, a full line is evidence of wrapping. Lines of menus and addresses are shorter. */
const MIN_PROSE_WIDTH = 40;
/** No page or mail client wraps at more characters than this. */
const MAX_PROSE_WIDTH = 140;
/** The share of the longest line from which a line counts as full. Proportional fonts make the lengths vary. */
const FULL_LINE_RATIO = 0.8;

const HYPHENATED_END = /[\p{L}\d][-\u00AD\u2010\u2011]$/u;
const TERMINATED_END = /[.!?…]["'”’)]*$/;
const SENTENCE_END = /[\p{L}\d)%]{2}["'”’]?[.!?…]["'”’)]*(?:\s+["'“‘(]?\p{Lu}|$)/u;
/** Continuation words that can also end a sentence: "hoe gaat het", "where are you from". */
const AMBIGUOUS_LAST_WORD = /^(?:het|dat|die|deze|een|van|door|bij|worden|this|to|for|from|with|at|of|by)$/;
const PRICE = /^[€$£]?\d+[.,](?:\d\d?|-+)$|^[€$£]\d+$/;
const CONTACT_LINE = /^(?:\S+@\S+[^.\s]|(?:https?:|www\.)\S+[^.\s])$|^[\p{L}.-]{1,20}(?: [\p{L}.]{1,20})?:\s(?!["'“‘])|^tel\b/u;
const SALUTATION =
    /^(?:geachte|beste|lieve|hoi|hallo|hey|dag|goede\p{L}+|dear|hi|hello|good \p{L}+)(?: [^\s,]+,?){0,5},$|^(?:\p{L}+ ){0,3}(?:groet(?:en|jes)?|hoogachtend|liefs|mvg|regards|sincerely|faithfully|wishes|cheers|thanks|best|love),$/iu;

interface ParagraphLayout {
    /** The length of the longest line. */
    width: number;
    startsInLowerCase: boolean;
    /** Whether some line of several words continues in lower case on the next line. */
    hasBrokenSentence: boolean;
    /** Whether so many full lines break inside a sentence that every full line counts as wrapped. */
    isRunningText: boolean;
    /** Whether three or more lines all start with a capital and at most the last has a sentence end, as in a menu. */
    isCapitalizedList: boolean;
    language: Language;
}

/** Returns the length that `line` would have with the first word of `next` appended. */
function getExtendedLength(line: Line, next: Line): number {
    return line.content.length + 1 + getTextAfter(next.content, 0).split(' ', 1)[0].length;
}

function isFullLine(line: Line, next: Line, width: number): boolean {
    return getExtendedLength(line, next) >= width * FULL_LINE_RATIO && width <= MAX_PROSE_WIDTH;
}

function isBrokenSentence({ content }: Line, next: Line): boolean {
    const isContinued = !next.marker && getInitialCase(next.content) === 'lower' && !CONTACT_LINE.test(next.content);
    return isContinued && content.includes(' ') && !/[.!?:]$/.test(content) && !SALUTATION.test(content);
}

function measureParagraph(lines: Line[], language: Language): ParagraphLayout {
    const width = lines.reduce((maxLength, line) => Math.max(maxLength, line.content.length), 0);
    const brokenLinePairs = lines.slice(1).flatMap((next, index) => (isBrokenSentence(lines[index], next) ? [[lines[index], next]] : []));
    const fullBrokenLineCount = brokenLinePairs.filter(([line, next]) => isFullLine(line, next, width)).length;
    return {
        width,
        startsInLowerCase: getInitialCase(lines[0].content) === 'lower',
        hasBrokenSentence: brokenLinePairs.length > 0,
        isRunningText:
            fullBrokenLineCount >= Math.max(2, lines.length / 3) &&
            lines.some(line => SENTENCE_END.test(line.content) && line.content.includes('.')),
        isCapitalizedList:
            lines.length > 2 &&
            lines.every(
                (line, index) =>
                    getInitialCase(line.content) !== 'lower' && (index === lines.length - 1 || !SENTENCE_END.test(line.content)),
            ),
        language,
    };
}

/** Returns whether the break between `line` and `next` is a wrap. `reachesSentenceEnd` says whether `next` runs on to a sentence end. */
function isWrap(line: Line, next: Line, reachesSentenceEnd: boolean, layout: ParagraphLayout): boolean {
    if (next.marker || line.marker.startsWith('#') || line.quoteDepth !== next.quoteDepth) {
        return false;
    }
    const { width, language } = layout;
    const lastWord = getWordBefore(line.content, line.content.length);
    if (HYPHENATED_END.test(lastWord)) {
        return hasLetters(next.content[0]);
    }
    if (SALUTATION.test(line.content) || !hasLetters(line.content)) {
        return false;
    }

    const isFull = isFullLine(line, next, width);
    const isFullProse = isFull && width >= MIN_PROSE_WIDTH;
    const continuesInLowerCase = getInitialCase(next.content) === 'lower';
    if (TERMINATED_END.test(lastWord)) {
        const kind = getAbbreviationKind(lastWord.slice(0, -1), language);
        const isInsideSentence = kind !== undefined && reachesSentenceEnd && (kind === 'prefix' || continuesInLowerCase || isFull);
        return isInsideSentence || (layout.hasBrokenSentence && reachesSentenceEnd && isFull && getExtendedLength(line, next) > width);
    }
    if (layout.isRunningText && isFull && !CONTACT_LINE.test(next.content)) {
        return true;
    }
    if (startsWithSentenceOpener(next.content, language) && !(isFull && isContinuationWord(lastWord, language))) {
        return false;
    }
    const mayEndChatLine = layout.startsInLowerCase && AMBIGUOUS_LAST_WORD.test(lastWord);
    if ((isContinuationWord(lastWord, language) && line.content !== lastWord && !mayEndChatLine) || /^te [a-z]+en\b/.test(next.content)) {
        return true;
    }
    if (lastWord.endsWith(':') || PRICE.test(lastWord) || CONTACT_LINE.test(next.content)) {
        return reachesSentenceEnd && isFull && layout.hasBrokenSentence && getInitialCase(next.content) !== 'upper';
    }
    if (!continuesInLowerCase) {
        const isCapitalsProse = isAllCapitals(line.content) && isAllCapitals(next.content);
        return reachesSentenceEnd && isFull && (layout.hasBrokenSentence || isCapitalsProse || (isFullProse && !layout.isCapitalizedList));
    }
    if (layout.startsInLowerCase) {
        // Chat messages and shopping lists have no capitals at all.
        return reachesSentenceEnd && (isFullProse || (isFull && line.content !== lastWord && !/[?!]$/.test(next.content)));
    }
    return isFullProse || (reachesSentenceEnd && (isFull || line.content !== lastWord));
}

/** Merges the wrapped lines of one paragraph into blocks. Each line of a menu, list, address or signature is a block of its own. */
export function joinWrappedLines(lines: Line[], language: Language): TextRange[] {
    if (lines.length === 1) {
        return lines;
    }
    const layout = measureParagraph(lines, language);
    const blocks: TextRange[] = [];
    let reachesSentenceEnd = false;
    // Iterates backwards, because the best evidence of prose is the period that a run of lines ends with.
    for (let index = lines.length - 1; index >= 0; index--) {
        const line = lines[index];
        const isWrapped: boolean = index + 1 < lines.length && isWrap(line, lines[index + 1], reachesSentenceEnd, layout);
        if (isWrapped) {
            blocks[blocks.length - 1].start = line.start;
        } else {
            blocks.push({ start: line.start, end: line.end });
        }
        reachesSentenceEnd = SENTENCE_END.test(line.content) || (isWrapped && reachesSentenceEnd);
    }
    return blocks.reverse();
}
