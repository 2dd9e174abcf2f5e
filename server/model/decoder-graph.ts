import { DECODER_LAYER_COUNT, STATE_SIZE } from '~/modules/translator/neural/neural-model';
import { addDecoderLayers, type SourceContext } from './decoder-layers';
import { DataType, type GraphBuilder, type Value } from './graph-builder';
import { HEAD_COUNT, HEAD_WIDTH, type LayerBuilder } from './layer-builder';
import { addCandidateIds, addExactLogits } from './output-layer';
import type { OutputScreen } from './output-screen';

function addContextInputs(graph: GraphBuilder): SourceContext {
    const layerNumbers = Array.from({ length: DECODER_LAYER_COUNT }, (_, index) => index + 1);
    return {
        keys: layerNumbers.map(layer => graph.addInput(`keys_${layer}`, DataType.FLOAT, ['rows', HEAD_COUNT, HEAD_WIDTH, 'length'])),
        values: layerNumbers.map(layer => graph.addInput(`values_${layer}`, DataType.FLOAT, ['rows', HEAD_COUNT, 'length', HEAD_WIDTH])),
        mask: graph.addInput('mask', DataType.FLOAT, ['rows', 1, 1, 'length']),
    };
}

/** Adds the body of an ONNX Loop, whose inputs and outputs are matched by position. */
function addStep(layers: LayerBuilder, context: SourceContext, positions: Value, watchedIds: Value, screen?: OutputScreen): void {
    const { graph } = layers;
    const stepIndex = graph.addInput('step_index', DataType.INT64, []);
    graph.addInput('step_condition', DataType.BOOL, []);
    const tokenIds = graph.addInput('step_token_ids', DataType.INT32, ['rows']);
    const state = graph.addInput('step_state', DataType.FLOAT, ['rows', STATE_SIZE]);

    const stepPositions = graph.addNode('Add', [positions, graph.addCast(stepIndex, DataType.FLOAT)]);
    const { hidden, nextState } = addDecoderLayers(layers, { tokenIds, positions: stepPositions, state }, context);
    const quantized = layers.addInputQuantization(hidden, 'none');
    const candidateIds = graph.addNode('Concat', [watchedIds, addCandidateIds(layers, quantized, screen)], { axis: 1 });
    const logits = addExactLogits(layers, quantized, candidateIds);
    const bestIds = graph.addNode('GatherElements', [candidateIds, graph.addNode('ArgMax', [logits], { axis: 1 })], { axis: 1 });
    // The distance is 0, which casts to false, once any row emits a watched token.
    const distance = graph.addNode('ReduceMin', [graph.addNode('Abs', [graph.addNode('Sub', [bestIds, watchedIds])])], { keepdims: 0 });

    graph.addOutput('step_continues', DataType.BOOL, graph.addCast(distance, DataType.BOOL));
    graph.addOutput('step_next_token_ids', DataType.INT32, graph.addReshape(bestIds, [-1]));
    graph.addOutput('step_next_state', DataType.FLOAT, nextState);
    graph.addOutput('step_best_ids', DataType.INT32, bestIds);
    graph.addOutput('step_scores', DataType.FLOAT, screen ? logits : hidden);
}

/**
 * Adds the decoder that `NeuralModel` describes. Without `screen` it is the graph for calibration: it computes every logit, and `scores`
 * holds the hidden vectors.
 */
export function addDecoderGraph(layers: LayerBuilder, screen?: OutputScreen): void {
    const { graph } = layers;
    const context = addContextInputs(graph);
    const tokenIds = graph.addInput('token_ids', DataType.INT32, ['rows']);
    const state = graph.addInput('state', DataType.FLOAT, ['rows', STATE_SIZE]);
    const watchedIds = graph.addInput('watched_ids', DataType.INT32, ['rows', 'watched']);
    const positions = graph.addReshape(graph.addCast(graph.addInput('positions', DataType.INT32, ['rows']), DataType.FLOAT), [-1, 1]);
    const maxSteps = graph.addCast(graph.addInput('max_steps', DataType.INT32, [1]), DataType.INT64);

    const body = graph.buildSubgraph(() => addStep(layers, context, positions, watchedIds, screen));
    const loopInputs = [maxSteps, graph.addCast(graph.addScalar(1), DataType.BOOL), tokenIds, state];
    const [, nextState, bestIds, scores] = graph.addMultiOutputNode('Loop', loopInputs, { body }, 4);
    graph.addOutput('next_state', DataType.FLOAT, nextState);
    graph.addOutput('best_ids', DataType.INT32, bestIds);
    graph.addOutput('scores', DataType.FLOAT, scores);
}
