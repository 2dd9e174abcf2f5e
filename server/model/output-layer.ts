import { MODEL_WIDTH } from '~/modules/translator/neural/neural-model';
import { DataType, type GraphBuilder, type Value } from './graph-builder';
import { INPUT_ZERO_POINT, type LayerBuilder } from './layer-builder';
import { MAX_REDUCED_VALUE, type OutputScreen } from './output-screen';

const CANDIDATE_COUNT = 64;

/** Returns the ids [rows, CANDIDATE_COUNT] of the tokens with the highest approximate logits. */
function addCandidates(layers: LayerBuilder, hidden: Value, screen: OutputScreen): Value {
    const { graph, weights } = layers;
    const reduced = layers.addQuantizedProduct(hidden, 1 / weights.getInputMultiplier('none'), 'screen_reduction', screen.reduction);
    const logits = layers.addQuantizedProduct(reduced, MAX_REDUCED_VALUE / 127, 'screen_expansion', screen.expansion);
    const [, tokenIds] = graph.addMultiOutputNode('TopK', [logits, graph.addIntegers([CANDIDATE_COUNT])], { sorted: 0 }, 2);
    return graph.addCast(tokenIds, DataType.INT32);
}

/** Returns the exact logits of `tokenIds` [rows, count]. The products are integers below 2^24, so float32 sums them without rounding. */
function addExactLogits(layers: LayerBuilder, hidden: Value, tokenIds: Value): Value {
    const { graph, weights } = layers;
    const inputScale = 1 / weights.getInputMultiplier('none');
    const quantized = graph.addCast(layers.addQuantization(hidden, inputScale), DataType.FLOAT);
    const integerHidden = graph.addReshape(graph.addNode('Sub', [quantized, graph.addScalar(INPUT_ZERO_POINT)]), [-1, 1, MODEL_WIDTH]);
    const embeddings = graph.addNode('Transpose', [layers.addEmbeddingRows(tokenIds)], { perm: [0, 2, 1] });
    const products = graph.addReshape(graph.addNode('MatMul', [integerHidden, embeddings]), [0, -1]);
    const biases = graph.addNode('Gather', [graph.addWeight('output_bias', weights.getFloats('decoder_ff_logit_out_b')), tokenIds]);
    return graph.addNode('Add', [
        graph.addNode('Mul', [products, graph.addScalar(inputScale / weights.getMatrix('Wemb').multiplier)]),
        biases,
    ]);
}

function addScoredIdsInput(graph: GraphBuilder): Value {
    return graph.addInput('scored_ids', DataType.INT32, ['rows', 'scored']);
}

/** Adds `best_ids` and `scores`, computed for the candidates only: `scored_ids`, followed by the tokens that `screen` selects. */
export function addScreenedOutputLayer(layers: LayerBuilder, hidden: Value, screen: OutputScreen): void {
    const { graph } = layers;
    const candidateIds = graph.addNode('Concat', [addScoredIdsInput(graph), addCandidates(layers, hidden, screen)], { axis: 1 });
    const logits = addExactLogits(layers, hidden, candidateIds);
    const bestIndices = graph.addNode('ArgMax', [logits], { axis: 1 });
    graph.addOutput('best_ids', DataType.INT32, graph.addNode('GatherElements', [candidateIds, bestIndices], { axis: 1 }));
    graph.addOutput('scores', DataType.FLOAT, logits);
}

/** Adds `best_ids` and `scores`, computed over the whole vocabulary, and `hidden`, from which an output screen is calibrated. */
export function addFullOutputLayer(layers: LayerBuilder, hidden: Value): void {
    const { graph, weights } = layers;
    const { values, multiplier } = weights.getMatrix('Wemb');
    const layer = { values, scales: Float32Array.of(1 / multiplier), biases: weights.getFloats('decoder_ff_logit_out_b') };
    const logits = layers.addQuantizedProduct(hidden, 1 / weights.getInputMultiplier('none'), 'output', layer);
    graph.addOutput('best_ids', DataType.INT32, graph.addCast(graph.addNode('ArgMax', [logits], { axis: 1 }), DataType.INT32));
    graph.addOutput('scores', DataType.FLOAT, graph.addNode('GatherElements', [logits, addScoredIdsInput(graph)], { axis: 1 }));
    graph.addOutput('hidden', DataType.FLOAT, hidden);
}
