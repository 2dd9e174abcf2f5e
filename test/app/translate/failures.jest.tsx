import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { HEALTH_CHECK_WAIT_MS } from '~/modules/api/online-translator';
import { ServiceError } from '~/modules/api/service-error';
import { PREPARING_RETRY_DELAY_MS } from '~/modules/translate-session/translate-session';
import { emitNetworkState, fakeNetwork } from '~/test/fakes/fake-netinfo';
import { advanceTime, setOnline } from '~/test/support/render-app';
import { enterText, queryResult, readHistoryTexts, renderTranslateScreen } from '~/test/support/translate-screen';

const FAILURE_MESSAGE = 'Translation failed. Try again.';

describe('a failing backend', () => {
    test('shows the error and stores nothing', async () => {
        const { services } = await renderTranslateScreen();
        services.translation.behaviors.translate = 'fail';

        await enterText('Thank you.');

        expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
        expect(await readHistoryTexts()).toEqual([]);
    });

    test('can be retried', async () => {
        const { services, pressControl } = await renderTranslateScreen();
        services.translation.behaviors.translate = 'fail';
        await enterText('Thank you.');
        services.translation.behaviors.translate = 'succeed';

        await pressControl('Retry');

        expect(queryResult()).toHaveTextContent('Dank je.');
    });

    test('that hangs gives the error after the timeout and one retry', async () => {
        const { services } = await renderTranslateScreen();
        services.translation.behaviors.translate = 'hang';
        await enterText('Thank you.');
        await advanceTime(29_000);
        expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();

        await advanceTime(1000);

        expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    });

    test('that has timed out is not waited for at the next keystroke', async () => {
        const { services } = await renderTranslateScreen();
        services.translation.behaviors = { translate: 'hang', checkHealth: 'hang' };
        await enterText('Thank you');
        await advanceTime(15_000);

        await enterText('Thank you.');
        await advanceTime(HEALTH_CHECK_WAIT_MS);

        expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    });

    test('that breaks a stream halfway leaves no result and no history item', async () => {
        const { translateSpy } = await renderTranslateScreen();
        translateSpy.mockImplementation(async (_, options) => {
            options?.onSegment?.({ index: 0, count: 2, result: 'Eén.', sourceStart: 0, sourceEnd: 4 });
            throw new ServiceError('network', 'The connection was reset');
        });

        await enterText('One. Two.');

        expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
        expect(queryResult()).toBeNull();
        expect(await readHistoryTexts()).toEqual([]);
    });
});

test('says that the server is preparing, and translates when it is ready', async () => {
    const { services } = await renderTranslateScreen();
    services.translation.behaviors.translate = new ServiceError('preparing', 'translation is preparing', 503);
    await enterText('Thank you.');
    await advanceTime(3 * PREPARING_RETRY_DELAY_MS);
    expect(screen.getByText(/The translator is starting up/)).toBeOnTheScreen();

    services.translation.behaviors.translate = 'succeed';
    await advanceTime(PREPARING_RETRY_DELAY_MS);

    expect(queryResult()).toHaveTextContent('Dank je.');
});

test('marks the result of a server without a model as approximate', async () => {
    const { services } = await renderTranslateScreen();
    services.translation.engine = 'lexicon';

    await enterText('Thank you.');

    expect(screen.getByText('Word by word – approximate')).toBeOnTheScreen();
});

describe('offline', () => {
    test('shows the badge', async () => {
        await renderTranslateScreen();
        expect(screen.queryByText('Offline')).toBeNull();

        await setOnline(false);

        expect(screen.getByText('Offline')).toBeOnTheScreen();
    });

    test('disables the mic button, with its message', async () => {
        await renderTranslateScreen({ isOnline: false });

        expect(screen.getByRole('button', { name: 'Voice input' })).toBeDisabled();
        expect(screen.getByText('Voice input needs an internet connection.')).toBeOnTheScreen();
    });

    test('without a pack, the message leads to Settings', async () => {
        const { pressControl, getPathname } = await renderTranslateScreen({ isOnline: false });
        await enterText('Thank you.');
        expect(screen.getByText('Download the offline pack in Settings to translate offline.')).toBeOnTheScreen();

        await pressControl('Go to Settings');

        expect(getPathname()).toBe('/settings');
    });

    test('the text is translated when the connection returns', async () => {
        await renderTranslateScreen({ isOnline: false });
        await enterText('Thank you.');

        await setOnline(true);

        expect(queryResult()).toHaveTextContent('Dank je.');
    });

    test('a connection that returned in the background is noticed in the foreground', async () => {
        const addListener = jest.mocked(AppState.addEventListener).mockClear();
        await renderTranslateScreen({ isOnline: false });
        fakeNetwork.isConnected = true;

        await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

        expect(screen.getByRole('button', { name: 'Voice input' })).toBeEnabled();
    });

    test('an unknown network state counts as online', async () => {
        await renderTranslateScreen();
        await act(async () => emitNetworkState(null));

        await enterText('Thank you.');

        expect(queryResult()).toHaveTextContent('Dank je.');
    });
});
