import { sum } from 'simple-statistics';
import { getColorDifference } from './detection/compare-glyphs';
import { getLineArea, getOverlapArea, type TextLine } from './detection/text-line';
import { getHorizontalOverlap, getVerticalOverlap, getWidth } from './geometry';
import type { Word } from './word-reader';

export interface RecognizedLine extends TextLine {
    text: string;
    /** The mean over its characters, from 0 to 100. */
    confidence: number;
}

/** Makes a character with a confidence of 95 count three times as much as one with 72. */
const CONFIDENCE_EXPONENT = 4;
const MIN_LINE_CONFIDENCE = 55;
/** A name or a reference number has a low confidence because it is in no dictionary, so its shape counts too. */
const TEXT_SHAPE = { minLength: 6, minLetterScore: 0.35, minConfidence: 25 };
const MIN_EDGE_WORD_CONFIDENCE = 50;
/** The shorter a line is, the more confidence it needs to count as text by itself. */
const CERTAIN_TEXT_LIMITS = [
    { minLength: 3, minConfidence: 92 },
    { minLength: 4, minConfidence: 85 },
    { minLength: 6, minConfidence: 78 },
    { minLength: 12, minConfidence: 68 },
];
const DOUBTFUL_TEXT = { maxLength: 4, maxConfidence: 80 };
/** These limits are multiples of the ascent. */
const MAX_CHARACTER_WIDTH = 2.2;
const MAX_NEIGHBOR_DISTANCE = { horizontal: 40, vertical: 6 };
const MAX_OVERLAP_WIDTH = 3;

const MAX_NEIGHBOR_ASCENT_RATIO = 1.7;
const MAX_NEIGHBOR_COLOR_DIFFERENCE = { same: 0.25, any: 1.5 };
const MAX_OVERLAP_FRACTION = 0.4;

export function countCharacters(text: string): number {
    return text.match(/[\p{L}\d]/gu)?.length ?? 0;
}

export function scoreReading({ text, confidence }: RecognizedLine): number {
    return countCharacters(text) * (confidence / 100) ** CONFIDENCE_EXPONENT;
}

function isSpeck({ text, confidence }: Word): boolean {
    return confidence < MIN_EDGE_WORD_CONFIDENCE && countCharacters(text) <= 1;
}

/** Joins the words of `line`, without the specks at its ends. */
export function createRecognizedLine(line: TextLine, allWords: Word[]): RecognizedLine {
    const words = allWords.slice(
        allWords.findIndex(word => !isSpeck(word)),
        allWords.findLastIndex(word => !isSpeck(word)) + 1,
    );
    const length = sum(words.map(word => word.text.length));
    const confidence = sum(words.map(word => (word.confidence * word.text.length) / length));
    return { ...line, text: words.map(word => word.text).join(' '), confidence };
}

function isPlausibleText(line: RecognizedLine): boolean {
    const length = countCharacters(line.text);
    const looksLikeText = length >= TEXT_SHAPE.minLength && line.letterScore >= TEXT_SHAPE.minLetterScore;
    const minConfidence = looksLikeText ? TEXT_SHAPE.minConfidence : MIN_LINE_CONFIDENCE;
    return line.confidence >= minConfidence && getWidth(line) <= length * MAX_CHARACTER_WIDTH * line.ascent;
}

export function isCertainText(line: RecognizedLine): boolean {
    const length = countCharacters(line.text);
    const isConfident = CERTAIN_TEXT_LIMITS.some(limit => length >= limit.minLength && line.confidence >= limit.minConfidence);
    return isConfident && isPlausibleText(line) && /\S{3}/.test(line.text);
}

/** Leaves and cracks are read as a few characters. */
function isDoubtful(line: RecognizedLine): boolean {
    const length = countCharacters(line.text);
    const isConvincing = line.confidence > DOUBTFUL_TEXT.maxConfidence && /\d\d|\p{L}{3}/u.test(line.text);
    return line.confidence < MIN_LINE_CONFIDENCE || (length <= DOUBTFUL_TEXT.maxLength && !isConvincing);
}

export function isNeighbor(first: TextLine, second: TextLine, lighting: 'same' | 'any'): boolean {
    const ascent = Math.min(first.ascent, second.ascent);
    return (
        getColorDifference(first.firstGlyph, second.firstGlyph) <= MAX_NEIGHBOR_COLOR_DIFFERENCE[lighting] &&
        Math.max(first.ascent, second.ascent) <= MAX_NEIGHBOR_ASCENT_RATIO * ascent &&
        -getHorizontalOverlap(first, second) <= MAX_NEIGHBOR_DISTANCE.horizontal * ascent &&
        -getVerticalOverlap(first, second) <= MAX_NEIGHBOR_DISTANCE.vertical * ascent
    );
}

function coverSameText(first: TextLine, second: TextLine): boolean {
    const getMaxOverlap = (line: TextLine): number =>
        Math.min(MAX_OVERLAP_FRACTION * getLineArea(line), MAX_OVERLAP_WIDTH * line.ascent ** 2);
    return getOverlapArea(first, second) > Math.min(getMaxOverlap(first), getMaxOverlap(second));
}

/** Keeps certain text and the plausible text near it. Of two readings of one area, it keeps the better. */
export function removeNoise(lines: RecognizedLine[]): RecognizedLine[] {
    const certainLines = lines.filter(isCertainText);
    const candidates = lines
        .filter(isPlausibleText)
        .filter(line => {
            const lighting = isDoubtful(line) ? 'same' : 'any';
            return certainLines.some(other => isNeighbor(line, other, lighting));
        })
        .sort((first, second) => scoreReading(second) - scoreReading(first));
    const keptLines: RecognizedLine[] = [];
    for (const line of candidates) {
        if (!keptLines.some(other => coverSameText(line, other))) {
            keptLines.push(line);
        }
    }
    return keptLines;
}
