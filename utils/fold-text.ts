const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case and without accents, for comparisons that ignore both. */
export function foldText(text: string): string {
    return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}
