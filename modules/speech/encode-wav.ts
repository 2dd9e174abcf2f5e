import type { Waveform } from '~/modules/device/audio';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_INT16 = 0x7fff;

/** Returns `waveform` as a mono 16-bit PCM WAV file. */
export function encodeWav({ samples, sampleRate }: Waveform): Uint8Array {
    const dataBytes = samples.length * BYTES_PER_SAMPLE;
    const wav = new Uint8Array(HEADER_BYTES + dataBytes);
    const header = new DataView(wav.buffer);
    const writeTag = (offset: number, tag: string): void => wav.set(new TextEncoder().encode(tag), offset);

    writeTag(0, 'RIFF');
    header.setUint32(4, wav.length - 8, true);
    writeTag(8, 'WAVE');
    writeTag(12, 'fmt ');
    header.setUint32(16, 16, true); // Chunk size
    header.setUint16(20, 1, true); // Integer PCM
    header.setUint16(22, 1, true); // Channel count
    header.setUint32(24, sampleRate, true);
    header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
    header.setUint16(32, BYTES_PER_SAMPLE, true);
    header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
    writeTag(36, 'data');
    header.setUint32(40, dataBytes, true);

    const pcm = new Int16Array(wav.buffer, HEADER_BYTES);
    // Comparisons instead of Math.min and Math.max: Hermes interprets this loop, and a call for each sample would dominate it.
    for (let index = 0; index < samples.length; index++) {
        const sample = samples[index];
        pcm[index] = (sample > 1 ? 1 : sample < -1 ? -1 : sample) * MAX_INT16;
    }
    return wav;
}
