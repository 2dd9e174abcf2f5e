import type { PhotoDevice } from '~/modules/device/photos';

/** The JPEG of a photo is its URI in UTF-8, so a test can tell which photo reached `recognize`. */
export function createFakePhotos(): PhotoDevice {
    return {
        async preparePhoto(uri) {
            return { jpeg: new TextEncoder().encode(uri), width: 1200, height: 1600 };
        },
    };
}
