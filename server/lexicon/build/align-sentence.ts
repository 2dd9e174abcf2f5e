import type { Language } from '~/modules/language';
import { findWords } from '~/modules/lexicon/lookup-keys';
import { detectWordContext } from '~/modules/lexicon/word-context';
import type { ByLanguage, Link, Reading, ReadingIndex, SentencePair } from './build-types';
import { groupBy, sortByScore } from './collections';

const MAX_PHRASE_WORD_COUNT = 4;

/** A reading of some of a sentence's words. */
export interface Span {
    spelling: string;
    reading: Reading;
    wordIndexes: number[];
    /** 1 when the preceding word announces the reading's part of speech, -1 when it announces another, and otherwise 0. */
    contextFit: number;
}

export interface WordMatch {
    link: Link;
    spans: ByLanguage<Span>;
    /** How well context and inflection support the match. Below 0, they contradict it. */
    fit: number;
    /** Whether the same words match as another part of speech, with as good a fit. */
    isAmbiguous?: boolean;
}

export interface Alignment {
    words: ByLanguage<string[]>;
    spans: ByLanguage<Span[]>;
    matches: WordMatch[];
    /** The share of both sentences' words that have a match. A literal translation is close to 1. */
    coverage: number;
}

function getContextFit({ lexeme }: Reading, previousWord: string, lang: Language): number {
    const context = detectWordContext(previousWord, lang);
    if (!context || !['noun', 'adjective', 'verb'].includes(lexeme.partOfSpeech)) {
        return 0;
    }
    return (lexeme.partOfSpeech === 'verb') === (context === 'verbal') ? 1 : -1;
}

function findSpans(words: string[], index: ReadingIndex, lang: Language): Span[] {
    const spans: Span[] = [];
    function addSpans(spelling: string, wordIndexes: number[], readings: Reading[] = []): void {
        for (const reading of readings) {
            spans.push({ spelling, reading, wordIndexes, contextFit: getContextFit(reading, words[wordIndexes[0] - 1] ?? '', lang) });
        }
    }
    const isVerb = (reading: Reading): boolean => reading.lexeme.partOfSpeech === 'verb';

    for (const [start, word] of words.entries()) {
        addSpans(word, [start], index.get(word));
        const wordIndexes = [start];
        let phrase = word;
        for (let end = start + 1; end < Math.min(words.length, start + MAX_PHRASE_WORD_COUNT); end++) {
            phrase += ` ${words[end]}`;
            wordIndexes.push(end);
            addSpans(phrase, [...wordIndexes], index.get(phrase));
        }
        // A verb can be separated from its particle: "bel me op", "pick it up".
        for (let end = start + 2; end < words.length && index.get(word)?.some(isVerb); end++) {
            const verb = `${word} ${words[end]}`;
            addSpans(verb, [start, end], index.get(verb)?.filter(isVerb));
        }
    }
    return spans;
}

function createMatch(link: Link, en: Span, nl: Span): WordMatch {
    const hasSameNumber = (en.reading.inflection === 'plural') === (nl.reading.inflection === 'plural');
    return { link, spans: { en, nl }, fit: en.contextFit + nl.contextFit - (hasSameNumber ? 0 : 1) };
}

/** The longer match wins, then the better fit, then the pair that the dictionaries support more. */
function scoreMatch({ link, spans, fit }: WordMatch): number {
    return 1000 * (spans.en.wordIndexes.length + spans.nl.wordIndexes.length) + 100 * fit + link.weights.en + link.weights.nl;
}

/** Finds the words of a sentence pair that the dictionary links, by competitive linking: each word is in at most one match. */
export function alignSentence(pair: SentencePair, indexes: ByLanguage<ReadingIndex>): Alignment {
    const splitWords = (sentence: string): string[] => findWords(sentence.toLowerCase()).map(word => word.text);
    const words = { en: splitWords(pair.en), nl: splitWords(pair.nl) };
    const spans = { en: findSpans(words.en, indexes.en, 'en'), nl: findSpans(words.nl, indexes.nl, 'nl') };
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
        const findOwner = (lang: Language): WordMatch | undefined =>
            candidate.spans[lang].wordIndexes.map(index => owners[lang].get(index)).find(Boolean);
        const [englishOwner, dutchOwner] = [findOwner('en'), findOwner('nl')];
        if (!englishOwner && !dutchOwner) {
            matches.push(candidate);
            candidate.spans.en.wordIndexes.forEach(index => owners.en.set(index, candidate));
            candidate.spans.nl.wordIndexes.forEach(index => owners.nl.set(index, candidate));
        } else if (englishOwner && englishOwner === dutchOwner && englishOwner.fit === candidate.fit) {
            englishOwner.isAmbiguous ||= englishOwner.link.partOfSpeech !== candidate.link.partOfSpeech;
        }
    }
    return { words, spans, matches, coverage: (owners.en.size + owners.nl.size) / (words.en.length + words.nl.length) };
}
