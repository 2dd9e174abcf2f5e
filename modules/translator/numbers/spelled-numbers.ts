import { getOtherLanguage, type Language } from '~/modules/language';
import { replaceInContext } from '~/modules/translator/patterns';
import type { ProtectSpan } from '~/modules/translator/spans/span-table';
import { NUMBER_VOCABULARY, parseCardinal, spellNumber } from './number-words';

function getNumberWordPattern(language: Language): string {
    const { smallNumbers, tens, scales } = NUMBER_VOCABULARY[language];
    return `(?:${[...scales.map(scale => scale.word), ...tens, ...smallNumbers.slice(1).reverse()].join('|')})`;
}

const ENGLISH_WORD = getNumberWordPattern('en');
const DUTCH_WORD = getNumberWordPattern('nl');

/** Numbers of several parts, which the model garbles. The second group is a Dutch ordinal suffix. */
const COMPOUND_NUMBERS: Record<Language, RegExp> = {
    en: new RegExp(
        `\\b((?:a(?= (?:hundred|thousand) and)|${ENGLISH_WORD})(?:(?:[ -]|(?<=hundred|thousand) and )${ENGLISH_WORD}\\b)+)(?!-)`,
        'gi',
    ),
    nl: new RegExp(`\\b(${DUTCH_WORD}(?:(?:-?[eë]n-?|(?<=honderd|duizend) (?!een\\b))?${DUTCH_WORD})+)(ste)?\\b(?!-)`, 'gi'),
};
const COMPOUND_NUMBER_HINT: Record<Language, RegExp> = { en: /ty[ -]|teen |hundred|thousand/i, nl: /tig|honderd|duizend/i };
const SPOKEN_YEAR: Record<Language, RegExp> = { en: /^(\w+teen|twenty) (.+)$/i, nl: /^(\w+tien)(?:honderd ?)?(.+)$/i };
const FOLLOWS_YEAR_CUE = /\b(?:in|since|year|sinds|jaar|uit) $/i;
const LARGE_SCALE = /\b(?:[mb]illion|miljoen|miljard)\b/i;
const MAX_SPELLED_VALUE = 999_999;

function formatEnglishOrdinal(value: number): string {
    const isTeen = Math.floor(value / 10) % 10 === 1;
    return value + ((!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th');
}

/** Parses "nineteen eighty-four", and "negentienhonderdvierentachtig" after a word that introduces a year. */
function parseYear(cardinal: string, before: string, source: Language): number | undefined {
    const [, centuryWord, rest] = SPOKEN_YEAR[source].exec(cardinal) ?? [];
    if (centuryWord === undefined || !FOLLOWS_YEAR_CUE.test(before)) {
        return undefined;
    }
    const [century = 0, yearOfCentury = 0] = [centuryWord, rest].map(words => parseCardinal(words, source));
    return yearOfCentury >= 10 && yearOfCentury < 100 ? century * 100 + yearOfCentury : undefined;
}

/** Masks numbers such as "vierentachtig". The model gets digits, and the output gets the target language's words. */
export function protectSpelledNumbers(sentence: string, source: Language, protectSpan: ProtectSpan): string {
    if (!COMPOUND_NUMBER_HINT[source].test(sentence)) {
        return sentence;
    }
    return replaceInContext(sentence, COMPOUND_NUMBERS[source], ({ groups: [cardinal = '', ordinalSuffix], before }) => {
        const year = parseYear(cardinal, before, source);
        if (year !== undefined) {
            return String(year);
        }
        const value = parseCardinal(cardinal, source);
        const isRange = / and /.test(cardinal) && /between $/i.test(before);
        if (value === undefined || value > MAX_SPELLED_VALUE || isRange || LARGE_SCALE.test(before.slice(-9))) {
            return undefined;
        }
        const digits = String(value).replace(/\B(?=\d{3}$)/, '[.,]?');
        if (ordinalSuffix) {
            return protectSpan({
                translation: formatEnglishOrdinal(value),
                inlineText: `${value}e`,
                outputPattern: `${digits}(?:st|nd|rd|th|e)`,
            });
        }
        const translation = spellNumber(value, getOtherLanguage(source));
        return protectSpan({ translation, inlineText: String(value), outputPattern: `${digits}|${translation}` });
    });
}
