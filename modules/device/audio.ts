/** Mono PCM audio, with samples from -1 to 1. */
export interface Waveform {
    samples: Float32Array;
    sampleRate: number;
}

export const RECORDING_SAMPLE_RATE = 16_000;

/** The microphone and the loudspeaker. Callers use one of the two at a time. */
export interface AudioDevice {
    /** Returns whether the app may record, and shows the system prompt when the user has not decided yet. */
    requestMicrophonePermission(): Promise<boolean>;
    /**
     * Resolves once the microphone is open, and releases it when `signal` aborts. `onChunk` receives about 100 ms at a time, at
     * RECORDING_SAMPLE_RATE unless the hardware lacks that rate.
     */
    startRecording(onChunk: (chunk: Waveform) => void, signal: AbortSignal): Promise<void>;
    /** Resolves when `wav` has played to its end or `signal` aborts. Other apps' audio is paused until `releaseAudioFocus`. */
    playWav(wav: Uint8Array, signal: AbortSignal): Promise<void>;
    releaseAudioFocus(): Promise<void>;
}
