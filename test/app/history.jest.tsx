import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { historyCollection, loadRetainedTranslationIds } from '~/db/repositories/history.repository';
import { ACTION_DURATION_MS } from '~/modules/toast';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { buildTranslation } from '~/test/support/record-factories';
import { advanceTime, renderApp } from '~/test/support/render-app';
import { reloadCollections } from '~/test/support/storage';

function storeHistory() {
    const now = new Date();
    const dutch = { sourceLang: 'nl', targetLang: 'en' } as const;
    return historyCollection.putRecords([
        { id: 'station', createdAt: now.toISOString(), ...buildTranslation() },
        {
            id: 'coffee',
            createdAt: subDays(now, 1).toISOString(),
            ...buildTranslation({ ...dutch, sourceText: 'Eén koffie', resultText: 'One coffee', mode: 'voice' }),
        },
        {
            id: 'umbrella',
            createdAt: new Date(2020, 2, 5).toISOString(),
            ...buildTranslation({ sourceText: 'red umbrella', resultText: 'rood paraplu', engine: 'offline', isApproximate: true }),
        },
    ]);
}

async function renderHistory() {
    await storeHistory();
    return renderApp({ url: '/history' });
}

async function deleteWithScreenReader(name) {
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await advanceTime(0);
}

describe('the list', () => {
    test('is grouped by day, newest first', async () => {
        await renderHistory();
        expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
            'History',
            'Today',
            'Yesterday',
            '5 March 2020',
        ]);
    });

    test('shows the mode and direction on a row', async () => {
        await renderHistory();
        expect(screen.getByText(/^Voice · NL → EN/)).toBeOnTheScreen();
    });

    test('marks an approximate result', async () => {
        await renderHistory();
        expect(screen.getByRole('button', { name: /red umbrella.*Approximate/ })).toBeOnTheScreen();
    });

    test.each(['EEN', 'cöffee'])('is filtered by the query %s', async query => {
        const { user } = await renderHistory();
        await user.type(screen.getByLabelText('Search'), query);
        expect(screen.getByText('Eén koffie')).toBeOnTheScreen();
        expect(screen.queryByText('Where is the station?')).toBeNull();
    });

    test('a tap reopens the item on the Translate screen', async () => {
        const { user } = await renderHistory();
        await user.press(screen.getByText('Eén koffie'));
        expect(await screen.findByDisplayValue('Eén koffie')).toBeOnTheScreen();
    });
});

describe('deleting', () => {
    test("a screen reader's action deletes an item, and Undo restores it", async () => {
        const { user } = await renderHistory();
        await deleteWithScreenReader(/Eén koffie/);
        expect(screen.queryByText('Eén koffie')).toBeNull();

        await user.press(screen.getByRole('button', { name: 'Undo' }));
        expect(screen.getByText('Eén koffie')).toBeOnTheScreen();
    });

    test('an item is gone for good when its toast expires', async () => {
        await renderHistory();
        await deleteWithScreenReader(/Eén koffie/);
        await advanceTime(ACTION_DURATION_MS);
        expect(await loadRetainedTranslationIds()).toEqual(new Set(['station', 'umbrella']));
    });

    test('cancelling "Clear all" keeps the history', async () => {
        const { user } = await renderHistory();
        await user.press(screen.getByRole('button', { name: 'Clear all' }));
        await user.press(screen.getByRole('button', { name: 'Cancel' }));
        expect(await historyCollection.loadRecords()).toHaveLength(3);
    });
});

describe('a damaged storage', () => {
    test('an unreadable item is counted above the others', async () => {
        fakeStorage.values.set('history/corrupt', '{"vers');
        await reloadCollections();
        await renderHistory();
        expect(screen.getByText(/1 saved item can’t be shown/)).toBeOnTheScreen();
        expect(screen.getByText('Eén koffie')).toBeOnTheScreen();
    });

    test('a failed read can be retried', async () => {
        await storeHistory();
        fakeStorage.failsReads = true;
        await historyCollection.reloadRecords().catch(() => undefined);
        const { user } = await renderApp({ url: '/history' });

        fakeStorage.failsReads = false;
        await user.press(screen.getByRole('button', { name: 'Retry' }));
        expect(screen.getByText('Eén koffie')).toBeOnTheScreen();
    });
});
