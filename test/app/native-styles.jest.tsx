import { beforeEach, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { updateSettings } from '~/db/repositories/settings.repository';
import { enterText, queryResult, renderTranslateScreen } from '~/test/support/translate-screen';
import palettes from '~/theme/colors.json';
import nativeWindOptions from '~/theme/nativewind-options';

// The other tests see class names. These compile them and run NativeWind's phone runtime, which the browser preview does not use.
const { input, configPath, inlineRem } = nativeWindOptions;
const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', input, '--config', configPath], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
});

beforeEach(() => {
    setupAllComponents();
    registerCSS(css, { inlineRem });
});

test('every button is at least 44 px wide and high', async () => {
    await renderTranslateScreen();
    await enterText('Thank you.');

    for (const button of screen.getAllByRole('button')) {
        expect(button).toHaveStyle({ minWidth: 44, minHeight: 44 });
    }
});

test('text has the size and line height of the type scale', async () => {
    await renderTranslateScreen();

    await enterText('Thank you.');

    expect(queryResult()).toHaveStyle({ fontSize: 21, lineHeight: 30, fontWeight: '600' });
});

test('colors follow a change of appearance', async () => {
    await renderTranslateScreen();
    expect(screen.getByText('Pontje')).toHaveStyle({ color: palettes.light.foreground });

    await act(() => updateSettings({ appearance: 'dark' }));

    expect(screen.getByText('Pontje')).toHaveStyle({ color: palettes.dark.foreground });
});

test('a sheet has the colors of the theme', async () => {
    await updateSettings({ appearance: 'dark' });
    const { pressControl } = await renderTranslateScreen();

    await pressControl('Voice input');

    expect(screen.getByRole('heading', { name: 'Voice input' })).toHaveStyle({ color: palettes.dark.foreground });
});
