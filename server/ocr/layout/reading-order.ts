import type { Bounds } from '../geometry';

/** Splits `items` wherever a straight cut across the axis from `start` to `end` touches none of them. */
function splitAtGaps<Item extends Bounds>(items: Item[], start: 'left' | 'top', end: 'right' | 'bottom'): Item[][] {
    const groups: Item[][] = [];
    let groupEnd = -Infinity;
    for (const item of [...items].sort((first, second) => first[start] - second[start])) {
        if (item[start] > groupEnd) {
            groups.push([]);
        }
        groups[groups.length - 1].push(item);
        groupEnd = Math.max(groupEnd, item[end]);
    }
    return groups;
}

function hasColumns(items: Bounds[]): boolean {
    return splitAtGaps(items, 'left', 'right').length > 1;
}

/** Splits `items` from top to bottom. Columns stay whole where their paragraph breaks happen to be level. */
function splitSections<Item extends Bounds>(items: Item[]): Item[][] {
    const sections: Item[][] = [];
    for (const band of splitAtGaps(items, 'top', 'bottom')) {
        const section = sections.at(-1);
        if (section && hasColumns(section) && hasColumns([...section, ...band])) {
            section.push(...band);
        } else {
            sections.push(band);
        }
    }
    return sections;
}

/** Sorts sections from top to bottom, and the columns of a section from left to right. */
export function sortInReadingOrder<Item extends Bounds>(items: Item[]): Item[] {
    return splitSections(items).flatMap(section =>
        hasColumns(section) ? splitAtGaps(section, 'left', 'right').flatMap(sortInReadingOrder) : section,
    );
}
