import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { importFavorites } from '~/db/repositories/favorites.repository';
import { buildFavorite } from '~/test/support/record-factories';
import { renderApp } from '~/test/support/render-app';

test.each([
    ['/', 1],
    ['/history', 1],
    ['/favorites', 1],
    ['/study', 0],
    ['/conversation', 0],
    ['/dictionary', 0],
    ['/settings', 0],
])('%s has %i ad slots', async (url, expectedCount) => {
    await importFavorites([buildFavorite()]);
    await renderApp({ url });
    expect(screen.queryAllByTestId('ad-slot')).toHaveLength(expectedCount);
});
