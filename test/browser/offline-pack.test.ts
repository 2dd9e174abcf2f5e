import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { computeChrf } from '~/bench/chrf';
import { joinIntoLongTexts, readFlores } from '~/bench/corpora';
import { describeInBrowser, openApp, readRecords, setAirplaneMode } from '~/test/support/browser';
import { NEEDS_EVALUATION_DATA, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { EVALUATION_DIRECTORY } from '~/test/support/test-paths';
import { startTestServer } from '~/test/support/test-server';

const STEP_TIMEOUT_MS = 180_000;
const TEST_OPTIONS = { timeout: 2 * STEP_TIMEOUT_MS };
/** WebAssembly rounds differently from the server's native kernels, which changes a word in a few sentences. */
const MIN_CHRF_AGAINST_SERVER = 97;

async function waitUntilInstalled(page: Page) {
    await page.getByText('Ready for offline use').waitFor({ timeout: STEP_TIMEOUT_MS });
}

/** Types `text`, and returns the history item of its translation. */
async function translateOffline(page: Page, text: string) {
    await page.getByLabel('Text to translate').fill(text);
    await page.getByText('Translated on this phone').waitFor({ timeout: STEP_TIMEOUT_MS });
    await expect.poll(() => readRecords(page, 'history')).toHaveLength(1);
    return (await readRecords(page, 'history'))[0];
}

describeInBrowser([NEEDS_RESOURCES, NEEDS_EVALUATION_DATA], 'the offline pack', () => {
    let server: Awaited<ReturnType<typeof startTestServer>>;

    beforeAll(async () => {
        server = await startTestServer();
    });

    afterAll(() => server.close());

    /** Installs the real pack, reloads the app and turns airplane mode on. */
    async function openAppOffline() {
        const page = await openApp({ serverUrl: server.url, path: '/settings' });
        await page.getByRole('button', { name: 'Download' }).click();
        await waitUntilInstalled(page);
        await page.goto('/');
        await page.getByLabel('Text to translate').waitFor();
        await setAirplaneMode(page, true);
        return page;
    }

    test('acceptance check 5: with the pack, "water" is translated in airplane mode and the mic is disabled', TEST_OPTIONS, async () => {
        const page = await openAppOffline();

        expect(await translateOffline(page, 'water')).toMatchObject({ resultText: 'water', engine: 'offline' });
        expect(await page.getByRole('button', { name: 'Voice input' }).isDisabled()).toBe(true);
        expect(await page.getByText('Voice input needs an internet connection.').isVisible()).toBe(true);
    });

    test("5,000 characters are translated in airplane mode by the server's model", TEST_OPTIONS, async () => {
        const [text] = joinIntoLongTexts(readFlores(EVALUATION_DIRECTORY).en);
        const response = await server.app.inject({ method: 'POST', url: '/translate', payload: { text, source: 'en', target: 'nl' } });

        const translation = await translateOffline(await openAppOffline(), text);

        expect(translation).toMatchObject({ engine: 'offline', isApproximate: false });
        expect(computeChrf([translation.resultText], [response.json().result])).toBeGreaterThan(MIN_CHRF_AGAINST_SERVER);
    });

    test('a download that a reload interrupts resumes with a later range', TEST_OPTIONS, async () => {
        const page = await openApp({ serverUrl: server.url, path: '/settings' });
        // The first chunk arrives, and all later requests hang.
        await page.route('**/offline-pack/file*', route => route.request().headers().range.startsWith('bytes=0-') && route.continue());
        await page.getByRole('button', { name: 'Download' }).click();
        await page.getByText(/^1\sMB of/).waitFor();

        await page.reload();
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        const firstRequest = page.waitForRequest('**/offline-pack/file*');
        await page.getByRole('button', { name: 'Resume' }).click();

        expect((await firstRequest).headers().range).toBe('bytes=1048576-2097151');
        await waitUntilInstalled(page);
    });
});
