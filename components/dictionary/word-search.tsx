import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '~/components/ui/search-field';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { Text } from '~/components/ui/text';
import { MAX_WORD_LENGTH } from '~/modules/api/schemas/dictionary';
import { languageSchema, type Language } from '~/modules/language';
import { RecentWords } from './recent-words';
import { SuggestionList } from './suggestion-list';

interface WordSearchProps {
    initialLanguage: Language;
    onSelect: (word: string, lang: Language) => void;
}

export function WordSearch({ initialLanguage, onSelect }: WordSearchProps): ReactNode {
    const { t } = useTranslation(['dictionary', 'common']);
    const [lang, setLang] = useState(initialLanguage);
    const [query, setQuery] = useState('');
    const word = query.trim();
    const isTooLong = word.length > MAX_WORD_LENGTH;
    const isValid = word !== '' && !isTooLong;

    return (
        <>
            <View className="gap-2 px-gutter pt-gutter">
                <SearchField
                    autoFocus
                    label={t(`search.placeholder.${lang}`)}
                    value={query}
                    onChangeText={setQuery}
                    onSubmitEditing={isValid ? () => onSelect(word, lang) : undefined}
                />
                {isTooLong && (
                    <Text role="alert" size="sm" tone="destructive">
                        {t('search.tooLong', { limit: MAX_WORD_LENGTH })}
                    </Text>
                )}
                <SegmentedControl
                    label={t('search.language')}
                    options={languageSchema.options.map(value => ({ value, label: t(`common:language.${value}`) }))}
                    value={lang}
                    onChange={setLang}
                />
            </View>
            {word === '' && <RecentWords onSelect={onSelect} />}
            {isValid && <SuggestionList prefix={word} lang={lang} onSelect={onSelect} />}
        </>
    );
}
