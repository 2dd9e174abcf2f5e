import type { Language } from '~/modules/language';

const LONG_VOWEL_ENDING = /(aa|ee|oo|uu)([^aeiouw])$/;
const SHORT_VOWEL_ENDING = /[^aeiou][aeiou][bdfgklmnprst]$/;
const CONTRACTIONS = new Map(
    Object.entries({
        "I'm": 'I am',
        "I'll": 'I will',
        "you're": 'you are',
        "we're": 'we are',
        "it's": 'it is',
        "that's": 'that is',
        "that'll": 'that will',
        "there's": 'there is',
        "what's": 'what is',
        "don't": 'do not',
    }),
);

/** The spellings of a Dutch word before a suffix that starts with a vowel. Spelling does not show stress, so there can be several. */
function getDutchStems(word: string): string[] {
    if (SHORT_VOWEL_ENDING.test(word)) {
        return [word, word + word.slice(-1)];
    }
    const stem = word.replace(LONG_VOWEL_ENDING, (_ending, vowels: string, consonant: string) => vowels[0] + consonant);
    return [stem, stem.replace(/f$/, 'v').replace(/s$/, 'z')];
}

/** The possible plurals of `noun`. The result can include forms that are not words. */
export function getPluralForms(noun: string, language: Language): string[] {
    if (language === 'en') {
        return [`${noun}s`, `${noun.replace(/y$/, 'i')}es`];
    }
    if (noun.endsWith('heid')) {
        return [noun.replace(/heid$/, 'heden')];
    }
    if (noun.endsWith('ei')) {
        return [`${noun}eren`];
    }
    return [`${noun}s`, ...(noun.endsWith('e') ? [`${noun}n`] : getDutchStems(noun).map(stem => `${stem}en`))];
}

/** The possible singular diminutives of a Dutch `noun`. */
export function getDiminutiveForms(noun: string): string[] {
    if (/[aou]$/.test(noun)) {
        return [`${noun}${noun.slice(-1)}tje`];
    }
    if (noun.endsWith('ng')) {
        return [`${noun}etje`, noun.replace(/g$/, 'kje')];
    }
    if (/[bdfgkpst]$/.test(noun)) {
        return [`${noun}je`];
    }
    const form = noun + (noun.endsWith('m') ? 'pje' : 'tje');
    return SHORT_VOWEL_ENDING.test(noun) ? [form, `${noun}${noun.slice(-1)}etje`] : [form];
}

/** The possible forms in -e of a Dutch `adjective`. */
export function getAdjectiveForms(adjective: string): string[] {
    return getDutchStems(adjective).map(stem => `${stem}e`);
}

/** Spells out the English contractions that are whole words of `text`: "I'm" becomes "I am". */
export function expandContractions(text: string): string {
    return text
        .split(' ')
        .map(word => CONTRACTIONS.get(word) ?? word)
        .join(' ');
}
