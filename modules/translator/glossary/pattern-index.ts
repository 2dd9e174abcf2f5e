import type { Language } from '~/modules/language';
import type { GlossaryData, GlossaryEntry } from './glossary-data';
import { compilePatterns, type Pattern, type PatternWord } from './pattern';

export interface IndexedPattern {
    entry: GlossaryEntry;
    pattern: Pattern;
    /** The index in `pattern.words` of the word under whose forms the pattern is stored. */
    anchorIndex: number;
}

export interface PatternIndex {
    /** The patterns to try at a token with `key`. */
    findPatterns(key: string): readonly IndexedPattern[];
}

const NO_PATTERNS: readonly IndexedPattern[] = [];

/** Longer words are rarer, so a pattern is tried least often when it is stored under its longest word. */
function findAnchorIndex(words: PatternWord[]): number {
    const lengths = words.map(word => (word.kind === 'pronoun' ? 0 : (word.formIndexes.keys().next().value?.length ?? 0)));
    return lengths.indexOf(Math.max(...lengths));
}

export function buildPatternIndex(data: GlossaryData, language: Language): PatternIndex {
    const index = new Map<string, IndexedPattern[]>();
    for (const entry of Object.values(data.entriesByDomain).flat()) {
        for (const pattern of [entry.source].flat().flatMap(source => compilePatterns(source, language, data.grammar))) {
            const indexedPattern = { entry, pattern, anchorIndex: findAnchorIndex(pattern.words) };
            for (const key of pattern.words[indexedPattern.anchorIndex].formIndexes.keys()) {
                index.set(key, [...(index.get(key) ?? []), indexedPattern]);
            }
        }
    }
    return { findPatterns: key => index.get(key) ?? NO_PATTERNS };
}
