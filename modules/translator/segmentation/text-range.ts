/** The half-open range `[start, end)` of UTF-16 offsets in a text. */
export interface TextRange {
    start: number;
    end: number;
}

const BLANK_CHARACTER = /[\s\u0085\u200B\u200E\u200F\u2060]/;

/** Returns the range from `start` to `end` without the whitespace and zero-width characters at its edges. */
export function trimRange(text: string, start: number, end: number): TextRange {
    const range = { start, end };
    while (range.start < range.end && BLANK_CHARACTER.test(text[range.start])) {
        range.start++;
    }
    while (range.end > range.start && BLANK_CHARACTER.test(text[range.end - 1])) {
        range.end--;
    }
    return range;
}

/** Returns `index`, or the offset before it when `index` is inside a surrogate pair. */
export function alignToCodePoint(text: string, index: number): number {
    return (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;
}
