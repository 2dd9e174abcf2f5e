import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '~/components/layout/screen';
import { conversationsCollection } from '~/db/repositories/conversations.repository';
import { useCollection } from '~/hooks/use-collection';
import { createId } from '~/utils/create-id';
import { ConversationView } from './conversation-view';
import { useComposer } from './hooks/use-composer';

/** Shows the conversation of the `id` parameter, or a new one. */
export function ConversationScreen(): ReactNode {
    const [newId] = useState(createId);
    const { id = newId } = useLocalSearchParams<{ id?: string }>();
    const { status, records } = useCollection(conversationsCollection);
    // Outside ConversationView, so that a draft survives the opening of another conversation.
    const composer = useComposer();
    // A new conversation does not wait for the storage.
    const isLoading = id !== newId && status === 'loading';

    return (
        <Screen>
            {!isLoading && (
                <ConversationView
                    key={id}
                    conversationId={id}
                    storedTurns={records.find(record => record.id === id)?.turns}
                    composer={composer}
                />
            )}
        </Screen>
    );
}
