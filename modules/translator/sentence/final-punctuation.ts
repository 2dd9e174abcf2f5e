const FINAL_PUNCTUATION = '.!?…,;:';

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
