import { useEffect } from 'react';
import type { AdBannerProps } from '~/modules/ad-banner';

/** Behaves like a vendor's banner that has no ad to show. */
export function EmptyAdBanner({ onError }: AdBannerProps): null {
    useEffect(() => onError(), [onError]);
    return null;
}
