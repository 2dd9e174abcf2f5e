import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useServices } from '~/hooks/use-services';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { hasErrorCode } from '~/modules/api/service-error';
import type { TranslationService } from '~/modules/api/translation-service';
import { PACK_FORMAT_VERSION } from '~/modules/offline-pack/pack-layout';

export const PREPARING_POLL_INTERVAL_MS = 3000;

/** Whether the server has a pack that this app can download. */
export type PackAvailability =
    | { status: 'available'; manifest: PackManifest }
    | { status: 'loading' | 'offline' | 'preparing' | 'unsupported' | 'failed'; manifest?: undefined };

async function fetchAvailability(service: TranslationService, signal: AbortSignal): Promise<PackAvailability> {
    try {
        const manifest = await service.fetchPackManifest(signal);
        return manifest.formatVersion === PACK_FORMAT_VERSION ? { status: 'available', manifest } : { status: 'unsupported' };
    } catch (error) {
        return { status: hasErrorCode(error, 'preparing') ? 'preparing' : 'failed' };
    }
}

/** Asks the server on mount, when the connection returns, and repeatedly while the server is preparing. */
export function usePackAvailability(): { availability: PackAvailability; refreshAvailability(): void } {
    const { translation: service } = useServices();
    const isOnline = useIsOnline();
    const [availability, setAvailability] = useState<PackAvailability>({ status: 'loading' });
    const [requestCount, setRequestCount] = useState(0);

    useEffect(() => {
        if (!isOnline) {
            return;
        }
        const controller = new AbortController();
        let pollTimer: ReturnType<typeof setTimeout> | undefined;
        void fetchAvailability(service, controller.signal).then(fetchedAvailability => {
            if (controller.signal.aborted) {
                return;
            }
            setAvailability(fetchedAvailability);
            if (fetchedAvailability.status === 'preparing') {
                pollTimer = setTimeout(() => setRequestCount(requestCount + 1), PREPARING_POLL_INTERVAL_MS);
            }
        });
        return () => {
            controller.abort();
            clearTimeout(pollTimer);
        };
    }, [service, isOnline, requestCount]);

    const refreshAvailability = useCallback(() => {
        setAvailability({ status: 'loading' });
        setRequestCount(count => count + 1);
    }, []);

    return { availability: isOnline ? availability : { status: 'offline' }, refreshAvailability };
}
