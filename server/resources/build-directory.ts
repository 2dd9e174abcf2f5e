import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { ServerContext } from '../server-context';

export interface DirectoryBuild {
    name: string;
    /** Everything that determines the output, such as input hashes and a format version. A changed value causes a rebuild. */
    cacheKey: unknown;
    writeFiles(outputDirectory: string): Promise<void>;
}

/** Returns the directory with the output of `build`. It appears by an atomic rename, so an interrupted build is never used. */
export async function buildDirectoryOnce(build: DirectoryBuild, { config, logger }: ServerContext): Promise<string> {
    const digest = createHash('sha256').update(JSON.stringify(build.cacheKey)).digest('hex').slice(0, 12);
    const directory = path.join(config.DATA_DIRECTORY, 'built', `${build.name}-${digest}`);
    if (existsSync(directory)) {
        return directory;
    }
    logger.info(`Building ${build.name}`);
    await mkdir(path.dirname(directory), { recursive: true });
    const stagingDirectory = await mkdtemp(`${directory}.partial-`);
    try {
        await build.writeFiles(stagingDirectory);
        await rename(stagingDirectory, directory);
    } catch (error) {
        // Another replica on the same data directory may have finished the same build first.
        if (!existsSync(directory)) {
            throw error;
        }
    } finally {
        await rm(stagingDirectory, { recursive: true, force: true });
    }
    return directory;
}
