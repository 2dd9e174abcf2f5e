import { CholeskyDecomposition, EigenvalueDecomposition, inverse, Matrix } from 'ml-matrix';
import { Tensor } from 'onnxruntime-common';
import { DECODER_LAYER_COUNT, MODEL_WIDTH } from '~/modules/translator/neural/neural-model';
import { getRow } from '~/modules/translator/neural/tensor-rows';
import type { QuantizedLayer } from './layer-builder';
import type { MarianWeights } from './marian-weights';
import { multiplyTensors, type FloatTensor } from './wasm-runtime';

/** A low-rank approximation of the output projection: logits ≈ expansion(reduction(hidden)). */
export interface OutputScreen {
    reduction: QuantizedLayer;
    expansion: QuantizedLayer;
    /** The token of each output of `expansion`. */
    tokenIds: Int32Array;
}

/** No output of `reduction` is much larger: each is the layer-normalized hidden vector, projected on a unit vector. */
export const MAX_REDUCED_VALUE = Math.sqrt(MODEL_WIDTH);

const RANK = 128;
/** A token's logit is raised by this many standard deviations of its approximation error, so that the error rarely excludes it. */
const ERROR_MARGIN = 5;
/** The share of the mean variance that is added in every direction, for those that the calibration sample underestimates. */
const SHRINKAGE = 0.05;
/** Training pushed the bias of a piece that the target language never uses below this. Such pieces are left out. */
const MIN_OUTPUT_BIAS = -3;
/** The ids below this are control symbols and bytes, which spell every character that has no piece. */
const FIRST_PIECE_ID = 263;

function quantizeRows(name: string, rows: Float32Array[], biases: Float32Array): QuantizedLayer {
    const scale = rows.reduce((max, row) => Math.max(max, ...row.map(Math.abs)), 0) / 127;
    const values = new Int8Array(rows.length * rows[0].length);
    rows.forEach((row, rowIndex) => {
        const integers = row.map(value => Math.round(value / scale));
        values.set(integers, rowIndex * row.length);
    });
    return { name, values, scale, biases };
}

/** Subtracting the mean from all embeddings shifts all logits equally. */
function readCenteredEmbeddings(weights: MarianWeights): FloatTensor {
    const { values, multiplier } = weights.getMatrix('Wemb');
    const tokenCount = values.length / MODEL_WIDTH;
    const mean = new Float64Array(MODEL_WIDTH);
    for (let index = 0; index < values.length; index++) {
        mean[index % MODEL_WIDTH] += values[index] / tokenCount;
    }
    const centered = new Float32Array(values.length);
    for (let index = 0; index < values.length; index++) {
        centered[index] = (values[index] - mean[index % MODEL_WIDTH]) / multiplier;
    }
    return new Tensor('float32', centered, [tokenCount, MODEL_WIDTH]);
}

/** Returns the lower triangular L for which L·Lᵀ is the second moment of the hidden vectors. */
function factorSecondMoment(hiddenVectors: Matrix): Matrix {
    const moment = hiddenVectors.transpose().mmul(hiddenVectors).div(hiddenVectors.rows);
    const shrinkage = Matrix.eye(MODEL_WIDTH).mul((SHRINKAGE * moment.trace()) / MODEL_WIDTH);
    return new CholeskyDecomposition(moment.add(shrinkage)).lowerTriangularMatrix;
}

/** Returns the principal axes of `embeddings · factor` as columns, the strongest first. */
async function findPrincipalAxes(embeddings: FloatTensor, factor: Matrix): Promise<Matrix> {
    const gram = await multiplyTensors(embeddings, embeddings, 'left');
    const weightedGram = factor
        .transpose()
        .mmul(Matrix.from1DArray(MODEL_WIDTH, MODEL_WIDTH, gram.data))
        .mmul(factor);
    return new EigenvalueDecomposition(weightedGram, { assumeSymmetric: true }).eigenvectorMatrix.flipRows();
}

/** Returns the approximation of rank RANK with the least squared logit error on vectors distributed like the rows of `hiddenVectors`. */
export async function computeOutputScreen(weights: MarianWeights, hiddenVectors: Matrix): Promise<OutputScreen> {
    const embeddings = readCenteredEmbeddings(weights);
    const factor = factorSecondMoment(hiddenVectors);
    const axes = await findPrincipalAxes(embeddings, factor);

    const reduction = axes.transpose().mmul(inverse(factor)).to2DArray().slice(0, RANK);
    const components = await multiplyTensors(embeddings, new Tensor('float32', factor.mmul(axes).to1DArray(), [MODEL_WIDTH, MODEL_WIDTH]));

    // Dividing by these norms gives all outputs of `reduction` the same range, for their shared quantization scale.
    const normScales = weights.getFloats(`decoder_l${DECODER_LAYER_COUNT}_ffn_ffn_ln_scale`);
    const axisNorms = reduction.map(row => Math.hypot(...row.map((value, column) => value * normScales[column])));
    const reductionRows = reduction.map((row, axis) => Float32Array.from(row, value => value / axisNorms[axis]));

    const outputBiases = weights.getFloats('decoder_ff_logit_out_b');
    const tokenIds = Int32Array.from(outputBiases.keys()).filter(id => id < FIRST_PIECE_ID || outputBiases[id] > MIN_OUTPUT_BIAS);
    const tokenRows = Array.from(tokenIds, tokenId => getRow(components, tokenId));
    const expansionRows = tokenRows.map(row => row.subarray(0, RANK).map((value, axis) => value * axisNorms[axis]));
    const biases = Float32Array.from(
        tokenIds,
        (id, index) => outputBiases[id] + ERROR_MARGIN * Math.hypot(...tokenRows[index].subarray(RANK)),
    );
    return {
        reduction: quantizeRows('screen_reduction', reductionRows, new Float32Array(RANK)),
        expansion: quantizeRows('screen_expansion', expansionRows, biases),
        tokenIds,
    };
}
