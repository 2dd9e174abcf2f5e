import { MAX_RECORDING_SECONDS } from '~/modules/api/schemas/speech';
import type { Waveform } from '~/modules/device/audio';
import { HttpError } from '~/server/http/http-error';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MIN_FORMAT_BYTES = 16;
/** Bounds the time that a file of empty chunks takes on the server's main thread. */
const MAX_CHUNK_COUNT = 100;
/** A program that writes to a pipe cannot know the data size, and declares at least this value. */
const UNKNOWN_DATA_SIZE = 0x7fff0000;

const FORMAT_NAMES: Record<number, string> = { 1: 'int', 3: 'float' };
/** With this format tag, the actual tag follows at SUBFORMAT_OFFSET. */
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const SUBFORMAT_OFFSET = 24;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 96_000;

const SAMPLE_READERS: Record<string, (data: Buffer, offset: number) => number> = {
    int8: (data, offset) => (data[offset] - 2 ** 7) / 2 ** 7,
    int16: (data, offset) => data.readInt16LE(offset) / 2 ** 15,
    int24: (data, offset) => data.readIntLE(offset, 3) / 2 ** 23,
    int32: (data, offset) => data.readInt32LE(offset) / 2 ** 31,
    float32: (data, offset) => Math.max(-1, Math.min(1, data.readFloatLE(offset) || 0)),
};

interface WavFormat {
    /** A key of SAMPLE_READERS. */
    encoding: string;
    bytesPerSample: number;
    channelCount: number;
    sampleRate: number;
}

export interface WavFile extends WavFormat {
    frameCount: number;
    data: Buffer;
}

function createInvalidWavError(cause: string): HttpError {
    return new HttpError(400, 'invalid_audio', `The body is not a valid WAV file: ${cause}`);
}

/** Returns the content of each chunk by its id, up to and including the data chunk. */
function readChunks(wav: Buffer): Map<string, Buffer> {
    if (wav.toString('latin1', 0, 4) !== 'RIFF' || wav.toString('latin1', 8, RIFF_HEADER_BYTES) !== 'WAVE') {
        throw createInvalidWavError('it has no RIFF/WAVE header');
    }
    const chunks = new Map<string, Buffer>();
    let offset = RIFF_HEADER_BYTES;
    for (let count = 0; count < MAX_CHUNK_COUNT && offset + CHUNK_HEADER_BYTES <= wav.length && !chunks.has('data'); count++) {
        const id = wav.toString('latin1', offset, offset + 4);
        const size = wav.readUInt32LE(offset + 4);
        const start = offset + CHUNK_HEADER_BYTES;
        const isSizeUnknown = id === 'data' && size >= UNKNOWN_DATA_SIZE;
        if (start + size > wav.length && !isSizeUnknown) {
            throw createInvalidWavError('it is truncated');
        }
        chunks.set(id, wav.subarray(start, start + size));
        // Chunks start at even offsets.
        offset = start + size + (size % 2);
    }
    return chunks;
}

function parseFormat(chunk: Buffer): WavFormat {
    const isExtensible = chunk.readUInt16LE(0) === EXTENSIBLE_FORMAT_TAG && chunk.length >= SUBFORMAT_OFFSET + 2;
    const formatTag = chunk.readUInt16LE(isExtensible ? SUBFORMAT_OFFSET : 0);
    const channelCount = chunk.readUInt16LE(2);
    const sampleRate = chunk.readUInt32LE(4);
    const bitsPerSample = chunk.readUInt16LE(14);
    const encoding = `${FORMAT_NAMES[formatTag]}${bitsPerSample}`;

    if (channelCount === 0) {
        throw createInvalidWavError('it has 0 channels');
    }
    if (!(encoding in SAMPLE_READERS)) {
        const message = `The WAV file has format ${formatTag} with ${bitsPerSample} bits; expected integer PCM or 32-bit float`;
        throw new HttpError(415, 'unsupported_audio', message);
    }
    if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
        const message = `The WAV file has a sample rate of ${sampleRate} Hz; expected ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz`;
        throw new HttpError(415, 'unsupported_audio', message);
    }
    return { encoding, bytesPerSample: bitsPerSample / 8, channelCount, sampleRate };
}

/** Validates `wav` without reading its samples. Throws a 4xx `HttpError` when it is broken, empty or too long. */
export function parseWav(wav: Buffer): WavFile {
    if (wav.length === 0) {
        throw new HttpError(400, 'empty_audio', 'The body is empty; expected a WAV file');
    }
    const chunks = readChunks(wav);
    const formatChunk = chunks.get('fmt ');
    const data = chunks.get('data');
    if (!formatChunk || formatChunk.length < MIN_FORMAT_BYTES || !data) {
        throw createInvalidWavError('it has no fmt chunk followed by a data chunk');
    }
    const format = parseFormat(formatChunk);
    const frameCount = Math.floor(data.length / (format.bytesPerSample * format.channelCount));
    const seconds = frameCount / format.sampleRate;
    if (frameCount === 0) {
        throw new HttpError(400, 'empty_audio', 'The WAV file is empty: it has no samples');
    }
    if (seconds > MAX_RECORDING_SECONDS) {
        throw new HttpError(413, 'audio_too_long', `The WAV file lasts ${Math.ceil(seconds)} s; the limit is ${MAX_RECORDING_SECONDS} s`);
    }
    return { ...format, frameCount, data };
}

/** Returns the mean of the file's channels. */
export function decodeWav({ encoding, bytesPerSample, channelCount, sampleRate, frameCount, data }: WavFile): Waveform {
    const readSample = SAMPLE_READERS[encoding];
    const samples = new Float32Array(frameCount);
    for (let frame = 0; frame < frameCount; frame++) {
        for (let channel = 0; channel < channelCount; channel++) {
            samples[frame] += readSample(data, (frame * channelCount + channel) * bytesPerSample) / channelCount;
        }
    }
    return { samples, sampleRate };
}
