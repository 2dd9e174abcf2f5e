import type { GrayImage } from '../gray-image';

export const FLAT = 1;
export const DARK = 2;
const LIGHT = 3;

/** A tile is 4 by 4 pixels. */
const TILE_SIZE_BITS = 2;
const WINDOW_RADIUS_TILES = 2;
/** The range of gray levels that noise stays within: a constant, plus a fraction of the brightest level. */
const NOISE_RANGE = { constant: 18, fraction: 0.08 };

/** The darkest and the brightest level for each tile of an image. */
export interface TileRanges {
    minima: Uint8Array;
    maxima: Uint8Array;
    columnCount: number;
}

function getTileIndex({ columnCount }: TileRanges, x: number, y: number): number {
    return (y >> TILE_SIZE_BITS) * columnCount + (x >> TILE_SIZE_BITS);
}

function measureTiles({ pixels, width, height }: GrayImage): TileRanges {
    // Empty tiles after each row keep a window from wrapping around to the next row.
    const columnCount = (width >> TILE_SIZE_BITS) + 1 + WINDOW_RADIUS_TILES;
    const tileCount = columnCount * ((height >> TILE_SIZE_BITS) + 1);
    const tiles = { minima: new Uint8Array(tileCount).fill(255), maxima: new Uint8Array(tileCount), columnCount };
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const tile = getTileIndex(tiles, x, y);
            tiles.minima[tile] = Math.min(tiles.minima[tile], pixels[y * width + x]);
            tiles.maxima[tile] = Math.max(tiles.maxima[tile], pixels[y * width + x]);
        }
    }
    return tiles;
}

/** Widens the range of each tile to include those of its neighbors, which are `stride` indexes apart. */
function widenRanges(tiles: TileRanges, stride: number): TileRanges {
    const minima = tiles.minima.slice();
    const maxima = tiles.maxima.slice();
    for (let offset = -WINDOW_RADIUS_TILES * stride; offset <= WINDOW_RADIUS_TILES * stride; offset += stride) {
        for (let tile = Math.max(0, -offset); tile < minima.length - Math.max(0, offset); tile++) {
            minima[tile] = Math.min(minima[tile], tiles.minima[tile + offset]);
            maxima[tile] = Math.max(maxima[tile], tiles.maxima[tile + offset]);
        }
    }
    return { minima, maxima, columnCount: tiles.columnCount };
}

/** Returns the range of levels in the window of 20 by 20 pixels around each tile. */
export function measureWindows(image: GrayImage): TileRanges {
    const tiles = measureTiles(image);
    return widenRanges(widenRanges(tiles, 1), tiles.columnCount);
}

/** Returns the mean range of the windows around the pixels at `pixelIndexes` of an image that is `width` wide. */
export function getMeanRange(windows: TileRanges, pixelIndexes: number[], width: number): { minimum: number; maximum: number } {
    const range = { minimum: 0, maximum: 0 };
    for (const index of pixelIndexes) {
        const tile = getTileIndex(windows, index % width, Math.floor(index / width));
        range.minimum += windows.minima[tile] / pixelIndexes.length;
        range.maximum += windows.maxima[tile] / pixelIndexes.length;
    }
    return range;
}

/**
 * Classifies each pixel as DARK or LIGHT within its window, or as FLAT where the window has only noise. Because the window is small,
 * a shadow changes no class. The outermost pixels have no class (0), so every classified pixel has four neighbors.
 */
export function classifyPixels({ pixels, width, height }: GrayImage, windows: TileRanges): Uint8Array {
    const classes = new Uint8Array(pixels.length);
    for (let y = 1; y < height - 1; y++) {
        for (let x = 1; x < width - 1; x++) {
            const tile = getTileIndex(windows, x, y);
            const minimum = windows.minima[tile];
            const maximum = windows.maxima[tile];
            if (maximum - minimum > NOISE_RANGE.constant + NOISE_RANGE.fraction * maximum) {
                classes[y * width + x] = 2 * pixels[y * width + x] < minimum + maximum ? DARK : LIGHT;
            } else {
                classes[y * width + x] = FLAT;
            }
        }
    }
    return classes;
}
