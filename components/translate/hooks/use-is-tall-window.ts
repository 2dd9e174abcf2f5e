import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 760;

/** In a shorter window, the title bar and the source box give up space to the result. */
export function useIsTallWindow(): boolean {
    return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
