import { json } from 'node:stream/consumers';
import { afterEach, expect, test, vi } from 'vitest';
import { translateText } from '~/modules/translator/translate-text';
import { LlmClient } from '~/server/llm/llm-client';
import { createLlmEngine } from '~/server/llm/llm-engine';
import { collectLines, joinResults } from '~/server/translation/translation-engine';
import { startLoopbackServer } from '~/test/support/loopback-server';
import { buildRequest } from '~/test/support/translate-request';

const STATEMENT = 'The parcel weighs 25 kilos and arrives on Monday.';
const QUESTION = 'Which city is the capital of France?';
const MACHINE_TRANSLATIONS = new Map([
    [STATEMENT, 'Het pakket weegt 25 kilo en komt op maandag aan.'],
    [QUESTION, 'Welke stad is de hoofdstad van Frankrijk?'],
]);
const LLM_TRANSLATION = 'Het pakje weegt 25 kilo en komt maandag.';

function buildCompletion(content, finishReason = 'stop') {
    return JSON.stringify({ choices: [{ message: { content }, finish_reason: finishReason }] });
}

async function translateWithFakeModel(request, _signal, onLine) {
    const translateSentence = async ({ text }) => MACHINE_TRANSLATIONS.get(text);
    await translateText(request, translateSentence, segment => onLine({ ...segment, engine: 'neural' }));
}

async function setup(respond = response => response.end(buildCompletion(LLM_TRANSLATION)), basePath = '/v1') {
    const chatRequests = [];
    const url = await startLoopbackServer(async (request, response) => {
        chatRequests.push({ url: request.url, ...(await json(request)) });
        respond(response);
    });
    const engine = createLlmEngine(new LlmClient(url + basePath, 'test-model', { warn: vi.fn() }), translateWithFakeModel);
    async function translateRequest(text, fields = {}, signal = new AbortController().signal) {
        const lines = await collectLines(engine, { ...buildRequest(text), ...fields }, signal);
        return { result: joinResults(lines), engines: lines.map(line => line.engine) };
    }
    return { chatRequests, translateRequest };
}

afterEach(() => vi.useRealTimers().unstubAllEnvs());

test("returns the LLM's translation with the source's outer white space", async () => {
    const { translateRequest } = await setup();
    expect(await translateRequest(`  ${STATEMENT}\n`)).toEqual({ result: `  ${LLM_TRANSLATION}\n`, engines: ['llm'] });
});

test.each(['', '/', '/v1', '/v1/'])('requests /v1/chat/completions for the base path "%s"', async basePath => {
    const { translateRequest, chatRequests } = await setup(undefined, basePath);
    await translateRequest(STATEMENT);
    expect(chatRequests).toMatchObject([{ url: '/v1/chat/completions', model: 'test-model' }]);
});

test('sends the previous paragraph and its translation as context', async () => {
    const { translateRequest, chatRequests } = await setup();
    await translateRequest(`${STATEMENT}\n\n${QUESTION}`);
    expect(chatRequests[1].messages.slice(1)).toEqual([
        { role: 'user', content: STATEMENT },
        { role: 'assistant', content: LLM_TRANSLATION },
        { role: 'user', content: QUESTION },
    ]);
});

test('falls back for the faulty paragraph only', async () => {
    const { translateRequest } = await setup();
    expect(await translateRequest(`${STATEMENT}\n\n${QUESTION}`)).toEqual({
        result: `${LLM_TRANSLATION}\n\n${MACHINE_TRANSLATIONS.get(QUESTION)}`,
        engines: ['llm', 'neural'],
    });
});

test('puts the formality in the instructions', async () => {
    const { translateRequest, chatRequests } = await setup();
    await translateRequest(STATEMENT, { formality: 'formal' });
    expect(chatRequests[0].messages[0].content).toContain('"u" and "uw"');
});

test('sends no request with skipLlm', async () => {
    const { translateRequest, chatRequests } = await setup();
    await translateRequest(STATEMENT, { skipLlm: true });
    expect(chatRequests).toEqual([]);
});

test("removes a reasoning model's think block", async () => {
    const { translateRequest } = await setup(response => response.end(buildCompletion(`<think>Hmm.</think>\n${LLM_TRANSLATION}`)));
    expect((await translateRequest(STATEMENT)).result).toBe(LLM_TRANSLATION);
});

test.each([
    ['a 404 for a missing model', response => response.writeHead(404).end()],
    ['a 500', response => response.writeHead(500).end()],
    ['an error body', response => response.end('{"error":{"message":"out of memory"}}')],
    ['a dropped connection', response => response.destroy()],
    ['a truncated reply', response => response.end(buildCompletion(LLM_TRANSLATION, 'length'))],
    ['a timeout', () => undefined],
])('falls back to the neural model on %s', async (_name, respond) => {
    const { translateRequest } = await setup(respond);
    expect(await translateRequest(STATEMENT)).toEqual({ result: MACHINE_TRANSLATIONS.get(STATEMENT), engines: ['neural'] });
});

test.each([
    ['is empty', STATEMENT, ' '],
    ['echoes the source', STATEMENT, STATEMENT],
    ['answers the question', QUESTION, 'De hoofdstad van Frankrijk is Parijs.'],
    ['translates and then answers', QUESTION, 'Welke stad is de hoofdstad van Frankrijk? Parijs.'],
    ['responds to the statement', STATEMENT, 'Fijn om te horen, 25 is best veel om te tillen.'],
    ['starts with commentary', STATEMENT, `Vertaling: ${LLM_TRANSLATION}`],
    ['starts with an acknowledgement', STATEMENT, `Sure! ${LLM_TRANSLATION}`],
    ['ends with a note', STATEMENT, `${LLM_TRANSLATION} (informal)`],
    ['is in quotation marks', STATEMENT, `"${LLM_TRANSLATION}"`],
    ['omits a clause', STATEMENT, 'Het pakje weegt 25 kg.'],
    ['loses a number', STATEMENT, 'Het pakje weegt 52 kilo en komt maandag.'],
])('falls back to the neural model when the reply %s', async (_name, text, reply) => {
    const { translateRequest } = await setup(response => response.end(buildCompletion(reply)));
    expect(await translateRequest(text)).toEqual({ result: MACHINE_TRANSLATIONS.get(text), engines: ['neural'] });
});

test('sends no further request to a server that failed', async () => {
    const { translateRequest, chatRequests } = await setup(response => response.destroy());
    await translateRequest(STATEMENT);
    await translateRequest(QUESTION);
    expect(chatRequests).toHaveLength(1);
});

test('tries a failed server again after 30 s', async () => {
    const { translateRequest, chatRequests } = await setup(response => response.destroy());
    await translateRequest(STATEMENT);
    vi.setSystemTime(Date.now() + 30_001);
    await translateRequest(QUESTION);
    expect(chatRequests).toHaveLength(2);
});

test('does not count a cancelled request as a failure', async () => {
    const { translateRequest } = await setup();
    await expect(translateRequest(STATEMENT, {}, AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
    expect((await translateRequest(STATEMENT)).engines).toEqual(['llm']);
});

test('does not send the text through the proxy of the environment', async () => {
    const handleProxyRequest = vi.fn((_request, response) => response.end());
    vi.stubEnv('http_proxy', await startLoopbackServer(handleProxyRequest));
    vi.stubEnv('no_proxy', 'pontje.example');
    const { translateRequest } = await setup();

    await translateRequest(STATEMENT);

    expect(handleProxyRequest).not.toHaveBeenCalled();
});
