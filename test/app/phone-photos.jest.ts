import { expect, jest, test } from '@jest/globals';
import { File, Paths, type Directory } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createPhonePhotos } from '~/modules/device/phone-photos';
import type { PhotoSize } from '~/modules/device/photos';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }));

function writeFile(directory: Directory, name: string, content: string) {
    const file = new File(directory, name);
    file.create({ overwrite: true });
    file.write(content);
    return file;
}

/** The native module saves its options in place of pixels. */
async function preparePhoto(originalSize: PhotoSize, directory = Paths.cache) {
    let size = originalSize;
    const release = jest.fn();
    const saveAsync = async (options: object) => ({ ...size, uri: writeFile(Paths.cache, 'resized.jpg', JSON.stringify(options)).uri });
    const context = {
        release,
        renderAsync: async () => ({ ...size, release, saveAsync }),
        resize(newSize: PhotoSize) {
            size = newSize;
            return context;
        },
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
    const original = writeFile(directory, 'original.heic', 'pixels and location');
    return { photo: await createPhonePhotos().preparePhoto(original.uri), original, release };
}

test('returns the re-encoded JPEG and not the original file', async () => {
    const { photo } = await preparePhoto({ width: 800, height: 600 });
    expect(JSON.parse(new TextDecoder().decode(photo.jpeg))).toEqual({ format: 'jpeg', compress: 0.8 });
});

test('reduces a large photo to 5 megapixels', async () => {
    const { photo } = await preparePhoto({ width: 3024, height: 4032 });
    expect(photo).toMatchObject({ width: 1937, height: 2582 });
});

test('does not enlarge a small photo', async () => {
    const { photo } = await preparePhoto({ width: 800, height: 600 });
    expect(photo).toMatchObject({ width: 800, height: 600 });
});

test('leaves no file in the cache', async () => {
    await preparePhoto({ width: 800, height: 600 });
    expect(Paths.cache.list()).toEqual([]);
});

test('does not delete a picture outside the cache', async () => {
    const { original } = await preparePhoto({ width: 800, height: 600 }, Paths.document);
    expect(original.exists).toBe(true);
});

test('releases the context and both bitmaps', async () => {
    const { release } = await preparePhoto({ width: 800, height: 600 });
    expect(release).toHaveBeenCalledTimes(3);
});
