import type { AdBanner } from './ad-banner';
import type { TranslationService } from './api/translation-service';
import type { AudioDevice } from './device/audio';
import type { FileStore } from './device/file-store';
import type { InferenceRuntime } from './device/inference';
import type { PhotoDevice } from './device/photos';
import type { Sharing } from './device/sharing';

/** The backend and the device features, which an entry point constructs and injects. */
export interface Services {
    translation: TranslationService;
    /** Undefined in a build without an ad vendor. */
    AdBanner?: AdBanner;
    files: FileStore;
    inference: InferenceRuntime;
    audio: AudioDevice;
    sharing: Sharing;
    photos: PhotoDevice;
}
