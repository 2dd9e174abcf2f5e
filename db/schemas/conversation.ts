import { z } from 'zod';
import { languageSchema } from '~/modules/language';

const turnSchema = z.object({
    id: z.string(),
    /** The half in which the turn was spoken or typed. */
    side: z.enum(['top', 'bottom']),
    /** The language of `original`. */
    lang: languageSchema,
    original: z.string(),
    translated: z.string(),
    /** True for a word-by-word translation. */
    isApproximate: z.boolean(),
    /** The history item that a correction updates. It is absent when the turn has no item of its own. */
    translationId: z.string().optional(),
    at: z.iso.datetime(),
});
export type Turn = z.infer<typeof turnSchema>;
export type Side = Turn['side'];

export const conversationSchema = z.object({ id: z.string(), startedAt: z.iso.datetime(), turns: z.array(turnSchema).min(1) });
export type ConversationSession = z.infer<typeof conversationSchema>;
