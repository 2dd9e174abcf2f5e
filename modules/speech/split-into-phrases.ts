/** Returns the length of the longest start of `text` that ends a clause in its second half, or else a word, or else all of `text`. */
function findPhraseLength(text: string): number {
    const clauseLength = text.match(/^.*[,;:] /s)?.[0].length ?? 0;
    return clauseLength > text.length / 2 ? clauseLength : text.lastIndexOf(' ') + 1 || text.length;
}

/** Splits a sentence, of letters or of phonemes, into phrases of at most `maxLength` characters that concatenate to it. */
export function splitIntoPhrases(sentence: string, maxLength: number): string[] {
    const phrases: string[] = [];
    let remainder = sentence;
    while (remainder.length > 0) {
        const length = remainder.length <= maxLength ? remainder.length : findPhraseLength(remainder.slice(0, maxLength));
        phrases.push(remainder.slice(0, length));
        remainder = remainder.slice(length);
    }
    return phrases;
}
