import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

/** The list's padding below the latest item, and the same distance above it. */
const ITEM_MARGIN = 16;

export interface ScrollToLatest {
    scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> & { ref: RefObject<ScrollView | null> };
    measureLatestItem(event: LayoutChangeEvent): void;
}

/**
 * Keeps the end of a list in view. With the `anchor` "start", a latest item that is taller than the list is shown from its first line.
 * With "none", the list stays where it is.
 */
export function useScrollToLatest(anchor: 'start' | 'end' | 'none'): ScrollToLatest {
    const ref = useRef<ScrollView>(null);
    const [viewportHeight, setViewportHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    const [latestItemHeight, setLatestItemHeight] = useState(0);

    useEffect(() => {
        if (anchor !== 'none') {
            const distanceFromEnd = anchor === 'start' ? Math.max(viewportHeight, latestItemHeight + ITEM_MARGIN) : viewportHeight;
            ref.current?.scrollTo({ y: Math.max(contentHeight - distanceFromEnd, 0), animated: false });
        }
    }, [anchor, viewportHeight, contentHeight, latestItemHeight]);

    return {
        scrollViewProps: {
            ref,
            onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
            onContentSizeChange: (_width, height) => setContentHeight(height),
        },
        measureLatestItem: event => setLatestItemHeight(event.nativeEvent.layout.height),
    };
}
