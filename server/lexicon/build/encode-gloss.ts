import { getOtherLanguage, type Language } from '~/modules/language';
import type { Agreement, Gloss, PersonForms } from '~/modules/lexicon/lexicon-format';
import type { Inflection, Lexeme, Link, Reading } from './build-types';

const PRESENT_INFLECTIONS: Inflection[] = ['base', 'firstPerson', 'secondPerson', 'thirdPerson', 'presentPlural'];

function getPersonForms({ lemma, paradigm }: Lexeme, inflection: Inflection, lang: Language): PersonForms | undefined {
    if (PRESENT_INFLECTIONS.includes(inflection)) {
        return [
            paradigm.firstPerson ?? lemma,
            paradigm.secondPerson ?? lemma,
            paradigm.thirdPerson ?? lemma,
            paradigm.presentPlural ?? lemma,
        ];
    }
    const { past, pastPlural } = paradigm;
    const isPast = inflection === 'past' || inflection === 'pastPlural';
    return isPast && past && pastPlural ? [past, lang === 'en' ? pastPlural : past, past, pastPlural] : undefined;
}

function getAgreement({ lexeme, inflection }: Reading, link: Link, target: Language): Agreement {
    const translation = link.lexemes[target];
    // Person forms are the largest part of a gloss, so only the verbs in use get them.
    const isCommonVerb = lexeme.partOfSpeech === 'verb' && (link.coreRanks || link.matchCount > 0);
    const isAlsoParticiple = inflection === 'past' && lexeme.paradigm.past === lexeme.paradigm.participle;
    return {
        article: inflection === 'plural' ? undefined : translation.article,
        attributive: inflection === 'base' ? translation.paradigm.attributive : undefined,
        persons: isCommonVerb ? getPersonForms(translation, inflection, target) : undefined,
        participle: isAlsoParticiple ? translation.paradigm.participle : undefined,
    };
}

/** Translates a reading in `lang` by `link`, in the reading's inflection. */
export function encodeGloss(reading: Reading, link: Link, lang: Language): Gloss {
    const target = getOtherLanguage(lang);
    const { lemma, paradigm, partOfSpeech } = link.lexemes[target];
    // Dutch has no progressive, and "are" without "you" is a plural. The infinitive serves for both.
    const isInfinitive = lang === 'en' && ['presentParticiple', 'secondPerson'].includes(reading.inflection);
    const form = isInfinitive ? lemma : paradigm[reading.inflection];
    const text = form || (reading.inflection === 'pastPlural' && paradigm.past) || lemma;
    const agreement = getAgreement(reading, link, target);
    return Object.values(agreement).some(Boolean) ? [text, partOfSpeech, agreement] : [text, partOfSpeech];
}
