import type { Language } from '~/modules/language';
import { rewriteDutchUnits } from '~/modules/translator/numbers/dutch-units';
import type { SpanTable } from '~/modules/translator/spans/span-table';

/** The corrections of one source language. */
interface LanguageRules {
    /** Runs before any span is masked. */
    normalizeNotation(sentence: string): string;
    rewriteSource(maskedText: string): string;
    correctOutput(maskedText: string, maskedOutput: string, spans: SpanTable): string;
}

const DUTCH_DAY_PART = /ochtend|morgens|vanmorgen|middag|avond|nacht|\b[ap]\.?m\b/i;
/** "Hallo, met Peter", with the name masked. */
const TELEPHONE_GREETING = /^([Hh]allo|[Hh]oi|Dag|[Gg]oede(?:morgen|middag|navond)),? met(?= [A-Z]+\d(?:[.,!]|$| van ))/;
const MERIDIEM = /(?<=\d) ?(?:[ap]\.m\.?|[ap]m\b)/gi;

/** Rewrites "€ 25,-" as "€ 25", and "½ pond" as "0,5 pond". */
function normalizeDutchNotation(sentence: string): string {
    return sentence.replace(/(\d),[-–=]{1,2}(?!\d)/g, '$1').replace(/(\d?)½(?= ?(?:ons|pond)\b)/g, (_, whole: string) => `${whole || 0},5`);
}

/** Removes an "a.m." or "p.m." that the source gives no reason for: the model closes shops "at 6 a.m.". */
function removeGuessedMeridiems(dutchText: string, output: string): string {
    return DUTCH_DAY_PART.test(dutchText) || /\b(?:1[3-9]|2\d) ?u/.test(dutchText) ? output : output.replace(MERIDIEM, '');
}

/** Removes a currency that the source does not name: "een miljard" is not "a billion dollars". */
function removeGuessedDollars(dutchText: string, output: string): string {
    return /dollar|\$|USD/i.test(dutchText) ? output : output.replace(/(hundred|thousand|illion) (?:dollars|bucks)\b/g, '$1');
}

/** The model often leaves "Mr" and "Mrs" in a Dutch sentence. */
function translateEnglishTitles(output: string): string {
    return output
        .replace(/\bMrs\b\.?(?= )/g, 'mevrouw')
        .replace(/(?<=Geachte |[Dd]e )Mr\b\.?(?= )/g, 'heer')
        .replace(/\bMr\b\.?(?= )/g, 'meneer');
}

/** Alone, a name can come back as a Wikipedia heading: "Smith" gives "Categorie: Smith". */
function removeCategoryLabel(englishText: string, output: string): string {
    return /categor/i.test(englishText) ? output : output.replace(/^Categorie: ?/, '');
}

export const LANGUAGE_RULES: Record<Language, LanguageRules> = {
    en: {
        normalizeNotation: sentence => sentence.replace(/(?<=^|[\s$£€])\.(?=\d)/g, '0.'),
        // Dutch has one title for women, and the model drops "Ms".
        rewriteSource: maskedText => maskedText.replace(/\b(?:Ms\.?|Miss)(?= [A-Z]+\d)/g, 'Mrs.'),
        correctOutput: (maskedText, maskedOutput) => translateEnglishTitles(removeCategoryLabel(maskedText, maskedOutput)),
    },
    nl: {
        normalizeNotation: normalizeDutchNotation,
        rewriteSource: maskedText => rewriteDutchUnits(maskedText.replace(TELEPHONE_GREETING, '$1, u spreekt met')),
        correctOutput: (maskedText, maskedOutput, spans) =>
            spans.correctEnglishArticles(removeGuessedDollars(maskedText, removeGuessedMeridiems(maskedText, maskedOutput))),
    },
};
