import type { Language } from '~/modules/language';
import type { Frequencies, Lexeme, Reading, ReadingIndex } from './build-types';
import { sortByScore, sumBy } from './collections';

/** The prior counts as much as this many matches in the corpus. */
const PRIOR_MATCH_COUNT = 2;
/** Scales a match in the corpus, and membership of the core, to the counts of the frequency list. */
const FREQUENCY_PER_MATCH = 500;
const CORE_FREQUENCY = 5000;
const BASE_FREQUENCY = 100;
const INFLECTED_FORM_SHARE = 0.25;
const MARKED_LEXEME_SHARE = 0.05;

export interface WeightedReading extends Reading {
    /** The probability that the spelling is used in this reading. */
    share: number;
}

function getInitialFrequency({ links }: Lexeme, lang: Language): number {
    const bestCoreRank = Math.min(...links.map(link => link.coreRanks?.[lang] ?? Infinity));
    return BASE_FREQUENCY + CORE_FREQUENCY / (1 + bestCoreRank);
}

/** Estimates how common each lexeme is from its matches in the corpus and from the spellings that it shares with no other lexeme. */
export function estimateLexemeFrequencies(index: ReadingIndex, lang: Language, frequencies: Frequencies): Map<Lexeme, number> {
    const estimates = new Map<Lexeme, number>();
    for (const [spelling, readings] of index) {
        const exclusiveFrequency = readings.length === 1 ? (frequencies.get(spelling) ?? 0) : 0;
        for (const { lexeme, matchCount } of readings) {
            const estimate = estimates.get(lexeme) ?? getInitialFrequency(lexeme, lang);
            estimates.set(lexeme, estimate + exclusiveFrequency + FREQUENCY_PER_MATCH * matchCount);
        }
    }
    return estimates;
}

function getPrior({ lexeme, inflection }: Reading, lexemeFrequencies: Map<Lexeme, number>): number {
    const isMarked = lexeme.partOfSpeech === 'name' || lexeme.links.every(link => link.register === 'archaic');
    return (
        (lexemeFrequencies.get(lexeme) ?? BASE_FREQUENCY) *
        (inflection === 'base' ? 1 : INFLECTED_FORM_SHARE) *
        (isMarked ? MARKED_LEXEME_SHARE : 1)
    );
}

/** Returns the readings of one spelling, the most probable first. */
export function weighReadings(readings: Reading[], lexemeFrequencies: Map<Lexeme, number>): WeightedReading[] {
    const priors = readings.map(reading => getPrior(reading, lexemeFrequencies));
    const totalPrior = sumBy(priors, Number);
    const totalCount = sumBy(readings, reading => reading.matchCount) + PRIOR_MATCH_COUNT;
    const weightedReadings = readings.map(({ lexeme, inflection, matchCount }, index) => {
        const share = (matchCount + (PRIOR_MATCH_COUNT * priors[index]) / totalPrior) / totalCount;
        return { lexeme, inflection, matchCount, share };
    });
    return sortByScore(weightedReadings, reading => reading.share);
}
