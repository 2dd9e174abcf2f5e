import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { NoFavoritesState } from '~/components/favorites/no-favorites-state';
import { Screen } from '~/components/layout/screen';
import { CollectionPlaceholder } from '~/components/record-list/collection-placeholder';
import { EmptyState } from '~/components/ui/empty-state';
import { ProgressBar } from '~/components/ui/progress-bar';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import { favoritesCollection } from '~/db/repositories/favorites.repository';
import { useCollection } from '~/hooks/use-collection';
import { useCurrentTime } from '~/hooks/use-current-time';
import { useSettings } from '~/hooks/use-settings';
import type { Favorite } from '~/modules/favorites/favorite';
import { filterDueCards, selectSessionCards } from '~/modules/flashcards/leitner';
import { languageSchema } from '~/modules/language';
import { Flashcard } from './flashcard';
import { GradeButtons } from './grade-buttons';
import { useStudySession } from './hooks/use-study-session';
import { SessionSummary } from './session-summary';

export function StudyScreen(): ReactNode {
    const { t } = useTranslation('study');
    const favorites = useCollection(favoritesCollection);
    if (favorites.records.length > 0) {
        return <StudySession favorites={favorites.records} />;
    }
    return (
        <Screen hasPanel title={t('title')}>
            {favorites.status === 'ready' ? <NoFavoritesState /> : <CollectionPlaceholder collection={favorites} />}
        </Screen>
    );
}

function StudySession({ favorites }: { favorites: readonly Favorite[] }): ReactNode {
    const { t } = useTranslation('study');
    const { settings, changeSettings } = useSettings();
    const now = useCurrentTime();
    const { cards, grades, answerCard, startSession } = useStudySession(favorites);

    if (cards.length === 0) {
        const [nextDue] = selectSessionCards(favorites);
        return (
            <Screen hasPanel title={t('title')}>
                <EmptyState
                    icon="checkmark-done-outline"
                    title={t('nothingDue.title')}
                    message={t('nothingDue.message', { count: Math.max(0, differenceInCalendarDays(nextDue.card.dueAt, now)) })}
                    action={{ label: t('nothingDue.action'), onPress: () => startSession(favorites) }}
                />
            </Screen>
        );
    }

    const progressBar = <ProgressBar progress={grades.length / cards.length} label={t('progress')} className="mx-gutter mb-2" />;
    if (grades.length === cards.length) {
        const dueCards = filterDueCards(favorites, now);
        return (
            <Screen title={t('title')} header={progressBar}>
                <SessionSummary grades={grades} dueCount={dueCards.length} onContinue={() => startSession(dueCards)} />
            </Screen>
        );
    }

    const favorite = cards[grades.length];
    return (
        <Screen
            title={t('title')}
            header={progressBar}
            headerRight={
                <Text tone="muted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="pr-3">
                    {t('position', { position: grades.length + 1, total: cards.length })}
                </Text>
            }>
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-2 px-3.5 pb-4">
                <SegmentedControl
                    label={t('frontLanguage')}
                    variant="card"
                    options={languageSchema.options.map(value => ({ value, label: t(`front.${value}`) }))}
                    value={settings.cardFrontLanguage}
                    onChange={cardFrontLanguage => changeSettings({ cardFrontLanguage })}
                />
                <Flashcard
                    key={`${favorite.id}:${settings.cardFrontLanguage}`}
                    favorite={favorite}
                    frontLanguage={settings.cardFrontLanguage}
                />
                <GradeButtons card={favorite.card} onGrade={answerCard} />
            </ScrollView>
        </Screen>
    );
}
