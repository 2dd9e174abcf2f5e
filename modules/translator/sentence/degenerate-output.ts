/** On news text, a translation has 0.63 to 2.1 times the characters of its source. */
const MIN_LENGTH_RATIO = 0.5;
const MAX_LENGTH_RATIO = 2;
/** Characters by which a length may miss those ratios, since short texts vary more. */
const SHORTFALL_TOLERANCE = 6;
const EXCESS_TOLERANCE = 24;

const MAX_LOOP_PERIOD = 5;
const MIN_LOOP_REPETITIONS = 3;
const MAX_WORD_LENGTH = 30;
const REPEATED_SYLLABLE = /(\D{1,4})\1{5}/;

/** Returns how often a phrase of up to MAX_LOOP_PERIOD words occurs in a row in `words`. */
function countRepetitions(words: string[]): number {
    let repetitions = 1;
    for (let period = 1; period <= MAX_LOOP_PERIOD; period++) {
        let runLength = 0;
        for (let index = period; index < words.length; index++) {
            runLength = words[index] === words[index - period] ? runLength + 1 : 0;
            repetitions = Math.max(repetitions, 1 + Math.floor(runLength / period));
        }
    }
    return repetitions;
}

function splitIntoWords(text: string): string[] {
    return text.toLowerCase().match(/[^ ,.!?]+/g) ?? [];
}

function hasLoop(sourceText: string, output: string): boolean {
    const words = splitIntoWords(output);
    const repeatsPhrase = countRepetitions(words) >= MIN_LOOP_REPETITIONS && countRepetitions(splitIntoWords(sourceText)) === 1;
    const repeatsSyllable = words.some(word => word.length > MAX_WORD_LENGTH && REPEATED_SYLLABLE.test(word));
    return repeatsPhrase || (repeatsSyllable && !REPEATED_SYLLABLE.test(sourceText));
}

/** Returns whether `output` is empty, loops, or is far too short or long to be a translation of `sourceText`. */
export function isDegenerateOutput(sourceText: string, output: string): boolean {
    return (
        !/[\p{L}\d]/u.test(output) ||
        output.length < sourceText.length * MIN_LENGTH_RATIO - SHORTFALL_TOLERANCE ||
        output.length > sourceText.length * MAX_LENGTH_RATIO + EXCESS_TOLERANCE ||
        hasLoop(sourceText, output)
    );
}
