import { sum } from 'simple-statistics';
import type { OcrResponse, Rotation } from '~/modules/api/schemas/ocr';
import type { Language } from '~/modules/language';
import { detectLanguage } from '~/modules/translator/detect-language';
import { cropLine } from './crop-line';
import { findGlyphLayers, findLines, measureTextAngle, type GlyphLayer } from './detection/find-lines';
import { markBullets } from './detection/mark-bullets';
import type { TextLine } from './detection/text-line';
import { TextFrame } from './geometry';
import type { ImagePyramid } from './gray-image';
import { buildBlocks } from './layout/build-blocks';
import {
    countCharacters,
    createRecognizedLine,
    isCertainText,
    isNeighbor,
    removeNoise,
    scoreReading,
    type RecognizedLine,
} from './remove-noise';
import type { WordReader } from './word-reader';

type ReadLine = (line: TextLine, stretch?: number) => Promise<RecognizedLine>;

/** A reading of the first words of a few lines, with the image turned by `rotation`. */
interface Sample {
    rotation: Rotation;
    frame: TextFrame;
    text: string;
    score: number;
}

const ROTATIONS: Rotation[] = [0, 270, 90, 180];
const SAMPLE_LINE_COUNT = 6;
/** In ascents. */
const SAMPLE_LINE_WIDTH = 14;
const MIN_SAMPLE_LINE_LENGTH = 3;
/** Text that is upside down or sideways does not reach this score. */
const CONCLUSIVE_SAMPLE_SCORE = 14;
const MAX_LINE_COUNT = 600;
const BATCH_SIZE = 18;
/** The condensed and tightly spaced type of signs reads better when it is widened. */
const SECOND_READING = { stretch: 1.4, maxConfidence: 88, minLength: 4, maxLength: 30 };

async function readSample(layers: GlyphLayer[], rotation: Rotation, readLine: ReadLine): Promise<Sample> {
    const frame = new TextFrame(measureTextAngle(layers, (-rotation * Math.PI) / 180));
    const readings = findLines(layers, frame, SAMPLE_LINE_COUNT).map(line =>
        readLine({ ...line, right: Math.min(line.right, line.left + SAMPLE_LINE_WIDTH * line.ascent) }),
    );
    const lines = (await Promise.all(readings)).filter(line => countCharacters(line.text) >= MIN_SAMPLE_LINE_LENGTH);
    const score = sum(lines.map(scoreReading));
    return {
        rotation,
        frame,
        score,
        text: lines
            .filter(isCertainText)
            .map(line => line.text)
            .join('\n'),
    };
}

async function findBestSample(layers: GlyphLayer[], readLine: ReadLine): Promise<Sample> {
    const samples: Sample[] = [];
    for (const rotation of ROTATIONS) {
        const sample = await readSample(layers, rotation, readLine);
        if (sample.score >= CONCLUSIVE_SAMPLE_SCORE) {
            return sample;
        }
        samples.push(sample);
    }
    return samples.reduce((best, sample) => (sample.score > best.score ? sample : best));
}

async function readWithRetry(line: TextLine, readLine: ReadLine): Promise<RecognizedLine> {
    const { stretch, maxConfidence, minLength, maxLength } = SECOND_READING;
    const first = await readLine(line);
    if (first.confidence > maxConfidence || first.text.length < minLength || first.text.length > maxLength) {
        return first;
    }
    const second = await readLine(line, stretch);
    return second.confidence > first.confidence ? second : first;
}

/** `lines` are ordered from text-like to noise-like. After a batch without any text, only the neighbors of text are still read. */
async function readLines(lines: TextLine[], readLine: ReadLine): Promise<RecognizedLine[]> {
    const readings: RecognizedLine[] = [];
    let textLines: RecognizedLine[] = [];
    let unreadLines = [...lines];
    while (unreadLines.length > 0) {
        const batch = await Promise.all(unreadLines.splice(0, BATCH_SIZE).map(line => readWithRetry(line, readLine)));
        readings.push(...batch);
        textLines = removeNoise(readings);
        if (!textLines.some(line => batch.includes(line))) {
            unreadLines = unreadLines.filter(line => textLines.some(textLine => isNeighbor(line, textLine, 'same')));
        }
    }
    return textLines;
}

/** `expectedLanguage` selects the language data, unless the text is clearly in the other language. */
export async function recognizeImage(pyramid: ImagePyramid, expectedLanguage: Language, reader: WordReader): Promise<OcrResponse> {
    const layers = findGlyphLayers(pyramid);
    const readLine: ReadLine = async (line, stretch) =>
        createRecognizedLine(line, await reader.readWords(cropLine(pyramid, line, stretch)));

    await reader.selectLanguage(expectedLanguage);
    const { rotation, frame, text } = await findBestSample(layers, readLine);
    const language = detectLanguage(text) ?? expectedLanguage;
    await reader.selectLanguage(language);

    const glyphs = layers.flatMap(layer => layer.glyphs);
    const lines = await readLines(markBullets(findLines(layers, frame, MAX_LINE_COUNT), glyphs), readLine);
    const blocks = buildBlocks(lines, pyramid[0], language);
    return { text: blocks.map(block => block.text).join('\n\n'), blocks, rotation: blocks.length > 0 ? rotation : 0 };
}
