import type { Page } from 'playwright-core';

/** Writes records to the storage of the browser preview, which reads them on its next page load. A record without an id gets its index. */
export async function seedRecords(page: Page, collectionName: string, records: object[]) {
    const entries = records.map((fields, index) => {
        const record = { id: String(index), ...fields };
        return [`${collectionName}/${record.id}`, JSON.stringify({ version: 1, record })];
    });
    await page.evaluate(storageEntries => storageEntries.forEach(([key, value]) => localStorage.setItem(key, value)), entries);
}
