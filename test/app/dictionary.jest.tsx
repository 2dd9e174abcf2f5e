import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { WordAlternatives } from '~/components/dictionary/word-alternatives';
import { favoritesCollection, importFavorites } from '~/db/repositories/favorites.repository';
import { buildCard, buildFavorite } from '~/test/support/record-factories';
import { advanceTime, createFakeServices, renderApp, setOnline } from '~/test/support/render-app';

const HOUSE_URL = '/dictionary?word=house&lang=en';

function createServicesWithLookup(behavior) {
    const services = createFakeServices();
    services.translation.behaviors.lookup = behavior;
    return services;
}

async function cacheHouseEntry() {
    const { unmount } = await renderApp({ url: HOUSE_URL });
    unmount();
}

describe('an entry', () => {
    test.each([
        'house',
        /haʊs.* · English → Dutch/,
        'het huis',
        'de woning',
        'noun · plural huizen',
        'This is my house.',
        'Dit is mijn huis.',
    ])('shows %s', async text => {
        await renderApp({ url: HOUSE_URL });
        expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    });

    test('reads a sense aloud in its own language', async () => {
        const { user, services } = await renderApp({ url: HOUSE_URL });
        const speak = jest.spyOn(services.translation, 'speak');
        await user.press(screen.getByRole('button', { name: 'Read aloud: de woning' }));
        expect(speak.mock.calls[0][0]).toMatchObject({ text: 'de woning', lang: 'nl' });
    });

    test('shows another reading of the query without a link to itself', async () => {
        const services = createFakeServices();
        services.translation.entries = [
            { ...services.translation.entries[0], otherReadings: [{ word: 'house', translation: 'huisvesten' }] },
        ];
        await renderApp({ url: HOUSE_URL, services });
        expect(screen.getByText('huisvesten')).toBeOnTheScreen();
        expect(screen.queryByRole('link')).toBeNull();
    });

    test('links to the parts of a compound', async () => {
        const services = createFakeServices();
        const senses = [{ id: '1', translation: 'bicycle key', partOfSpeech: null, examples: [] }];
        services.translation.entries = [
            { headword: 'fietssleutel', lang: 'nl', senses, parts: [{ word: 'fiets', translation: 'bicycle' }] },
        ];
        const { user, getSearchParams } = await renderApp({ url: '/dictionary?word=fietssleutel&lang=nl', services });
        await user.press(screen.getByRole('link', { name: 'fiets, bicycle' }));
        expect(getSearchParams()).toEqual({ word: 'fiets', lang: 'nl' });
    });
});

describe('the star', () => {
    test('saves its sense with the article and an example', async () => {
        const { user } = await renderApp({ url: HOUSE_URL });
        await user.press(screen.getByRole('button', { name: 'Add to favorites: huis' }));
        expect(await favoritesCollection.loadRecords()).toMatchObject([
            { word: 'house', lang: 'en', translation: 'huis', article: 'het', example: { tgt: 'Dit is mijn huis.' }, card: { box: 1 } },
        ]);
    });

    test('is explained while the word is saved', async () => {
        const { user } = await renderApp({ url: HOUSE_URL });
        await user.press(screen.getByRole('button', { name: 'Add to favorites: woning' }));
        expect(screen.getByText('In Favorites as “de woning”')).toBeOnTheScreen();
        expect(screen.getByText('A word is saved once, so any star removes it.')).toBeOnTheScreen();
    });

    test('of another sense removes the word, and Undo restores its note and card', async () => {
        const favorite = buildFavorite({ note: 'Rhymes with muis', card: buildCard({ box: 4, reviews: 5 }) });
        await importFavorites([favorite]);
        const { user } = await renderApp({ url: HOUSE_URL });

        await user.press(screen.getAllByRole('button', { name: 'Remove from favorites: house' })[1]);
        expect(await favoritesCollection.loadRecords()).toEqual([]);

        await user.press(screen.getByRole('button', { name: 'Undo' }));
        expect(await favoritesCollection.loadRecords()).toMatchObject([favorite]);
    });
});

