const LETTER = /\p{L}/u;
const LOWER_CASE_LETTER = /\p{Ll}/u;
const CONSECUTIVE_CAPITALS = /\p{Lu}{2}/u;
/** The letter that carries a sentence's capital. Dutch capitalizes "ij" as one letter, and skips a clitic as in "'s Ochtends". */
const INITIAL_LETTER = /^((?:[^\p{L}\d]*['’][stnk][ -])?[^\p{L}\d]*)(ij|IJ|Ij|\p{L})/u;
/** A first word whose capital does not depend on its position: "I", an acronym, or a name such as "McDonald". */
const FIXED_CAPITAL = /^[^\p{L}\d]*(?:I(?!\p{L})|(?!IJ\p{Ll})\p{Lu}\p{Ll}*[\p{Lu}\d])/u;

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
    return text.replace(INITIAL_LETTER, (_, prefix: string, letter: string) => prefix + letter.toUpperCase());
}

export function lowerCaseInitial(text: string): string {
    return FIXED_CAPITAL.test(text)
        ? text
        : text.replace(INITIAL_LETTER, (_, prefix: string, letter: string) => prefix + letter.toLowerCase());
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
    return initialCase === 'upper' ? capitalizeInitial(translation) : lowerCaseInitial(translation);
}
