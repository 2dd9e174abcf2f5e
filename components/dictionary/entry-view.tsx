import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { favoritesCollection } from '~/db/repositories/favorites.repository';
import { useAnnouncement } from '~/hooks/use-announcement';
import { useCollection } from '~/hooks/use-collection';
import type { DictionaryEntry } from '~/modules/api/schemas/dictionary';
import { findFavorite } from '~/modules/favorites/favorite';
import { getOtherLanguage } from '~/modules/language';
import { EntryHeading } from './entry-heading';
import { FavoriteNotice } from './favorite-notice';
import { openDictionary } from './open-dictionary';
import { SenseCard } from './sense-card';
import { WordList } from './word-list';

interface EntryViewProps {
    query: string;
    /** Has at least one sense. */
    entry: DictionaryEntry;
    onSwitchLanguage: () => void;
}

export function EntryView({ query, entry, onSwitchLanguage }: EntryViewProps): ReactNode {
    const { t } = useTranslation('dictionary');
    const { records: favorites } = useCollection(favoritesCollection);
    const { headword, lang, senses, parts = [], otherReadings = [] } = entry;
    const favorite = findFavorite(favorites, { word: headword, lang });

    useAnnouncement(t('announcement', { word: headword, count: senses.length }));

    return (
        <>
            <ScrollView contentContainerClassName="gap-3 px-3.5 pb-gutter">
                <EntryHeading entry={entry} />
                <View role="list" className="gap-3">
                    {senses.map(sense => (
                        <SenseCard key={sense.id} entry={entry} sense={sense} isFavorite={favorite !== undefined} />
                    ))}
                </View>
                {entry.isMachineTranslated && (
                    <Card variant="accent" className="gap-2">
                        <Text>{t('machineTranslated')}</Text>
                        {parts.length === 0 && (
                            <Button
                                label={t(`tryLanguage.${getOtherLanguage(lang)}`)}
                                variant="card"
                                size="md"
                                className="max-w-full self-start"
                                onPress={onSwitchLanguage}
                            />
                        )}
                    </Card>
                )}
                {parts.length + otherReadings.length > 0 && (
                    <Card hasRows>
                        <WordList title={t('parts')} words={parts} onSelect={({ word }) => openDictionary(word, lang)} />
                        <WordList
                            title={t('seeAlso')}
                            words={otherReadings}
                            currentWord={query}
                            onSelect={({ word }) => openDictionary(word, lang)}
                        />
                    </Card>
                )}
            </ScrollView>
            {favorite && <FavoriteNotice favorite={favorite} />}
        </>
    );
}
