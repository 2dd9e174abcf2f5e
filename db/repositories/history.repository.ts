import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { compareDescending, createCollection, type CollectionWriter } from '~/db/collection';
import { isPhotoTranslation, MAX_HISTORY_SIZE, translationSchema, type NewTranslation, type Translation } from '~/db/schemas/translation';
import type { Language } from '~/modules/language';
import { createId } from '~/utils/create-id';

const DUPLICATE_WINDOW_MS = 60_000;

export interface SavedTranslation {
    translation: Translation;
    /** True when `translation` is an identical item of the last 60 s, which the caller did not create and should not update. */
    isDuplicate: boolean;
}

/** An item that has left the storage and can still be restored. */
export interface UndoableDeletion {
    undo(): Promise<void>;
    /** Ends the undo period. Harmless after `undo`. */
    finalize(): void;
}

export const historyCollection = createCollection({
    name: 'history',
    schema: translationSchema,
    compareRecords: (first, second) => compareDescending(first.createdAt, second.createdAt),
});

/** In memory only, so a restart finalizes them. */
const undoableDeletions = new Set<{ id: string }>();
const removalListeners = new Set<() => void>();

export function addTranslation(fields: NewTranslation): Promise<SavedTranslation> {
    return historyCollection.runExclusive(async (history, writer) => {
        const translation = { ...fields, id: createId(), createdAt: new Date().toISOString() };
        const duplicate = findDuplicate(history, translation);
        if (duplicate) {
            return { translation: duplicate, isDuplicate: true };
        }
        await insertWithinCap(translation, history, writer);
        return { translation, isDuplicate: false };
    });
}

/**
 * Applies `changes` and dates the item now. Returns undefined when `id` is no longer in the history. An item that becomes a duplicate is
 * removed in favor of the earlier one, unless it has a photo.
 */
export function updateTranslation(id: string, changes: Partial<NewTranslation>): Promise<SavedTranslation | undefined> {
    return historyCollection.runExclusive(async (history, writer) => {
        const current = history.find(item => item.id === id);
        if (!current) {
            return undefined;
        }
        const translation = { ...current, ...changes, id, createdAt: new Date().toISOString() };
        const duplicate = findDuplicate(history, translation);
        if (duplicate && !isPhotoTranslation(translation)) {
            await writer.deleteRecords([id]);
            notifyRemovalListeners();
            return { translation: duplicate, isDuplicate: true };
        }
        await writer.putRecords([translation]);
        return { translation, isDuplicate: false };
    });
}

/** Returns undefined when `id` is not in the history. */
export function deleteTranslation(id: string): Promise<UndoableDeletion | undefined> {
    return historyCollection.runExclusive(async (history, writer) => {
        const translation = history.find(item => item.id === id);
        if (!translation) {
            return undefined;
        }
        await writer.deleteRecords([id]);
        const deletion = { id };
        undoableDeletions.add(deletion);

        function finalize(): void {
            if (undoableDeletions.delete(deletion)) {
                notifyRemovalListeners();
            }
        }
        return { undo: () => restoreTranslation(translation).finally(finalize), finalize };
    });
}

function restoreTranslation(translation: Translation): Promise<void> {
    return historyCollection.runExclusive((history, writer) => insertWithinCap(translation, history, writer));
}

async function insertWithinCap(
    translation: Translation,
    history: readonly Translation[],
    writer: CollectionWriter<Translation>,
): Promise<void> {
    await writer.putRecords([translation]);
    const evictedIds = history.slice(MAX_HISTORY_SIZE - 1).map(({ id }) => id);
    if (evictedIds.length > 0) {
        await writer.deleteRecords(evictedIds);
        notifyRemovalListeners();
    }
}

export async function clearHistory(): Promise<void> {
    await historyCollection.deleteAllRecords();
    notifyRemovalListeners();
}

/** Returns the stored results for exactly `sourceText`, newest first, without approximate ones. */
export async function findEarlierResults(sourceText: string, sourceLang: Language): Promise<string[]> {
    const history = await historyCollection.loadRecords();
    const trimmedText = sourceText.trim();
    return history
        .filter(item => !item.isApproximate && item.sourceLang === sourceLang && item.sourceText.trim() === trimmedText)
        .map(item => item.resultText.trim());
}

/** Returns the ids of all items that are stored, readable or not, or can still be restored. Every other item is gone for good. */
export async function loadRetainedTranslationIds(): Promise<Set<string>> {
    await historyCollection.loadRecords();
    const { records, unreadableIds } = historyCollection.store.getState();
    return new Set([...[...records, ...undoableDeletions].map(({ id }) => id), ...unreadableIds]);
}

/** Calls `listener` whenever the result of `loadRetainedTranslationIds` may have shrunk. Returns the function that unsubscribes. */
export function subscribeToHistoryRemovals(listener: () => void): () => void {
    removalListeners.add(listener);
    return () => {
        removalListeners.delete(listener);
    };
}

function notifyRemovalListeners(): void {
    removalListeners.forEach(listener => listener());
}

function findDuplicate(history: readonly Translation[], translation: Translation): Translation | undefined {
    return history.find(
        item =>
            item.id !== translation.id &&
            item.sourceLang === translation.sourceLang &&
            item.sourceText.trim() === translation.sourceText.trim() &&
            item.resultText.trim() === translation.resultText.trim() &&
            Math.abs(differenceInMilliseconds(translation.createdAt, item.createdAt)) <= DUPLICATE_WINDOW_MS,
    );
}
