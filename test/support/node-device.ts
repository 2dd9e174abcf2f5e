import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, realpath, rm, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { InferenceSession } from 'onnxruntime-node';
import { writeAndClose, type FileStore, type FileWriter } from '~/modules/device/file-store';
import { DEVICE_SESSION_OPTIONS } from '~/modules/device/inference';
import { createFakeInference } from '~/test/fakes/fake-inference';
import { computeNodeSha256, createMemoryIndexRepository } from './test-pack';

function createNodeFileStore(rootDirectory: string): FileStore {
    const resolvePath = (path: string) => join(rootDirectory, path);

    async function openWriter(path: string): Promise<FileWriter> {
        await mkdir(dirname(resolvePath(path)), { recursive: true });
        const handle = await open(resolvePath(path), 'w');
        return { write: bytes => handle.appendFile(bytes), close: () => handle.close() };
    }

    return {
        readBytes: path => readFile(resolvePath(path)),
        readText: path => readFile(resolvePath(path), 'utf8'),
        writeBytes: async (path, bytes) => writeAndClose(await openWriter(path), bytes),
        openWriter,
        getUri: async path => pathToFileURL(await realpath(resolvePath(path))).href,
        listDirectory: async path => (existsSync(resolvePath(path)) ? readdir(resolvePath(path)) : []),
        deletePath: path => rm(resolvePath(path), { recursive: true, force: true }),
        getFreeBytes: () => statfs(rootDirectory).then(({ bavail, bsize }) => bavail * bsize),
    };
}

/** What the offline pack needs of a phone, in Node: files in `rootDirectory`, and onnxruntime-node with the phone's options. */
export function createNodeDevice(rootDirectory: string) {
    return {
        files: createNodeFileStore(rootDirectory),
        inference: createFakeInference(graphPath => InferenceSession.create(join(rootDirectory, graphPath), DEVICE_SESSION_OPTIONS)),
        repository: createMemoryIndexRepository(),
        computeSha256: computeNodeSha256,
        findEarlierResults: async () => [],
    };
}
