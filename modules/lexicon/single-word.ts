import { MAX_WORD_LENGTH } from '~/modules/api/schemas/dictionary';

/** Returns whether the trimmed `text` has no whitespace and 1 to MAX_WORD_LENGTH characters. */
export function isSingleWord(text: string): boolean {
    const word = text.trim();
    return word.length > 0 && word.length <= MAX_WORD_LENGTH && !/\s/.test(word);
}
