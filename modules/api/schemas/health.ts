import { z } from 'zod';

export const capabilityNameSchema = z.enum(['translation', 'llm', 'dictionary', 'offlinePack', 'ocr', 'transcription', 'synthesis']);
export type CapabilityName = z.infer<typeof capabilityNameSchema>;

export const capabilityStatusSchema = z.enum(['ready', 'preparing', 'unavailable']);
export type CapabilityStatus = z.infer<typeof capabilityStatusSchema>;

export const healthSchema = z.object({
    capabilities: z.record(capabilityNameSchema, capabilityStatusSchema),
    /** The cause and remedy for each unavailable capability. */
    reasons: z.partialRecord(capabilityNameSchema, z.string()),
});
export type Health = z.infer<typeof healthSchema>;
