import Papa from 'papaparse';
import type { NewFavorite } from './favorite';
import { FavoritesFileError } from './file-error';
import { COLUMNS, hasDecodingArtifacts, unescapeText, type Column } from './file-format';
import { parseRow } from './parse-row';

/** About 50,000 favorites. */
export const MAX_FILE_LENGTH = 10_000_000;

const REQUIRED_COLUMNS: Column[] = ['Word', 'Translation', 'Language'];
const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 10_000;

interface Header {
    delimiter: string;
    rowIndex: number;
    cellCount: number;
    columnIndexes: Map<Column, number>;
}

function normalizeColumnName(name: string): string {
    return name.toLowerCase().replace(/[^a-z]/g, '');
}

function findColumnIndexes(row: string[]): Map<Column, number> {
    const names = row.map(normalizeColumnName);
    const indexes = COLUMNS.map(column => [column, names.indexOf(normalizeColumnName(column))] as const);
    return new Map(indexes.filter(([, index]) => index >= 0));
}

/** Papa's own delimiter detection needs rows of equal length, which Anki's option lines are not. */
function findHeader(text: string): Header {
    for (const delimiter of DELIMITERS) {
        const { data: rows } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
        for (const [rowIndex, row] of rows.entries()) {
            const columnIndexes = findColumnIndexes(row);
            if (REQUIRED_COLUMNS.every(column => columnIndexes.has(column))) {
                return { delimiter, rowIndex, cellCount: row.length, columnIndexes };
            }
        }
    }
    throw new FavoritesFileError('missingHeader');
}

/** Reads the output of `serializeFavorites`, also after a spreadsheet saved it. Throws a `FavoritesFileError` at the first invalid row. */
export function parseFavorites(content: string, now: Date): NewFavorite[] {
    if (content.length > MAX_FILE_LENGTH) {
        throw new FavoritesFileError('tooLarge');
    }
    if (hasDecodingArtifacts(content)) {
        throw new FavoritesFileError('notUtf8');
    }
    const text = content.replace(/\r\n?/g, '\n').normalize();
    const header = findHeader(text);
    const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
    if (errors.length > 0) {
        throw new FavoritesFileError('unbalancedQuotes', { rowNumber: (errors[0].row ?? 0) + 1 });
    }

    const favorites: NewFavorite[] = [];
    for (let rowIndex = header.rowIndex + 1; rowIndex < rows.length; rowIndex++) {
        const rowNumber = rowIndex + 1;
        const cells = rows[rowIndex].map(cell => unescapeText(cell).trim());
        if (cells.slice(header.cellCount).some(Boolean)) {
            throw new FavoritesFileError('extraCells', { rowNumber });
        }
        if (cells.some(Boolean)) {
            favorites.push(parseRow(column => cells[header.columnIndexes.get(column) ?? -1] ?? '', rowNumber, now));
        }
    }
    if (favorites.length === 0) {
        throw new FavoritesFileError('noRows');
    }
    return favorites;
}
