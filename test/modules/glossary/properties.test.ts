import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGlossary, GLOSSARY_DATA } from '~/modules/translator/glossary/glossary';
import { createGlossaryFactory } from '~/modules/translator/glossary/glossary-factory';
import { formatPieces } from './glossary-support';

const RUN_OPTIONS = { seed: 7, numRuns: 1000 };

describe.each(['nl', 'en'] as const)('generated %s sentences', language => {
    const data = GLOSSARY_DATA[language];
    const entries = Object.values(data.entriesByDomain).flat();
    const phrases = entries.map(entry => [entry.source].flat()[0].replace(/\|\S*|\+e?|[[\]()<>@^$?]/g, ''));
    const phrase = fc.constantFrom(...phrases);
    const otherWord = fc.constantFrom('constructor', '__proto__', 'ZX1', '12,50', 'echt', 'please', 'é', '$&');
    const separator = fc.constantFrom(' ', ' ', ', ', '-', '. ', '? ', ' 🎂 ', ' € ', ' (', ') ', '"');
    const sentence = fc.array(fc.tuple(fc.oneof(phrase, otherWord), separator), { maxLength: 6 }).map(parts => parts.flat().join(''));

    test('without rewrites, the pieces concatenate to the sentence', () => {
        const entriesByDomain = { all: entries.filter(entry => entry.rewrite === undefined) };
        const createTextGlossary = createGlossaryFactory({ ...data, entriesByDomain }, language);
        const property = fc.property(fc.oneof(sentence, fc.string({ unit: 'binary' })), text => {
            const pieces = createTextGlossary(text).rewriteSentence(text);
            expect(pieces.map(piece => piece.text).join('')).toBe(text);
        });
        fc.assert(property, RUN_OPTIONS);
    });

    test('emoji, currency signs and placeholders survive', () => {
        const findSymbols = text => text.match(/🎂|€|ZX1/gu);
        const property = fc.property(sentence, text => {
            expect(findSymbols(formatPieces(createGlossary(text, language).rewriteSentence(text)))).toEqual(findSymbols(text));
        });
        fc.assert(property, RUN_OPTIONS);
    });

    test('no template syntax reaches the result', () => {
        const property = fc.property(sentence, text => {
            const pieces = createGlossary(text, language).rewriteSentence(text);
            expect(pieces.map(piece => piece.translation ?? piece.text).join('')).not.toMatch(/[{}<>@|]|undefined/);
        });
        fc.assert(property, RUN_OPTIONS);
    });
});
