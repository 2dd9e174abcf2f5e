/** The `FileStore` directory of all packs and downloads. A child that the index does not refer to is garbage. */
export const PACK_ROOT = 'offline-pack';

export function getPackDirectory(version: string): string {
    return `${PACK_ROOT}/${version}`;
}

export function getDownloadDirectory(version: string): string {
    return `${PACK_ROOT}/${version}-download`;
}

export function getChunkPath(version: string, chunkIndex: number): string {
    return `${getDownloadDirectory(version)}/${chunkIndex}`;
}
