import { beforeEach, expect, test, vi } from 'vitest';
import { addTranslation, historyCollection } from '~/db/repositories/history.repository';
import { getBlocks } from '~/modules/image-jobs/image-job';
import { resetStorage } from '~/test/support/storage';
import { createPhoto, loadJob, setUpJobs } from './job-fixture';

vi.mock('@react-native-async-storage/async-storage', () => import('~/test/fakes/android-async-storage'));

beforeEach(resetStorage);

test('a further page extends the one translation of a document', async () => {
    const { capturePhoto, jobs } = setUpJobs();
    const job = await capturePhoto('Dit is blad een.', 'document');
    await jobs.addPage(job.id, createPhoto('Dit is blad twee.'));
    await jobs.runJobs();
    expect(await historyCollection.loadRecords()).toMatchObject([
        { id: job.translationId, sourceText: 'Dit is blad een.\n\nDit is blad twee.' },
    ]);
});

test('a further page without text leaves the document done', async () => {
    const { capturePhoto, jobs } = setUpJobs();
    const job = await capturePhoto('Dit is blad een.', 'document');
    await jobs.addPage(job.id, createPhoto(''));
    await jobs.runJobs();
    expect(await loadJob(job.id)).toMatchObject({ status: 'done', recognizedText: 'Dit is blad een.' });
});

test('removing a page removes its photo and its text', async () => {
    const { capturePhoto, jobs, files } = setUpJobs();
    const { id, photoUri } = await capturePhoto('Dit is blad een.', 'document');
    await jobs.addPage(id, createPhoto('Dit is blad twee.'));
    await jobs.removePage(id, photoUri);
    await jobs.runJobs();
    const job = await loadJob(id);
    expect([job.recognizedText, files.listPaths()]).toEqual(['Dit is blad twee.', [job.photoUri]]);
});

test.each([
    ['replaces', 'Ingang', ['[en] Ingang', '[en] Kassa']],
    ['splits', 'Ingang\n\nUitgang', ['[en] Ingang', '[en] Uitgang', '[en] Kassa']],
    ['removes', ' ', ['[en] Kassa']],
])('a correction %s a block', async (_name, text, expected) => {
    const { capturePhoto, jobs } = setUpJobs();
    const { id } = await capturePhoto('lngang\n\nKassa');
    await jobs.correctBlock(id, 0, text);
    await jobs.runJobs();
    expect(getBlocks((await loadJob(id)).pages).map(block => block.translation)).toEqual(expected);
});

test('a correction during a translation is not overwritten by its result', async () => {
    const { capturePhoto, jobs, translateOnline } = setUpJobs();
    const { id } = await capturePhoto('lngang');
    translateOnline.mockImplementationOnce(async () => {
        await jobs.correctBlock(id, 0, 'Uitgang');
        return { result: 'Entrance', engine: 'neural' };
    });
    await jobs.correctBlock(id, 0, 'Ingang');
    await expect.poll(historyCollection.loadRecords).toMatchObject([{ sourceText: 'Uitgang', resultText: '[en] Uitgang' }]);
});

test('a correction is translated offline with the pack', async () => {
    const { capturePhoto, jobs, network, translateOffline } = setUpJobs();
    const { id } = await capturePhoto('lngang');
    network.isOnline = false;
    translateOffline.mockResolvedValue({ result: 'Entrance', isApproximate: false });
    await jobs.correctBlock(id, 0, 'Ingang');
    await jobs.runJobs();
    expect(await historyCollection.loadRecords()).toMatchObject([{ resultText: 'Entrance', engine: 'offline' }]);
});

test('a correction waits for the connection without the pack', async () => {
    const { capturePhoto, jobs, network } = setUpJobs();
    const { id } = await capturePhoto('lngang');
    network.isOnline = false;
    await jobs.correctBlock(id, 0, 'Ingang');
    await jobs.runJobs();
    expect(await loadJob(id)).toMatchObject({ status: 'pending', recognizedText: 'Ingang' });
});

test('a chosen direction overrides the detected one', async () => {
    const { capturePhoto, jobs } = setUpJobs();
    const { id } = await capturePhoto('Please keep the door closed');
    await jobs.swapDirection(id);
    await jobs.runJobs();
    expect(await historyCollection.loadRecords()).toMatchObject([{ sourceLang: 'nl', targetLang: 'en' }]);
});

test('correcting one of two photos that share a history item leaves that item unchanged', async () => {
    const { capturePhoto, jobs } = setUpJobs();
    const first = await capturePhoto('Ingang');
    const second = await capturePhoto('Ingang');
    await jobs.correctBlock(second.id, 0, 'Uitgang');
    await jobs.runJobs();
    expect(await historyCollection.loadRecords()).toMatchObject([
        { sourceText: 'Uitgang' },
        { id: first.translationId, sourceText: 'Ingang' },
    ]);
});

test('deleting a job keeps the typed history item that it shares', async () => {
    const { capturePhoto, jobs } = setUpJobs();
    const { translation } = await addTranslation({
        sourceLang: 'nl',
        targetLang: 'en',
        sourceText: 'Ingang',
        resultText: '[en] Ingang',
        mode: 'text',
        engine: 'online',
        isApproximate: false,
    });
    await jobs.deleteJob((await capturePhoto('Ingang')).id);
    expect(await historyCollection.loadRecords()).toEqual([translation]);
});

test('deleting a job deletes its photos and its history item', async () => {
    const { capturePhoto, jobs, files } = setUpJobs();
    const { id } = await capturePhoto('Dit is blad een.', 'document');
    await jobs.addPage(id, createPhoto('Dit is blad twee.'));
    await jobs.deleteJob(id);
    await jobs.runJobs();
    expect([await loadJob(id), files.listPaths(), await historyCollection.loadRecords()]).toEqual([undefined, [], []]);
});
