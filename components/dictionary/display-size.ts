import type { TextSize } from '~/components/ui/text';

/** Returns a size at which the longest word of `text`, such as a Dutch compound, fits on one line of a phone. */
export function getDisplaySize(text: string): TextSize {
    const longestWordLength = Math.max(...text.split(' ').map(word => word.length));
    if (longestWordLength <= 14) {
        return 'display';
    }
    return longestWordLength <= 24 ? '2xl' : 'lg';
}
