import type { ComponentType } from 'react';

export interface AdBannerProps {
    onLoad: () => void;
    onError: () => void;
}

/** An ad vendor's banner. It stays hidden until it calls `onLoad`, and is hidden again when it calls `onError`. */
export type AdBanner = ComponentType<AdBannerProps>;
