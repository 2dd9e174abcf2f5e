import { beforeEach, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createPhoneSharing } from '~/modules/device/phone-sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeCacheFile(name: string, content: string) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    return file;
}

function listExports() {
    const directory = new Directory(Paths.cache, 'exports');
    return directory.exists ? directory.list().map(file => file.name) : [];
}

async function readSharedFile() {
    const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
    const file = new File(uri);
    return { fileName: file.name, mimeType: options?.mimeType, content: await file.text() };
}

beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async options => ({
        uri: writeCacheFile('printed.pdf', options!.html!).uri,
        numberOfPages: 1,
    }));
});

test('shares the printed PDF under its file name', async () => {
    await createPhoneSharing().sharePdf('<p>Hello</p>', 'letter.pdf');
    expect(await readSharedFile()).toEqual({ fileName: 'letter.pdf', mimeType: 'application/pdf', content: '<p>Hello</p>' });
});

test('shares a text file', async () => {
    const file = { fileName: 'words.csv', mimeType: 'text/csv', content: 'café,pub' };
    await createPhoneSharing().shareTextFile(file);
    expect(await readSharedFile()).toEqual(file);
});

test('keeps only the latest export', async () => {
    const sharing = createPhoneSharing();
    await sharing.sharePdf('<p>1</p>', 'first.pdf');
    await sharing.sharePdf('<p>2</p>', 'second.pdf');
    expect([listExports(), new File(Paths.cache, 'printed.pdf').exists]).toEqual([['second.pdf'], false]);
});

test('deletes the last export at the next start', async () => {
    await createPhoneSharing().sharePdf('<p>Hello</p>', 'letter.pdf');
    createPhoneSharing();
    expect(listExports()).toEqual([]);
});

test('reads the picked file', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: writeCacheFile('picked.csv', 'huis,house') } as never);
    expect(await createPhoneSharing().pickTextFile()).toBe('huis,house');
    expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
});

test('returns undefined when the file picker is cancelled', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null } as never);
    expect(await createPhoneSharing().pickTextFile()).toBeUndefined();
});
