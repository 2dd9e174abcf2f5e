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

/** Estimates how common each lexeme is from its matches in the corpus and from the spellings that it shares with no other lexeme. */
export function estimateLexemeFrequencies(index: ReadingIndex, frequencies: Frequencies): Map<Lexeme, number> {
    const estimates = new Map<Lexeme, number>();
    for (const [spelling, readings] of index) {
        const exclusiveFrequency = readings.length === 1 ? (frequencies.get(spelling) ?? 0) : 0;
        for (const { lexeme, matchCount } of readings) {
            const estimate = estimates.get(lexeme) ?? (lexeme.links.some(link => link.coreRanks) ? CORE_FREQUENCY : BASE_FREQUENCY);
            estimates.set(lexeme, estimate + exclusiveFrequency + FREQUENCY_PER_MATCH * matchCount);
        }
    }
    return estimates;
}

/** Returns the readings of one spelling, the most probable first. */
export function weighReadings(readings: Reading[], lexemeFrequencies: Map<Lexeme, number>): WeightedReading[] {
    const getPrior = ({ lexeme, inflection }: Reading): number =>
        (lexemeFrequencies.get(lexeme) ?? BASE_FREQUENCY) *
        (inflection === 'base' ? 1 : INFLECTED_FORM_SHARE) *
        (lexeme.links.every(link => link.register === 'archaic' || link.partOfSpeech === 'name') ? MARKED_LEXEME_SHARE : 1);
    const totalPrior = sumBy(readings, getPrior);
    const totalCount = sumBy(readings, reading => reading.matchCount) + PRIOR_MATCH_COUNT;
    return sortByScore(
        readings.map(reading => ({
            ...reading,
            share: (reading.matchCount + (PRIOR_MATCH_COUNT * getPrior(reading)) / totalPrior) / totalCount,
        })),
        reading => reading.share,
    );
}
