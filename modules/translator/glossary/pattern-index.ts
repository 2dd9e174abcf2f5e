import type { Language } from '~/modules/language';
import type { GlossaryData, GlossaryEntry } from './glossary-data';
import { compilePatterns, type Pattern, type PatternWord } from './pattern';

export interface IndexedPattern {
    entry: GlossaryEntry;
    pattern: Pattern;
    /** The index in `pattern.words` of the word under whose forms the pattern is stored. */
    anchorIndex: number;
}

/** The patterns to try at a token, by the token's key. */
export type PatternIndex = Map<string, IndexedPattern[]>;

/** Longer words are rarer, so a pattern is tried least often when it is stored under its longest word. */
function findAnchorIndex(words: PatternWord[]): number {
    const lengths = words.map(word => (word.kind === 'pronoun' ? 0 : (word.formIndexes.keys().next().value?.length ?? 0)));
    return lengths.indexOf(Math.max(...lengths));
}

export function buildPatternIndex(data: GlossaryData, language: Language): PatternIndex {
    const index: PatternIndex = new Map();
    for (const entry of Object.values(data.entriesByDomain).flat()) {
        for (const pattern of [entry.source].flat().flatMap(source => compilePatterns(source, language, data.grammar))) {
            const indexedPattern = { entry, pattern, anchorIndex: findAnchorIndex(pattern.words) };
            for (const key of pattern.words[indexedPattern.anchorIndex].formIndexes.keys()) {
                index.set(key, [...(index.get(key) ?? []), indexedPattern]);
            }
        }
    }
    return index;
}
