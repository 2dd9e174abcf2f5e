import type { TextSize } from '~/components/ui/text';

/** Largest first. */
const SIZES = [
    { name: 'display', fontSize: 32 },
    { name: '2xl', fontSize: 21 },
    { name: 'lg', fontSize: 17 },
] as const;
/** The average width of a semibold letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.56;

/** Returns the largest size at which the longest word of `text`, such as a Dutch compound, fits in `lineWidth`, and at least `base`. */
export function getDisplaySize(text: string, lineWidth: number, fontScale: number): TextSize {
    const longestWordLength = Math.max(...text.split(' ').map(word => word.length));
    const maxFontSize = lineWidth / (longestWordLength * LETTER_WIDTH_RATIO * fontScale);
    return SIZES.find(size => size.fontSize <= maxFontSize)?.name ?? 'base';
}
