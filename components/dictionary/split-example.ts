import type { DictionaryEntry } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import { foldText } from '~/utils/fold-text';

export interface ExamplePart {
    text: string;
    isHeadword: boolean;
}

const WORD = /([\p{L}\p{N}]+)/gu;
const INFLECTION_ENDINGS: Record<Language, string[]> = {
    en: ['', 'e', 's', 'es', 'ed', 'ing', 'er', 'est'],
    nl: ['', 'e', 'n', 's', 't', 'en', 'te', 'de', 'er', 'ere', 'st', 'ste', 'je', 'tje', 'jes', 'tjes'],
};

/** Frequent forms that are neither regular nor among the plural, past and participle of an entry. */
const IRREGULAR_FORMS = new Map([
    ['be', 'am is are were'],
    ['have', 'has'],
    ['good', 'better best'],
    ['bad', 'worse worst'],
    ['zijn', 'ben bent is waren'],
    ['hebben', 'heeft'],
    ['kunnen', 'kan'],
    ['mogen', 'mag'],
    ['willen', 'wou'],
    ['zullen', 'zal'],
    ['goed', 'beter best'],
    ['veel', 'meer meest'],
]);

/** Removes the spelling differences between forms of a word: loop and lopen, huis and huizen, stop and stopped, try and tried. */
function simplifySpelling(word: string): string {
    return word.replace(/(.)\1/g, '$1').replace(/v/g, 'f').replace(/z/g, 's').replace(/y/g, 'i');
}

function isInflectionOf(word: string, baseForm: string, lang: Language): boolean {
    const stem = baseForm.replace(lang === 'nl' ? /e?n$/ : /e$/, '');
    return [baseForm, stem].some(start =>
        INFLECTION_ENDINGS[lang].some(ending => simplifySpelling(start + ending) === simplifySpelling(word)),
    );
}

/** Splits `sentence` into parts that concatenate to it. Marks the listed forms of the headword, or else its other inflections. */
export function splitExample(
    sentence: string,
    { headword, forms, lang }: Pick<DictionaryEntry, 'headword' | 'forms' | 'lang'>,
): ExamplePart[] {
    const listedWords: string[] = foldText([headword, ...Object.values(forms ?? {})].join(' ')).match(WORD) ?? [];
    const baseForms = [...listedWords, ...(IRREGULAR_FORMS.get(headword)?.split(' ') ?? [])];
    const texts = sentence.split(WORD).filter(Boolean);
    const hasListedWord = texts.some(text => listedWords.includes(foldText(text)));
    const acceptsInflections = !hasListedWord || headword.includes(' ');

    return texts.map(text => {
        const word = foldText(text);
        return {
            text,
            isHeadword: acceptsInflections ? baseForms.some(form => isInflectionOf(word, form, lang)) : listedWords.includes(word),
        };
    });
}
