import { RECORDING_SAMPLE_RATE, type AudioDevice, type Waveform } from '~/modules/device/audio';

const CHUNK_SECONDS = 0.1;

/** Returns `seconds` of a 200 Hz tone in the chunks that a microphone delivers. An `amplitude` of 0 is silence. */
export function createToneChunks(seconds: number, amplitude = 0.3): Waveform[] {
    const samples = Float32Array.from(
        { length: CHUNK_SECONDS * RECORDING_SAMPLE_RATE },
        (_, index) => amplitude * Math.sin((2 * Math.PI * 200 * index) / RECORDING_SAMPLE_RATE),
    );
    return Array.from({ length: Math.round(seconds / CHUNK_SECONDS) }, () => ({ samples, sampleRate: RECORDING_SAMPLE_RATE }));
}

export interface FakeAudio extends AudioDevice {
    isPermissionGranted: boolean;
    /** When set, `startRecording` rejects with it. */
    recordingError?: Error;
    /** When true, a playback lasts until `finishPlayback` or its abort; otherwise it ends at once. */
    isPlaybackManual: boolean;
    isRecording: boolean;
    isPlaying: boolean;
    playedWavs: Uint8Array[];
    /** Delivers a tone to the current recording. */
    emitAudio(seconds: number, amplitude?: number): void;
    finishPlayback(): void;
    /** The fake service returns a text's bytes as its audio. */
    getPlayedTexts(): string[];
}

export function createFakeAudio(): FakeAudio {
    let deliverChunk: ((chunk: Waveform) => void) | undefined;
    let playback: { signal: AbortSignal; resolve(): void } | undefined;

    const audio: FakeAudio = {
        isPermissionGranted: true,
        isPlaybackManual: false,
        isRecording: false,
        isPlaying: false,
        playedWavs: [],

        requestMicrophonePermission: async () => audio.isPermissionGranted,

        async startRecording(onChunk, signal) {
            if (audio.recordingError) {
                throw audio.recordingError;
            }
            deliverChunk = onChunk;
            audio.isRecording = !signal.aborted;
            signal.addEventListener('abort', () => (audio.isRecording = false));
        },

        emitAudio(seconds, amplitude) {
            for (const chunk of createToneChunks(seconds, amplitude)) {
                if (audio.isRecording) {
                    deliverChunk?.(chunk);
                }
            }
        },

        async playWav(wav, signal) {
            if (signal.aborted) {
                return;
            }
            audio.playedWavs.push(wav);
            if (audio.isPlaybackManual) {
                audio.isPlaying = true;
                signal.addEventListener('abort', () => playback?.signal === signal && audio.finishPlayback());
                await new Promise<void>(resolve => (playback = { signal, resolve }));
            }
        },

        finishPlayback() {
            audio.isPlaying = false;
            playback?.resolve();
            playback = undefined;
        },

        getPlayedTexts: () => audio.playedWavs.map(wav => new TextDecoder().decode(wav)),

        releaseAudioFocus: async () => undefined,
    };
    return audio;
}
