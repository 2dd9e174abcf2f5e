import { languageSchema } from '~/modules/language';
import { alignSentence, type Alignment, type WordMatch } from './align-sentence';
import type { ByLanguage, Frequencies, ReadingIndex, SentencePair } from './build-types';
import { dedupeBy, sortByScore, sumBy } from './collections';
import { isFaithfulPair } from './faithful-pair';

const MAX_EXAMPLE_CANDIDATE_COUNT = 6;
const IDEAL_EXAMPLE_WORD_COUNT = 6;
const MAX_EXAMPLE_WORD_COUNT = 14;
const UNPLEASANT_TOPIC = /\b(?:kill|murder|suicide|die[ds]?\b|dead|death|hate|stupid|idiot|ugly|fat\b|drunk|naked|sex|gun|shot\b)/i;

export interface ScoredPair extends SentencePair {
    /** How good each sentence is as the translation of the other: literal, and in common words. */
    scores: ByLanguage<number>;
}

export interface CorpusAnalysis {
    pairs: ScoredPair[];
    /** The number of sentences in which each known spelling occurs. */
    occurrences: ByLanguage<Map<string, number>>;
}

function scoreExample({ spans, fit, isAmbiguous }: WordMatch, { words, coverage }: Alignment, pair: SentencePair): number {
    const lemmaCount = [spans.en, spans.nl].filter(span => span.reading.inflection === 'base').length;
    return (
        3 * coverage +
        0.5 * lemmaCount +
        0.5 * Math.min(fit, 1) -
        0.3 * Math.abs(words.en.length - IDEAL_EXAMPLE_WORD_COUNT) -
        (isAmbiguous ? 2 : 0) -
        (UNPLEASANT_TOPIC.test(pair.en) ? 3 : 0) -
        (/\b(?:Tom|Mary)\b/.test(pair.en) ? 0.7 : 0)
    );
}

function addExample(match: WordMatch, alignment: Alignment, pair: SentencePair): void {
    const { link } = match;
    const score = scoreExample(match, alignment, pair);
    if (score > (link.examples[MAX_EXAMPLE_CANDIDATE_COUNT - 1]?.score ?? -Infinity)) {
        link.examples = sortByScore([...link.examples, { pair, score }], example => example.score).slice(0, MAX_EXAMPLE_CANDIDATE_COUNT);
    }
}

function scoreTranslation(words: string[], coverage: number, frequencies: Frequencies): number {
    const logFrequencies = words.map(word => Math.log10(frequencies.get(word.split("'")[0]) ?? 1));
    return 4 * coverage + 0.3 * Math.min(...logFrequencies) + (0.3 * sumBy(logFrequencies, Number)) / words.length;
}

/** Aligns `sentences`, and records in the links and readings of `indexes` how often each is matched and in which examples. */
export function analyzeCorpus(
    sentences: SentencePair[],
    indexes: ByLanguage<ReadingIndex>,
    frequencies: ByLanguage<Frequencies>,
    vulgarWords: ByLanguage<Set<string>>,
): CorpusAnalysis {
    const analysis: CorpusAnalysis = { pairs: [], occurrences: { en: new Map(), nl: new Map() } };
    for (const pair of sentences) {
        const alignment = alignSentence(pair, indexes);
        const { words, spans, matches, coverage } = alignment;
        const isFaithful = isFaithfulPair(pair, alignment);
        const isVulgar = languageSchema.options.some(lang => words[lang].some(word => vulgarWords[lang].has(word)));
        for (const match of matches) {
            match.link.matchCount++;
            match.spans.en.reading.matchCount++;
            match.spans.nl.reading.matchCount++;
            if (isFaithful && !isVulgar && match.fit >= 0 && words.en.length <= MAX_EXAMPLE_WORD_COUNT) {
                addExample(match, alignment, pair);
            }
        }
        for (const lang of languageSchema.options) {
            const counts = analysis.occurrences[lang];
            dedupeBy(spans[lang], span => span.spelling).forEach(({ spelling }) => counts.set(spelling, (counts.get(spelling) ?? 0) + 1));
        }
        if (isFaithful) {
            const scores = {
                en: scoreTranslation(words.en, coverage, frequencies.en),
                nl: scoreTranslation(words.nl, coverage, frequencies.nl),
            };
            analysis.pairs.push({ ...pair, scores });
        }
    }
    return analysis;
}
