import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import type { TranslationService } from '~/modules/api/translation-service';
import type { FileStore } from '~/modules/device/file-store';

/** `verifying` checks the chunks of an earlier attempt. A new chunk is checked as it arrives. */
export type InstallPhase = 'verifying' | 'downloading' | 'extracting' | 'activating';

export interface InstallProgress {
    phase: InstallPhase;
    /** The bytes of the archive that `phase` has processed. */
    completedBytes: number;
}

export interface InstallDependencies {
    files: FileStore;
    service: Pick<TranslationService, 'fetchPack'>;
    computeSha256(bytes: Uint8Array): Promise<string>;
}

/** What each step of one installation works with. */
export interface InstallTask extends InstallDependencies {
    manifest: PackManifest;
    signal: AbortSignal;
    onProgress(progress: InstallProgress): void;
}
