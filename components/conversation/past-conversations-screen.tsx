import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/components/layout/screen';
import { SearchableList } from '~/components/record-list/searchable-list';
import { EmptyState } from '~/components/ui/empty-state';
import { IconButton } from '~/components/ui/icon-button';
import { conversationsCollection } from '~/db/repositories/conversations.repository';
import type { ConversationSession } from '~/db/schemas/conversation';
import { useCollection } from '~/hooks/use-collection';
import { useCurrentTime } from '~/hooks/use-current-time';
import { createId } from '~/utils/create-id';
import { createRecordFilter, getSearchTerms } from '~/utils/text-search';
import { openConversation, PastConversationRow } from './past-conversation-row';

const filterConversations = createRecordFilter<ConversationSession>(({ turns }) => turns.flatMap(turn => [turn.original, turn.translated]));

function startConversation(): void {
    openConversation(createId());
}

export function PastConversationsScreen(): ReactNode {
    const { t } = useTranslation('conversation');
    const conversations = useCollection(conversationsCollection);
    const now = useCurrentTime();
    const [query, setQuery] = useState('');
    const searchTerms = useMemo(() => getSearchTerms(query), [query]);

    return (
        <Screen
            hasPanel
            title={t('past.title')}
            headerRight={<IconButton icon="add" label={t('past.start')} variant="plain" onPress={startConversation} />}>
            <SearchableList
                collection={conversations}
                matches={filterConversations(conversations.records, searchTerms)}
                query={query}
                onChangeQuery={setQuery}
                renderItem={({ item }) => <PastConversationRow conversation={item} searchTerms={searchTerms} now={now} />}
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
