import { useWindowDimensions } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, MAX_FONT_SCALE } from './text';

/** Returns the scale that body text is rendered at. */
export function useFontScale(): number {
    return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useIsLargeText(): boolean {
    return useFontScale() > MAX_CONTROL_FONT_SCALE;
}
