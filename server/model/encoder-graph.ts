import { DECODER_LAYER_COUNT } from '~/modules/translator/neural/neural-model';
import { DataType, type Value } from './graph-builder';
import { HEAD_COUNT, HEAD_WIDTH, type LayerBuilder } from './layer-builder';

const ENCODER_LAYER_COUNT = 6;
const MASKED_SCORE = -1e9;

/** Returns keys of the shape [heads, HEAD_WIDTH, length] and values of the shape [heads, length, HEAD_WIDTH]. */
function addKeysAndValues(layers: LayerBuilder, input: Value, prefix: string): { keys: Value; values: Value } {
    function addHeads(suffix: string, perm: number[]): Value {
        const projection = layers.addLinear(input, { matrix: `${prefix}_W${suffix}`, bias: `${prefix}_b${suffix}` });
        return layers.graph.addNode('Transpose', [layers.graph.addReshape(projection, [-1, HEAD_COUNT, HEAD_WIDTH])], { perm });
    }
    return { keys: addHeads('k', [1, 2, 0]), values: addHeads('v', [1, 0, 2]) };
}

function addSelfAttention(layers: LayerBuilder, input: Value, prefix: string): Value {
    const { graph } = layers;
    const { keys, values } = addKeysAndValues(layers, input, prefix);
    return layers.addAttention(input, prefix, queries => {
        const queryHeads = graph.addNode('Transpose', [graph.addReshape(queries, [-1, HEAD_COUNT, HEAD_WIDTH])], { perm: [1, 0, 2] });
        const probabilities = graph.addNode('Softmax', [graph.addNode('MatMul', [queryHeads, keys])]);
        return graph.addNode('Transpose', [graph.addNode('MatMul', [probabilities, values])], { perm: [1, 0, 2] });
    });
}

/** Adds the graph that maps one sentence to the padded keys and values that the decoder attends to. */
export function addEncoderGraph(layers: LayerBuilder): void {
    const { graph } = layers;
    const tokenIds = graph.addInput('token_ids', DataType.INT32, ['length']);
    const padding = graph.addCast(graph.addInput('padding', DataType.INT32, [1]), DataType.INT64);
    const positions = graph.addCast(graph.addInput('positions', DataType.INT32, ['length']), DataType.FLOAT);

    let hidden = layers.addPositionEncoding(layers.addEmbedding(tokenIds), graph.addReshape(positions, [-1, 1]));
    for (let layer = 1; layer <= ENCODER_LAYER_COUNT; layer++) {
        hidden = addSelfAttention(layers, hidden, `encoder_l${layer}_self`);
        hidden = layers.addFeedForward(hidden, `encoder_l${layer}_ffn`);
    }

    const pads = graph.addNode('Concat', [graph.addIntegers([0]), padding], { axis: 0 });
    function addPaddedOutput(name: string, value: Value, axis: number, fill: number): void {
        graph.addOutput(name, DataType.FLOAT, graph.addNode('Pad', [value, pads, graph.addScalar(fill), graph.addIntegers([axis])]));
    }
    for (let layer = 1; layer <= DECODER_LAYER_COUNT; layer++) {
        const { keys, values } = addKeysAndValues(layers, hidden, `decoder_l${layer}_context`);
        addPaddedOutput(`keys_${layer}`, keys, 2, 0);
        addPaddedOutput(`values_${layer}`, values, 1, 0);
    }
    const zeros = graph.addNode('ConstantOfShape', [graph.addNode('Shape', [tokenIds])]);
    addPaddedOutput('mask', graph.addReshape(zeros, [1, 1, -1]), 2, MASKED_SCORE);
}
