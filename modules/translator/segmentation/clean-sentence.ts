import type { Language } from '~/modules/language';
import { createWordSet } from '~/modules/translator/word-set';
import { getWordBefore } from './neighbor-words';

const NEEDS_CLEANING = /[^ -~]| {2}/;
const LINE_BREAK = String.raw`[\n\r\v\f\u0085\u2028\u2029][\s>]*`;
const WRAP = new RegExp(LINE_BREAK, 'g');
const HYPHENATED_WRAP = new RegExp(String.raw`([-\u00AD])[ \t]*${LINE_BREAK}(?=(\p{L}+))`, 'gu');
const INVISIBLE_CHARACTERS = /[\0-\x08\x0E-\x1F\x7F\u00AD\u200B\u200C\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const LIGATURES = /[\uFB00-\uFB06ĳĲ]/g;

/** First parts that keep their hyphen when a line ends after them. */
const HYPHENATED_PREFIXES: Record<Language, ReadonlySet<string>> = {
    en: createWordSet('well self non half all long short high low full twenty thirty forty fifty sixty seventy eighty ninety'),
    nl: createWordSet('niet non oud sint privé tv btw wc ov cv'),
};
const HYPHENATED_SUFFIXES: Record<Language, ReadonlySet<string>> = {
    en: createWordSet('based free friendly known old up in off term year related'),
    nl: createWordSet('mail'),
};
/** Dutch writes a hyphen between vowels that would otherwise be read as one sound: "auto-ongeluk". */
const DUTCH_VOWEL_COLLISION = /^(?:a[aeiu]|e[eiu]|i[e]|o[eiou]|u[iu])$/;
const CONJUNCTION = /^(?:en|of|and|or)$/;

/** Returns what replaces a hyphen and the line break after it, between `firstPart` and `secondPart`. */
function getHyphenReplacement(firstPart: string, secondPart: string, language: Language): string {
    if (firstPart === '' || CONJUNCTION.test(secondPart)) {
        return '- ';
    }
    const isFirstInCapitals = firstPart === firstPart.toUpperCase();
    const isSecondCapitalized = secondPart[0] !== secondPart[0].toLowerCase();
    const isCompound =
        firstPart.length === 1 ||
        /[\d/]/.test(firstPart) ||
        (language === 'en' && firstPart.includes('-')) ||
        isFirstInCapitals !== isSecondCapitalized ||
        HYPHENATED_PREFIXES[language].has(firstPart.toLowerCase()) ||
        HYPHENATED_SUFFIXES[language].has(secondPart) ||
        (language === 'nl' && DUTCH_VOWEL_COLLISION.test(firstPart.slice(-1) + secondPart[0]));
    return isCompound ? '-' : '';
}

/** Returns `sentence` on one line, with hyphenation repaired, single spaces, composed accents and straight quotes. */
export function cleanSentence(sentence: string, language: Language): string {
    if (!NEEDS_CLEANING.test(sentence)) {
        return sentence;
    }
    return sentence
        .normalize('NFC')
        .replace(/[\u2010\u2011]/g, '-')
        .replace(HYPHENATED_WRAP, (_, hyphen: string, secondPart: string, index: number, text: string) =>
            hyphen === '-' ? getHyphenReplacement(getWordBefore(text, index), secondPart, language) : '',
        )
        .replace(WRAP, ' ')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(LIGATURES, ligature => ligature.normalize('NFKC'))
        .replace(/[‘’‚‛ʼ´]/g, "'")
        .replace(/[“”„‟]/g, '"')
        .replace(/\s{2,}|[^\S ]/g, ' ')
        .trim();
}
