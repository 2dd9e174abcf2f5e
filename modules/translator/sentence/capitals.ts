import type { Language } from '~/modules/language';
import { capitalizeInitial } from '~/modules/translator/letter-case';
import { GIVEN_NAMES } from '~/modules/translator/spans/given-names';
import { createWordSet } from '~/modules/translator/word-set';

/** Acronyms with a vowel. A word without one is an acronym by its shape. */
const ACRONYMS = createWordSet(`
    AED AI ANWB AOW APK ATM AVG BIC CAK CAO CEO CIA CJIB DNA DUO EHBO EU FAQ FBI HBO IBAN IC ICE ID IND KNMI MBO MRI NASA NATO NAVO NOS
    OK OV OZB UK USA USB UWV VAT VIP VVE WIA WMO WOZ`);
const ABBREVIATED_TITLES = createWordSet('MR MRS MS DR DHR MW ST');
/** Names that the model translates as words when they lack their capital: "den haag" becomes "the hedge". */
const PLACE_NAMES = createWordSet(`
    Amsterdam Antwerpen Arnhem Bosch Breda Brugge Brussel Delft Den Eindhoven Gent Groningen Haag Haarlem Hague Holland Leuven Maastricht
    Nederland Netherlands Nijmegen Rotterdam Schiphol Tilburg Utrecht Zeeland Zwolle`);
const STREET_NAME = /.{3}(?:STRAAT|LAAN|PLEIN|GRACHT|KADE|SINGEL)$/;
const WORD = /[\p{L}\d]+/gu;

function isAcronym(word: string, language: Language): boolean {
    if (word.length === 1) {
        return word === 'I' && language === 'en';
    }
    return /\d/.test(word) || ACRONYMS.has(word) || (!/[AEIOUYÀ-Ý]/.test(word) && !ABBREVIATED_TITLES.has(word) && word !== 'LL');
}

function restoreWordCase(word: string, language: Language): string {
    if (isAcronym(word, language)) {
        return word;
    }
    const capitalizedWord = capitalizeInitial(word.toLowerCase());
    const isName = PLACE_NAMES.has(capitalizedWord) || GIVEN_NAMES.has(capitalizedWord) || STREET_NAME.test(word);
    return isName ? capitalizedWord : word.toLowerCase();
}

/** Rewrites a sentence in capitals as an ordinary one, which the model translates far better. Acronyms and codes stay. */
export function convertToSentenceCase(sentence: string, language: Language): string {
    return capitalizeInitial(sentence.replace(WORD, word => restoreWordCase(word, language)));
}
