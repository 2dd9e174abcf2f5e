import { Tensor, type TypedTensor } from 'onnxruntime-common';

/** A tensor whose first dimension is the batch. Its data starts at byte 0 of its buffer: onnxruntime-react-native ignores `byteOffset`. */
export type RowTensor = TypedTensor<'float32'>;

/** Keeps the largest buffer of each name. Allocating megabytes for each batch would trigger full garbage collections. */
export class TensorBuffers {
    private readonly buffers = new Map<string, Float32Array>();

    /** The tensor's content is undefined, and it is valid until the next call with the same `name`. */
    createTensor(name: string, dims: number[]): RowTensor {
        const size = dims.reduce((product, dim) => product * dim);
        let buffer = this.buffers.get(name);
        if (!buffer || buffer.length < size) {
            buffer = new Float32Array(size);
            this.buffers.set(name, buffer);
        }
        return new Tensor('float32', buffer.subarray(0, size), dims);
    }

    clear(): void {
        this.buffers.clear();
    }
}

/** Returns a view of the row's data. */
export function getRow(tensor: RowTensor, rowIndex: number): Float32Array {
    const rowSize = tensor.size / tensor.dims[0];
    return tensor.data.subarray(rowIndex * rowSize, (rowIndex + 1) * rowSize);
}

/** Overwrites the row with the last one, and returns a view without the last row. */
export function removeRow(tensor: RowTensor, rowIndex: number): RowTensor {
    const [rowCount, ...rowDims] = tensor.dims;
    const lastRow = getRow(tensor, rowCount - 1);
    getRow(tensor, rowIndex).set(lastRow);
    return new Tensor('float32', tensor.data.subarray(0, tensor.size - lastRow.length), [rowCount - 1, ...rowDims]);
}
