import { getTextAfter, getTextBefore } from './segmentation/neighbor-words';
import type { TextRange } from './segmentation/text-range';

const WORD_CHARACTER = /[\p{L}\d]/u;

export function escapeRegExp(text: string): string {
    return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}

/** Returns a non-capturing group that matches any of the whitespace-separated patterns of `alternatives`. */
export function joinAlternatives(alternatives: string): string {
    return `(?:${alternatives.trim().split(/\s+/).join('|')})`;
}

/** Finds the first match of `patternSource`, ignoring case, that is not part of a longer word or number. */
export function findWholeMatch(text: string, patternSource: string): TextRange | undefined {
    for (const { 0: matchedText, index: start } of text.matchAll(new RegExp(patternSource, 'gi'))) {
        const end = start + matchedText.length;
        if (!WORD_CHARACTER.test(text.charAt(start - 1) + text.charAt(end))) {
            return { start, end };
        }
    }
    return undefined;
}

/** A match with its capture groups and the text around it. */
export interface MatchInContext {
    groups: (string | undefined)[];
    before: string;
    after: string;
}

/** Replaces each match of the global `pattern`, except those for which `getReplacement` returns undefined. */
export function replaceInContext(text: string, pattern: RegExp, getReplacement: (match: MatchInContext) => string | undefined): string {
    return text.replace(pattern, (matchedText: string, ...parameters) => {
        const start: number = parameters[parameters.length - 2];
        const match = {
            groups: parameters.slice(0, -2),
            before: getTextBefore(text, start),
            after: getTextAfter(text, start + matchedText.length),
        };
        return getReplacement(match) ?? matchedText;
    });
}
