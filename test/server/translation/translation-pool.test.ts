import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { NDJSON_MEDIA_TYPE } from '~/modules/api/schemas/translate';
import { assignSentences } from '~/server/translation/assign-sentences';
import { startTranslationPool } from '~/server/translation/translation-pool';
import { prepareTestModels } from '~/test/support/neural-model';
import { describeRequiring, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { createTestContext } from '~/test/support/test-context';
import { startTestServer } from '~/test/support/test-server';
import { buildLongText, buildRequest, fetchTranslation, postTranslate } from '~/test/support/translate-request';

const STATION = { text: 'Where is the station?' };
const LONG_INPUTS = buildLongText(80)
    .split(/(?<=\.) /)
    .map(text => ({ text }));

test('assignSentences gives each worker sentences of similar length', () => {
    expect(assignSentences([10, 50, 20, 20, 30], [0, 0])).toEqual([[1], [4, 2, 3, 0]]);
});

test('assignSentences skips a busy worker', () => {
    expect(assignSentences([10, 20], [500, 0])).toEqual([[], [1, 0]]);
});

test('assignSentences assigns every sentence once', () => {
    const property = fc.property(fc.array(fc.nat(500)), fc.array(fc.nat(20_000), { minLength: 1 }), (lengths, loads) => {
        expect(
            assignSentences(lengths, loads)
                .flat()
                .sort((a, b) => a - b),
        ).toEqual([...lengths.keys()]);
    });
    fc.assert(property, { seed: 1 });
});

describeRequiring([NEEDS_RESOURCES], 'translation pool', () => {
    async function setup() {
        const modelDirectory = await prepareTestModels();
        const { app, context } = await createTestContext({ WORKER_COUNT: '1' });
        onTestFinished(() => app.close());
        const onWorker = vi.fn();
        process.once('worker', onWorker);
        const pool = await startTranslationPool(modelDirectory, context);
        return { pool, thread: onWorker.mock.calls[0][0] };
    }

    test('stops the sentences of a cancelled request', async () => {
        const { pool } = await setup();
        const controller = new AbortController();
        const translations = LONG_INPUTS.map(pool.createTranslator('en-nl', controller.signal));
        await translations[0];
        controller.abort();
        await expect(Promise.all(translations)).rejects.toMatchObject({ name: 'AbortError' });
    });

    test('finishes a short request before an earlier long one', async () => {
        const { pool } = await setup();
        const longTranslations = LONG_INPUTS.map(pool.createTranslator('en-nl'));
        await longTranslations[0];
        const firstResult = await Promise.race([Promise.all(longTranslations), pool.createTranslator('en-nl')(STATION)]);
        await Promise.all(longTranslations);
        expect(firstResult).toBe('Waar is het station?');
    });

    test('fails a sentence that was sent to a killed worker', async () => {
        const { pool, thread } = await setup();
        // The thread is idle here: onnxruntime-node aborts the process when a thread is terminated during a run.
        void thread.terminate();
        await expect(pool.createTranslator('en-nl')(STATION)).rejects.toThrow(/exited/);
    });

    test('replaces a killed worker', async () => {
        const { pool, thread } = await setup();
        await thread.terminate();
        expect(await pool.createTranslator('en-nl')(STATION)).toBe('Waar is het station?');
    });
});

describeRequiring([NEEDS_RESOURCES], 'POST /translate with the neural model', () => {
    let server;
    beforeAll(async () => {
        server = await startTestServer({ WORKER_COUNT: '1' });
    });
    afterAll(() => server.close());

    test('returns the translation and its engine', async () => {
        expect(await fetchTranslation(server.url, buildRequest(STATION.text))).toEqual({
            result: 'Waar is het station?',
            engine: 'neural',
        });
    });

    test('streams one line a sentence, which concatenate to the whole result', async () => {
        const request = buildRequest(`  ${buildLongText(2)}\n\n- ${STATION.text}\n`);
        const body = await (await postTranslate(server.url, request, NDJSON_MEDIA_TYPE)).text();
        const lines = body
            .trim()
            .split('\n')
            .map(line => JSON.parse(line));
        expect(lines.map(line => line.index)).toEqual([0, 1, 2]);
        expect(lines.map(line => line.result).join('')).toBe((await fetchTranslation(server.url, request)).result);
    });

    test('gives each of 200 concurrent clients its own answer', async () => {
        const numbers = Array.from({ length: 200 }, (_, index) => String(index + 100));
        const responses = await Promise.all(
            numbers.map(number => fetchTranslation(server.url, buildRequest(`We sold ${number} tickets.`))),
        );
        expect(responses.map(response => /\d+/.exec(response.result)[0])).toEqual(numbers);
    });

    test('answers 503 with Retry-After once the queue is full', async () => {
        const responses = await Promise.all(Array.from({ length: 30 }, () => postTranslate(server.url, buildRequest(buildLongText(85)))));
        const outcomes = responses.map(response => `${response.status} ${response.headers.get('retry-after')}`);
        expect(new Set(outcomes)).toEqual(new Set(['200 null', '503 1']));
    });
});
