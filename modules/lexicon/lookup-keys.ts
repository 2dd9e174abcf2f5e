import { foldText } from '~/utils/fold-text';

// Explicit ranges for the Latin script and its combining marks: Hermes matches them much faster than Unicode property classes.
const ALPHANUMERIC = 'A-Za-z0-9À-ÖØ-öø-ɏ\\u0300-\\u036f';
const WORD = new RegExp(`[${ALPHANUMERIC}]+(?:['’-][${ALPHANUMERIC}]+)*`, 'g');
const FIRST_TO_LAST_ALPHANUMERIC = new RegExp(`[${ALPHANUMERIC}](?:[^]*[${ALPHANUMERIC}])?`);
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

export interface WordToken {
    text: string;
    start: number;
    end: number;
}

export function findWords(text: string): WordToken[] {
    return Array.from(text.matchAll(WORD), match => ({ text: match[0], start: match.index, end: match.index + match[0].length }));
}

/** Splits `text` at its first and last letter or digit. The three parts concatenate to `text`. */
export function splitPunctuation(text: string): { leading: string; content: string; trailing: string } {
    const match = FIRST_TO_LAST_ALPHANUMERIC.exec(text);
    if (!match) {
        return { leading: text, content: '', trailing: '' };
    }
    return { leading: text.slice(0, match.index), content: match[0], trailing: text.slice(match.index + match[0].length) };
}

/** Returns `text` in lower case, with plain apostrophes and spaces and without surrounding punctuation. Accents are kept. */
export function normalizeSpelling(text: string): string {
    const plainText = text.replace(/[‘’ʼ´`]/g, "'").normalize('NFKC');
    return splitPunctuation(plainText.replace(INVISIBLE_CHARACTERS, '')).content.toLowerCase().replace(/\s+/g, ' ');
}

export function getWordKey(text: string): string {
    return foldText(normalizeSpelling(text));
}

/** The key keeps accents and inner punctuation, which can change a sentence's meaning: "een kind", "één kind". */
export function getSentenceKey(sentence: string, isQuestion: boolean): string {
    return normalizeSpelling(sentence) + (isQuestion ? '?' : '');
}
