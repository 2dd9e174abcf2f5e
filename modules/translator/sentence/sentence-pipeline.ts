import type { Formality } from '~/modules/language';
import { convertFormality } from '~/modules/translator/formality/convert-formality';
import { FORMALITY_CUES } from '~/modules/translator/formality/formality-cues';
import type { Glossary } from '~/modules/translator/glossary/glossary';
import { isAllCapitals, matchLetterCase } from '~/modules/translator/letter-case';
import { protectClockTimes } from '~/modules/translator/numbers/clock-times';
import { protectSpelledNumbers } from '~/modules/translator/numbers/spelled-numbers';
import { protectGlossaryPieces } from '~/modules/translator/spans/glossary-spans';
import { protectNames } from '~/modules/translator/spans/names';
import { SpanTable } from '~/modules/translator/spans/span-table';
import { protectVerbatimSpans } from '~/modules/translator/spans/verbatim-spans';
import { convertToSentenceCase } from './capitals';
import { insertClauseCommas } from './chat-punctuation';
import { translateMaskedText } from './checked-translation';
import { matchFinalPunctuation } from './final-punctuation';
import { splitFrame } from './frame';
import { findGenderCue } from './gender-cue';
import { LANGUAGE_RULES } from './language-rules';
import { runModel, type ModelOptions } from './run-model';

export interface SentenceOptions extends Omit<ModelOptions, 'cue'> {
    glossary: Glossary;
    /** The form of address of a Dutch translation. */
    formality?: Formality;
    previousSentence?: string;
}

async function translateWithModel(maskedText: string, spans: SpanTable, options: SentenceOptions): Promise<string> {
    const { source, glossary, formality, previousSentence, translateSentence } = options;
    const { rewriteSource, correctOutput } = LANGUAGE_RULES[source];
    let text = protectGlossaryPieces(glossary.rewriteSentence(maskedText), spans.protectSpan);
    text = protectClockTimes(rewriteSource(text), source, spans.protectSpan);
    text = protectSpelledNumbers(text, source, spans.protectSpan);

    const genderCue = source === 'en' ? findGenderCue(text, previousSentence) : undefined;
    const modelOptions = { source, translateSentence, cue: formality ? FORMALITY_CUES[formality] : genderCue };
    const output = await translateMaskedText(text, { source, spans, runModel: modelText => runModel(modelText, modelOptions) });
    return matchFinalPunctuation(text, correctOutput(text, output, spans));
}

/** Translates one cleaned sentence. The first call of `options.translateSentence` happens before this function returns. */
export async function runSentencePipeline(sentence: string, options: SentenceOptions): Promise<string> {
    const { source, glossary, formality } = options;
    const { prefix, body, suffix } = splitFrame(LANGUAGE_RULES[source].normalizeNotation(sentence), source);
    const spans = new SpanTable(body);
    const maskedText = protectNames(protectVerbatimSpans(body, spans.protectSpan), source, spans.protectSpan);
    const isInCapitals = isAllCapitals(spans.removePlaceholders(maskedText));
    const normalizedText = isInCapitals ? convertToSentenceCase(maskedText, source) : insertClauseCommas(maskedText, source);

    const maskedTranslation = glossary.findTranslation(normalizedText) ?? (await translateWithModel(normalizedText, spans, options));
    const translation = spans.restoreSpans(maskedTranslation, text => {
        const addressedText = formality ? convertFormality(text, formality) : text;
        return isInCapitals ? addressedText.toUpperCase() : matchLetterCase(body, addressedText);
    });
    return prefix + translation + suffix;
}
