import { getHeight, getHorizontalOverlap, getWidth, mergeBounds, type Bounds } from '../geometry';
import type { Row } from './rows';

export interface Paragraph extends Bounds {
    rows: Row[];
}

/** These limits are multiples of the text height. */
const MAX_PITCH = 2.9;
const MIN_INDENT = 0.9;
const MAX_INDENT = 5;
const MAX_HEIGHT_RATIO = { withinSentence: 1.6, other: 1.3 };
/** A pitch this much larger than that of nearby rows is a paragraph break. */
const MAX_PITCH_RATIO = 1.25;
const NEARBY_ROW_COUNT = 4;

function findRowAbove(row: Row, rows: Row[]): Row | undefined {
    return rows.findLast(other => other.bottom < row.bottom - getHeight(row) / 2 && getHorizontalOverlap(row, other) > 0);
}

function isSameStyle(above: Row, row: Row): boolean {
    const heights = [getHeight(above), getHeight(row)];
    const maxHeightRatio = /^\p{Ll}/u.test(row.text) && !above.hasValue ? MAX_HEIGHT_RATIO.withinSentence : MAX_HEIGHT_RATIO.other;
    return (
        above.lines[0].isDark === row.lines[0].isDark &&
        Math.max(...heights) <= maxHeightRatio * Math.min(...heights) &&
        row.bottom - above.bottom <= MAX_PITCH * Math.max(...heights) &&
        getHorizontalOverlap(above, row) >= Math.min(getWidth(above), getWidth(row)) / 3
    );
}

/** Returns runs of rows in one style that follow each other downwards. */
function groupStacks(rows: Row[]): Row[][] {
    const sortedRows = [...rows].sort((first, second) => first.bottom - second.bottom);
    const stacks: Row[][] = [];
    for (const row of sortedRows) {
        const above = findRowAbove(row, sortedRows);
        const stack = above && isSameStyle(above, row) ? stacks.find(candidate => candidate.at(-1) === above) : undefined;
        if (stack) {
            stack.push(row);
        } else {
            stacks.push([row]);
        }
    }
    return stacks;
}

function startsParagraph(stack: Row[], index: number): boolean {
    const [above, row, below] = [stack[index - 1], stack[index], stack.at(index + 1)];
    const nearbyRows = stack.slice(Math.max(0, index - NEARBY_ROW_COUNT), index + NEARBY_ROW_COUNT);
    const pitches = nearbyRows.slice(1).map((nearbyRow, rowIndex) => nearbyRow.bottom - nearbyRows[rowIndex].bottom);
    const usualPitch = pitches.sort((first, second) => first - second)[Math.floor((pitches.length - 1) / 3)];
    const hasSpaceAbove = row.bottom - above.bottom > MAX_PITCH_RATIO * usualPitch;
    const indent = (row.left - Math.max(above.left, below?.left ?? row.left)) / getHeight(row);
    const isIndented = indent >= MIN_INDENT && indent <= MAX_INDENT && /[.!?:]["”]?$/.test(above.text);
    return hasSpaceAbove || isIndented || row.hasValue;
}

/** A dish with its price starts a paragraph of its own, which its description continues. */
export function groupParagraphs(rows: Row[]): Paragraph[] {
    return groupStacks(rows).flatMap(stack => {
        const startIndexes = [...stack.keys()].filter(index => index === 0 || startsParagraph(stack, index));
        return startIndexes.map((startIndex, index) => {
            const paragraphRows = stack.slice(startIndex, startIndexes[index + 1]);
            return { ...mergeBounds(paragraphRows), rows: paragraphRows };
        });
    });
}
