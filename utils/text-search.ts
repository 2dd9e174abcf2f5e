import { foldText } from './fold-text';
import { memoizeByReference } from './memoize-by-reference';

/** A phone's keyboard types curly quotation marks where a translation has straight ones, so queries are split at both. */
const TERM_SEPARATORS = /[\s'‘’"“”]+/;

const MAX_EXCERPT_LENGTH = 160;
/** How far into a line a match is still visible on a small phone. */
const MAX_VISIBLE_MATCH_INDEX = 24;
const CONTEXT_LENGTH = 8;

export interface SearchIndex<T> {
    addRecords(records: readonly T[]): void;
    /** Returns the records that contain every term, ignoring case and accents. It adds those that are not in the index yet. */
    filterRecords(records: readonly T[], terms: string[]): T[];
}

export function getSearchTerms(query: string): string[] {
    return foldText(query).split(TERM_SEPARATORS).filter(Boolean);
}

/** Keeps the folded texts of each record for as long as the record exists. */
export function createSearchIndex<T extends object>(getTexts: (record: T) => string[]): SearchIndex<T> {
    const getFoldedText = memoizeByReference((record: T) => getTexts(record).map(foldText).join('\n'));
    return {
        addRecords: records => records.forEach(getFoldedText),
        filterRecords: (records, terms) => records.filter(record => terms.every(term => getFoldedText(record).includes(term))),
    };
}

/** Returns the start of `text` as one line, or the part with the first matching term when that would be out of view. */
export function getExcerpt(text: string, terms: string[]): string {
    const foldedText = terms.length > 0 ? foldText(text) : '';
    const matchIndex = terms.map(term => foldedText.indexOf(term)).find(index => index >= 0) ?? 0;
    const start = matchIndex > MAX_VISIBLE_MATCH_INDEX ? text.lastIndexOf(' ', matchIndex - CONTEXT_LENGTH) + 1 : 0;
    const excerpt = text
        .slice(start, start + MAX_EXCERPT_LENGTH)
        .replace(/\s+/g, ' ')
        .trim();
    return start > 0 ? `…${excerpt}` : excerpt;
}
