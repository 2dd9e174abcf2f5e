import { foldText } from '~/utils/fold-text';

/** A text may have one word reworded for each this many words, up to MAX_REWORDED_WORD_COUNT, and still be the same text. */
const WORDS_PER_REWORDED_WORD = 15;
const MAX_REWORDED_WORD_COUNT = 6;
/** Up to this length, changing one letter often gives another word: house, horse, mouse. */
const MAX_SHORT_WORD_LENGTH = 5;
const MAX_REORDERED_LETTER_COUNT = 3;
const MAX_RETYPED_ENDING_LENGTH = 2;

/**
 * - `revision`: the same text, continued or corrected.
 * - `erasure`: what remains of the text after a part was deleted.
 * - `replacement`: a different text.
 */
export type EditKind = 'revision' | 'erasure' | 'replacement';

/** Returns the parts of two sequences that lie between their common prefix and their common suffix. */
function findDifference<Sequence extends string | string[]>(
    previous: Sequence,
    current: Sequence,
): { start: number; removed: Sequence; inserted: Sequence } {
    const maxCommonLength = Math.min(previous.length, current.length);
    let start = 0;
    while (start < maxCommonLength && previous[start] === current[start]) {
        start++;
    }
    let suffixLength = 0;
    while (start + suffixLength < maxCommonLength && previous.at(-1 - suffixLength) === current.at(-1 - suffixLength)) {
        suffixLength++;
    }
    return {
        start,
        removed: previous.slice(start, previous.length - suffixLength) as Sequence,
        inserted: current.slice(start, current.length - suffixLength) as Sequence,
    };
}

function splitIntoWords(text: string): string[] {
    return (
        foldText(text)
            .replace(/['’]/g, '')
            .match(/[\p{L}\p{N}]+/gu) ?? []
    );
}

/** Returns whether `current` continues `previous` or corrects a typing error in it. A changed number is never a correction. */
function isSameWord(previous: string, current: string): boolean {
    if (current.startsWith(previous)) {
        return true;
    }
    if (previous.length === 1 || /\d/.test(previous)) {
        return false;
    }
    const { removed, inserted } = findDifference(previous, current);
    return (removed.length <= 1 && inserted.length <= 1) || hasReorderedLetters(previous, current);
}

/** Also true while the letters are still being typed again: "statoin" to "stati". */
function hasReorderedLetters(previous: string, current: string): boolean {
    const { removed, inserted } = findDifference(previous, current);
    const retypedLetters = [...inserted.slice(0, removed.length)];
    return (
        removed.length <= MAX_REORDERED_LETTER_COUNT &&
        retypedLetters.length > 0 &&
        retypedLetters.every(letter => removed.includes(letter))
    );
}

/** Returns whether the last letters of an unfinished word were deleted before the typing went on: "stst" to "station". */
function hasRetypedEnding(previousText: string, currentText: string): boolean {
    const lastWord = /\s(\p{Ll}+)$/u.exec(previousText)?.[1] ?? '';
    const deletedLength = previousText.length - findDifference(previousText, currentText).start;
    const maxDeletedLength = lastWord.length > MAX_RETYPED_ENDING_LENGTH + 1 ? MAX_RETYPED_ENDING_LENGTH : 1;
    return lastWord !== '' && deletedLength <= maxDeletedLength;
}

function isRevisedWord(previous: string, [current, ...followingWords]: string[]): boolean {
    if (followingWords.length > 0) {
        return isSameWord(previous, current) || (previous.length > 1 && current.startsWith(previous.slice(0, -1)));
    }
    const isSubstitution = previous.length === current.length && previous !== current && !hasReorderedLetters(previous, current);
    return isSameWord(previous, current) && !(isSubstitution && previous.length <= MAX_SHORT_WORD_LENGTH);
}

function isRevisedPhrase(previousWords: string[], currentWords: string[]): boolean {
    const { removed, inserted } = findDifference(previousWords, currentWords);
    const isEmbeddedInOtherText = previousWords.length * 2 < currentWords.length && !isSameWord(previousWords[0], currentWords[0]);
    const isRewording = removed.length <= Math.min(previousWords.length / WORDS_PER_REWORDED_WORD, MAX_REWORDED_WORD_COUNT);
    const isRespacing = inserted.join('').startsWith(removed.join(''));
    const isCorrection = removed.every(removedWord => inserted.some(insertedWord => isSameWord(removedWord, insertedWord)));
    return !isEmbeddedInOtherText && (isRewording || isRespacing || isCorrection);
}

/** Returns whether `currentWords` is the start of `previousWords` with corrections: the user deleted back to an error and is retyping. */
function isCorrectedPrefix(previousWords: string[], currentWords: string[]): boolean {
    return (
        currentWords.length > 1 &&
        currentWords.length <= previousWords.length &&
        currentWords.every((word, index) => previousWords[index].startsWith(word) || isSameWord(previousWords[index], word))
    );
}

/** Returns whether one input event replaced the text, as typing or pasting does after Select All. Autocorrect changes one word. */
export function isOverwrite(previousText: string, currentText: string): boolean {
    const { removed, inserted } = findDifference(previousText, currentText);
    const isTypedOver = removed.length > 1 && currentText.length === 1;
    const isPastedOver = removed !== '' && inserted.length * 2 > currentText.length && splitIntoWords(inserted).length > 1;
    return isTypedOver || isPastedOver;
}

/** Compares two states of the source box. A doubtful case is a `replacement`, which costs a history item and loses none. */
export function classifyEdit(previousText: string, currentText: string): EditKind {
    if (currentText.startsWith(previousText)) {
        return 'revision';
    }
    const { start, removed, inserted } = findDifference(previousText, currentText);
    if (inserted === '') {
        // Erasing starts at the end of a word, so one character deleted before a letter is a correction.
        const isCorrection = removed.length === 1 && start > 0 && /\p{L}/u.test(currentText.charAt(start));
        return isCorrection ? 'revision' : 'erasure';
    }

    const previousWords = splitIntoWords(previousText);
    const currentWords = splitIntoWords(currentText);
    if (previousWords.length === 0 || currentWords.length === 0) {
        return 'replacement';
    }
    if (previousWords.length === 1) {
        return isRevisedWord(previousWords[0], currentWords) ? 'revision' : 'replacement';
    }
    if (isRevisedPhrase(previousWords, currentWords) || hasRetypedEnding(previousText, currentText)) {
        return 'revision';
    }
    return isCorrectedPrefix(previousWords, currentWords) ? 'erasure' : 'replacement';
}
