import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import palettes from '~/theme/colors.json';

interface IconSpec {
    sizePixels: number;
    /** The ferry's width as a fraction of `sizePixels`. */
    ferryScale: number;
    ferryColor: string;
    /** Transparent when undefined. */
    backgroundColor?: string;
}

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const { light, dark } = palettes;

const ICONS: Record<string, IconSpec> = {
    'icon.png': { sizePixels: 1024, ferryScale: 0.8, ferryColor: light.white, backgroundColor: light.primary },
    // iOS draws its own dark gradient behind a dark icon, and tints a grayscale one.
    'icon-dark.png': { sizePixels: 1024, ferryScale: 0.8, ferryColor: dark['primary-text'] },
    'icon-tinted.png': { sizePixels: 1024, ferryScale: 0.8, ferryColor: dark.white, backgroundColor: dark.black },
    // Android may mask everything outside a centered circle of 61% of the size.
    'adaptive-icon.png': { sizePixels: 1024, ferryScale: 0.55, ferryColor: light.white },
    'splash.png': { sizePixels: 1024, ferryScale: 1, ferryColor: light.primary },
    'splash-dark.png': { sizePixels: 1024, ferryScale: 1, ferryColor: dark['primary-text'] },
    'logo.png': { sizePixels: 256, ferryScale: 0.84, ferryColor: light.white, backgroundColor: light.primary },
};

function composeSvg(ferrySvg: string, { sizePixels, ferryScale, ferryColor, backgroundColor = 'none' }: IconSpec): string {
    const margin = (sizePixels * (1 - ferryScale)) / 2;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}">
        <rect width="100%" height="100%" fill="${backgroundColor}" />
        <g color="${ferryColor}" transform="translate(${margin} ${margin}) scale(${ferryScale})">${ferrySvg}</g>
    </svg>`;
}

/** Renders assets/ferry.svg to the files in assets/images. Run it with `npx tsx scripts/render-icons.ts`. */
async function renderIcons(): Promise<void> {
    const ferrySvg = readFileSync(path.join(ASSET_DIRECTORY, 'ferry.svg'), 'utf8');
    for (const [fileName, spec] of Object.entries(ICONS)) {
        await sharp(Buffer.from(composeSvg(ferrySvg, spec))).toFile(path.join(ASSET_DIRECTORY, 'images', fileName));
    }
}

void renderIcons();
