/** Anki maps the first two columns to the front and back of a note, and the third to its tag. */
export const COLUMNS = [
    'Word',
    'Translation',
    'Language',
    'Note',
    'Example',
    'Example translation',
    'Article',
    'Box',
    'Due',
    'Reviews',
    'Lapses',
    'Created',
] as const;
export type Column = (typeof COLUMNS)[number];

/** Makes a spreadsheet keep a cell as text. Unlike the usual apostrophe, it does not show on a card in Anki. */
const ZERO_WIDTH_SPACE = '\u200b';

/** What a spreadsheet may convert: a formula, number or leading apostrophe; a date such as "May 5"; an English or Dutch boolean. */
const CONVERTIBLE_TEXT = /^\P{L}|^\p{L}+[\s./-]*\d|^(?:true|false|waar|onwaar)$/iu;

/** A spreadsheet with Dutch regional settings expects semicolons, and so starts new cells inside a quoted value. */
const EMBEDDED_FORMULA = /([;\t\r\n]["\s]*)([=+@-])/g;

/** What remains of bytes that were not UTF-8 text: replacement characters, or the zero bytes of UTF-16 and of a workbook. */
const DECODING_ARTIFACTS = /[\ufffd\0]/g;

export function hasDecodingArtifacts(content: string): boolean {
    return content.search(DECODING_ARTIFACTS) >= 0;
}

/** Drops decoding artifacts that were pasted into `text`, since one would make the import refuse the whole file. */
export function escapeText(text: string): string {
    const cleanText = text.replace(DECODING_ARTIFACTS, '');
    const prefix = CONVERTIBLE_TEXT.test(cleanText) ? ZERO_WIDTH_SPACE : '';
    return prefix + cleanText.replace(EMBEDDED_FORMULA, `$1${ZERO_WIDTH_SPACE}$2`);
}

export function unescapeText(cell: string): string {
    return cell.replaceAll(ZERO_WIDTH_SPACE, '');
}
