import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { articleSchema, type Article } from '~/modules/api/schemas/dictionary';
import { cardStateSchema, createCard } from '~/modules/flashcards/leitner';
import { languageSchema } from '~/modules/language';
import { MAX_NOTE_LENGTH, type NewFavorite } from './favorite';
import { FavoritesFileError, type FileErrorCode } from './file-error';
import type { Column } from './file-format';

const MAX_QUOTED_VALUE_LENGTH = 40;

const lowerCaseCellSchema = z.string().toLowerCase();
const requiredCellSchema = z.string().min(1);
const languageCellSchema = lowerCaseCellSchema.pipe(languageSchema);
const articleCellSchema = lowerCaseCellSchema.pipe(articleSchema);

/** A spreadsheet may write 2 as "2.0" or "2,00". "2.000" is refused, since it may be two thousand. */
const countCellSchema = z
    .string()
    .regex(/^\d{1,9}(?:[.,]00?)?$/)
    .transform(cell => parseInt(cell, 10));
const boxCellSchema = countCellSchema.pipe(cardStateSchema.shape.box);

/** Only year-month-day, since "01/02/2027" has two readings. A time without a zone is local. */
const dateCellSchema = z
    .string()
    .regex(/^\d{4}-\d\d-\d\d(?:[T ][\d:.]+(?:Z|[+-]\d\d(?::?\d\d)?)?)?$/)
    .transform(cell => parseISO(cell))
    .refine(isValid)
    .transform(date => date.toISOString());

function removeArticle(text: string, article: Article | undefined): string {
    return article && text.toLowerCase().startsWith(`${article} `) ? text.slice(article.length + 1) : text;
}

/** Converts one row of a favorites file. Empty cells, other than the word, translation and language, give the values of a new favorite. */
export function parseRow(getCell: (column: Column) => string, rowNumber: number, now: Date): NewFavorite {
    function parseCell<T>(column: Column, schema: z.ZodType<T, string>, errorCode: FileErrorCode): T {
        const cell = readText(column);
        const parsed = schema.safeParse(cell);
        if (!parsed.success) {
            const value = cell.slice(0, MAX_QUOTED_VALUE_LENGTH);
            throw new FavoritesFileError(cell === '' ? 'emptyCell' : errorCode, { rowNumber, column, value });
        }
        return parsed.data;
    }

    function parseOptionalCell<T>(column: Column, schema: z.ZodType<T, string>, errorCode: FileErrorCode): T | undefined {
        return getCell(column) === '' ? undefined : parseCell(column, schema, errorCode);
    }

    function readText(column: Column): string {
        const cell = getCell(column);
        if (cell.length > MAX_NOTE_LENGTH) {
            throw new FavoritesFileError('textTooLong', { rowNumber, column, limit: MAX_NOTE_LENGTH });
        }
        return cell;
    }

    const word = parseCell('Word', requiredCellSchema, 'emptyCell');
    const translation = parseCell('Translation', requiredCellSchema, 'emptyCell');
    const lang = parseCell('Language', languageCellSchema, 'invalidLanguage');
    const article = parseOptionalCell('Article', articleCellSchema, 'invalidArticle');
    const example = { src: readText('Example'), tgt: readText('Example translation') };
    const newCard = createCard(now);

    return {
        word: lang === 'nl' ? removeArticle(word, article) : word,
        lang,
        translation: lang === 'nl' ? translation : removeArticle(translation, article),
        article,
        example: example.src || example.tgt ? example : undefined,
        note: readText('Note'),
        createdAt: parseOptionalCell('Created', dateCellSchema, 'invalidDate') ?? now.toISOString(),
        card: {
            box: parseOptionalCell('Box', boxCellSchema, 'invalidBox') ?? newCard.box,
            dueAt: parseOptionalCell('Due', dateCellSchema, 'invalidDate') ?? newCard.dueAt,
            reviews: parseOptionalCell('Reviews', countCellSchema, 'invalidCount') ?? newCard.reviews,
            lapses: parseOptionalCell('Lapses', countCellSchema, 'invalidCount') ?? newCard.lapses,
        },
    };
}
