import type { Language } from '~/modules/language';
import { spellNumber } from '~/modules/translator/numbers/number-words';

/** The singular and plural name of each currency symbol. */
const CURRENCY_NAMES: Record<Language, Record<string, [string, string]>> = {
    en: { '€': ['euro', 'euros'], $: ['dollar', 'dollars'], '£': ['pound', 'pounds'] },
    nl: { '€': ['euro', 'euro'], $: ['dollar', 'dollar'], '£': ['pond', 'pond'] },
};

/** Abbreviations that eSpeak NG spells out or takes for the end of a sentence. */
const ABBREVIATIONS: Record<Language, Map<string, string>> = {
    en: new Map(Object.entries({ mr: 'mister', mrs: 'missus', ms: 'miz', dr: 'doctor', prof: 'professor', approx: 'approximately' })),
    nl: new Map(
        Object.entries({
            dhr: 'de heer',
            mevr: 'mevrouw',
            mw: 'mevrouw',
            dr: 'dokter',
            prof: 'professor',
            bijv: 'bijvoorbeeld',
            blz: 'bladzijde',
            ca: 'circa',
            evt: 'eventueel',
            excl: 'exclusief',
            incl: 'inclusief',
            nr: 'nummer',
            'a.u.b': 'alstublieft',
            'd.w.z': 'dat wil zeggen',
            'i.p.v': 'in plaats van',
            'i.v.m': 'in verband met',
            'm.b.t': 'met betrekking tot',
            'o.a': 'onder andere',
            'z.s.m': 'zo snel mogelijk',
        }),
    ),
};

/** Prices whose decimals are not cents: "$3.5 billion", "€ 1,899" for a liter of fuel. */
const DECIMAL_PRICE: Record<Language, RegExp> = {
    en: /([€$£]) ?([\d.,]+ (?:thousand|million|billion)|\d+\.\d{3,}(?![.,]\d))\b/g,
    nl: /([€$£]) ?([\d.,]+ (?:duizend|miljoen|miljard)|\d+,\d{3,}(?![.,]\d))\b/g,
};
/** "€ 12,50", "$1,250.75", "€ 40,-" */
const PRICE = /([€$£]) ?(\d+(?:[.,]\d{3})*)(?:[.,](\d{1,2})|,-+)?(?![.,]?\d|\p{L})/gu;
/** "06-12345678", "020 123 4567", "+31 6 12345678" */
const PHONE_NUMBER = /(?<![\d.,-])(?!\d\d-\d\d-\d{4}\b)(?:\+\d|0)(?:[ -]?\d){9,11}(?!\d)/g;
/** eSpeak NG crashes on a long sequence such as "a.b.c.d." */
const LONG_DOTTED_SEQUENCE = /(?:\p{L}[\s_]*\.[\s_]*){16,}/gu;
/** After a number, "ms." is a unit and not a title. */
const DOTTED_WORD = /(?<![\p{L}.])(?!(?<=\d )ms)(\p{L}+(?:\.\p{L})*)\.(?!\p{L})/gu;
/** "3e", "2de", "20ste". eSpeak NG reads "3e" as "derde e". */
const DUTCH_ORDINAL = /(?<![\p{L}\d])([1-9]\d?)(?:e|de|ste)(?![\p{L}\d])/gu;
const IRREGULAR_DUTCH_ORDINALS: Record<number, string> = { 1: 'eerste', 3: 'derde', 8: 'achtste' };

function spellDutchOrdinal(value: number): string {
    return IRREGULAR_DUTCH_ORDINALS[value] ?? spellNumber(value, 'nl') + (value < 20 ? 'de' : 'ste');
}

/** Puts the currency where people say it: "€ 12,50" becomes "12 euro 50". */
function expandPrices(text: string, language: Language): string {
    const names = CURRENCY_NAMES[language];
    return text
        .replace(DECIMAL_PRICE[language], (_, symbol: string, amount: string) => `${amount} ${names[symbol][1]}`)
        .replace(PRICE, (_, symbol: string, integer: string, fraction: string = '') => {
            const units = `${integer.replace(/\D/g, '')} ${names[symbol][integer === '1' ? 0 : 1]}`;
            const cents = Number(fraction.padEnd(2, '0'));
            return cents === 0 ? units : `${units} ${cents}`;
        });
}

/** Rewrites the parts of `text` that eSpeak NG would not read as a person does. */
export function normalizeForSpeech(text: string, language: Language): string {
    const cleanText = text
        .normalize('NFC')
        .replace(/\p{Cf}/gu, '')
        // eSpeak NG stops at U+0000, takes U+0001 for a command, and reads out the names of emoji and asterisks.
        .replace(/(?!\n)[\p{Cc}\p{Zs}\p{Emoji_Presentation}*]/gu, ' ');
    const expandedText = expandPrices(cleanText, language)
        .replace(PHONE_NUMBER, phoneNumber => [...phoneNumber.replace(/[ -]/g, '')].join(' '))
        .replace(LONG_DOTTED_SEQUENCE, sequence => sequence.replaceAll('.', ' '))
        .replace(DOTTED_WORD, (match, word: string) => ABBREVIATIONS[language].get(word.toLowerCase()) ?? match);
    return language === 'nl' ? expandedText.replace(DUTCH_ORDINAL, (_, digits: string) => spellDutchOrdinal(Number(digits))) : expandedText;
}
