import type { Language } from '~/modules/language';
import { type Grammar, PRONOUN_CASES } from './glossary-data';
import { expandContractions, getAdjectiveForms, getDiminutiveForms, getPluralForms } from './inflection';
import { getWordKey, type Token } from './tokenize';

export const INFLECTED_FORM_INDEX = 1;

/** The part of a pattern that matches one token. */
export interface PatternWord {
    kind: 'word' | 'verb' | 'pronoun' | 'number';
    /** The accepted token keys. The value is the index of the inflection, verb form or grammatical person. */
    formIndexes: Map<string, number>;
    /** A context word must be present, and is not replaced. */
    isContext: boolean;
    requiresUpperCase: boolean;
}

export interface Pattern {
    /** Matches consecutive tokens. */
    words: PatternWord[];
    /** A Dutch verb, which can stand anywhere in the clause of `words`. */
    detachedVerb?: PatternWord;
    /** The last of `words` is a Dutch verb that is joined to its particle. */
    hasJoinedVerb?: boolean;
    /** A period directly after the match belongs to the match. */
    isAbbreviation: boolean;
    requiresClauseStart: boolean;
    requiresClauseEnd: boolean;
    requiresQuestion: boolean;
}

/** The spellings of each form of `infinitive`, starting with the infinitive. */
export function getVerbForms(infinitive: string, grammar: Grammar): string[][] {
    if (!Object.hasOwn(grammar.verbs, infinitive)) {
        throw new Error(`The glossary grammar has no forms for the verb "${infinitive}"`);
    }
    return parseForms(`${infinitive} ${grammar.verbs[infinitive]}`);
}

export function parseForms(forms: string): string[][] {
    return forms.split(' ').map(form => form.split('|'));
}

/** A spelling that several forms share gets the index of the first. */
function indexForms(forms: string[][]): Map<string, number> {
    const formIndexes = new Map<string, number>();
    for (let index = forms.length - 1; index >= 0; index--) {
        forms[index].forEach(spelling => formIndexes.set(spelling, index));
    }
    return formIndexes;
}

function getWordForms(alternatives: string, language: Language): string[][] {
    const baseForms: string[] = [];
    const inflectedForms: string[] = [];
    for (const alternative of alternatives.split('|')) {
        const [word, suffix] = alternative.split('+');
        const key = getWordKey(word.replace(/\.$/, ''));
        baseForms.push(key);
        if (suffix === 'e') {
            inflectedForms.push(...getAdjectiveForms(key));
        } else if (suffix === '') {
            const diminutives = language === 'nl' ? getDiminutiveForms(key) : [];
            baseForms.push(...diminutives);
            inflectedForms.push(...getPluralForms(key, language), ...diminutives.map(diminutive => `${diminutive}s`));
        }
    }
    return [baseForms, inflectedForms];
}

function compileWord(source: string, language: Language, grammar: Grammar): PatternWord {
    const isContext = source.startsWith('[');
    const text = source.replace(/[[\]()]/g, '');
    const createWord = (kind: PatternWord['kind'], forms: string[][]): PatternWord => ({
        kind,
        formIndexes: indexForms(forms),
        isContext,
        requiresUpperCase: /^[A-Z]{2,}$/.test(text),
    });
    if (text.startsWith('@')) {
        return createWord('verb', getVerbForms(text.slice(1), grammar));
    }
    if (!text.startsWith('<')) {
        return createWord('word', getWordForms(text, language));
    }
    if (text === '<number>') {
        return createWord('number', []);
    }
    const pronounCase = PRONOUN_CASES.find(name => text === `<${name}>`);
    if (!pronounCase) {
        throw new Error(`Unknown glossary slot "${text}"`);
    }
    return createWord('pronoun', parseForms(grammar.pronouns[pronounCase]));
}

/** The spelling of a separable verb as one word: "mee" and "gevallen" give "meegevallen". */
function joinParticle(particle: PatternWord, verb: PatternWord): PatternWord {
    const formIndexes = new Map<string, number>();
    for (const particleKey of particle.formIndexes.keys()) {
        verb.formIndexes.forEach((index, verbKey) => formIndexes.set(particleKey + verbKey, index));
    }
    return { ...verb, formIndexes };
}

function compileVariants(source: string, language: Language, grammar: Grammar): Pattern[] {
    const flags = {
        isAbbreviation: source.includes('.'),
        requiresClauseStart: source.startsWith('^'),
        requiresClauseEnd: source.includes('$'),
        requiresQuestion: source.endsWith('?'),
    };
    let variants: PatternWord[][] = [[]];
    for (const wordSource of source.replace(/[$?^]/g, '').split(/[ -]+/)) {
        const word = compileWord(wordSource, language, grammar);
        const extendedVariants = variants.map(words => [...words, word]);
        variants = wordSource.startsWith('(') ? [...variants, ...extendedVariants] : extendedVariants;
    }
    return variants.flatMap((words): Pattern[] => {
        const [firstWord, ...otherWords] = words;
        if (language !== 'nl' || firstWord.kind !== 'verb' || otherWords.length === 0) {
            return [{ ...flags, words }];
        }
        const joinedWords = [...otherWords.slice(0, -1), joinParticle(otherWords[otherWords.length - 1], firstWord)];
        return [
            { ...flags, words: otherWords, detachedVerb: firstWord },
            { ...flags, words: joinedWords, hasJoinedVerb: true },
        ];
    });
}

/** Compiles `source` to one pattern for each combination of its optional words and for each spelling of its contractions. */
export function compilePatterns(source: string, language: Language, grammar: Grammar): Pattern[] {
    const spellings = new Set([source, language === 'en' ? expandContractions(source) : source]);
    return [...spellings].flatMap(spelling => compileVariants(spelling, language, grammar));
}

export function matchesWord(word: PatternWord, token: Token): boolean {
    if (word.kind === 'number') {
        return /\d/.test(token.text);
    }
    return word.formIndexes.has(token.key) && (!word.requiresUpperCase || token.text === token.text.toUpperCase());
}
