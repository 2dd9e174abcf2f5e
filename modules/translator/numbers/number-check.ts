import { getOtherLanguage, type Language } from '~/modules/language';
import { rewriteClockTimes } from './clock-times';
import { spellNumber } from './number-words';
import { removeSeparators } from './separators';

const NUMBER = /\d+:\d\d|\d+(?:[.,]\d+)*/g;
const MAX_SPELLED_VALUE = 10_000;

/** Words that render a small number without its cardinal, by value. */
const NUMBER_SYNONYMS: Record<Language, Record<string, RegExp>> = {
    en: {
        1: /\b(?:an?|first|once|single)\b/,
        2: /second|twice|double|both/,
        3: /third|triple/,
        5: /fifth/,
        9: /ninth/,
        12: /twelfth|noon|midnight/,
    },
    nl: { 1: /eerste|één/, 2: /dubbel|beide/, 3: /derde/, 12: /middernacht/ },
};

/** Returns a key that is equal for all notations of a number: "1.250,00" and "1,250", or "19:00" and "7". */
function getComparisonKey(number: string): string {
    const [hour, minute] = number.split(':');
    if (minute !== undefined) {
        return String(Number(hour) % 12 || 12) + (minute === '00' ? '' : minute);
    }
    return removeSeparators(number.replace(/[.,]00$/, '')).replace(/^0+\B/, '');
}

function isExpressedInWords(key: string, translation: string, target: Language): boolean {
    const lowerCaseTranslation = translation.toLowerCase();
    const isSpelled =
        Number(key) <= MAX_SPELLED_VALUE && lowerCaseTranslation.includes(spellNumber(Number(key), target).replace(/^one /, ''));
    return isSpelled || (NUMBER_SYNONYMS[target][key]?.test(lowerCaseTranslation) ?? false);
}

/** Returns the other spellings of `number` if it is a decade in `sourceText`: "1990s" and "jaren 90". */
function findDecadeSpellings(number: string, sourceText: string): string[] {
    const isDecade = /^(?:\d\d)?\d0$/.test(number) && new RegExp(`${number}'?s|jaren '?${number}`).test(sourceText);
    return isDecade ? ['', '18', '19', '20'].map(century => century + number.slice(-2)) : [];
}

/**
 * Returns the numbers, written in digits in `sourceText`, that `translation` lacks. Other separators, a number in words, a time on the
 * other clock and a shortened decade count as present.
 */
export function findLostNumbers(sourceText: string, translation: string, source: Language): string[] {
    const sourceNumbers: string[] = sourceText.match(NUMBER) ?? [];
    if (sourceNumbers.length === 0) {
        return [];
    }
    const keys = new Set(translation.match(NUMBER)?.map(getComparisonKey));
    const missingNumbers = sourceNumbers.filter(number => !keys.has(getComparisonKey(number)));
    if (missingNumbers.length === 0) {
        return [];
    }

    const target = getOtherLanguage(source);
    const normalizedTranslation = rewriteClockTimes(translation, target).replace(/(\d) (?=\d{3}\b)/g, '$1');
    normalizedTranslation.match(NUMBER)?.forEach(number => keys.add(getComparisonKey(number)));
    const rewrittenNumbers: string[] = rewriteClockTimes(sourceText, source).match(NUMBER) ?? [];
    const rewrittenTimes = rewrittenNumbers.filter(number => !sourceNumbers.includes(number));
    const isPresent = (number: string): boolean =>
        keys.has(getComparisonKey(number)) || isExpressedInWords(getComparisonKey(number), translation, target);
    return missingNumbers.filter(number => {
        // The 9 of "half 9" is present when 8:30 is.
        const isPartOfPresentTime = !rewrittenNumbers.includes(number) && rewrittenTimes.every(isPresent);
        return !isPartOfPresentTime && ![number, ...findDecadeSpellings(number, sourceText)].some(isPresent);
    });
}
