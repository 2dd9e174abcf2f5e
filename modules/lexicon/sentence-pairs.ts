import type { TranslateRequest } from '~/modules/api/schemas/translate';
import type { Language } from '~/modules/language';
import { matchesFormality } from '~/modules/translator/formality/detect-formality';
import { matchLetterCase } from '~/modules/translator/letter-case';
import { findLowerBound } from './lexicon-format';
import { getSentenceKey, splitPunctuation } from './lookup-keys';
import type { ShardReader } from './shard-reader';

/** Openings that make a sentence a question even when it is typed without a question mark. */
const QUESTION_OPENINGS: Record<Language, RegExp> = {
    en: /^(?:what|where|when|who|whose|which|why|how|am|is|are|was|were|do|does|did|can|could|may|shall|should|will|would|have you|has)\b/i,
    nl: /^(?:wat|waar|waarom|wanneer|wie|welke?|hoe|hoeveel|hoelang|is|zijn|\S+ (?:u|jij|ik|we)|(?:ben|heb|kun|kan|wil|zou|spreek) je) /i,
};

async function findTranslations(reader: ShardReader, key: string, lang: Language): Promise<string[] | undefined> {
    const rows = await reader.readSentenceShard(key, lang);
    const row = rows.at(findLowerBound(rows, key, ([rowKey]) => rowKey));
    return row?.[0] === key ? row.slice(1) : undefined;
}

/** Returns the stored translation of a text that is one known sentence, in the text's own letter case and outer punctuation. */
export async function findSentencePair(reader: ShardReader, { text, source, formality }: TranslateRequest): Promise<string | undefined> {
    const { leading, content, trailing } = splitPunctuation(text);
    if (/[\n\r\t]/.test(content)) {
        return undefined;
    }
    let translations = await findTranslations(reader, getSentenceKey(content, trailing.includes('?')), source);
    if (!translations && !/[.!?…]/.test(trailing) && QUESTION_OPENINGS[source].test(content)) {
        translations = await findTranslations(reader, getSentenceKey(content, true), source);
    }
    const translation = translations?.find(candidate => source === 'nl' || matchesFormality(candidate, formality));
    return translation && leading + matchLetterCase(content, translation) + trailing;
}
