import type { Language } from '~/modules/language';
import { findPerson } from './apply-agreement';
import { DUTCH_SUBJECT_PRONOUN, type GlossedUnit } from './choose-glosses';

/** The translation that a function word has in one context. An empty translation drops the word. */
interface ContextRule {
    spelling: RegExp;
    translation: string;
    applies(previous: GlossedUnit | undefined, following: GlossedUnit[]): boolean;
}

function isVerb(unit: GlossedUnit | undefined): boolean {
    return unit?.gloss?.[1] === 'verb';
}

function isPluralVerb(unit: GlossedUnit | undefined): boolean {
    const [verb] = (unit?.spelling ?? '').split(' ');
    return isVerb(unit) && verb.endsWith('n') && !['kan', 'kon', 'begon', 'won'].includes(verb);
}

function isName(unit: GlossedUnit | undefined): boolean {
    return unit?.separator === ' ' && /^[A-Z]/.test(unit.source);
}

const DUTCH_MODAL = /^(?:ik |we )?(?:wil|moe|ga|ging|kun|kan|kon)(?:len|t|ten|st|de|a[nt])?\b/;

/** The first rule that applies counts. */
const CONTEXT_RULES: Record<Language, ContextRule[]> = {
    en: [
        { spelling: /^to$/, translation: '', applies: (previous, [next]) => isVerb(next) && DUTCH_MODAL.test(previous?.gloss?.[0] ?? '') },
        { spelling: /^to$/, translation: 'te', applies: (_, [next]) => isVerb(next) },
        { spelling: /^at$/, translation: 'om', applies: (_, [next]) => /\d/.test(next?.source ?? '') },
    ],
    nl: [
        { spelling: /^(?:ze|zij)$/, translation: 'they', applies: (previous, [next]) => isPluralVerb(isVerb(previous) ? previous : next) },
        { spelling: /^dan$/, translation: 'than', applies: previous => /(?:er|ere|anders)$/.test(previous?.spelling ?? '') },
        { spelling: /^om$/, translation: '', applies: (_, following) => following.some(unit => unit.spelling === 'te') },
        { spelling: /^te$/, translation: 'to', applies: (_, [next]) => isVerb(next) },
        { spelling: /^te$/, translation: 'too', applies: (_, [next]) => next?.gloss?.[1] === 'adjective' },
        { spelling: /^(?:meneer|heer)$/, translation: 'Mr', applies: (_, [next]) => isName(next) },
        { spelling: /^mevrouw$/, translation: 'Mrs', applies: (_, [next]) => isName(next) },
    ],
};

function applyContextRules(units: GlossedUnit[], lang: Language): GlossedUnit[] {
    return units.map((unit, index) => {
        const rule = CONTEXT_RULES[lang].find(
            ({ spelling, applies }) => spelling.test(unit.spelling) && applies(units[index - 1], units.slice(index + 1)),
        );
        return rule ? { ...unit, gloss: [rule.translation, 'phrase'] } : unit;
    });
}

/** Returns the units that replace `first`, `second` and `third`, where the languages order a verb and its neighbors differently. */
function reorderVerb([first, second, third]: GlossedUnit[], lang: Language, isQuestion: boolean): GlossedUnit[] | undefined {
    if (lang === 'nl') {
        const isInverted = isVerb(first) && DUTCH_SUBJECT_PRONOUN.test(second.spelling);
        return isInverted && !isQuestion ? [second, first] : undefined;
    }
    // Dutch has no auxiliary "do": "don't know" is "weet niet", and "do you know" is "weet je".
    if (/^do(?:es)?n't$/.test(first.spelling) && isVerb(second)) {
        return [second, first];
    }
    const hasAuxiliary = /^do(?:es)?$/.test(first.spelling) && findPerson(second, lang) >= 0 && isVerb(third);
    return hasAuxiliary ? [third, second, { ...first, gloss: ['', 'phrase'] }] : undefined;
}

/** Corrects the differences between the languages that would otherwise affect most sentences. Punctuation stays in place. */
export function adjustSyntax(units: GlossedUnit[], lang: Language, isQuestion: boolean): GlossedUnit[] {
    const adjustedUnits = applyContextRules(units, lang);
    for (let index = 0; index < units.length - 1; index++) {
        const reordered = units[index + 1].separator === ' ' && reorderVerb(adjustedUnits.slice(index, index + 3), lang, isQuestion);
        if (reordered) {
            adjustedUnits.splice(index, reordered.length, ...reordered);
            index += reordered.length - 1;
        }
    }
    return adjustedUnits.map((unit, index) => ({ ...unit, separator: units[index].separator }));
}
