import { filterByPrefix, findShardIndex, type SentenceRow, type WordRow, type WordShard } from '~/modules/lexicon/lexicon-format';
import { rankSuggestions } from '~/modules/lexicon/suggestions';
import type { WordRecord } from './word-records';

/** Both give shards of about 50 KB, which a phone parses within a frame. */
const WORD_ROWS_PER_SHARD = 350;
const SENTENCE_ROWS_PER_SHARD = 700;

export interface ShardedTable {
    firstKeys: string[];
    shards: unknown[];
}

/** Orders by UTF-16 code unit, as the lookup's binary search does. */
function compareKeys(left: string, right: string): number {
    return Number(left > right) - Number(left < right);
}

/** Splits `items` into groups of at least `minSize`, and never between two items with the same `getGroupKey`. */
function splitIntoGroups<Item>(items: Item[], minSize: number, getGroupKey: (item: Item) => string): Item[][] {
    const groups: Item[][] = [[]];
    for (const item of items) {
        const group = groups[groups.length - 1];
        if (group.length >= minSize && getGroupKey(item) !== getGroupKey(group[group.length - 1])) {
            groups.push([item]);
        } else {
            group.push(item);
        }
    }
    return groups;
}

function encodeWordShard(records: WordRecord[]): WordShard {
    const entries = [...new Set(records.flatMap(record => record.entries))];
    const rows = records.map(({ key, spelling, glosses, suggestionScore, isClear, entries: recordEntries }) => {
        const row: WordRow = [key, recordEntries.map(entry => entries.indexOf(entry)), glosses, suggestionScore];
        if (isClear || spelling !== key) {
            row.push({ spelling: spelling === key ? undefined : spelling, isClear: isClear || undefined });
        }
        return row;
    });
    return { rows, entries, suggestions: [] };
}

export function shardWords(records: WordRecord[]): ShardedTable {
    const sortedRecords = [...records].sort((left, right) => compareKeys(left.key, right.key) || right.frequency - left.frequency);
    const groups = splitIntoGroups(sortedRecords, WORD_ROWS_PER_SHARD, record => record.key.split(' ')[0]);
    const firstKeys = groups.map(([record]) => record.key);
    const shards = groups.map(encodeWordShard);
    // Only the matches of a prefix of a shard's first key can cross a shard boundary.
    const prefixes = new Set(firstKeys.flatMap(key => Array.from(key, (_, index) => key.slice(0, index + 1))));
    for (const prefix of prefixes) {
        const suggestions = rankSuggestions(
            filterByPrefix(sortedRecords, prefix, record => record.key),
            prefix,
        );
        shards[findShardIndex(firstKeys, prefix)].suggestions.push([prefix, suggestions]);
    }
    return { firstKeys, shards };
}

export function shardSentences(rows: SentenceRow[]): ShardedTable {
    const sortedRows = [...rows].sort(([left], [right]) => compareKeys(left, right));
    const shards = splitIntoGroups(sortedRows, SENTENCE_ROWS_PER_SHARD, ([key]) => key);
    return { firstKeys: shards.map(([[key]]) => key), shards };
}
