import type { Language } from '~/modules/language';
import { createWordSet } from '~/modules/translator/word-set';
import { isContinuationWord, startsWithSentenceOpener } from './function-words';
import { getTextAfter, getWordBefore } from './neighbor-words';
import { alignToCodePoint, trimRange, type TextRange } from './text-range';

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

/** Returns the offset of the best split point from `minIndex` to `maxIndex`. Without whitespace there, it is a code point boundary. */
function findSplitIndex(text: string, minIndex: number, maxIndex: number, language: Language): number {
    let best = { index: alignToCodePoint(text, maxIndex), rating: -1 };
    for (const match of text.slice(minIndex, maxIndex + 1).matchAll(/\s+/g)) {
        const index = minIndex + match.index;
        const rating = rateSplitPoint(getWordBefore(text, index), getTextAfter(text, index + match[0].length), language);
        if (rating >= best.rating) {
            best = { index, rating };
        }
    }
    return best.index;
}

/** Splits `sentence` at clause or word boundaries into ranges of at most `maxLength` (2 or more) characters. */
export function splitAtClauses(sentence: string, maxLength: number, language: Language): TextRange[] {
    const ranges: TextRange[] = [];
    const minLength = Math.ceil(maxLength / 4);
    let rest = trimRange(sentence, 0, sentence.length);
    while (rest.end - rest.start > maxLength) {
        const maxIndex = Math.min(rest.start + maxLength, rest.end - minLength);
        const splitIndex = findSplitIndex(sentence, rest.start + minLength, maxIndex, language);
        ranges.push(trimRange(sentence, rest.start, splitIndex));
        rest = trimRange(sentence, splitIndex, rest.end);
    }
    return [...ranges, rest];
}
