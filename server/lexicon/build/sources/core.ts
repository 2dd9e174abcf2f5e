import { readdirSync } from 'node:fs';
import path from 'node:path';
import { partOfSpeechSchema, type Article, type PartOfSpeech } from '~/modules/api/schemas/dictionary';
import { getOtherLanguage, type Language } from '~/modules/language';
import type { ByLanguage, Inflection, SentencePair, WordForm, WordPair } from '../build-types';
import { readTable } from './read-table';

export const CORE_DIRECTORY = path.join(__dirname, '..', '..', 'core');

const CORE_WEIGHT = 6;
const FORM_COLUMNS: Partial<Record<PartOfSpeech, Inflection[]>> = {
    noun: ['plural'],
    verb: ['past', 'participle', 'pastPlural', 'firstPerson', 'secondPerson', 'thirdPerson', 'presentPlural'],
    adjective: ['comparative', 'superlative', 'attributive'],
};

export interface Core {
    pairs: WordPair[];
    /** An empty `form` says that the lemma lacks that inflection. */
    forms: ByLanguage<WordForm[]>;
    englishIpa: Map<string, string>;
    phrases: SentencePair[];
    vulgarWords: ByLanguage<Set<string>>;
}

function splitList(cell = ''): string[] {
    return cell ? cell.split(', ') : [];
}

export function readCoreDirectory(name: string): string[][] {
    const directory = path.join(CORE_DIRECTORY, name);
    return readdirSync(directory)
        .sort()
        .flatMap(file => readTable(path.join(directory, file)));
}

function parseForms(lemma: string, partOfSpeech: PartOfSpeech, cell: string | undefined, homograph?: string): WordForm[] {
    return splitList(cell).map((form, index) => {
        const inflection = FORM_COLUMNS[partOfSpeech]?.[index];
        if (!inflection) {
            throw new Error(`The core has too many forms for the ${partOfSpeech} "${lemma}": ${cell}`);
        }
        return { form: form === '-' ? '' : form, lemma, partOfSpeech, inflection, homograph };
    });
}

function parseWordRow([partOfSpeechCell, dutchCell, englishCell, formsCell]: string[]): { pairs: WordPair[]; forms: WordForm[] } {
    const partOfSpeech = partOfSpeechSchema.parse(partOfSpeechCell);
    const article = partOfSpeech === 'noun' ? (/^(de|het) /.exec(dutchCell)?.[1] as Article | undefined) : undefined;
    const lemma = article ? dutchCell.slice(article.length + 1) : dutchCell;
    const pairs = splitList(englishCell).map((english, index) => {
        const isLookupOnly = english.startsWith('(');
        return {
            lemmas: { en: isLookupOnly ? english.slice(1, -1) : english, nl: lemma },
            partOfSpeech,
            article,
            weights: { en: CORE_WEIGHT / (isLookupOnly ? 1 : index + 1), nl: isLookupOnly ? 0 : CORE_WEIGHT },
            coreRanks: { nl: index, en: index === 0 || isLookupOnly ? 0 : undefined },
        };
    });
    return { pairs, forms: parseForms(lemma, partOfSpeech, formsCell, article) };
}

/** Returns the translations of each headword of `lang` that has an explicit order. */
export function readSenseOrder(lang: Language): Map<string, string[]> {
    return new Map(readTable(path.join(CORE_DIRECTORY, `sense-order-${lang}.tsv`)).map(([headword, cell]) => [headword, splitList(cell)]));
}

/** Ranks the listed translations first, and the other ranked ones after them. */
function applySenseOrder(pairs: WordPair[], lang: Language): WordPair[] {
    const senseOrder = readSenseOrder(lang);
    return pairs.map(pair => {
        const translations = senseOrder.get(pair.lemmas[lang].toLowerCase()) ?? [];
        const index = translations.indexOf(pair.lemmas[getOtherLanguage(lang)]);
        const rowRank = pair.coreRanks?.[lang];
        const unlistedRank = rowRank === undefined ? undefined : translations.length + rowRank;
        return { ...pair, coreRanks: { ...pair.coreRanks, [lang]: index >= 0 ? index : unlistedRank } };
    });
}

function readIrregularForms(lang: Language): WordForm[] {
    return readTable(path.join(CORE_DIRECTORY, `irregular-forms-${lang}.tsv`)).flatMap(([partOfSpeech, lemma, cell, homograph]) =>
        parseForms(lemma, partOfSpeechSchema.parse(partOfSpeech), cell, homograph),
    );
}

export function readCore(): Core {
    const words = readCoreDirectory('words').map(parseWordRow);
    const pairs = words.flatMap(word => word.pairs);
    const vulgarWords = new Map(readTable(path.join(CORE_DIRECTORY, 'vulgar-words.tsv')).map(([lang, cell]) => [lang, splitList(cell)]));
    return {
        pairs: applySenseOrder(applySenseOrder(pairs, 'en'), 'nl'),
        forms: { en: readIrregularForms('en'), nl: [...readIrregularForms('nl'), ...words.flatMap(word => word.forms)] },
        englishIpa: new Map(readTable(path.join(CORE_DIRECTORY, 'pronunciations-en.tsv')).map(([word, ipa]) => [word, ipa])),
        phrases: readCoreDirectory('phrases').flatMap(([en, ...variants]) => variants.map(nl => ({ en, nl }))),
        vulgarWords: { en: new Set(vulgarWords.get('en')), nl: new Set(vulgarWords.get('nl')) },
    };
}
