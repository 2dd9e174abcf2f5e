/** A write that did not reach the storage. */
export class StorageWriteError extends Error {
    constructor(collectionName: string, cause: unknown) {
        super(`Writing to the collection "${collectionName}" failed: ${cause instanceof Error ? cause.message : String(cause)}`, { cause });
        this.name = 'StorageWriteError';
    }
}

type WriteFailureListener = (error: StorageWriteError) => void;

const listeners = new Set<WriteFailureListener>();

/** Calls `listener` for each failed write of the user's records. Returns the function that unsubscribes. */
export function subscribeToWriteFailures(listener: WriteFailureListener): () => void {
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
    };
}

export function reportWriteFailure(error: StorageWriteError): void {
    listeners.forEach(listener => listener(error));
}

/** A rejection handler for callers with nothing to undo, since the user has been told of a `StorageWriteError`. Rethrows other errors. */
export function ignoreWriteError(error: unknown): undefined {
    if (!(error instanceof StorageWriteError)) {
        throw error;
    }
}
