import { getOtherLanguage, type Language } from '~/modules/language';
import { foldText } from '~/utils/fold-text';
import type { Frequencies, Link } from './build-types';
import { dedupeBy, sortByScore } from './collections';

const MAX_SENSE_COUNT = 10;
/** After this many senses, one needs MIN_FURTHER_SENSE_SCORE. */
const UNCONDITIONAL_SENSE_COUNT = 2;
const MIN_FURTHER_SENSE_SCORE = 1.6;
const CORE_SCORE = 1000;
const CORE_RANK_STEP = 50;
const REGISTER_PENALTIES = { informal: 1.5, vulgar: 50, archaic: 100 };

/** Combines the support of the dictionaries, the matches in the corpus, and how common the translation is. */
function scoreEvidence(link: Link, lang: Language, targetFrequencies: Frequencies): number {
    const translation = link.lemmas[getOtherLanguage(lang)].toLowerCase();
    const logFrequency = Math.min(Math.log10(targetFrequencies.get(translation) ?? 1), 4.5);
    // Dutch entries list their senses by importance. English ones are in alphabetical order, so frequency has to decide more.
    return link.weights[lang] + 1.5 * Math.log2(1 + link.matchCount) + (lang === 'en' ? 0.45 : 0.25) * logFrequency;
}

function scoreSense(link: Link, lang: Language, targetFrequencies: Frequencies): number {
    const coreRank = link.coreRanks?.[lang];
    const coreScore = coreRank === undefined ? 0 : CORE_SCORE - CORE_RANK_STEP * coreRank;
    return coreScore + scoreEvidence(link, lang, targetFrequencies) - (link.register ? REGISTER_PENALTIES[link.register] : 0);
}

/** Is equal for spellings of one word: "colour" and "color", "e-mail" and "email". */
function getVariantKey(translation: string, lang: Language): string {
    const letters = foldText(translation).replace(/[ '-]/g, '');
    if (lang === 'nl') {
        return letters.replaceAll('c', 'k');
    }
    return letters
        .replace(/(?<=..)our/, 'or')
        .replace(/(?<=..[iy])s(?=e|ation|ing)/, 'z')
        .replace(/(?<=[bt])re$/, 'er')
        .replace(/ence$/, 'ense')
        .replace(/ll/, 'l');
}

/** Nouns and verbs have their own grammar. The sources disagree about the other parts of speech, so those merge. */
function getDuplicateKey(link: Link, target: Language): string {
    const wordClass = link.partOfSpeech === 'noun' || link.partOfSpeech === 'verb' ? link.partOfSpeech : 'other';
    return `${wordClass} ${getVariantKey(link.lemmas[target], target)}`;
}

/** Returns the senses of a headword in `lang`: the most common first, without duplicates, and archaic ones last. */
export function rankSenses(links: Link[], lang: Language, targetFrequencies: Frequencies): Link[] {
    const rankedLinks = sortByScore(
        links.filter(link => link.weights[lang] > 0),
        link => scoreSense(link, lang, targetFrequencies),
    );
    return dedupeBy(rankedLinks, link => getDuplicateKey(link, getOtherLanguage(lang)))
        .filter(
            (link, index) =>
                index < UNCONDITIONAL_SENSE_COUNT ||
                link.coreRanks ||
                scoreEvidence(link, lang, targetFrequencies) >= MIN_FURTHER_SENSE_SCORE,
        )
        .slice(0, MAX_SENSE_COUNT);
}
