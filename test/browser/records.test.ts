import { afterAll, beforeAll, expect, test } from 'vitest';
import { describeInBrowser, findAccessibilityViolations, openApp, readRecords } from '~/test/support/browser';
import { buildFavorite, buildNumberedFavorites, buildTranslation } from '~/test/support/record-factories';
import { seedRecords } from '~/test/support/seed-records';
import { NEEDS_RESOURCES } from '~/test/support/shared-data';
import { startTestServer } from '~/test/support/test-server';

const HOUR_MS = 3_600_000;

describeInBrowser([NEEDS_RESOURCES], 'dictionary, favorites and history', () => {
    let server;
    beforeAll(async () => {
        server = await startTestServer();
    });
    afterAll(() => server?.close());

    function pressButton(page, name) {
        return page.getByRole('button', { name, exact: true }).first().click();
    }

    async function openHouseEntry() {
        const page = await openApp({ serverUrl: server.url });
        await page.getByLabel('Text to translate').fill('house');
        await page.getByRole('link', { name: /Dictionary · \d+ senses/ }).click();
        await page.getByRole('heading', { name: 'house' }).waitFor();
        return page;
    }

    async function returnAndOpenFavorites(page) {
        await pressButton(page, 'Back');
        await page.getByText('Favorites', { exact: true }).click();
    }

    async function openHistoryWithThreeItems() {
        const page = await openApp({ serverUrl: server.url, path: '/history' });
        const items = ['First', 'Second', 'Third'].map(sourceText => ({
            ...buildTranslation({ sourceText }),
            createdAt: new Date().toISOString(),
        }));
        await seedRecords(page, 'history', items);
        await seedRecords(page, 'favorites', [buildFavorite()]);
        await page.reload();
        await page.getByText('Third').waitFor();
        return page;
    }

    async function dragRowLeft(page, text, distance) {
        const { y } = await page.getByText(text).boundingBox();
        await page.mouse.move(340, y + 10);
        await page.mouse.down();
        await page.mouse.move(340 - distance, y + 10, { steps: 20 });
        await page.mouse.up();
    }

    async function readSourceTexts(page) {
        return (await readRecords(page, 'history')).map(item => item.sourceText);
    }

    test('acceptance check 2: the Dictionary link of "house" shows at least 2 senses', async () => {
        const page = await openHouseEntry();

        const [firstSense, secondSense] = await page.getByRole('listitem').allTextContents();
        expect(firstSense).toContain('het huis');
        expect(secondSense).toContain('de woning');
    });

    test('acceptance check 10: Good moves a new card to box 2, due in about a day', async () => {
        const page = await openHouseEntry();
        await pressButton(page, 'Add to favorites: huis');
        await returnAndOpenFavorites(page);
        await pressButton(page, 'Study');
        await pressButton(page, 'Good, 1 day');
        await page.getByRole('heading', { name: 'Session complete' }).waitFor();

        const [{ card }] = await readRecords(page, 'favorites');
        expect(card.box).toBe(2);
        expect(Math.abs((Date.parse(card.dueAt) - Date.now()) / HOUR_MS - 24)).toBeLessThan(1.1);
    });

    test('acceptance check 11: starring a word again removes it and disables Study', async () => {
        const page = await openHouseEntry();
        await pressButton(page, 'Add to favorites: huis');
        await pressButton(page, 'Remove from favorites: house');
        await returnAndOpenFavorites(page);
        await page.getByText('No favorites yet').waitFor();

        expect(await readRecords(page, 'favorites')).toEqual([]);
        expect(await page.getByRole('button', { name: 'Study' }).isDisabled()).toBe(true);
    });

    test('acceptance check 12: Clear all empties History and leaves Favorites unchanged', async () => {
        const page = await openHistoryWithThreeItems();
        await pressButton(page, 'Clear all');
        await pressButton(page, 'Clear');
        await page.getByText('No translations yet').waitFor();

        expect(await readRecords(page, 'history')).toEqual([]);
        expect(await readRecords(page, 'favorites')).toMatchObject([buildFavorite()]);
    });

    test('a swipe deletes one history item, and Undo restores it', async () => {
        const page = await openHistoryWithThreeItems();
        await dragRowLeft(page, 'Second', 220);
        await page.getByText('Translation deleted').waitFor();
        expect(await readSourceTexts(page)).toEqual(['First', 'Third']);

        await pressButton(page, 'Undo');
        await page.getByRole('button', { name: /^Second/ }).waitFor();
        expect(await readSourceTexts(page)).toEqual(['First', 'Second', 'Third']);
    });

    test('a short swipe neither deletes nor opens a history item', async () => {
        const page = await openHistoryWithThreeItems();
        const restingBox = await page.getByText('Second').boundingBox();
        await dragRowLeft(page, 'Second', 50);

        await expect.poll(() => page.getByText('Second').boundingBox(), { timeout: 10_000 }).toEqual(restingBox);
        expect(await readSourceTexts(page)).toHaveLength(3);
    });

    test('a row that is recycled after a swipe has no horizontal offset', async () => {
        const page = await openHistoryWithThreeItems();
        const restingBox = await page.getByText('Second').boundingBox();
        await dragRowLeft(page, 'Second', 220);

        await expect.poll(() => page.getByText('First').boundingBox(), { timeout: 10_000 }).toEqual(restingBox);
    });

    test('a search in a scrolled list shows its first match', async () => {
        const page = await openApp({ serverUrl: server.url, path: '/favorites' });
        await seedRecords(page, 'favorites', buildNumberedFavorites(1000));
        await page.reload();
        const firstRow = page.getByText('word999');
        const restingBox = await firstRow.boundingBox();
        await firstRow.hover();
        await page.mouse.wheel(0, 20_000);
        await firstRow.waitFor({ state: 'detached' });
        await page.getByRole('searchbox').fill('9');

        await expect.poll(() => firstRow.boundingBox(), { timeout: 10_000 }).toEqual(restingBox);
    });

    test.each([
        ['/history', 'Third'],
        ['/favorites', 'Due now'],
        ['/study', 'Tap to flip'],
        ['/dictionary?word=house&lang=en', 'any star removes it'],
        ['/settings', 'Speech rate'],
        ['/about', 'What leaves your phone'],
    ])('%s has no serious accessibility violation', async (path, expectedText) => {
        const page = await openHistoryWithThreeItems();
        await page.goto(path);
        await page.getByText(expectedText).waitFor();

        expect(await findAccessibilityViolations(page)).toEqual([]);
    });
});
