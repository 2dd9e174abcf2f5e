import type { Language } from '~/modules/language';
import { matchLetterCase } from '~/modules/translator/letter-case';
import { convertSeparators, correctSeparators } from '~/modules/translator/numbers/separators';
import { splitAtClauses } from '~/modules/translator/segmentation/split-at-clauses';
import { findSubstitutedTerms, protectLocalizedTerms } from '~/modules/translator/spans/localized-terms';
import { findLostNumericTokens, protectNumericTokens } from '~/modules/translator/spans/numeric-spans';
import type { SpanTable } from '~/modules/translator/spans/span-table';
import { isDegenerateOutput } from './degenerate-output';
import { matchFinalPunctuation } from './final-punctuation';

export interface MaskedTranslationContext {
    source: Language;
    spans: SpanTable;
    runModel: (text: string) => Promise<string>;
}

/** A failed text is split into pieces of at most this share of its length. */
const PIECE_LENGTH_RATIO = 0.7;

async function translateInPieces(maskedText: string, context: MaskedTranslationContext): Promise<string> {
    const ranges = splitAtClauses(maskedText, Math.ceil(maskedText.length * PIECE_LENGTH_RATIO), context.source);
    if (ranges.length === 1) {
        // A word that the model cannot translate is copied, never dropped.
        return maskedText;
    }
    const translations = ranges.map(async ({ start, end }) => {
        const piece = maskedText.slice(start, end);
        return matchLetterCase(piece, matchFinalPunctuation(piece, await translateMaskedText(piece, context)));
    });
    return (await Promise.all(translations)).join(' ');
}

async function translateWithPlaceholders(maskedText: string, context: MaskedTranslationContext): Promise<string> {
    const { source, spans, runModel } = context;
    if (!spans.hasTranslatableText(maskedText)) {
        return convertSeparators(maskedText, source);
    }
    const output = await runModel(maskedText);
    const isComplete =
        !isDegenerateOutput(maskedText, output) &&
        spans.hasSamePlaceholders(maskedText, output) &&
        findLostNumericTokens(maskedText, output, source).length === 0;
    return isComplete ? correctSeparators(maskedText, output, source) : translateInPieces(maskedText, context);
}

/**
 * Translates `maskedText` into text with the same placeholders and numbers. Ordinary text takes one pass of the model. An output that
 * lost a span, a number or a unit is translated again with placeholders, and a degenerate one in smaller pieces.
 */
export async function translateMaskedText(maskedText: string, context: MaskedTranslationContext): Promise<string> {
    const { source, spans, runModel } = context;
    if (!spans.hasTranslatableText(maskedText)) {
        return convertSeparators(maskedText, source);
    }
    const modelText = spans.insertInlineTexts(maskedText);
    const output = await runModel(modelText);
    if (isDegenerateOutput(modelText, output)) {
        return translateInPieces(maskedText, context);
    }
    const maskedOutput = spans.maskInlineTexts(maskedText, output);
    const lostTokens = findLostNumericTokens(spans.removePlaceholders(maskedText), spans.removePlaceholders(maskedOutput), source);
    const lostTerms = findSubstitutedTerms(maskedText, output, source);
    if (lostTokens.length === 0 && lostTerms.length === 0 && spans.hasSamePlaceholders(maskedText, maskedOutput)) {
        return correctSeparators(maskedText, maskedOutput, source);
    }
    const textWithMaskedTerms = protectLocalizedTerms(maskedText, lostTerms, spans.protectSpan);
    const retryText = protectNumericTokens(textWithMaskedTerms, lostTokens, source, spans.protectSpan);
    return retryText === modelText ? translateInPieces(maskedText, context) : translateWithPlaceholders(retryText, context);
}
