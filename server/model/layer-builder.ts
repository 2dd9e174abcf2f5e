import { MODEL_WIDTH } from '~/modules/translator/neural/neural-model';
import { DataType, type GraphBuilder, type Value } from './graph-builder';
import type { MarianWeights } from './marian-weights';

export const HEAD_COUNT = 8;
export const HEAD_WIDTH = MODEL_WIDTH / HEAD_COUNT;

const NORM_EPSILON = 1e-6;
const INPUT_ZERO_POINT = 128;

interface LinearLayer {
    matrix: string;
    bias?: string;
    /** The matrix whose input multiplier applies. Defaults to `matrix`. */
    quantizedAs?: string;
    /** A factor on the output. */
    scale?: number;
}

/** Adds the layers that the encoder and the decoder share. Activations have the shape [rows, MODEL_WIDTH]. */
export class LayerBuilder {
    constructor(
        readonly graph: GraphBuilder,
        private readonly weights: MarianWeights,
    ) {}

    addEmbedding(tokenIds: Value): Value {
        const { graph } = this;
        const { values, multiplier } = this.weights.getMatrix('Wemb');
        const rows = graph.addNode('Gather', [graph.addWeight('Wemb', values, [values.length / MODEL_WIDTH, MODEL_WIDTH]), tokenIds]);
        return graph.addNode('Mul', [graph.addCast(rows, DataType.FLOAT), graph.addScalar(Math.sqrt(MODEL_WIDTH) / multiplier)]);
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

    /** Adds an int8 product. The input is quantized with a stored multiplier, so a row's result does not depend on the other rows. */
    addLinear(input: Value, { matrix, bias, quantizedAs = matrix, scale = 1 }: LinearLayer): Value {
        const { graph, weights } = this;
        const { values, multiplier } = weights.getMatrix(matrix);
        const biasValues = bias ? weights.getFloats(bias).map(value => value * scale) : new Float32Array(MODEL_WIDTH);
        const storedMatrix = graph.addWeight(matrix, values, [biasValues.length, values.length / biasValues.length]);
        const inputScale = graph.addScalar(1 / weights.getInputMultiplier(quantizedAs));
        const inputZeroPoint = graph.addConstant(Uint8Array.of(INPUT_ZERO_POINT), []);
        return graph.addNode('MatMulIntegerToFloat', [
            graph.addNode('QuantizeLinear', [input, inputScale, inputZeroPoint]),
            graph.addNode('Transpose', [storedMatrix]),
            inputScale,
            graph.addScalar(scale / multiplier),
            inputZeroPoint,
            '',
            graph.addWeight(`${matrix}_bias`, biasValues),
        ]);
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
}
