import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Returns the SHA-256 of the contents of all files under `directory`: a cache key for what that code or data builds. */
export async function hashDirectory(directory: string): Promise<string> {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    const filePaths = entries.filter(entry => entry.isFile()).map(entry => path.join(entry.parentPath, entry.name));
    const hash = createHash('sha256');
    for (const filePath of filePaths.sort()) {
        hash.update(await readFile(filePath));
    }
    return hash.digest('hex');
}
