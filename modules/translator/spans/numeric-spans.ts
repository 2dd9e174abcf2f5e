import type { Language } from '~/modules/language';
import { findLostNumbers } from '~/modules/translator/numbers/number-check';
import { convertSeparators } from '~/modules/translator/numbers/separators';
import type { ProtectSpan } from './span-table';

/** A postcode, or a word with a digit together with its currency sign: an amount, a date or a reference such as "AB-2024/001". */
const NUMERIC_TOKEN = /\b\d{4} [A-Z]{2}\b(?<!AD|BC|CE)|(?:[€$£¥] ?)?\b(?:[A-Z]+[-/]?|[A-Za-z]+)?\d(?:[.,:/-]?(?:\d|[A-Z]+(?![a-zA-Z])))*/g;
const CURRENCY_NAMES: Record<string, RegExp> = { '€': /€|eur/i, $: /\$|dollar|USD/i, '£': /£|pou?nd|GBP/i, '¥': /¥|yen|yuan/i };
/** Capitals and digits in a token of this length are a code. Shorter ones may be translated ("WW2", "3D"). */
const MIN_CODE_LENGTH = 4;
const CODE_SHAPE = /^(?![^.,]*[.,])(?:.*[A-Z]|[a-z]+\d{3}|.*[/-].+[/-])/;

/** Returns the numeric tokens of `sourceText` whose number, currency or code `translation` lacks. */
export function findLostNumericTokens(sourceText: string, translation: string, source: Language): string[] {
    const tokens = /\d/.test(sourceText) ? sourceText.match(NUMERIC_TOKEN) : null;
    if (!tokens) {
        return [];
    }
    const lostNumbers = findLostNumbers(sourceText, translation, source);
    return tokens.filter(token => {
        const currencyName = CURRENCY_NAMES[token[0]];
        const isCode = !currencyName && token.length >= MIN_CODE_LENGTH && CODE_SHAPE.test(token);
        return (
            (isCode && !translation.includes(token)) ||
            (currencyName && !currencyName.test(translation)) ||
            token.split(/[^\d.,:]+/).some(number => lostNumbers.includes(number))
        );
    });
}

/** Masks each of `tokens` in `sourceText`, with the separators of the target language. */
export function protectNumericTokens(sourceText: string, tokens: string[], source: Language, protectSpan: ProtectSpan): string {
    const convertedText = convertSeparators(sourceText, source);
    return sourceText.replace(NUMERIC_TOKEN, (token: string, index: number) =>
        tokens.includes(token) ? protectSpan({ translation: convertedText.slice(index, index + token.length), isVerbatim: true }) : token,
    );
}
