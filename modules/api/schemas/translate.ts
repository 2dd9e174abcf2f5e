import { z } from 'zod';
import { formalitySchema, languageSchema } from '~/modules/language';

export const MAX_TEXT_LENGTH = 5000;
export const NDJSON_MEDIA_TYPE = 'application/x-ndjson';

export const translateRequestSchema = z
    .object({
        text: z.string().max(MAX_TEXT_LENGTH),
        source: languageSchema,
        target: languageSchema,
        formality: formalitySchema.optional(),
        skipLlm: z.boolean().optional(),
    })
    .refine(request => request.source !== request.target, { path: ['target'], message: 'must differ from source' });
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export const serverEngineSchema = z.enum(['llm', 'neural', 'lexicon']);
export type ServerEngine = z.infer<typeof serverEngineSchema>;

export const translateResponseSchema = z.object({ result: z.string(), engine: serverEngineSchema });
export type TranslateResponse = z.infer<typeof translateResponseSchema>;

/**
 * The translation of `text.slice(sourceStart, sourceEnd)`. `result` starts with the gap before the segment, and the last segment also
 * ends with the gap after it, so the concatenated results are the whole translation. A text has at least one segment.
 */
export const translatedSegmentSchema = z.object({
    index: z.number(),
    count: z.number(),
    result: z.string(),
    sourceStart: z.number(),
    sourceEnd: z.number(),
});
export type TranslatedSegment = z.infer<typeof translatedSegmentSchema>;

/** One line of an NDJSON response. The stream is complete when `index + 1 === count`. */
export const segmentLineSchema = translatedSegmentSchema.extend({ engine: serverEngineSchema });
export type SegmentLine = z.infer<typeof segmentLineSchema>;
