import { beforeEach, expect, test, vi } from 'vitest';
import { loadSettings, updateSettings } from '~/db/repositories/settings.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { reloadCollections, resetStorage } from '~/test/support/storage';

vi.mock('@react-native-async-storage/async-storage', () => import('~/test/fakes/android-async-storage'));

beforeEach(resetStorage);

test('a fresh install has the default settings', async () => {
    expect(await loadSettings()).toMatchObject({ defaultDirection: 'en-nl', speechRate: 1, autoSpeak: false });
});

test('concurrent changes to different settings are all stored', async () => {
    await Promise.all([updateSettings({ speechRate: 0.7 }), updateSettings({ appearance: 'dark' })]);
    await reloadCollections();
    expect(await loadSettings()).toMatchObject({ speechRate: 0.7, appearance: 'dark' });
});

test('corrupt settings can be changed again', async () => {
    fakeStorage.values.set('settings/app', '{"version":1,"rec');
    await reloadCollections();
    await updateSettings({ autoSpeak: true });
    expect(await loadSettings()).toMatchObject({ autoSpeak: true, speechRate: 1 });
});
