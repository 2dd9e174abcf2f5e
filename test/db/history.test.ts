import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import {
    addTranslation,
    clearHistory,
    deleteTranslation,
    findEarlierResults,
    historyCollection,
    loadRetainedTranslationIds,
    subscribeToHistoryRemovals,
    updateTranslation,
} from '~/db/repositories/history.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { buildTranslation } from '~/test/support/record-factories';
import { reloadCollections, resetStorage } from '~/test/support/storage';

vi.mock('@react-native-async-storage/async-storage', () => import('~/test/fakes/android-async-storage'));

async function addItem(fields = {}) {
    return (await addTranslation(buildTranslation(fields))).translation;
}

function addNumberedItems(itemCount, fields = {}) {
    return Promise.all(Array.from({ length: itemCount }, (_, index) => addItem({ sourceText: `Text ${index}`, ...fields })));
}

async function readStoredSourceTexts() {
    await reloadCollections();
    return (await historyCollection.loadRecords()).map(item => item.sourceText);
}

function observeRemovals() {
    const listener = vi.fn();
    onTestFinished(subscribeToHistoryRemovals(listener));
    return listener;
}

beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-08T12:00:00Z') });
    await resetStorage();
});
afterEach(() => vi.useRealTimers());

describe('addTranslation', () => {
    test('lists the newest first, also within one millisecond', async () => {
        await addNumberedItems(3);
        expect(await readStoredSourceTexts()).toEqual(['Text 2', 'Text 1', 'Text 0']);
    });

    test('returns the existing item for an identical translation within 60 s', async () => {
        const first = await addItem();
        await addItem({ sourceText: 'In between' });
        vi.advanceTimersByTime(60_000);
        expect(await addTranslation(buildTranslation())).toEqual({ translation: first, isDuplicate: true });
    });

    test('stores an identical translation again after 60 s', async () => {
        await addItem();
        vi.advanceTimersByTime(60_001);
        await addItem();
        expect(await readStoredSourceTexts()).toHaveLength(2);
    });

    test('stores concurrent identical translations once', async () => {
        await Promise.all([addItem(), addItem(), addItem({ sourceText: 'Where is the station? ' })]);
        expect(await readStoredSourceTexts()).toHaveLength(1);
    });

    test.each([{ resultText: 'Waar ligt het station?' }, { sourceLang: 'nl', targetLang: 'en' }])('%o is no duplicate', async fields => {
        await Promise.all([addItem(), addItem(fields)]);
        expect(await readStoredSourceTexts()).toHaveLength(2);
    });

    test('keeps the newest 500 items', async () => {
        await addNumberedItems(502);
        const sourceTexts = await readStoredSourceTexts();
        expect([sourceTexts.length, sourceTexts[0], sourceTexts.at(-1)]).toEqual([500, 'Text 501', 'Text 2']);
    });

    test("reads back 500 items of 5,000 characters within Android's limits", async () => {
        const texts = Array.from({ length: 500 }, (_, index) => `${index} `.padEnd(5000, 'x'));
        await Promise.all(texts.map(text => addItem({ sourceText: text, resultText: text })));
        expect(await readStoredSourceTexts()).toEqual(texts.reverse());
    });
});

describe('updateTranslation', () => {
    test('replaces the item', async () => {
        const { id } = await addItem({ sourceText: 'Where' });
        await updateTranslation(id, { sourceText: 'Where is' });
        expect(await readStoredSourceTexts()).toEqual(['Where is']);
    });

    test('returns undefined for a deleted item', async () => {
        const { id } = await addItem();
        await clearHistory();
        expect(await updateTranslation(id, { sourceText: 'Where is' })).toBeUndefined();
    });

    test('leaves one item when the update makes a duplicate', async () => {
        await addItem();
        const { id } = await addItem({ sourceText: 'Where is' });
        await updateTranslation(id, buildTranslation());
        expect(await readStoredSourceTexts()).toEqual(['Where is the station?']);
    });

    test("keeps a photo's item when the update makes a duplicate", async () => {
        await addItem();
        const { id } = await addItem({ sourceText: 'Where ls the station?', mode: 'image' });
        await updateTranslation(id, { sourceText: 'Where is the station?' });
        expect(await loadRetainedTranslationIds()).toContain(id);
    });
});

describe('deleteTranslation', () => {
    test('removes the item from storage at once', async () => {
        await deleteTranslation((await addItem()).id);
        expect(fakeStorage.values.size).toBe(0);
    });

    test('undo restores the item at its index', async () => {
        const items = await addNumberedItems(3);
        const deletion = await deleteTranslation(items[1].id);
        await deletion.undo();
        expect(await readStoredSourceTexts()).toEqual(['Text 2', 'Text 1', 'Text 0']);
    });

    test('undo respects the cap', async () => {
        const items = await addNumberedItems(500);
        const deletion = await deleteTranslation(items[250].id);
        await addItem();
        await deletion.undo();
        expect(await readStoredSourceTexts()).toHaveLength(500);
    });
});

describe('loadRetainedTranslationIds', () => {
    test('includes a deleted item during its undo period', async () => {
        const { id } = await addItem();
        await deleteTranslation(id);
        expect(await loadRetainedTranslationIds()).toContain(id);
    });

    test('includes an item whose deletion is finalized while the undo is being written', async () => {
        const { id } = await addItem();
        const deletion = await deleteTranslation(id);
        void deletion.undo();
        deletion.finalize();
        expect(await loadRetainedTranslationIds()).toContain(id);
    });

    test('includes an unreadable item', async () => {
        fakeStorage.values.set('history/newer', '{"version":2,"record":{}}');
        await reloadCollections();
        expect(await loadRetainedTranslationIds()).toContain('newer');
    });

    test.each([
        ['a finalized deletion', async id => (await deleteTranslation(id)).finalize()],
        ['clearHistory', () => clearHistory()],
        ['the cap', () => addNumberedItems(500)],
    ])('loses the item, with a notification, after %s', async (_, removeItem) => {
        const listener = observeRemovals();
        const { id } = await addItem();
        await removeItem(id);
        expect(listener).toHaveBeenCalledOnce();
        expect(await loadRetainedTranslationIds()).not.toContain(id);
    });
});

describe('findEarlierResults', () => {
    test('returns the results for the same text and direction, newest first', async () => {
        await addItem({ sourceText: 'Thank you', resultText: 'Dank je' });
        await addItem({ sourceText: 'Thank you ', resultText: 'Dank u ' });
        await addItem({ sourceText: 'Thank you', resultText: 'Thank you', sourceLang: 'nl', targetLang: 'en' });
        await addItem({ sourceText: 'Thank you all', resultText: 'Dank jullie wel' });
        expect(await findEarlierResults('Thank you', 'en')).toEqual(['Dank u', 'Dank je']);
    });

    test('never returns an approximate result', async () => {
        await addItem({ engine: 'offline', isApproximate: true });
        expect(await findEarlierResults('Where is the station?', 'en')).toEqual([]);
    });
});
