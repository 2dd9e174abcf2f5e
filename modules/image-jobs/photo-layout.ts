import type { Box, Rotation } from '~/modules/api/schemas/ocr';
import type { PhotoSize } from '~/modules/device/photos';
import type { JobPage } from './image-job';

/** The upright photo and its blocks, in pixels of the viewport. */
export interface PhotoLayout {
    photo: Box;
    marks: Box[];
}

const WHOLE_PHOTO: Box = { x: 0, y: 0, width: 1, height: 1 };
/** Leaves room for the number beside a mark. */
const TEXT_MARGIN = { x: 36, y: 20 };
/** Relative to a photo that just covers the viewport. */
const MAX_ZOOM = 1.6;
const MAX_TAP_DISTANCE = 24;

export function rotateBox(box: Box, rotation: Rotation): Box {
    let rotatedBox = box;
    for (let degrees = 0; degrees < rotation; degrees += 90) {
        rotatedBox = { x: 1 - rotatedBox.y - rotatedBox.height, y: rotatedBox.x, width: rotatedBox.height, height: rotatedBox.width };
    }
    return rotatedBox;
}

export function rotateSize({ width, height }: PhotoSize, rotation: Rotation): PhotoSize {
    return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

function mergeBoxes(boxes: Box[]): Box {
    const x = Math.min(...boxes.map(box => box.x));
    const y = Math.min(...boxes.map(box => box.y));
    return {
        x,
        y,
        width: Math.max(...boxes.map(box => box.x + box.width)) - x,
        height: Math.max(...boxes.map(box => box.y + box.height)) - y,
    };
}

/** Centers `focusFraction` of the photo, without moving an edge of the photo into the viewport. */
function getOffset(viewportLength: number, photoLength: number, focusFraction: number): number {
    const spareLength = viewportLength - photoLength;
    return spareLength >= 0 ? spareLength / 2 : Math.min(0, Math.max(spareLength, viewportLength / 2 - focusFraction * photoLength));
}

/** Turns `page` upright and zooms in on its text. A page without blocks covers the viewport. */
export function layOutPhoto(page: JobPage, viewport: PhotoSize): PhotoLayout {
    const size = rotateSize(page, page.rotation);
    const boxes = (page.blocks ?? []).map(block => rotateBox(block.box, page.rotation));
    const focus = boxes.length > 0 ? mergeBoxes(boxes) : WHOLE_PHOTO;
    const coverScale = Math.max(viewport.width / size.width, viewport.height / size.height);
    const textScale = Math.min(
        (viewport.width - 2 * TEXT_MARGIN.x) / (focus.width * size.width),
        (viewport.height - 2 * TEXT_MARGIN.y) / (focus.height * size.height),
    );
    const scale = boxes.length > 0 ? Math.min(textScale, MAX_ZOOM * coverScale) : coverScale;
    const [width, height] = [scale * size.width, scale * size.height];
    const x = getOffset(viewport.width, width, focus.x + focus.width / 2);
    const y = getOffset(viewport.height, height, focus.y + focus.height / 2);
    return {
        photo: { x, y, width, height },
        marks: boxes.map(box => ({ x: x + box.x * width, y: y + box.y * height, width: box.width * width, height: box.height * height })),
    };
}

/** Returns the index of the mark that is nearest to a tap, since the rows of a menu are thinner than a finger. */
export function findTappedMark(marks: Box[], tapX: number, tapY: number): number | undefined {
    const candidates = marks.map(({ x, y, width, height }, index) => ({
        index,
        edgeDistance: Math.hypot(Math.max(0, x - tapX, tapX - x - width), Math.max(0, y - tapY, tapY - y - height)),
        centerDistance: Math.abs(y + height / 2 - tapY),
    }));
    return candidates
        .filter(candidate => candidate.edgeDistance <= MAX_TAP_DISTANCE)
        .sort((first, second) => first.edgeDistance - second.edgeDistance || first.centerDistance - second.centerDistance)[0]?.index;
}
