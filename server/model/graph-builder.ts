import { onnx } from 'onnx-proto';
import type { WeightsFile } from './weights-file';

export const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

/** The name of a tensor in the graph. */
export type Value = string;
/** A dimension's size, or its name when the size varies. */
type Dimension = number | string;
type Attributes = Record<string, number | number[] | onnx.GraphProto>;
type TensorData = Float32Array | Int8Array | Uint8Array | Int32Array | BigInt64Array;

const DATA_TYPES = {
    Float32Array: DataType.FLOAT,
    Int8Array: DataType.INT8,
    Uint8Array: DataType.UINT8,
    Int32Array: DataType.INT32,
    BigInt64Array: DataType.INT64,
};
const IR_VERSION = 8;
const OPSET_VERSION = 18;
const CONTRIB_DOMAIN = 'com.microsoft';
const CONTRIB_OPERATORS = ['MatMulIntegerToFloat', 'QGemm', 'SkipLayerNormalization'];

function createAttribute([name, value]: [string, Attributes[string]]): onnx.IAttributeProto {
    if (value instanceof onnx.GraphProto) {
        return { name, type: AttributeType.GRAPH, g: value };
    }
    if (Array.isArray(value)) {
        return { name, type: AttributeType.INTS, ints: value };
    }
    return Number.isInteger(value) ? { name, type: AttributeType.INT, i: value } : { name, type: AttributeType.FLOAT, f: value };
}

function getBytes(data: TensorData): Uint8Array {
    return new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
}

/** Assembles an ONNX graph node by node. */
export class GraphBuilder {
    private readonly rootGraph: onnx.GraphProto;
    /** The graph that receives inputs, nodes and outputs. Initializers always go to `rootGraph`. */
    private graph: onnx.GraphProto;
    private valueCount = 0;

    constructor(
        name: string,
        readonly weightsFile: WeightsFile,
    ) {
        this.rootGraph = new onnx.GraphProto({ name });
        this.graph = this.rootGraph;
    }

    addInput(name: string, elemType: onnx.TensorProto.DataType, dims: Dimension[]): Value {
        const dim = dims.map(size => (typeof size === 'number' ? { dimValue: size } : { dimParam: size }));
        this.graph.input.push({ name, type: { tensorType: { elemType, shape: { dim } } } });
        return name;
    }

    addOutput(name: string, elemType: onnx.TensorProto.DataType, value: Value): void {
        this.graph.node.push({ opType: 'Identity', input: [value], output: [name] });
        this.graph.output.push({ name, type: { tensorType: { elemType } } });
    }

    addNode(opType: string, inputs: Value[], attributes: Attributes = {}): Value {
        return this.addMultiOutputNode(opType, inputs, attributes, 1)[0];
    }

    addMultiOutputNode(opType: string, inputs: Value[], attributes: Attributes, outputCount: number): Value[] {
        const outputs = Array.from({ length: outputCount }, () => this.createName(opType));
        this.graph.node.push({
            name: outputs[0],
            opType,
            domain: CONTRIB_OPERATORS.includes(opType) ? CONTRIB_DOMAIN : '',
            input: inputs,
            output: outputs,
            attribute: Object.entries(attributes).map(createAttribute),
        });
        return outputs;
    }

    /** Returns the graph of everything that `addContent` adds. It may read the values of the enclosing graph. */
    buildSubgraph(addContent: () => void): onnx.GraphProto {
        const subgraph = new onnx.GraphProto({ name: this.createName('subgraph') });
        this.graph = subgraph;
        addContent();
        this.graph = this.rootGraph;
        return subgraph;
    }

    /** Adds an initializer that is stored in the weights file. */
    addWeight(name: string, data: TensorData, dims: number[] = [data.length]): Value {
        const offset = this.weightsFile.addTensor(name, getBytes(data));
        const fields = { location: this.weightsFile.fileName, offset, length: data.byteLength };
        if (!this.rootGraph.initializer.some(initializer => initializer.name === name)) {
            this.rootGraph.initializer.push({
                name,
                dims,
                dataType: DATA_TYPES[data[Symbol.toStringTag]],
                dataLocation: onnx.TensorProto.DataLocation.EXTERNAL,
                externalData: Object.entries(fields).map(([key, value]) => ({ key, value: String(value) })),
            });
        }
        return name;
    }

    /** Adds an initializer that is stored in the graph. */
    addConstant(data: TensorData, dims: number[] = [data.length]): Value {
        const name = this.createName('constant');
        this.rootGraph.initializer.push({ name, dims, dataType: DATA_TYPES[data[Symbol.toStringTag]], rawData: getBytes(data) });
        return name;
    }

    addScalar(value: number): Value {
        return this.addConstant(Float32Array.of(value), []);
    }

    addIntegers(values: number[]): Value {
        return this.addConstant(BigInt64Array.from(values, BigInt));
    }

    addReshape(value: Value, dims: number[]): Value {
        return this.addNode('Reshape', [value, this.addIntegers(dims)]);
    }

    addCast(value: Value, to: onnx.TensorProto.DataType): Value {
        return this.addNode('Cast', [value], { to });
    }

    encodeModel(): Uint8Array {
        const opsetImport = [
            { domain: '', version: OPSET_VERSION },
            { domain: CONTRIB_DOMAIN, version: 1 },
        ];
        return onnx.ModelProto.encode({ irVersion: IR_VERSION, opsetImport, graph: this.rootGraph }).finish();
    }

    private createName(prefix: string): Value {
        this.valueCount += 1;
        return `${prefix}_${this.valueCount}`;
    }
}
