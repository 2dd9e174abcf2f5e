const ALIGNMENT_BYTES = 64;

/** The ONNX external-data file of one direction. A tensor that both graphs use is stored once. */
export class WeightsFile {
    private readonly offsets = new Map<string, number>();
    private readonly chunks: Uint8Array[] = [];
    private byteLength = 0;

    constructor(readonly fileName: string) {}

    /** Returns the offset of the tensor `name`, and appends `bytes` unless the file already has that tensor. */
    addTensor(name: string, bytes: Uint8Array): number {
        if (!this.offsets.has(name)) {
            const paddedLength = Math.ceil(bytes.length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
            this.offsets.set(name, this.byteLength);
            this.chunks.push(bytes, new Uint8Array(paddedLength - bytes.length));
            this.byteLength += paddedLength;
        }
        return this.offsets.get(name)!;
    }

    getBytes(): Buffer {
        return Buffer.concat(this.chunks);
    }
}
