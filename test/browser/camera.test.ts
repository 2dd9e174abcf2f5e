import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { generatePhoto } from '~/bench/ocr/generate-photos';
import { splitParagraphs } from '~/modules/image-jobs/image-job';
import { describeInBrowser, findAccessibilityViolations, openApp, readRecords, setAirplaneMode } from '~/test/support/browser';
import { NEEDS_FONTS } from '~/test/support/fonts';
import { NEEDS_RESOURCES } from '~/test/support/shared-data';
import { startTestServer } from '~/test/support/test-server';
import { renderTextImage } from '~/test/support/text-image';

const SIGN_TEXT = 'De winkel is vandaag gesloten';
const SIGN_TRANSLATION = /The (shop|store) is closed today/;

describeInBrowser([NEEDS_RESOURCES, NEEDS_FONTS], 'camera', () => {
    let server: Awaited<ReturnType<typeof startTestServer>>;
    let sign: Buffer;

    beforeAll(async () => {
        server = await startTestServer();
        sign = await renderTextImage([[SIGN_TEXT, 300, 250]]);
    });
    afterAll(() => server.close());

    /** Chromium's camera plays an MJPEG file, of which one JPEG is the shortest. */
    async function openCameraOn(image: Buffer) {
        const directory = await mkdtemp(path.join(tmpdir(), 'pontje-camera-'));
        onTestFinished(() => rm(directory, { recursive: true }));
        const cameraFile = path.join(directory, 'camera.mjpeg');
        await writeFile(cameraFile, await sharp(image).jpeg().toBuffer());
        const page = await openApp({ serverUrl: server.url, path: '/camera', cameraFile });
        // In a browser, expo-camera reports that it is ready before its first frame.
        await page.waitForFunction("document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA");
        return page;
    }

    async function importPhoto(page: Page, buffer: Buffer) {
        const fileChooser = page.waitForEvent('filechooser');
        await page.getByRole('button', { name: 'Import from gallery' }).click();
        await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    }

    test('acceptance check 7: with the camera denied, the explainer appears and gallery import works', async () => {
        const page = await openApp({ serverUrl: server.url });
        await page.getByRole('button', { name: 'Camera' }).click();
        await page.getByRole('heading', { name: 'Allow camera access' }).waitFor();
        expect(await page.getByRole('button', { name: 'Open settings' }).isVisible()).toBe(true);

        await importPhoto(page, sign);
        await page.getByText(SIGN_TRANSLATION).waitFor();
        expect(await page.getByText(SIGN_TEXT).isVisible()).toBe(true);
    });

    test('acceptance check 8: a photographed page is translated with its paragraph breaks and stored as a document', async () => {
        const letter = await generatePhoto('letter', 'nl', 'acceptance', { rotation: 0, hasExifRotation: false });
        const page = await openCameraOn(letter.image);
        await page.getByRole('radio', { name: 'Document' }).click();
        await page.getByRole('button', { name: 'Take photo' }).click();
        await page.getByRole('button', { name: 'Copy' }).waitFor({ timeout: 60_000 });

        const history = await readRecords(page, 'history');
        expect(history).toMatchObject([{ mode: 'document', sourceLang: 'nl', resultText: expect.stringMatching(/\n\nDear .*,\n\n/) }]);
        const paragraphs = splitParagraphs(history[0].resultText);
        expect(paragraphs).toHaveLength(splitParagraphs(letter.text).length);
        for (const paragraph of paragraphs) {
            expect(await page.getByText(paragraph, { exact: true }).count()).toBe(1);
        }
    });

    test('acceptance check 9: a sign captured offline stays pending, and is done after reconnecting', async () => {
        const page = await openCameraOn(sign);
        await setAirplaneMode(page, true);
        await page.getByRole('button', { name: 'Take photo' }).click();
        await page.getByRole('heading', { name: 'Pending' }).waitFor();
        expect(await readRecords(page, 'image-jobs')).toMatchObject([{ status: 'pending' }]);

        await setAirplaneMode(page, false);
        await page.getByRole('button', { name: 'Copy' }).waitFor();
        expect(await readRecords(page, 'image-jobs')).toMatchObject([{ status: 'done', recognizedText: SIGN_TEXT }]);
        expect(await readRecords(page, 'history')).toMatchObject([{ mode: 'image', resultText: expect.stringMatching(SIGN_TRANSLATION) }]);
    });

    test('the camera and a translated photo have no serious accessibility violations', async () => {
        const page = await openCameraOn(sign);
        expect(await findAccessibilityViolations(page)).toEqual([]);

        await page.getByRole('button', { name: 'Take photo' }).click();
        await page.getByRole('button', { name: 'Copy' }).waitFor();
        expect(await findAccessibilityViolations(page)).toEqual([]);
    });
});
