import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useServices } from '~/hooks/use-services';

/** The banner's space. It has no height until an ad has loaded, after loading fails, and while the keyboard is open. */
export function AdSlot(): ReactNode {
    const { AdBanner } = useServices();
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    const [isLoaded, setIsLoaded] = useState(false);
    const handleLoad = useCallback(() => setIsLoaded(true), []);
    const handleError = useCallback(() => setIsLoaded(false), []);
    const isExpanded = isLoaded && !isKeyboardVisible;

    return (
        <View testID="ad-slot" className={isExpanded ? 'items-center py-1' : 'h-0 overflow-hidden'}>
            {AdBanner && <AdBanner onLoad={handleLoad} onError={handleError} />}
        </View>
    );
}
