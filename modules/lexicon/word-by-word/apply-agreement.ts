import type { Language } from '~/modules/language';
import { chooseIndefiniteArticle } from '~/modules/translator/indefinite-article';
import type { Agreement, PersonForms } from '../lexicon-format';
import type { GlossedUnit } from './choose-glosses';

/** The subject pronouns of the source language, in the order of `PersonForms`. */
const SUBJECT_PRONOUNS: Record<Language, string[][]> = {
    en: [['i'], ['you'], ['he', 'she', 'it'], ['we', 'they']],
    nl: [['ik'], ['je', 'jij', 'u'], ['hij', 'men'], ['we', 'wij', 'jullie']],
};
const NEUTER_DETERMINERS = new Map(Object.entries({ de: 'het', deze: 'dit', die: 'dat', onze: 'ons', elke: 'elk', welke: 'welk' }));
const INDEFINITE_DETERMINERS = ['een', 'geen', 'elke', 'welke'];
const ENGLISH_AUXILIARY = /^(?:can|could|will|would|shall|should|may|might|must|did)$/;
const ENGLISH_QUESTION_WORD = /^(?:wh\w+|how)\b/;
const PERFECT_OR_PASSIVE_AUXILIARY = /(?:\b(?:have|has|had|am|is|are|was|were|be|been)(?:n't)?|'ve)$/;

/** Returns the agreement of the noun that the determiner or adjective at `index` modifies. */
function findModifiedNoun(units: GlossedUnit[], index: number): Agreement | undefined {
    const head = units.slice(index + 1).find(unit => unit.gloss?.[1] !== 'adjective');
    return head?.separator === ' ' && head.gloss?.[1] === 'noun' ? (head.gloss[2] ?? {}) : undefined;
}

/** Returns the index in `PersonForms` of a subject pronoun, or -1 for any other unit. */
export function findPerson(unit: GlossedUnit | undefined, lang: Language): number {
    return SUBJECT_PRONOUNS[lang].findIndex(pronouns => pronouns.includes(unit?.spelling ?? ''));
}

function conjugateVerb(persons: PersonForms, units: GlossedUnit[], index: number, lang: Language): string | undefined {
    const precedingPerson = findPerson(units[index - 1], lang);
    if (precedingPerson >= 0) {
        // In "can you help", the subject has its finite verb already.
        return ENGLISH_AUXILIARY.test(units[index - 2]?.spelling ?? '') ? undefined : persons[precedingPerson];
    }
    const opensClause = index === 0 || ENGLISH_QUESTION_WORD.test(units[index - 1].spelling);
    const followingPerson = lang === 'nl' || opensClause ? findPerson(units[index + 1], lang) : -1;
    // Without an earlier verb, "zijn" is "are" and not "be".
    if (units[index].spelling === 'zijn' && followingPerson < 0 && !units.slice(0, index).some(unit => unit.gloss?.[1] === 'verb')) {
        return persons[3];
    }
    // A Dutch verb loses its -t before "je".
    return persons[lang === 'en' && followingPerson === 1 ? 0 : followingPerson];
}

/** Returns the gloss of `units[index]` in the form that agrees with its subject or noun. `lang` is the source language. */
export function applyAgreement(units: GlossedUnit[], index: number, lang: Language): string | undefined {
    const { gloss } = units[index];
    if (!gloss) {
        return undefined;
    }
    const [text, partOfSpeech, { attributive, persons, participle } = {}] = gloss;
    const precedingUnits = units.slice(Math.max(0, index - 2), index);
    if (participle && precedingUnits.some(unit => PERFECT_OR_PASSIVE_AUXILIARY.test(unit.spelling))) {
        return participle;
    }
    if (persons) {
        return conjugateVerb(persons, units, index, lang) ?? text;
    }
    if (text === 'a') {
        return chooseIndefiniteArticle(units[index + 1]?.gloss?.[0] ?? '');
    }
    const noun = findModifiedNoun(units, index);
    if (partOfSpeech === 'determiner' && noun?.article === 'het' && lang === 'en') {
        return NEUTER_DETERMINERS.get(text) ?? text;
    }
    const isIndefinite = precedingUnits.some(unit => INDEFINITE_DETERMINERS.includes(unit.gloss?.[0] ?? ''));
    return attributive && noun && !(noun.article === 'het' && isIndefinite) ? attributive : text;
}
