import Papa from 'papaparse';
import { formatWithArticle, getFavoriteSides, type NewFavorite } from './favorite';
import { COLUMNS, escapeText, type Column } from './file-format';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

/** Anki reads the first three lines as import options, and skips the column names as a comment. */
const HEADER_LINES = ['#separator:Comma', '#html:false', `#tags column:${COLUMNS.indexOf('Language') + 1}`, `#${COLUMNS.join(',')}`];

function buildRow(favorite: NewFavorite): (string | number)[] {
    const { lang, example, card } = favorite;
    const [source, target] = getFavoriteSides(favorite, lang);
    const cells: Record<Column, string | number> = {
        Word: escapeText(formatWithArticle(source)),
        Translation: escapeText(formatWithArticle(target)),
        Language: lang,
        Note: escapeText(favorite.note),
        Example: escapeText(example?.src ?? ''),
        'Example translation': escapeText(example?.tgt ?? ''),
        Article: favorite.article ?? '',
        Box: card.box,
        Due: card.dueAt,
        Reviews: card.reviews,
        Lapses: card.lapses,
        Created: favorite.createdAt,
    };
    return COLUMNS.map(column => cells[column]);
}

/** Returns the content of a CSV file for Anki, spreadsheets and `parseFavorites`. */
export function serializeFavorites(favorites: readonly NewFavorite[]): string {
    const rows = Papa.unparse(favorites.map(buildRow), { newline: NEWLINE });
    return BYTE_ORDER_MARK + [...HEADER_LINES, rows].join(NEWLINE) + NEWLINE;
}
