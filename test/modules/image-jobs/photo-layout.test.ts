import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTappedMark, layOutPhoto, rotateBox } from '~/modules/image-jobs/photo-layout';

const VIEWPORT = { width: 400, height: 300 };
const PAGE = { photoPath: 'photo.jpg', width: 800, height: 1200, rotation: 0 } as const;
const MENU_ROWS = [10, 30].map(y => ({ x: 50, y, width: 200, height: 8 }));

test('a quarter turn clockwise moves the top left corner to the top right', () => {
    expect(rotateBox({ x: 0, y: 0, width: 0.5, height: 0.25 }, 90)).toEqual({ x: 0.75, y: 0, width: 0.25, height: 0.5 });
});

test('a page without blocks covers the viewport', () => {
    expect(layOutPhoto({ ...PAGE, blocks: null }, VIEWPORT).photo).toEqual({ x: 0, y: -150, width: 400, height: 600 });
});

test('every mark is inside the viewport', () => {
    const fraction = fc.integer({ min: 1, max: 49 }).map(percentage => percentage / 100);
    const block = fc
        .record({ x: fraction, y: fraction, width: fraction, height: fraction })
        .map(box => ({ box, text: '', translation: null }));
    const property = fc.property(fc.array(block, { minLength: 1 }), fc.constantFrom(0, 90, 180, 270), (blocks, rotation) =>
        layOutPhoto({ ...PAGE, rotation, blocks }, VIEWPORT).marks.every(
            ({ x, y, width, height }) => x >= 0 && y >= 0 && x + width <= VIEWPORT.width && y + height <= VIEWPORT.height,
        ),
    );
    fc.assert(property, { seed: 1 });
});

test('a tap between two rows selects the nearer one', () => {
    expect(findTappedMark(MENU_ROWS, 100, 26)).toBe(1);
});

test('a tap far from the text selects nothing', () => {
    expect(findTappedMark(MENU_ROWS, 100, 200)).toBeUndefined();
});
