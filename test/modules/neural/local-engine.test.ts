import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { computeChrf } from '~/bench/chrf';
import { readFlores } from '~/bench/corpora';
import { createLocalEngine } from '~/modules/translator/neural/local-engine';
import { END_TOKEN_ID } from '~/modules/translator/neural/tokenizer';
import { createNodeModelLoader } from '~/server/translation/node-model-loader';
import { prepareTestModels } from '~/test/support/neural-model';
import { describeRequiring, EVALUATION_DIRECTORY, NEEDS_EVALUATION_DATA, NEEDS_RESOURCES } from '~/test/support/shared-data';

const STATION = { text: 'Where is the station?' };
const TO_FORMAL = { avoided: ['je', 'Je'], preferred: ['u', 'U', 'uw'] };

async function setup() {
    const loader = createNodeModelLoader(await prepareTestModels());
    const sessions = [];
    const createSession = vi.fn(async (graphFile, weightsFile) => {
        const session = await loader.createSession(graphFile, weightsFile);
        sessions.push({ run: vi.spyOn(session, 'run'), release: vi.spyOn(session, 'release') });
        return session;
    });
    const engine = createLocalEngine({ ...loader, createSession });
    onTestFinished(() => engine.release());
    return { engine, sessions, createSession, translateSentence: engine.createTranslator('en-nl') };
}

describeRequiring([NEEDS_RESOURCES], 'local engine', () => {
    test('translates Dutch to English', async () => {
        const { engine } = await setup();
        expect(await engine.createTranslator('nl-en')({ text: 'De trein is te laat.' })).toMatch(/^The train is (too )?late\.$/);
    });

    test('continues a target prefix and omits it', async () => {
        const { translateSentence } = await setup();
        const translation = await translateSentence({ text: 'Thank you, sir. Can you help me?', targetPrefix: 'Dank u, meneer.' });
        expect(translation).toMatch(/^Kunt u m(e|ij) helpen\?$/);
    });

    test('substitutes the preferred word that fits each position', async () => {
        const { translateSentence } = await setup();
        expect(await translateSentence({ text: 'You lost your key.', substitution: TO_FORMAL })).toMatch(/^U \w+ uw sleutel/);
    });

    test('keeps a word that only starts with an avoided word', async () => {
        const { translateSentence } = await setup();
        expect(await translateSentence({ text: 'My name is Jeppe.', substitution: TO_FORMAL })).toContain('Jeppe');
    });

    test("keeps one sentence's substitution out of the other rows of its batch", async () => {
        const { translateSentence, sessions } = await setup();
        // The first sentence is decoded alone, and the other two form a batch.
        await Promise.all(
            [STATION, { text: 'You are late.' }, { text: 'You lost your key.', substitution: TO_FORMAL }].map(translateSentence),
        );
        const watchedIds = sessions[1].run.mock.calls.map(([feeds]) => feeds.watched_ids).find(tensor => tensor.dims[0] === 2);
        expect(new Set(watchedIds.data.subarray(0, watchedIds.dims[1]))).toEqual(new Set([END_TOKEN_ID]));
    });

    test('returns an empty translation for a source over the token limit', async () => {
        const { translateSentence } = await setup();
        expect(await translateSentence({ text: 'word '.repeat(300) })).toBe('');
    });

    test('rejects pending sentences when the signal aborts', async () => {
        const { engine } = await setup();
        const controller = new AbortController();
        const translation = engine.createTranslator('en-nl', controller.signal)(STATION);
        controller.abort();
        await expect(translation).rejects.toMatchObject({ name: 'AbortError' });
    });

    test('answers a repeated input from the cache', async () => {
        const { translateSentence, sessions } = await setup();
        await translateSentence(STATION);
        await translateSentence(STATION);
        expect(sessions[0].run).toHaveBeenCalledTimes(1);
    });

    test('keys the cache on the substitution too', async () => {
        const { translateSentence } = await setup();
        const informal = await translateSentence({ text: 'You lost your key.' });
        expect(await translateSentence({ text: 'You lost your key.', substitution: TO_FORMAL })).not.toBe(informal);
    });

    test('releases one direction when it loads the other', async () => {
        const { engine, translateSentence, sessions } = await setup();
        await translateSentence(STATION);
        await engine.createTranslator('nl-en')({ text: 'Hallo' });
        expect(sessions.map(session => session.release.mock.calls.length)).toEqual([1, 1, 0, 0]);
    });

    test('finishes a running translation before it releases the model', async () => {
        const { engine, translateSentence } = await setup();
        const [translation] = await Promise.all([translateSentence(STATION), engine.release()]);
        expect(translation).toBe('Waar is het station?');
    });

    test('loads again after a failed load', async () => {
        const { translateSentence, createSession } = await setup();
        createSession.mockRejectedValueOnce(new Error('Out of memory'));
        await expect(translateSentence(STATION)).rejects.toThrow('Out of memory');
        expect(await translateSentence(STATION)).toBe('Waar is het station?');
    });
});

describeRequiring([NEEDS_RESOURCES, NEEDS_EVALUATION_DATA], 'local engine on FLORES dev', () => {
    const SENTENCE_COUNT = 60;
    let sentences;
    beforeAll(() => {
        sentences = readFlores(EVALUATION_DIRECTORY).en.slice(0, SENTENCE_COUNT);
    });

    test('translates a sentence identically alone and in a batch', async () => {
        const [batched, single] = [await setup(), await setup()];
        const singleResults = [];
        for (const text of sentences) {
            singleResults.push(await single.translateSentence({ text }));
        }
        expect(await Promise.all(sentences.map(text => batched.translateSentence({ text })))).toEqual(singleResults);
    });

    test("reproduces the output of Firefox's engine", async () => {
        const { translateSentence } = await setup();
        const results = await Promise.all(sentences.map(text => translateSentence({ text })));
        expect(computeChrf(results, readFlores(EVALUATION_DIRECTORY, 'firefox').nl)).toBeGreaterThan(94);
    });
});
