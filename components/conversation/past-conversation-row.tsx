import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSummary } from '~/components/record-list/record-summary';
import { SwipeableRow } from '~/components/ui/swipeable-row';
import { conversationsCollection, saveTurns } from '~/db/repositories/conversations.repository';
import type { ConversationSession } from '~/db/schemas/conversation';
import { ignoreWriteError } from '~/db/storage-error';
import { formatDay, formatTime } from '~/i18n/format-date';
import { showToast } from '~/modules/toast';
import { getExcerpt } from '~/utils/text-search';

/** Returns to the Conversation screen with the conversation `id`. An unknown `id` starts a new one. */
export function openConversation(id: string): void {
    router.dismissTo({ pathname: '/conversation', params: { id } });
}

interface PastConversationRowProps {
    conversation: ConversationSession;
    searchTerms: string[];
    now: Date;
}

export function PastConversationRow({ conversation, searchTerms, now }: PastConversationRowProps): ReactNode {
    const { t } = useTranslation(['conversation', 'common']);
    const { id, startedAt, turns } = conversation;
    const [firstTurn, ...laterTurns] = turns;
    const title = getExcerpt(firstTurn.original, searchTerms);
    const preview = getExcerpt(laterTurns.map(turn => turn.original).join(' · ') || firstTurn.translated, searchTerms);
    const details = [formatDay(startedAt, now), formatTime(startedAt), t('past.turnCount', { count: turns.length })];

    async function deleteWithUndo(): Promise<void> {
        await conversationsCollection.deleteRecords([id]);
        showToast({
            message: t('past.deleted'),
            action: { label: t('common:undo'), onPress: () => saveTurns(id, turns).catch(ignoreWriteError) },
        });
    }

    return (
        <SwipeableRow
            label={[title, preview, ...details].join(', ')}
            onPress={() => openConversation(id)}
            onDelete={() => deleteWithUndo().catch(ignoreWriteError)}>
            <RecordSummary title={title} subtitle={preview} icon="chatbubbles-outline" details={details.join(' · ')} />
        </SwipeableRow>
    );
}
