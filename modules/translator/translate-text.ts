import type { TranslatedSegment, TranslateRequest } from '~/modules/api/schemas/translate';
import { hasLetters } from './letter-case';
import type { TranslateSentence } from './neural/model-input';
import { segmentText } from './segmentation/segment-text';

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
    if (!sentences.some(sentence => hasLetters(sentence.text))) {
        onSegment?.({ index: 0, count: 1, result: text, sourceStart: 0, sourceEnd: text.length });
        return text;
    }

    const translations = sentences.map(async sentence =>
        hasLetters(sentence.text) ? translateSentence({ text: sentence.text }) : sentence.text,
    );
    // The loop below stops at the first rejection. This marks the later ones as handled.
    void Promise.allSettled(translations);

    let translatedText = '';
    for (const [index, sentence] of sentences.entries()) {
        const isLast = index === sentences.length - 1;
        const result = gaps[index] + (await translations[index]) + (isLast ? gaps[index + 1] : '');
        onSegment?.({ index, count: sentences.length, result, sourceStart: sentence.start, sourceEnd: sentence.end });
        translatedText += result;
    }
    return translatedText;
}
