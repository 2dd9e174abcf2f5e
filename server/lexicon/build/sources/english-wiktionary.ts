import type { Article, PartOfSpeech, Register } from '~/modules/api/schemas/dictionary';
import type { WordForm, WordPair } from '../build-types';
import { removeBrackets } from './parse-definition';

/** `word {pos} (gloss) SEE: other :: translations`, where the gloss and the link are optional. */
const ROW = /^(.+?) \{(\w+)\}(.*?)(?: SEE: (.+?))? *::(.*)$/;
const PLAIN_WORDS = /^'?\p{L}(?:[\p{L}' -]*\p{L})?$/u;
const PARTS_OF_SPEECH = new Map<string, PartOfSpeech>([
    ['n', 'noun'],
    ['v', 'verb'],
    ['adj', 'adjective'],
    ['prop', 'name'],
    ['adv', 'adverb'],
    ['prep', 'preposition'],
    ['phrase', 'phrase'],
    ['proverb', 'phrase'],
    ['contraction', 'phrase'],
    ['interj', 'interjection'],
    ['num', 'numeral'],
    ['pron', 'pronoun'],
    ['conj', 'conjunction'],
    ['determiner', 'determiner'],
    ['article', 'determiner'],
    ['initialism', 'name'],
]);

const FIRST_TRANSLATION_WEIGHT = 2.5;
const REGIONAL_OR_RARE = /\[[^\]]*(?:Flemish|Flanders|Belgi|rare|poetic)/;

function getArticle(item: string): Article | undefined {
    const gender = /\{([mfnc])\}/.exec(item)?.[1];
    if (/[{-]p\}/.test(item)) {
        return 'de';
    }
    return gender ? (gender === 'n' ? 'het' : 'de') : undefined;
}

function getRegister(labels: string): Register | undefined {
    if (/[[(](?:archaic|obsolete|dated)/.test(labels)) {
        return 'archaic';
    }
    if (/[[(](?:vulgar|offensive|pejorative|derogatory)/.test(labels)) {
        return 'vulgar';
    }
    return /[[(](?:slang|colloquial)/.test(labels) ? 'informal' : undefined;
}

export interface EnglishRow {
    headword: string;
    pairs: WordPair[];
    /** A `SEE:` link, as a variant of the linked lemma. */
    reference?: WordForm;
}

export function parseEnglishRow(line: string): EnglishRow | undefined {
    const [, headword, tag, gloss, linkedLemma, translations] = ROW.exec(line) ?? [];
    const partOfSpeech = PARTS_OF_SPEECH.get(tag);
    if (!partOfSpeech || !PLAIN_WORDS.test(headword)) {
        return undefined;
    }
    const headwordWordCount = headword.split(' ').length;
    // In a proverb, a comma is part of the sentence.
    const separator = tag === 'proverb' ? /;/ : /[,;](?![^([]*[)\]])|(?<=\}) (?=\p{L})/u;
    // The extract gives cognates of a given name, but a person called John is not called Jan in Dutch.
    const items = gloss.includes('given name') && partOfSpeech === 'name' ? [headword] : translations.split(separator);
    const pairs = items.flatMap((item, index) => {
        const dutch = removeBrackets(item.replace(/\{[^}]*\}/g, '')).replace(/[.!?]$/, '');
        const lemma = partOfSpeech === 'noun' ? dutch.replace(/^(?:de|het|een) /, '') : dutch;
        if (
            !PLAIN_WORDS.test(tag === 'proverb' ? lemma.replaceAll(',', '') : lemma) ||
            lemma.split(' ').length > 2 * headwordWordCount + 1
        ) {
            return [];
        }
        const weight = (FIRST_TRANSLATION_WEIGHT / (1 + 0.4 * index)) * (REGIONAL_OR_RARE.test(item) ? 0.3 : 1);
        const article = partOfSpeech === 'noun' ? getArticle(item) : undefined;
        const weights = { en: weight, nl: 0.4 * weight };
        return [{ lemmas: { en: headword, nl: lemma }, partOfSpeech, weights, article, register: getRegister(item + gloss) }];
    });
    const reference: WordForm | undefined = linkedLemma
        ? { form: headword, lemma: linkedLemma, partOfSpeech, inflection: 'variant' }
        : undefined;
    return { headword, pairs, reference };
}
