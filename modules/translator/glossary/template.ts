import type { Captures } from './find-matches';
import type { Grammar, PronounCase } from './glossary-data';
import { getVerbForms, parseForms } from './pattern';

const INFLECTED_ENDING = /\{(?:([^|}]*)\|)?([^}]*)\}/g;
const VERB = /@(\p{L}+)/gu;
const PRONOUN_SLOT = /<(subject|object|possessive|reflexive)>/g;
const NUMBER_SLOT = /<number>/g;

/** Inflects `template` in agreement with the matched words. */
export function renderTemplate(template: string, captures: Captures, grammar: Grammar): string {
    const numbers = [...captures.numbers];
    return template
        .replace(INFLECTED_ENDING, (_slot, base: string | undefined, inflected: string) =>
            captures.isInflected ? inflected : (base ?? ''),
        )
        .replace(VERB, (_slot, infinitive: string) => getVerbForms(infinitive, grammar)[captures.verbFormIndex][0])
        .replace(PRONOUN_SLOT, (_slot, pronounCase: PronounCase) => parseForms(grammar.pronouns[pronounCase])[captures.personIndex][0])
        .replace(NUMBER_SLOT, slot => numbers.shift() ?? slot);
}
