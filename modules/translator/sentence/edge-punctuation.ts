/** A sentence as the part for the model and the text around it that is copied. */
export interface FramedSentence {
    prefix: string;
    body: string;
    suffix: string;
}

const CLOSING_MARKS: Record<string, string> = { '"': '"', "'": "'", '(': ')', '[': ']', '«': '»', '*': '*', _: '_', '~': '~' };
const TRAILING_PRICE = /(?: [-–])? (?:[€$£] ?\d+(?:[.,]\d+)*(?:,-+)?|\d+[.,](?:\d\d?|-+)(?: ?€)?)$/;
/** A price after one of these words is part of the sentence. */
const ENDS_WITH_PRICE_GOVERNOR =
    /\b(?:is|are|was|costs?|of|for|from|to|at|only|pay|paid|owe|me|you|and|about|zijn|kost|kosten|bedraagt|van|voor|vanaf|tot|om|slechts|dan|je|u|en|nog|version|versie)$/i;
const FINAL_PUNCTUATION = '.!?…,;:';

/** Separates the quotes, brackets or emphasis marks that enclose all of `sentence`, and the price at the end of a menu line. */
export function splitFrame(sentence: string): FramedSentence {
    const closingMark = CLOSING_MARKS[sentence[0]];
    const inner = sentence.slice(1, -1);
    const isEnclosed = closingMark && sentence.length > 2 && sentence.endsWith(closingMark) && !inner.slice(1, -1).includes(closingMark);
    if (isEnclosed) {
        const { prefix, body, suffix } = splitFrame(inner);
        return { prefix: sentence[0] + prefix, body, suffix: suffix + closingMark };
    }
    const price = /[\d€-]$/.test(sentence) ? TRAILING_PRICE.exec(sentence) : null;
    if (price && !ENDS_WITH_PRICE_GOVERNOR.test(sentence.slice(0, price.index))) {
        return { prefix: '', body: sentence.slice(0, price.index), suffix: price[0] };
    }
    return { prefix: '', body: sentence, suffix: '' };
}

function getFinalPunctuation(text: string): string {
    let start = text.length;
    while (start > 0 && FINAL_PUNCTUATION.includes(text[start - 1])) {
        start--;
    }
    return text.slice(start);
}

const ENDS_WITH_ABBREVIATION = /(?:\.[a-z]|\b(?:etc|enz|Mrs?|Inc|Ltd))\.$/i;

/** Returns `translation` with the final punctuation of `sourceText`, which the model sometimes adds, drops or shortens. */
export function matchFinalPunctuation(sourceText: string, translation: string): string {
    const expected = getFinalPunctuation(sourceText);
    const actual = getFinalPunctuation(translation);
    // The languages put a period on different sides of a closing quote.
    const endsInQuote = /["'”’»)]$/.test(sourceText) || (actual === '' && /[.!?,]["'”’»)]+$/.test(translation));
    if (expected === actual || endsInQuote || (expected === '' && ENDS_WITH_ABBREVIATION.test(translation))) {
        return translation;
    }
    return translation.slice(0, translation.length - actual.length).trimEnd() + expected;
}
