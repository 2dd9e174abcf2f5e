import escapeHtml from 'escape-html';
import { getOtherLanguage } from '~/modules/language';
import type { ImageJob, JobBlock } from './image-job';

export interface DocumentHtmlOptions {
    title: string;
    subtitle: string;
    /** The heading of each page, for a document of several pages. */
    pageHeadings: string[];
    includesOriginal: boolean;
}

const STYLE = `
@page { margin: 20mm; }
body { margin: 0; font: 11.5pt/1.5 -apple-system, Roboto, sans-serif; color: #1f1f1f; }
header { margin-bottom: 18pt; padding-bottom: 8pt; border-bottom: 1.5pt solid #1677ff; }
h1 { margin: 0; font-size: 17pt; }
h2, small, .original { font-size: 9.5pt; color: #666; }
h2 { margin: 18pt 0 8pt; page-break-after: avoid; }
p { margin: 0 0 10pt; white-space: pre-wrap; overflow-wrap: anywhere; }
.original { margin-top: -6pt; padding-left: 8pt; border-left: 1.5pt solid #ddd; }`;

/** Returns the page that becomes the PDF of `job`. All text is escaped, so recognized text cannot become markup. */
export function formatDocumentHtml(job: ImageJob, { title, subtitle, pageHeadings, includesOriginal }: DocumentHtmlOptions): string {
    function formatBlock({ text, translation }: JobBlock): string {
        const original = `<p class="original" lang="${job.sourceLang}">${escapeHtml(text)}</p>`;
        return `<p>${escapeHtml(translation ?? '')}</p>${includesOriginal ? original : ''}`;
    }

    const sections = job.pages.map((page, index) => {
        const heading = job.pages.length > 1 ? `<h2>${escapeHtml(pageHeadings[index])}</h2>` : '';
        return `<section>${heading}${(page.blocks ?? []).map(formatBlock).join('')}</section>`;
    });
    return `<!DOCTYPE html>
<html lang="${getOtherLanguage(job.sourceLang)}">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE}</style></head>
<body><header><h1>${escapeHtml(title)}</h1><small>${escapeHtml(subtitle)}</small></header>${sections.join('')}</body>
</html>`;
}
