import { z } from 'zod';
import { speechRateSchema } from '~/modules/api/schemas/speech';
import { directionSchema, formalitySchema, languageSchema, type Formality } from '~/modules/language';

export const settingsSchema = z.object({
    defaultDirection: directionSchema,
    speechRate: speechRateSchema,
    autoSpeak: z.boolean(),
    appearance: z.enum(['system', 'light', 'dark']),
    interfaceLanguage: z.enum(['system', ...languageSchema.options]),
    formality: z.enum(['auto', ...formalitySchema.options]),
    cardFrontLanguage: languageSchema,
    hasOfferedPack: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
    defaultDirection: 'en-nl',
    speechRate: 1,
    autoSpeak: false,
    appearance: 'system',
    interfaceLanguage: 'system',
    formality: 'auto',
    cardFrontLanguage: 'en',
    hasOfferedPack: false,
};

export function getRequestFormality(setting: Settings['formality']): Formality | undefined {
    return setting === 'auto' ? undefined : setting;
}
