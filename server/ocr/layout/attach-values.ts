import { getHeight, getHorizontalOverlap } from '../geometry';
import type { Row } from './rows';

/** A price, a quantity, a time or a range of times. */
const AMOUNT =
    /^(?:[€£$]|EUR)?\s?\d{1,4}(?:[.,:]\s?(?:\d{1,3}|-+))*(?:\s?[-–—/]\s?[€£$]?\s?\d{1,3}(?:[.,:]\d\d?)?)?\s?(?:[€%]|\p{L}{1,3})?$/u;
const LIST_NUMBER = /^\(?(?:\d{1,2}|\p{Ll})[.)]$/u;
/** These limits are multiples of the text height. */
const MAX_BASELINE_OFFSET = 0.7;
const MAX_ROW_PITCH = 4;
const MAX_CELL_WORD_COUNT = 4;

function countWords({ text }: Row): number {
    return text.split(' ').length;
}

function findLeftNeighbor(row: Row, rows: Row[]): Row | undefined {
    return rows
        .filter(other => other.right <= row.left && Math.abs(other.bottom - row.bottom) <= MAX_BASELINE_OFFSET * getHeight(row))
        .sort((first, second) => second.right - first.right)[0];
}

function isStacked(first: Row, second: Row): boolean {
    return getHorizontalOverlap(first, second) > 0 && Math.abs(first.bottom - second.bottom) <= MAX_ROW_PITCH * getHeight(first);
}

/** Returns whether `value` belongs to `label`, as in "Soep 5,50", "Kenmerk: AB-12" and "Datum 3 mei 2026". */
function isValueOf(label: Row, value: Row): boolean {
    const isField = /^\p{Lu}\p{L}+$/u.test(label.text) && /\d/.test(value.text) && countWords(value) <= MAX_CELL_WORD_COUNT;
    return (
        AMOUNT.test(value.text) ||
        LIST_NUMBER.test(label.text) ||
        isField ||
        (label.text.endsWith(':') && countWords(label) <= MAX_CELL_WORD_COUNT)
    );
}

/** Appends each price, time or field value to the text on its left, and each item of a list to its number. */
export function attachValues(rows: Row[]): Row[] {
    const pairs = rows.flatMap(value => {
        const label = findLeftNeighbor(value, rows);
        return label ? [{ label, value }] : [];
    });
    const evidentPairs = pairs.filter(({ label, value }) => isValueOf(label, value));
    // "Zondag gesloten" is a pair because "Zaterdag 9.00 - 17.00" above it is.
    const tablePairs = pairs.filter(
        pair =>
            evidentPairs.includes(pair) ||
            (Math.max(countWords(pair.label), countWords(pair.value)) <= MAX_CELL_WORD_COUNT &&
                evidentPairs.some(({ label, value }) => isStacked(label, pair.label) && isStacked(value, pair.value))),
    );

    const appendValues = (row: Row): Row =>
        tablePairs
            .filter(({ label }) => label === row)
            .map(({ value }) => appendValues(value))
            .reduce(
                (joined, value) => ({
                    ...joined,
                    right: value.right,
                    text: `${joined.text} ${value.text}`,
                    lines: [...joined.lines, ...value.lines],
                    hasValue: value.hasValue || !LIST_NUMBER.test(row.text),
                }),
                row,
            );
    return rows.filter(row => tablePairs.every(({ value }) => value !== row)).map(appendValues);
}
