import type { Column } from './file-format';

export type FileErrorCode =
    | 'tooLarge'
    | 'notUtf8'
    | 'missingHeader'
    | 'noRows'
    | 'unbalancedQuotes'
    | 'extraCells'
    | 'emptyCell'
    | 'textTooLong'
    | 'invalidLanguage'
    | 'invalidArticle'
    | 'invalidBox'
    | 'invalidCount'
    | 'invalidDate';

export interface FileErrorDetails {
    /** Counts from 1, as a spreadsheet does. */
    rowNumber?: number;
    column?: Column;
    value?: string;
    limit?: number;
}

/** The reason why a favorites file is refused. */
export class FavoritesFileError extends Error {
    constructor(
        readonly code: FileErrorCode,
        readonly details: FileErrorDetails = {},
    ) {
        super(`Invalid favorites file: ${code} ${JSON.stringify(details)}`);
        this.name = 'FavoritesFileError';
    }
}
