import { getOtherLanguage, type Language } from '~/modules/language';
import { COMMON_WORDS, SHARED_WORDS } from './common-words';

/** Letter sequences that are typical of one language and rare in the other. */
const TYPICAL_SPELLING: Record<Language, RegExp> = {
    en: /^(?:th|wh|sh|y[aeo])|(?:[^o]y|tions?|ght|ould|ous|ness|[^eio]ed|ck|ll|ss|th|sh|[ao]w|[^e]ve|ce|ure|[bpt]le|ic|[^ast]al)$|ea[dkrstv]|oa[dt]/g,
    nl: /ij|aa|uu|ieu|ouw|oe[dfgiklnpr]|cht|ui[kmpz]|^(?:sch[aeiru]|z[aeiouw]|v[lr]|k[lorw]|ui|ge[bdghklmsvwz]|ver[bghklnpvwz])|(?:heid|ische?|jes?|tie|ige?|[bgjlnz]en|eren|[kn]ken|nden|eerd|uis)$/g,
};

/** Enough for a verdict, and it bounds the time per keystroke. */
const SAMPLE_LENGTH = 600;
const COMMON_WORD_SCORE = 2;
const MIN_SCORE = 2;
/** The detected language must score this many times as much as the other. */
const MIN_SCORE_RATIO = 3;

const ADDRESS = /[@/]|\.\p{L}{2}/u;
const WORD = /\p{L}+(?:'\p{L}+)?/u;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}/u;

/** Returns the lower-cased words of `text`, without web addresses and without names, which belong to no language. */
function findEvidenceWords(text: string): string[] {
    const tokens =
        text
            .slice(0, SAMPLE_LENGTH)
            .replace(/’/g, "'")
            .match(/\S+\s*/g) ?? [];
    return tokens.flatMap((token, index) => {
        const word = WORD.exec(token)?.[0];
        const startsSentence = index === 0 || /[.!?:\n]\s*$/.test(tokens[index - 1]);
        const isSurnameParticle =
            /^(?:van|de|der|den)\s/i.test(token) && index > 0 && /^(?:\p{Lu}\p{Ll}|de[rn]? )/u.test(tokens[index + 1] ?? '');
        const isName = isSurnameParticle || (!startsSentence && CAPITALIZED_WORD.test(word ?? ''));
        return word === undefined || isName || ADDRESS.test(token) ? [] : [word.toLowerCase()];
    });
}

function scoreWord(word: string, language: Language): number {
    if (COMMON_WORDS[language].has(word)) {
        return COMMON_WORD_SCORE;
    }
    if (COMMON_WORDS[getOtherLanguage(language)].has(word)) {
        return 0;
    }
    return SHARED_WORDS[language].has(word) ? 1 : Math.min(word.match(TYPICAL_SPELLING[language])?.length ?? 0, COMMON_WORD_SCORE);
}

function scoreWords(words: string[], language: Language): number {
    return words.reduce((score, word) => score + scoreWord(word, language), 0);
}

/** Returns the language that `text` is clearly in, or undefined for mixed, ambiguous or too little text. */
export function detectLanguage(text: string): Language | undefined {
    const words = findEvidenceWords(text);
    const englishScore = scoreWords(words, 'en');
    const dutchScore = scoreWords(words, 'nl');
    const requiredScore = Math.max(MIN_SCORE, words.length / 3, Math.min(englishScore, dutchScore) * MIN_SCORE_RATIO);
    if (Math.max(englishScore, dutchScore) < requiredScore) {
        return undefined;
    }
    return englishScore > dutchScore ? 'en' : 'nl';
}
