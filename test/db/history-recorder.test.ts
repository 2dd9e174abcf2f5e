import * as fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { createHistoryRecorder } from '~/components/translate/history-recorder';
import { clearHistory, historyCollection } from '~/db/repositories/history.repository';
import { fakeStorage } from '~/test/fakes/android-async-storage';
import { resetStorage } from '~/test/support/storage';

vi.mock('@react-native-async-storage/async-storage', () => import('~/test/fakes/android-async-storage'));

const QUESTION = 'Where is the station?';

beforeEach(resetStorage);

/** Returns a source box in which every input event is followed by a pause, and so by a translation. */
function setup() {
    const recorder = createHistoryRecorder();
    let text = '';

    function recordText(isSubmitted: boolean) {
        const outcome = { result: `[nl] ${text}`, engine: 'online', isApproximate: false } as const;
        return recorder.recordTranslation({ input: { text, source: 'en', mode: 'text' }, outcome, isSubmitted });
    }

    async function setText(nextText: string) {
        recorder.trackEdit(text, nextText);
        text = nextText;
        if (text.trim() !== '') {
            await recordText(false);
        }
    }

    async function typeText(characters: string) {
        for (const character of characters) {
            await setText(text + character);
        }
    }

    async function eraseCharacters(count: number) {
        for (let index = 0; index < count; index++) {
            await setText(text.slice(0, -1));
        }
    }

    return { recorder, setText, typeText, eraseCharacters, submitText: () => recordText(true) };
}

async function readSourceTexts() {
    return (await historyCollection.loadRecords()).map(item => item.sourceText).sort();
}

test('slow typing leaves one item', async () => {
    await setup().typeText(`${QUESTION} My train leaves at 8.30.`);

    expect(await readSourceTexts()).toEqual([`${QUESTION} My train leaves at 8.30.`]);
});

test('slow typing leaves one item when wrong letters are typed and deleted', async () => {
    const typingErrors = fc.dictionary(fc.integer({ min: 1, max: QUESTION.length - 1 }).map(String), fc.stringMatching(/^[a-z]$/));
    const property = fc.asyncProperty(typingErrors, async wrongLetters => {
        await resetStorage();
        const { typeText, eraseCharacters } = setup();

        for (const [index, character] of [...QUESTION].entries()) {
            const wrongLetter = wrongLetters[index] ?? '';
            await typeText(wrongLetter);
            await eraseCharacters(wrongLetter.length);
            await typeText(character);
        }

        expect(await readSourceTexts()).toEqual([QUESTION]);
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('deleting back to an earlier error and retyping leaves one item', async () => {
    const { typeText, eraseCharacters } = setup();
    await typeText('Where is teh station');

    await eraseCharacters('eh station'.length);
    await typeText('he station?');

    expect(await readSourceTexts()).toEqual([QUESTION]);
});

test('erasing a text does not shorten its item', async () => {
    const { typeText, eraseCharacters } = setup();
    await typeText(QUESTION);

    await eraseCharacters(QUESTION.length);

    expect(await readSourceTexts()).toEqual([QUESTION]);
});

test('a different ending is another item', async () => {
    const { typeText, eraseCharacters } = setup();
    await typeText(QUESTION);

    await eraseCharacters('station?'.length);
    await typeText('store?');

    expect(await readSourceTexts()).toEqual([QUESTION, 'Where is the store?']);
});

test('a text typed into the emptied box does not replace the earlier text that it starts with', async () => {
    const { setText, typeText } = setup();
    await typeText('Good morning');

    await setText('');
    await typeText('Good morning, sir');

    expect(await readSourceTexts()).toEqual(['Good morning', 'Good morning, sir']);
});

test('a text pasted over a similar word is another item', async () => {
    const { setText, typeText } = setup();
    await typeText('cat');

    await setText('can you help me?');

    expect(await readSourceTexts()).toEqual(['can you help me?', 'cat']);
});

test('a text typed over a similar word is another item', async () => {
    const { setText, typeText } = setup();
    await typeText('cat');

    await setText('c');
    await typeText('an you help me?');

    expect(await readSourceTexts()).toEqual(['can you help me?', 'cat']);
});

test.each([
    ['water', 'wine', 'waterfall'],
    ['Good morning', 'Good evening', 'Good mornings'],
])('"%s" is not replaced once "%s" has followed it', async (...texts) => {
    const { setText } = setup();

    for (const text of texts) {
        await setText(text);
    }

    expect(await readSourceTexts()).toEqual([...texts].sort());
});

test('a submitted word is not replaced by a longer one', async () => {
    const { typeText, submitText } = setup();
    await typeText('car');
    await submitText();

    await typeText('d');

    expect(await readSourceTexts()).toEqual(['car', 'card']);
});

test('the rest of an erased text is added when it is submitted', async () => {
    const { setText, submitText } = setup();
    await setText(`${QUESTION} I am late.`);

    await setText(QUESTION);
    await submitText();

    expect(await readSourceTexts()).toEqual([QUESTION, `${QUESTION} I am late.`]);
});

test('typing on after the history was cleared adds an item', async () => {
    const { typeText } = setup();
    await typeText('Where is');
    await clearHistory();

    await typeText(' the station?');

    expect(await readSourceTexts()).toEqual([QUESTION]);
});

test('recording goes on after a failed write', async () => {
    const { typeText } = setup();
    await typeText('Where');
    fakeStorage.failsWrites = true;
    await typeText(' is');
    fakeStorage.failsWrites = false;

    await typeText(' the station?');

    expect(await readSourceTexts()).toEqual([QUESTION]);
});
