import { existsSync, statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

/** A younger partial file may belong to another replica on the same data directory. */
export const MIN_ABANDONED_AGE_MS = 3_600_000;

/** Deletes the partial downloads and builds that a server left behind when it was stopped. */
export async function removeAbandonedFiles(dataDirectory: string): Promise<void> {
    const directories = ['downloads', 'built'].map(name => path.join(dataDirectory, name)).filter(existsSync);
    for (const directory of directories) {
        const partialNames = (await readdir(directory)).filter(name => name.includes('.partial'));
        for (const partialPath of partialNames.map(name => path.join(directory, name))) {
            const stats = statSync(partialPath, { throwIfNoEntry: false });
            if (stats && Date.now() - stats.mtimeMs > MIN_ABANDONED_AGE_MS) {
                await rm(partialPath, { recursive: true, force: true });
            }
        }
    }
}
