import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

async function listFiles(relativePath: string): Promise<string[]> {
    const absolutePath = path.join(PROJECT_DIRECTORY, relativePath);
    if (path.extname(relativePath)) {
        return [absolutePath];
    }
    const names = await readdir(absolutePath, { recursive: true });
    return names
        .filter(name => path.extname(name))
        .sort()
        .map(name => path.join(absolutePath, name));
}

/** Hashes files and directories, given relative to the project. In a cache key, it makes an edit of a build's code or data rerun it. */
export async function hashSourceFiles(relativePaths: string[]): Promise<string> {
    const files = (await Promise.all(relativePaths.map(listFiles))).flat();
    const contents = await Promise.all(files.map(file => readFile(file)));
    return createHash('sha256').update(Buffer.concat(contents)).digest('hex');
}
