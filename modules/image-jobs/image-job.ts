import { z } from 'zod';
import { rotationSchema, textBlockSchema } from '~/modules/api/schemas/ocr';
import { languageSchema } from '~/modules/language';

const jobBlockSchema = textBlockSchema.extend({ translation: z.string().nullable() });
export type JobBlock = z.infer<typeof jobBlockSchema>;

const jobPageSchema = z.object({
    /** A path in the FileStore. */
    photoPath: z.string(),
    width: z.number(),
    height: z.number(),
    rotation: rotationSchema,
    /** Null until the page is recognized. */
    blocks: z.array(jobBlockSchema).nullable(),
});
export type JobPage = z.infer<typeof jobPageSchema>;

const jobErrorSchema = z.enum([
    'no_text',
    'unreadable_photo',
    'unreachable',
    'busy',
    'recognition_failed',
    'translation_failed',
    'save_failed',
]);
export type JobError = z.infer<typeof jobErrorSchema>;

export const imageJobSchema = z.object({
    id: z.string(),
    kind: z.enum(['image', 'document']),
    status: z.enum(['pending', 'processing', 'done', 'failed']),
    error: jobErrorSchema.nullable(),
    pages: z.array(jobPageSchema).min(1),
    /** These two summarize `pages`: see `summarizePages`. */
    photoUri: z.string(),
    recognizedText: z.string().nullable(),
    sourceLang: languageSchema,
    /** True once the user has set the direction, which then no longer follows the recognized text. */
    isDirectionChosen: z.boolean(),
    translationId: z.string().nullable(),
    createdAt: z.iso.datetime(),
});
export type ImageJob = z.infer<typeof imageJobSchema>;
export type JobKind = ImageJob['kind'];

const PARAGRAPH_BREAK = '\n\n';

export function splitParagraphs(text: string): string[] {
    return text
        .split(/\n\s*\n/)
        .map(paragraph => paragraph.trim())
        .filter(Boolean);
}

export function getBlocks(pages: JobPage[]): JobBlock[] {
    return pages.flatMap(page => page.blocks ?? []);
}

export function getTranslatedText(job: ImageJob): string {
    return getBlocks(job.pages)
        .flatMap(block => block.translation || [])
        .join(PARAGRAPH_BREAK);
}

/** Returns `pages` with the first photo's path and, once every page is recognized, the whole text. */
export function summarizePages(pages: JobPage[]): Pick<ImageJob, 'pages' | 'photoUri' | 'recognizedText'> {
    const texts = getBlocks(pages).map(block => block.text);
    return { pages, photoUri: pages[0].photoPath, recognizedText: pages.every(page => page.blocks) ? texts.join(PARAGRAPH_BREAK) : null };
}

export function updatePage(job: ImageJob, photoPath: string, changes: Partial<JobPage>): ImageJob {
    return { ...job, ...summarizePages(job.pages.map(page => (page.photoPath === photoPath ? { ...page, ...changes } : page))) };
}

/** Replaces each block by the result of `replaceBlock`, whose `blockIndex` counts through all pages. */
export function replaceBlocks(job: ImageJob, replaceBlock: (block: JobBlock, blockIndex: number) => JobBlock | JobBlock[]): ImageJob {
    let blockIndex = 0;
    const pages = job.pages.map(page => ({ ...page, blocks: page.blocks?.flatMap(block => replaceBlock(block, blockIndex++)) ?? null }));
    return { ...job, ...summarizePages(pages) };
}

/** Gives each block its paragraph of `resultText`. The last block takes any further paragraphs. */
export function assignTranslation(job: ImageJob, resultText: string): ImageJob {
    const paragraphs = splitParagraphs(resultText);
    const lastIndex = getBlocks(job.pages).length - 1;
    return replaceBlocks(job, (block, index) => ({
        ...block,
        translation: paragraphs.slice(index, index === lastIndex ? undefined : index + 1).join(PARAGRAPH_BREAK),
    }));
}
