import { RECORDING_SAMPLE_RATE, type Waveform } from '~/modules/device/audio';
import { encodeWav } from './encode-wav';
import { concatenateSamples, findQuietestPause } from './samples';

const REFRESH_INTERVAL_SECONDS = 1;
/** No request has more audio than this, however long the recording is. */
export const MAX_WINDOW_SECONDS = 15;
/** A shorter window is never split, because Whisper is more accurate with context. */
const MIN_SPLIT_WINDOW_SECONDS = 8;
const MIN_COMMIT_SECONDS = 4;
/** A pause is at least 15 dB below the window's mean. */
const MAX_PAUSE_RELATIVE_POWER = 0.03;

export interface LiveTranscriberOptions {
    transcribeWav(wav: Uint8Array, signal: AbortSignal): Promise<string>;
    /** Receives the whole transcript so far. Its end may still change. */
    onTranscript(transcript: string): void;
    /** Reports a failed refresh. Its audio is kept and sent again. */
    onError(error: unknown): void;
}

/**
 * Transcribes a recording while it grows, with one request in flight. Audio up to a pause is committed: transcribed a last time and
 * discarded. The audio after it is pending, and is previewed again at each refresh.
 */
export class LiveTranscriber {
    private sampleRate = RECORDING_SAMPLE_RATE;
    private pendingParts: Float32Array[] = [];
    private readonly committedTexts: string[] = [];
    private sampleCountSinceRefresh = 0;
    private currentRefresh?: Promise<void>;
    private readonly previewRequests = new AbortController();
    private readonly commitRequests = new AbortController();

    constructor(private readonly options: LiveTranscriberOptions) {}

    addChunk({ samples, sampleRate }: Waveform): void {
        this.sampleRate = sampleRate;
        this.pendingParts.push(samples);
        this.sampleCountSinceRefresh += samples.length;
        if (!this.currentRefresh && this.sampleCountSinceRefresh >= REFRESH_INTERVAL_SECONDS * sampleRate) {
            this.sampleCountSinceRefresh = 0;
            this.currentRefresh = this.refreshTranscript().finally(() => (this.currentRefresh = undefined));
        }
    }

    /** Returns the transcript of all chunks. */
    async finish(): Promise<string> {
        this.previewRequests.abort();
        await this.currentRefresh;
        while (this.getPendingSamples().length > 0 && !this.commitRequests.signal.aborted) {
            await this.commitSamples(this.exceedsWindow() ? this.findCommitLength() : this.getPendingSamples().length);
        }
        return joinTexts(this.committedTexts);
    }

    cancel(): void {
        this.previewRequests.abort();
        this.commitRequests.abort();
    }

    private async refreshTranscript(): Promise<void> {
        const { signal } = this.previewRequests;
        try {
            const commitLength = this.findCommitLength();
            if (commitLength > 0) {
                await this.commitSamples(commitLength);
            }
            if (!signal.aborted) {
                // With a backlog, the server's time goes to the next commit.
                const previewText = this.exceedsWindow() ? '' : await this.transcribeSamples(this.getPendingSamples(), signal);
                this.options.onTranscript(joinTexts([...this.committedTexts, previewText]));
            }
        } catch (error) {
            if (!signal.aborted) {
                this.options.onError(error);
            }
        }
    }

    /** Returns the number of pending samples to commit: up to a pause, up to the quietest point of a full window, or 0. */
    private findCommitLength(): number {
        const { sampleRate } = this;
        const samples = this.getPendingSamples().subarray(0, MAX_WINDOW_SECONDS * sampleRate);
        if (samples.length < MIN_SPLIT_WINDOW_SECONDS * sampleRate) {
            return 0;
        }
        const pause = findQuietestPause({ samples, sampleRate }, MIN_COMMIT_SECONDS);
        return pause.relativePower <= MAX_PAUSE_RELATIVE_POWER || this.exceedsWindow() ? pause.sampleIndex : 0;
    }

    private async commitSamples(sampleCount: number): Promise<void> {
        const text = await this.transcribeSamples(this.getPendingSamples().subarray(0, sampleCount), this.commitRequests.signal);
        this.committedTexts.push(text);
        this.pendingParts = [this.getPendingSamples().slice(sampleCount)];
    }

    private transcribeSamples(samples: Float32Array, signal: AbortSignal): Promise<string> {
        return this.options.transcribeWav(encodeWav({ samples, sampleRate: this.sampleRate }), signal);
    }

    private exceedsWindow(): boolean {
        return this.getPendingSamples().length > MAX_WINDOW_SECONDS * this.sampleRate;
    }

    private getPendingSamples(): Float32Array {
        if (this.pendingParts.length !== 1) {
            this.pendingParts = [concatenateSamples(this.pendingParts)];
        }
        return this.pendingParts[0];
    }
}

function joinTexts(texts: string[]): string {
    return texts.filter(Boolean).join(' ');
}
