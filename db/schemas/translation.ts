import { z } from 'zod';
import { languageSchema } from '~/modules/language';

export const MAX_HISTORY_SIZE = 500;

export const translationSchema = z.object({
    id: z.string(),
    sourceLang: languageSchema,
    targetLang: languageSchema,
    sourceText: z.string(),
    resultText: z.string(),
    mode: z.enum(['text', 'voice', 'image', 'document', 'conversation']),
    engine: z.enum(['online', 'offline']),
    /** True for a word-by-word result. */
    isApproximate: z.boolean(),
    createdAt: z.iso.datetime(),
});
export type Translation = z.infer<typeof translationSchema>;
export type TranslationMode = Translation['mode'];
export type NewTranslation = Omit<Translation, 'id' | 'createdAt'>;

export function isPhotoTranslation({ mode }: Translation): boolean {
    return mode === 'image' || mode === 'document';
}
