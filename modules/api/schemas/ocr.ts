import { z } from 'zod';

/** Fractions (0 to 1) of the image's width and height, after its EXIF orientation is applied. */
export const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
export type Box = z.infer<typeof boxSchema>;

export const textBlockSchema = z.object({ text: z.string(), box: boxSchema });
export type TextBlock = z.infer<typeof textBlockSchema>;

export const ocrResponseSchema = z.object({ text: z.string(), blocks: z.array(textBlockSchema) });
export type OcrResponse = z.infer<typeof ocrResponseSchema>;
