import { DECODER_LAYER_COUNT, STATE_SIZE } from '~/modules/translator/neural/neural-model';
import { DataType, type Value } from './graph-builder';
import { HEAD_COUNT, HEAD_WIDTH, type LayerBuilder } from './layer-builder';

function addDecoderInput(layers: LayerBuilder): Value {
    const { graph } = layers;
    const tokenIds = graph.addInput('token_ids', DataType.INT32, ['rows']);
    const positions = graph.addReshape(graph.addCast(graph.addInput('positions', DataType.INT32, ['rows']), DataType.FLOAT), [-1, 1]);
    // Position 0 has no previous token: its embedding is multiplied by Sign(0) = 0.
    const embedding = graph.addNode('Mul', [layers.addEmbedding(tokenIds), graph.addNode('Sign', [positions])]);
    return layers.addPositionEncoding(embedding, positions);
}

/** Returns the next state of the recurrent cell: `gate * state + (1 - gate) * candidate`. */
function addRecurrentCell(layers: LayerBuilder, input: Value, state: Value, prefix: string): Value {
    const { graph } = layers;
    const gate = graph.addNode('Sigmoid', [layers.addLinear(input, { matrix: `${prefix}_Wf`, bias: `${prefix}_bf` })]);
    const candidate = layers.addLinear(input, { matrix: `${prefix}_W` });
    return graph.addNode('Add', [candidate, graph.addNode('Mul', [gate, graph.addNode('Sub', [state, candidate])])]);
}

function addSourceAttention(layers: LayerBuilder, input: Value, mask: Value, layer: number): Value {
    const { graph } = layers;
    const keys = graph.addInput(`keys_${layer}`, DataType.FLOAT, ['rows', HEAD_COUNT, HEAD_WIDTH, 'length']);
    const values = graph.addInput(`values_${layer}`, DataType.FLOAT, ['rows', HEAD_COUNT, 'length', HEAD_WIDTH]);
    return layers.addAttention(input, `decoder_l${layer}_context`, queries => {
        const scores = graph.addNode('MatMul', [graph.addReshape(queries, [-1, HEAD_COUNT, 1, HEAD_WIDTH]), keys]);
        return graph.addNode('MatMul', [graph.addNode('Softmax', [graph.addNode('Add', [scores, mask])]), values]);
    });
}

/** Adds one decoder step for a batch, and returns the hidden vectors that an output layer maps to tokens. */
export function addDecoderLayers(layers: LayerBuilder): Value {
    const { graph } = layers;
    const mask = graph.addInput('mask', DataType.FLOAT, ['rows', 1, 1, 'length']);
    const state = graph.addInput('state', DataType.FLOAT, ['rows', STATE_SIZE]);
    const layerStates = graph.addMultiOutputNode('Split', [state], { axis: 1, num_outputs: DECODER_LAYER_COUNT }, DECODER_LAYER_COUNT);

    let hidden = addDecoderInput(layers);
    const nextStates: Value[] = [];
    for (let layer = 1; layer <= DECODER_LAYER_COUNT; layer++) {
        const nextState = addRecurrentCell(layers, hidden, layerStates[layer - 1], `decoder_l${layer}_rnn`);
        nextStates.push(nextState);
        hidden = layers.addResidualNorm(graph.addNode('Relu', [nextState]), hidden, `decoder_l${layer}_rnn_ffn`);
        hidden = addSourceAttention(layers, hidden, mask, layer);
        hidden = layers.addFeedForward(hidden, `decoder_l${layer}_ffn`);
    }
    graph.addOutput('next_state', DataType.FLOAT, graph.addNode('Concat', nextStates, { axis: 1 }));
    return hidden;
}
