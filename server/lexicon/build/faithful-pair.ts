import type { Language } from '~/modules/language';
import { findWords } from '~/modules/lexicon/lookup-keys';
import type { Alignment } from './align-sentence';
import type { SentencePair } from './build-types';

/** Southern "gij" and its forms. Such sentences also use "u" as an informal object. */
const REGIONAL_ADDRESS = /\b(?:ge|gij|zijt)\b/i;

function listNumbers(sentence: string): string {
    return (sentence.match(/\d+/g) ?? []).sort().join();
}

/** Returns whether a capitalized word inside the sentence has no counterpart, as when "Mary" became "Maria". */
function hasUnmatchedName(pair: SentencePair, { matches }: Alignment, lang: Language): boolean {
    const otherSentence = pair[lang === 'en' ? 'nl' : 'en'];
    return findWords(pair[lang]).some(
        ({ text }, index) =>
            (index > 0 || /^(?:Mary|John)/.test(text)) &&
            /^[A-Z][a-z]/.test(text) &&
            !otherSentence.includes(text.replace(/'?s$/, '')) &&
            !matches.some(match => match.spans[lang].wordIndexes.includes(index)),
    );
}

/** Returns whether each sentence can stand for the other: the same sentence type, numbers and names, in standard Dutch. */
export function isFaithfulPair(pair: SentencePair, alignment: Alignment): boolean {
    return (
        pair.en.includes('?') === pair.nl.includes('?') &&
        listNumbers(pair.en) === listNumbers(pair.nl) &&
        !REGIONAL_ADDRESS.test(pair.nl) &&
        !hasUnmatchedName(pair, alignment, 'en') &&
        !hasUnmatchedName(pair, alignment, 'nl')
    );
}
