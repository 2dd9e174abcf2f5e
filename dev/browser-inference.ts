import type { FileStore } from '~/modules/device/file-store';
import { mapFeeds, type InferenceRuntime } from '~/modules/device/inference';

/** The global that the script defines. Metro cannot bundle onnxruntime-web, so scripts/copy-browser-runtime.ts puts it in public/ort. */
declare const ort: typeof import('onnxruntime-web');

async function fetchObjectUrl(fileName: string, mediaType: string): Promise<string> {
    const response = await fetch(`/ort/${fileName}`);
    return URL.createObjectURL(new Blob([await response.blob()], { type: mediaType }));
}

async function loadRuntime(): Promise<void> {
    const [script, mjs, wasm] = await Promise.all([
        fetchObjectUrl('ort.wasm.min.js', 'text/javascript'),
        fetchObjectUrl('ort-wasm-simd-threaded.mjs', 'text/javascript'),
        fetchObjectUrl('ort-wasm-simd-threaded.wasm', 'application/wasm'),
    ]);
    await new Promise((onload, onerror) => {
        document.head.append(Object.assign(document.createElement('script'), { src: script, onload, onerror }));
    });
    // `proxy` runs the graphs in a worker, off the JavaScript thread as on the phone.
    Object.assign(ort.env.wasm, { wasmPaths: { mjs, wasm }, numThreads: 1, proxy: true });
}

export function createBrowserInference(files: FileStore): InferenceRuntime {
    // The runtime is fetched at startup because the page may be offline when it is first needed.
    const runtimeLoaded = loadRuntime();
    runtimeLoaded.catch(error => console.warn('onnxruntime-web could not be loaded from dev/public/ort', error));
    return {
        isAvailable: true,
        async createSession(graphPath, weightsPath) {
            await runtimeLoaded;
            const weights = { path: weightsPath.slice(weightsPath.lastIndexOf('/') + 1), data: await files.readBytes(weightsPath) };
            const session = await ort.InferenceSession.create(await files.readBytes(graphPath), { externalData: [weights] });
            return {
                // A feed's buffer is transferred to the worker, and the decoder reuses its feeds, so each one is copied.
                run: feeds => session.run(mapFeeds(feeds, tensor => new ort.Tensor(tensor.type, tensor.data.slice(), tensor.dims))),
                release: () => session.release(),
            };
        },
        // Browsers do not report memory pressure.
        addMemoryPressureListener: () => () => {},
    };
}
