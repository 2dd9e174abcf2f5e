import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { NOTICE_DURATION_MS } from '~/components/conversation/voice-notice';
import { conversationsCollection } from '~/db/repositories/conversations.repository';
import { historyCollection } from '~/db/repositories/history.repository';
import { updateSettings } from '~/db/repositories/settings.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { fakeNetwork } from '~/test/fakes/fake-netinfo';
import { setAppState } from '~/test/support/app-state';
import { advanceTime, setOnline } from '~/test/support/render-app';
import { getRotation, getTalkButton, renderConversation, withinHalf } from '~/test/support/render-conversation';

jest.mock('expo-haptics', () => ({ ...jest.requireActual<object>('expo-haptics'), impactAsync: jest.fn() }));

test('the top half faces the person opposite', async () => {
    await renderConversation();
    expect([getRotation('nl'), getRotation('en')]).toEqual(['180deg', '0deg']);
});

test('Swap sides exchanges the halves', async () => {
    const { pressButton } = await renderConversation();
    await pressButton('Swap sides');
    expect([getRotation('nl'), getRotation('en')]).toEqual(['0deg', '180deg']);
});

test('shows the transcript in the half that is talking', async () => {
    const { startTalking } = await renderConversation();
    await startTalking('nl', 'Waar is het');
    expect(withinHalf('nl').getByText('Waar is het')).toBeTruthy();
});

test('tells the other half that someone is talking', async () => {
    const { startTalking } = await renderConversation();
    await startTalking('nl', 'Waar is het');
    expect(withinHalf('en').getByText('The other person is talking…')).toBeTruthy();
});

test('gives haptic feedback on press and on release', async () => {
    const { sayText } = await renderConversation();
    jest.mocked(impactAsync).mockClear();
    await sayText('en', 'Thank you.');
    expect(jest.mocked(impactAsync).mock.calls).toEqual([['medium'], ['light']]);
});

test.each([
    ['en', 'Thank you.', 'Dank je.'],
    ['nl', 'Dank je.', 'Thank you.'],
] as const)("the %s half shows both texts, the reader's larger", async (lang, readerText, otherText) => {
    const { sayText } = await renderConversation();
    await sayText('en', 'Thank you.');
    expect(withinHalf(lang).getByText(readerText).props.className).toContain('text-xl');
    expect(withinHalf(lang).getByText(otherText).props.className).toContain('text-sm');
});

test("speaks the translation in the other half's language", async () => {
    const { sayText, translation } = await renderConversation();
    const speak = jest.spyOn(translation, 'speak');
    await sayText('nl', 'Dank je.');
    expect(speak.mock.calls[0][0]).toMatchObject({ text: 'Thank you.', lang: 'en' });
});

test('stores each turn as it happens', async () => {
    const { sayText } = await renderConversation();
    await sayText('en', 'Where is the station?');
    await sayText('nl', 'Dank je.');
    const expectedTurns = [
        { side: 'bottom', lang: 'en', original: 'Where is the station?', translated: 'Waar is het station?' },
        { side: 'top', lang: 'nl', original: 'Dank je.', translated: 'Thank you.' },
    ];
    expect(await conversationsCollection.loadRecords()).toMatchObject([{ turns: expectedTurns }]);
});

test('adds a turn to the history', async () => {
    const { sayText } = await renderConversation();
    await sayText('nl', 'Dank je.');
    expect(await historyCollection.loadRecords()).toMatchObject([{ mode: 'conversation', sourceLang: 'nl', resultText: 'Thank you.' }]);
});

test('translates with the chosen form of address', async () => {
    await updateSettings({ formality: 'formal' });
    const { sayText, translation } = await renderConversation();
    const translate = jest.spyOn(translation, 'translate');
    await sayText('en', 'Thank you.');
    expect(translate.mock.calls[0][0].formality).toBe('formal');
});

test('replays an earlier bubble', async () => {
    const { sayText, pressButton, audio } = await renderConversation();
    await sayText('en', 'Where is the station?');
    await sayText('nl', 'Dank je.');
    await pressButton(/Waar is het station/, 'nl');
    await pressButton('Voorlezen: Waar is het station?', 'nl');
    expect(audio.getPlayedTexts()).toEqual(['Waar is het station?', 'Thank you.', 'Waar is het station?']);
});

test('holding the button stops the speech', async () => {
    const { sayText, startTalking, audio } = await renderConversation();
    audio.isPlaybackManual = true;
    await sayText('en', 'Thank you.');
    await startTalking('nl', 'Graag');
    expect(audio).toMatchObject({ isPlaying: false, isRecording: true });
});

test('only one half has the microphone', async () => {
    const { startTalking } = await renderConversation();
    await startTalking('en', 'Thank');
    expect(getTalkButton('nl').props.accessibilityState.disabled).toBe(true);
});

test("a screen reader's double tap starts and stops the recording", async () => {
    const { audio } = await renderConversation();
    await act(async () => void fireEvent(getTalkButton('en'), 'accessibilityTap'));
    expect(audio.isRecording).toBe(true);
    await act(async () => void fireEvent(getTalkButton('en'), 'accessibilityTap'));
    expect(audio.isRecording).toBe(false);
});

test.each([
    ['the app goes to the background', () => setAppState('background')],
    ['the phone goes offline', () => setOnline(false)],
])('releases a held microphone when %s', async (_, interruptRecording) => {
    const { startTalking, audio } = await renderConversation();
    await startTalking('en', 'Thank');
    await interruptRecording();
    expect(audio.isRecording).toBe(false);
});

test('explains a denied permission', async () => {
    const { sayText, audio } = await renderConversation();
    audio.isPermissionGranted = false;
    await sayText('nl', 'Dank je.');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
});

test('checks the connection when the button is pressed', async () => {
    const { startTalking } = await renderConversation();
    fakeNetwork.isConnected = false;
    await startTalking('en', 'Thank you.');
    expect(withinHalf('en').getByText('Voice input needs an internet connection.')).toBeTruthy();
});

test("a failed transcription shows a notice in the speaker's language and adds no turn", async () => {
    const { sayText, translation } = await renderConversation();
    translation.behaviors.transcribe = 'fail';
    await sayText('nl', 'Dank je.');
    expect(withinHalf('nl').getByText(/kon niet worden omgezet in tekst/)).toBeTruthy();
    expect(await conversationsCollection.loadRecords()).toEqual([]);
});

test('the notice for a recording without speech goes away by itself', async () => {
    const { sayText } = await renderConversation();
    await sayText('en', '');
    expect(screen.getByText(/Keep holding the button/)).toBeTruthy();
    await advanceTime(NOTICE_DURATION_MS);
    expect(screen.queryByText(/Keep holding the button/)).toBeNull();
});

test('a failed translation can be retried', async () => {
    const { sayText, pressButton, translation } = await renderConversation();
    translation.behaviors.translate = 'fail';
    await sayText('nl', 'Dank je.');
    expect(await withinHalf('nl').findByText('Vertalen is mislukt. Probeer het opnieuw.')).toBeTruthy();

    translation.behaviors.translate = 'succeed';
    await pressButton('Opnieuw');
    expect(withinHalf('en').getByText('Thank you.')).toBeTruthy();
});

test('a turn that cannot be stored stays on screen', async () => {
    const { sayText } = await renderConversation();
    fakeStorage.failsWrites = true;
    await sayText('en', 'Thank you.');
    expect(screen.getByText(/Couldn’t save to this phone/)).toBeTruthy();
    expect(withinHalf('nl').getByText('Dank je.')).toBeTruthy();
});
