import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_RECORDING_SECONDS } from '~/modules/api/schemas/speech';
import { hasErrorCode } from '~/modules/api/service-error';
import type { TranslationService } from '~/modules/api/translation-service';
import type { AudioDevice, Waveform } from '~/modules/device/audio';
import type { Language } from '~/modules/language';
import { LiveTranscriber } from './live-transcriber';
import { computePower } from './samples';
import type { Speaker } from './speaker';

export const LEVEL_HISTORY_LENGTH = 48;
/** The levels 0 and 1 of the meter, in dBFS. */
const MIN_LEVEL_DB = -60;
const MAX_LEVEL_DB = -15;
/** The recording ends after this many failed refreshes in a row, so that nobody speaks for minutes in vain. */
const MAX_FAILURE_COUNT = 3;

export type VoiceInputError = 'offline' | 'permissionDenied' | 'microphoneFailed' | 'noSpeech' | 'preparing' | 'unavailable' | 'failed';

export interface VoiceInputState {
    status: 'idle' | 'starting' | 'listening' | 'transcribing';
    /** The text so far. It stays after an error, so that it can still be used. */
    transcript: string;
    /** The loudness of the latest chunks from 0 to 1, newest first. */
    levels: number[];
    recordedSeconds: number;
    /** Why the last recording gave no transcript. */
    error?: VoiceInputError;
}

export interface VoiceInputDependencies {
    audio: AudioDevice;
    service: Pick<TranslationService, 'transcribe'>;
    speaker: Pick<Speaker, 'muteUntilAborted'>;
    checkIsOnline(): Promise<boolean>;
}

export interface VoiceInput {
    store: StoreApi<VoiceInputState>;
    /** Records until `stopRecording` or MAX_RECORDING_SECONDS. Resolves to the transcript, or to undefined after an error or `cancelRecording`. */
    recordTranscript(lang: Language): Promise<string | undefined>;
    stopRecording(): void;
    /** Discards the recording and resets the state. */
    cancelRecording(): void;
    dismissError(): void;
}

const IDLE_STATE: VoiceInputState = { status: 'idle', transcript: '', levels: [], recordedSeconds: 0, error: undefined };

type RecordingOutcome = { transcript: string } | { error: VoiceInputError };

interface Recording {
    /** Aborted when the microphone is to be released. */
    microphone: AbortController;
    /** Aborted when the outcome is no longer needed. */
    cancellation: AbortController;
}

function computeLevel(samples: Float32Array): number {
    const decibels = 10 * Math.log10(computePower(samples));
    return Math.max(0, Math.min(1, (decibels - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB)));
}

function waitForAbort(signal: AbortSignal): Promise<void> {
    return new Promise(resolve => (signal.aborted ? resolve() : signal.addEventListener('abort', () => resolve())));
}

/** Returns the server's state when that is the cause of `error`. */
function findCapabilityError(error: unknown): VoiceInputError | undefined {
    return (['preparing', 'unavailable'] as const).find(code => hasErrorCode(error, code));
}

export function createVoiceInput({ audio, service, speaker, checkIsOnline }: VoiceInputDependencies): VoiceInput {
    const store = createStore<VoiceInputState>(() => IDLE_STATE);
    let currentRecording: Recording | undefined;

    function updateState(recording: Recording, changes: Partial<VoiceInputState>): void {
        if (!recording.cancellation.signal.aborted) {
            store.setState(changes);
        }
    }

    function measureChunk(recording: Recording, { samples, sampleRate }: Waveform): void {
        const state = store.getState();
        const recordedSeconds = state.recordedSeconds + samples.length / sampleRate;
        updateState(recording, { recordedSeconds, levels: [computeLevel(samples), ...state.levels].slice(0, LEVEL_HISTORY_LENGTH) });
        if (recordedSeconds >= MAX_RECORDING_SECONDS) {
            recording.microphone.abort();
        }
    }

    function createTranscriber(recording: Recording, lang: Language): LiveTranscriber {
        let failureCount = 0;
        const transcriber = new LiveTranscriber({
            transcribeWav: (wav, signal) => service.transcribe(wav, lang, signal),
            onTranscript(transcript) {
                failureCount = 0;
                updateState(recording, { transcript });
            },
            onError(error) {
                failureCount++;
                if (failureCount === MAX_FAILURE_COUNT || findCapabilityError(error)) {
                    recording.microphone.abort();
                }
            },
        });
        recording.cancellation.signal.addEventListener('abort', () => transcriber.cancel());
        return transcriber;
    }

    async function openMicrophone(recording: Recording, transcriber: LiveTranscriber): Promise<VoiceInputError | undefined> {
        try {
            if (!(await audio.requestMicrophonePermission())) {
                return 'permissionDenied';
            }
            await audio.startRecording(chunk => {
                transcriber.addChunk(chunk);
                measureChunk(recording, chunk);
            }, recording.microphone.signal);
            return undefined;
        } catch {
            return 'microphoneFailed';
        }
    }

    async function runRecording(recording: Recording, lang: Language): Promise<RecordingOutcome> {
        const transcriber = createTranscriber(recording, lang);
        const startError = (await checkIsOnline()) ? await openMicrophone(recording, transcriber) : 'offline';
        if (startError) {
            return { error: startError };
        }
        updateState(recording, { status: 'listening' });
        await waitForAbort(recording.microphone.signal);
        updateState(recording, { status: 'transcribing' });
        try {
            const transcript = await transcriber.finish();
            return transcript ? { transcript } : { error: 'noSpeech' };
        } catch (error) {
            return { error: findCapabilityError(error) ?? ((await checkIsOnline()) ? 'failed' : 'offline') };
        }
    }

    function stopRecording(): void {
        currentRecording?.microphone.abort();
    }

    function cancelRecording(): void {
        currentRecording?.cancellation.abort();
        stopRecording();
        store.setState(IDLE_STATE);
    }

    async function recordTranscript(lang: Language): Promise<string | undefined> {
        cancelRecording();
        const recording = { microphone: new AbortController(), cancellation: new AbortController() };
        currentRecording = recording;
        speaker.muteUntilAborted(recording.microphone.signal);
        updateState(recording, { status: 'starting' });

        const outcome = await runRecording(recording, lang).finally(() => recording.microphone.abort());
        updateState(recording, { status: 'idle', ...outcome });
        return 'transcript' in outcome && !recording.cancellation.signal.aborted ? outcome.transcript : undefined;
    }

    function dismissError(): void {
        store.setState({ error: undefined });
    }

    return { store, recordTranscript, stopRecording, cancelRecording, dismissError };
}
