import { LRUCache } from 'lru-cache';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SynthesizeRequest } from '~/modules/api/schemas/speech';
import { ServiceError } from '~/modules/api/service-error';
import type { TranslationService } from '~/modules/api/translation-service';
import type { AudioDevice } from '~/modules/device/audio';
import type { Language } from '~/modules/language';
import { splitForSynthesis } from './split-for-synthesis';

/** About a minute and a half of speech, so that a replay starts at once. */
const MAX_CACHE_BYTES = 4_000_000;

export interface SpeakerDependencies {
    audio: AudioDevice;
    service: Pick<TranslationService, 'speak'>;
    checkIsOnline(): Promise<boolean>;
    loadSpeechRate(): Promise<number>;
}

export interface Utterance {
    /** Identifies the component that started the utterance. */
    ownerId: string;
    text: string;
    lang: Language;
}

export interface SpeakerState {
    utterance?: Utterance;
    /** True until the utterance's first sentence plays. */
    isLoading: boolean;
}

/** Reads one text aloud at a time. */
export interface Speaker {
    store: StoreApi<SpeakerState>;
    /** Replaces the current utterance, and resolves when it ends or is stopped. Rejects with the code `offline` without a network. */
    speakUtterance(utterance: Utterance): Promise<void>;
    stopSpeaking(): void;
    /** Stops, and ignores new utterances until `signal` aborts. */
    muteUntilAborted(signal: AbortSignal): void;
}

export function createSpeaker({ audio, service, checkIsOnline, loadSpeechRate }: SpeakerDependencies): Speaker {
    const store = createStore<SpeakerState>(() => ({ isLoading: false }));
    const wavCache = new LRUCache<string, Uint8Array>({ maxSize: MAX_CACHE_BYTES, sizeCalculation: (wav, key) => wav.length + key.length });
    let playback: AbortController | undefined;
    let muteSignal: AbortSignal | undefined;

    async function synthesizeWav(request: SynthesizeRequest, signal: AbortSignal): Promise<Uint8Array> {
        const cacheKey = JSON.stringify(request);
        const wav = wavCache.get(cacheKey) ?? (await service.speak(request, signal));
        wavCache.set(cacheKey, wav);
        return wav;
    }

    /** Plays each sentence while the next one is synthesized. */
    async function playSentences({ text, lang }: Utterance, signal: AbortSignal): Promise<void> {
        const [isOnline, rate] = await Promise.all([checkIsOnline(), loadSpeechRate()]);
        if (!isOnline) {
            throw new ServiceError('offline', 'Speech synthesis requires a network connection');
        }
        let currentPlayback: Promise<void> | undefined;
        for (const sentence of splitForSynthesis(text, lang)) {
            const [wav] = await Promise.all([synthesizeWav({ text: sentence, lang, rate }, signal), currentPlayback]);
            if (signal.aborted) {
                return;
            }
            store.setState({ isLoading: false });
            currentPlayback = audio.playWav(wav, signal);
        }
        await currentPlayback;
    }

    function stopSpeaking(): void {
        if (playback) {
            playback.abort();
            playback = undefined;
            store.setState({ utterance: undefined, isLoading: false });
            // A failure only means that another app's audio does not resume by itself.
            audio.releaseAudioFocus().catch(() => undefined);
        }
    }

    async function speakUtterance(utterance: Utterance): Promise<void> {
        if (muteSignal && !muteSignal.aborted) {
            return;
        }
        playback?.abort();
        playback = new AbortController();
        const { signal } = playback;
        store.setState({ utterance, isLoading: true });
        try {
            await playSentences(utterance, signal);
        } catch (error) {
            if (!signal.aborted) {
                throw error;
            }
        } finally {
            if (!signal.aborted) {
                stopSpeaking();
            }
        }
    }

    function muteUntilAborted(signal: AbortSignal): void {
        muteSignal = signal;
        stopSpeaking();
    }

    return { store, speakUtterance, stopSpeaking, muteUntilAborted };
}
