import { getOtherLanguage, type Language } from '~/modules/language';
import type { SentenceRow } from '~/modules/lexicon/lexicon-format';
import { getSentenceKey } from '~/modules/lexicon/lookup-keys';
import type { AlignedPair } from './analyze-corpus';
import type { SentencePair } from './build-types';
import { groupBy, sortByScore, sumBy } from './collections';
import { getTranslationShare } from './link-properties';

/** Dutch translations differ in their form of address, so several are kept. */
const MAX_TRANSLATION_COUNTS: Record<Language, number> = { en: 1, nl: 4 };
/** Nobody types a longer sentence exactly as the corpus has it. */
const MAX_SENTENCE_LENGTH = 50;
/** One sentence without quotation marks, whose outer punctuation the lookup can replace with the user's. */
const PLAIN_SENTENCE = /^[\p{L}\d][^"“”„.!?]*[\p{L}\d][.!?]?$/u;

const PLURAL_ADDRESS = /\b(?:you (?:all|both|guys|two)|(?:all|both) of you|yourselves)\b/i;
const REGIONAL_DUTCH =
    /\b(?:dikwijls|goesting|kuisen|gekuist|ambetant|plezant|gsm|frigo|schoonbroer|nonkel|verwittigen|namiddag|voormiddag|seffens|Tom zijn \w+)\b/i;
const MIN_TRANSLATION_SHARE = 0.02;

function getKey(sentence: string): string {
    return getSentenceKey(sentence, sentence.endsWith('?'));
}

/** Without a stored pair the model translates, so a doubtful pair is better left out. */
function isUsualTranslation(pair: AlignedPair, lang: Language): boolean {
    const hasUnexpectedPlural = /\bjullie\b/i.test(pair.nl) && !PLURAL_ADDRESS.test(pair.en);
    return (
        PLAIN_SENTENCE.test(pair.en) &&
        PLAIN_SENTENCE.test(pair.nl) &&
        pair[lang].includes(' ') &&
        pair[lang].length <= MAX_SENTENCE_LENGTH &&
        !(lang === 'en' && (hasUnexpectedPlural || REGIONAL_DUTCH.test(pair.nl))) &&
        pair.links.every(link => getTranslationShare(link, lang) >= MIN_TRANSLATION_SHARE)
    );
}

/** The best of several translations is literal, and has the usual translation of each word. Like the model, it says "je". */
function scoreTranslation({ nl, links, coverage }: AlignedPair, lang: Language): number {
    const formalPenalty = lang === 'en' && /\buw?\b/i.test(nl) ? 0.5 : 0;
    return coverage + sumBy(links, link => getTranslationShare(link, lang)) / (links.length + 1) - formalPenalty;
}

/** Returns a row for each sentence in `lang`. A core phrase replaces the corpus's translations, and also matches without its commas. */
export function buildSentenceRows(corePhrases: SentencePair[], corpusPairs: AlignedPair[], lang: Language): SentenceRow[] {
    const target = getOtherLanguage(lang);
    const rankedPairs = sortByScore(
        corpusPairs.filter(pair => isUsualTranslation(pair, lang)),
        pair => scoreTranslation(pair, lang),
    );
    const pairsByKey = new Map<string, SentencePair[]>([
        ...groupBy(rankedPairs, pair => getKey(pair[lang])),
        ...groupBy(corePhrases, pair => getKey(pair[lang].replaceAll(',', ''))),
        ...groupBy(corePhrases, pair => getKey(pair[lang])),
    ]);
    return Array.from(pairsByKey, ([key, pairs]) => {
        const translations = new Set(pairs.map(pair => pair[target].replace(/[.!?]$/, '')));
        return [key, ...[...translations].slice(0, MAX_TRANSLATION_COUNTS[target])];
    });
}
