import { getOtherLanguage, type Language } from '~/modules/language';
import { findWords } from '~/modules/lexicon/lookup-keys';
import type { Alignment } from './align-sentence';
import type { SentencePair } from './build-types';
import { isRenaming } from './link-properties';

/** Southern "gij" and its forms. Such sentences also use "u" as an informal object. */
const REGIONAL_ADDRESS = /\b(?:ge|gij|zijt)\b/i;
/** "one" and "een" are left out, because they are mostly not numbers. */
const NUMBER_WORDS: Record<Language, RegExp> = {
    en: /^(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty.*)$/i,
    nl: /^(?:twee|drie|vier|vijf|zes|zeven|acht|negen|elf|twaalf|\w*tien|.*(?:twin|der|veer|vijf|zes|zeven|tach|negen)tig)$/i,
};

function listNumbers(sentence: string): string {
    return (sentence.match(/\d+/g) ?? []).sort().join();
}

/** Returns whether a name or a spelled number has no counterpart, as when "Mary" became "Maria" or "ten miles" "zestien kilometer". */
function hasChangedWord(pair: SentencePair, { spans, matches }: Alignment, lang: Language): boolean {
    const otherSentence = pair[getOtherLanguage(lang)];
    const startsWithName = spans[lang].every(span => span.wordIndexes[0] > 0 || span.reading.lexeme.partOfSpeech === 'name');
    return findWords(pair[lang]).some(({ text }, index) => {
        const isMissingName =
            (index > 0 || startsWithName) && /^[A-Z][a-z]/.test(text) && !otherSentence.includes(text.replace(/'?s$/, ''));
        return (isMissingName || NUMBER_WORDS[lang].test(text)) && !matches.some(match => match.spans[lang].wordIndexes.includes(index));
    });
}

/** Returns whether each sentence can stand for the other: the same sentence type, numbers and names, in standard Dutch. */
export function isFaithfulPair(pair: SentencePair, alignment: Alignment): boolean {
    return (
        pair.en.includes('?') === pair.nl.includes('?') &&
        listNumbers(pair.en) === listNumbers(pair.nl) &&
        !REGIONAL_ADDRESS.test(pair.nl) &&
        !alignment.matches.some(match => isRenaming(match.link)) &&
        !hasChangedWord(pair, alignment, 'en') &&
        !hasChangedWord(pair, alignment, 'nl')
    );
}
