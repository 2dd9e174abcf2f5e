import '~/test/support/expo-crypto-mock';

import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { PREPARING_POLL_INTERVAL_MS } from '~/components/offline-pack/hooks/use-pack-availability';
import { IDLE_TIMEOUT_MS } from '~/modules/api/send-request';
import { ServiceError } from '~/modules/api/service-error';
import { advanceTime, createFakeServices, renderApp, setOnline, type FakeServices } from '~/test/support/render-app';
import { buildTestPack, type TestPack } from '~/test/support/test-pack';
import { enterText } from '~/test/support/translate-screen';

const FULL_PACK = buildTestPack({ 'models/weights.bin': new Uint8Array(2_500_000) }, { entries: 123_456, chunkBytes: 1000 });
const NEWER_PACK = buildTestPack({ 'models/weights.bin': 'newer' });
const BASIC_PACK = buildTestPack({ 'lexicon/index.json': 'basic' }, { edition: 'basic' });
/** Longer than all retries of one chunk. */
const RETRY_DURATION_MS = 10_000;

let services: FakeServices;

beforeEach(() => {
    services = createFakeServices();
    services.translation.pack = FULL_PACK;
});

function openSettings(isOnline = true) {
    return renderApp({ url: '/settings', services, isOnline });
}

async function pressButton(name: string | RegExp) {
    await userEvent.press(screen.getByRole('button', { name }));
    await advanceTime(0);
}

/** Installs `installedPack`, then starts the app again while the server has `servedPack`. */
async function openSettingsWithPack(installedPack: TestPack, servedPack = installedPack) {
    services.translation.pack = installedPack;
    const { unmount } = await openSettings();
    await pressButton('Download');
    unmount();
    services.translation.pack = servedPack;
    await openSettings();
}

describe('before the download', () => {
    test('Settings shows the entries and version', async () => {
        await openSettings();

        expect(screen.getByText('123,456')).toBeOnTheScreen();
        expect(screen.getByText(FULL_PACK.manifest.version.slice(0, 7))).toBeOnTheScreen();
    });

    test('a basic pack is labelled', async () => {
        services.translation.pack = BASIC_PACK;

        await openSettings();

        expect(screen.getByText('Basic offline pack')).toBeOnTheScreen();
    });

    test('the download appears when the connection returns', async () => {
        await openSettings(false);
        expect(screen.getByText('Connect to the internet to download the pack.')).toBeOnTheScreen();

        await setOnline(true);

        expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
    });

    test('the download appears when the server has prepared the pack', async () => {
        services.translation.behaviors.fetchPackManifest = new ServiceError('preparing', 'offlinePack is preparing', 503);
        await openSettings();
        expect(screen.getByText(/still preparing/)).toBeOnTheScreen();

        services.translation.behaviors.fetchPackManifest = 'succeed';
        await advanceTime(PREPARING_POLL_INTERVAL_MS);

        expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
    });

    test('a failed request for the manifest can be retried', async () => {
        services.translation.behaviors.fetchPackManifest = 'fail';
        await openSettings();

        services.translation.behaviors.fetchPackManifest = 'succeed';
        await pressButton('Retry');

        expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
    });

    test('a pack of a newer format asks for an app update', async () => {
        services.translation.pack = buildTestPack({ 'index.json': '{}' }, { formatVersion: 2 });

        await openSettings();

        expect(screen.getByText(/needs a newer version of Pontje/)).toBeOnTheScreen();
    });
});

