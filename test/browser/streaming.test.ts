import { type ServerResponse } from 'node:http';
import { expect, test } from 'vitest';
import { describeInBrowser, openApp, readRecords } from '~/test/support/browser';
import { FIRST_SEGMENT_LINE, LAST_SEGMENT_LINE, startMockBackend } from '~/test/support/mock-backend';

/** Types a text whose response stops after its first sentence, and returns when that sentence is on screen. */
async function startStream() {
    const streams: ServerResponse[] = [];
    const { url } = await startMockBackend(response => {
        if (response.req.url === '/translate' && streams.length === 0) {
            streams.push(response.writeHead(200, { 'content-type': 'application/x-ndjson' }));
            response.write(FIRST_SEGMENT_LINE);
        } else {
            response.writeHead(502).end();
        }
    });
    const page = await openApp({ serverUrl: url });
    await page.getByLabel('Text to translate').fill('One. Two.');
    await page.getByText('Translating · 1 of 2').waitFor();
    return { page, stream: streams[0] };
}

describeInBrowser([], 'Streaming through XMLHttpRequest', () => {
    test('the last sentence completes the result', async () => {
        const { page, stream } = await startStream();

        stream.end(LAST_SEGMENT_LINE);

        await page.getByRole('button', { name: 'Saved to history' }).waitFor();
        expect(await page.getByTestId('translation-result').innerText()).toBe('Eén. Twee.');
    });

    test('a broken stream is not saved', async () => {
        const { page, stream } = await startStream();

        stream.destroy();

        await page.getByText('Translation failed. Try again.').waitFor();
        expect(await readRecords(page, 'history')).toEqual([]);
    });

    test('an edit closes the connection', async () => {
        const { page, stream } = await startStream();

        await page.getByLabel('Text to translate').fill('Three.');

        await expect.poll(() => stream.destroyed, { timeout: 10_000 }).toBe(true);
    });
});
