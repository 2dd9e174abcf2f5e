import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { deleteTranslationWithUndo, reopenTranslation } from '~/components/history/history-actions';
import { addTranslation, clearHistory, historyCollection } from '~/db/repositories/history.repository';
import { MAX_HISTORY_SIZE } from '~/db/schemas/translation';
import { ACTION_DURATION_MS } from '~/modules/toast';
import { createMemoryFileStore } from '~/test/fakes/memory-file-store';
import { getJobs, openCamera } from '~/test/support/capture-photo';
import { buildTranslation } from '~/test/support/record-factories';
import { advanceTime, renderApp, setOnline } from '~/test/support/render-app';
import { reloadCollections } from '~/test/support/storage';

/** Takes a photo, and restarts the app on the Translate screen. */
async function restartWithPhoto(isOnline = true, whileClosed = async () => {}) {
    const { capturePhoto, unmount, services } = await openCamera({ isOnline });
    await capturePhoto('Ingang');
    unmount();
    await whileClosed();
    await reloadCollections();
    const app = await renderApp({ isOnline, services: { files: services.files } });
    return { ...app, files: services.files, translation: historyCollection.store.getState().records[0] };
}

test('a pending job runs on another screen when the connection returns, also after a restart', async () => {
    await restartWithPhoto(false);
    await setOnline(true);
    await advanceTime(0);
    expect(getJobs()).toMatchObject([{ status: 'done' }]);
});

test('a job that finishes out of sight offers to open its photo', async () => {
    const { user, getPathname } = await restartWithPhoto(false);
    await setOnline(true);
    await user.press(await screen.findByRole('button', { name: 'View' }));
    expect(getPathname()).toBe(`/photo/${getJobs()[0].id}`);
});

test('the history item of a photo opens that photo', async () => {
    const { translation, getPathname } = await restartWithPhoto();
    await act(() => reopenTranslation(translation));
    expect(getPathname()).toBe(`/photo/${getJobs()[0].id}`);
});

test('the photo of a swiped history item is deleted once Undo has expired', async () => {
    const { files, translation } = await restartWithPhoto();
    await act(() => deleteTranslationWithUndo(translation));
    expect(files.listPaths()).toHaveLength(1);
    await advanceTime(ACTION_DURATION_MS);
    expect([getJobs(), files.listPaths()]).toEqual([[], []]);
});

test('Undo keeps the photo', async () => {
    const { files, translation, user } = await restartWithPhoto();
    await act(() => deleteTranslationWithUndo(translation));
    await user.press(screen.getByRole('button', { name: 'Undo' }));
    await advanceTime(ACTION_DURATION_MS);
    expect(files.listPaths()).toEqual([getJobs()[0].photoUri]);
});

test('the photo is deleted at the next start when the app was killed during Undo', async () => {
    const { files } = await restartWithPhoto(true, historyCollection.deleteAllRecords);
    expect([getJobs(), files.listPaths()]).toEqual([[], []]);
});

test('Clear all deletes the photo', async () => {
    const { files } = await restartWithPhoto();
    await act(clearHistory);
    await advanceTime(0);
    expect([getJobs(), files.listPaths()]).toEqual([[], []]);
});

test('Clear all keeps a pending photo', async () => {
    const { files } = await restartWithPhoto(false);
    await act(clearHistory);
    await advanceTime(0);
    expect(files.listPaths()).toEqual([getJobs()[0].photoUri]);
});

test('the history cap deletes the photo of the oldest item', async () => {
    const { files, translation } = await restartWithPhoto();
    const createdAt = new Date(Date.parse(translation.createdAt) + 1).toISOString();
    const newerItems = Array.from({ length: MAX_HISTORY_SIZE - 1 }, (_, index) => ({
        ...buildTranslation(),
        id: `item-${index}`,
        createdAt,
    }));
    await act(() => historyCollection.putRecords(newerItems));
    await act(() => addTranslation(buildTranslation({ sourceText: 'One too many' })));
    await advanceTime(0);
    expect([getJobs(), files.listPaths()]).toEqual([[], []]);
});

test('a photo without a job is deleted at the start', async () => {
    const files = createMemoryFileStore();
    await files.writeBytes('photos/interrupted/page.jpg', new Uint8Array(1));
    await renderApp({ services: { files } });
    expect(files.listPaths()).toEqual([]);
});
