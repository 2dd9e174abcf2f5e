import { HttpError } from '../http/http-error';

export const MAX_IMAGE_MEGABYTES = 15;
const MAX_IMAGE_MEGAPIXELS = 50;
/** sharp also reads SVG, whose rendering has no bounded cost. It reads `heif` only as AVIF. */
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);

export function createInvalidImageError(): HttpError {
    return new HttpError(400, 'invalid_image', 'The body is not a readable JPEG, PNG, WebP, AVIF, GIF or TIFF image');
}

/** Reads only the header of `file`. */
export async function validateImage(file: Buffer | undefined): Promise<Buffer> {
    if (!file?.length) {
        throw createInvalidImageError();
    }
    // libvips is loaded by the first image, so a server that only translates does not hold it.
    const { default: sharp } = await import('sharp');
    // The operation cache would keep users' images in memory.
    sharp.cache(false);
    const metadata = await sharp(file, { limitInputPixels: false })
        .metadata()
        .catch(() => undefined);
    if (!metadata || !PHOTO_FORMATS.has(metadata.format)) {
        throw createInvalidImageError();
    }
    if (metadata.width * metadata.height > MAX_IMAGE_MEGAPIXELS * 1e6) {
        const size = `${metadata.width} x ${metadata.height} pixels`;
        throw new HttpError(413, 'too_large', `The image has ${size}; the limit is ${MAX_IMAGE_MEGAPIXELS} megapixels`);
    }
    return file;
}
