import { z } from 'zod';

export const packManifestSchema = z.object({
    version: z.string().regex(/^[0-9a-f]+$/),
    formatVersion: z.number(),
    /** A `basic` pack has the built-in dictionary and no neural model. */
    edition: z.enum(['basic', 'full']),
    sizeBytes: z.number(),
    unpackedBytes: z.number(),
    entries: z.number(),
    sha256: z.string(),
    /** `chunkHashes[i]` is the SHA-256 of the `chunkBytes` archive bytes from offset `i * chunkBytes`. */
    chunkBytes: z.number(),
    chunkHashes: z.array(z.string()),
});
export type PackManifest = z.infer<typeof packManifestSchema>;
