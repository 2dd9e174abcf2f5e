import type { Language } from '~/modules/language';

type Repair = [pattern: RegExp, replacement: string];

/** Tesseract confuses "I" with "l", "1" and "|", which many fonts draw alike, and drops the space after a Dutch euro sign. */
const LANGUAGE_REPAIRS: Record<Language, Repair[]> = {
    en: [
        [/(?<=^|\D )[|l](?= \p{Ll}|['’](?:m|d|ll|ve)\b)/gu, 'I'],
        [/(?<=^|[.!?] )1(?= (?:have|had|was|will|would|could|do|did|agree|hope|think|understand)\b)/g, 'I'],
    ],
    nl: [
        [/(?<=^|\s)[|l]k\b/g, 'Ik'],
        [/€(?=\d)/g, '€ '],
    ],
};

const COMMON_REPAIRS: Repair[] = [
    // The rules of a table, and specks or the border of a sign at the ends of a line.
    [/(?<=^|\s)[|_~\\]+(?:\s|$)/g, ''],
    [/^(?:[|_.,:;\]}]|[—–]{2,})+(?!\d)/, ''],
    [/ [/[\]{}]$/, ''],
    // A euro sign that is read twice, once as a pound sign.
    [/£€|€£/g, '€'],
    // What a large bullet is read as.
    [/^[e«»*°¢®·] /, '• '],
];

/** Repairs the systematic misreadings in one line. */
export function repairText(text: string, language: Language): string {
    return [...LANGUAGE_REPAIRS[language], ...COMMON_REPAIRS].reduce((result, repair) => result.replace(...repair), text).trim();
}
