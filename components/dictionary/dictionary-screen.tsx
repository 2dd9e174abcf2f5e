import { router, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/components/layout/screen';
import { IconButton } from '~/components/ui/icon-button';
import { useSettings } from '~/hooks/use-settings';
import { dictionaryQuerySchema } from '~/modules/api/schemas/dictionary';
import { getLanguagePair, languageSchema, type Language } from '~/modules/language';
import { LookupResult } from './lookup-result';
import { WordSearch } from './word-search';

export function DictionaryScreen(): ReactNode {
    const { t } = useTranslation('dictionary');
    const { settings } = useSettings();
    const params = useLocalSearchParams();
    const word = dictionaryQuerySchema.shape.word.safeParse(params.word).data;
    const lang = languageSchema.safeParse(params.lang).data ?? getLanguagePair(settings.defaultDirection).source;
    const [isSearchOpen, setIsSearchOpen] = useState(false);

    // Going back from a search that covers an entry returns to that entry.
    usePreventRemove(isSearchOpen, () => setIsSearchOpen(false));

    function showEntry(selectedWord: string, selectedLanguage: Language): void {
        router.setParams({ word: selectedWord, lang: selectedLanguage });
        setIsSearchOpen(false);
    }

    const searchToggle = word !== undefined && (
        <IconButton
            icon={isSearchOpen ? 'close' : 'search-outline'}
            label={t(isSearchOpen ? 'search.close' : 'search.open')}
            variant="plain"
            onPress={() => setIsSearchOpen(!isSearchOpen)}
        />
    );
    const isSearching = isSearchOpen || word === undefined;

    return (
        <Screen title={t('title')} headerRight={searchToggle} hasPanel={isSearching}>
            {isSearching ? <WordSearch initialLanguage={lang} onSelect={showEntry} /> : <LookupResult word={word} lang={lang} />}
        </Screen>
    );
}
