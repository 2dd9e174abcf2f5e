import type { Article, PartOfSpeech, Register } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';

export type ByLanguage<Value> = Record<Language, Value>;

/** `base` is the lemma, which for a verb is also the present plural. `variant` is another spelling of the lemma. */
export type Inflection =
    | 'base'
    | 'variant'
    | 'plural'
    | 'diminutive'
    | 'firstPerson'
    | 'secondPerson'
    | 'thirdPerson'
    | 'presentPlural'
    | 'past'
    | 'pastPlural'
    | 'participle'
    | 'presentParticiple'
    | 'attributive'
    | 'comparative'
    | 'superlative';

export type Paradigm = Partial<Record<Inflection, string>>;

/** A source's statement that an English and a Dutch lemma translate each other. */
export interface WordPair {
    lemmas: ByLanguage<string>;
    partOfSpeech: PartOfSpeech;
    /** How strongly the sources support the pair as a sense of each lemma. With 0, it is not listed under that lemma. */
    weights: ByLanguage<number>;
    /** The pair's position among each lemma's senses according to the built-in core. */
    coreRanks?: Partial<ByLanguage<number>>;
    article?: Article;
    /** The register of the Dutch lemma in this sense. */
    register?: Register;
}

/** A source's statement that `form` is an inflection of `lemma`. */
export interface WordForm {
    form: string;
    lemma: string;
    partOfSpeech: PartOfSpeech;
    inflection: Inflection;
    /** Tells apart lemmas that differ only in their forms: the article of a Dutch one (pad), or the translation of an English one (lie). */
    homograph?: string;
}

export type SentencePair = ByLanguage<string>;

/** A lemma as one part of speech. */
export interface Lexeme {
    lemma: string;
    partOfSpeech: PartOfSpeech;
    article?: Article;
    paradigm: Paradigm;
    links: Link[];
}

/** A word pair with its lexemes, and with its evidence from the corpus. */
export interface Link extends Omit<WordPair, 'article'> {
    lexemes: ByLanguage<Lexeme>;
    /** The number of corpus sentences in which the two lexemes translate each other. */
    matchCount: number;
    examples: { pair: SentencePair; score: number }[];
}

/** One analysis of a spelling. */
export interface Reading {
    lexeme: Lexeme;
    inflection: Inflection;
    /** The number of corpus sentences whose translation confirms this analysis. */
    matchCount: number;
}

/** The readings of each normalized spelling of one language. */
export type ReadingIndex = Map<string, Reading[]>;

/** The number of occurrences of each lower-case word in a corpus of subtitles. */
export type Frequencies = Map<string, number>;
