import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns a directory that is deleted when the test ends. */
export async function createTemporaryDirectory() {
    const directory = await mkdtemp(path.join(tmpdir(), 'pontje-'));
    onTestFinished(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
    return directory;
}
