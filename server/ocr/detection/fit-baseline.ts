import { mean } from 'simple-statistics';
import type { Point } from '../geometry';

/** A polyline of at least two points, from left to right. */
export type Baseline = Point[];

/** About three words: enough to outvote descenders, and short enough to follow a curled page. */
const SAMPLES_PER_PIECE = 28;
/** The cost of a slope of 1, in outliers. It keeps a short word with descenders level. */
const SLOPE_COST = 12;

interface StraightLine extends Point {
    slope: number;
}

function getPointAt(line: StraightLine, x: number): Point {
    return { x, y: line.y + line.slope * (x - line.x) };
}

/** Returns the line through one or two of `samples` that the most samples are within `tolerance` of. */
function fitStraightLine(samples: Point[], tolerance: number): StraightLine {
    const minSpan = Math.ceil(samples.length / 3);
    const candidates = samples.flatMap(({ x, y }, index) => [
        { x, y, slope: 0 },
        ...samples.slice(index + minSpan).map(end => ({ x, y, slope: (end.y - y) / (end.x - x) })),
    ]);
    const costs = candidates.map(line =>
        samples.reduce(
            (cost, { x, y }) => cost + Math.min(1, Math.abs(y - getPointAt(line, x).y) / tolerance),
            SLOPE_COST * Math.abs(line.slope),
        ),
    );
    return candidates[costs.indexOf(Math.min(...costs))];
}

/** Fits a baseline to `samples`, the lowest points of a text line from left to right. */
export function fitBaseline(samples: Point[], tolerance: number): Baseline {
    const pieceCount = Math.ceil(samples.length / SAMPLES_PER_PIECE);
    const pieceLength = samples.length / pieceCount;
    const pieces = Array.from({ length: pieceCount }, (_, index) =>
        samples.slice(Math.round(index * pieceLength), Math.round((index + 1) * pieceLength)),
    );
    const lines = pieces.map(piece => fitStraightLine(piece, tolerance));
    return [
        getPointAt(lines[0], samples[0].x - 1),
        ...lines.map((line, index) => getPointAt(line, mean(pieces[index].map(sample => sample.x)))),
        getPointAt(lines[pieceCount - 1], samples[samples.length - 1].x + 1),
    ];
}

/** Returns the y of `baseline` at `x`. The baseline is level beyond its ends. */
export function getBaselineY(baseline: Baseline, x: number): number {
    const endIndex = baseline.findIndex(point => point.x >= x);
    if (endIndex <= 0) {
        return baseline[endIndex === 0 ? 0 : baseline.length - 1].y;
    }
    const start = baseline[endIndex - 1];
    const end = baseline[endIndex];
    return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

export function getBaselineSlope(baseline: Baseline): number {
    const start = baseline[0];
    const end = baseline[baseline.length - 1];
    return (end.y - start.y) / (end.x - start.x);
}
