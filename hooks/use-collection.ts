import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Collection, CollectionState } from '~/db/collection';

export interface CollectionView<T> extends CollectionState<T> {
    retryLoad(): void;
}

/** Loads `collection` on first use, and renders again whenever it changes. */
export function useCollection<T>(collection: Collection<T>): CollectionView<T> {
    const state = useStore(collection.store);
    // Both rejections show as the status "failed".
    const retryLoad = useCallback(() => void collection.reloadRecords().catch(() => undefined), [collection]);
    useEffect(() => void collection.loadRecords().catch(() => undefined), [collection]);
    return { ...state, retryLoad };
}
