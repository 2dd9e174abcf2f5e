import type { GlossaryEntry } from './glossary-data';
import { INFLECTED_FORM_INDEX, matchesWord, type Pattern, type PatternWord } from './pattern';
import type { IndexedPattern, PatternIndex } from './pattern-index';
import { endsClause, startsClause, type Token } from './tokenize';

/** The largest distance, in tokens, between a detached verb and the other words of its pattern. */
const MAX_VERB_DISTANCE = 7;
/** In a shorter pattern, an adverb between the words means that they are unrelated. */
const MIN_WORD_COUNT_FOR_ADVERBS = 3;

/** What a template needs to know about the matched words. */
export interface Captures {
    isInflected: boolean;
    verbFormIndex: number;
    personIndex: number;
    numbers: string[];
}

export interface Match {
    entry: GlossaryEntry;
    pattern: Pattern;
    /** The token range to replace, inclusive. It excludes context words and a detached verb. */
    firstIndex: number;
    lastIndex: number;
    detachedVerbIndex?: number;
    /** Whether punctuation stands between any of the pattern's words. */
    crossesClauses: boolean;
    captures: Captures;
}

/** The index of the token that matches each word of the pattern, given the index of the anchor's token. */
function alignWords({ pattern, anchorIndex }: IndexedPattern, tokens: Token[], anchorTokenIndex: number): number[] | undefined {
    const { words } = pattern;
    const allowsAdverbs = words.length >= MIN_WORD_COUNT_FOR_ADVERBS;
    const tokenIndexes: number[] = [];
    for (const step of [1, -1]) {
        let wordIndex = anchorIndex;
        for (let tokenIndex = anchorTokenIndex; wordIndex >= 0 && wordIndex < words.length; tokenIndex += step) {
            const token: Token | undefined = tokens[tokenIndex];
            if (token && matchesWord(words[wordIndex], token)) {
                tokenIndexes[wordIndex] = tokenIndex;
                wordIndex += step;
            } else if (!(allowsAdverbs && token?.role === 'adverb')) {
                return undefined;
            }
        }
    }
    return tokenIndexes;
}

/** The distance from the token at `index` to a form of `verb` in the same clause, in the direction of `step`. */
function getVerbDistance(verb: PatternWord, tokens: Token[], index: number, step: 1 | -1): number {
    for (let distance = 1; distance <= MAX_VERB_DISTANCE; distance++) {
        const token: Token | undefined = tokens[index + step * distance];
        if (token?.clauseIndex !== tokens[index].clauseIndex || token.role === 'conjunction') {
            break;
        }
        if (matchesWord(verb, token)) {
            return distance;
        }
    }
    return Infinity;
}

function findDetachedVerbIndex(verb: PatternWord, tokens: Token[], firstIndex: number, lastIndex: number): number | undefined {
    const distanceBefore = getVerbDistance(verb, tokens, firstIndex, -1);
    const distanceAfter = getVerbDistance(verb, tokens, lastIndex, 1);
    if (distanceBefore < distanceAfter) {
        return firstIndex - distanceBefore;
    }
    return distanceAfter < Infinity ? lastIndex + distanceAfter : undefined;
}

function captureWord(captures: Captures, word: PatternWord, token: Token): void {
    const formIndex = word.formIndexes.get(token.key) ?? 0;
    if (word.kind === 'number') {
        captures.numbers.push(token.text);
    } else if (word.kind === 'verb') {
        captures.verbFormIndex = formIndex;
    } else if (word.kind === 'pronoun') {
        captures.personIndex = formIndex;
    } else if (formIndex === INFLECTED_FORM_INDEX) {
        captures.isInflected = true;
    }
}

function matchPattern(candidate: IndexedPattern, tokens: Token[], anchorTokenIndex: number): Match | undefined {
    const tokenIndexes = alignWords(candidate, tokens, anchorTokenIndex);
    if (!tokenIndexes) {
        return undefined;
    }
    const { entry, pattern } = candidate;
    const startIndex = tokenIndexes[0];
    const endIndex = tokenIndexes[tokenIndexes.length - 1];
    if (
        (pattern.requiresClauseStart && !startsClause(tokens, startIndex)) ||
        (pattern.requiresClauseEnd && !endsClause(tokens, endIndex))
    ) {
        return undefined;
    }

    const captures: Captures = { isInflected: false, verbFormIndex: 0, personIndex: 0, numbers: [] };
    let detachedVerbIndex: number | undefined;
    if (pattern.detachedVerb) {
        detachedVerbIndex = findDetachedVerbIndex(pattern.detachedVerb, tokens, startIndex, endIndex);
        if (detachedVerbIndex === undefined) {
            return undefined;
        }
        captureWord(captures, pattern.detachedVerb, tokens[detachedVerbIndex]);
    }
    const replacedIndexes: number[] = [];
    pattern.words.forEach((word, wordIndex) => {
        if (!word.isContext) {
            replacedIndexes.push(tokenIndexes[wordIndex]);
            captureWord(captures, word, tokens[tokenIndexes[wordIndex]]);
        }
    });
    return {
        entry,
        pattern,
        firstIndex: replacedIndexes[0],
        lastIndex: replacedIndexes[replacedIndexes.length - 1],
        detachedVerbIndex,
        crossesClauses: tokens[startIndex].clauseIndex !== tokens[endIndex].clauseIndex,
        captures,
    };
}

/** Every occurrence of a pattern in `tokens`. The matches can overlap, and their cues are not yet checked. */
export function findMatches(tokens: Token[], index: PatternIndex): Match[] {
    const matches: Match[] = [];
    tokens.forEach((token, tokenIndex) => {
        index.get(token.key)?.forEach(candidate => {
            const match = matchPattern(candidate, tokens, tokenIndex);
            if (match) {
                matches.push(match);
            }
        });
    });
    return matches;
}
