import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { describeInBrowser, findAccessibilityViolations, openApp, readRecords, setAirplaneMode } from '~/test/support/browser';
import { NEEDS_RESOURCES } from '~/test/support/shared-data';
import { startTestServer } from '~/test/support/test-server';

const LETTER = `Geachte mevrouw Smit,

Wij hebben uw aanvraag ontvangen. U krijgt binnen zes weken antwoord. Stuur ons een kopie van uw paspoort.

Heeft u nog vragen? Bel ons dan op een werkdag.`;

function getSourceInput(page: Page) {
    return page.getByLabel('Text to translate');
}

function waitForResult(page: Page, text: string | RegExp) {
    return page.locator('[data-testid=translation-result]:not([aria-busy=true])', { hasText: text }).waitFor();
}

describeInBrowser([NEEDS_RESOURCES], 'Translate', () => {
    let server: Awaited<ReturnType<typeof startTestServer>>;

    beforeAll(async () => {
        server = await startTestServer();
    });
    afterAll(() => server?.close());

    test('acceptance check 1: a question is translated into Dutch and History has one item', async () => {
        const page = await openApp({ serverUrl: server.url });

        await getSourceInput(page).pressSequentially('Where is the station?');
        await waitForResult(page, 'Waar is het station?');
        await page.getByRole('button', { name: 'History', exact: true }).click();

        await page.getByRole('button', { name: /Where is the station\?/ }).waitFor();
        expect(await readRecords(page, 'history')).toMatchObject([
            { sourceText: 'Where is the station?', resultText: 'Waar is het station?' },
        ]);
    });

    test('acceptance check 3: swap reverses the direction and moves "huis" into the source box', async () => {
        const page = await openApp({ serverUrl: server.url });
        await getSourceInput(page).fill('house');
        await waitForResult(page, /^huis$/);

        await page.getByRole('button', { name: 'Swap languages' }).click();

        await page.getByRole('button', { name: 'From Dutch', exact: true }).waitFor();
        expect(await getSourceInput(page).inputValue()).toBe('huis');
    });

    test('acceptance check 4: in airplane mode without a pack, the message asks for the download', async () => {
        const page = await openApp({ serverUrl: server.url });
        await setAirplaneMode(page, true);

        await getSourceInput(page).fill('Where is the station?');

        expect(await page.getByRole('alert').innerText()).toBe('Download the offline pack in Settings to translate offline.');
    });

    test('a Dutch letter typed as English is translated, with its paragraphs, after one tap', async () => {
        const page = await openApp({ serverUrl: server.url });
        await getSourceInput(page).fill(LETTER);

        await page.getByRole('button', { name: 'Translate from Dutch instead' }).click();

        await waitForResult(page, /call us/i);
        expect((await page.getByTestId('translation-result').innerText()).split('\n\n')).toHaveLength(3);
    });

    test('a tapped sentence shows its source sentence', async () => {
        const page = await openApp({ serverUrl: server.url });
        await page.getByRole('button', { name: 'From English' }).click();
        await getSourceInput(page).fill(LETTER);
        await waitForResult(page, /call us/i);

        await page.getByText(/copy of your passport/).click();

        expect(await page.getByTestId('source-sentence').innerText()).toBe('Stuur ons een kopie van uw paspoort.');
    });

    test('a history item reopens on the Translate screen', async () => {
        const page = await openApp({ serverUrl: server.url });
        await getSourceInput(page).fill('Where is the station?');
        await waitForResult(page, 'Waar is het station?');
        await page.getByRole('button', { name: 'Clear text' }).click();
        await page.getByRole('button', { name: 'History', exact: true }).click();

        await page.getByRole('button', { name: /Where is the station\?/ }).click();

        await waitForResult(page, 'Waar is het station?');
        expect(await getSourceInput(page).inputValue()).toBe('Where is the station?');
    });

    test.each(['light', 'dark'] as const)('axe finds nothing serious in %s mode', async colorScheme => {
        const page = await openApp({ serverUrl: server.url, colorScheme });
        await getSourceInput(page).fill('house');
        await page.getByRole('link').waitFor();

        expect(await findAccessibilityViolations(page)).toEqual([]);
    });

    test('every control is at least 44 px wide and high on a small phone', async () => {
        const page = await openApp({ serverUrl: server.url, viewport: { width: 320, height: 568 } });
        await getSourceInput(page).fill('house');
        await page.getByRole('link').waitFor();

        const sizes = await page
            .locator('button, [role=radio], [role=link], textarea')
            .evaluateAll((controls: HTMLElement[]) => controls.flatMap(control => [control.offsetWidth, control.offsetHeight]));

        expect(Math.min(...sizes)).toBe(44);
    });
});