describe('search', () => {
    test('a suggestion opens its entry', async () => {
        const { user } = await renderApp({ url: '/dictionary' });
        await user.type(screen.getByLabelText('English word'), 'hou');
        await user.press(await screen.findByRole('link', { name: 'house, huis' }));
        expect(await screen.findByText('de woning')).toBeOnTheScreen();
    });

    test('also suggests words of the other language', async () => {
        const { user, getSearchParams } = await renderApp({ url: '/dictionary?lang=nl' });
        await user.type(screen.getByLabelText('Dutch word'), 'hou');
        await user.press(await screen.findByRole('link', { name: 'house, huis' }));
        expect(getSearchParams()).toEqual({ word: 'house', lang: 'en' });
    });

    test('an unknown word can be looked up in the other language', async () => {
        const { user } = await renderApp({ url: '/dictionary?lang=nl' });
        await user.type(screen.getByLabelText('Dutch word'), ' house ', { submitEditing: true });
        await user.press(await screen.findByRole('button', { name: 'Look it up as English' }));
        expect(await screen.findByText('de woning')).toBeOnTheScreen();
    });

    test('going back from a search returns to the entry below it', async () => {
        const { user } = await renderApp({ element: <WordAlternatives word="house" lang="en" /> });
        await user.press(screen.getByRole('link'));
        await user.press(screen.getByRole('button', { name: 'Search the dictionary' }));
        await user.press(screen.getByRole('button', { name: 'Back' }));
        expect(screen.getByText('noun · plural huizen')).toBeOnTheScreen();
    });

    test('names the limit for more than 40 characters', async () => {
        const { user } = await renderApp({ url: '/dictionary' });
        await user.paste(screen.getByLabelText('English word'), 'a'.repeat(41));
        expect(screen.getByText(/takes up to 40 characters/)).toBeOnTheScreen();
    });

    test('lists recent words until they are cleared', async () => {
        await cacheHouseEntry();
        const { user } = await renderApp({ url: '/dictionary' });
        expect(screen.getByRole('link', { name: 'house, huis' })).toBeOnTheScreen();
        await user.press(screen.getByRole('button', { name: 'Clear' }));
        expect(screen.getByText('Look up a word')).toBeOnTheScreen();
    });
});

describe('without the server', () => {
    test.each(['fail', 'hang'])('a request that would %s uses the cache', async behavior => {
        await cacheHouseEntry();
        await renderApp({ url: HOUSE_URL, services: createServicesWithLookup(behavior) });
        expect(screen.getByText('de woning')).toBeOnTheScreen();
    });

    test('a failed request for a new word can be retried', async () => {
        const { user, services } = await renderApp({ url: HOUSE_URL, services: createServicesWithLookup('fail') });
        services.translation.behaviors.lookup = 'succeed';
        await user.press(screen.getByRole('button', { name: 'Retry' }));
        expect(await screen.findByText('de woning')).toBeOnTheScreen();
    });

    test('an offline lookup points to the pack, and completes when the connection returns', async () => {
        await renderApp({ url: HOUSE_URL, isOnline: false });
        expect(screen.getByText(/Download the offline pack in Settings/)).toBeOnTheScreen();
        await setOnline(true);
        expect(await screen.findByText('de woning')).toBeOnTheScreen();
    });
});

describe('WordAlternatives', () => {
    const element = <WordAlternatives word="house" lang="en" />;

    test('lists the translations and links to the entry', async () => {
        const { user, getPathname } = await renderApp({ element });
        await user.press(screen.getByText('het huis, de woning'));
        expect(getPathname()).toBe('/dictionary');
    });

    test('is empty after a failed request', async () => {
        await renderApp({ element, services: createServicesWithLookup('fail') });
        await advanceTime(1000);
        expect(screen.queryByRole('link')).toBeNull();
    });
});
