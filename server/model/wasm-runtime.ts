/**
 * The conversion computes in WebAssembly, whose arithmetic is the same on every processor. Native kernels round differently from one
 * instruction set to the next, and two servers would then build different offline packs.
 */
import { env, InferenceSession, type TypedTensor } from 'onnxruntime-web';
import { DataType, GraphBuilder } from './graph-builder';
import { WeightsFile } from './weights-file';

export type FloatTensor = TypedTensor<'float32'>;

env.wasm.numThreads = 1;

export function createWasmSession(graph: GraphBuilder): Promise<InferenceSession> {
    const externalData = [{ path: graph.weightsFile.fileName, data: graph.weightsFile.getBytes() }];
    return InferenceSession.create(graph.encodeModel(), { executionProviders: ['wasm'], externalData });
}

/** Returns `left · right`, where `transposed` selects an operand to transpose first. */
export async function multiplyTensors(left: FloatTensor, right: FloatTensor, transposed?: 'left'): Promise<FloatTensor> {
    const graph = new GraphBuilder('product', new WeightsFile('unused'));
    const operands = [graph.addInput('left', DataType.FLOAT, [...left.dims]), graph.addInput('right', DataType.FLOAT, [...right.dims])];
    graph.addOutput('product', DataType.FLOAT, graph.addNode('Gemm', operands, { transA: Number(transposed === 'left') }));
    const session = await createWasmSession(graph);
    const { product } = await session.run({ left, right });
    await session.release();
    return product as FloatTensor;
}
