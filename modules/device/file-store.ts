export interface FileWriter {
    write(bytes: Uint8Array): Promise<void>;
    close(): Promise<void>;
}

/**
 * The app's private file area. A path is relative and separated by slashes, as in `photos/1.jpg`. Records hold paths and never URIs,
 * because iOS moves the file area when the app is updated.
 */
export interface FileStore {
    /** Rejects when `path` does not exist. */
    readBytes(path: string): Promise<Uint8Array>;
    /** Decodes the file as UTF-8. Rejects when `path` does not exist. */
    readText(path: string): Promise<string>;
    /** Creates or replaces the file, and creates its parent directories. */
    writeBytes(path: string, bytes: Uint8Array): Promise<void>;
    /** Like `writeBytes`, for content that arrives in parts. The file is complete once the writer is closed. */
    openWriter(path: string): Promise<FileWriter>;
    /** Returns a URI that an image view can load until the app restarts. Rejects when `path` does not exist. */
    getUri(path: string): Promise<string>;
    /** Returns the names of the direct children in no particular order, and none when `path` does not exist. */
    listDirectory(path: string): Promise<string[]>;
    /** Deletes a file, or a directory recursively. Does nothing when `path` does not exist. */
    deletePath(path: string): Promise<void>;
    getFreeBytes(): Promise<number>;
}

export async function writeAndClose(writer: FileWriter, bytes: Uint8Array): Promise<void> {
    try {
        await writer.write(bytes);
    } finally {
        await writer.close();
    }
}
