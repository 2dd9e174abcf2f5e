import { getOtherLanguage, type Language } from '~/modules/language';
import { foldText } from '~/utils/fold-text';
import type { ByLanguage, Frequencies, Link } from './build-types';
import { dedupeBy, sortByScore, sumBy } from './collections';
import { getWordClass } from './link-properties';

const MAX_SENSE_COUNT = 8;
/** After this many senses, one needs MIN_EVIDENCE. */
const UNCONDITIONAL_SENSE_COUNT = 2;
const MIN_EVIDENCE = 1.6;
/** A common word has many marginal senses, so each sense also needs this share of the best one's evidence, up to AMPLE_EVIDENCE. */
const MIN_EVIDENCE_SHARE = 0.3;
const AMPLE_EVIDENCE: ByLanguage<number> = { en: 3.4, nl: 2.9 };

const CORPUS_WEIGHT = 1.5;
/** Dutch entries list their senses by importance. English ones are in alphabetical order, so frequency has to decide more. */
const FREQUENCY_WEIGHTS: ByLanguage<number> = { en: 0.6, nl: 0.35 };
const MAX_LOG_FREQUENCY = 4.5;
const RARE_WORD_PENALTY = 0.5;
const CORE_SCORE = 1000;
const CORE_RANK_STEP = 50;

const REGISTER_PENALTIES = { informal: 1.5, vulgar: 50, archaic: 100 };

/** Combines the support of the dictionaries, the matches in the corpus, and how common the translation is. */
function scoreEvidence(link: Link, lang: Language, targetFrequencies: Frequencies): number {
    const target = getOtherLanguage(lang);
    const { lemma, links } = link.lexemes[target];
    // A frequent word is a rare translation when this is a marginal sense of it: "tante" for "woman".
    const senseShare = (link.matchCount + 1) / (sumBy(links, other => other.matchCount) + 1);
    const frequency = targetFrequencies.get(lemma.toLowerCase()) ?? 0;
    const logFrequency = Math.min(Math.log10(1 + senseShare ** 1.5 * frequency), MAX_LOG_FREQUENCY);
    const isRare = frequency === 0 && !lemma.includes(' ');
    return (
        link.weights[lang] +
        CORPUS_WEIGHT * Math.log2(1 + link.matchCount) +
        FREQUENCY_WEIGHTS[lang] * logFrequency -
        (isRare ? RARE_WORD_PENALTY : 0)
    );
}

function scoreSense(link: Link, lang: Language, evidence: number): number {
    const coreRank = link.coreRanks?.[lang];
    const coreScore = coreRank === undefined ? 0 : CORE_SCORE - CORE_RANK_STEP * coreRank;
    return coreScore + evidence - (link.register ? REGISTER_PENALTIES[link.register] : 0);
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

/** A numeral also merges with its use as a noun: "negen" and "de negen". */
function getDuplicateKey(link: Link, links: Link[], target: Language): string {
    const isNumeral = links.some(other => other.partOfSpeech === 'numeral' && other.lemmas[target] === link.lemmas[target]);
    return `${isNumeral ? 'numeral' : getWordClass(link)} ${getVariantKey(link.lemmas[target], target)}`;
}

/** Returns the senses of a headword in `lang`: the most common first, without duplicates, and archaic ones last. */
export function rankSenses(links: Link[], lang: Language, targetFrequencies: Frequencies): Link[] {
    const listedLinks = links.filter(link => link.weights[lang] > 0);
    if (listedLinks.length === 1) {
        return listedLinks;
    }
    const candidates = listedLinks.map(link => ({ link, evidence: scoreEvidence(link, lang, targetFrequencies) }));
    const relativeMinimum = Math.min(MIN_EVIDENCE_SHARE * Math.max(...candidates.map(({ evidence }) => evidence)), AMPLE_EVIDENCE[lang]);
    const rankedCandidates = sortByScore(candidates, ({ link, evidence }) => scoreSense(link, lang, evidence));
    return dedupeBy(rankedCandidates, ({ link }) => getDuplicateKey(link, listedLinks, getOtherLanguage(lang)))
        .filter(
            ({ link, evidence }, index) =>
                index === 0 ||
                link.coreRanks ||
                (evidence >= relativeMinimum && (evidence >= MIN_EVIDENCE || index < UNCONDITIONAL_SENSE_COUNT)),
        )
        .slice(0, MAX_SENSE_COUNT)
        .map(({ link }) => link);
}
