import { z } from 'zod';
import { languageSchema } from '~/modules/language';

export const MAX_WORD_LENGTH = 40;

export const dictionaryQuerySchema = z.object({ word: z.string().trim().min(1).max(MAX_WORD_LENGTH), lang: languageSchema });

export const articleSchema = z.enum(['de', 'het']);
export type Article = z.infer<typeof articleSchema>;

export const partOfSpeechSchema = z.enum([
    'noun',
    'verb',
    'adjective',
    'adverb',
    'pronoun',
    'preposition',
    'conjunction',
    'determiner',
    'numeral',
    'interjection',
    'name',
    'phrase',
]);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

export const wordFormsSchema = z.object({ plural: z.string(), past: z.string(), participle: z.string() }).partial();
export type WordForms = z.infer<typeof wordFormsSchema>;

export const exampleSchema = z.object({ src: z.string(), tgt: z.string() });
export type Example = z.infer<typeof exampleSchema>;

export const registerSchema = z.enum(['informal', 'vulgar', 'archaic']);
export type Register = z.infer<typeof registerSchema>;

export const suggestionSchema = z.object({ word: z.string(), translation: z.string() });
export type Suggestion = z.infer<typeof suggestionSchema>;

/** `article` and `forms` describe `translation`. */
export const senseSchema = z.object({
    id: z.string(),
    translation: z.string(),
    partOfSpeech: partOfSpeechSchema.nullable(),
    examples: z.array(exampleSchema),
    article: articleSchema.optional(),
    forms: wordFormsSchema.optional(),
    /** The article of a Dutch headword in this sense, when its first sense has none or the other one: "de pad" (toad), "het pad" (path). */
    headwordArticle: articleSchema.optional(),
    /** Unset for neutral usage. */
    register: registerSchema.optional(),
});
export type Sense = z.infer<typeof senseSchema>;

/** `article`, `forms` and `ipa` describe `headword`. `senses` is empty for a word that nothing can translate. */
export const dictionaryEntrySchema = z.object({
    headword: z.string(),
    lang: languageSchema,
    senses: z.array(senseSchema),
    article: articleSchema.optional(),
    forms: wordFormsSchema.optional(),
    ipa: z.string().optional(),
    /** The constituents of a Dutch compound that has no entry of its own. */
    parts: z.array(suggestionSchema).optional(),
    /** Other headwords that the queried word is a form of: "leave" for "left". */
    otherReadings: z.array(suggestionSchema).optional(),
    /** Set when the sense comes from the neural model and not from a dictionary. */
    isMachineTranslated: z.boolean().optional(),
});
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;

export const suggestionsResponseSchema = z.object({ suggestions: z.array(suggestionSchema) });
