import { RECORDING_SAMPLE_RATE, type AudioDevice, type Waveform } from '~/modules/device/audio';

/** About 100 ms, and a multiple of the 128 samples that a worklet receives at a time. */
const CHUNK_SAMPLE_COUNT = 1536;
const PROCESSOR_NAME = 'chunk-recorder';
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    chunk = new Float32Array(${CHUNK_SAMPLE_COUNT});
    sampleCount = 0;

    process([[samples]]) {
        if (samples) {
            this.chunk.set(samples, this.sampleCount);
            this.sampleCount = (this.sampleCount + samples.length) % this.chunk.length;
            if (this.sampleCount === 0) {
                this.port.postMessage(this.chunk);
            }
        }
        return true;
    }
});`;
/** Unprocessed audio, as the phones deliver it. */
const MICROPHONE_CONSTRAINTS = { audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

function stopTracks(stream: MediaStream): void {
    stream.getTracks().forEach(track => track.stop());
}

async function requestMicrophonePermission(): Promise<boolean> {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    if (state !== 'prompt') {
        return state === 'granted';
    }
    try {
        stopTracks(await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS));
        return true;
    } catch {
        return false;
    }
}

async function startRecording(onChunk: (chunk: Waveform) => void, signal: AbortSignal): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS);
    const context = new AudioContext({ sampleRate: RECORDING_SAMPLE_RATE });
    await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`);
    const recorder = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 });
    recorder.port.onmessage = (event: MessageEvent<Float32Array>) => onChunk({ samples: event.data, sampleRate: context.sampleRate });
    context.createMediaStreamSource(stream).connect(recorder);

    const closeMicrophone = (): void => {
        recorder.port.onmessage = null;
        stopTracks(stream);
        void context.close();
    };
    if (signal.aborted) {
        closeMicrophone();
    } else {
        signal.addEventListener('abort', closeMicrophone);
    }
}

async function playWav(wav: Uint8Array, signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
        return;
    }
    const element = new Audio(URL.createObjectURL(new Blob([new Uint8Array(wav)], { type: 'audio/wav' })));
    try {
        await new Promise((resolve, reject) => {
            signal.addEventListener('abort', resolve);
            element.addEventListener('ended', resolve);
            element.play().catch(reject);
        });
    } finally {
        element.pause();
        URL.revokeObjectURL(element.src);
    }
}

export function createBrowserAudio(): AudioDevice {
    return {
        requestMicrophonePermission,
        startRecording,
        playWav,
        releaseAudioFocus: async () => undefined,
    };
}
