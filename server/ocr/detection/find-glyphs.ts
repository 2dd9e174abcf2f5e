import { median } from 'simple-statistics';
import { getHeight, getWidth, TextFrame, type Bounds } from '../geometry';
import type { GrayImage } from '../gray-image';
import {
    classifyPixels,
    FLAT,
    getLocalLevel,
    getMeanLevel,
    INK,
    invertImage,
    measureLocalLevels,
    WHITE,
    type LocalLevels,
} from '../local-levels';

/** A connected shape that may be a letter, a few letters that touch, or a punctuation mark. */
export interface Glyph {
    isDark: boolean;
    /** The x and y, alternating, of each pixel on its edge. */
    outline: number[];
    /** The length of its edge over that of its bounding box: 1 for a brick or a leaf, and about 1.5 for a letter. */
    complexity: number;
    strokeWidth: number;
    inkLevel: number;
    backgroundLevel: number;
    /** How much its surroundings differ from an even background, as a fraction of its contrast. */
    clutter: number;
}

const MIN_EDGE_LENGTH = 8;
const MAX_EDGE_LENGTH = 8000;
/** A letter is enclosed by its background. The gap between two letters of the opposite polarity opens onto flat pixels. */
const MAX_FLAT_EDGE_FRACTION = 0.1;
const MAX_CLUTTER = 0.25;
const SURROUNDINGS_MARGIN_PIXELS = 3;
const SIDE_FRACTIONS = [0, 0.25, 0.5, 0.75];
const IMAGE_FRAME = new TextFrame(0);

interface Layer extends LocalLevels {
    width: number;
    pixelSize: number;
    isDark: boolean;
    classes: Uint8Array;
}

interface Component {
    area: number;
    edgePixels: number[];
    edgeLength: number;
    flatEdgeLength: number;
}

/** Visits the 4-connected pixels that have the class of `startIndex`. */
function fillComponent({ classes, width }: Layer, unvisited: Uint8Array, startIndex: number): Component {
    const edgePixels: number[] = [];
    const edgeLengthsByClass = [0, 0, 0, 0];
    const neighborOffsets = [-width, width, -1, 1];
    const stack = [startIndex];
    let area = 0;
    unvisited[startIndex] = 0;
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
        area++;
        let isEdge = false;
        for (let side = 0; side < neighborOffsets.length; side++) {
            const neighbor = index + neighborOffsets[side];
            if (classes[neighbor] !== classes[index]) {
                edgeLengthsByClass[classes[neighbor]]++;
                isEdge = true;
            } else if (unvisited[neighbor]) {
                unvisited[neighbor] = 0;
                stack.push(neighbor);
            }
        }
        if (isEdge) {
            edgePixels.push(index);
        }
    }
    return {
        area,
        edgePixels,
        edgeLength: edgeLengthsByClass.reduce((total, length) => total + length),
        flatEdgeLength: edgeLengthsByClass[FLAT],
    };
}

function isInk({ edgeLength, flatEdgeLength }: Component): boolean {
    return edgeLength >= MIN_EDGE_LENGTH && edgeLength <= MAX_EDGE_LENGTH && flatEdgeLength <= MAX_FLAT_EDGE_FRACTION * edgeLength;
}

/** Returns the median difference between `fullImage` and the local background, along a rectangle just outside `bounds`. */
function measureSurroundings(bounds: Bounds, { background, pixelSize, isDark }: Layer, { pixels, width, height }: GrayImage): number {
    const margin = SURROUNDINGS_MARGIN_PIXELS * pixelSize;
    const [left, right] = [Math.max(0, bounds.left - margin), Math.min(width - 1, bounds.right + margin)];
    const [top, bottom] = [Math.max(0, bounds.top - margin), Math.min(height - 1, bounds.bottom + margin)];

    function getDifference(x: number, y: number): number {
        const level = pixels[Math.floor(y) * width + Math.floor(x)];
        return Math.abs((isDark ? level : WHITE - level) - getLocalLevel(background, x / pixelSize, y / pixelSize));
    }

    const differences: number[] = [];
    for (const fraction of SIDE_FRACTIONS) {
        const [offsetX, offsetY] = [fraction * (right - left), fraction * (bottom - top)];
        differences.push(getDifference(left + offsetX, top), getDifference(right, top + offsetY));
        differences.push(getDifference(right - offsetX, bottom), getDifference(left, bottom - offsetY));
    }
    return median(differences);
}

function createGlyph({ area, edgePixels, edgeLength }: Component, layer: Layer, fullImage: GrayImage): Glyph {
    const { width, pixelSize, isDark } = layer;
    const outline: number[] = [];
    for (const index of edgePixels) {
        outline.push(((index % width) + 0.5) * pixelSize, (Math.floor(index / width) + 0.5) * pixelSize);
    }
    const bounds = IMAGE_FRAME.measureBounds(outline);
    const boxEdgeLength = (2 * (getWidth(bounds) + getHeight(bounds))) / pixelSize + 4;
    const [inkLevel, backgroundLevel] = [layer.ink, layer.background]
        .map(tiles => getMeanLevel(tiles, edgePixels, width))
        .map(level => (isDark ? level : WHITE - level));
    return {
        isDark,
        outline,
        inkLevel,
        backgroundLevel,
        complexity: edgeLength / boxEdgeLength,
        strokeWidth: (2 * area * pixelSize) / edgeLength,
        clutter: measureSurroundings(bounds, layer, fullImage) / Math.abs(backgroundLevel - inkLevel),
    };
}

/** Finds the dark or the light glyphs in one pyramid level, whose pixels are `pixelSize` times those of `fullImage`. */
export function findGlyphs(level: GrayImage, isDark: boolean, pixelSize: number, fullImage: GrayImage): Glyph[] {
    const image = isDark ? level : invertImage(level);
    const localLevels = measureLocalLevels(image);
    const layer = { ...localLevels, width: image.width, pixelSize, isDark, classes: classifyPixels(image, localLevels, !isDark) };
    const unvisited = layer.classes.slice();
    const glyphs: Glyph[] = [];
    for (let index = unvisited.indexOf(INK); index >= 0; index = unvisited.indexOf(INK, index)) {
        const component = fillComponent(layer, unvisited, index);
        const glyph = isInk(component) ? createGlyph(component, layer, fullImage) : undefined;
        if (glyph && glyph.clutter <= MAX_CLUTTER) {
            glyphs.push(glyph);
        }
    }
    return glyphs;
}
