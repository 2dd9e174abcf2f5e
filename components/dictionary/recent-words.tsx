import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { clearDictionaryCache, dictionaryCacheCollection } from '~/db/repositories/dictionary-cache.repository';
import { reportWriteFailure } from '~/db/storage-error';
import { useCollection } from '~/hooks/use-collection';
import type { Language } from '~/modules/language';
import { WordList } from './word-list';

const MAX_RECENT_WORDS = 12;

/** The newest entries of the dictionary cache. It leaves out machine translations, which are mostly of half-typed words. */
export function RecentWords({ onSelect }: { onSelect: (word: string, lang: Language) => void }): ReactNode {
    const { t } = useTranslation('dictionary');
    const { records, status } = useCollection(dictionaryCacheCollection);
    const recentWords = records
        .filter(entry => !entry.isMachineTranslated)
        .slice(0, MAX_RECENT_WORDS)
        .map(({ query, lang, senses }) => ({ word: query, lang, translation: senses[0].translation }));

    if (status === 'loading') {
        return null;
    }
    if (recentWords.length === 0) {
        return <EmptyState icon="book-outline" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />;
    }
    return (
        <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled" contentContainerClassName="px-gutter pb-gutter">
            <WordList
                title={t('search.recent')}
                action={
                    <Button
                        label={t('search.clearRecent')}
                        variant="plain"
                        size="sm"
                        className="-mr-3"
                        onPress={() => clearDictionaryCache().catch(reportWriteFailure)}
                    />
                }
                words={recentWords}
                onSelect={({ word, lang }) => onSelect(word, lang)}
            />
        </ScrollView>
    );
}
