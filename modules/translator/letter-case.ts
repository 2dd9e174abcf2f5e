const LETTER = /\p{L}/u;
const LOWER_CASE_LETTER = /\p{Ll}/u;
const CONSECUTIVE_CAPITALS = /\p{Lu}{2}/u;
/** The letter that carries a sentence's capital. Dutch capitalizes "ij" as one letter, and skips a clitic as in "'s Ochtends". */
const INITIAL_LETTER = /^((?:[^\p{L}\d]*['’][stnk][ -])?[^\p{L}\d]*)(ij|IJ|Ij|\p{L})/u;
/** A first word whose capital does not depend on its position: "I", an acronym, or a name such as "McDonald". */
const FIXED_CAPITAL = /^(?:I$|(?!IJ\p{Ll})\p{Lu}\p{Ll}*[\p{Lu}\d])/u;
const ENGLISH_PROPER_NOUN =
    /^(?:(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day|January|February|March|April|June|July|August|(?:Septem|Octo|Novem|Decem)ber|Dutch|English|Flemish|French|German|Netherlands|Christmas|Easter)$/;
const CAPITALIZED_START = /^(?!Ij)[A-Z]/;
const FIRST_WORD = /[\p{L}\d]+/u;
const WORD = /[\p{L}\d]+/gu;

export function hasLetters(text: string): boolean {
    return LETTER.test(text);
}

export function isAllCapitals(text: string): boolean {
    return !LOWER_CASE_LETTER.test(text) && CONSECUTIVE_CAPITALS.test(text);
}

/** Returns the case of the first letter of `text`, or undefined when it has no letter or a digit comes first. */
export function getInitialCase(text: string): 'lower' | 'upper' | undefined {
    const letter = INITIAL_LETTER.exec(text)?.[2];
    if (letter === undefined) {
        return undefined;
    }
    return LOWER_CASE_LETTER.test(letter) ? 'lower' : 'upper';
}

export function capitalizeInitial(text: string): string {
    if (CAPITALIZED_START.test(text)) {
        return text;
    }
    return text.replace(INITIAL_LETTER, (_, prefix: string, letter: string) => prefix + letter.toUpperCase());
}

/** Lower-cases the initial of `translation`, unless its first word always has a capital or is a name in `source`. */
function lowerCaseInitial(translation: string, source: string): string {
    const firstWord = FIRST_WORD.exec(translation)?.[0] ?? '';
    if (FIXED_CAPITAL.test(firstWord) || ENGLISH_PROPER_NOUN.test(firstWord) || source.match(WORD)?.includes(firstWord)) {
        return translation;
    }
    // The capital of "Eén" has no accent.
    return translation.replace(/^Eén/, 'één').replace(INITIAL_LETTER, (_, prefix: string, letter: string) => prefix + letter.toLowerCase());
}

/** Returns `translation` in the letter case of `source`: all capitals, an initial capital, or a lower-case initial. */
export function matchLetterCase(source: string, translation: string): string {
    if (isAllCapitals(source)) {
        return translation.toUpperCase();
    }
    const initialCase = getInitialCase(source);
    if (initialCase === undefined) {
        return translation;
    }
    return initialCase === 'upper' ? capitalizeInitial(translation) : lowerCaseInitial(translation, source);
}
