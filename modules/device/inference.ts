import type { InferenceSession, Tensor } from 'onnxruntime-common';
import type { ModelSession } from '~/modules/translator/neural/neural-model';

/**
 * Further threads would spin between the decoder's short steps and drain the battery. A memory pattern only suits fixed shapes, and an
 * arena keeps the memory of the largest batch.
 */
export const DEVICE_SESSION_OPTIONS: InferenceSession.SessionOptions = {
    intraOpNumThreads: 1,
    enableMemPattern: false,
    enableCpuMemArena: false,
};

/** Runs ONNX graphs on the device. */
export interface InferenceRuntime {
    /** False where the app was built without the native runtime, as Expo Go is. */
    readonly isAvailable: boolean;
    /** Both arguments are `FileStore` paths in one directory. `weightsPath` is the graph's external data. */
    createSession(graphPath: string, weightsPath: string): Promise<ModelSession>;
    /** Calls `listener` whenever sessions should be released to free memory. Returns a function that removes the listener. */
    addMemoryPressureListener(listener: () => void): () => void;
}

export function mapFeeds(feeds: InferenceSession.FeedsType, mapTensor: (tensor: Tensor) => Tensor): InferenceSession.FeedsType {
    return Object.fromEntries(Object.entries(feeds).map(([name, tensor]) => [name, mapTensor(tensor)]));
}
