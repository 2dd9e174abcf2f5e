import { useStore } from 'zustand';
import { findEarlierResults } from '~/db/repositories/history.repository';
import { packIndexRepository } from '~/db/repositories/offline-pack.repository';
import { computeSha256 } from '~/modules/offline-pack/compute-sha256';
import { createOfflinePack, type OfflinePack } from '~/modules/offline-pack/offline-pack';
import type { Services } from '~/modules/services';
import { useServices } from './use-services';

/** All screens share one instance, so an installation goes on after its screen has closed. */
const packsByServices = new WeakMap<Services, OfflinePack>();

function getOfflinePack(services: Services): OfflinePack {
    const { translation: service, files, inference } = services;
    const pack =
        packsByServices.get(services) ??
        createOfflinePack({ service, files, inference, repository: packIndexRepository, computeSha256, findEarlierResults });
    packsByServices.set(services, pack);
    return pack;
}

export function useOfflinePack(): OfflinePack {
    return getOfflinePack(useServices());
}

export function useIsPackInstalled(): boolean {
    return useStore(useOfflinePack().store, state => state.installed !== undefined);
}
