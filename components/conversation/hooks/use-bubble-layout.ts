import classNames from 'classnames';
import { useWindowDimensions } from 'react-native';

/** Below this window height, divided by the font scale, a half shows only a few lines. */
const MIN_REGULAR_HEIGHT = 700;

export interface BubbleLayout {
    surfaceClasses: string;
    maxWidthClass: string;
    /** The text in the other language is cut to this until the bubble is tapped, so that it cannot push the reader's text out of view. */
    collapsedLineCount: number;
}

/** The reader's own bubbles are tinted and point to the right. */
export function useBubbleLayout({ isOwn }: { isOwn: boolean }): BubbleLayout {
    const { height, fontScale } = useWindowDimensions();
    const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
    return {
        surfaceClasses: classNames('rounded-[20px] px-4 py-2.5', isOwn ? 'rounded-br-md bg-accent' : 'rounded-bl-md bg-fill'),
        maxWidthClass: isCompact ? 'max-w-full' : 'max-w-[88%]',
        collapsedLineCount: isCompact ? 1 : 2,
    };
}
