import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitIntoChunks } from '~/modules/translator/segmentation/split-into-chunks';
import { languageArbitrary, PROPERTY_OPTIONS, textArbitrary } from './pipeline-support';

const maxLengthArbitrary = fc.integer({ min: 2, max: 120 });

test('chunks concatenate to the input', () => {
    const property = fc.property(textArbitrary, languageArbitrary, maxLengthArbitrary, (text, language, maxLength) => {
        expect(splitIntoChunks(text, language, maxLength).join('')).toBe(text);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('no chunk exceeds maxLength', () => {
    const property = fc.property(textArbitrary, languageArbitrary, maxLengthArbitrary, (text, language, maxLength) => {
        expect(splitIntoChunks(text, language, maxLength).filter(chunk => chunk.length > maxLength)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('a paragraph break is preferred to a later sentence end', () => {
    expect(splitIntoChunks('One.\n\nTwo here. Three here.', 'en', 22)).toEqual(['One.\n\n', 'Two here. Three here.']);
});

test('a longer paragraph is split between sentences', () => {
    expect(splitIntoChunks('I am here. Mr. Cook is not.', 'en', 20)).toEqual(['I am here. ', 'Mr. Cook is not.']);
});

test('a list marker stays with its line', () => {
    expect(splitIntoChunks('- milk\n- bread', 'en', 10)).toEqual(['- milk\n', '- bread']);
});

test('a surrogate pair is not split', () => {
    expect(splitIntoChunks('😀😀', 'en', 3)).toEqual(['😀', '😀']);
});
