import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { getUploadSize, PHOTO_JPEG_QUALITY, type PhotoDevice } from './photos';

/** Both platforms apply the EXIF orientation while decoding and encode only the pixels, so the result has no metadata. */
async function saveResizedJpeg(uri: string): Promise<ImageResult> {
    const context = ImageManipulator.manipulate(uri);
    // A decoded photo holds tens of megabytes of native memory until it is released.
    const nativeObjects: { release(): void }[] = [context];
    try {
        const original = await context.renderAsync();
        nativeObjects.push(original);
        const resized = await context.resize(getUploadSize(original)).renderAsync();
        nativeObjects.push(resized);
        return await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    } finally {
        nativeObjects.forEach(nativeObject => nativeObject.release());
    }
}

/** Deletes `uri` only when it is in the app's cache directory, and so never an original in the user's gallery. */
function deleteCacheFile(uri: string): void {
    if (uri.startsWith(Paths.cache.uri)) {
        new File(uri).delete();
    }
}

export function createPhonePhotos(): PhotoDevice {
    return {
        async preparePhoto(uri) {
            try {
                const resized = await saveResizedJpeg(uri);
                const jpeg = await new File(resized.uri).bytes();
                deleteCacheFile(resized.uri);
                return { jpeg, width: resized.width, height: resized.height };
            } finally {
                deleteCacheFile(uri);
            }
        },
    };
}
