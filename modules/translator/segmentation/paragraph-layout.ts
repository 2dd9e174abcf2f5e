import { getInitialCase } from '~/modules/translator/letter-case';
import type { Line } from './lines';
import { getTextAfter } from './neighbor-words';
import { isSign } from './sign-lines';

/** The evidence that a whole paragraph gives about its line breaks. */
export interface ParagraphLayout {
    /** The length of the longest line. */
    width: number;
    /** Chat messages and shopping lists have no capitals at all, so a lower-case line is no evidence there. */
    startsInLowerCase: boolean;
    /** Whether some line of several words continues in lower case on the next line. */
    hasBrokenSentence: boolean;
    /** Whether so many full lines break inside a sentence that every full line counts as wrapped. */
    isRunningText: boolean;
    /** Whether three or more lines all start with a capital and at most the last has a sentence end, as in a menu. */
    isCapitalizedList: boolean;
    isSign: boolean;
}

/** No page or mail client wraps at more characters than this. */
const MAX_PROSE_WIDTH = 140;
/** The share of the longest line from which a line counts as full. Proportional fonts make the lengths vary. */
const FULL_LINE_RATIO = 0.8;

const SENTENCE_END = /[\p{L}\d)%]{2}["'”’]?[.!?…]["'”’)]*(?:\s+["'“‘(]?\p{Lu}|$)/u;
const FIELD_LINE = /^(?:[^\s@]+@\S+[^.\s]|(?:https?:|www\.)\S+[^.\s])$|^[\p{L}.-]{1,20}(?: [\p{L}.]{1,20})?:\s(?!["'“‘])|^tel\b/u;
const GREETING = /^(?:geachte|beste|lieve|hoi|hallo|hey|dag|goede\w+|dear|hi|hello|good \w+)(?: [^\s,]+,?){0,5},$/i;
const CLOSING =
    /^(?:\w+ ){0,3}(?:groet(?:en|jes)?|hoogachtend|liefs|mvg|regards|sincerely|faithfully|wishes),?$|^(?:cheers|thanks|best|love),$/i;

export function hasSentenceEnd({ content }: Line): boolean {
    return SENTENCE_END.test(content);
}

/** Returns whether the line is an address or a labelled value, as in a signature or a form. */
export function isFieldLine({ content }: Line): boolean {
    return FIELD_LINE.test(content);
}

export function isLetterClosing(text: string): boolean {
    return CLOSING.test(text);
}

export function isSalutation({ content }: Line): boolean {
    return GREETING.test(content) || isLetterClosing(content);
}

export function startsInLowerCase({ content }: Line): boolean {
    return getInitialCase(content) === 'lower';
}

/** Returns the length that `line` would have with the first word of `next` appended. */
export function getExtendedLength(line: Line, next: Line): number {
    return line.content.length + 1 + getTextAfter(next.content, 0).split(' ', 1)[0].length;
}

export function isFullLine(line: Line, next: Line, width: number): boolean {
    return getExtendedLength(line, next) >= width * FULL_LINE_RATIO && width <= MAX_PROSE_WIDTH;
}

function isBrokenSentence(line: Line, next: Line): boolean {
    const isContinued = !next.marker && startsInLowerCase(next) && !isFieldLine(next);
    return isContinued && line.content.includes(' ') && !/[.!?:]$/.test(line.content) && !isSalutation(line);
}

export function measureParagraph(lines: Line[]): ParagraphLayout {
    const width = lines.reduce((maxLength, line) => Math.max(maxLength, line.content.length), 0);
    const linePairs = lines.slice(1).map((next, index) => ({ line: lines[index], next }));
    const brokenPairs = linePairs.filter(({ line, next }) => isBrokenSentence(line, next));
    const fullBrokenCount = brokenPairs.filter(({ line, next }) => isFullLine(line, next, width)).length;
    const hasPeriod = lines.some(line => line.content.includes('.') && hasSentenceEnd(line));
    return {
        width,
        startsInLowerCase: startsInLowerCase(lines[0]),
        hasBrokenSentence: brokenPairs.length > 0,
        isRunningText: hasPeriod && fullBrokenCount >= Math.max(2, lines.length / 3),
        isCapitalizedList: lines.length > 2 && !lines.some(startsInLowerCase) && !lines.slice(0, -1).some(hasSentenceEnd),
        isSign: isSign(lines),
    };
}
