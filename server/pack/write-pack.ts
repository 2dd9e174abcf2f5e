import { zipSync, type Zippable } from 'fflate';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { LEXICON_INDEX_FILE, type LexiconIndex } from '~/modules/lexicon/lexicon-format';
import { PACK_FORMAT_VERSION, PACK_LEXICON_DIRECTORY, PACK_MODEL_DIRECTORY, PACK_NOTICES_FILE } from '~/modules/offline-pack/pack-layout';

export const ARCHIVE_FILE = 'pack.zip';
export const MANIFEST_FILE = 'manifest.json';

const CHUNK_BYTES = 1024 * 1024;
const VERSION_LENGTH = 12;

export interface PackInputs {
    lexiconDirectory: string;
    modelDirectory?: string;
}

type ArchiveEntry = [name: string, content: Uint8Array];

function computeSha256(bytes: Uint8Array): string {
    return createHash('sha256').update(bytes).digest('hex');
}

function readEntries(directory: string, archiveDirectory: string): ArchiveEntry[] {
    return readdirSync(directory)
        .sort()
        .map(name => [`${archiveDirectory}/${name}`, readFileSync(path.join(directory, name))]);
}

/** Uses fflate, whose output is the same on every platform, unlike that of node:zlib. */
function createArchive(entries: ArchiveEntry[]): Uint8Array {
    const files: Zippable = Object.fromEntries(entries);
    // A zip stores local time, so a date made from local fields gives the same bytes in every time zone.
    return zipSync(files, { mtime: new Date(2020, 0, 1, 12) });
}

/** Writes ARCHIVE_FILE and MANIFEST_FILE. Their bytes depend only on the names and contents of the input files. */
export function writePack(outputDirectory: string, { lexiconDirectory, modelDirectory }: PackInputs): void {
    const entries: ArchiveEntry[] = [
        [PACK_NOTICES_FILE, readFileSync(path.join(__dirname, PACK_NOTICES_FILE))],
        ...readEntries(lexiconDirectory, PACK_LEXICON_DIRECTORY),
        ...(modelDirectory ? readEntries(modelDirectory, PACK_MODEL_DIRECTORY) : []),
    ];
    const archive = createArchive(entries);
    const sha256 = computeSha256(archive);
    const lexiconIndex: LexiconIndex = JSON.parse(readFileSync(path.join(lexiconDirectory, LEXICON_INDEX_FILE), 'utf8'));
    const manifest: PackManifest = {
        version: sha256.slice(0, VERSION_LENGTH),
        formatVersion: PACK_FORMAT_VERSION,
        edition: modelDirectory ? 'full' : 'basic',
        sizeBytes: archive.length,
        unpackedBytes: entries.reduce((total, [, content]) => total + content.length, 0),
        entries: lexiconIndex.entryCount,
        sha256,
        chunkBytes: CHUNK_BYTES,
        chunkHashes: Array.from({ length: Math.ceil(archive.length / CHUNK_BYTES) }, (_, index) =>
            computeSha256(archive.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
        ),
    };
    writeFileSync(path.join(outputDirectory, ARCHIVE_FILE), archive);
    writeFileSync(path.join(outputDirectory, MANIFEST_FILE), JSON.stringify(manifest));
}
