import type { GlossaryData } from './glossary-data';
import { getWordKey } from './tokenize';

/** Tests of a token's key. */
export interface Cues {
    /** A cue that counts anywhere in the text. */
    isCue(key: string): boolean;
    /** A cue, usually a function word, that counts only near the match. */
    isLocalCue(key: string): boolean;
}

function expandTopic(cue: string, topics: GlossaryData['topics']): string[] {
    if (!cue.startsWith('#')) {
        return [cue];
    }
    if (!Object.hasOwn(topics, cue.slice(1))) {
        throw new Error(`Unknown glossary topic "${cue}"`);
    }
    return topics[cue.slice(1)].flatMap(line => line.split(' '));
}

/** Compiles the space-separated cues of `source`. `#name` stands for a topic's cues, `*` for any letters, and `~` marks a local cue. */
export function compileCues(source: string, topics: GlossaryData['topics']): Cues {
    const keys = source
        .split(' ')
        .flatMap(cue => expandTopic(cue, topics))
        .map(getWordKey);
    const exactKeys = new Set(keys);
    const localKeys = new Set(keys.filter(key => key.startsWith('~')).map(key => key.slice(1)));
    const wildcardSources = keys.filter(key => key.includes('*')).map(key => `^${key}$`.replace('^*', '').replace('*$', ''));
    const wildcardPattern = wildcardSources.length > 0 ? new RegExp(wildcardSources.join('|')) : undefined;
    return {
        isCue: key => exactKeys.has(key) || (wildcardPattern?.test(key) ?? false),
        isLocalCue: key => localKeys.has(key),
    };
}
