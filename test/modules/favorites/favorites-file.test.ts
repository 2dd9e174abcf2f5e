import * as fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { favoriteSchema } from '~/modules/favorites/favorite';
import { FavoritesFileError } from '~/modules/favorites/file-error';
import { MAX_FILE_LENGTH, parseFavorites } from '~/modules/favorites/parse-favorites';
import { serializeFavorites } from '~/modules/favorites/serialize-favorites';
import { buildFavorite } from '~/test/support/record-factories';

const NOW = new Date('2027-01-08T12:00:00Z');
const PROPERTY_OPTIONS = { seed: 8, numRuns: 500 };

const FAVORITES = [
    buildFavorite({
        article: 'het',
        example: { src: 'This is my house.', tgt: 'Dit is mijn huis.' },
        note: 'Not "thuis"; één huis,\ntwee huizen',
        card: { box: 3, dueAt: '2027-01-11T09:30:00.000Z', reviews: 4, lapses: 1 },
    }),
    buildFavorite({ word: 'fiets', lang: 'nl', translation: 'bicycle', article: 'de' }),
];

/** A file that users already have. Every later version must import it. */
const EXPORTED_FILE = [
    '\ufeff#separator:Comma',
    '#html:false',
    '#tags column:3',
    '#Word,Translation,Language,Note,Example,Example translation,Article,Box,Due,Reviews,Lapses,Created',
    'house,het huis,en,"Not ""thuis""; één huis,\ntwee huizen",This is my house.,Dit is mijn huis.,het,3,2027-01-11T09:30:00.000Z,4,1,2020-01-01T12:00:00.000Z',
    'de fiets,bicycle,nl,,,,de,1,2020-01-01T12:00:00.000Z,0,0,2020-01-01T12:00:00.000Z',
    '',
].join('\r\n');

function readRows(content, delimiter = ',') {
    return Papa.parse(content, { delimiter }).data;
}

/** Saves the exported file as a spreadsheet does, with every row padded to the same length. */
function resaveFile(config, transformRows = rows => rows) {
    const rows = readRows(EXPORTED_FILE).map(row => Array.from({ length: 12 }, (_, index) => row[index] ?? ''));
    return Papa.unparse(transformRows(rows), config);
}

