import type { Language } from '~/modules/language';
import { capitalizeInitial } from '~/modules/translator/letter-case';
import { createWordSet } from '~/modules/translator/word-set';

/** Acronyms with a vowel. A word without one is an acronym by its shape. */
const ACRONYMS = createWordSet(`
    AED AI ANWB AOW APK ATM AVG BIC CAK CAO CEO CIA CJIB DNA DUO EHBO EU FAQ FBI HBO IBAN IC ICE ID IND KNMI MBO MRI NASA NATO NAVO NOS
    OK OV OZB UK USA USB UWV VAT VIP VVE WIA WMO WOZ`);
const ABBREVIATED_TITLES = createWordSet('MR MRS MS DR DHR MW ST');
const WORD = /[\p{L}\d]+/gu;

function isAcronym(word: string, language: Language): boolean {
    if (word.length === 1) {
        return word === 'I' && language === 'en';
    }
    return /\d/.test(word) || ACRONYMS.has(word) || (!/[AEIOUYÀ-Ý]/.test(word) && !ABBREVIATED_TITLES.has(word) && word !== 'LL');
}

/** Rewrites a sentence in capitals as an ordinary one, which the model translates far better. Acronyms and codes stay. */
export function convertToSentenceCase(sentence: string, language: Language): string {
    return capitalizeInitial(sentence.replace(WORD, word => (isAcronym(word, language) ? word : word.toLowerCase())));
}
