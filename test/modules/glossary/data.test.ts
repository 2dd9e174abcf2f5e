import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { compileCues } from '~/modules/translator/glossary/cues';
import { GLOSSARY_DATA } from '~/modules/translator/glossary/glossary';
import { compilePatterns } from '~/modules/translator/glossary/pattern';
import { renderTemplate } from '~/modules/translator/glossary/template';
import { tokenizeText } from '~/modules/translator/glossary/tokenize';

const DATA_DIRECTORY = path.resolve(__dirname, '../../../modules/translator/glossary/data');

const text = z.string().regex(/^\S+( \S+)*$/);
const entrySchema = z
    .strictObject({
        source: z.union([text, z.array(text).min(2)]),
        rewrite: text.optional(),
        term: text.optional(),
        description: text.optional(),
        clause: text.optional(),
        segment: text.optional(),
        when: text.optional(),
        hints: text.optional(),
        unless: text.optional(),
    })
    .refine(entry => getTemplates(entry).length > 0, 'has no template')
    .refine(entry => [entry.rewrite, entry.term, entry.description].filter(Boolean).length <= 1, 'has templates for the same scope')
    .refine(entry => !entry.hints || (entry.unless && !entry.when), '`hints` needs `unless` and excludes `when`');

function getTemplates({ rewrite, term, description, clause, segment }) {
    return [rewrite, term, description, clause, segment].filter(Boolean);
}

function getEntries(language) {
    return Object.values(GLOSSARY_DATA[language].entriesByDomain).flat();
}

test('the glossary has at least 1,500 entries', () => {
    expect(getEntries('nl').length + getEntries('en').length).toBeGreaterThanOrEqual(1500);
});

describe.each(['nl', 'en'] as const)('%s data', language => {
    const { entriesByDomain, grammar, topics } = GLOSSARY_DATA[language];
    const entries = getEntries(language);
    const sources = entries.flatMap(entry => [entry.source].flat().map(source => ({ source, entry })));
    const filePaths = readdirSync(path.join(DATA_DIRECTORY, language)).map(name => path.join(DATA_DIRECTORY, language, name));

    test('every domain file is imported', () => {
        expect(Object.keys(entriesByDomain)).toHaveLength(filePaths.length);
    });

    test('every entry fits on one line', () => {
        expect(filePaths.filter(filePath => /^\s*\{$/m.test(readFileSync(filePath, 'utf8')))).toEqual([]);
    });

    test('every entry conforms to the schema', () => {
        expect(entries.filter(entry => !entrySchema.safeParse(entry).success)).toEqual([]);
    });

    test('every pattern has a word to replace', () => {
        const hasOnlyContext = pattern => pattern.words.every(word => word.isContext);
        expect(sources.filter(({ source }) => compilePatterns(source, language, grammar).some(hasOnlyContext))).toEqual([]);
    });

    test('every pattern word is one token', () => {
        const words = sources.flatMap(({ source }) => compilePatterns(source, language, grammar)).flatMap(pattern => pattern.words);
        const keys = new Set(words.flatMap(word => [...word.formIndexes.keys()]));
        expect([...keys].filter(key => tokenizeText(key)[0]?.key !== key.toLowerCase())).toEqual([]);
    });

    test('every template renders completely', () => {
        const captures = { isInflected: true, verbFormIndex: 4, personIndex: 5, numbers: ['1', '2'] };
        expect(entries.flatMap(getTemplates).filter(template => /[{}<>@|]/.test(renderTemplate(template, captures, grammar)))).toEqual([]);
    });

    test('a rewrite has a verb exactly when its pattern has one', () => {
        expect(sources.filter(({ source, entry }) => entry.rewrite && source.startsWith('@') !== entry.rewrite.startsWith('@'))).toEqual(
            [],
        );
    });

    test('every verb has the same number of forms', () => {
        expect(new Set(Object.values(grammar.verbs).map(forms => forms.split(' ').length)).size).toBe(1);
    });

    test('every topic that a cue names exists', () => {
        const cues = entries.flatMap(entry => [entry.when, entry.hints, entry.unless]).filter(Boolean);
        expect(() => cues.forEach(source => compileCues(source, topics))).not.toThrow();
    });

    test('no two entries have the same pattern, scope and cues', () => {
        const getScope = entry => (entry.rewrite || entry.term || entry.description ? 'anywhere' : entry.clause ? 'clause' : 'segment');
        const keys = sources.map(({ source, entry }) => [source, getScope(entry), entry.when].join(' / '));
        expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
    });
});
