import { Tensor, type TypedTensor } from 'onnxruntime-common';

/** A tensor whose first dimension is the batch. Its data starts at byte 0 of its buffer: onnxruntime-react-native ignores `byteOffset`. */
export type RowTensor = TypedTensor<'float32'>;

export function createRowTensor(rowCount: number, rowDims: readonly number[]): RowTensor {
    const size = rowDims.reduce((product, dim) => product * dim, rowCount);
    return new Tensor('float32', new Float32Array(size), [rowCount, ...rowDims]);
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
