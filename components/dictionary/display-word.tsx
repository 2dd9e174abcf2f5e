import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '~/components/ui/use-font-scale';
import { getDisplaySize } from './display-size';
import { WordWithArticle } from './word-with-article';

/** The margin and padding on both sides of a card. */
const HORIZONTAL_INSET = 64;

/** A headword or the word of a flashcard, as large as the width of the screen allows. */
export function DisplayWord(props: Omit<ComponentProps<typeof WordWithArticle>, 'size'>): ReactNode {
    const lineWidth = useWindowDimensions().width - HORIZONTAL_INSET;
    const fontScale = useFontScale();
    return <WordWithArticle size={getDisplaySize(props.word, lineWidth, fontScale)} {...props} />;
}
