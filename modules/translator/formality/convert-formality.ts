import type { Formality } from '~/modules/language';
import { matchLetterCase } from '~/modules/translator/letter-case';
import { replaceInContext } from '~/modules/translator/patterns';
import { ADDRESS_FORMS, getOtherFormality } from './detect-formality';
import { correctVerbAgreement, isFiniteVerb, startsWithNonNoun } from './verb-agreement';

/** The words of each form of address, by the word of the other form. */
const REPLACEMENTS: Record<Formality, Record<string, string>> = {
    formal: {
        jij: 'u',
        jou: 'u',
        jouw: 'uw',
        jouwe: 'uwe',
        jezelf: 'uzelf',
        jijzelf: 'uzelf',
        jouzelf: 'uzelf',
        alsjeblieft: 'alstublieft',
        dankjewel: 'dank u wel',
        dankje: 'dank u',
    },
    informal: { u: 'je', uw: 'je', uwe: 'jouwe', uzelf: 'jezelf', alstublieft: 'alsjeblieft', dankuwel: 'dankjewel' },
};

/** "je" is a personal, a reflexive and a possessive pronoun. */
function getFormalFormOfJe(before: string, after: string): string {
    const nextWord = after.split(/[ ,.!?]/, 2)[1] ?? '';
    const previousWord = /(\w+) $/.exec(before)?.[1].toLowerCase() ?? '';
    const isInvertedSubject = isFiniteVerb(previousWord) && after.includes('?');
    if (!startsWithNonNoun(after) && !isFiniteVerb(nextWord) && !isInvertedSubject) {
        return 'uw';
    }
    return /\b(?:je|jij|u) $/i.test(before) ? 'zich' : 'u';
}

function correctReflexivePronouns(dutchText: string, formality: Formality): string {
    if (formality === 'informal') {
        return dutchText.replace(/\b(j(?:e|ij)(?: (?:kunt|moet|hoeft|mag|wilt|zult|hebt|voelt))?) zich(zelf)?\b/gi, '$1 je$2');
    }
    return replaceInContext(dutchText, /(?<=\b[Uu] )u(?= )/g, ({ after }) => (startsWithNonNoun(after) ? 'zich' : 'uw'));
}

/**
 * Rewrites `dutchText` in the form of address `formality`, with its verbs. The rules suffice for set phrases and for the few words that
 * escape the model's steering. They do not parse, so free text is translated again instead.
 */
export function convertFormality(dutchText: string, formality: Formality): string {
    const otherForms = ADDRESS_FORMS[getOtherFormality(formality)];
    const convertedText = replaceInContext(dutchText, otherForms, ({ groups: [word = ''], before, after }) => {
        const key = word.toLowerCase();
        return matchLetterCase(word, key === 'je' ? getFormalFormOfJe(before, after) : REPLACEMENTS[formality][key]);
    });
    return correctReflexivePronouns(correctVerbAgreement(convertedText, formality), formality);
}
