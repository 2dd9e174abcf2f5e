import type { Language } from '~/modules/language';

interface NumberVocabulary {
    /** The words for 0 to 19. */
    smallNumbers: string[];
    /** The words for 20, 30, ..., 90. */
    tens: string[];
    scales: { word: string; factor: number }[];
}

export const NUMBER_VOCABULARY: Record<Language, NumberVocabulary> = {
    en: {
        smallNumbers: `zero one two three four five six seven eight nine ten
            eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/),
        tens: 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' '),
        scales: [
            { word: 'thousand', factor: 1000 },
            { word: 'hundred', factor: 100 },
        ],
    },
    nl: {
        smallNumbers: `nul een twee drie vier vijf zes zeven acht negen tien
            elf twaalf dertien veertien vijftien zestien zeventien achttien negentien`.split(/\s+/),
        tens: 'twintig dertig veertig vijftig zestig zeventig tachtig negentig'.split(' '),
        scales: [
            { word: 'duizend', factor: 1000 },
            { word: 'honderd', factor: 100 },
        ],
    },
};

function spellBelowHundred(value: number, language: Language): string {
    const { smallNumbers, tens } = NUMBER_VOCABULARY[language];
    if (value < 20) {
        return smallNumbers[value];
    }
    const tensWord = tens[Math.floor(value / 10) - 2];
    const unitWord = smallNumbers[value % 10];
    if (value % 10 === 0) {
        return tensWord;
    }
    return language === 'en' ? `${tensWord}-${unitWord}` : unitWord + (unitWord.endsWith('e') ? 'ën' : 'en') + tensWord;
}

/** Spells an integer `value` from 0 to 999,999. */
export function spellNumber(value: number, language: Language): string {
    const scale = NUMBER_VOCABULARY[language].scales.find(({ factor }) => value >= factor);
    if (!scale) {
        return spellBelowHundred(value, language);
    }
    const multiplier = Math.floor(value / scale.factor);
    const remainder = value % scale.factor;
    if (language === 'en') {
        const head = `${spellNumber(multiplier, language)} ${scale.word}`;
        return remainder === 0 ? head : head + (remainder < 100 ? ' and ' : ' ') + spellNumber(remainder, language);
    }
    const head = (multiplier === 1 ? '' : spellNumber(multiplier, language)) + scale.word;
    return remainder === 0 ? head : head + (scale.factor === 1000 ? ' ' : '') + spellNumber(remainder, language);
}

function normalizeSpelling(words: string): string {
    return words.toLowerCase().replace(/[éë]/g, 'e').replace(/[ -]/g, '');
}

function indexValuesBelowHundred(language: Language): Map<string, number> {
    return new Map(Array.from({ length: 100 }, (_, value) => [normalizeSpelling(spellBelowHundred(value, language)), value]));
}

const VALUES_BELOW_HUNDRED = { en: indexValuesBelowHundred('en'), nl: indexValuesBelowHundred('nl') };

function parseNormalizedSpelling(spelling: string, language: Language): number | undefined {
    const scale = NUMBER_VOCABULARY[language].scales.find(({ word }) => spelling.includes(word));
    if (!scale) {
        return VALUES_BELOW_HUNDRED[language].get(spelling);
    }
    const [head, tail, ...extraParts] = spelling.split(scale.word);
    const multiplier = head === '' || head === 'a' ? 1 : parseNormalizedSpelling(head, language);
    const remainder = tail === '' ? 0 : parseNormalizedSpelling(tail.replace(/^(?:en|and)/, ''), language);
    if (multiplier === undefined || remainder === undefined || remainder >= scale.factor || extraParts.length > 0) {
        return undefined;
    }
    return multiplier * scale.factor + remainder;
}

/** Returns the value of a cardinal below a million, in words or digits, or undefined when `cardinal` is not one. */
export function parseCardinal(cardinal: string, language: Language): number | undefined {
    return /^\d+$/.test(cardinal) ? Number(cardinal) : parseNormalizedSpelling(normalizeSpelling(cardinal), language);
}
