import { zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import type { PackIndex, PackIndexRepository } from '~/modules/offline-pack/pack-index';
import { PACK_FORMAT_VERSION } from '~/modules/offline-pack/pack-layout';

export interface TestPack {
    manifest: PackManifest;
    archive: Uint8Array;
}

function hashBytes(bytes: Uint8Array) {
    return createHash('sha256').update(bytes).digest('hex');
}

/** Replaces expo-crypto outside the app. */
export async function computeNodeSha256(bytes: Uint8Array) {
    return hashBytes(bytes);
}

export function createMemoryIndexRepository(): PackIndexRepository {
    let storedIndex: PackIndex = {};
    return {
        readIndex: async () => storedIndex,
        async writeIndex(index) {
            storedIndex = index;
        },
    };
}

/** Builds a pack from any entry names and contents, including those that the server would never produce. */
export function buildTestPack(contents: Record<string, string | Uint8Array>, overrides: Partial<PackManifest> = {}): TestPack {
    const entries = Object.entries(contents).map(([name, content]) => [name, new Uint8Array(Buffer.from(content))] as const);
    const archive = zipSync(Object.fromEntries(entries), { mtime: new Date(2020, 0, 1) });
    const { chunkBytes = 100 } = overrides;
    const manifest: PackManifest = {
        version: hashBytes(archive).slice(0, 12),
        formatVersion: PACK_FORMAT_VERSION,
        edition: 'full',
        sizeBytes: archive.length,
        unpackedBytes: entries.reduce((total, [, content]) => total + content.length, 0),
        entries: entries.length,
        sha256: hashBytes(archive),
        chunkBytes,
        chunkHashes: Array.from({ length: Math.ceil(archive.length / chunkBytes) }, (_, index) =>
            hashBytes(archive.subarray(index * chunkBytes, (index + 1) * chunkBytes)),
        ),
        ...overrides,
    };
    return { manifest, archive };
}
