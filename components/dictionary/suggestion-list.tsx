import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ListRow } from '~/components/ui/list-row';
import { getOtherLanguage, type Language } from '~/modules/language';
import { useSuggestions } from './hooks/use-suggestions';
import { WordList } from './word-list';

interface SuggestionListProps {
    prefix: string;
    lang: Language;
    onSelect: (word: string, lang: Language) => void;
}

function LanguageSuggestions({ prefix, lang, onSelect }: SuggestionListProps): ReactNode {
    const { t } = useTranslation();
    const suggestions = useSuggestions(prefix, lang);
    return <WordList title={t(`language.${lang}`)} words={suggestions} onSelect={({ word }) => onSelect(word, lang)} />;
}

/** Words that start with `prefix`: those in `lang`, then those in the other language. */
export function SuggestionList({ prefix, lang, onSelect }: SuggestionListProps): ReactNode {
    const { t } = useTranslation('dictionary');
    return (
        <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled" contentContainerClassName="px-gutter pb-gutter">
            <ListRow
                icon="search-outline"
                title={t('search.lookUp', { word: prefix })}
                trailing={null}
                onPress={() => onSelect(prefix, lang)}
            />
            {[lang, getOtherLanguage(lang)].map(language => (
                <LanguageSuggestions key={language} prefix={prefix} lang={language} onSelect={onSelect} />
            ))}
        </ScrollView>
    );
}
