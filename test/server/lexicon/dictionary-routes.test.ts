import { expect, test, vi } from 'vitest';
import { createLexicon } from '~/modules/lexicon/lexicon';
import { Capability } from '~/server/capability';
import { registerDictionaryRoutes } from '~/server/lexicon/dictionary-routes';
import { createTestContext } from '~/test/support/test-context';
import { buildCoreLexiconReader } from '~/test/support/test-lexicon';

const lexicon = createLexicon(buildCoreLexiconReader());

async function setup(modelOutput?: string) {
    const { app } = await createTestContext();
    const translateWithModel = vi.fn(async () => modelOutput);
    registerDictionaryRoutes(app, new Capability('dictionary', Promise.resolve(lexicon), app.log), translateWithModel);
    const requestEntry = (word: string, lang: string) => app.inject({ url: '/dictionary', query: { word, lang } });
    return { app, translateWithModel, requestEntry };
}

test('a Dutch noun has its article as a headword', async () => {
    const { requestEntry } = await setup();
    expect((await requestEntry('Huizen.', 'nl')).json()).toMatchObject({ headword: 'huis', lang: 'nl', article: 'het' });
});

test('the model is not asked for a word that has an entry', async () => {
    const { requestEntry, translateWithModel } = await setup();
    await requestEntry('house', 'en');
    expect(translateWithModel).not.toHaveBeenCalled();
});

test("a word in no source gets the model's translation, marked as such", async () => {
    const { requestEntry } = await setup('wasbeer');
    expect((await requestEntry('raccoon?', 'en')).json()).toMatchObject({
        headword: 'raccoon',
        senses: [{ translation: 'wasbeer', partOfSpeech: null, examples: [] }],
        isMachineTranslated: true,
    });
});

test("a compound keeps its parts beside the model's translation, in lower case", async () => {
    const { requestEntry } = await setup('bike Key');
    expect((await requestEntry('fietssleutel', 'nl')).json()).toMatchObject({
        article: 'de',
        senses: [{ translation: 'bike key' }],
        parts: [{ word: 'fiets' }, { word: 'sleutel' }],
        isMachineTranslated: true,
    });
});

test('without a model, an unknown word has no senses', async () => {
    const { requestEntry } = await setup();
    expect((await requestEntry('blorpt', 'en')).json()).toEqual({ headword: 'blorpt', lang: 'en', senses: [] });
});

test.each([
    ['an empty word', ' ', 'en'],
    ['a word over 40 characters', 'x'.repeat(41), 'en'],
    ['another language', 'Haus', 'de'],
])('%s is refused', async (_, word, lang) => {
    const { requestEntry } = await setup();
    expect((await requestEntry(word, lang)).statusCode).toBe(400);
});

test('suggestions complete a prefix', async () => {
    const { app } = await setup();
    const response = await app.inject('/dictionary/suggestions?word=umbr&lang=en');
    expect(response.json()).toEqual({ suggestions: [{ word: 'umbrella', translation: 'paraplu' }] });
});
