import { MODEL_WIDTH } from '~/modules/translator/neural/neural-model';
import { DataType, type GraphBuilder, type Value } from './graph-builder';
import type { LayerBuilder, QuantizedValue } from './layer-builder';
import { MAX_REDUCED_VALUE, type OutputScreen } from './output-screen';

const CANDIDATE_COUNT = 64;
const OUTPUT_PROJECTION = { matrix: 'Wemb', bias: 'decoder_ff_logit_out_b' };

function addTopIndices(graph: GraphBuilder, logits: Value): Value {
    return graph.addMultiOutputNode('TopK', [logits, graph.addIntegers([CANDIDATE_COUNT])], { sorted: 0 }, 2)[1];
}

/** Returns the ids [rows, CANDIDATE_COUNT] of the tokens with the highest logits, which `screen` approximates when it is given. */
export function addCandidateIds(layers: LayerBuilder, hidden: QuantizedValue, screen?: OutputScreen): Value {
    const { graph } = layers;
    if (!screen) {
        return graph.addCast(addTopIndices(graph, layers.addQuantizedProduct(hidden, layers.readLayer(OUTPUT_PROJECTION))), DataType.INT32);
    }
    const reduced = layers.addQuantization(layers.addQuantizedProduct(hidden, screen.reduction), MAX_REDUCED_VALUE / 127);
    const logits = layers.addQuantizedProduct(reduced, screen.expansion);
    return graph.addNode('Gather', [graph.addWeight('screen_token_ids', screen.tokenIds), addTopIndices(graph, logits)]);
}

/** Returns the exact logits of `tokenIds` [rows, count]. The products are integers below 2^24, so float32 sums them without rounding. */
export function addExactLogits(layers: LayerBuilder, hidden: QuantizedValue, tokenIds: Value): Value {
    const { graph } = layers;
    const projection = layers.readLayer(OUTPUT_PROJECTION);
    const integers = graph.addNode('Sub', [graph.addCast(hidden.value, DataType.FLOAT), graph.addScalar(hidden.zeroPoint)]);
    const embeddings = graph.addNode('Transpose', [layers.addEmbeddingRows(tokenIds)], { perm: [0, 2, 1] });
    const products = graph.addReshape(graph.addNode('MatMul', [graph.addReshape(integers, [-1, 1, MODEL_WIDTH]), embeddings]), [0, -1]);
    const biases = graph.addNode('Gather', [graph.addWeight('output_bias', projection.biases), tokenIds]);
    return graph.addNode('Add', [graph.addNode('Mul', [products, graph.addScalar(hidden.scale * projection.scale)]), biases]);
}
