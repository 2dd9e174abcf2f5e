import type { Language } from '~/modules/language';
import type { Link } from './build-types';
import { sumBy } from './collections';
import { isCoreLexeme, isRenaming } from './link-properties';
import type { WeightedReading } from './weigh-readings';

/** The share of a spelling's uses in which it must be the headword, and not a form of another word. */
const MIN_HEADWORD_SHARE = { core: 0.6, downloaded: 0.9 };
const MIN_OCCURRENCE_COUNT = 3;
const MIN_MATCH_RATIO = 0.7;
/** The weight of a pair that both Wiktionary extracts list first. */
const CONFIRMED_WEIGHT = 4;

/** Whether the spelling is another word in another letter case: "may" and "May", "turkey" and "Turkey". */
function hasCaseHomograph(firstSense: Link, readings: WeightedReading[], lang: Language): boolean {
    return readings.some(
        ({ lexeme, inflection, share }) =>
            inflection === 'base' &&
            lexeme.lemma !== firstSense.lemmas[lang] &&
            (isCoreLexeme(lexeme) || share > 1 - MIN_HEADWORD_SHARE.downloaded),
    );
}

/**
 * Returns whether the first of a headword's ranked senses is its translation without context.
 * `occurrenceCount` is the number of corpus sentences that have the headword's spelling.
 */
export function hasClearSense([first, ...others]: Link[], readings: WeightedReading[], lang: Language, occurrenceCount: number): boolean {
    const isCore = first.coreRanks?.[lang] !== undefined;
    const headwordShare = sumBy(readings, reading => (reading.inflection === 'base' ? reading.share : 0));
    if (
        headwordShare < MIN_HEADWORD_SHARE[isCore ? 'core' : 'downloaded'] ||
        first.register ||
        isRenaming(first) ||
        hasCaseHomograph(first, readings, lang)
    ) {
        return false;
    }
    if (isCore) {
        return true;
    }
    if (occurrenceCount >= MIN_OCCURRENCE_COUNT) {
        const useCount = Math.max(occurrenceCount, first.matchCount + sumBy(others, link => link.matchCount));
        return first.matchCount >= MIN_MATCH_RATIO * useCount;
    }
    return first.weights[lang] >= CONFIRMED_WEIGHT && others.length === 0;
}
