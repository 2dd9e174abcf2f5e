import { Tensor } from 'onnxruntime-common';
import { AppState, NativeModules } from 'react-native';
import type { FileStore } from './file-store';
import { DEVICE_SESSION_OPTIONS, mapFeeds, type InferenceRuntime } from './inference';

/**
 * Evaluating the package loads its native library, and is a fatal error without the native module. `import()` would defer that too, but
 * a development build fetches such a module from Metro, which fails in airplane mode.
 */
function loadRuntime(): typeof import('onnxruntime-react-native') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    return require('onnxruntime-react-native');
}

/** The native binding reads a tensor from the start of its `ArrayBuffer` and ignores `byteOffset`. */
function removeByteOffset(tensor: Tensor): Tensor {
    const hasByteOffset = ArrayBuffer.isView(tensor.data) && tensor.data.byteOffset > 0;
    return hasByteOffset ? new Tensor(tensor.type, tensor.data.slice(), tensor.dims) : tensor;
}

function addMemoryPressureListener(listener: () => void): () => void {
    const subscriptions = [
        // Only iOS emits this event. Android reclaims memory by killing background processes, the largest first.
        AppState.addEventListener('memoryWarning', listener),
        AppState.addEventListener('change', state => {
            if (state === 'background') {
                listener();
            }
        }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
}

export function createPhoneInference(files: FileStore): InferenceRuntime {
    return {
        isAvailable: Boolean(NativeModules.Onnxruntime),
        async createSession(graphPath) {
            // The binding strips `file://` but does not decode the rest. The runtime maps the weights file beside the graph by itself.
            const graphUri = decodeURI(await files.getUri(graphPath));
            const session = await loadRuntime().InferenceSession.create(graphUri, DEVICE_SESSION_OPTIONS);
            return { run: feeds => session.run(mapFeeds(feeds, removeByteOffset)), release: () => session.release() };
        },
        addMemoryPressureListener,
    };
}
