import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { historyCollection } from '~/db/repositories/history.repository';
import { imageJobsCollection } from '~/db/repositories/image-jobs.repository';
import { ServiceError } from '~/modules/api/service-error';
import { getBlocks } from '~/modules/image-jobs/image-job';
import { reloadCollections, resetStorage } from '~/test/support/storage';
import { createPhoto, loadJob, setUpJobs } from './job-fixture';

vi.mock('@react-native-async-storage/async-storage', () => import('~/test/fakes/android-async-storage'));

beforeEach(resetStorage);
afterEach(() => vi.useRealTimers());

test('a job moves from pending through processing to done', async () => {
    const statuses = new Set<string>();
    const unsubscribe = imageJobsCollection.store.subscribe(({ records }) => statuses.add(records[0].status));
    await setUpJobs().capturePhoto('Hier melden');
    unsubscribe();
    expect([...statuses]).toEqual(['pending', 'processing', 'done']);
});

test('a job stores one translation, with its kind as the mode', async () => {
    const job = await setUpJobs().capturePhoto('Beste klant,\n\nUw pakket is er.', 'document');
    expect(await historyCollection.loadRecords()).toMatchObject([
        {
            id: job.translationId,
            mode: 'document',
            sourceText: job.recognizedText,
            resultText: '[en] Beste klant,\n\n[en] Uw pakket is er.',
        },
    ]);
});

test('the direction follows the recognized text', async () => {
    const job = await setUpJobs().capturePhoto('Please keep the door closed');
    expect(job.sourceLang).toBe('en');
});

test.each([
    ['EXIT', 'UITGANG', 'en'],
    ['Prinsengracht', 'Prinsengracht', 'nl'],
])('the unclear text %s, which is %s in Dutch, is translated from %s', async (text, dutchText, expected) => {
    const { capturePhoto, translateOnline } = setUpJobs();
    translateOnline.mockImplementation(async ({ target }) => ({ result: target === 'nl' ? dutchText : text, engine: 'neural' }));
    expect(await capturePhoto(text)).toMatchObject({ sourceLang: expected });
});

test('each block of a document over 5,000 characters gets its own translation', async () => {
    const { capturePhoto, translateOnline } = setUpJobs();
    const paragraphs = Array.from({ length: 200 }, (_, index) => `Dit is alinea ${index} van een heel lange brief.`);
    const job = await capturePhoto(paragraphs.join('\n\n'), 'document');
    expect(getBlocks(job.pages).map(block => block.translation)).toEqual(paragraphs.map(paragraph => `[en] ${paragraph}`));
    expect(translateOnline).toHaveBeenCalledTimes(2);
});

test('a photo taken offline is stored and stays pending', async () => {
    const { capturePhoto, files } = setUpJobs({ isOnline: false });
    const job = await capturePhoto('Hier melden');
    expect([job.status, files.listPaths()]).toEqual(['pending', [job.photoUri]]);
});

test('pending jobs run once each, oldest first, however often the connection is reported', async () => {
    const { capturePhoto, jobs, network, recognize } = setUpJobs({ isOnline: false });
    await capturePhoto('Ingang');
    await capturePhoto('Uitgang');
    network.isOnline = true;
    await Promise.all([jobs.runJobs(), jobs.runJobs(), jobs.runJobs()]);
    expect(recognize.mock.calls.map(([image]) => new TextDecoder().decode(image))).toEqual(['Ingang', 'Uitgang']);
});

test('a job waits while another one is processing', async () => {
    const { jobs, recognize } = setUpJobs();
    recognize.mockReturnValue(new Promise(() => undefined));
    await jobs.createJob(createPhoto('Ingang'), 'image', 'nl');
    await jobs.createJob(createPhoto('Uitgang'), 'image', 'nl');
    await expect.poll(() => recognize).toHaveBeenCalled();
    expect(await imageJobsCollection.loadRecords()).toMatchObject([{ status: 'pending' }, { status: 'processing' }]);
});

test('a job that was processing when the app was killed runs again', async () => {
    const killedApp = setUpJobs();
    killedApp.recognize.mockReturnValue(new Promise(() => undefined));
    const jobId = await killedApp.jobs.createJob(createPhoto('Hier melden'), 'image', 'nl');
    await expect.poll(() => killedApp.recognize).toHaveBeenCalled();
    await reloadCollections();
    await setUpJobs({ files: killedApp.files }).jobs.runJobs();
    expect(await loadJob(jobId)).toMatchObject({ status: 'done', recognizedText: 'Hier melden' });
});

test('a job that was killed right after it stored its translation stores no second one', async () => {
    const { capturePhoto, jobs } = setUpJobs();
    const job = await capturePhoto('Hier melden');
    await imageJobsCollection.putRecord({ ...job, status: 'processing', translationId: null });
    vi.setSystemTime(Date.now() + 3_600_000);
    await jobs.runJobs();
    expect(await historyCollection.loadRecords()).toMatchObject([{ id: (await loadJob(job.id)).translationId }]);
});

test('a job is pending again when the connection drops during recognition', async () => {
    const { capturePhoto, network, recognize } = setUpJobs();
    recognize.mockImplementation(async () => {
        network.isOnline = false;
        throw new ServiceError('timeout', 'No data');
    });
    expect(await capturePhoto('Hier melden')).toMatchObject({ status: 'pending', error: null });
});

test('one network error does not fail a job', async () => {
    const { capturePhoto, recognize } = setUpJobs();
    recognize.mockRejectedValueOnce(new ServiceError('network', 'Connection reset'));
    expect(await capturePhoto('Hier melden')).toMatchObject({ status: 'done' });
});

test.each([
    ['internal', 'recognition_failed'],
    ['timeout', 'unreachable'],
    ['rate_limited', 'busy'],
    ['invalid_image', 'unreadable_photo'],
])('the recognition error %s fails the job as %s', async (code, error) => {
    const { capturePhoto, recognize } = setUpJobs();
    recognize.mockRejectedValue(new ServiceError(code, 'Refused'));
    expect(await capturePhoto('Hier melden')).toMatchObject({ status: 'failed', error, translationId: null });
});

test('a photo without text fails as no_text and stores no translation', async () => {
    expect(await setUpJobs().capturePhoto('')).toMatchObject({ status: 'failed', error: 'no_text' });
    expect(await historyCollection.loadRecords()).toEqual([]);
});

test('retrying a failed translation does not upload the photo again', async () => {
    const { capturePhoto, jobs, recognize, translateOnline } = setUpJobs();
    translateOnline.mockRejectedValueOnce(new ServiceError('internal', 'Failed'));
    const job = await capturePhoto('Hier melden');
    await jobs.retryJob(job.id);
    await jobs.runJobs();
    expect([job.error, (await loadJob(job.id)).status]).toEqual(['translation_failed', 'done']);
    expect(recognize).toHaveBeenCalledOnce();
});
