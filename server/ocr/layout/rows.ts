import { linearRegression, linearRegressionLine } from 'simple-statistics';
import type { Language } from '~/modules/language';
import { getBaselineSlope, getBaselineY } from '../detection/fit-baseline';
import { getWidth, mergeBounds, type Bounds } from '../geometry';
import type { RecognizedLine } from '../remove-noise';
import { repairText } from '../repair-text';

/** Text on one level baseline, which is `bottom`. Its height is that of a capital. */
export interface Row extends Bounds {
    text: string;
    lines: RecognizedLine[];
    /** True for a row of a table, which ends with a price or another value. */
    hasValue: boolean;
}

const TALL_CHARACTER = /[\p{Lu}\dbdfhklt]/u;
const PRICED_ITEM = /^\p{Lu}(?:\S+ ){1,6}[€£$]?\d+[.,](?:\d\d|-)(?: \p{Lu})?$/u;
const X_HEIGHT_FRACTION = 0.72;
const MIN_SLOPE_SAMPLE_COUNT = 4;
/** In ascents. The slope of a shorter line is imprecise. */
const MIN_SLOPE_SAMPLE_WIDTH = 7;

function getCenterX({ left, right }: Bounds): number {
    return (left + right) / 2;
}

/** In perspective the lines of a page fan out, so their slope is a linear function of y. */
function fitSlopeByY(lines: RecognizedLine[]): (y: number) => number {
    const samples = lines
        .filter(line => getWidth(line) >= MIN_SLOPE_SAMPLE_WIDTH * line.ascent)
        .map(line => [getBaselineY(line.baseline, getCenterX(line)), getBaselineSlope(line.baseline)]);
    return samples.length < MIN_SLOPE_SAMPLE_COUNT ? () => 0 : linearRegressionLine(linearRegression(samples));
}

/** Removes the remaining slope from `lines`, so that a dish and its price have the same `bottom`. */
export function createRows(lines: RecognizedLine[], language: Language): Row[] {
    const getSlope = fitSlopeByY(lines);
    const pageCenterX = getCenterX(mergeBounds(lines));
    return lines.map(line => {
        const y = getBaselineY(line.baseline, getCenterX(line));
        const bottom = y + getSlope(y) * (pageCenterX - getCenterX(line));
        const capitalHeight = TALL_CHARACTER.test(line.text) ? line.ascent : line.ascent / X_HEIGHT_FRACTION;
        const text = (line.hasBullet ? '• ' : '') + repairText(line.text, language);
        return {
            left: line.left,
            right: line.right,
            top: bottom - capitalHeight,
            bottom,
            text,
            lines: [line],
            hasValue: PRICED_ITEM.test(text),
        };
    });
}
