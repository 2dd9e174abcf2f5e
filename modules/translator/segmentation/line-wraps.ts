import type { Language } from '~/modules/language';
import { getInitialCase, hasLetters, isAllCapitals } from '~/modules/translator/letter-case';
import { getAbbreviationKind } from './abbreviations';
import { isContinuationWord, isParticle, startsWithSentenceOpener } from './function-words';
import type { Line } from './lines';
import { getWordBefore } from './neighbor-words';
import {
    getExtendedLength,
    hasSentenceEnd,
    isFieldLine,
    isFullLine,
    isSalutation,
    measureParagraph,
    startsInLowerCase,
    type ParagraphLayout,
} from './paragraph-layout';
import { continuesNotice } from './sign-lines';
import type { TextRange } from './text-range';

interface LineBreak {
    line: Line;
    next: Line;
    lastWord: string;
    isFull: boolean;
    /** Whether `next`, with the lines that continue it, runs on to the end of a sentence. */
    reachesSentenceEnd: boolean;
    layout: ParagraphLayout;
    language: Language;
}

/** From this width in characters, a full line is evidence of wrapping. Lines of menus and addresses are shorter. */
const MIN_PROSE_WIDTH = 40;

const HYPHENATED_END = /[\p{L}\d][-\u00AD\u2010\u2011]$/u;
const TERMINATED_END = /[.!?…]["'”’)]*$/;
const PRICE = /^[€$£]?\d+[.,](?:\d\d?|-+)$|^[€$£]\d+$/;
/** Continuation words that can also end a chat message: "hoe gaat het", "where are you from". */
const AMBIGUOUS_LAST_WORD = /^(?:het|dat|die|deze|een|van|door|bij|worden|this|to|for|from|with|at|of|by)$/;
const DUTCH_INFINITIVE_CLAUSE = /^te [a-z]+en\b/;

/** The period may be an abbreviation's, or the sentence may end where the line had to break anyway. */
function isWrapAfterPunctuation({ line, next, lastWord, isFull, reachesSentenceEnd, layout, language }: LineBreak): boolean {
    const kind = getAbbreviationKind(lastWord.slice(0, -1), language);
    const isAbbreviation = kind === 'prefix' || (kind !== undefined && (isFull || startsInLowerCase(next)));
    const isForcedBreak = layout.hasBrokenSentence && isFull && getExtendedLength(line, next) > layout.width;
    return reachesSentenceEnd && (isAbbreviation || isForcedBreak);
}

function needsContinuation({ line, next, lastWord, isFull, layout, language }: LineBreak): boolean {
    const mayEndMessage = layout.startsInLowerCase && AMBIGUOUS_LAST_WORD.test(lastWord);
    const isIncomplete = isContinuationWord(lastWord, language) && line.content !== lastWord && !mayEndMessage;
    return (isIncomplete && (isFull || !startsWithSentenceOpener(next.content, language))) || DUTCH_INFINITIVE_CLAUSE.test(next.content);
}

/** Decides a break whose words prove nothing, by the line's width and the next line's letter case. */
function isWrapByShape({ line, next, lastWord, isFull, reachesSentenceEnd, layout, language }: LineBreak): boolean {
    const isFullProse = isFull && layout.width >= MIN_PROSE_WIDTH;
    const hasSeveralWords = line.content !== lastWord;
    if (lastWord.endsWith(':') || PRICE.test(lastWord) || isFieldLine(next)) {
        return reachesSentenceEnd && isFull && layout.hasBrokenSentence && getInitialCase(next.content) !== 'upper';
    }
    if (!startsInLowerCase(next)) {
        const isInCapitals = isAllCapitals(line.content) && isAllCapitals(next.content);
        const isProse = layout.hasBrokenSentence || isParticle(lastWord, language) || (isFullProse && !layout.isCapitalizedList);
        return reachesSentenceEnd && isFull && (isProse || isInCapitals);
    }
    if (layout.startsInLowerCase) {
        return reachesSentenceEnd && (isFullProse || (isFull && hasSeveralWords && !/[?!]$/.test(next.content)));
    }
    return isFullProse || (reachesSentenceEnd && (isFull || hasSeveralWords));
}

function isWrap(lineBreak: LineBreak): boolean {
    const { line, next, lastWord, isFull, layout, language } = lineBreak;
    if (next.marker || line.marker.startsWith('#') || line.quoteDepth !== next.quoteDepth) {
        return false;
    }
    if (HYPHENATED_END.test(lastWord)) {
        return hasLetters(next.content[0]);
    }
    if (isSalutation(line) || !hasLetters(line.content)) {
        return false;
    }
    if (TERMINATED_END.test(lastWord)) {
        return isWrapAfterPunctuation(lineBreak);
    }
    if ((layout.isRunningText && isFull && !isFieldLine(next)) || needsContinuation(lineBreak)) {
        return true;
    }
    if (layout.isSign && continuesNotice(line.content, next.content, language)) {
        return true;
    }
    return !startsWithSentenceOpener(next.content, language) && isWrapByShape(lineBreak);
}

/** Merges the wrapped lines of one paragraph into blocks. Each line of a menu, list, address or signature is a block of its own. */
export function joinWrappedLines(lines: Line[], language: Language): TextRange[] {
    if (lines.length === 1) {
        return lines;
    }
    const layout = measureParagraph(lines);
    const lastLine = lines[lines.length - 1];
    const blocks: TextRange[] = [{ start: lastLine.start, end: lastLine.end }];
    let reachesSentenceEnd = hasSentenceEnd(lastLine);
    // Iterates backwards, because the best evidence of prose is the period that a run of lines ends with.
    for (let index = lines.length - 2; index >= 0; index--) {
        const [line, next] = [lines[index], lines[index + 1]];
        const lastWord = getWordBefore(line.content, line.content.length);
        const isFull = isFullLine(line, next, layout.width);
        if (isWrap({ line, next, lastWord, isFull, reachesSentenceEnd, layout, language })) {
            blocks[blocks.length - 1].start = line.start;
            reachesSentenceEnd ||= hasSentenceEnd(line);
        } else {
            blocks.push({ start: line.start, end: line.end });
            reachesSentenceEnd = hasSentenceEnd(line);
        }
    }
    return blocks.reverse();
}
