import type { DictionaryEntry, PartOfSpeech, Sense } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import { findWord } from './find-word';
import type { EntryRow, Gloss, GrammarRow } from './lexicon-format';
import { getWordKey, normalizeSpelling } from './lookup-keys';
import type { ShardReader } from './shard-reader';
import { getCompoundArticle, joinCompoundGlosses, splitCompound } from './split-compound';
import { summarizeEntry } from './suggestions';

/** What people type around a headword: an article, an infinitive marker or a possessive ending. */
const CITATION_AFFIXES: Record<Language, RegExp> = { en: /^(?:to|the|an?) |'s$/g, nl: /^(?:de|het|een|te|zich) |'s$/g };

function decodeGrammar([article, plural, past, participle]: GrammarRow): Pick<Sense, 'article' | 'forms'> {
    const forms = Object.entries({ plural, past, participle }).filter(([, form]) => form);
    return { ...(article ? { article } : {}), ...(forms.length > 0 ? { forms: Object.fromEntries(forms) } : {}) };
}

/** A headword's row has the forms of both its noun and its verb. The entry shows those of its first sense. */
function selectGrammar([article, plural, past, participle]: GrammarRow, partOfSpeech: PartOfSpeech): GrammarRow {
    return partOfSpeech === 'verb' ? [article, '', past, participle] : [article, partOfSpeech === 'noun' ? plural : ''];
}

/** Puts the senses first that an inflected form can have: "booked" shows the verb "book" before the noun. */
function prioritizeSenses([headword, ipa, grammar, senses]: EntryRow, glosses: Gloss[]): EntryRow {
    const partsOfSpeech = glosses.map(([, partOfSpeech]) => partOfSpeech);
    const preferredSenses = senses.filter(([, partOfSpeech, , , labels]) => partsOfSpeech.includes(partOfSpeech) && !labels?.register);
    return [headword, ipa, grammar, [...new Set([...preferredSenses, ...senses])]];
}

function decodeEntry([headword, ipa, grammar, senseRows]: EntryRow, lang: Language): DictionaryEntry {
    const senses = senseRows.map(([translation, partOfSpeech, senseGrammar, examples, labels]) => ({
        id: [lang, headword, partOfSpeech, translation].join(':'),
        translation,
        partOfSpeech,
        examples: examples.map(([src, tgt]) => ({ src, tgt })),
        ...decodeGrammar(senseGrammar),
        ...labels,
    }));
    return {
        headword,
        lang,
        senses,
        ...decodeGrammar(selectGrammar(grammar, senses[0].partOfSpeech)),
        ...(ipa ? { ipa: `/${ipa}/` } : {}),
    };
}

async function lookupCompound(reader: ShardReader, word: string): Promise<DictionaryEntry | undefined> {
    const parts = await splitCompound(reader, word);
    if (!parts) {
        return undefined;
    }
    const [translation, partOfSpeech] = joinCompoundGlosses(parts);

    return {
        ...decodeEntry([word, '', [getCompoundArticle(word, parts)], [[translation, partOfSpeech, [], []]]], 'nl'),
        parts: parts.map(({ entry: [headword], gloss: [text] }) => ({ word: headword, translation: text })),
    };
}

export async function lookupWord(reader: ShardReader, word: string, lang: Language): Promise<DictionaryEntry | undefined> {
    const spelling = normalizeSpelling(word);
    const bareWord = spelling.replace(CITATION_AFFIXES[lang], '');
    const match = (await findWord(reader, spelling, lang)) ?? (await findWord(reader, bareWord, lang));
    if (!match) {
        return lang === 'nl' ? lookupCompound(reader, bareWord) : undefined;
    }
    const [entry, ...otherEntries] = match.entries;
    const isInflected = getWordKey(entry[0]) !== getWordKey(bareWord);
    return {
        ...decodeEntry(isInflected ? prioritizeSenses(entry, match.glosses) : entry, lang),
        ...(otherEntries.length > 0 ? { otherReadings: otherEntries.map(summarizeEntry) } : {}),
    };
}
