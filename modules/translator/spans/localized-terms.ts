import type { Language } from '~/modules/language';
import { NUMBER_VOCABULARY } from '~/modules/translator/numbers/number-words';
import { joinAlternatives } from '~/modules/translator/patterns';
import type { ProtectSpan } from './span-table';

/**
 * A unit, currency or language that the model replaces with the one of the target country, as subtitles and websites do, without
 * converting the number: "10 kilometer" becomes "10 miles", and "in het Nederlands" becomes "in English".
 */
export interface LocalizedTerm {
    sourcePattern: RegExp;
    /** The forms of a right translation. */
    expectedPattern: RegExp;
    /** The forms of what the model writes instead. */
    substitutePattern: RegExp;
    /** The plural, for an English unit. */
    translation: string;
}

type TermRow = [source: string, expected: string, substitute: string, translation: string];

const QUANTITIES: Record<Language, string> = {
    en: joinAlternatives(String.raw`${NUMBER_VOCABULARY.en.smallNumbers.join(' ')} \w+ty hundred thousand million an? half per square`),
    nl: joinAlternatives(
        String.raw`${NUMBER_VOCABULARY.nl.smallNumbers.join(' ')} \w+tig \w*honderd \w*duizend miljoen \w*halve per vierkante`,
    ),
};
const ENDS_WITH_SINGULAR_QUANTITY = /(?:^|\s)(?:1|een|één|halve|per|per vierkante) ?$/i;

function createTerm([source, expected, substitute, translation]: TermRow): LocalizedTerm {
    return {
        sourcePattern: new RegExp(`(?:${source})(?![\\w/])`, 'gi'),
        expectedPattern: new RegExp(expected, 'i'),
        substitutePattern: new RegExp(substitute, 'i'),
        translation,
    };
}

/** A unit counts only after a quantity: "miles away" may well be "kilometers verderop". A masked number ends in a digit too. */
function createUnitTerms(language: Language, rows: TermRow[]): LocalizedTerm[] {
    const quantity = String.raw`(?<=\d[ -]?|één |\b${QUANTITIES[language]}[ -])`;
    return rows.map(([source, ...otherFields]) => createTerm([`${quantity}(?:${source})`, ...otherFields]));
}

const METRIC_LENGTH = String.raw`meter|\b[kc]?m\b`;
const METRIC_WEIGHT = String.raw`gram|kilo|liter|\b(?:k?g|ml)\b`;
const IMPERIAL_LENGTH = String.raw`\b(?:miles?|mph|yards?|feet|foot|inch(?:es)?)\b`;
const IMPERIAL_WEIGHT = String.raw`\b(?:pounds?|lbs?|ounces?|oz)\b`;

const LOCALIZED_TERMS: Record<Language, LocalizedTerm[]> = {
    en: [
        ...createUnitTerms('en', [
            ['miles?', 'mijl|mile|mph', METRIC_LENGTH, 'mijl'],
            ['mph', 'mijl|mph', METRIC_LENGTH, 'mijl per uur'],
            ['yards?', 'yard', METRIC_LENGTH, 'yard'],
            ['feet|foot|ft', String.raw`voet|feet|foot|\bft\b`, METRIC_LENGTH, 'voet'],
            ['inch(?:es)?', 'inch|duim', METRIC_LENGTH, 'inch'],
            ['pounds?|lbs?', 'pou?nd|lb|£', `${METRIC_WEIGHT}|euro|€`, 'pond'],
            ['ounces?|oz', 'ounce|oz', String.raw`${METRIC_WEIGHT}|\bons\b`, 'ounce'],
            ['gallons?', 'gallon', 'liter', 'gallon'],
            ['acres?', 'acre', 'hectare', 'acre'],
            ['dollars?', String.raw`dollar|\$`, String.raw`euro\b|€`, 'dollar'],
        ]),
        createTerm([String.raw`\bEnglish`, 'Engel|English', 'Nederlands', 'Engels']),
    ],
    nl: [
        ...createUnitTerms('nl', [
            ['kilometer|km', 'kilomet|km|kph', IMPERIAL_LENGTH, 'kilometers'],
            ['meter', String.raw`meter|metre|\d ?m\b`, IMPERIAL_LENGTH, 'meters'],
            ['centimeter|cm', 'centimet|cm', IMPERIAL_LENGTH, 'centimeters'],
            ['kilo(?:gram)?|kg', 'kilo|kg', IMPERIAL_WEIGHT, 'kilos'],
            ['gram', String.raw`gram|\d ?g\b`, IMPERIAL_WEIGHT, 'grams'],
            ['liter', 'liter|litre', String.raw`gallon|pint|quarts?\b`, 'liters'],
            ['euro', 'eur|€', String.raw`dollar|buck|pound|quid|grand\b|[$£]`, 'euros'],
        ]),
        createTerm([String.raw`(?<=in |naar )het Nederlands|\bNederlandse?`, 'Dutch|Netherlands', 'English', 'Dutch']),
    ],
};

function combineSubstitutePatterns(terms: LocalizedTerm[]): RegExp {
    return new RegExp([...new Set(terms.map(term => term.substitutePattern.source))].join('|'), 'i');
}

/** One test that spares most sentences the patterns of each term. */
const SUBSTITUTE_HINTS: Record<Language, RegExp> = {
    en: combineSubstitutePatterns(LOCALIZED_TERMS.en),
    nl: combineSubstitutePatterns(LOCALIZED_TERMS.nl),
};

/** Returns the terms of `sourceText` that `translation` has replaced with another unit, currency or language. */
export function findSubstitutedTerms(sourceText: string, translation: string, source: Language): LocalizedTerm[] {
    if (!SUBSTITUTE_HINTS[source].test(translation)) {
        return [];
    }
    return LOCALIZED_TERMS[source].filter(
        ({ sourcePattern, expectedPattern, substitutePattern }) =>
            substitutePattern.test(translation) && !expectedPattern.test(translation) && sourceText.search(sourcePattern) !== -1,
    );
}

/** Masks each occurrence of `terms` in `sourceText`. */
export function protectLocalizedTerms(sourceText: string, terms: LocalizedTerm[], protectSpan: ProtectSpan): string {
    let maskedText = sourceText;
    for (const { sourcePattern, translation } of terms) {
        maskedText = maskedText.replace(sourcePattern, (_, index: number, text: string) => {
            const before = text.slice(0, index);
            const inflectedTranslation = ENDS_WITH_SINGULAR_QUANTITY.test(before) ? translation.replace(/s$/, '') : translation;
            return (/\d$/.test(before) ? ' ' : '') + protectSpan({ translation: inflectedTranslation });
        });
    }
    return maskedText;
}
