import { beforeEach, expect, jest, test } from '@jest/globals';
import { createFakeServices } from '~/test/support/render-app';
import { buildTestPack } from '~/test/support/test-pack';
import { enterText, renderTranslateScreen } from '~/test/support/translate-screen';

const mockActiveTags = new Set<string>();
jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async tag => mockActiveTags.add(tag),
    deactivateKeepAwake: async tag => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test('the screen stays on until a recording ends', async () => {
    const { pressControl } = await renderTranslateScreen();
    await pressControl('Voice input');
    expect(mockActiveTags.size).toBe(1);

    await pressControl('Close');

    expect(mockActiveTags.size).toBe(0);
});

test('the screen stays on until speech ends', async () => {
    const { pressControl, services } = await renderTranslateScreen();
    services.audio.isPlaybackManual = true;
    await enterText('Thank you.');
    await pressControl(/^Read aloud/);
    expect(mockActiveTags.size).toBe(1);

    await pressControl('Stop reading aloud');

    expect(mockActiveTags.size).toBe(0);
});

test('the screen stays on until the installation of the pack ends', async () => {
    const services = createFakeServices();
    services.translation.pack = buildTestPack({ 'models/weights.bin': 'weights' });
    services.translation.behaviors.fetchPack = 'hang';
    const { pressControl } = await renderTranslateScreen({ services });
    await pressControl('Not now');
    await pressControl('Settings');
    await pressControl('Download');
    expect(mockActiveTags.size).toBe(1);

    await pressControl('Pause');

    expect(mockActiveTags.size).toBe(0);
});
