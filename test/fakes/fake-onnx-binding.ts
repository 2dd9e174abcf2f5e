import type { Tensor } from 'onnxruntime-common';
import { binding } from 'onnxruntime-node/dist/binding';

const ARRAY_TYPES = {
    float32: Float32Array,
    int32: Int32Array,
    int64: BigInt64Array,
    int8: Int8Array,
    uint8: Uint8Array,
    bool: Uint8Array,
};

/** Like the phone's binding, reads from the start of the tensor's buffer whatever its `byteOffset`. */
function readFromBufferStart({ type, dims, data }: Tensor) {
    return { type, dims, location: 'cpu', data: new ARRAY_TYPES[type](data.buffer, 0, data.length) };
}

function createInferenceSession() {
    const session = new binding.InferenceSession();
    return {
        // Like the phone's binding, removes the scheme and decodes nothing.
        loadModel: async (uri, options) => session.loadModel(uri.replace(/^file:\/\//, ''), options),
        async run(feeds, fetches, options) {
            const nativeFeeds = Object.fromEntries(Object.entries(feeds).map(([name, tensor]) => [name, readFromBufferStart(tensor)]));
            return session.run(nativeFeeds, fetches, options);
        },
        dispose: () => session.dispose(),
        get inputMetadata() {
            return session.inputMetadata;
        },
        get outputMetadata() {
            return session.outputMetadata;
        },
    };
}

/** Replaces the native module of onnxruntime-react-native with the same runtime version, built for Node. */
export const fakeOnnxModule = {
    install() {
        globalThis.OrtApi = {
            createInferenceSession,
            listSupportedBackends: () => [{ name: 'cpu' }],
            initOrtOnce(logLevel, TensorConstructor) {
                // The addon creates typed arrays outside Jest's sandbox, where `instanceof` does not recognize them.
                binding.initOrtOnce(logLevel, function createTensor(type, data, dims) {
                    return new TensorConstructor(type, new ARRAY_TYPES[type](data), dims);
                });
            },
        };
    },
};
