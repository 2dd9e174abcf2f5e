import {
    dictionaryEntrySchema,
    dictionaryQuerySchema,
    suggestionsResponseSchema,
    type DictionaryEntry,
} from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import type { Lexicon } from '~/modules/lexicon/lexicon';
import { splitPunctuation } from '~/modules/lexicon/lookup-keys';
import { hasLetters } from '~/modules/translator/letter-case';
import type { Capability } from '../capability';
import { createDisconnectSignal } from '../http/disconnect-signal';
import type { HttpApp } from '../http/http-app';

/** Resolves to undefined when the model is not available. */
export type TranslateWithModel = (word: string, lang: Language, signal: AbortSignal) => Promise<string | undefined>;

/** Replaces the senses of `entry` with the model's translation. A compound keeps its parts, article and part of speech. */
function applyMachineTranslation(entry: DictionaryEntry, output: string): DictionaryEntry {
    // The model writes a lone compound as a product title: "bicycle Keychain".
    const isCommonNoun = entry.parts?.every(part => part.translation === part.translation.toLowerCase());
    const translation = isCommonNoun ? output.toLowerCase() : output;
    const partOfSpeech = entry.senses[0]?.partOfSpeech ?? null;
    const sense = { id: `${entry.lang}:${entry.headword}:model`, translation, partOfSpeech, examples: [] };
    return { ...entry, senses: [sense], isMachineTranslated: true };
}

export function registerDictionaryRoutes(app: HttpApp, dictionary: Capability<Lexicon>, translateWithModel: TranslateWithModel): void {
    app.get(
        '/dictionary',
        { schema: { querystring: dictionaryQuerySchema, response: { 200: dictionaryEntrySchema } } },
        async ({ query: { word, lang } }, reply) => {
            const foundEntry = await dictionary.getService().lookupWord(word, lang);
            if (foundEntry && !foundEntry.parts) {
                return foundEntry;
            }
            const entry = foundEntry ?? { headword: splitPunctuation(word).content || word, lang, senses: [] };
            const translation =
                hasLetters(entry.headword) && (await translateWithModel(entry.headword, lang, createDisconnectSignal(reply)));
            return translation ? applyMachineTranslation(entry, translation) : entry;
        },
    );

    app.get(
        '/dictionary/suggestions',
        { schema: { querystring: dictionaryQuerySchema, response: { 200: suggestionsResponseSchema } } },
        async ({ query: { word, lang } }) => ({ suggestions: await dictionary.getService().suggestWords(word, lang) }),
    );
}
