/** Bounds every look-around, which keeps segmentation linear on text without spaces. */
const MAX_WORD_LENGTH = 40;
const WORD_DELIMITER = /[\s"“‘„([]/;

/** Returns the characters between `index` and the nearest whitespace, opening quote or opening bracket before it. */
export function getWordBefore(text: string, index: number): string {
    const limit = Math.max(0, index - MAX_WORD_LENGTH);
    let start = index;
    while (start > limit && !WORD_DELIMITER.test(text[start - 1])) {
        start--;
    }
    return text.slice(start, index);
}

/** Returns enough of the text up to `index` to classify its last words. */
export function getTextBefore(text: string, index: number): string {
    return text.slice(Math.max(0, index - MAX_WORD_LENGTH), index);
}

/** Returns enough of the text from `index` to classify its first word. */
export function getTextAfter(text: string, index: number): string {
    return text.slice(index, index + MAX_WORD_LENGTH);
}