describe('the download', () => {
    test('ends with the installed size', async () => {
        await openSettings();

        await pressButton('Download');

        expect(screen.getByText('Ready for offline use')).toBeOnTheScreen();
        expect(screen.getByText('2.5 MB')).toBeOnTheScreen();
    });

    test('can be paused and resumed', async () => {
        services.translation.behaviors.fetchPack = 'hang';
        await openSettings();
        await pressButton('Download');
        expect(screen.getByRole('progressbar', { name: 'Downloading…' })).toBeOnTheScreen();

        await pressButton('Pause');
        services.translation.behaviors.fetchPack = 'succeed';
        await pressButton('Resume');

        expect(screen.getByText('Ready for offline use')).toBeOnTheScreen();
    });

    test('can be cancelled', async () => {
        services.translation.behaviors.fetchPack = 'hang';
        await openSettings();
        await pressButton('Download');

        await pressButton('Cancel');

        expect(screen.getByText('Not downloaded')).toBeOnTheScreen();
    });

    test('names a lost connection, and offers to resume', async () => {
        services.translation.behaviors.fetchPack = new ServiceError('network', 'Network Error');
        await openSettings();

        await pressButton('Download');
        await advanceTime(RETRY_DURATION_MS);

        expect(screen.getByText(/The connection was lost/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
    });

    test('names the free space that it needs', async () => {
        services.files.capacityBytes = 1_000_000;
        await openSettings();

        await pressButton('Download');

        expect(screen.getByText(/Installing needs 23 MB of free space/)).toBeOnTheScreen();
    });

    test('of a pack that has changed leads to the new one', async () => {
        await openSettings();
        services.translation.pack = NEWER_PACK;
        await pressButton('Download');
        expect(screen.getByText(/updated during the download/)).toBeOnTheScreen();

        await pressButton('Download');

        expect(screen.getByText('Ready for offline use')).toBeOnTheScreen();
    });
});

describe('an installed pack', () => {
    test('is updated to a newer version', async () => {
        await openSettingsWithPack(FULL_PACK, NEWER_PACK);

        await pressButton(/^Update/);

        expect(screen.getByText(NEWER_PACK.manifest.version.slice(0, 7))).toBeOnTheScreen();
    });

    test('that is basic keeps its label, and the full pack is offered', async () => {
        await openSettingsWithPack(BASIC_PACK, FULL_PACK);

        expect(screen.getByText('Basic offline pack')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /^Get the full pack/ })).toBeOnTheScreen();
    });

    test.each([
        ['the same version', FULL_PACK],
        ['a basic pack', BASIC_PACK],
    ])('that is full is not offered %s', async (_name, servedPack) => {
        await openSettingsWithPack(FULL_PACK, servedPack);

        expect(screen.getByText('Ready for offline use')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^(Update|Get)/ })).toBeNull();
    });

    test('answers after the first timeout of a backend that hangs', async () => {
        await openSettingsWithPack(FULL_PACK);
        await pressButton('Back');
        await enterText('Thank you.');
        services.translation.behaviors.translate = 'hang';

        await pressButton('Translate');
        await advanceTime(IDLE_TIMEOUT_MS);

        expect(screen.getByText(/^Translated on/)).toBeOnTheScreen();
    });

    test('is deleted after a confirmation', async () => {
        await openSettingsWithPack(FULL_PACK);

        await pressButton('Delete pack');
        await pressButton('Delete');

        expect(screen.getByText('Not downloaded')).toBeOnTheScreen();
        expect(services.files.listPaths()).toEqual([]);
    });
});

describe('the offer on the Translate screen', () => {
    test('starts the download and opens Settings', async () => {
        const { getPathname } = await renderApp({ services });

        await pressButton('Download');

        expect(getPathname()).toBe('/settings');
        expect(screen.getByText('Ready for offline use')).toBeOnTheScreen();
    });

    test('does not return once it was declined', async () => {
        const { unmount } = await renderApp({ services });
        await pressButton('Not now');
        unmount();

        await renderApp({ services });

        expect(screen.queryByText('Translate without internet')).toBeNull();
    });

    test('waits for a connection', async () => {
        await renderApp({ services, isOnline: false });
        expect(screen.queryByText('Translate without internet')).toBeNull();

        await setOnline(true);

        expect(screen.getByText('Translate without internet')).toBeOnTheScreen();
    });
});
