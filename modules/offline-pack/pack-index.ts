import { z } from 'zod';
import { packManifestSchema } from '~/modules/api/schemas/offline-pack';

export const packIndexSchema = z.object({
    /** The pack in use. Its files were complete before it was written here. */
    installed: packManifestSchema.optional(),
    /** The pack whose installation has started and can be resumed. */
    pending: packManifestSchema.optional(),
});
export type PackIndex = z.infer<typeof packIndexSchema>;

export interface PackIndexRepository {
    readIndex(): Promise<PackIndex>;
    /** Replaces the index atomically. */
    writeIndex(index: PackIndex): Promise<void>;
}
