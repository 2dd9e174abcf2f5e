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
    const isAlsoParticiple = inflection === 'past' && lexeme.paradigm.past === lexeme.paradigm.participle;
    return {
        article: inflection === 'plural' ? undefined : link.lexemes.nl.article,
        attributive: inflection === 'base' ? translation.paradigm.attributive : undefined,
        persons: lexeme.partOfSpeech === 'verb' ? getPersonForms(translation, inflection, target) : undefined,
        participle: isAlsoParticiple ? translation.paradigm.participle : undefined,
    };
}

/** Translates a reading in `lang` by `link`, in the reading's inflection. */
export function encodeGloss(reading: Reading, link: Link, lang: Language): Gloss {
    const target = getOtherLanguage(lang);
    const { lemma, paradigm, partOfSpeech } = link.lexemes[target];
    // Dutch has no progressive, so an English -ing form becomes the infinitive.
    const form = reading.inflection === 'presentParticiple' && target === 'nl' ? lemma : paradigm[reading.inflection];
    const text = form || (reading.inflection === 'pastPlural' && paradigm.past) || lemma;
    const agreement = getAgreement(reading, link, target);
    return Object.values(agreement).some(Boolean) ? [text, partOfSpeech, agreement] : [text, partOfSpeech];
}
