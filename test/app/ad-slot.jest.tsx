import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import type { AdBannerProps } from '~/modules/ad-banner';
import { renderApp } from '~/test/support/render-app';

async function renderWithBanner() {
    const AdBanner = jest.fn((_props: AdBannerProps) => null);
    await renderApp({ services: { AdBanner } });
    return AdBanner.mock.calls[0][0];
}

function isSlotCollapsed() {
    return screen.getByTestId('ad-slot').props.className.includes('h-0');
}

test('the slot opens only when an ad has loaded', async () => {
    const { onLoad } = await renderWithBanner();
    expect(isSlotCollapsed()).toBe(true);

    act(onLoad);

    expect(isSlotCollapsed()).toBe(false);
});

test('the slot collapses when an ad fails to load', async () => {
    const { onLoad, onError } = await renderWithBanner();
    act(onLoad);

    act(onError);

    expect(isSlotCollapsed()).toBe(true);
});
