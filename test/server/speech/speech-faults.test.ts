import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MAX_QUEUE_LENGTH } from '~/server/speech/process/process-supervisor';
import { describeRequiring, NEEDS_EVALUATION_DATA } from '~/test/support/shared-data';
import { readSpeechSamples } from '~/test/support/speech-clips';
import { STUB_TRANSCRIPTS } from '~/test/support/speech-models';
import { createSpeechServer, findChildProcessId, type SpeechServer } from './speech-server';

/** Takes several seconds to synthesize. */
const LONG_TEXT = 'The ferry leaves at half past three. '.repeat(130);

describeRequiring([NEEDS_EVALUATION_DATA], 'the speech routes under faults and load', () => {
    let server: SpeechServer;
    beforeEach(async () => void (server = await createSpeechServer()));
    afterEach(() => server.app.close());

    /** Resolves once the synthesis process works on the request. */
    async function startLongSynthesis(signal?: AbortSignal) {
        const runRequest = vi.spyOn(server.synthesis.getService(), 'runRequest');
        const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
        const body = JSON.stringify({ text: LONG_TEXT, lang: 'en' });
        const response = fetch(`${url}/speech/synthesize`, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body,
            signal,
        });
        response.catch(() => undefined);
        await vi.waitFor(() => expect(runRequest).toHaveBeenCalled(), 30_000);
        return { response, job: runRequest.mock.results[0].value };
    }

    test('killing the speech process fails only the request in flight', async () => {
        const { response } = await startLongSynthesis();
        const nextResponse = server.synthesizeText('Hello.').then(({ statusCode }) => statusCode);
        process.kill(findChildProcessId('synthesis-process.ts')!, 'SIGKILL');

        expect(await (await response).json()).toMatchObject({ error: { code: 'interrupted' } });
        expect(await nextResponse).toBe(200);
    });

    test('a client that disconnects cancels its synthesis', async () => {
        const client = new AbortController();
        const { job } = await startLongSynthesis(client.signal);
        client.abort();
        await expect(job).rejects.toMatchObject({ name: 'AbortError' });
    });

    test('each request of a burst gets its transcript or a 503 with Retry-After', async () => {
        const samples = readSpeechSamples();
        const responses = await Promise.all(Array.from({ length: 5 * MAX_QUEUE_LENGTH }, () => server.transcribeSamples(samples)));
        const outcomes = responses.map(response => `${response.statusCode} ${response.json().text ?? response.headers['retry-after']}`);
        expect(new Set(outcomes)).toEqual(new Set([`200 ${STUB_TRANSCRIPTS.en}`, '503 1']));
    });
});
