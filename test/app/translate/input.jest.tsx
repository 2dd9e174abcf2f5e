import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { historyCollection } from '~/db/repositories/history.repository';
import { updateSettings } from '~/db/repositories/settings.repository';
import { advanceTime } from '~/test/support/render-app';
import { enterText, getSourceInput, queryResult, renderTranslateScreen } from '~/test/support/translate-screen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

test('translates 600 ms after the last keystroke', async () => {
    const { translateSpy } = await renderTranslateScreen();
    fireEvent.changeText(getSourceInput(), 'hou');
    await advanceTime(599);
    fireEvent.changeText(getSourceInput(), 'house');
    await advanceTime(599);
    expect(translateSpy).not.toHaveBeenCalled();

    await advanceTime(1);

    expect(queryResult()).toHaveTextContent('huis');
});

test('the Translate button translates at once', async () => {
    const { pressControl } = await renderTranslateScreen();
    fireEvent.changeText(getSourceInput(), 'house');

    await pressControl('Translate');

    expect(queryResult()).toHaveTextContent('huis');
});

test('whitespace is not translated', async () => {
    const { translateSpy, pressControl } = await renderTranslateScreen();

    await enterText(' \n\t\u00a0\u200b');
    await pressControl('Translate');

    expect(translateSpy).not.toHaveBeenCalled();
});

test('clearing the text removes the result', async () => {
    const { pressControl } = await renderTranslateScreen();
    await enterText('house');

    await pressControl('Clear text');

    expect(getSourceInput()).toHaveDisplayValue('');
    expect(queryResult()).toBeNull();
});

test('the Paste button translates the clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('Thank you.');
    const { pressControl } = await renderTranslateScreen();

    await pressControl('Paste');

    expect(queryResult()).toHaveTextContent('Dank je.');
});

test('a transcript goes into the source box and is stored as a voice translation', async () => {
    const { services, pressControl } = await renderTranslateScreen();
    await pressControl('Voice input');
    await act(async () => services.audio.emitAudio(1));

    await pressControl('Stop');
    await advanceTime(1000);

    expect(getSourceInput()).toHaveDisplayValue('good morning');
    expect(await historyCollection.loadRecords()).toMatchObject([{ mode: 'voice', resultText: 'goedemorgen' }]);
});

describe('the limit', () => {
    test('5,000 characters are translated', async () => {
        const { translateSpy } = await renderTranslateScreen();

        await enterText('word '.repeat(1000));

        expect(translateSpy).toHaveBeenCalledTimes(1);
    });

    test('a longer text stays in the box and is not translated', async () => {
        const { translateSpy } = await renderTranslateScreen();

        await enterText('a'.repeat(5001));

        expect(getSourceInput()).toHaveDisplayValue('a'.repeat(5001));
        expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
        expect(translateSpy).not.toHaveBeenCalled();
    });

    test('a longer text turns the counter red', async () => {
        await renderTranslateScreen();

        await enterText('a'.repeat(5001));

        expect(screen.getByText('5,001 / 5,000').props.className).toContain('text-destructive-text');
    });
});

describe('the direction', () => {
    test('starts as the default of Settings', async () => {
        await updateSettings({ defaultDirection: 'nl-en' });
        await renderTranslateScreen();

        await enterText('huis');

        expect(queryResult()).toHaveTextContent('house');
    });

    test('follows a change of the default while the box is empty', async () => {
        await renderTranslateScreen();

        await act(() => updateSettings({ defaultDirection: 'nl-en' }));

        expect(screen.getByRole('button', { name: 'From Dutch' })).toBeOnTheScreen();
    });

    test('swap moves the result into the source box', async () => {
        const { pressControl } = await renderTranslateScreen();
        await enterText('house');

        await pressControl('Swap languages');

        expect(getSourceInput()).toHaveDisplayValue('huis');
        expect(queryResult()).toHaveTextContent('house');
    });

    test('swap does not replace new text with the result of older text', async () => {
        const { pressControl } = await renderTranslateScreen();
        await enterText('house');
        fireEvent.changeText(getSourceInput(), 'goedemorgen');

        await pressControl('Swap languages');

        expect(queryResult()).toHaveTextContent('good morning');
    });

    test.each([
        ['en-nl', 'Waar is het station?', 'Translate from Dutch instead', 'Where is the station?'],
        ['nl-en', 'Where is the station?', 'Translate from English instead', 'Waar is het station?'],
    ] as const)('%s with "%s" offers "%s", which replaces the wrong history item', async (defaultDirection, text, offer, resultText) => {
        await updateSettings({ defaultDirection });
        const { pressControl } = await renderTranslateScreen();
        await enterText(text);

        await pressControl(offer);

        expect(await historyCollection.loadRecords()).toMatchObject([{ resultText }]);
    });
});
