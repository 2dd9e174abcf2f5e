/** About 230 dots per inch for an A4 page that fills the frame. An area limit keeps the text of a long screenshot readable. */
const MAX_PHOTO_PIXEL_COUNT = 5_000_000;
export const PHOTO_JPEG_QUALITY = 0.8;

export interface PhotoSize {
    width: number;
    height: number;
}

export interface PreparedPhoto extends PhotoSize {
    jpeg: Uint8Array;
}

export interface PhotoDevice {
    /**
     * Re-encodes a picture from the camera or the image picker as an upright JPEG of `getUploadSize`, without metadata such as its
     * location. The temporary file at `uri` is deleted.
     */
    preparePhoto(uri: string): Promise<PreparedPhoto>;
}

export function getUploadSize({ width, height }: PhotoSize): PhotoSize {
    const scale = Math.min(1, Math.sqrt(MAX_PHOTO_PIXEL_COUNT / (width * height)));
    return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
