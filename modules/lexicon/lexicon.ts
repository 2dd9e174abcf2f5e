import type { DictionaryEntry, Suggestion } from '~/modules/api/schemas/dictionary';
import type { TranslatedSegment, TranslateRequest } from '~/modules/api/schemas/translate';
import type { Language } from '~/modules/language';
import { lookupWord } from './lookup-word';
import { findSentencePair } from './sentence-pairs';
import { createShardReader, type ReadLexiconFile } from './shard-reader';
import { suggestWords } from './suggestions';
import { translateWord } from './translate-word';
import { translateWordByWord } from './word-by-word/translate-word-by-word';

/** The dictionary and sentence pairs, on the server and on the phone. */
export interface Lexicon {
    /** Finds a word or phrase in any letter case or inflection. A Dutch compound without an entry is returned with its `parts`. */
    lookupWord(word: string, lang: Language): Promise<DictionaryEntry | undefined>;
    suggestWords(prefix: string, lang: Language): Promise<Suggestion[]>;
    /** Resolves to undefined unless the text is one uninflected word with a clear first sense. */
    translateWord(request: TranslateRequest): Promise<string | undefined>;
    /** Resolves to undefined unless the whole text is a stored sentence, with a translation in the requested form of address. */
    findSentencePair(request: TranslateRequest): Promise<string | undefined>;
    translateWordByWord(request: TranslateRequest, onSegment?: (segment: TranslatedSegment) => void): Promise<string>;
}

export function createLexicon(readFile: ReadLexiconFile): Lexicon {
    const reader = createShardReader(readFile);
    return {
        lookupWord: (word, lang) => lookupWord(reader, word, lang),
        suggestWords: (prefix, lang) => suggestWords(reader, prefix, lang),
        translateWord: request => translateWord(reader, request),
        findSentencePair: request => findSentencePair(reader, request),
        translateWordByWord: (request, onSegment) => translateWordByWord(reader, request, onSegment),
    };
}
