import type { Language } from '~/modules/language';
import { foldText } from '~/utils/fold-text';
import { filterByPrefix, type EntryRow, type Gloss, type WordShard } from './lexicon-format';
import { getWordKey, normalizeSpelling } from './lookup-keys';
import type { ShardReader } from './shard-reader';

/** A `WordRow` with its entries resolved. */
export interface WordMatch {
    entries: EntryRow[];
    glosses: Gloss[];
    isClear: boolean;
}

/** Prefers the row with the accents of `text`, then one with other accents ("Eén" is "één"), then the most frequent. */
export function findWordInShard(shard: WordShard, text: string): WordMatch | undefined {
    const spelling = normalizeSpelling(text);
    const key = foldText(spelling);
    const rows = filterByPrefix(shard.rows, key, ([rowKey]) => rowKey).filter(([rowKey]) => rowKey === key);
    if (rows.length === 0) {
        return undefined;
    }
    const exactRow = rows.find(([, , , , details]) => (details?.spelling ?? key) === spelling);
    const accentedRow = spelling === key ? undefined : rows.find(([, , , , details]) => details?.spelling);
    const [, entryIndexes, glosses, , details] = exactRow ?? accentedRow ?? rows[0];
    return { entries: entryIndexes.map(index => shard.entries[index]), glosses, isClear: details?.isClear ?? false };
}

export async function findWord(reader: ShardReader, text: string, lang: Language): Promise<WordMatch | undefined> {
    return findWordInShard(await reader.readWordShard(getWordKey(text), lang), text);
}
