import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';
import { loadSettings, updateSettings } from '~/db/repositories/settings.repository';
import { enterText, getSourceInput, queryResult, readHistoryTexts, renderTranslateScreen } from '~/test/support/translate-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LONG_TEXT = `${'This sentence makes the text long. '.repeat(6)}Where is the station?`;
const FIRST_SEGMENT = { index: 0, count: 2, result: 'Eén.', sourceStart: 0, sourceEnd: 4 };

test('copies the result', async () => {
    const { pressControl } = await renderTranslateScreen();
    await enterText('Thank you.');

    await pressControl('Copy translation');

    expect(setStringAsync).toHaveBeenCalledWith('Dank je.');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('announces the result', async () => {
    await renderTranslateScreen();

    await enterText('No entry');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Verboden toegang');
});

test('a single word links to its dictionary entry', async () => {
    const { pressControl, getPathname, getSearchParams } = await renderTranslateScreen();
    await enterText('house');

    await pressControl(/woning/, 'link');

    expect([getPathname(), getSearchParams()]).toEqual(['/dictionary', { word: 'house', lang: 'en' }]);
});

describe('streaming', () => {
    test('shows each sentence as it arrives', async () => {
        const requests = (await renderTranslateScreen()).holdRequests();
        await enterText('One. Two.');

        await act(async () => requests[0].onSegment(FIRST_SEGMENT));

        expect(queryResult()).toHaveTextContent('Eén.');
        expect(screen.getByText('Translating · 1 of 2')).toBeOnTheScreen();
    });

    test('a partial result cannot be copied or saved', async () => {
        const requests = (await renderTranslateScreen()).holdRequests();
        await enterText('One. Two.');

        await act(async () => requests[0].onSegment(FIRST_SEGMENT));

        expect(screen.getByRole('button', { name: 'Copy translation' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Save to history' })).toBeDisabled();
    });

    test('the previous result stays, dimmed, until it is replaced', async () => {
        const { holdRequests } = await renderTranslateScreen();
        await enterText('Thank you.');
        holdRequests();

        await enterText('One. Two.');

        expect(queryResult()).toHaveTextContent('Dank je.');
        expect(queryResult()!.props.className).toContain('text-muted');
    });

    test('a replaced request is cancelled', async () => {
        const requests = (await renderTranslateScreen()).holdRequests();
        await enterText('One.');

        await enterText('One. Two.');

        expect(requests.map(request => request.signal.aborted)).toEqual([true, false]);
    });

    test('a late response does not replace a newer one', async () => {
        const { holdRequests, translateSpy } = await renderTranslateScreen();
        const requests = holdRequests();
        await enterText('One. Two.');
        translateSpy.mockRestore();
        await enterText('Thank you.');

        await act(async () => {
            requests[0].onSegment(FIRST_SEGMENT);
            requests[0].resolve({ result: 'Eén. Twee.', engine: 'neural' });
        });

        expect(queryResult()).toHaveTextContent('Dank je.');
        expect(await readHistoryTexts()).toEqual(['Thank you.']);
    });
});

describe('a long text', () => {
    test('collapses the source box when it is submitted', async () => {
        const { pressControl } = await renderTranslateScreen();
        await enterText(LONG_TEXT);

        await pressControl('Translate');

        expect(screen.queryByLabelText('Text to translate')).toBeNull();
    });

    test('can be edited again after a tap on the collapsed box', async () => {
        const { pressControl } = await renderTranslateScreen();
        await enterText(LONG_TEXT);
        await pressControl('Translate');

        await pressControl(/^This sentence makes/);

        expect(getSourceInput()).toHaveDisplayValue(LONG_TEXT);
    });

    test('does not collapse while it is being typed', async () => {
        const { pressControl } = await renderTranslateScreen();
        await enterText('This sentence');
        await pressControl('Translate');

        await enterText(LONG_TEXT);

        expect(getSourceInput()).toHaveDisplayValue(LONG_TEXT);
    });

    test('shows the source of a tapped sentence', async () => {
        const { user } = await renderTranslateScreen();
        await enterText(LONG_TEXT);

        await user.press(screen.getByText('Waar is het station?'));

        expect(screen.getByTestId('source-sentence')).toHaveTextContent('Where is the station?');
    });
});

describe('je or u', () => {
    test('a choice translates again and is stored', async () => {
        const { pressControl, translateSpy } = await renderTranslateScreen();
        await enterText('Thank you.');

        await pressControl('u, formal', 'radio');

        expect(translateSpy.mock.calls.map(([request]) => request.formality)).toEqual([undefined, 'formal']);
        expect(await loadSettings()).toMatchObject({ formality: 'formal' });
    });

    test('the stored choice applies after a restart', async () => {
        await updateSettings({ formality: 'informal' });
        const { translateSpy } = await renderTranslateScreen();

        await enterText('Thank you.');

        expect(translateSpy.mock.calls[0][0].formality).toBe('informal');
        expect(screen.getByRole('radio', { name: 'je, informal' })).toBeChecked();
    });

    test('is not offered for a translation into English', async () => {
        await updateSettings({ defaultDirection: 'nl-en' });
        await renderTranslateScreen();

        await enterText('Dank je.');

        expect(screen.queryByRole('radio')).toBeNull();
    });
});

describe('auto-speak', () => {
    test('is silent at a pause in typing', async () => {
        await updateSettings({ autoSpeak: true });
        const { services } = await renderTranslateScreen();

        await enterText('Thank you.');

        expect(services.audio.playedWavs).toHaveLength(0);
    });

    test.each([
        [true, 1],
        [false, 0],
    ])('set to %s, plays %i sounds after Translate is pressed', async (autoSpeak, soundCount) => {
        await updateSettings({ autoSpeak });
        const { services, pressControl } = await renderTranslateScreen();
        await enterText('Thank you.');

        await pressControl('Translate');

        expect(services.audio.playedWavs).toHaveLength(soundCount);
    });
});
