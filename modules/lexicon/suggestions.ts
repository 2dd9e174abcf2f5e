import type { Suggestion } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import { filterByPrefix, type EntryRow } from './lexicon-format';
import { getWordKey } from './lookup-keys';
import type { ShardReader } from './shard-reader';

const MAX_SUGGESTION_COUNT = 8;
/** A shorter prefix is probably the start of a word, even when it is a rare word itself: "hui". */
const MIN_WHOLE_WORD_LENGTH = 4;
const SUMMARY_SENSE_COUNT = 2;

export interface SuggestionCandidate {
    key: string;
    entries: EntryRow[];
    suggestionScore: number;
}

export function summarizeEntry([headword, , , senses]: EntryRow): Suggestion {
    const translations = new Set(senses.slice(0, SUMMARY_SENSE_COUNT).map(([translation]) => translation));
    return { word: headword, translation: [...translations].join(', ') };
}

/** Returns the entry for `prefix` itself, which may be an inflected form, and then the most frequent headwords. */
export function rankSuggestions(candidates: SuggestionCandidate[], prefix: string): Suggestion[] {
    const exactMatches = candidates.filter(({ key }) => key === prefix && key.length >= MIN_WHOLE_WORD_LENGTH);
    const completions = candidates
        .filter(({ suggestionScore }) => suggestionScore > 0)
        .sort((left, right) => right.suggestionScore - left.suggestionScore || left.key.length - right.key.length);
    const entries = new Set([...exactMatches, ...completions].map(candidate => candidate.entries[0]));
    return [...entries].slice(0, MAX_SUGGESTION_COUNT).map(summarizeEntry);
}

export async function suggestWords(reader: ShardReader, text: string, lang: Language): Promise<Suggestion[]> {
    const prefix = getWordKey(text);
    if (!prefix) {
        return [];
    }
    const shard = await reader.readWordShard(prefix, lang);
    const storedSuggestions = new Map(shard.suggestions).get(prefix);
    if (storedSuggestions) {
        return storedSuggestions;
    }
    const candidates = filterByPrefix(shard.rows, prefix, ([key]) => key).map(([key, entryIndexes, , suggestionScore]) => ({
        key,
        entries: entryIndexes.map(index => shard.entries[index]),
        suggestionScore,
    }));
    return rankSuggestions(candidates, prefix);
}
