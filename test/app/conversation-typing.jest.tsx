import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { conversationsCollection } from '~/db/repositories/conversations.repository';
import { historyCollection } from '~/db/repositories/history.repository';
import { getRotation, getTextField, renderConversation, withinHalf } from '~/test/support/render-conversation';

/** Opens the screen from Translate, so that there is a screen to go back to. */
async function setupWithDraft() {
    const conversation = await renderConversation({ url: '/', isOnline: false });
    await act(async () => router.push('/conversation'));
    await conversation.startTyping('en', 'Is this seat');
    return conversation;
}

async function setupWithCorrection() {
    const { sayText, pressButton, user } = await renderConversation();
    await sayText('en', 'Where is the nation?');
    await pressButton('Correct');
    await user.paste(screen.getByDisplayValue('Where is the nation?'), 'Where is the station?');
    await pressButton('Send');
}

test('offline, neither half offers to talk', async () => {
    await renderConversation({ isOnline: false });
    expect(screen.queryByRole('button', { name: /Hold to talk|Ingedrukt houden/ })).toBeNull();
});

test('the top half faces the keyboard while it types', async () => {
    const { startTyping, pressButton } = await renderConversation({ isOnline: false });
    await startTyping('nl', 'Dank je.');
    expect(getRotation('nl')).toBe('0deg');
    await pressButton('Versturen');
    expect(getRotation('nl')).toBe('180deg');
});

test('offline without the pack, a message stays with the request to download it', async () => {
    const { sendText } = await renderConversation({ isOnline: false });
    await sendText('en', 'Thank you.');
    expect(withinHalf('en').getByText('Thank you.')).toBeTruthy();
    expect(withinHalf('en').getByText('Download the offline pack in Settings to translate offline.')).toBeTruthy();
});

test('a turn is stored although its history item could not be', async () => {
    const { sayText } = await renderConversation();
    jest.spyOn(AsyncStorage, 'multiSet').mockRejectedValueOnce(new Error('disk I/O error'));
    await sayText('en', 'Thank you.');
    expect(await conversationsCollection.loadRecords()).toMatchObject([{ turns: [{ original: 'Thank you.' }] }]);
});

test('online, the halves can type instead', async () => {
    const { sendText, pressButton } = await renderConversation();
    await pressButton('Type instead');
    await sendText('nl', ' Dank je. ');
    expect(withinHalf('en').getByText('Thank you.')).toBeTruthy();
});

test('blank text cannot be sent', async () => {
    const { startTyping } = await renderConversation({ isOnline: false });
    await startTyping('en', '  ');
    expect(screen.getByRole('button', { name: 'Send', disabled: true })).toBeTruthy();
});

test('more than 5,000 characters are refused with the count', async () => {
    const { startTyping } = await renderConversation({ isOnline: false });
    await startTyping('en', 'a'.repeat(5001));
    expect(screen.getByText('Too long: 5,001 / 5,000')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Send', disabled: true })).toBeTruthy();
});

test('a correction is translated again and replaces its turn', async () => {
    await setupWithCorrection();
    expect(await conversationsCollection.loadRecords()).toMatchObject([{ turns: [{ translated: 'Waar is het station?' }] }]);
});

test('a correction replaces its history item', async () => {
    await setupWithCorrection();
    expect(await historyCollection.loadRecords()).toMatchObject([{ sourceText: 'Where is the station?' }]);
});

test('hiding the keyboard keeps the draft', async () => {
    const { pressButton } = await setupWithDraft();
    await pressButton('Hide keyboard');
    await pressButton('Continue typing');
    expect(getTextField('en').props.value).toBe('Is this seat');
});

test('the back button closes the composer and not the screen', async () => {
    await setupWithDraft();
    await act(async () => router.back());
    expect(screen.getByRole('button', { name: 'Continue typing' })).toBeTruthy();
});

test('leaving with a draft asks first', async () => {
    const { pressButton, getPathname } = await setupWithDraft();
    await pressButton('Hide keyboard');
    await pressButton('Close conversation');
    expect(getPathname()).toBe('/conversation');
    await pressButton('Leave');
    expect(getPathname()).toBe('/');
});
