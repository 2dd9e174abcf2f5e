import type { Language } from '~/modules/language';
import { createWordSet } from './word-set';

/** Frequent words that the other language lacks or hardly uses. Shared spellings ("is", "in", "we", "was", "want", "of") are left out. */
const COMMON_WORDS: Record<Language, ReadonlySet<string>> = {
    en: createWordSet(`
        the and to that it you your for with are were be have has this these those they them their there she his him what where when who
        why how which not no yes do does did don't doesn't didn't can can't could would should will won't i'm i'll i've i'd it's that's
        you're what's where's let's my our at on from by about but or if some any much many very please thank thanks hello goodbye good
        morning evening night today tomorrow yesterday here now need know think go going get see come take make give say said speak
        understand look one two three four five time day people house train ticket only also just than then because after before out up
        off other more first new nice right left closed welcome name love money much cheap buy pay eat bill keep until without`),
    nl: createWordSet(`
        de het een en van ik je jij jou jouw uw hij zij ze wij jullie hun mijn zijn haar ons onze niet geen ja nee dat dit deze er hier
        daar wat waar wanneer wie waarom hoe hoeveel welke op aan voor naar bij uit om te tot als maar ook nog wel dan toch naar omdat
        ben bent waren heb hebt heeft hebben wordt worden werd kan kun kunt kunnen wil wilt willen moet moeten mag zal zou zullen ga gaat
        gaan kom komt komen doen doet weet zie zien spreek spreekt graag alstublieft alsjeblieft dank bedankt dankjewel hallo hoi doei
        goed goede goedemorgen goedemiddag goedenavond ziens morgen vandaag gisteren vanavond nu altijd nooit veel erg twee drie vier vijf
        uur tijd dag jaar mensen huis trein fiets alleen lekker leuk mooi nieuwe verboden gesloten welkom rekening kost betalen eten zonder`),
};

/** Letter sequences that are typical of one language and rare in the other. */
const TYPICAL_SPELLING: Record<Language, RegExp> = {
    en: /^(?:th|wh|sh|kno|y[aeo])|(?:[^aeo]y|tions?|ght|ould|ous|ness|[^eo]ed|ck|ll|ss|th|sh|[ao]w|ve|ce|ure|ble)$|ea[dkrstv]|oa[dt]/,
    nl: /ij|aa|uu|ieu|ouw|oe[dfgiklnpr]|cht|^(?:sch[aeiru]|z[aeiouw]|vl|vr|kl|kr|ko|ui)|ui[kmpz]|(?:heid|isch|ische|tje|tjes|tie|ig|ige|[kzg]en|eren)$/,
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

function scoreWords(words: string[], language: Language): number {
    const scoreWord = (word: string): number =>
        COMMON_WORDS[language].has(word) ? COMMON_WORD_SCORE : Number(TYPICAL_SPELLING[language].test(word));
    return words.reduce((score, word) => score + scoreWord(word), 0);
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
