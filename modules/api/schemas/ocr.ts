import { z } from 'zod';

/** Fractions (0 to 1) of the image's width and height, after its EXIF orientation is applied. */
export const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
export type Box = z.infer<typeof boxSchema>;

/** `box` encloses the text when it is turned clockwise around its center by `tilt` degrees, from -45 to 45. */
export const textBlockSchema = z.object({ text: z.string(), box: boxSchema, tilt: z.number().optional() });
export type TextBlock = z.infer<typeof textBlockSchema>;

/** The clockwise turn, in degrees, that makes the text of an image upright. */
export const rotationSchema = z.literal([0, 90, 180, 270]);
export type Rotation = z.infer<typeof rotationSchema>;

/** `text` is the text of `blocks`, in reading order and separated by blank lines. A block has no blank line. */
export const ocrResponseSchema = z.object({ text: z.string(), blocks: z.array(textBlockSchema), rotation: rotationSchema.optional() });
export type OcrResponse = z.infer<typeof ocrResponseSchema>;
