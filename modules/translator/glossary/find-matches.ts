import type { GlossaryEntry } from './glossary-data';
import { INFLECTED_FORM_INDEX, matchesWord, type Pattern, type PatternWord } from './pattern';
import type { IndexedPattern, PatternIndex } from './pattern-index';
import type { Token } from './tokenize';

/** The largest distance, in tokens, between a detached verb and the other words of its pattern. */
const MAX_VERB_DISTANCE = 7;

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

function findDetachedVerbIndex(verb: PatternWord, tokens: Token[], firstIndex: number, lastIndex: number): number | undefined {
    for (let distance = 1; distance <= MAX_VERB_DISTANCE; distance++) {
        for (const index of [lastIndex + distance, firstIndex - distance]) {
            if (tokens[index]?.clauseIndex === tokens[firstIndex].clauseIndex && matchesWord(verb, tokens[index])) {
                return index;
            }
        }
    }
    return undefined;
}

export function startsClause(tokens: Token[], index: number): boolean {
    return tokens[index - 1]?.clauseIndex !== tokens[index].clauseIndex;
}

export function endsClause(tokens: Token[], index: number): boolean {
    return tokens[index + 1]?.clauseIndex !== tokens[index].clauseIndex;
}

function captureWord(captures: Captures, word: PatternWord, token: Token): void {
    const formIndex = word.formIndexes.get(token.key) ?? 0;
    if (word.isContext) {
        return;
    } else if (word.kind === 'number') {
        captures.numbers.push(token.text);
    } else if (word.kind === 'verb') {
        captures.verbFormIndex = formIndex;
    } else if (word.kind === 'pronoun') {
        captures.personIndex = formIndex;
    } else if (formIndex === INFLECTED_FORM_INDEX) {
        captures.isInflected = true;
    }
}

function matchPattern({ entry, pattern }: IndexedPattern, tokens: Token[], startIndex: number): Match | undefined {
    const { words, detachedVerb } = pattern;
    const endIndex = startIndex + words.length - 1;
    if (startIndex < 0 || endIndex >= tokens.length || !words.every((word, offset) => matchesWord(word, tokens[startIndex + offset]))) {
        return undefined;
    }
    if (
        (pattern.requiresClauseStart && !startsClause(tokens, startIndex)) ||
        (pattern.requiresClauseEnd && !endsClause(tokens, endIndex))
    ) {
        return undefined;
    }
    const captures: Captures = { isInflected: false, verbFormIndex: 0, personIndex: 0, numbers: [] };
    words.forEach((word, offset) => captureWord(captures, word, tokens[startIndex + offset]));
    const detachedVerbIndex = detachedVerb && findDetachedVerbIndex(detachedVerb, tokens, startIndex, endIndex);
    if (detachedVerb) {
        if (detachedVerbIndex === undefined) {
            return undefined;
        }
        captureWord(captures, detachedVerb, tokens[detachedVerbIndex]);
    }
    const contextFlags = words.map(word => word.isContext);
    return {
        entry,
        pattern,
        firstIndex: startIndex + contextFlags.indexOf(false),
        lastIndex: startIndex + contextFlags.lastIndexOf(false),
        detachedVerbIndex,
        crossesClauses: tokens[startIndex].clauseIndex !== tokens[endIndex].clauseIndex,
        captures,
    };
}

/** Every occurrence of a pattern in `tokens`. The matches can overlap, and their cues are not yet checked. */
export function findMatches(tokens: Token[], index: PatternIndex): Match[] {
    const matches: Match[] = [];
    tokens.forEach((token, tokenIndex) => {
        for (const candidate of index.get(token.key) ?? []) {
            const match = matchPattern(candidate, tokens, tokenIndex - candidate.anchorIndex);
            if (match) {
                matches.push(match);
            }
        }
    });
    return matches;
}
