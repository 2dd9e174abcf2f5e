import { MODEL_WIDTH } from '~/modules/translator/neural/neural-model';
import { DataType, type GraphBuilder, type Value } from './graph-builder';
import type { MarianWeights } from './marian-weights';

export const HEAD_COUNT = 8;
export const HEAD_WIDTH = MODEL_WIDTH / HEAD_COUNT;

const NORM_EPSILON = 1e-6;
export const INPUT_ZERO_POINT = 128;

/** An int8 matrix stored as [outputSize, inputSize], with a bias for each output, and one scale for each or for all. */
export interface QuantizedLayer {
    values: Int8Array;
    scales: Float32Array;
    biases: Float32Array;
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
        const table = this.graph.addWeight('Wemb', values, [values.length / MODEL_WIDTH, MODEL_WIDTH]);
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

    addQuantization(input: Value, inputScale: number): Value {
        return this.graph.addNode('QuantizeLinear', [input, this.graph.addScalar(inputScale), this.addZeroPoint()]);
    }

    /** Adds an int8 product. `inputScale` is a constant, so a row's result does not depend on the other rows. */
    addQuantizedProduct(input: Value, inputScale: number, name: string, { values, scales, biases }: QuantizedLayer): Value {
        const { graph } = this;
        return graph.addNode('MatMulIntegerToFloat', [
            this.addQuantization(input, inputScale),
            graph.addWeight(name, transposeMatrix(values, biases.length), [values.length / biases.length, biases.length]),
            graph.addScalar(inputScale),
            graph.addWeight(`${name}_scale`, scales),
            this.addZeroPoint(),
            '',
            graph.addWeight(`${name}_bias`, biases),
        ]);
    }

    addLinear(input: Value, { matrix, bias, scale = 1 }: LinearLayer): Value {
        const { values, multiplier } = this.weights.getMatrix(matrix);
        const biases = bias ? this.weights.getFloats(bias).map(value => value * scale) : new Float32Array(MODEL_WIDTH);
        const scales = Float32Array.of(scale / multiplier);
        return this.addQuantizedProduct(input, 1 / this.weights.getInputMultiplier(matrix), matrix, { values, scales, biases });
    }

    addResidualNorm(output: Value, residual: Value, prefix: string): Value {
        const parameters = [`${prefix}_ln_scale`, `${prefix}_ln_bias`].map(name =>
            this.graph.addWeight(name, this.weights.getFloats(name)),
        );
        return this.graph.addNode('SkipLayerNormalization', [output, residual, ...parameters], { epsilon: NORM_EPSILON });
    }

    addFeedForward(input: Value, prefix: string): Value {
        const hidden = this.graph.addNode('Relu', [this.addLinear(input, { matrix: `${prefix}_W1`, bias: `${prefix}_b1` })]);
        return this.addResidualNorm(this.addLinear(hidden, { matrix: `${prefix}_W2`, bias: `${prefix}_b2` }), input, `${prefix}_ffn`);
    }

    /** Adds an attention block. `attend` maps the scaled queries to the concatenated heads. */
    addAttention(input: Value, prefix: string, attend: (queries: Value) => Value): Value {
        const queries = this.addLinear(input, { matrix: `${prefix}_Wq`, bias: `${prefix}_bq`, scale: 1 / Math.sqrt(HEAD_WIDTH) });
        const heads = this.graph.addReshape(attend(queries), [-1, MODEL_WIDTH]);
        return this.addResidualNorm(this.addLinear(heads, { matrix: `${prefix}_Wo`, bias: `${prefix}_bo` }), input, `${prefix}_Wo`);
    }

    private addZeroPoint(): Value {
        return this.graph.addConstant(Uint8Array.of(INPUT_ZERO_POINT), []);
    }
}
