import { getOtherLanguage, type Language } from '~/modules/language';
import type { SentenceRow } from '~/modules/lexicon/lexicon-format';
import { getSentenceKey } from '~/modules/lexicon/lookup-keys';
import type { ScoredPair } from './analyze-corpus';
import type { SentencePair } from './build-types';
import { groupBy, sortByScore } from './collections';

/** Dutch translations differ in their form of address, so several are kept. */
const MAX_TRANSLATION_COUNTS: Record<Language, number> = { en: 1, nl: 4 };
/** One sentence without quotation marks, whose final punctuation the lookup can replace with the user's. */
const PLAIN_SENTENCE = /^[^"“”„.!?]*[\p{L}\d][.!?]?$/u;

function getKey(sentence: string): string {
    return getSentenceKey(sentence, sentence.endsWith('?'));
}

/** Returns a row for each sentence in `lang`. A core phrase replaces the corpus's translations, and also matches without its commas. */
export function buildSentenceRows(corePhrases: SentencePair[], corpusPairs: ScoredPair[], lang: Language): SentenceRow[] {
    const target = getOtherLanguage(lang);
    const plainPairs = corpusPairs.filter(pair => PLAIN_SENTENCE.test(pair.en) && PLAIN_SENTENCE.test(pair.nl) && pair[lang].includes(' '));
    const pairsByKey = new Map<string, SentencePair[]>([
        ...groupBy(
            sortByScore(plainPairs, pair => pair.scores[target]),
            pair => getKey(pair[lang]),
        ),
        ...groupBy(corePhrases, pair => getKey(pair[lang].replaceAll(',', ''))),
        ...groupBy(corePhrases, pair => getKey(pair[lang])),
    ]);
    return Array.from(pairsByKey, ([key, pairs]) => {
        const translations = new Set(pairs.map(pair => pair[target].replace(/[.!?]$/, '')));
        return [key, ...[...translations].slice(0, MAX_TRANSLATION_COUNTS[target])];
    });
}
