import { findWords } from '~/modules/lexicon/lookup-keys';
import type { ByLanguage, Link, Reading, SentencePair } from './build-types';
import { groupBy, sortByScore } from './collections';
import type { FindSpans, Span } from './find-spans';
import { getWordClass } from './link-properties';

export interface WordMatch {
    link: Link;
    spans: ByLanguage<Span>;
    /** How well context and inflection support the match. Below 0, they contradict it. */
    fit: number;
    /** Whether the same words match as another word class, with as good a fit. */
    isAmbiguous?: boolean;
}

export interface Alignment {
    words: ByLanguage<string[]>;
    spans: ByLanguage<Span[]>;
    matches: WordMatch[];
    /** The share of both sentences' words that have a match. A literal translation is close to 1. */
    coverage: number;
}

function splitWords(sentence: string): string[] {
    return findWords(sentence.toLowerCase()).map(word => word.text);
}

function findOwner(owners: Map<number, WordMatch>, span: Span): WordMatch | undefined {
    return owners.get(span.wordIndexes.find(index => owners.has(index)) ?? -1);
}

function haveConflictingInflections({ inflection: english }: Reading, { inflection: dutch }: Reading): boolean {
    return (english === 'plural') !== (dutch === 'plural') || (english === 'thirdPerson' && dutch === 'base');
}

function createMatch(link: Link, en: Span, nl: Span): WordMatch {
    const isContradicted = en.contextFit < 0 || nl.contextFit < 0 || haveConflictingInflections(en.reading, nl.reading);
    return { link, spans: { en, nl }, fit: isContradicted ? -1 : en.contextFit + nl.contextFit };
}

/** The longer match wins, and then one that nothing contradicts. Among the rest, context, dictionary weight and word position decide. */
function scoreMatch({ link, spans: { en, nl }, fit }: WordMatch): number {
    const wordCount = en.wordIndexes.length + nl.wordIndexes.length;
    const distance = Math.abs(en.wordIndexes[0] - nl.wordIndexes[0]);
    return 1000 * wordCount + (fit < 0 ? -100 : 6 * fit) + link.weights.en + link.weights.nl - distance;
}

/** Finds the words of a sentence pair that the dictionary links, by competitive linking: each word is in at most one match. */
export function alignSentence(pair: SentencePair, spanFinders: ByLanguage<FindSpans>): Alignment {
    const words = { en: splitWords(pair.en), nl: splitWords(pair.nl) };
    const spans = { en: spanFinders.en(words.en), nl: spanFinders.nl(words.nl) };
    const englishSpans = groupBy(spans.en, span => span.reading.lexeme);
    const candidates: WordMatch[] = [];
    for (const dutchSpan of spans.nl) {
        for (const link of dutchSpan.reading.lexeme.links) {
            englishSpans.get(link.lexemes.en)?.forEach(englishSpan => candidates.push(createMatch(link, englishSpan, dutchSpan)));
        }
    }

    const owners: ByLanguage<Map<number, WordMatch>> = { en: new Map(), nl: new Map() };
    const matches: WordMatch[] = [];
    for (const candidate of sortByScore(candidates, scoreMatch)) {
        const englishOwner = findOwner(owners.en, candidate.spans.en);
        const dutchOwner = findOwner(owners.nl, candidate.spans.nl);
        if (!englishOwner && !dutchOwner) {
            matches.push(candidate);
            candidate.spans.en.wordIndexes.forEach(index => owners.en.set(index, candidate));
            candidate.spans.nl.wordIndexes.forEach(index => owners.nl.set(index, candidate));
        } else if (englishOwner && englishOwner === dutchOwner && englishOwner.fit <= candidate.fit) {
            englishOwner.isAmbiguous ||= getWordClass(englishOwner.link) !== getWordClass(candidate.link);
        }
    }
    return { words, spans, matches, coverage: (owners.en.size + owners.nl.size) / (words.en.length + words.nl.length) };
}
