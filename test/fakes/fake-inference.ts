import type { InferenceRuntime } from '~/modules/device/inference';

export interface FakeInference extends InferenceRuntime {
    emitMemoryPressure(): void;
}

/** Without `createSession` the runtime is unavailable, as in Expo Go. */
export function createFakeInference(createSession?: InferenceRuntime['createSession']): FakeInference {
    const listeners = new Set<() => void>();
    return {
        isAvailable: createSession !== undefined,
        createSession: createSession ?? (() => Promise.reject(new Error('The inference runtime is unavailable'))),
        addMemoryPressureListener(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emitMemoryPressure: () => listeners.forEach(listener => listener()),
    };
}
