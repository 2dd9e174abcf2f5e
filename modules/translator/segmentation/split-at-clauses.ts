import type { Language } from '~/modules/language';
import { createWordSet } from '~/modules/translator/word-set';
import { isContinuationWord, startsWithSentenceOpener } from './function-words';
import { getTextAfter, getWordBefore } from './neighbor-words';
import { trimRange, type TextRange } from './text-range';

const CONJUNCTIONS: Record<Language, ReadonlySet<string>> = {
    en: createWordSet('but because although while whereas so then however unless when if'),
    nl: createWordSet('maar want omdat hoewel terwijl dus daarna toen zodat tenzij als'),
};
const WEAK_CLAUSE_OPENERS: Record<Language, ReadonlySet<string>> = {
    en: createWordSet('and or i we he she they there which'),
    nl: createWordSet('en of ik wij we hij zij dat'),
};

/** Rates the whitespace between `previousWord` and `nextText` as a split point. Higher is better. */
function rateSplitPoint(previousWord: string, nextText: string, language: Language): number {
    if (isContinuationWord(previousWord, language) || CONJUNCTIONS[language].has(previousWord) || /[\d€$£]$/.test(previousWord)) {
        return 0;
    }
    if (/[;:.!?]$|^[-–—]$/.test(previousWord) || startsWithSentenceOpener(nextText, language)) {
        return 7;
    }
    const nextWord = nextText.split(' ', 1)[0].toLowerCase();
    const commaRating = previousWord.endsWith(',') ? 3 : 0;
    if (CONJUNCTIONS[language].has(nextWord)) {
        return commaRating + 3;
    }
    return commaRating + (WEAK_CLAUSE_OPENERS[language].has(nextWord) ? 2 : 1);
}

/** Whitespace, or the offset after a comma that lacks its space. */
const SPLIT_POINT = /\s+|(?<=[a-z][,;])(?=[a-z])/gi;

/** Returns the best split point of `text` from `minIndex` to `maxIndex`, or else the nearest one, since a word or URL is never cut. */
function findSplitIndex(text: string, minIndex: number, maxIndex: number, language: Language): number | undefined {
    let best: { index: number; rating: number } | undefined;
    for (const { 0: separator, index } of text.matchAll(SPLIT_POINT)) {
        if (index > maxIndex) {
            return best?.index ?? index;
        }
        const rating =
            index < minIndex ? -1 : rateSplitPoint(getWordBefore(text, index), getTextAfter(text, index + separator.length), language);
        if (!best || rating >= best.rating) {
            best = { index, rating };
        }
    }
    return best?.index;
}

/** Splits `sentence` at clause or word boundaries into ranges of at most `maxLength` characters, unless one word is longer. */
export function splitAtClauses(sentence: string, maxLength: number, language: Language): TextRange[] {
    const ranges: TextRange[] = [];
    const minLength = Math.ceil(maxLength / 4);
    let { start, end } = trimRange(sentence, 0, sentence.length);
    while (end - start > maxLength) {
        const splitIndex = findSplitIndex(sentence.slice(start, end), minLength, Math.min(maxLength, end - start - minLength), language);
        if (splitIndex === undefined) {
            break;
        }
        ranges.push(trimRange(sentence, start, start + splitIndex));
        ({ start, end } = trimRange(sentence, start + splitIndex, end));
    }
    return [...ranges, { start, end }];
}
