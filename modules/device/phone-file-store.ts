import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { writeAndClose, type FileStore, type FileWriter } from './file-store';

function getFile(path: string): File {
    return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
    return new Directory(Paths.document, path);
}

/**
 * Writes through a file handle, which throws on a full disk. `File.write` does not: on iOS it appends with a call that crashes the app,
 * and on Android it ignores a partial write.
 */
async function openWriter(path: string): Promise<FileWriter> {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async bytes => handle.writeBytes(bytes), close: async () => handle.close() };
}

/** Keeps files in the document directory, which the system never purges. The app config excludes it from backups. */
export function createPhoneFileStore(): FileStore {
    return {
        readBytes: async path => getFile(path).bytes(),
        readText: async path => getFile(path).text(),
        writeBytes: async (path, bytes) => writeAndClose(await openWriter(path), bytes),
        openWriter,
        async getUri(path) {
            const file = getFile(path);
            if (!file.exists) {
                throw new Error(`File "${path}" does not exist`);
            }
            return file.uri;
        },
        async listDirectory(path) {
            const directory = getDirectory(path);
            return directory.exists ? directory.list().map(child => child.name) : [];
        },
        async deletePath(path) {
            [getFile(path), getDirectory(path)].find(candidate => candidate.exists)?.delete();
        },
        getFreeBytes: async () => Paths.availableDiskSpace,
    };
}
