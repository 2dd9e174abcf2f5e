import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '~/components/ui/card';
import { EmptyState, type EmptyStateProps } from '~/components/ui/empty-state';
import { Skeleton } from '~/components/ui/skeleton';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useDictionaryEntry } from '~/hooks/use-dictionary-entry';
import { useIsPackInstalled } from '~/hooks/use-offline-pack';
import { getOtherLanguage, type Language } from '~/modules/language';
import { DisplayWord } from './display-word';
import { EntryView } from './entry-view';

interface LookupResultProps {
    word: string;
    lang: Language;
}

function NoEntryCard(props: EmptyStateProps): ReactNode {
    return (
        <View className="mx-3.5 mb-4 flex-1 overflow-hidden rounded-card bg-card">
            <EmptyState {...props} />
        </View>
    );
}

/** The entry for `word`, or the reason why there is none. */
export function LookupResult({ word, lang }: LookupResultProps): ReactNode {
    const { t } = useTranslation(['dictionary', 'common']);
    const { entry, isLoading, isUnknownWord, retryLookup } = useDictionaryEntry(word, lang);
    const isOnline = useIsOnline();
    const isPackInstalled = useIsPackInstalled();
    const otherLanguage = getOtherLanguage(lang);

    function switchLanguage(): void {
        router.setParams({ lang: otherLanguage });
    }

    if (entry) {
        return <EntryView query={word} entry={entry} onSwitchLanguage={switchLanguage} />;
    }
    if (isLoading) {
        return (
            <View className="gap-3 px-3.5">
                <DisplayWord word={word} className="px-2 pb-12" />
                <Card>
                    <Skeleton lineCount={4} />
                </Card>
                <Card>
                    <Skeleton lineCount={4} />
                </Card>
            </View>
        );
    }
    if (isUnknownWord || (!isOnline && isPackInstalled)) {
        const action = { label: t(`tryLanguage.${otherLanguage}`), onPress: switchLanguage };
        return <NoEntryCard icon="search-outline" title={t('missing.title', { word })} message={t('missing.message')} action={action} />;
    }
    if (!isOnline) {
        const action = { label: t('offline.action'), onPress: () => router.navigate('/settings') };
        return <NoEntryCard icon="cloud-offline-outline" title={t('offline.title')} message={t('offline.message')} action={action} />;
    }
    const action = { label: t('common:retry'), onPress: retryLookup };
    return <NoEntryCard isError icon="alert-circle-outline" title={t('failed.title')} message={t('failed.message')} action={action} />;
}
