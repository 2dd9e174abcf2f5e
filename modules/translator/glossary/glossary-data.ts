/** One glossary entry. docs/glossary.md describes the syntax of patterns, templates and cues. */
export interface GlossaryEntry {
    /** The pattern that selects the entry, or several. */
    source: string | string[];
    /** Source-language template that replaces the match before the model sees it. */
    rewrite?: string;
    /** Target-language template for the match, wherever it stands. */
    term?: string;
    /** Target-language description that follows the matched name in parentheses. */
    description?: string;
    /** Target-language template for a match that is delimited by punctuation or is the whole segment. */
    clause?: string;
    /** Target-language template for a match that is the whole segment. */
    segment?: string;
    /** Cues that support the entry, of which the text must have one. */
    when?: string;
    /** Cues that support an entry that also applies without any. */
    hints?: string;
    /** Cues for another sense. The entry is rejected when one is nearer than every supporting cue. */
    unless?: string;
}

export const PRONOUN_CASES = ['subject', 'object', 'possessive', 'reflexive'] as const;
export type PronounCase = (typeof PRONOUN_CASES)[number];

/** Forms are separated by spaces, and alternative spellings of one form by `|`. */
export interface Grammar {
    /** The target-language word for a courtesy word such as "a.u.b.". */
    courtesyTranslation: string;
    /** The forms after the infinitive, in the same order for every verb. */
    verbs: Record<string, string>;
    /** One form for each grammatical person, in the same order for every case. */
    pronouns: Record<PronounCase, string>;
}

/** The glossary's data for one source language. */
export interface GlossaryData {
    entriesByDomain: Record<string, GlossaryEntry[]>;
    grammar: Grammar;
    /** The cues that `#name` stands for, as lines of space-separated cues. */
    topics: Record<string, string[]>;
}
