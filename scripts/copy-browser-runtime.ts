import { cpSync } from 'node:fs';
import path from 'node:path';

const RUNTIME_FILES = ['ort.wasm.min.js', 'ort-wasm-simd-threaded.mjs', 'ort-wasm-simd-threaded.wasm'];
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dev/public/ort');

/** Copies onnxruntime-web to where the browser preview loads it from. Call it before Expo serves or exports dev/. */
export function copyBrowserRuntime(): void {
    const distributionDirectory = path.dirname(require.resolve('onnxruntime-web'));
    for (const fileName of RUNTIME_FILES) {
        cpSync(path.join(distributionDirectory, fileName), path.join(OUTPUT_DIRECTORY, fileName));
    }
}
