import { getUploadSize, PHOTO_JPEG_QUALITY, type PhotoDevice } from '~/modules/device/photos';

/** In a browser the camera gives a data: URI and the image picker a blob: URI. */
export function createBrowserPhotos(): PhotoDevice {
    return {
        async preparePhoto(uri) {
            const response = await fetch(uri);
            const original = await createImageBitmap(await response.blob());
            URL.revokeObjectURL(uri);

            const { width, height } = getUploadSize(original);
            const canvas = new OffscreenCanvas(width, height);
            const context = canvas.getContext('2d')!;
            context.fillStyle = 'white';
            context.fillRect(0, 0, width, height);
            context.imageSmoothingQuality = 'high';
            context.drawImage(original, 0, 0, width, height);
            original.close();

            const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
            return { jpeg: new Uint8Array(await blob.arrayBuffer()), width, height };
        },
    };
}
