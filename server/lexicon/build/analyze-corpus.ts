import { languageSchema } from '~/modules/language';
import { alignSentence, type Alignment, type WordMatch } from './align-sentence';
import type { ByLanguage, Link, ReadingIndex, SentencePair } from './build-types';
import { sortByScore } from './collections';
import { isFaithfulPair } from './faithful-pair';
import { createSpanFinder } from './find-spans';

const MAX_EXAMPLE_CANDIDATE_COUNT = 6;
const IDEAL_EXAMPLE_WORD_COUNT = 6;
const MAX_EXAMPLE_WORD_COUNT = 14;
const UNPLEASANT_TOPIC = /\b(?:kill|murder|suicide|die[ds]?\b|dead|death|hate|stupid|idiot|ugly|fat\b|drunk|naked|sex|gun|shot\b)/i;

export interface AlignedPair extends SentencePair {
    /** The links of the words that translate each other. */
    links: Link[];
    coverage: number;
}

export interface CorpusAnalysis {
    /** The faithful pairs. */
    pairs: AlignedPair[];
    /** The number of sentences in which each known spelling occurs. */
    occurrences: ByLanguage<Map<string, number>>;
}

/** A variant can be another word altogether ("elevator" for "lift"), which would not show the headword. */
function showsSense({ spans, fit, isAmbiguous }: WordMatch): boolean {
    return fit >= 0 && !isAmbiguous && spans.en.reading.inflection !== 'variant' && spans.nl.reading.inflection !== 'variant';
}

function scoreExample({ spans, fit }: WordMatch, { words, coverage }: Alignment, pair: SentencePair): number {
    const lemmaCount = [spans.en, spans.nl].filter(span => span.reading.inflection === 'base').length;
    return (
        3 * coverage +
        0.5 * lemmaCount +
        0.5 * Math.min(fit, 1) -
        0.3 * Math.abs(words.en.length - IDEAL_EXAMPLE_WORD_COUNT) -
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

/** Aligns `sentences`, and records in the links and readings of `indexes` how often each is matched and in which examples. */
export function analyzeCorpus(
    sentences: SentencePair[],
    indexes: ByLanguage<ReadingIndex>,

    vulgarWords: ByLanguage<Set<string>>,
): CorpusAnalysis {
    const analysis: CorpusAnalysis = { pairs: [], occurrences: { en: new Map(), nl: new Map() } };
    const spanFinders = { en: createSpanFinder(indexes.en, 'en'), nl: createSpanFinder(indexes.nl, 'nl') };
    for (const pair of sentences) {
        const alignment = alignSentence(pair, spanFinders);
        const { words, spans, matches, coverage } = alignment;
        const isFaithful = isFaithfulPair(pair, alignment);
        const isVulgar = languageSchema.options.some(lang => words[lang].some(word => vulgarWords[lang].has(word)));
        for (const match of matches) {
            match.link.matchCount++;
            match.spans.en.reading.matchCount++;
            match.spans.nl.reading.matchCount++;
            if (isFaithful && !isVulgar && showsSense(match) && words.en.length <= MAX_EXAMPLE_WORD_COUNT) {
                addExample(match, alignment, pair);
            }
        }
        for (const lang of languageSchema.options) {
            const counts = analysis.occurrences[lang];
            new Set(spans[lang].map(span => span.spelling)).forEach(spelling => counts.set(spelling, (counts.get(spelling) ?? 0) + 1));
        }
        if (isFaithful) {
            analysis.pairs.push({ en: pair.en, nl: pair.nl, links: matches.map(match => match.link), coverage });
        }
    }
    return analysis;
}
