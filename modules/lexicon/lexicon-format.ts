import type { Article, PartOfSpeech, Sense, Suggestion } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';

// A lexicon is a flat directory of JSON files: an index, and four tables that are sorted by key and split into shards.
// Rows are tuples, because field names would double the size on the phone. An incompatible change needs a new PACK_FORMAT_VERSION.

export const LEXICON_INDEX_FILE = 'index.json';

export type TableName = `${'words' | 'sentences'}-${Language}`;

export interface LexiconIndex {
    /** The number of headwords in both languages. */
    entryCount: number;
    /** The first key of each shard. */
    firstKeys: Record<TableName, string[]>;
}

/** An empty or absent element means that the word has no such form. */
export type GrammarRow = [article?: Article | '', plural?: string, past?: string, participle?: string];

export type SenseRow = [
    translation: string,
    partOfSpeech: PartOfSpeech,
    grammar: GrammarRow,
    examples: [src: string, tgt: string][],
    labels?: Pick<Sense, 'headwordArticle' | 'register'>,
];

export type EntryRow = [headword: string, ipa: string, grammar: GrammarRow, senses: SenseRow[]];

export type PersonForms = [first: string, second: string, third: string, plural: string];

/** What word-by-word translation needs to make a gloss agree with the words around it. */
export interface Agreement {
    /** The definite article of a Dutch noun. */
    article?: Article;
    /** The form of a Dutch adjective before a noun. */
    attributive?: string;
    /** The finite forms of a verb, where they differ by subject. */
    persons?: PersonForms;
    /** The translation as a past participle, for an English form that is also the past tense. */
    participle?: string;
}

/** A translation that is inflected like its source: "houses" for "huizen". */
export type Gloss = [text: string, partOfSpeech: PartOfSpeech, agreement?: Agreement];

export interface WordDetails {
    /** The lower-case spelling, when it differs from the key by its accents. */
    spelling?: string;
    /** Set when the first sense of the first entry is the translation of this word without context. */
    isClear?: true;
}

/** One spelling of a word or phrase. Of the rows with one key, the most frequent is first. */
export type WordRow = [
    key: string,
    /** Indexes into the shard's `entries`. A lookup shows the first. */
    entryIndexes: number[],
    /** At most one for each part of speech, the most probable first. */
    glosses: Gloss[],
    /** Orders suggestions, highest first. 0 for a row that is not suggested. */
    suggestionScore: number,
    details?: WordDetails,
];

/** Has every entry that its rows refer to, and every phrase that starts with one of its words, so that a lookup reads one shard. */
export interface WordShard {
    rows: WordRow[];
    entries: EntryRow[];
    /** The suggestions for each prefix whose matches continue in a later shard. */
    suggestions: [prefix: string, suggestions: Suggestion[]][];
}

/** `translations` has the best first. The others are there for their form of address. */
export type SentenceRow = [key: string, ...translations: string[]];

export function getShardFile(table: TableName, shardIndex: number): string {
    return `${table}-${shardIndex}.json`;
}

/** Returns the index of the first item whose key is not less than `key`. */
export function findLowerBound<Item>(sortedItems: Item[], key: string, getKey: (item: Item) => string): number {
    let low = 0;
    let high = sortedItems.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (getKey(sortedItems[middle]) < key) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

export function filterByPrefix<Item>(sortedItems: Item[], prefix: string, getKey: (item: Item) => string): Item[] {
    return sortedItems.slice(findLowerBound(sortedItems, prefix, getKey), findLowerBound(sortedItems, `${prefix}\uffff`, getKey));
}

export function findShardIndex(firstKeys: string[], key: string): number {
    const index = findLowerBound(firstKeys, key, firstKey => firstKey);
    return firstKeys[index] === key ? index : Math.max(0, index - 1);
}
