import { expect, test } from 'vitest';
import { createSampleGlossary, formatPieces } from './glossary-support';

const ASSESSMENT = { source: 'aanslag', term: 'assessment', when: '*belasting*', unless: 'gewond*' };
const DISH = { source: 'uitsmijter', term: 'fried eggs', hints: '#food', unless: 'club' };

function rewriteLines(entries, lines) {
    const glossary = createSampleGlossary(entries, lines.join('\n'));
    return lines.map(line => formatPieces(glossary.rewriteSentence(line)));
}

test('an entry with `when` does not apply without a cue', () => {
    expect(rewriteLines([ASSESSMENT], ['De aanslag'])).toEqual(['De aanslag']);
});

test('a cue in another sentence supports an entry', () => {
    expect(rewriteLines([ASSESSMENT], ['Inkomstenbelasting 2026', 'Zie de aanslag.'])[1]).toBe('Zie de {assessment}.');
});

test('an entry with `hints` applies without a cue', () => {
    expect(rewriteLines([DISH], ['De uitsmijter'])).toEqual(['De {fried eggs}']);
});

test('a cue for the other sense in another sentence rejects an entry', () => {
    expect(rewriteLines([DISH], ['We gingen naar de club.', 'De uitsmijter was groot.'])[1]).toBe('De uitsmijter was groot.');
});

test('each occurrence follows its nearest cue', () => {
    const lines = [
        'Er zijn gewonden.',
        'De aanslag was zwaar.',
        'En dan nu iets heel anders.',
        'De aanslag is hoog.',
        'Wat een belasting.',
    ];
    const [, first, , second] = rewriteLines([ASSESSMENT], lines);
    expect([first, second]).toEqual(['De aanslag was zwaar.', 'De {assessment} is hoog.']);
});

test('a cue in the same sentence outweighs a nearer cue in another sentence', () => {
    const lines = ['Ik eet kaas.', 'De uitsmijter stond de hele avond voor de club.'];
    expect(rewriteLines([DISH], lines)).toEqual(lines);
});

test('of two senses, the one with the nearer cue wins', () => {
    const entries = [
        { source: 'beslag', term: 'batter', when: 'melk' },
        { source: 'beslag', term: 'seizure', when: 'deurwaarder' },
    ];
    expect(rewriteLines(entries, ['Geen melk meer na het beslag, deurwaarder'])[0]).toContain('{seizure}');
});

test.each([
    ['Parkeren op eigen risico', 'Parkeren op eigen risico'],
    ['Let op dat u nog steeds een eigen risico heeft', 'Let op dat u nog steeds een {deductible} heeft'],
])('a local cue counts only near the match: %s', (sentence, expected) => {
    expect(rewriteLines([{ source: 'eigen risico', term: 'deductible', unless: '~op' }], [sentence])).toEqual([expected]);
});

test('a sentence with a masked span still finds the cues of its text', () => {
    const glossary = createSampleGlossary([ASSESSMENT], 'Belastingdienst\nDe aanslag staat op https://example.com/a.');
    expect(formatPieces(glossary.rewriteSentence('De aanslag staat op ZX1.'))).toBe('De {assessment} staat op ZX1.');
});
