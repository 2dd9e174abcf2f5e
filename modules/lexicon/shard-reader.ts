import { LRUCache } from 'lru-cache';
import type { Language } from '~/modules/language';
import {
    findShardIndex,
    getShardFile,
    LEXICON_INDEX_FILE,
    type LexiconIndex,
    type SentenceRow,
    type TableName,
    type WordShard,
} from './lexicon-format';

export const MAX_CACHED_FILE_COUNT = 48;

/** Returns the UTF-8 text of a file in the lexicon's directory. */
export type ReadLexiconFile = (relativePath: string) => Promise<string>;

/** Each method returns the one shard that can contain `key`. */
export interface ShardReader {
    readWordShard(key: string, lang: Language): Promise<WordShard>;
    readSentenceShard(key: string, lang: Language): Promise<SentenceRow[]>;
}

export function createShardReader(readFile: ReadLexiconFile): ShardReader {
    // Concurrent fetches of a file share one read, and a failed read is not cached. An eviction must not fail a read in progress.
    const cache = new LRUCache<string, object>({
        max: MAX_CACHED_FILE_COUNT,
        ignoreFetchAbort: true,
        fetchMethod: async file => JSON.parse(await readFile(file)),
    });

    async function readShard<Shard>(table: TableName, key: string): Promise<Shard> {
        const index = (await cache.fetch(LEXICON_INDEX_FILE)) as LexiconIndex;
        return (await cache.fetch(getShardFile(table, findShardIndex(index.firstKeys[table], key)))) as Shard;
    }

    return {
        readWordShard: (key, lang) => readShard(`words-${lang}`, key),
        readSentenceShard: (key, lang) => readShard(`sentences-${lang}`, key),
    };
}
