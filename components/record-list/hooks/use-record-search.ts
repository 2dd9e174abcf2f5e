import { useEffect, useMemo, useState } from 'react';
import { getSearchTerms, type SearchIndex } from '~/utils/text-search';

/** Small enough that indexing one batch of the longest history items does not delay a touch. */
const INDEX_BATCH_SIZE = 100;

export interface RecordSearch<T> {
    query: string;
    setQuery(query: string): void;
    terms: string[];
    matches: readonly T[];
}

/** Filters `records` by a query. It fills `searchIndex` in the background, so that the first keystroke does not have to. */
export function useRecordSearch<T>(records: readonly T[], searchIndex: SearchIndex<T>): RecordSearch<T> {
    const [query, setQuery] = useState('');
    const terms = useMemo(() => getSearchTerms(query), [query]);
    const matches = useMemo(() => searchIndex.filterRecords(records, terms), [records, searchIndex, terms]);

    useEffect(() => {
        let timer = setTimeout(() => indexBatch(0));
        function indexBatch(start: number): void {
            const end = start + INDEX_BATCH_SIZE;
            searchIndex.addRecords(records.slice(start, end));
            if (end < records.length) {
                timer = setTimeout(() => indexBatch(end));
            }
        }
        return () => clearTimeout(timer);
    }, [records, searchIndex]);

    return { query, setQuery, terms, matches };
}
