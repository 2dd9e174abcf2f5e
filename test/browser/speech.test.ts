import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { describeInBrowser, findAccessibilityViolations, openApp, readRecords, setAirplaneMode } from '~/test/support/browser';
import { NEEDS_EVALUATION_DATA, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { SPEECH_CLIP_PATH } from '~/test/support/speech-clips';
import { assembleSpeechMirror, STUB_TRANSCRIPTS } from '~/test/support/speech-models';
import { startTestServer } from '~/test/support/test-server';

const STEP_TIMEOUT = { timeout: 180_000 };

const getHalf = (page: Page, name: 'English' | 'Nederlands') => page.getByRole('region', { name });

async function readTurns(page: Page) {
    return (await readRecords(page, 'conversations')).flatMap(conversation => conversation.turns);
}

/** Holds the button until the live transcript appears, and returns the request that speaks the translation. */
async function holdToTalk(page: Page, buttonName: string, expectedTranscript: string) {
    await page.getByRole('button', { name: buttonName }).hover();
    await page.mouse.down();
    await page.getByText(expectedTranscript).waitFor();
    const synthesis = page.waitForResponse(response => response.url().endsWith('/speech/synthesize') && response.ok());
    await page.mouse.up();
    return (await synthesis).request().postDataJSON();
}

// The microphone plays a recorded clip, which the real Silero VAD has to detect. The words come from the Whisper stub.
describeInBrowser([NEEDS_RESOURCES, NEEDS_EVALUATION_DATA], 'speech', () => {
    let server: Awaited<ReturnType<typeof startTestServer>>;

    beforeAll(async () => {
        const { mirrorDirectory, resources } = await assembleSpeechMirror();
        server = await startTestServer({ RESOURCE_MIRROR: mirrorDirectory }, resources);
    });

    afterAll(() => server.close());

    const openWithMicrophone = (path: string) => openApp({ serverUrl: server.url, path, microphoneFile: SPEECH_CLIP_PATH });

    test('acceptance check 6: speech gives a transcript, and a Dutch result follows', async () => {
        const page = await openWithMicrophone('/');
        await page.getByRole('button', { name: 'Voice input' }).click();
        await page.getByRole('dialog').getByText(STUB_TRANSCRIPTS.en).waitFor();
        await page.getByRole('button', { name: 'Stop', exact: true }).click();

        await page.getByTestId('translation-result').getByText('Goedemorgen').waitFor();
        expect(await page.getByLabel('Text to translate').inputValue()).toContain(STUB_TRANSCRIPTS.en);
    });

    test('a two-turn conversation online is translated, spoken and stored', async () => {
        const page = await openWithMicrophone('/conversation');

        expect(await holdToTalk(page, 'Hold to talk', STUB_TRANSCRIPTS.en)).toMatchObject({ lang: 'nl', text: 'Goedemorgen.' });
        expect(await holdToTalk(page, 'Ingedrukt houden', STUB_TRANSCRIPTS.nl)).toMatchObject({
            lang: 'en',
            text: expect.stringContaining('Belgium'),
        });
        expect(await readTurns(page)).toMatchObject([
            { side: 'bottom', lang: 'en', translated: expect.stringContaining('Goedemorgen') },
            { side: 'top', lang: 'nl', translated: expect.stringContaining('Belgium') },
        ]);
    });

    test(
        'a two-turn conversation offline is typed, translated on the phone and stored',
        { timeout: 3 * STEP_TIMEOUT.timeout },
        async () => {
            const page = await openApp({ serverUrl: server.url, path: '/settings' });
            await page.getByRole('button', { name: 'Download' }).click();
            await page.getByText('Ready for offline use').waitFor(STEP_TIMEOUT);
            await page.goto('/conversation');
            await getHalf(page, 'English').waitFor();
            await setAirplaneMode(page, true);

            await page.getByRole('button', { name: 'Type a message' }).click();
            await page.getByRole('textbox').fill('Does the last ferry leave before midnight?');
            await page.getByRole('button', { name: 'Send' }).click();
            await getHalf(page, 'Nederlands').getByText('middernacht').waitFor(STEP_TIMEOUT);

            await page.getByRole('button', { name: 'Typ een bericht' }).click();
            await page.getByRole('textbox').fill('Nee, hij vaart de hele nacht.');
            await page.getByRole('button', { name: 'Versturen' }).click();
            await getHalf(page, 'English').getByText('all night').waitFor(STEP_TIMEOUT);

            await expect.poll(() => readTurns(page)).toMatchObject([{ side: 'bottom' }, { side: 'top' }]);
            expect(await readRecords(page, 'history')).toMatchObject(Array(2).fill({ mode: 'conversation', engine: 'offline' }));
        },
    );

    test('axe finds nothing serious in the voice sheet', async () => {
        const page = await openWithMicrophone('/');
        await page.getByRole('button', { name: 'Voice input' }).click();
        await page.getByText(STUB_TRANSCRIPTS.en).waitFor();
        expect(await findAccessibilityViolations(page)).toEqual([]);
    });

    test('axe finds nothing serious in a conversation', async () => {
        const page = await openWithMicrophone('/conversation');
        await holdToTalk(page, 'Hold to talk', STUB_TRANSCRIPTS.en);
        await page.getByRole('button', { name: /^Read aloud/ }).waitFor();
        expect(await findAccessibilityViolations(page)).toEqual([]);
    });
});
