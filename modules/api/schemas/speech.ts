import { z } from 'zod';
import { languageSchema } from '~/modules/language';
import { MAX_TEXT_LENGTH } from './translate';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;
export const speechRateSchema = z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE);

export const synthesizeRequestSchema = z.object({
    text: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
    lang: languageSchema,
    rate: speechRateSchema.default(1),
});
export type SynthesizeRequest = z.infer<typeof synthesizeRequestSchema>;

export const MAX_RECORDING_SECONDS = 120;

export const transcribeQuerySchema = z.object({ lang: languageSchema });
export const transcribeResponseSchema = z.object({ text: z.string() });