describe('serializeFavorites', () => {
    test("writes Anki's options, the column names and one row a favorite", () => {
        expect(serializeFavorites(FAVORITES)).toBe(EXPORTED_FILE);
    });

    test.each(['=1+1', '+31 20', '-tje', '@home', '007', '1/2', 'May 5', "'s ochtends", 'true', 'waar', '#tag'])(
        'marks %s as text',
        word => {
            expect(readRows(serializeFavorites([buildFavorite({ word })]))[4][0]).toBe(`\u200b${word}`);
        },
    );

    test('leaves no formula for a spreadsheet that splits at semicolons', () => {
        const cells = serializeFavorites([buildFavorite({ note: 'a;=1+1;"@b\n-2' })]).split(/[;\n]"*/);
        expect(cells.filter(cell => /^[=+@-]/.test(cell))).toEqual([]);
    });

    test('writes an importable file when a note has a replacement character', () => {
        expect(parseFavorites(serializeFavorites([buildFavorite({ note: 'caf\ufffd' })]), NOW)[0].note).toBe('caf');
    });
});

describe('parseFavorites', () => {
    test.each([
        ['no change', EXPORTED_FILE],
        ['padded rows', resaveFile({})],
        ['semicolons', resaveFile({ delimiter: ';' })],
        ['tabs', resaveFile({ delimiter: '\t' })],
        ['every cell quoted', resaveFile({ quotes: true })],
        ['carriage returns', resaveFile({ newline: '\r' })],
        [
            'a title and empty rows',
            resaveFile({}, rows => [['My words', ...Array(11).fill('')], ...rows.flatMap(row => [row, row.map(() => '')])]),
        ],
        ['reversed columns', resaveFile({}, rows => rows.map(row => row.reverse()))],
        ['an extra column', resaveFile({}, rows => rows.map(row => [row[1] && 'Lesson', ...row]))],
        ['padded cells', resaveFile({}, rows => rows.map(row => row.map(cell => ` ${cell} `)))],
        ['decomposed accents', EXPORTED_FILE.normalize('NFD')],
    ])('reads the exported file with %s', (_, content) => {
        expect(parseFavorites(content, NOW)).toEqual(FAVORITES);
    });

    test('gives new cards to a plain word list', () => {
        const card = { box: 1, dueAt: NOW.toISOString(), reviews: 0, lapses: 0 };
        expect(parseFavorites('word,translation,language\nhouse,huis,EN', NOW)).toEqual([
            buildFavorite({ createdAt: NOW.toISOString(), card }),
        ]);
    });

    test.each([
        ['tooLarge', 'x'.repeat(MAX_FILE_LENGTH + 1), {}],
        ['notUtf8', Buffer.from(EXPORTED_FILE.slice(1), 'latin1').toString('utf8'), {}],
        ['notUtf8', Buffer.from('Word,Translation,Language', 'utf16le').toString('utf8'), {}],
        ['missingHeader', 'house,huis,en', {}],
        ['noRows', 'Word,Translation,Language\n,,\n', {}],
        ['unbalancedQuotes', 'Word,Translation,Language\nhouse,"huis,en\nbike,fiets,en', { rowNumber: 2 }],
        ['extraCells', 'Word,Translation,Language,Note\nhouse,huis,en,one, two', { rowNumber: 2 }],
        ['emptyCell', 'Word,Translation,Language\n\nhouse,,en', { rowNumber: 3, column: 'Translation' }],
        ['textTooLong', `Word,Translation,Language,Note\nhouse,huis,en,${'x'.repeat(1001)}`, { column: 'Note', limit: 1000 }],
        ['invalidLanguage', 'Word,Translation,Language\nHaus,huis,de', { value: 'de' }],
        ['invalidArticle', 'Word,Translation,Language,Article\nhouse,huis,en,das', { value: 'das' }],
        ['invalidBox', 'Word,Translation,Language,Box\nhouse,huis,en,6', { value: '6' }],
        ['invalidCount', 'Word,Translation,Language,Reviews\nhouse,huis,en,1.000', { column: 'Reviews' }],
        ['invalidDate', 'Word,Translation,Language,Due\nhouse,huis,en,01/02/2027', { value: '01/02/2027' }],
        ['invalidDate', 'Word,Translation,Language,Due\nhouse,huis,en,2027-02-30', { value: '2027-02-30' }],
    ])('refuses a file with the code %s', (code, content, details) => {
        expect(() => parseFavorites(content, NOW)).toThrow(expect.objectContaining({ code, details: expect.objectContaining(details) }));
    });
});

describe('properties', () => {
    const fragment = fc.constantFrom(...'=+-@#\'",;\t\n 1é😀'.match(/./gsu), 'de ', 'het ', 'huis', 'waar', '<b>', '__proto__');
    const text = fc.string({ unit: fragment }).map(value => value.trim());
    const requiredText = text.filter(Boolean);
    const timestamp = fc.integer({ min: 0, max: 4e12 }).map(time => new Date(time).toISOString());
    const favorite = fc.record({
        word: requiredText,
        lang: fc.constantFrom('en', 'nl'),
        translation: requiredText,
        article: fc.constantFrom('de', 'het', undefined),
        example: fc.option(fc.record({ src: requiredText, tgt: requiredText }), { nil: undefined }),
        note: text,
        createdAt: timestamp,
        card: fc.record({ box: fc.integer({ min: 1, max: 5 }), dueAt: timestamp, reviews: fc.nat(9999), lapses: fc.nat(9999) }),
    });

    test('any favorites survive an export and an import', () => {
        fc.assert(
            fc.property(fc.array(favorite, { minLength: 1 }), favorites => {
                expect(parseFavorites(serializeFavorites(favorites), NOW)).toEqual(favorites);
            }),
            PROPERTY_OPTIONS,
        );
    });

    test('a damaged file gives storable favorites or a FavoritesFileError', () => {
        fc.assert(
            fc.property(fc.nat(EXPORTED_FILE.length), fc.nat(20), text, (start, removedLength, insertedText) => {
                const content = EXPORTED_FILE.slice(0, start) + insertedText + EXPORTED_FILE.slice(start + removedLength);
                try {
                    return parseFavorites(content, NOW).every(parsed => favoriteSchema.safeParse({ ...parsed, id: 'a' }).success);
                } catch (error) {
                    return error instanceof FavoritesFileError;
                }
            }),
            PROPERTY_OPTIONS,
        );
    });
});
