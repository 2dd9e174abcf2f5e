import type { Language } from '~/modules/language';
import { getInitialCase } from '~/modules/translator/letter-case';
import { isContinuationWord } from './function-words';
import { getTextAfter, getWordBefore } from './neighbor-words';
import { trimRange, type TextRange } from './text-range';

/** A dot leader, a fill-in line or a vertical bar always separates cells. A tab or several spaces (the group) may. */
const CELL_SEPARATOR = /(?:\. ?){4,}|…{2,}|_{3,}|\||(\t[ \t]*| {3}[ \t]*)/g;
const PROSE_END = /\p{L}{3}[.!?]["'”’)]?$/u;

/** Splits a row of a table, form or price list into its cells. A tab inside a sentence is only a space. */
export function findCellRanges(block: string, language: Language): TextRange[] {
    const ranges: TextRange[] = [];
    let start = 0;
    for (const match of block.matchAll(CELL_SEPARATOR)) {
        const cell = trimRange(block, start, match.index);
        const nextStart = match.index + match[0].length;
        const previousWord = getWordBefore(block, cell.end);
        const isInsideSentence =
            match[1] !== undefined &&
            !previousWord.endsWith(':') &&
            (PROSE_END.test(getWordBefore(block, block.length)) ||
                /[\n\r]/.test(block.slice(cell.end, match.index)) ||
                isContinuationWord(previousWord, language) ||
                getInitialCase(getTextAfter(block, nextStart)) === 'lower');
        if (!isInsideSentence) {
            ranges.push(cell);
            start = nextStart;
        }
    }
    ranges.push(trimRange(block, start, block.length));
    return ranges.filter(range => range.start < range.end);
}
