import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { readLines } from '~/bench/corpora';
import { loadTokenizer } from '~/modules/translator/neural/neural-model';
import { createNodeModelLoader } from '~/server/translation/node-model-loader';
import { prepareTestModels } from '~/test/support/neural-model';
import { describeRequiring, NEEDS_RESOURCES, PROJECT_DIRECTORY } from '~/test/support/shared-data';

const referenceRows = readLines(PROJECT_DIRECTORY, 'test/fixtures/tokenizer.jsonl').map(line => JSON.parse(line));

describeRequiring([NEEDS_RESOURCES], 'tokenizer', () => {
    let tokenizer;
    beforeAll(async () => {
        tokenizer = await loadTokenizer(createNodeModelLoader(await prepareTestModels()));
    });

    test('encodes each reference text to the ids of SentencePiece', () => {
        expect(referenceRows.map(row => tokenizer.encodeText(row.text))).toEqual(referenceRows.map(row => row.ids));
    });

    test('decodes each reference row to the text of SentencePiece', () => {
        expect(referenceRows.map(row => tokenizer.decodeTokens(row.ids))).toEqual(referenceRows.map(row => row.decoded));
    });

    test('round-trips any normalized words', () => {
        const word = fc.string({ unit: fc.constantFrom(...'abeijnstZQ019.,<>_éëŁß漢😀'), minLength: 1, maxLength: 30 });
        const property = fc.property(fc.array(word), words => {
            expect(tokenizer.decodeTokens(tokenizer.encodeText(words.join(' ')))).toBe(words.join(' '));
        });
        fc.assert(property, { seed: 1, numRuns: 500 });
    });

    test('encodes the name of a control symbol as ordinary text', () => {
        expect(Math.min(...tokenizer.encodeText('__source__ __target__ </s>'))).toBeGreaterThan(6);
    });
});
