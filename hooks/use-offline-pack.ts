import { useStore } from 'zustand';
import { findEarlierResults } from '~/db/repositories/history.repository';
import { packIndexRepository } from '~/db/repositories/offline-pack.repository';
import { computeSha256 } from '~/modules/offline-pack/compute-sha256';
import { createOfflinePack, type OfflinePack } from '~/modules/offline-pack/offline-pack';
import type { Services } from '~/modules/services';
import { memoizeByReference } from '~/utils/memoize-by-reference';
import { useServices } from './use-services';

/** All screens share one instance, so an installation goes on after its screen has closed. */
export const getOfflinePack = memoizeByReference((services: Services): OfflinePack => {
    const { translation: service, files, inference } = services;
    return createOfflinePack({ service, files, inference, repository: packIndexRepository, computeSha256, findEarlierResults });
});

export function useOfflinePack(): OfflinePack {
    return getOfflinePack(useServices());
}

export function useIsPackInstalled(): boolean {
    return useStore(useOfflinePack().store, state => state.installed !== undefined);
}
