import type { Match } from './find-matches';
import type { Grammar } from './glossary-data';
import { renderTemplate } from './template';
import type { Token } from './tokenize';

export interface TokenizedSentence {
    text: string;
    tokens: Token[];
}

/** New text for the characters from `start` to `end` of a sentence. */
export interface Replacement {
    start: number;
    end: number;
    text: string;
    /** Whether `text` is in the target language, and not a rewording in the source language. */
    isTranslation: boolean;
}

function coversClause({ firstIndex, lastIndex }: Match, tokens: Token[]): boolean {
    return (
        tokens[firstIndex - 1]?.clauseIndex !== tokens[firstIndex].clauseIndex &&
        tokens[lastIndex + 1]?.clauseIndex !== tokens[lastIndex].clauseIndex
    );
}

function getCharacterRange(match: Match, { text, tokens }: TokenizedSentence): { start: number; end: number } {
    const { end } = tokens[match.lastIndex];
    const endsSentence = match.firstIndex > 0 && end === text.trimEnd().length - 1;
    const includesPeriod = match.pattern.isAbbreviation && text[end] === '.' && !endsSentence;
    return { start: tokens[match.firstIndex].start, end: includesPeriod ? end + 1 : end };
}

function getRewriteReplacements(match: Match, rewrite: string, sentence: TokenizedSentence, grammar: Grammar): Replacement[] {
    const range = getCharacterRange(match, sentence);
    const render = (template: string): string => renderTemplate(template, match.captures, grammar);
    const [verb, ...otherWords] = rewrite.split(' ');
    if (match.pattern.hasJoinedVerb) {
        return [{ ...range, text: render([...otherWords, verb].join(' ')), isTranslation: false }];
    }
    if (match.detachedVerbIndex === undefined) {
        return [{ ...range, text: render(rewrite), isTranslation: false }];
    }
    const { start, end } = sentence.tokens[match.detachedVerbIndex];
    return [
        { ...range, text: render(otherWords.join(' ')), isTranslation: false },
        { start, end, text: render(verb), isTranslation: false },
    ];
}

/** The replacements that the entry of `match` prescribes at the match's position. There are none when the position is out of its scope. */
export function getReplacements(match: Match, sentence: TokenizedSentence, grammar: Grammar): Replacement[] {
    const { segment, clause, term, description, rewrite } = match.entry;
    const range = getCharacterRange(match, sentence);
    const translate = (template: string): Replacement[] => [
        { ...range, text: renderTemplate(template, match.captures, grammar), isTranslation: true },
    ];
    if (match.pattern.requiresQuestion && !sentence.text.includes('?', range.end)) {
        return [];
    }
    if (segment !== undefined && match.firstIndex === 0 && match.lastIndex === sentence.tokens.length - 1) {
        return translate(segment);
    }
    if (clause !== undefined && coversClause(match, sentence.tokens)) {
        return translate(clause);
    }
    if (match.crossesClauses) {
        return [];
    }
    if (description !== undefined) {
        return [{ ...range, text: `${sentence.text.slice(range.start, range.end)} (${description})`, isTranslation: true }];
    }
    if (term !== undefined) {
        return translate(term);
    }
    return rewrite === undefined ? [] : getRewriteReplacements(match, rewrite, sentence, grammar);
}
