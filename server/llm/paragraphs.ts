import type { SegmentLine } from '~/modules/api/schemas/translate';

const PARAGRAPH_BREAK = /\n\s*\n/;

/** Merges the sentences of each paragraph of `text` into one line. */
export function mergeIntoParagraphs(text: string, sentences: SegmentLine[]): SegmentLine[] {
    const paragraphs: SegmentLine[] = [];
    for (const sentence of sentences) {
        const paragraph = paragraphs.at(-1);
        if (paragraph && !PARAGRAPH_BREAK.test(text.slice(paragraph.sourceEnd, sentence.sourceStart))) {
            paragraph.result += sentence.result;
            paragraph.sourceEnd = sentence.sourceEnd;
        } else {
            paragraphs.push({ ...sentence });
        }
    }
    return paragraphs.map((paragraph, index) => ({ ...paragraph, index, count: paragraphs.length }));
}

/** Returns the part of `text` that `paragraphs[index].result` stands for, gaps included. */
export function getParagraphSource(text: string, paragraphs: SegmentLine[], index: number): string {
    const start = index === 0 ? 0 : paragraphs[index - 1].sourceEnd;
    const end = index === paragraphs.length - 1 ? text.length : paragraphs[index].sourceEnd;
    return text.slice(start, end);
}
