import { MODEL_WIDTH } from '~/modules/translator/neural/neural-model';
import { DataType, type GraphBuilder, type Value } from './graph-builder';
import type { MarianWeights } from './marian-weights';

export const HEAD_COUNT = 8;
export const HEAD_WIDTH = MODEL_WIDTH / HEAD_COUNT;

const NORM_EPSILON = 1e-6;
const INPUT_ZERO_POINT = 128;

/** An int8 matrix stored as [outputSize, inputSize], and a bias for each output. A weight is its value times `scale`. */
export interface QuantizedLayer {
    name: string;
    values: Int8Array;
    scale: number;
    biases: Float32Array;
}

/** A uint8 tensor that stands for `(value - zeroPoint) * scale`. */
export interface QuantizedValue {
    value: Value;
    scale: number;
    zeroPoint: number;
}

interface LinearLayer {
    matrix: string;
    bias?: string;
    /** A factor on the output. */
    scale?: number;
}

function transposeMatrix(values: Int8Array, rowCount: number): Int8Array {
    const columnCount = values.length / rowCount;
    const transposed = new Int8Array(values.length);
    for (let row = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++) {
            transposed[column * rowCount + row] = values[row * columnCount + column];
        }
    }
    return transposed;
}

/** Adds the layers that the encoder and the decoder share. Activations have the shape [rows, MODEL_WIDTH]. */
export class LayerBuilder {
    constructor(
        readonly graph: GraphBuilder,
        readonly weights: MarianWeights,
    ) {}

    /** Returns the int8 values of the tokens' embeddings, as floats. */
    addEmbeddingRows(tokenIds: Value): Value {
        const { values } = this.weights.getMatrix('Wemb');
        const table = this.graph.addWeight('embeddings', values, [values.length / MODEL_WIDTH, MODEL_WIDTH]);
        return this.graph.addCast(this.graph.addNode('Gather', [table, tokenIds]), DataType.FLOAT);
    }

    addEmbedding(tokenIds: Value): Value {
        const scale = Math.sqrt(MODEL_WIDTH) / this.weights.getMatrix('Wemb').multiplier;
        return this.graph.addNode('Mul', [this.addEmbeddingRows(tokenIds), this.graph.addScalar(scale)]);
    }

    /** `positions` is a float tensor of the shape [rows, 1]. */
    addPositionEncoding(embedding: Value, positions: Value): Value {
        const { graph } = this;
        const halfWidth = MODEL_WIDTH / 2;
        const frequencies = Float32Array.from({ length: MODEL_WIDTH }, (_, column) => 1e-4 ** ((column % halfWidth) / (halfWidth - 1)));
        const phases = new Float32Array(MODEL_WIDTH).fill(Math.PI / 2, halfWidth);
        const angles = graph.addNode('Add', [graph.addNode('Mul', [positions, graph.addConstant(frequencies)]), graph.addConstant(phases)]);
        return graph.addNode('Add', [embedding, graph.addNode('Sin', [angles])]);
    }

    /** `scale` is a constant, so a row's result does not depend on the other rows. */
    addQuantization(input: Value, scale: number): QuantizedValue {
        const value = this.graph.addNode('QuantizeLinear', [input, this.graph.addScalar(scale), this.addZeroPoint(INPUT_ZERO_POINT)]);
        return { value, scale, zeroPoint: INPUT_ZERO_POINT };
    }

    addInputQuantization(input: Value, matrix: string): QuantizedValue {
        return this.addQuantization(input, 1 / this.weights.getInputMultiplier(matrix));
    }

    addQuantizedProduct(input: QuantizedValue, layer: QuantizedLayer): Value {
        const { graph } = this;
        return graph.addNode('MatMulIntegerToFloat', [
            input.value,
            this.addMatrix(layer),
            graph.addScalar(input.scale),
            graph.addScalar(layer.scale),
            this.addZeroPoint(input.zeroPoint),
            '',
            graph.addWeight(`${layer.name}_bias`, layer.biases),
        ]);
    }

    readLayer({ matrix, bias, scale = 1 }: LinearLayer): QuantizedLayer {
        const { values, multiplier } = this.weights.getMatrix(matrix);
        const biases = bias ? this.weights.getFloats(bias).map(value => value * scale) : new Float32Array(MODEL_WIDTH);
        return { name: matrix, values, scale: scale / multiplier, biases };
    }

    addLinear(input: Value, layer: LinearLayer): Value {
        return this.addQuantizedProduct(this.addInputQuantization(input, layer.matrix), this.readLayer(layer));
    }

    addResidualNorm(output: Value, residual: Value, prefix: string): Value {
        const parameters = [`${prefix}_ln_scale`, `${prefix}_ln_bias`].map(name =>
            this.graph.addWeight(name, this.weights.getFloats(name)),
        );
        return this.graph.addNode('SkipLayerNormalization', [output, residual, ...parameters], { epsilon: NORM_EPSILON });
    }

    addFeedForward(input: Value, prefix: string): Value {
        const [first, second] = [1, 2].map(index => this.readLayer({ matrix: `${prefix}_W${index}`, bias: `${prefix}_b${index}` }));
        const hiddenScale = 1 / this.weights.getInputMultiplier(second.name);
        const hidden = this.addRectifiedProduct(this.addInputQuantization(input, first.name), first, hiddenScale);
        return this.addResidualNorm(this.addQuantizedProduct(hidden, second), input, `${prefix}_ffn`);
    }

    /** Adds an attention block. `attend` maps the scaled queries to the concatenated heads. */
    addAttention(input: Value, prefix: string, attend: (queries: Value) => Value): Value {
        const queries = this.addLinear(input, { matrix: `${prefix}_Wq`, bias: `${prefix}_bq`, scale: 1 / Math.sqrt(HEAD_WIDTH) });
        const heads = this.graph.addReshape(attend(queries), [-1, MODEL_WIDTH]);
        return this.addResidualNorm(this.addLinear(heads, { matrix: `${prefix}_Wo`, bias: `${prefix}_bo` }), input, `${prefix}_Wo`);
    }

    /** Adds a product, ReLU and quantization as one node: with zero point 0, negative results saturate to 0. */
    private addRectifiedProduct(input: QuantizedValue, layer: QuantizedLayer, scale: number): QuantizedValue {
        const { graph } = this;
        const biases = Int32Array.from(layer.biases, bias => Math.round(bias / (input.scale * layer.scale)));
        const value = graph.addNode('QGemm', [
            ...[input.value, graph.addScalar(input.scale), this.addZeroPoint(input.zeroPoint)],
            ...[this.addMatrix(layer), graph.addScalar(layer.scale), graph.addConstant(Int8Array.of(0), [])],
            ...[graph.addWeight(`${layer.name}_bias`, biases), graph.addScalar(scale), this.addZeroPoint(0)],
        ]);
        return { value, scale, zeroPoint: 0 };
    }

    private addMatrix({ name, values, biases }: QuantizedLayer): Value {
        return this.graph.addWeight(name, transposeMatrix(values, biases.length), [values.length / biases.length, biases.length]);
    }

    private addZeroPoint(zeroPoint: number): Value {
        return this.graph.addConstant(Uint8Array.of(zeroPoint), []);
    }
}
