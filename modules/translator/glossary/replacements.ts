import type { Match } from './find-matches';
import type { Grammar } from './glossary-data';
import { renderTemplate } from './template';
import { endsClause, startsClause, type Token, type TokenizedSentence } from './tokenize';

/** Characters between the words of a match that a replacement would lose. */
const SIGNIFICANT_SYMBOL = /[\p{Sc}\p{So}()[\]"“”]/u;

/** New text for the characters from `start` to `end` of a sentence. */
export interface Replacement {
    start: number;
    end: number;
    text: string;
    /** Whether `text` is in the target language, and not a rewording in the source language. */
    isTranslation: boolean;
    /** The dish or acronym that `text` explains. It stands alone once the text has explained it. */
    explainedName?: string;
}

function coversSegment({ firstIndex, lastIndex }: Match, tokens: Token[]): boolean {
    return tokens.every((token, index) => (index >= firstIndex && index <= lastIndex) || token.role === 'courtesy');
}

/** Whether a hyphen joins the match to another word, as "UWV" is joined in "UWV-kantoor". */
function isPartOfCompound({ firstIndex, lastIndex }: Match, { text, tokens }: TokenizedSentence): boolean {
    const isJoinedToNext = (index: number): boolean =>
        index >= 0 && tokens[index + 1]?.start === tokens[index].end + 1 && text[tokens[index].end] === '-';
    return isJoinedToNext(firstIndex - 1) || isJoinedToNext(lastIndex);
}

function getCharacterRange(match: Match, { text, tokens }: TokenizedSentence): { start: number; end: number } {
    const { end } = tokens[match.lastIndex];
    const endsSentence = end === text.trimEnd().length - 1;
    const includesPeriod = match.pattern.isAbbreviation && text[end] === '.' && !endsSentence;
    return { start: tokens[match.firstIndex].start, end: includesPeriod ? end + 1 : end };
}

/** The translation of a whole clause. A courtesy word before or after the match moves to the end. */
function getClauseReplacement(match: Match, template: string, sentence: TokenizedSentence, grammar: Grammar): Replacement {
    const { tokens } = sentence;
    const getClauseNeighbor = (index: number, step: number): Token | undefined =>
        tokens[index + step]?.clauseIndex === tokens[index].clauseIndex ? tokens[index + step] : undefined;
    const [before, after] = [getClauseNeighbor(match.firstIndex, -1), getClauseNeighbor(match.lastIndex, 1)];
    const { start, end } = getCharacterRange(match, sentence);
    const translation = renderTemplate(template, match.captures, grammar);
    const needsCourtesy = (before ?? after) !== undefined && !translation.includes(grammar.courtesyTranslation);
    const text = needsCourtesy ? `${translation}, ${grammar.courtesyTranslation}` : translation;
    return { start: before?.start ?? start, end: after?.end ?? end, text, isTranslation: true };
}

function getTermReplacements(match: Match, sentence: TokenizedSentence, grammar: Grammar): Replacement[] {
    if (isPartOfCompound(match, sentence)) {
        return [];
    }
    const { term, description } = match.entry;
    const range = getCharacterRange(match, sentence);
    const name = sentence.text.slice(range.start, range.end);
    if (description !== undefined) {
        return [
            {
                ...range,
                text: `${name} (${renderTemplate(description, match.captures, grammar)})`,
                isTranslation: true,
                explainedName: name,
            },
        ];
    }
    const isAcronym = term?.toLowerCase().includes(`(${name.toLowerCase()})`);
    // In "burgerservicenummer (BSN)" the acronym follows its own expansion.
    if (term === undefined || (isAcronym && sentence.text.startsWith(`(${name})`, range.start - 1))) {
        return [];
    }
    const text = renderTemplate(term, match.captures, grammar);
    return [{ ...range, text, isTranslation: true, explainedName: isAcronym ? name : undefined }];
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

/** Uses the entry's template for the narrowest scope that the match fills: the segment, a clause, or anywhere. */
function getReplacementsForScope(match: Match, sentence: TokenizedSentence, grammar: Grammar): Replacement[] {
    const { segment, clause, rewrite } = match.entry;
    if (segment !== undefined && coversSegment(match, sentence.tokens)) {
        return [getClauseReplacement(match, segment, sentence, grammar)];
    }
    if (clause !== undefined && startsClause(sentence.tokens, match.firstIndex) && endsClause(sentence.tokens, match.lastIndex)) {
        return [getClauseReplacement(match, clause, sentence, grammar)];
    }
    if (match.crossesClauses) {
        return [];
    }
    return rewrite === undefined
        ? getTermReplacements(match, sentence, grammar)
        : getRewriteReplacements(match, rewrite, sentence, grammar);
}

/** The replacements that the entry of `match` prescribes. There are none when the entry does not apply at the match's position. */
export function getReplacements(match: Match, sentence: TokenizedSentence, grammar: Grammar): Replacement[] {
    if (match.pattern.requiresQuestion && !sentence.text.includes('?', sentence.tokens[match.lastIndex].end)) {
        return [];
    }
    const replacements = getReplacementsForScope(match, sentence, grammar);
    return replacements.some(({ start, end }) => SIGNIFICANT_SYMBOL.test(sentence.text.slice(start, end))) ? [] : replacements;
}
