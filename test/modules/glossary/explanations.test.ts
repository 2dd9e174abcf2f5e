import { expect, test } from 'vitest';
import { createSampleGlossary, formatPieces } from './glossary-support';

const ENTRIES = [
    { source: 'snert', description: 'pea soup' },
    { source: 'uwv', term: 'benefits agency (UWV)' },
];

function rewriteSentences(sentences: string[]) {
    const glossary = createSampleGlossary(ENTRIES, sentences.join(' '));
    return sentences.map(sentence => formatPieces(glossary.rewriteSentence(sentence)));
}

test('a dish is described at its first occurrence only', () => {
    expect(rewriteSentences(['Ik eet snert.', 'De snert is heet.'])).toEqual(['Ik eet {snert (pea soup)}.', 'De {snert} is heet.']);
});

test('an acronym is expanded at its first occurrence only', () => {
    expect(rewriteSentences(['Bel het UWV.', 'Het UWV betaalt.'])).toEqual(['Bel het {benefits agency (UWV)}.', 'Het {UWV} betaalt.']);
});

test('a sentence that is translated again keeps its explanation', () => {
    expect(rewriteSentences(['Ik eet snert.', 'Ik eet snert.'])[1]).toBe('Ik eet {snert (pea soup)}.');
});
