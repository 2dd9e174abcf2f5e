import type { TranslatedSegment, TranslateRequest } from '~/modules/api/schemas/translate';
import { translateWithUniformFormality, type TranslateAtIndex } from './formality/uniform-formality';
import { createGlossary } from './glossary/glossary';
import { hasLetters } from './letter-case';
import type { TranslateSentence } from './neural/model-input';
import { segmentText } from './segmentation/segment-text';
import { runSentencePipeline } from './sentence/sentence-pipeline';
import { isNameLine } from './spans/name-lines';

function startTranslations(sentences: string[], request: TranslateRequest, translateSentence: TranslateSentence): Promise<string>[] {
    const { source } = request;
    const glossary = createGlossary(sentences.join('\n'), source);
    const translateAtIndex: TranslateAtIndex = async (index, formality) =>
        isNameLine(sentences[index], sentences[index - 1], sentences[index + 1])
            ? sentences[index]
            : runSentencePipeline(sentences[index], {
                  source,
                  formality,
                  glossary,
                  translateSentence,
                  previousSentence: sentences[index - 1],
              });
    return source === 'en'
        ? translateWithUniformFormality(sentences, request.formality, translateAtIndex)
        : sentences.map((_, index) => translateAtIndex(index));
}

/**
 * Translates `request.text` and keeps its layout. All sentences start in the same turn of the event loop, so that the engine batches
 * them, and `onSegment` receives them in order. Rejects with the first error, in text order, of `translateSentence`.
 */
export async function translateText(
    request: TranslateRequest,
    translateSentence: TranslateSentence,
    onSegment?: (segment: TranslatedSegment) => void,
): Promise<string> {
    const { text, source } = request;
    const { gaps, sentences } = segmentText(text, source);
    const sentenceTexts = sentences.map(sentence => sentence.text);
    if (!sentenceTexts.some(hasLetters)) {
        onSegment?.({ index: 0, count: 1, result: text, sourceStart: 0, sourceEnd: text.length });
        return text;
    }

    const translations = startTranslations(sentenceTexts, request, translateSentence);
    // The loop below stops at the first rejection. This marks the later ones as handled.
    void Promise.allSettled(translations);

    let translatedText = '';
    for (const [index, sentence] of sentences.entries()) {
        const isWrap = sentence.continuesBlock && /^[ \t]*[\n\r][\s>]*$/.test(gaps[index]);
        const isLast = index === sentences.length - 1;
        const result = (isWrap ? ' ' : gaps[index]) + (await translations[index]) + (isLast ? gaps[index + 1] : '');
        onSegment?.({ index, count: sentences.length, result, sourceStart: sentence.start, sourceEnd: sentence.end });
        translatedText += result;
    }
    return translatedText;
}
