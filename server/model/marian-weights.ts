/** An int8 matrix stored as [outputSize, inputSize]. A weight is its value divided by `multiplier`. */
export interface QuantizedMatrix {
    values: Int8Array;
    multiplier: number;
}

export interface MarianWeights {
    getFloats(name: string): Float32Array;
    getMatrix(name: string): QuantizedMatrix;
    /** Returns the multiplier that quantizes the input of the matrix `name`. */
    getInputMultiplier(name: string): number;
}

interface Item {
    elementCount: number;
    data: Buffer;
}

function readItems(file: Buffer): Map<string, Item> {
    let offset = 0;
    function readBytes(length: number): Buffer {
        offset += length;
        return file.subarray(offset - length, offset);
    }
    const readUint64 = (): number => Number(readBytes(8).readBigUInt64LE());

    const version = readUint64();
    if (version !== 1) {
        throw new Error(`Marian file version is ${version}, expected 1`);
    }
    const headers = Array.from({ length: readUint64() }, () => ({
        nameLength: readUint64(),
        type: readUint64(),
        rank: readUint64(),
        dataLength: readUint64(),
    }));
    const names = headers.map(({ nameLength }) => readBytes(nameLength).toString('utf8', 0, nameLength - 1));
    const shapes = headers.map(({ rank }) => Array.from({ length: rank }, () => readBytes(4).readInt32LE()));
    const paddingLength = readUint64();
    offset += paddingLength;
    return new Map(
        headers.map(({ dataLength }, index) => [
            names[index],
            { elementCount: shapes[index].reduce((product, dim) => product * dim, 1), data: readBytes(dataLength) },
        ]),
    );
}

/** Parses a model in Marian's binary format, which docs/engine.md describes. */
export function parseMarianWeights(file: Buffer): MarianWeights {
    const items = readItems(file);

    function getItem(name: string): Item {
        const item = items.get(name);
        if (!item) {
            throw new Error(`Marian file has no item named ${name}`);
        }
        return item;
    }

    function getFloats(name: string): Float32Array {
        const { elementCount, data } = getItem(name);
        return Float32Array.from({ length: elementCount }, (_, index) => data.readFloatLE(index * 4));
    }

    function getMatrix(name: string): QuantizedMatrix {
        const { elementCount, data } = getItem(name);
        return { values: new Int8Array(data.buffer, data.byteOffset, elementCount), multiplier: data.readFloatLE(elementCount) };
    }

    return { getFloats, getMatrix, getInputMultiplier: name => getFloats(`${name}_QuantMultA`)[0] };
}
