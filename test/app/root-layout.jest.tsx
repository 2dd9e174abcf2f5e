import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';
import { ScreenStackItem } from 'react-native-screens';
import { Text } from '~/components/ui/text';
import { updateSettings } from '~/db/repositories/settings.repository';
import { ignoreWriteError } from '~/db/storage-error';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { renderApp } from '~/test/support/render-app';
import { useActiveColorScheme } from '~/theme/use-colors';

function CancelLabel() {
    return <Text>{useTranslation().t('cancel')}</Text>;
}

function ColorSchemeName() {
    return <Text>{useActiveColorScheme()}</Text>;
}

test('starts in the stored interface language', async () => {
    await updateSettings({ interfaceLanguage: 'nl' });
    await renderApp({ element: <CancelLabel /> });

    expect(screen.getByText('Annuleren')).toBeOnTheScreen();
});

test('applies a change of the interface language at once', async () => {
    await renderApp({ element: <CancelLabel /> });
    expect(screen.getByText('Cancel')).toBeOnTheScreen();

    await act(() => updateSettings({ interfaceLanguage: 'nl' }));

    expect(screen.getByText('Annuleren')).toBeOnTheScreen();
});

test('the chosen appearance overrides the system', async () => {
    await renderApp({ element: <ColorSchemeName /> });
    expect(screen.getByText('light')).toBeOnTheScreen();

    await act(() => updateSettings({ appearance: 'dark' }));

    expect(screen.getByText('dark')).toBeOnTheScreen();
});

test('shows a notice when a write fails', async () => {
    await renderApp({ element: <CancelLabel /> });
    fakeStorage.failsWrites = true;

    await act(() => updateSettings({ autoSpeak: true }).catch(ignoreWriteError));

    expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
});

test('recovers from a rendering error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let shouldThrow = true;
    function FailingScreen() {
        if (shouldThrow) {
            throw new Error('Rendering failed');
        }
        return <Text>Recovered</Text>;
    }
    const { user } = await renderApp({ element: <FailingScreen /> });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    shouldThrow = false;
    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Recovered')).toBeOnTheScreen();
    consoleError.mockRestore();
});

test('only a swipe from the edge goes back', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.fullScreenSwipeEnabled).toBe(false);
});

test('an unknown route leads back to Translate', async () => {
    const { user, getPathname } = await renderApp({ url: '/unknown' });

    await user.press(screen.getByRole('button', { name: 'Go to Translate' }));

    expect(getPathname()).toBe('/');
});
