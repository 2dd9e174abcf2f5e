import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggleFavoriteWithUndo } from '~/components/favorites/favorite-actions';
import { SpeakButton } from '~/components/speech/speak-button';
import { Card } from '~/components/ui/card';
import { IconButton } from '~/components/ui/icon-button';
import { Separator } from '~/components/ui/separator';
import { Text } from '~/components/ui/text';
import { useIsLargeText } from '~/components/ui/use-font-scale';
import type { DictionaryEntry, Sense } from '~/modules/api/schemas/dictionary';
import { createFavorite, formatWithArticle } from '~/modules/favorites/favorite';
import { getOtherLanguage } from '~/modules/language';
import { formatForms } from './format-forms';
import { splitExample } from './split-example';
import { WordWithArticle } from './word-with-article';

interface SenseCardProps {
    entry: DictionaryEntry;
    sense: Sense;
    /** Whether the headword is a favorite, in any sense. */
    isFavorite: boolean;
}

export function SenseCard({ entry, sense, isFavorite }: SenseCardProps): ReactNode {
    const { t } = useTranslation('dictionary');
    const { translation, article, partOfSpeech, register, headwordArticle, examples } = sense;
    const details = [
        partOfSpeech && t(`partOfSpeech.${partOfSpeech}`),
        register && t(`register.${register}`),
        headwordArticle && formatWithArticle({ word: entry.headword, article: headwordArticle }),
        ...formatForms(sense.forms),
    ].filter(Boolean);
    const isLargeText = useIsLargeText();
    // Otherwise a long translation moves the buttons to the next line, so that no word is split.
    const wrapsBesideButtons = translation.includes(' ') && !isLargeText;

    return (
        <Card role="listitem">
            <View className="flex-row flex-wrap items-center justify-end">
                <WordWithArticle
                    selectable
                    word={translation}
                    article={article}
                    size="2xl"
                    className={wrapsBesideButtons ? 'flex-1' : 'shrink grow'}
                />
                <View className="-my-1 -mr-1 flex-row">
                    <SpeakButton text={formatWithArticle({ word: translation, article })} lang={getOtherLanguage(entry.lang)} />
                    <IconButton
                        icon={isFavorite ? 'star' : 'star-outline'}
                        color={isFavorite ? 'primary' : 'foreground'}
                        label={isFavorite ? t('removeFavorite', { word: entry.headword }) : t('addFavorite', { translation })}
                        onPress={() => toggleFavoriteWithUndo(createFavorite(entry, sense, new Date()))}
                    />
                </View>
            </View>
            {details.length > 0 && (
                <Text size="sm" tone="muted">
                    {details.join(' · ')}
                </Text>
            )}
            {examples.length > 0 && <Separator className="mt-3" />}
            {examples.map((example, exampleIndex) => (
                <View key={exampleIndex} className="mt-3">
                    <Text selectable>
                        {splitExample(example.src, entry).map((part, partIndex) =>
                            part.isHeadword ? (
                                <Text key={partIndex} weight="bold">
                                    {part.text}
                                </Text>
                            ) : (
                                part.text
                            ),
                        )}
                    </Text>
                    <Text selectable tone="muted">
                        {example.tgt}
                    </Text>
                </View>
            ))}
        </Card>
    );
}
