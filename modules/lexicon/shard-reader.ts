import { LRUCache } from 'lru-cache';
import type { Language } from '~/modules/language';
import {
    filterByPrefix,
    findShardIndex,
    getShardFile,
    LEXICON_INDEX_FILE,
    type EntryRow,
    type Gloss,
    type LexiconIndex,
    type SentenceRow,
    type TableName,
    type WordDetails,
    type WordShard,
} from './lexicon-format';

export const MAX_CACHED_FILE_COUNT = 48;
/** The words of a long text are in more shards than are cached. With this many, an edit of that text reads almost no file. */
const MAX_CACHED_WORD_COUNT = 2000;

/** Returns the UTF-8 text of a file in the lexicon's directory. */
export type ReadLexiconFile = (relativePath: string) => Promise<string>;

export interface ResolvedWordRow extends WordDetails {
    key: string;
    entries: EntryRow[];
    glosses: Gloss[];
}

/** Each method reads at most the index and the one shard that can contain its key. */
export interface ShardReader {
    readWordShard(key: string, lang: Language): Promise<WordShard>;
    /** Returns the rows of a single word and of the phrases that start with it. */
    readWordRows(wordKey: string, lang: Language): Promise<ResolvedWordRow[]>;
    readSentenceShard(key: string, lang: Language): Promise<SentenceRow[]>;
}

export function createShardReader(readFile: ReadLexiconFile): ShardReader {
    // Concurrent fetches of a file share one read, and a failed read is not cached. An eviction must not fail a read in progress.
    const fileCache = new LRUCache<string, object>({
        max: MAX_CACHED_FILE_COUNT,
        ignoreFetchAbort: true,
        fetchMethod: async file => JSON.parse(await readFile(file)),
    });

    const wordCache = new LRUCache<string, ResolvedWordRow[]>({ max: MAX_CACHED_WORD_COUNT });

    async function readShard<Shard>(table: TableName, key: string): Promise<Shard> {
        const index = (await fileCache.fetch(LEXICON_INDEX_FILE)) as LexiconIndex;
        return (await fileCache.fetch(getShardFile(table, findShardIndex(index.firstKeys[table], key)))) as Shard;
    }

    async function readWordRows(wordKey: string, lang: Language): Promise<ResolvedWordRow[]> {
        const cacheKey = `${lang} ${wordKey}`;
        const cachedRows = wordCache.get(cacheKey);
        if (cachedRows) {
            return cachedRows;
        }
        const shard = await readShard<WordShard>(`words-${lang}`, wordKey);
        const rows = filterByPrefix(shard.rows, wordKey, ([key]) => key)
            .filter(([key]) => key === wordKey || key[wordKey.length] === ' ')
            .map(([key, entryIndexes, glosses, , details]) => ({
                key,
                entries: entryIndexes.map(index => shard.entries[index]),
                glosses,
                ...details,
            }));
        // An unknown word is user text, which the server must not keep.
        if (rows.length > 0) {
            wordCache.set(cacheKey, rows);
        }
        return rows;
    }

    return {
        readWordRows,
        readWordShard: (key, lang) => readShard(`words-${lang}`, key),
        readSentenceShard: (key, lang) => readShard(`sentences-${lang}`, key),
    };
}
