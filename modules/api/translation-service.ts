import type { Language } from '~/modules/language';
import type { DictionaryEntry, Suggestion } from './schemas/dictionary';
import type { Health } from './schemas/health';
import type { OcrResponse } from './schemas/ocr';
import type { PackManifest } from './schemas/offline-pack';
import type { SynthesizeRequest } from './schemas/speech';
import type { TranslatedSegment, TranslateRequest, TranslateResponse } from './schemas/translate';

export interface TranslateOptions {
    signal?: AbortSignal;
    /** Called for each segment, in order. */
    onSegment?: (segment: TranslatedSegment) => void;
}

/** The backend. Each method makes one request and rejects with a `ServiceError`. */
export interface TranslationService {
    checkHealth(): Promise<Health>;
    translate(request: TranslateRequest, options?: TranslateOptions): Promise<TranslateResponse>;
    lookup(word: string, lang: Language, signal?: AbortSignal): Promise<DictionaryEntry>;
    suggestWords(prefix: string, lang: Language, signal?: AbortSignal): Promise<Suggestion[]>;
    /** Returns the text spoken in `wav`, or an empty string when it has no speech. */
    transcribe(wav: Uint8Array, lang: Language, signal?: AbortSignal): Promise<string>;
    /** Returns a WAV file. */
    speak(request: SynthesizeRequest, signal?: AbortSignal): Promise<Uint8Array>;
    recognize(image: Uint8Array, lang: Language, signal?: AbortSignal): Promise<OcrResponse>;
    fetchPackManifest(signal?: AbortSignal): Promise<PackManifest>;
    /** Returns one chunk of the archive. Rejects with the code `pack_changed` when the server no longer has `manifest.version`. */
    fetchPack(manifest: PackManifest, chunkIndex: number, signal?: AbortSignal): Promise<Uint8Array>;
}
