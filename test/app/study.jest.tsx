import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { impactAsync } from 'expo-haptics';
import { favoritesCollection, importFavorites } from '~/db/repositories/favorites.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { buildCard, buildFavorite, buildNumberedFavorites } from '~/test/support/record-factories';
import { renderApp } from '~/test/support/render-app';
import { reloadCollections } from '~/test/support/storage';

jest.mock('expo-haptics', () => ({ ...jest.requireActual<object>('expo-haptics'), impactAsync: jest.fn(async () => undefined) }));

const HOUSE = buildFavorite({ article: 'het', example: { src: 'This is my house.', tgt: 'Dit is mijn huis.' } });

async function renderStudy(favorites) {
    await importFavorites(favorites);
    return renderApp({ url: '/study' });
}

describe('a card', () => {
    test('shows the article and an example only after a flip', async () => {
        const { user } = await renderStudy([HOUSE]);
        expect(screen.queryByText('het huis')).toBeNull();

        await user.press(screen.getByText('house'));
        expect(screen.getByText('het huis')).toBeOnTheScreen();
        expect(screen.getByText('Dit is mijn huis.')).toBeOnTheScreen();
    });

    test('has the chosen language on the front', async () => {
        const { user } = await renderStudy([HOUSE]);
        await user.press(screen.getByRole('radio', { name: 'Dutch first' }));
        expect(screen.getByText('huis')).toBeOnTheScreen();
        expect(screen.queryByText('house')).toBeNull();
    });

    test.each(['Again, now', 'Good, 3 days', 'Easy, 7 days'])('in box 2 has the button "%s"', async name => {
        await renderStudy([buildFavorite({ card: buildCard({ box: 2 }) })]);
        expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    });
});

describe('an answer', () => {
    test('is stored before the session ends', async () => {
        const { user, unmount } = await renderStudy(buildNumberedFavorites(2));
        await user.press(screen.getByText('Easy'));
        unmount();
        await reloadCollections();
        expect((await favoritesCollection.loadRecords()).map(({ card }) => card.box).sort()).toEqual([1, 3]);
    });

    test('gives haptic feedback', async () => {
        const { user } = await renderStudy([HOUSE]);
        jest.mocked(impactAsync).mockClear();
        await user.press(screen.getByText('Good'));
        expect(impactAsync).toHaveBeenCalledTimes(1);
    });

    test('shows the front of the next card', async () => {
        const { user } = await renderStudy(buildNumberedFavorites(2));
        await user.press(screen.getByText('Tap to flip'));
        await user.press(screen.getByText('Good'));
        expect(screen.getByText('2 of 2')).toBeOnTheScreen();
        expect(screen.getByText('Tap to flip')).toBeOnTheScreen();
    });

    test('that cannot be stored keeps the card', async () => {
        const { user } = await renderStudy(buildNumberedFavorites(2));
        fakeStorage.failsWrites = true;
        await user.press(screen.getByText('Good'));
        expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
        expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    });
});

describe('a session', () => {
    test('takes at most 20 cards', async () => {
        await renderStudy(buildNumberedFavorites(25));
        expect(screen.getByText('1 of 20')).toBeOnTheScreen();
    });

    test('ends with the count of each answer', async () => {
        const { user } = await renderStudy(buildNumberedFavorites(3));
        for (const grade of ['Good', 'Again', 'Good']) {
            await user.press(screen.getByText(grade));
        }
        expect(screen.getByLabelText('Again: 1')).toBeOnTheScreen();
        expect(screen.getByLabelText('Good: 2')).toBeOnTheScreen();
        expect(screen.getByLabelText('Easy: 0')).toBeOnTheScreen();
    });

    test('can continue with the cards that were answered with Again', async () => {
        const { user } = await renderStudy(buildNumberedFavorites(2));
        await user.press(screen.getByText('Again'));
        await user.press(screen.getByText('Good'));
        await user.press(screen.getByRole('button', { name: 'Continue (1 due)' }));
        expect(screen.getByText('1 of 1')).toBeOnTheScreen();
    });

    test('without due cards offers "Study anyway"', async () => {
        const { user } = await renderStudy([buildFavorite({ card: buildCard({ dueAt: addDays(new Date(), 1).toISOString() }) })]);
        expect(screen.getByText('Nothing due')).toBeOnTheScreen();

        await user.press(screen.getByRole('button', { name: 'Study anyway' }));
        expect(screen.getByText('house')).toBeOnTheScreen();
    });
});
