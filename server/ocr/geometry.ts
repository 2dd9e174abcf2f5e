export interface Point {
    x: number;
    y: number;
}

export interface Bounds {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

export function getWidth(bounds: Bounds): number {
    return bounds.right - bounds.left;
}

export function getHeight(bounds: Bounds): number {
    return bounds.bottom - bounds.top;
}

/** A negative overlap is a gap. */
export function getHorizontalOverlap(first: Bounds, second: Bounds): number {
    return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function getVerticalOverlap(first: Bounds, second: Bounds): number {
    return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function createEmptyBounds(): Bounds {
    return { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
}

export function extendBounds(bounds: Bounds, x: number, y: number): void {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
}

export function mergeBounds(parts: Bounds[]): Bounds {
    const bounds = createEmptyBounds();
    for (const part of parts) {
        extendBounds(bounds, part.left, part.top);
        extendBounds(bounds, part.right, part.bottom);
    }
    return bounds;
}

/** The coordinate system in which text that runs at `angle` radians, clockwise in the image, runs from left to right. */
export class TextFrame {
    private readonly cosine: number;
    private readonly sine: number;

    constructor(readonly angle: number) {
        this.cosine = Math.cos(angle);
        this.sine = Math.sin(angle);
    }

    convertFromImage(x: number, y: number): Point {
        return { x: x * this.cosine + y * this.sine, y: y * this.cosine - x * this.sine };
    }

    /** `points` holds image coordinates: x and y, alternating. */
    measureBounds(points: number[]): Bounds {
        const bounds = createEmptyBounds();
        for (let index = 0; index < points.length; index += 2) {
            const { x, y } = this.convertFromImage(points[index], points[index + 1]);
            extendBounds(bounds, x, y);
        }
        return bounds;
    }

    convertToImage(x: number, y: number): Point {
        return { x: x * this.cosine - y * this.sine, y: y * this.cosine + x * this.sine };
    }
}
