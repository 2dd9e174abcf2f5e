import type { Language } from '~/modules/language';
import { isGlossaryPhrase } from '~/modules/translator/glossary/glossary';
import { isAllCapitals } from '~/modules/translator/letter-case';
import { isContinuationWord } from '~/modules/translator/segmentation/function-words';
import { segmentText } from '~/modules/translator/segmentation/segment-text';
import { getWidth } from '../geometry';
import type { Paragraph } from './group-paragraphs';
import type { Row } from './rows';

const MIN_PROSE_WORD_COUNT = 7;
const MAX_SIGN_ROW_COUNT = 5;
const FIELD_LABEL = /^\p{Lu}\p{L}+:/u;
const CONTACT_DETAIL = /^(?:\S+@|www\.|https?:)/;
const LIST_MARKER = /^(?:[^\p{L}\d€£$]|\d{1,2}[.)]|\p{Ll}[.)])\s/u;

/** Returns whether the first word of `next` would not have fitted on `row`. */
function isFull(row: Row, next: Row, paragraph: Paragraph): boolean {
    const characterWidth = getWidth(next) / next.text.length;
    return row.right + (next.text.split(' ')[0].length + 2) * characterWidth > paragraph.right;
}

/** A sign in capitals is one phrase, unless it lists single words or a row is a notice of its own, as in "NO ENTRY", "STAFF ONLY". */
function continuesCapitals(row: Row, next: Row, { rows }: Paragraph, language: Language): boolean {
    if (rows.length > MAX_SIGN_ROW_COUNT || rows.some(({ text }) => !isAllCapitals(text) || /\d/.test(text))) {
        return false;
    }
    const startsWithLinkingWord = ({ text }: Row): boolean => isContinuationWord(text.split(' ')[0], language);
    const isList = rows.length > 2 && rows.every(other => !other.text.includes(' ') && !startsWithLinkingWord(other));
    const isNotice = row.text.includes(' ') && isGlossaryPhrase(row.text, language) && !startsWithLinkingWord(next);
    return !isList && !isNotice;
}

/** Returns whether the layout shows that `next` continues the sentence of `row`. */
function isWrapped(row: Row, next: Row, paragraph: Paragraph, language: Language): boolean {
    if (row.hasValue || row.text.endsWith('-') || LIST_MARKER.test(next.text)) {
        return false;
    }
    if (row.text.split(' ').length >= MIN_PROSE_WORD_COUNT) {
        return isFull(row, next, paragraph) && !row.text.endsWith(':') && !FIELD_LABEL.test(next.text);
    }
    const continuesInLowerCase = /^\p{Ll}/u.test(next.text) && !CONTACT_DETAIL.test(next.text);
    const wholeText = paragraph.rows.map(({ text }) => text).join(' ');
    return (
        !/[.!?:;]$/.test(row.text) &&
        (continuesInLowerCase || continuesCapitals(row, next, paragraph, language) || isGlossaryPhrase(wholeText, language))
    );
}

/** Joins the lines that only the words show to be wrapped, and repairs hyphenation, as the translator does. */
function reflowText(text: string, language: Language): string {
    const { gaps, sentences } = segmentText(text, language);
    return gaps.map((gap, index) => gap + (sentences[index]?.text ?? '')).join('');
}

/** Returns the text of `paragraph` with line breaks only where its author meant them, as in an address or a list. */
export function formatParagraphText(paragraph: Paragraph, language: Language): string {
    const { rows } = paragraph;
    const separators = rows.slice(1).map((next, index) => (isWrapped(rows[index], next, paragraph, language) ? ' ' : '\n'));
    return reflowText(rows.map((row, index) => row.text + (separators[index] ?? '')).join(''), language);
}
