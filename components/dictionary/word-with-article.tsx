import type { ReactNode } from 'react';
import { Text, type TextProps } from '~/components/ui/text';
import type { Article } from '~/modules/api/schemas/dictionary';

interface WordWithArticleProps extends TextProps {
    word: string;
    article?: Article;
}

export function WordWithArticle({ word, article, weight = 'semibold', ...props }: WordWithArticleProps): ReactNode {
    return (
        <Text weight={weight} {...props}>
            {article && <Text weight="regular" tone="muted">{`${article} `}</Text>}
            {word}
        </Text>
    );
}
