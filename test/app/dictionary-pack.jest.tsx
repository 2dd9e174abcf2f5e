import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { cacheEntry } from '~/db/repositories/dictionary-cache.repository';
import { createFakeServices, renderApp } from '~/test/support/render-app';

const BICYCLE_URL = '/dictionary?word=bicycle&lang=en';

function buildBicycleEntry(translation) {
    return { headword: 'bicycle', lang: 'en' as const, senses: [{ id: '1', translation, partOfSpeech: null, examples: [] }] };
}

const mockPack = {
    lookupWord: async word => (word === 'bicycle' ? buildBicycleEntry('fiets') : undefined),
    suggestWords: async () => [],
};
jest.mock('~/hooks/use-offline-pack', () => ({
    getOfflinePack: () => mockPack,
    useOfflinePack: () => mockPack,
    useIsPackInstalled: () => true,
}));

test.each(['fail', 'hang'] as const)('a request that would %s uses the pack', async behavior => {
    const services = createFakeServices();
    services.translation.behaviors.lookup = behavior;
    await renderApp({ url: BICYCLE_URL, services });
    expect(screen.getByText('fiets')).toBeOnTheScreen();
});

test('the cache comes before the pack', async () => {
    await cacheEntry('bicycle', buildBicycleEntry('rijwiel'));
    await renderApp({ url: BICYCLE_URL, isOnline: false });
    expect(screen.getByText('rijwiel')).toBeOnTheScreen();
});

test('a word that the pack lacks does not ask for the pack', async () => {
    await renderApp({ url: '/dictionary?word=zzyzx&lang=en', isOnline: false });
    expect(screen.getByText('No entry for “zzyzx”')).toBeOnTheScreen();
});
