import { convertFormality } from '~/modules/translator/formality/convert-formality';
import type { Glossary } from '~/modules/translator/glossary/glossary';
import { isAllCapitals, matchLetterCase } from '~/modules/translator/letter-case';
import { protectClockTimes } from '~/modules/translator/numbers/clock-times';
import { rewriteDutchUnits } from '~/modules/translator/numbers/dutch-units';
import { convertSeparators } from '~/modules/translator/numbers/separators';
import { protectSpelledNumbers } from '~/modules/translator/numbers/spelled-numbers';
import { protectGlossaryPieces } from '~/modules/translator/spans/glossary-spans';
import { protectNames } from '~/modules/translator/spans/names';
import { SpanTable } from '~/modules/translator/spans/span-table';
import { protectVerbatimSpans } from '~/modules/translator/spans/verbatim-spans';
import { convertToSentenceCase } from './capitals';
import { translateMaskedText } from './checked-translation';
import { matchFinalPunctuation, splitFrame } from './edge-punctuation';
import { runModel, type ModelOptions } from './run-model';

export interface SentenceOptions extends ModelOptions {
    glossary: Glossary;
}

/** Returns the masked translation of `maskedText`, from the glossary or else from the model. */
async function translateWords(maskedText: string, spans: SpanTable, options: SentenceOptions): Promise<string> {
    const { source, glossary } = options;
    const glossaryTranslation = glossary.findTranslation(maskedText);
    if (glossaryTranslation !== undefined) {
        return glossaryTranslation;
    }
    let text = protectGlossaryPieces(glossary.rewriteSentence(maskedText), spans.protectSpan);
    text = protectClockTimes(text, source, spans.protectSpan);
    text = source === 'nl' ? rewriteDutchUnits(text) : text;
    text = protectSpelledNumbers(text, source, spans.protectSpan);
    const translation = await translateMaskedText(text, { source, spans, runModel: modelText => runModel(modelText, options) });
    return matchFinalPunctuation(text, source === 'nl' ? spans.correctEnglishArticles(translation) : translation);
}

/** Translates one cleaned sentence. The first call of `options.translateSentence` happens before this function returns. */
export async function runSentencePipeline(sentence: string, options: SentenceOptions): Promise<string> {
    const { source, formality } = options;
    const { prefix, body } = splitFrame(sentence);
    const spans = new SpanTable(body);
    const maskedText = protectNames(protectVerbatimSpans(body, spans.protectSpan), source, spans.protectSpan);
    const isInCapitals = isAllCapitals(spans.removePlaceholders(maskedText));

    const maskedTranslation = await translateWords(isInCapitals ? convertToSentenceCase(maskedText, source) : maskedText, spans, options);
    const translation = spans.restoreSpans(maskedTranslation, text => {
        const addressedText = formality ? convertFormality(text, formality) : text;
        return isInCapitals ? addressedText.toUpperCase() : matchLetterCase(body, addressedText);
    });
    const suffixStart = prefix.length + body.length;
    return prefix + translation + (suffixStart < sentence.length ? convertSeparators(sentence, source).slice(suffixStart) : '');
}
