import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/components/layout/screen';
import { useRecordSearch } from '~/components/record-list/hooks/use-record-search';
import { SearchableList } from '~/components/record-list/searchable-list';
import { EmptyState } from '~/components/ui/empty-state';
import { IconButton } from '~/components/ui/icon-button';
import { conversationsCollection } from '~/db/repositories/conversations.repository';
import type { ConversationSession } from '~/db/schemas/conversation';
import { useCollection } from '~/hooks/use-collection';
import { useCurrentTime } from '~/hooks/use-current-time';
import { createId } from '~/utils/create-id';
import { createSearchIndex } from '~/utils/text-search';
import { openConversation, PastConversationRow } from './past-conversation-row';

const searchIndex = createSearchIndex<ConversationSession>(({ turns }) => turns.flatMap(turn => [turn.original, turn.translated]));

function startConversation(): void {
    openConversation(createId());
}

export function PastConversationsScreen(): ReactNode {
    const { t } = useTranslation('conversation');
    const conversations = useCollection(conversationsCollection);
    const now = useCurrentTime();
    const search = useRecordSearch(conversations.records, searchIndex);

    return (
        <Screen
            hasPanel
            title={t('past.title')}
            headerRight={<IconButton icon="add" label={t('past.start')} variant="plain" onPress={startConversation} />}>
            <SearchableList
                collection={conversations}
                search={search}
                renderItem={({ item }) => <PastConversationRow conversation={item} searchTerms={search.terms} now={now} />}
                emptyState={
                    <EmptyState
                        icon="chatbubbles-outline"
                        title={t('past.empty.title')}
                        message={t('past.empty.message')}
                        action={{ label: t('past.start'), onPress: startConversation }}
                    />
                }
                noMatchesState={
                    <EmptyState icon="search-outline" title={t('past.noMatches.title')} message={t('past.noMatches.message')} />
                }
            />
        </Screen>
    );
}
