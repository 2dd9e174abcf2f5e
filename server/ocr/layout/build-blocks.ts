import type { TextBlock } from '~/modules/api/schemas/ocr';
import type { Language } from '~/modules/language';
import type { GrayImage } from '../gray-image';
import type { RecognizedLine } from '../remove-noise';
import { attachValues } from './attach-values';
import { groupParagraphs } from './group-paragraphs';
import { formatParagraphText } from './paragraph-text';
import { sortInReadingOrder } from './reading-order';
import { createRows } from './rows';
import { measureTiltedBox } from './tilted-box';

/** Arranges `lines` into paragraphs in reading order. */
export function buildBlocks(lines: RecognizedLine[], image: GrayImage, language: Language): TextBlock[] {
    const paragraphs = groupParagraphs(attachValues(createRows(lines, language)));
    return sortInReadingOrder(paragraphs).map(paragraph => ({
        text: formatParagraphText(paragraph, language),
        ...measureTiltedBox(paragraph, image),
    }));
}
