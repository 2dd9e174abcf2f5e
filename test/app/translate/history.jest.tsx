import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { clearHistory, historyCollection } from '~/db/repositories/history.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { buildTranslation } from '~/test/support/record-factories';
import { enterText, getSourceInput, queryResult, readHistoryTexts, renderTranslateScreen } from '~/test/support/translate-screen';

test('a text typed with pauses is stored as one item', async () => {
    await renderTranslateScreen();

    for (const text of ['Wh', 'Where is', 'Where is the station?']) {
        await enterText(text);
    }

    expect(await historyCollection.loadRecords()).toMatchObject([
        {
            sourceText: 'Where is the station?',
            resultText: 'Waar is het station?',
            sourceLang: 'en',
            targetLang: 'nl',
            mode: 'text',
            engine: 'online',
        },
    ]);
});

test('an item saved with the button is not changed by further typing', async () => {
    const { pressControl } = await renderTranslateScreen();
    await enterText('Thank you.');
    await pressControl('Saved to history');

    await enterText('Thank you. Goodbye.');

    expect(await readHistoryTexts()).toEqual(['Thank you. Goodbye.', 'Thank you.']);
});

test('the button saves a result that the history no longer has', async () => {
    const { pressControl } = await renderTranslateScreen();
    await enterText('Thank you.');
    await act(clearHistory);

    await pressControl('Save to history');

    expect(await readHistoryTexts()).toEqual(['Thank you.']);
});

test('a failed save is not reported as saved', async () => {
    const { pressControl } = await renderTranslateScreen();
    fakeStorage.failsWrites = true;
    await enterText('Thank you.');

    await pressControl('Save to history');

    expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
});

describe('a reopened item', () => {
    async function reopenItem() {
        const item = buildTranslation({ sourceLang: 'nl', targetLang: 'en', sourceText: 'Alleen pinnen', resultText: 'Cards only' });
        await historyCollection.putRecord({ ...item, id: 'item-1', createdAt: new Date(0).toISOString() });
        return renderTranslateScreen({ url: '/?translationId=item-1' });
    }

    test('shows its text, direction and stored result without a request', async () => {
        await reopenItem();

        expect(getSourceInput()).toHaveDisplayValue('Alleen pinnen');
        expect(screen.getByRole('button', { name: 'From Dutch' })).toBeOnTheScreen();
        expect(queryResult()).toHaveTextContent('Cards only');
    });

    test('is not changed by an edit', async () => {
        await reopenItem();

        await enterText('Alleen pinnen vandaag');

        expect(await readHistoryTexts()).toEqual(['Alleen pinnen vandaag', 'Alleen pinnen']);
    });

    test('adds no fragment while it is erased', async () => {
        await reopenItem();

        await enterText('Alleen pin');

        expect(await readHistoryTexts()).toEqual(['Alleen pinnen']);
    });

    test('can be reopened a second time', async () => {
        await reopenItem();
        await enterText('huis');

        await act(async () => router.setParams({ translationId: 'item-1' }));

        expect(queryResult()).toHaveTextContent('Cards only');
    });
});
