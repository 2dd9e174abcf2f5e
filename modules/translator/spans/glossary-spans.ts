import type { GlossaryPiece } from '~/modules/translator/glossary/glossary';
import type { ProtectSpan } from './span-table';

/** The model copies a short target-language term and fits the grammar to it. It rewords a longer one, which needs a placeholder. */
const SHORT_TERM = /^[\p{L}'-]+(?: [\p{L}'-]+){0,3}$/u;

/** Joins the glossary's `pieces` into one sentence in which those with a fixed translation are masked. */
export function protectGlossaryPieces(pieces: GlossaryPiece[], protectSpan: ProtectSpan): string {
    return pieces
        .map(({ text, translation }) =>
            translation === undefined
                ? text
                : protectSpan({ translation, inlineText: SHORT_TERM.test(translation) ? translation : undefined }),
        )
        .join('');
}
