import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SpeakButton } from '~/components/speech/speak-button';
import { updateSettings } from '~/db/repositories/settings.repository';
import { fakeNetwork } from '~/test/fakes/fake-netinfo';
import { setAppState } from '~/test/support/app-state';
import { renderApp, setOnline } from '~/test/support/render-app';

async function setup() {
    const element = (
        <>
            <SpeakButton text="huis" lang="nl" />
            <SpeakButton text="house" lang="en" />
        </>
    );
    const { services, user } = await renderApp({ element });
    services.audio.isPlaybackManual = true;
    return { ...services, pressButton: (name: string) => user.press(screen.getByRole('button', { name })) };
}

test('speaks the text in its language at the rate of Settings', async () => {
    const { pressButton, translation } = await setup();
    const speak = jest.spyOn(translation, 'speak');
    await act(() => updateSettings({ speechRate: 0.7 }));
    await pressButton('Read aloud: huis');
    expect(speak.mock.calls[0][0]).toEqual({ text: 'huis', lang: 'nl', rate: 0.7 });
});

test('a second press stops the speech', async () => {
    const { pressButton, audio } = await setup();
    await pressButton('Read aloud: huis');
    expect(audio.isPlaying).toBe(true);
    await pressButton('Stop reading aloud');
    expect(audio.isPlaying).toBe(false);
});

test('one sound plays at a time', async () => {
    const { pressButton } = await setup();
    await pressButton('Read aloud: huis');
    await pressButton('Read aloud: house');
    expect(screen.getAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual([
        'Read aloud: huis',
        'Stop reading aloud',
    ]);
});

test('stops when another screen opens', async () => {
    const { pressButton, audio } = await setup();
    await pressButton('Read aloud: huis');
    await act(async () => router.push('/conversations'));
    expect(audio.isPlaying).toBe(false);
});

test('stops when the app goes to the background', async () => {
    const { pressButton, audio } = await setup();
    await pressButton('Read aloud: huis');
    await setAppState('background');
    expect(audio.isPlaying).toBe(false);
});

test('is disabled offline', async () => {
    await setup();
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Read aloud: huis', disabled: true })).toBeTruthy();
});

test('checks the connection when it is pressed', async () => {
    const { pressButton, audio } = await setup();
    fakeNetwork.isConnected = false;
    await pressButton('Read aloud: huis');
    expect(screen.getByText('Reading aloud needs an internet connection.')).toBeTruthy();
    expect(audio.playedWavs).toEqual([]);
});

test('a failed synthesis shows a notice and resets the button', async () => {
    const { pressButton, translation } = await setup();
    translation.behaviors.speak = 'fail';
    await pressButton('Read aloud: huis');
    expect(screen.getByText('Couldn’t read this aloud. Try again.')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Read aloud: huis' })).toBeTruthy();
});
