import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Modal } from 'react-native';
import { favoritesCollection, importFavorites } from '~/db/repositories/favorites.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { buildCard, buildFavorite } from '~/test/support/record-factories';
import { renderApp } from '~/test/support/render-app';
import { resetStorage } from '~/test/support/storage';

const HOUSE = buildFavorite({ article: 'het', createdAt: '2020-01-02T12:00:00.000Z' });
const CAFE = buildFavorite({
    word: 'café',
    lang: 'nl',
    translation: 'pub',
    note: '=not a coffee bar',
    card: buildCard({ box: 3, reviews: 2, dueAt: addDays(new Date(), 3).toISOString() }),
});

async function renderFavorites() {
    await importFavorites([HOUSE, CAFE]);
    return renderApp({ url: '/favorites' });
}

async function editHouseNote(note) {
    const app = await renderFavorites();
    await app.user.press(screen.getByText('house'));
    await app.user.paste(screen.getByLabelText('Note'), note);
    return app;
}

describe('the list', () => {
    test('shows the box of each card and the number due', async () => {
        await renderFavorites();
        expect(screen.getByText('Box 1 · Due now')).toBeOnTheScreen();
        expect(screen.getByText('Box 3 · Due in 3 days')).toBeOnTheScreen();
        expect(screen.getByText('1 due')).toBeOnTheScreen();
    });

    test('disables Study without favorites', async () => {
        await renderApp({ url: '/favorites' });
        expect(screen.getByRole('button', { name: 'Study' })).toBeDisabled();
    });

    test.each(['CAFE', 'pub', 'coffee'])('is filtered by the query %s', async query => {
        const { user } = await renderFavorites();
        await user.type(screen.getByLabelText('Search'), query);
        expect(screen.getByText('café')).toBeOnTheScreen();
        expect(screen.queryByText('house')).toBeNull();
    });
});

describe('the edit sheet', () => {
    test('saves a note, which the list then shows', async () => {
        const { user } = await editHouseNote('Rhymes with muis');
        await user.press(screen.getByRole('button', { name: 'Save' }));
        expect(screen.getByText('Rhymes with muis')).toBeOnTheScreen();
    });

    test('keeps the typed note when the write fails', async () => {
        const { user } = await editHouseNote('Rhymes with muis');
        fakeStorage.failsWrites = true;
        await user.press(screen.getByRole('button', { name: 'Save' }));
        expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rhymes with muis');
    });

    test('asks before it discards a typed note', async () => {
        const { user } = await editHouseNote('Rhymes with muis');
        await user.press(screen.getByRole('button', { name: 'Close' }));
        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('asks in its own modal, since iOS cannot dismiss nested ones together', async () => {
        const { user } = await editHouseNote('Rhymes with muis');
        await user.press(screen.getByRole('button', { name: 'Close' }));
        expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    });

    test("keeps the typed note when Android's back button closes the question", async () => {
        const { user } = await editHouseNote('Rhymes with muis');
        await user.press(screen.getByRole('button', { name: 'Close' }));
        fireEvent(screen.getByText('Discard your changes?'), 'requestClose');
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rhymes with muis');
    });

    test('closes when the note is discarded', async () => {
        const { user } = await editHouseNote('Rhymes with muis');
        await user.press(screen.getByRole('button', { name: 'Close' }));
        await user.press(screen.getByRole('button', { name: 'Discard' }));
        expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    });

    test('refuses a note past the limit', async () => {
        await editHouseNote('a'.repeat(1001));
        expect(screen.getByText('A note can have 1,000 characters. This one has 1,001.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });

    test('deletes a favorite, and Undo restores it', async () => {
        const { user } = await renderFavorites();
        await user.press(screen.getByText('café'));
        await user.press(screen.getByRole('button', { name: 'Delete' }));
        expect(screen.queryByText('café')).toBeNull();

        await user.press(screen.getByRole('button', { name: 'Undo' }));
        expect(await favoritesCollection.loadRecords()).toMatchObject([HOUSE, CAFE]);
    });
});

describe('the file', () => {
    test('restores notes and cards on a new phone', async () => {
        const oldPhone = await renderFavorites();
        await oldPhone.user.press(screen.getByRole('button', { name: 'Export favorites' }));
        oldPhone.unmount();
        await resetStorage();

        const newPhone = await renderApp({ url: '/favorites' });
        newPhone.services.sharing.pickedText = oldPhone.services.sharing.sharedTextFiles[0].content;
        await newPhone.user.press(screen.getByRole('button', { name: 'Import favorites' }));

        expect(screen.getByText('Imported 2 words.')).toBeOnTheScreen();
        expect(await favoritesCollection.loadRecords()).toMatchObject([HOUSE, CAFE]);
    });

    test('is refused whole, with the row and the cause, when a row is invalid', async () => {
        const { user, services } = await renderApp({ url: '/favorites' });
        services.sharing.pickedText = 'Word,Translation,Language,Box\nhouse,huis,en,2\nbike,fiets,en,9';
        await user.press(screen.getByRole('button', { name: 'Import favorites' }));

        expect(screen.getByText('In row 3, Box is “9”. Use a number from 1 to 5.')).toBeOnTheScreen();
        expect(await favoritesCollection.loadRecords()).toEqual([]);
    });
});
