import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeWav } from '~/modules/speech/encode-wav';
import { decodeWav, parseWav } from '~/server/speech/recognition/parse-wav';

function encodeChunk(id: string, content: Buffer, declaredSize = content.length) {
    const size = Buffer.alloc(4);
    size.writeUInt32LE(declaredSize);
    return Buffer.concat([Buffer.from(id), size, content, Buffer.alloc(content.length % 2)]);
}

function encodeFormat({ formatTag = 1, channelCount = 1, sampleRate = 16_000, bitsPerSample = 16, subformatTag = 0 } = {}) {
    const format = Buffer.alloc(subformatTag ? 40 : 16);
    format.writeUInt16LE(formatTag, 0);
    format.writeUInt16LE(channelCount, 2);
    format.writeUInt32LE(sampleRate, 4);
    format.writeUInt16LE(bitsPerSample, 14);
    if (subformatTag) {
        format.writeUInt16LE(subformatTag, 24);
    }
    return encodeChunk('fmt ', format);
}

const encodeData = (hex: string, declaredSize?: number) => encodeChunk('data', Buffer.from(hex, 'hex'), declaredSize);
const encodeFile = (...chunks: Buffer[]) => encodeChunk('RIFF', Buffer.concat([Buffer.from('WAVE'), ...chunks]));
const decodeSamples = (wav: Uint8Array) => [...decodeWav(parseWav(Buffer.from(wav))).samples];

test.each([
    ['8-bit', { bitsPerSample: 8 }, 'c040'],
    ['16-bit', {}, '004000c0'],
    ['24-bit', { bitsPerSample: 24 }, '0000400000c0'],
    ['32-bit', { bitsPerSample: 32 }, '00000040000000c0'],
    ['float', { formatTag: 3, bitsPerSample: 32 }, '0000003f000000bf'],
    ['extensible float', { formatTag: 0xfffe, subformatTag: 3, bitsPerSample: 32 }, '0000003f000000bf'],
])('decodes %s samples', (_, format, hex) => {
    expect(decodeSamples(encodeFile(encodeFormat(format), encodeData(hex)))).toEqual([0.5, -0.5]);
});

test('averages the channels', () => {
    expect(decodeSamples(encodeFile(encodeFormat({ channelCount: 2 }), encodeData('00400000')))).toEqual([0.25]);
});

test('replaces NaN and infinite samples', () => {
    expect(decodeSamples(encodeFile(encodeFormat({ formatTag: 3, bitsPerSample: 32 }), encodeData('0000c07f0000807f')))).toEqual([0, 1]);
});

test('skips another chunk of odd length', () => {
    expect(decodeSamples(encodeFile(encodeFormat(), encodeChunk('LIST', Buffer.from('odd')), encodeData('0040')))).toEqual([0.5]);
});

test('reads to the end of a file that was written to a pipe', () => {
    expect(decodeSamples(encodeFile(encodeFormat(), encodeData('0040', 0xffffffff)))).toEqual([0.5]);
});

test.each([
    ['µ-law', { formatTag: 7, bitsPerSample: 8 }, 'format 7 with 8 bits'],
    ['a sample rate of 0', { sampleRate: 0 }, '0 Hz'],
    ['no channels', { channelCount: 0 }, '0 channels'],
])('names the cause when it refuses %s', (_, format, expectedMessage) => {
    expect(() => parseWav(encodeFile(encodeFormat(format), encodeData('0040')))).toThrow(expectedMessage);
});

test('decodes what encodeWav wrote, clipped to full scale', () => {
    const property = fc.property(fc.float32Array({ minLength: 1, min: -2, max: 2, noNaN: true }), samples => {
        const expectedSamples = Array.from(samples, sample => expect.closeTo(Math.max(-1, Math.min(1, sample)), 3));
        expect(decodeSamples(encodeWav({ samples, sampleRate: 22_050 }))).toEqual(expectedSamples);
    });
    fc.assert(property, { seed: 1 });
});

test('a corrupted file decodes to finite samples or is refused with a 4xx', () => {
    const validWav = encodeFile(encodeFormat({ formatTag: 0xfffe, subformatTag: 1 }), encodeData('0040'.repeat(20)));
    const byteChanges = fc.array(fc.tuple(fc.nat(validWav.length - 1), fc.nat(255)), { maxLength: 4 });
    const property = fc.property(byteChanges, fc.option(fc.nat(validWav.length), { freq: 2, nil: undefined }), (changes, length) => {
        const wav = Buffer.from(validWav);
        changes.forEach(([offset, value]) => (wav[offset] = value));
        try {
            return decodeSamples(wav.subarray(0, length)).every(Number.isFinite);
        } catch (error) {
            return [400, 413, 415].includes((error as { statusCode: number }).statusCode);
        }
    });
    expect(fc.check(property, { seed: 1, numRuns: 5000 }).counterexample).toBeNull();
});
