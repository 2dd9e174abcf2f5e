import type { Language } from '~/modules/language';
import { capitalizeInitial, getInitialCase, isAllCapitals } from '~/modules/translator/letter-case';
import { createContextResolver } from './context';
import { compileCues, type Cues } from './cues';
import { findMatches } from './find-matches';
import type { GlossaryData } from './glossary-data';
import { buildPatternIndex } from './pattern-index';
import { getReplacements, type Replacement } from './replacements';
import { type TokenizedSentence, tokenizeText } from './tokenize';

/** Punctuation after which a capital letter starts a new phrase and does not mark a name. */
const PHRASE_OPENER = /[.:!?•–—-] $/;

export interface GlossaryPiece {
    /** Source-language text. The pieces of a sentence concatenate to the reworded sentence. */
    text: string;
    /** The exact target-language text that `text` must become. */
    translation?: string;
}

export interface Glossary {
    /** The final translation of a sentence that consists of entries only, in the sentence's letter case and punctuation. */
    findTranslation(sentence: string): string | undefined;
    rewriteSentence(sentence: string): GlossaryPiece[];
}

interface Candidate {
    replacements: Replacement[];
    wordCount: number;
    supportDistance: number;
}

/** The candidate with the most words comes first, then the one with the nearest cue, then a translation before a rewording. */
function compareCandidates(a: Candidate, b: Candidate): number {
    if (a.wordCount !== b.wordCount) {
        return b.wordCount - a.wordCount;
    }
    if (a.supportDistance !== b.supportDistance) {
        return a.supportDistance - b.supportDistance;
    }
    return Number(b.replacements[0].isTranslation) - Number(a.replacements[0].isTranslation);
}

/** The replacements of the best candidates that do not overlap, in text order. */
function selectReplacements(candidates: Candidate[]): Replacement[] {
    const selected: Replacement[] = [];
    for (const { replacements } of [...candidates].sort(compareCandidates)) {
        if (!replacements.some(({ start, end }) => selected.some(other => start < other.end && other.start < end))) {
            selected.push(...replacements);
        }
    }
    return selected.sort((a, b) => a.start - b.start);
}

function applyLetterCase({ start, end, text }: Replacement, sentence: TokenizedSentence): string {
    const original = sentence.text.slice(start, end);
    const expandsAcronym = sentence.tokens.length === 1 && text.includes(`(${original})`);
    if (isAllCapitals(sentence.text) && !expandsAcronym) {
        return text.toUpperCase();
    }
    const startsPhrase = start === sentence.tokens[0].start || PHRASE_OPENER.test(sentence.text.slice(Math.max(0, start - 2), start));
    return startsPhrase && getInitialCase(original) === 'upper' ? capitalizeInitial(text) : text;
}

function splitIntoPieces(sentence: TokenizedSentence, replacements: Replacement[]): GlossaryPiece[] {
    const pieces: GlossaryPiece[] = [];
    let sourceText = '';
    let offset = 0;
    for (const replacement of replacements) {
        const text = applyLetterCase(replacement, sentence);
        sourceText += sentence.text.slice(offset, replacement.start);
        if (replacement.isTranslation) {
            pieces.push({ text: sourceText }, { text: sentence.text.slice(replacement.start, replacement.end), translation: text });
            sourceText = '';
        } else {
            sourceText = text === '' ? sourceText.trimEnd() : sourceText + text;
        }
        offset = replacement.end;
    }
    pieces.push({ text: sourceText + sentence.text.slice(offset) });
    return pieces.filter(piece => piece.text !== '');
}

/** Adjacent terms can need another order in the target language, so only terms with punctuation between them are complete. */
function isCompleteTranslation(pieces: GlossaryPiece[]): boolean {
    const isComplete = (piece: GlossaryPiece, index: number): boolean => {
        const isInnerSpace = index > 0 && index < pieces.length - 1 && piece.text.trim() === '';
        return piece.translation !== undefined || !(isInnerSpace || /[\p{L}\p{N}]/u.test(piece.text));
    };
    return pieces.some(piece => piece.translation !== undefined) && pieces.every(isComplete);
}

/** Indexes `data` once, and returns a function that creates the glossary for a text. */
export function createGlossaryFactory(data: GlossaryData, language: Language): (wholeText: string) => Glossary {
    const index = buildPatternIndex(data, language);
    const cuesBySource = new Map<string, Cues>();

    function getCues(source: string): Cues {
        const cues = cuesBySource.get(source) ?? compileCues(source, data.topics);
        cuesBySource.set(source, cues);
        return cues;
    }

    return wholeText => {
        const getSupportDistance = createContextResolver(wholeText, getCues);
        // Callers ask both methods about each sentence.
        const piecesBySentence = new Map<string, GlossaryPiece[]>();
        const explanations = new Set<string>();

        /** Callers ask about the sentences in text order, so the first occurrence keeps the explanation. */
        function removeRepeatedExplanation(replacement: Replacement): Replacement {
            if (replacement.explainedName === undefined) {
                return replacement;
            }
            const explanation = replacement.text.toLowerCase();
            const isRepeated = explanations.has(explanation);
            explanations.add(explanation);
            return isRepeated ? { ...replacement, text: replacement.explainedName } : replacement;
        }

        function findPieces(text: string): GlossaryPiece[] {
            const sentence = { text, tokens: tokenizeText(text) };
            const candidates = findMatches(sentence.tokens, index).flatMap((match): Candidate[] => {
                const replacements = getReplacements(match, sentence, data.grammar);
                const supportDistance = replacements.length > 0 ? getSupportDistance(match, sentence) : undefined;
                const wordCount = match.pattern.words.length + Number(match.detachedVerbIndex !== undefined);
                return supportDistance === undefined ? [] : [{ replacements, wordCount, supportDistance }];
            });
            return splitIntoPieces(sentence, selectReplacements(candidates).map(removeRepeatedExplanation));
        }

        function rewriteSentence(sentence: string): GlossaryPiece[] {
            const pieces = piecesBySentence.get(sentence) ?? findPieces(sentence);
            piecesBySentence.set(sentence, pieces);
            return pieces;
        }

        function findTranslation(sentence: string): string | undefined {
            const pieces = rewriteSentence(sentence);
            return isCompleteTranslation(pieces) ? pieces.map(piece => piece.translation ?? piece.text).join('') : undefined;
        }

        return { findTranslation, rewriteSentence };
    };
}
