import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { useDictionaryEntry } from '~/hooks/use-dictionary-entry';
import type { Sense } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import { openDictionary } from './open-dictionary';
import { WordWithArticle } from './word-with-article';

const MAX_ALTERNATIVES = 4;

interface WordAlternativesProps {
    word: string;
    lang: Language;
}

/** Leaves out later senses with a register, because the summary has no room for the label that warns of them. */
function selectAlternatives(senses: Sense[]): Sense[] {
    return senses
        .filter((sense, index) => index === 0 || !sense.register)
        .filter((sense, index, candidates) => candidates.findIndex(other => other.translation === sense.translation) === index)
        .slice(0, MAX_ALTERNATIVES);
}

/** The top translations of `word`, as a link to its entry. Renders nothing while there is no entry. */
export function WordAlternatives({ word, lang }: WordAlternativesProps): ReactNode {
    const { t } = useTranslation('dictionary');
    const { entry } = useDictionaryEntry(word, lang);
    if (!entry || entry.senses.length === 0) {
        return null;
    }

    return (
        <SpringPressable
            role="link"
            pressedScale={0.98}
            onPress={() => openDictionary(word, lang)}
            className="flex-row items-center gap-3 rounded-[18px] bg-card py-2.5 pl-3.5 pr-2.5">
            <View className="flex-1">
                <Text numberOfLines={2}>
                    {selectAlternatives(entry.senses).map((sense, index) => (
                        <Fragment key={sense.id}>
                            {index > 0 && ', '}
                            <WordWithArticle isInline word={sense.translation} article={sense.article} weight="medium" />
                        </Fragment>
                    ))}
                </Text>
                <View className="flex-row items-center gap-1.5">
                    <Icon name="book-outline" size={14} color="primary-text" />
                    <Text size="sm" weight="medium" tone="primary" className="shrink">
                        {t('link', { count: entry.senses.length })}
                    </Text>
                </View>
            </View>
            <Icon name="chevron-forward" size={18} color="muted" />
        </SpringPressable>
    );
}
