import axios from 'axios';
import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';
import type { ServerContext } from '../server-context';

/** A third-party file at a pinned address. */
export interface Resource {
    /** The name in RESOURCE_MIRROR and in the downloads directory. */
    file: string;
    url: string;
    sha256: string;
    /** Set when `sha256` is that of the gunzipped content, which stays the same when the publisher recompresses the file. */
    isHashUncompressed?: boolean;
}

const RETRY_DELAYS_MS = [500, 2000];
const IDLE_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 2000;

async function hasExpectedHash(filePath: string, resource: Resource): Promise<boolean> {
    const hash = createHash('sha256');
    const decoders = resource.isHashUncompressed ? [createGunzip()] : [];
    return pipeline([createReadStream(filePath), ...decoders, hash]).then(
        () => hash.digest('hex') === resource.sha256,
        () => false,
    );
}

function isHttpUrl(location: string): boolean {
    return /^https?:\/\//.test(location);
}

function resolveLocation(resource: Resource, mirror: string | undefined): string {
    return mirror ? `${mirror.replace(/\/$/, '')}/${resource.file}` : resource.url;
}

async function copyToFile(location: string, outputPath: string, { logger, shutdownSignal }: ServerContext): Promise<void> {
    const source: Readable = isHttpUrl(location)
        ? (await axios.get(location, { responseType: 'stream', timeout: IDLE_TIMEOUT_MS, signal: shutdownSignal })).data
        : createReadStream(location);
    const output = createWriteStream(outputPath);
    let lastDataTime = Date.now();
    const progressTimer = setInterval(() => {
        logger.info(`Downloading ${path.basename(location)}: ${(output.bytesWritten / 1e6).toFixed(1)} MB`);
        if (Date.now() - lastDataTime > IDLE_TIMEOUT_MS) {
            source.destroy(new Error(`no data for ${IDLE_TIMEOUT_MS} ms`));
        }
    }, PROGRESS_INTERVAL_MS);
    source.on('data', () => (lastDataTime = Date.now()));
    await pipeline(source, output, { signal: shutdownSignal }).finally(() => clearInterval(progressTimer));
}

async function downloadVerifiedFile(resource: Resource, filePath: string, context: ServerContext): Promise<void> {
    const partialPath = `${filePath}.${randomUUID()}.partial`;
    try {
        await copyToFile(resolveLocation(resource, context.config.RESOURCE_MIRROR), partialPath, context);
        if (!(await hasExpectedHash(partialPath, resource))) {
            throw new Error(`SHA-256 is not ${resource.sha256}`);
        }
        await rename(partialPath, filePath);
    } finally {
        await rm(partialPath, { force: true });
    }
}

/** Returns the path of a verified copy of `resource`, and downloads it first unless the data directory has one. */
export async function fetchResource(resource: Resource, context: ServerContext): Promise<string> {
    const filePath = path.join(context.config.DATA_DIRECTORY, 'downloads', resource.file);
    if (existsSync(filePath) && (await hasExpectedHash(filePath, resource))) {
        return filePath;
    }
    await mkdir(path.dirname(filePath), { recursive: true });
    for (let attempt = 0; ; attempt++) {
        try {
            await downloadVerifiedFile(resource, filePath, context);
            context.logger.info(`Downloaded ${resource.file}`);
            return filePath;
        } catch (error) {
            if (attempt === RETRY_DELAYS_MS.length) {
                throw new Error(
                    `Cannot download ${resource.file} (${(error as Error).message}). ` +
                        'Check the network, or set RESOURCE_MIRROR to a directory or URL that has this file, and restart the server.',
                );
            }
            await sleep(RETRY_DELAYS_MS[attempt], undefined, { signal: context.shutdownSignal });
        }
    }
}
