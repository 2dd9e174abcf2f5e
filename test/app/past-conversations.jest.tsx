import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PAGE_SIZE } from '~/components/conversation/turn-list';
import { conversationsCollection, saveTurns } from '~/db/repositories/conversations.repository';
import type { Turn } from '~/db/schemas/conversation';
import { getRotation, renderConversation, withinHalf } from '~/test/support/render-conversation';
import { reloadCollections } from '~/test/support/storage';
import { createId } from '~/utils/create-id';

function buildTurn(fields: Partial<Turn> = {}): Turn {
    const texts = { original: 'Is this seat free?', translated: 'Is deze plek vrij?' };
    return { id: createId(), side: 'bottom', lang: 'en', ...texts, isApproximate: false, at: new Date().toISOString(), ...fields };
}

/** Opens the list after a restart, with one stored conversation of `turns`. */
async function setup(turns = [buildTurn()]) {
    await saveTurns('earlier', turns);
    await reloadCollections();
    const conversation = await renderConversation();
    await conversation.pressButton('Past conversations');
    return conversation;
}

function deleteRow(name: RegExp) {
    return act(async () =>
        fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );
}

test('says what the list is for when it is empty', async () => {
    await renderConversation({ url: '/conversations' });
    expect(screen.getByText('No conversations yet')).toBeTruthy();
});

test('lists a conversation by its first message', async () => {
    await setup([buildTurn(), buildTurn({ original: 'Thanks.' })]);
    expect(screen.getByRole('button', { name: /^Is this seat free\?, Thanks\., Today, .*, 2 messages$/ })).toBeTruthy();
});

test('finds a conversation by a word of a translation', async () => {
    await saveTurns('other', [buildTurn({ original: 'Thank you.', translated: 'Dank je.' })]);
    const { user } = await setup();
    await user.paste(screen.getByLabelText('Search'), 'plek');
    expect(screen.getByText('Is this seat free?')).toBeTruthy();
    expect(screen.queryByText('Thank you.')).toBeNull();
});

test('a reopened conversation goes on where it ended', async () => {
    const { pressButton, sayText } = await setup();
    await pressButton(/^Is this seat free/);
    await sayText('nl', 'Dank je.');
    const expectedTurns = [{ original: 'Is this seat free?' }, { original: 'Dank je.' }];
    expect(await conversationsCollection.loadRecords()).toMatchObject([{ id: 'earlier', turns: expectedTurns }]);
});

test('a reopened conversation has its sides as they were', async () => {
    const { pressButton } = await setup([buildTurn({ side: 'top' })]);
    await pressButton(/^Is this seat free/);
    expect(getRotation('en')).toBe('180deg');
});

test('a long conversation shows its earlier messages on request', async () => {
    const { pressButton } = await setup(Array.from({ length: PAGE_SIZE + 1 }, (_, index) => buildTurn({ original: `Message ${index}` })));
    await pressButton(/^Message 0/);
    expect(withinHalf('en').queryByText('Message 0')).toBeNull();
    await pressButton('Show earlier messages');
    expect(withinHalf('en').getByText('Message 0')).toBeTruthy();
});

test('New conversation leaves the current one in the list', async () => {
    const { pressButton, sayText } = await renderConversation();
    await sayText('en', 'Thank you.');
    await pressButton('Past conversations');
    await pressButton('New conversation');
    await sayText('en', 'Where is the station?');
    expect((await conversationsCollection.loadRecords()).map(({ turns }) => turns.length)).toEqual([1, 1]);
});

test('deletes a conversation', async () => {
    await setup();
    await deleteRow(/^Is this seat free/);
    expect(await conversationsCollection.loadRecords()).toEqual([]);
});

test('Undo restores a deleted conversation', async () => {
    const { pressButton } = await setup();
    const expectedRecords = await conversationsCollection.loadRecords();
    await deleteRow(/^Is this seat free/);
    await pressButton('Undo');
    expect(await conversationsCollection.loadRecords()).toEqual(expectedRecords);
});

test('deleting the open conversation empties its screen', async () => {
    const { pressButton, sayText } = await renderConversation();
    await sayText('en', 'Thank you.');
    await pressButton('Past conversations');
    await deleteRow(/^Thank you\., .*, Today/);
    await pressButton('Back');
    expect(withinHalf('en').getByText('Hello!')).toBeTruthy();
});
