import type { TranslatedSegment, TranslateRequest } from '~/modules/api/schemas/translate';
import { segmentText } from '~/modules/translator/segmentation/segment-text';

/** Rebuilds the segments of a stored translation. It is one segment when the two texts differ in their sentence count. */
export function alignSentences({ text, source, target }: TranslateRequest, result: string): TranslatedSegment[] {
    const sourceSentences = segmentText(text, source).sentences;
    const resultSentences = segmentText(result, target).sentences;
    const count = sourceSentences.length;
    if (count === 0 || count !== resultSentences.length) {
        return [{ index: 0, count: 1, result, sourceStart: 0, sourceEnd: text.length }];
    }
    const resultBoundaries = [0, ...resultSentences.slice(0, -1).map(sentence => sentence.end), result.length];
    return sourceSentences.map(({ start, end }, index) => ({
        index,
        count,
        result: result.slice(resultBoundaries[index], resultBoundaries[index + 1]),
        sourceStart: start,
        sourceEnd: end,
    }));
}
