import type { ByLanguage, WordPair } from './build-types';
import { groupBy, sumBy } from './collections';

/** What each further mention within one source adds, relative to its own weight. */
const REPETITION_FACTOR = 0.2;

function getPairKey({ lemmas, partOfSpeech }: WordPair): string {
    return `${lemmas.en}\t${lemmas.nl}\t${partOfSpeech}`.toLowerCase();
}

function combineWeights(pairs: WordPair[], combine: (weights: number[]) => number): ByLanguage<number> {
    return { en: combine(pairs.map(pair => pair.weights.en)), nl: combine(pairs.map(pair => pair.weights.nl)) };
}

function mergeGroups(pairs: WordPair[], mergeGroup: (group: WordPair[]) => WordPair): WordPair[] {
    return Array.from(groupBy(pairs, getPairKey).values(), group => (group.length === 1 ? group[0] : mergeGroup(group)));
}

/** A pair that a source lists both as current and as archaic is current. */
function mergeWithinSource(mentions: WordPair[]): WordPair {
    const currentMentions = mentions.filter(pair => !pair.register);
    const pairs = currentMentions.length > 0 ? currentMentions : mentions;
    return {
        ...pairs[0],
        article: pairs.find(pair => pair.article)?.article,
        weights: combineWeights(
            pairs,
            weights => (1 - REPETITION_FACTOR) * Math.max(...weights) + REPETITION_FACTOR * sumBy(weights, Number),
        ),
    };
}

function mergeAcrossSources(pairs: WordPair[]): WordPair {
    const [first] = pairs;
    const weights = combineWeights(pairs, values => sumBy(values, Number));
    if (first.coreRanks) {
        return { ...first, weights: { ...weights, nl: first.weights.nl && weights.nl } };
    }
    return { ...first, weights, article: pairs.find(pair => pair.article)?.article };
}

/** Returns one pair for each two lemmas and part of speech. Where `sources` disagree on spelling or labels, the earlier one counts. */
export function mergePairs(sources: WordPair[][]): WordPair[] {
    return mergeGroups(
        sources.flatMap(pairs => mergeGroups(pairs, mergeWithinSource)),
        mergeAcrossSources,
    );
}
