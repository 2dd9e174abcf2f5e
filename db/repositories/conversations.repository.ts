import { compareDescending, createCollection } from '~/db/collection';
import { conversationSchema, type Turn } from '~/db/schemas/conversation';

export const conversationsCollection = createCollection({
    name: 'conversations',
    schema: conversationSchema,
    compareRecords: (first, second) => compareDescending(first.startedAt, second.startedAt),
});

/** Returns all turns, oldest first. One of `newerTurns` replaces the turn with the same id. */
export function mergeTurns<T extends { id: string }>(turns: readonly T[], newerTurns: readonly T[]): T[] {
    const turnsById = new Map([...turns, ...newerTurns].map(turn => [turn.id, turn]));
    return [...turnsById.values()].sort((first, second) => compareDescending(second.id, first.id));
}

/** Adds or replaces `newTurns`, and creates the conversation unless it exists. */
export function saveTurns(conversationId: string, newTurns: readonly Turn[]): Promise<void> {
    return conversationsCollection.runExclusive((conversations, writer) => {
        const conversation = conversations.find(({ id }) => id === conversationId);
        const turns = mergeTurns(conversation?.turns ?? [], newTurns);
        return writer.putRecords([{ id: conversationId, startedAt: turns[0].at, turns }]);
    });
}
