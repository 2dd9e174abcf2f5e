import { DECODER_LAYER_COUNT } from '~/modules/translator/neural/neural-model';
import type { Value } from './graph-builder';
import { HEAD_COUNT, HEAD_WIDTH, type LayerBuilder } from './layer-builder';

/** The encoder's outputs. `keys` and `values` have one entry for each decoder layer. */
export interface SourceContext {
    keys: Value[];
    values: Value[];
    mask: Value;
}

interface StepInput {
    tokenIds: Value;
    positions: Value;
    state: Value;
}

function addDecoderInput(layers: LayerBuilder, { tokenIds, positions }: StepInput): Value {
    const { graph } = layers;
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

function addSourceAttention(layers: LayerBuilder, input: Value, { keys, values, mask }: SourceContext, layer: number): Value {
    const { graph } = layers;
    return layers.addAttention(input, `decoder_l${layer}_context`, queries => {
        const scores = graph.addNode('MatMul', [graph.addReshape(queries, [-1, HEAD_COUNT, 1, HEAD_WIDTH]), keys[layer - 1]]);
        return graph.addNode('MatMul', [graph.addNode('Softmax', [graph.addNode('Add', [scores, mask])]), values[layer - 1]]);
    });
}

/** Adds one decoder step for a batch, and returns the hidden vectors that an output layer maps to tokens. */
export function addDecoderLayers(layers: LayerBuilder, input: StepInput, context: SourceContext): { hidden: Value; nextState: Value } {
    const { graph } = layers;
    const layerStates = graph.addMultiOutputNode(
        'Split',
        [input.state],
        { axis: 1, num_outputs: DECODER_LAYER_COUNT },
        DECODER_LAYER_COUNT,
    );

    let hidden = addDecoderInput(layers, input);
    const nextStates: Value[] = [];
    for (let layer = 1; layer <= DECODER_LAYER_COUNT; layer++) {
        const nextState = addRecurrentCell(layers, hidden, layerStates[layer - 1], `decoder_l${layer}_rnn`);
        nextStates.push(nextState);
        hidden = layers.addResidualNorm(graph.addNode('Relu', [nextState]), hidden, `decoder_l${layer}_rnn_ffn`);
        hidden = addSourceAttention(layers, hidden, context, layer);
        hidden = layers.addFeedForward(hidden, `decoder_l${layer}_ffn`);
    }
    return { hidden, nextState: graph.addNode('Concat', nextStates, { axis: 1 }) };
}
