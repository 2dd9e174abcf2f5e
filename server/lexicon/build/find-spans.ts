import type { PartOfSpeech } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import { detectWordContext, type WordContext } from '~/modules/lexicon/word-context';
import type { Reading, ReadingIndex } from './build-types';

const MAX_PHRASE_WORD_COUNT = 4;
/** At the start of a question, these precede the subject and not a verb: "Can plants feel?" */
const OPENING_AUXILIARY = /^(?:can|could|will|would|should|must|might)$/;

/** A reading of some of a sentence's words. */
export interface Span {
    spelling: string;
    reading: Reading;
    wordIndexes: number[];
    /** 1 when the neighboring words confirm the reading, -1 when they contradict it, and otherwise 0. */
    contextFit: number;
}

/** Returns every reading of every word and phrase in a sentence of lower-case `words`. */
export type FindSpans = (words: string[]) => Span[];

/** Looks at a word's first reading only, which for a common word is one from the core. */
function hasPartOfSpeech(readings: Reading[], partOfSpeech: PartOfSpeech): boolean {
    return readings[0]?.lexeme.partOfSpeech === partOfSpeech;
}

function getContextFit({ lexeme }: Reading, wordCount: number, context: WordContext | undefined, nextReadings: Reading[] = []): number {
    const { lemma, partOfSpeech } = lexeme;
    // Before a determiner, the particle of a separable verb is a preposition: "let op de deur" is not "opletten".
    if (wordCount > 1 && !lemma.includes(' ') && hasPartOfSpeech(nextReadings, 'determiner')) {
        return -1;
    }
    if (!context || (partOfSpeech !== 'noun' && partOfSpeech !== 'adjective' && partOfSpeech !== 'verb')) {
        return 0;
    }
    if (context === 'nominal' && partOfSpeech === 'adjective') {
        return hasPartOfSpeech(nextReadings, 'noun') ? 1 : 0;
    }
    return (partOfSpeech === 'verb') === (context === 'verbal') ? 1 : -1;
}

/** Maps the first word of each phrase to the words that can follow it. */
function indexSecondWords(index: ReadingIndex): Map<string, Set<string>> {
    const secondWords = new Map<string, Set<string>>();
    for (const spelling of index.keys()) {
        if (spelling.includes(' ')) {
            const [first, second] = spelling.split(' ');
            secondWords.set(first, (secondWords.get(first) ?? new Set<string>()).add(second));
        }
    }
    return secondWords;
}

/** Lists the word at `start`, the phrases that may start with it, and its pairs with a later word: "bel me op", "pick it up". */
function listCandidates(words: string[], start: number, secondWords: Set<string> | undefined): number[][] {
    const candidates = [[start]];
    for (let end = start + 1; secondWords && end < words.length; end++) {
        if (end - start < MAX_PHRASE_WORD_COUNT && secondWords.has(words[start + 1])) {
            candidates.push(words.slice(start, end + 1).map((_, offset) => start + offset));
        }
        if (end > start + 1 && secondWords.has(words[end])) {
            candidates.push([start, end]);
        }
    }
    return candidates;
}

export function createSpanFinder(index: ReadingIndex, lang: Language): FindSpans {
    const secondWords = indexSecondWords(index);
    return words => {
        const spans: Span[] = [];
        const wordReadings = words.map(word => index.get(word));
        for (let start = 0; start < words.length; start++) {
            const context = start > (OPENING_AUXILIARY.test(words[0]) ? 1 : 0) ? detectWordContext(words[start - 1], lang) : undefined;
            for (const wordIndexes of listCandidates(words, start, secondWords.get(words[start]))) {
                const isPhrase = wordIndexes.length > 1;
                const spelling = isPhrase ? wordIndexes.map(wordIndex => words[wordIndex]).join(' ') : words[start];
                const isSeparated = isPhrase && wordIndexes[1] > start + 1;
                const nextReadings = wordReadings[wordIndexes[wordIndexes.length - 1] + 1];
                for (const reading of (isPhrase ? index.get(spelling) : wordReadings[start]) ?? []) {
                    if (!isSeparated || reading.lexeme.partOfSpeech === 'verb') {
                        spans.push({
                            spelling,
                            reading,
                            wordIndexes,
                            contextFit: getContextFit(reading, wordIndexes.length, context, nextReadings),
                        });
                    }
                }
            }
        }
        return spans;
    };
}
