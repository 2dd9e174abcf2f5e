import { describe, expect, test } from 'vitest';
import { createSearchIndex, getExcerpt, getSearchTerms } from '~/utils/text-search';

describe('createSearchIndex', () => {
    const records = [
        ["I'm in the café", 'Ik ben in het café'],
        ['One (1) ticket', 'Eén kaartje'],
    ];
    const { filterRecords } = createSearchIndex(record => record);

    test.each([
        ['', [0, 1]],
        ['CAFE', [0]],
        ['één', [1]],
        ['kaartje ticket ', [1]],
        ['I’m', [0]],
        ['(1', [1]],
        ['.*', []],
        ['café ticket', []],
    ])('the query "%s" matches the records %j', (query, expectedIndexes) => {
        expect(filterRecords(records, getSearchTerms(query))).toEqual(expectedIndexes.map(index => records[index]));
    });
});

describe('getExcerpt', () => {
    const letter = 'Geachte mevrouw Smit,\n\nU kunt binnen zes weken bezwaar maken.';

    test('joins the lines of the start of the text', () => {
        expect(getExcerpt(letter, ['smit'])).toBe('Geachte mevrouw Smit, U kunt binnen zes weken bezwaar maken.');
    });

    test('starts at a word shortly before a match that would be out of view', () => {
        expect(getExcerpt(letter, ['bezwaar'])).toBe('…zes weken bezwaar maken.');
    });
});
