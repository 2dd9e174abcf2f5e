import { expect, jest, test } from '@jest/globals';
import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { historyCollection } from '~/db/repositories/history.repository';
import { fakeNetwork } from '~/test/fakes/fake-netinfo';
import { setAppState } from '~/test/support/app-state';
import { advanceTime, renderApp } from '~/test/support/render-app';

async function setup() {
    const { services, user } = await renderApp();
    const pressButton = (name: string | RegExp) => user.press(screen.getByRole('button', { name }));
    const openSheet = () => pressButton('Voice input');

    async function speakForSeconds(seconds: number) {
        for (let second = 0; second < seconds; second++) {
            await act(async () => services.audio.emitAudio(1));
        }
    }

    return { ...services, pressButton, openSheet, speakForSeconds };
}

const querySheet = () => screen.queryByRole('heading', { name: 'Voice input' });

test('shows the transcript while the user speaks', async () => {
    const { openSheet, speakForSeconds } = await setup();
    await openSheet();
    expect(screen.getByText('Say something in English…')).toBeTruthy();
    await speakForSeconds(1);
    expect(screen.getByText('good morning')).toBeTruthy();
});

test('Stop puts the transcript in the source box and translates it', async () => {
    const { openSheet, speakForSeconds, pressButton } = await setup();
    await openSheet();
    await speakForSeconds(1);
    await pressButton('Stop');

    expect(querySheet()).toBeNull();
    expect(screen.getByDisplayValue('good morning')).toBeTruthy();
    expect(await historyCollection.loadRecords()).toMatchObject([{ resultText: 'goedemorgen', mode: 'voice' }]);
});

test('closing the sheet releases the microphone', async () => {
    const { openSheet, pressButton, audio } = await setup();
    await openSheet();
    expect(audio.isRecording).toBe(true);
    await pressButton('Close');
    expect(audio.isRecording).toBe(false);
});

test('closing the sheet discards the transcript', async () => {
    const { openSheet, speakForSeconds, pressButton } = await setup();
    await openSheet();
    await speakForSeconds(1);
    await pressButton('Close');
    expect(screen.queryByDisplayValue('good morning')).toBeNull();
});

test('going to the background releases the microphone and keeps the words', async () => {
    const { openSheet, speakForSeconds, audio } = await setup();
    await openSheet();
    await speakForSeconds(1);
    await setAppState('background');
    expect(audio.isRecording).toBe(false);
    expect(screen.getByDisplayValue('good morning')).toBeTruthy();
});

test('shows the limit shortly before it ends the recording', async () => {
    const { openSheet, audio } = await setup();
    await openSheet();
    await act(async () => audio.emitAudio(110.5));
    expect(screen.getByText('1:50 / 2:00')).toBeTruthy();
});

test('explains a denied permission and links to the settings', async () => {
    const { openSheet, audio } = await setup();
    audio.isPermissionGranted = false;
    await openSheet();
    expect(screen.getByText('Allow microphone access')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
});

test('Try again records once the permission is granted', async () => {
    const { openSheet, pressButton, audio } = await setup();
    audio.isPermissionGranted = false;
    await openSheet();
    audio.isPermissionGranted = true;
    await pressButton('Try again');
    expect(audio.isRecording).toBe(true);
});

test('checks the connection when the action fires', async () => {
    const { openSheet, audio } = await setup();
    fakeNetwork.isConnected = false;
    await openSheet();
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Voice input needs an internet connection.')).toBeTruthy();
    expect(audio.isRecording).toBe(false);
});

test('says so when the recording has no speech', async () => {
    const { openSheet, speakForSeconds, pressButton, translation } = await setup();
    translation.transcript = '';
    await openSheet();
    await speakForSeconds(1);
    await pressButton('Stop');
    expect(screen.getByText('Didn’t catch that')).toBeTruthy();
});

test('a transcription that times out shows a notice and changes nothing else', async () => {
    const { openSheet, speakForSeconds, pressButton, translation } = await setup();
    translation.behaviors.transcribe = 'hang';
    await openSheet();
    await speakForSeconds(1);
    await pressButton('Stop');
    await advanceTime(15_000);

    expect(screen.getByText('Couldn’t turn your speech into text. Try again.')).toBeTruthy();
    expect(await historyCollection.loadRecords()).toEqual([]);
});

test('offers the words that were transcribed before a failure', async () => {
    const { openSheet, speakForSeconds, pressButton, translation } = await setup();
    await openSheet();
    await speakForSeconds(1);
    translation.behaviors.transcribe = 'fail';
    await pressButton('Stop');
    await pressButton('Use the text so far');
    expect(screen.getByDisplayValue('good morning')).toBeTruthy();
});

test('transcribes in the source language', async () => {
    const { openSheet, speakForSeconds, pressButton, translation } = await setup();
    const transcribe = jest.spyOn(translation, 'transcribe');
    await pressButton(/^Swap/);
    await openSheet();
    await speakForSeconds(1);
    expect(transcribe.mock.calls[0][1]).toBe('nl');
});
