import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { addTranslation } from '~/db/repositories/history.repository';
import { loadSettings } from '~/db/repositories/settings.repository';
import { buildTranslation } from '~/test/support/record-factories';
import { renderApp } from '~/test/support/render-app';

describe('Settings', () => {
    test.each([
        ['NL → EN', { defaultDirection: 'nl-en' }],
        ['Auto-speak result', { autoSpeak: true }],
        ['Dark', { appearance: 'dark' }],
        ['NL', { interfaceLanguage: 'nl' }],
    ])('pressing "%s" stores %o', async (label, expectedSettings) => {
        const { user } = await renderApp({ url: '/settings' });
        await user.press(screen.getByText(label));
        expect(await loadSettings()).toMatchObject(expectedSettings);
    });

    test("stores the slider's speech rate without its floating-point error", async () => {
        await renderApp({ url: '/settings' });
        fireEvent(screen.getByLabelText('Speech rate'), 'valueChange', 1.5000000149);
        expect(await screen.findByText('1.5×')).toBeOnTheScreen();
        expect(await loadSettings()).toMatchObject({ speechRate: 1.5 });
    });

    test('says that the Dutch voice is Flemish', async () => {
        await renderApp({ url: '/settings' });
        expect(screen.getByText(/The Dutch voice is Flemish/)).toBeOnTheScreen();
    });

    test('clears the history after a confirmation', async () => {
        await addTranslation(buildTranslation());
        const { user } = await renderApp({ url: '/settings' });
        await user.press(screen.getByText('Clear history'));
        await user.press(screen.getByRole('button', { name: 'Clear' }));
        expect(screen.getByText('No translations')).toBeOnTheScreen();
    });
});

describe('About', () => {
    test.each([/^Version/, 'What leaves your phone', /Mozilla · MPL 2.0/, /Tatoeba/])('opens from Settings and shows %s', async text => {
        const { user } = await renderApp({ url: '/settings' });
        await user.press(screen.getByText('About Pontje'));
        expect(screen.getByText(text)).toBeOnTheScreen();
    });
});
