import type { ReactNode } from 'react';
import { NO_BREAK_SPACE, Text, type TextProps } from '~/components/ui/text';
import type { Article } from '~/modules/api/schemas/dictionary';

interface WordWithArticleProps extends TextProps {
    word: string;
    article?: Article;
    /** Prevents a line break after the article, for a word in running text. */
    isInline?: boolean;
}

export function WordWithArticle({ word, article, isInline = false, weight = 'semibold', ...props }: WordWithArticleProps): ReactNode {
    const separator = isInline ? NO_BREAK_SPACE : ' ';
    return (
        <Text weight={weight} {...props}>
            {article && (
                <Text weight="regular" tone="muted">
                    {article + separator}
                </Text>
            )}
            {word}
        </Text>
    );
}
