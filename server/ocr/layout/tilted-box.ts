import type { TextBlock } from '~/modules/api/schemas/ocr';
import { getBaselineSlope } from '../detection/fit-baseline';
import type { TextLine } from '../detection/text-line';
import { getHeight, getWidth, TextFrame } from '../geometry';
import type { GrayImage } from '../gray-image';
import type { Paragraph } from './group-paragraphs';

/** A fraction of the ascent. */
const DESCENT = 0.22;
const QUARTER_TURN = Math.PI / 2;

function roundFraction(fraction: number): number {
    return Number(Math.min(1, Math.max(0, fraction)).toFixed(4));
}

/** Returns image coordinates, x and y alternating, along the top and the bottom of `line`. */
function getOutline({ frame, baseline, left, right, ascent }: TextLine): number[] {
    return [{ ...baseline[0], x: left }, ...baseline, { ...baseline[baseline.length - 1], x: right }]
        .flatMap(({ x, y }) => [frame.convertToImage(x, y - ascent), frame.convertToImage(x, y + DESCENT * ascent)])
        .flatMap(({ x, y }) => [x, y]);
}

/** Returns the rectangle around `paragraph` that is parallel to its widest row. */
export function measureTiltedBox({ rows }: Paragraph, image: GrayImage): Omit<TextBlock, 'text'> {
    const { lines } = rows.reduce((widest, row) => (getWidth(row) > getWidth(widest) ? row : widest));
    const frame = new TextFrame(lines[0].frame.angle + Math.atan(getBaselineSlope(lines.flatMap(line => line.baseline))));
    const bounds = frame.measureBounds(rows.flatMap(row => row.lines).flatMap(getOutline));
    const center = frame.convertToImage((bounds.left + bounds.right) / 2, (bounds.top + bounds.bottom) / 2);
    const quarterTurnCount = Math.round(frame.angle / QUARTER_TURN);
    const [width, height] = quarterTurnCount % 2 === 0 ? [getWidth(bounds), getHeight(bounds)] : [getHeight(bounds), getWidth(bounds)];
    return {
        box: {
            x: roundFraction((center.x - width / 2) / image.width),
            y: roundFraction((center.y - height / 2) / image.height),
            width: roundFraction(width / image.width),
            height: roundFraction(height / image.height),
        },
        tilt: Number((90 * (frame.angle / QUARTER_TURN - quarterTurnCount)).toFixed(1)),
    };
}
