/** On news text, a translation has 0.63 to 2.1 times the characters of its source. */
const MIN_LENGTH_RATIO = 0.5;
const MAX_LENGTH_RATIO = 2;
/** Short texts vary more: "Als het u niet uitmaakt" is "If you like". */
const LENGTH_TOLERANCE = 24;

/** A word or phrase three times in a row, or a few characters eight times. */
const LOOP = /(?:^| )(\S+(?: \S+){0,4}?)(?:[,.!?]? \1(?![^\s,.!?])){2}|([^\d\s]{1,3})\2{7}/i;
const REPETITION = /(?:^| )(\S+(?: \S+){0,4}?)[,.!?]? \1(?![^\s,.!?])|(\S{1,3})\2{3}/i;

/** Returns whether `output` is empty, loops, or is far too short or long to be a translation of `sourceText`. */
export function isDegenerateOutput(sourceText: string, output: string): boolean {
    return (
        !/[\p{L}\d]/u.test(output) ||
        output.length < (sourceText.length - LENGTH_TOLERANCE / 2) * MIN_LENGTH_RATIO ||
        output.length > sourceText.length * MAX_LENGTH_RATIO + LENGTH_TOLERANCE ||
        (LOOP.test(output) && !REPETITION.test(sourceText))
    );
}
