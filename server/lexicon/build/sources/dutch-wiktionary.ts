import type { Article, PartOfSpeech, Register } from '~/modules/api/schemas/dictionary';
import type { Inflection, WordForm, WordPair } from '../build-types';
import { dedupeBy } from '../collections';
import { extractDescription, extractTranslations, removeBrackets } from './parse-definition';

interface WiktionarySense {
    pos: string;
    def: string;
    tags?: string[];
}

/** The source's own field names: senses, IPA and forms. */
export interface WiktionaryEntry {
    s?: WiktionarySense[];
    i?: string;
    f?: string[];
}

const PARTS_OF_SPEECH = new Map<string, PartOfSpeech>([
    ['zelfstandig naamwoord', 'noun'],
    ['werkwoord', 'verb'],
    ['bijvoeglijk naamwoord', 'adjective'],
    ['eigennaam', 'name'],
    ['bijwoord', 'adverb'],
    ['tussenwerpsel', 'interjection'],
    ['uitdrukking', 'phrase'],
    ['voorzetseluitdrukking', 'phrase'],
    ['spreekwoord', 'phrase'],
    ['voornaamwoord', 'pronoun'],
    ['voorzetsel', 'preposition'],
    ['determinator', 'determiner'],
    ['lidwoord', 'determiner'],
    ['telwoord', 'numeral'],
    ['voegwoord', 'conjunction'],
]);

/** A definition that refers to another lemma, with an optional translation: "plural of huis", "synonym of fiets (“bicycle”)". */
const CROSS_REFERENCE =
    /^((?:[\w/()-]+ )*?(?:inflection|plural|singular|diminutive|participle|subjunctive|indicative|imperative|degree|form|spelling|synonym|partitive|attributive|masculine|abbreviation|equivalent|misspelling|clipping|initialism|acronym|contraction|ellipsis|eggcorn|predicative|indicative\/subjunctive|short)) (?:of|for) ([^(:;,\n]+)(?:\(“([^”]+)”)?/i;
const IGNORED_REFERENCE = /(?<!\/)subjunctive|gij|dative|genitive|accusative|eggcorn|obsolete|archaic|dialect|pronunciation|pronominal/;
const REFERENCE_INFLECTIONS: [RegExp, Inflection][] = [
    [/past participle/, 'participle'],
    [/present participle/, 'presentParticiple'],
    [/past/, 'past'],
    [/first-person/, 'firstPerson'],
    [/-person/, 'thirdPerson'],
    [/comparative/, 'comparative'],
    [/superlative/, 'superlative'],
    [/imperative|present/, 'thirdPerson'],
    [/plural/, 'plural'],
    [/diminutive/, 'diminutive'],
];
const LISTED_FORMS = new Map<string, [PartOfSpeech, Inflection]>([
    ['plural', ['noun', 'plural']],
    ['first-person, present, singular', ['verb', 'firstPerson']],
    ['first-person, main-clause, present', ['verb', 'firstPerson']],
    ['first-person, past, singular', ['verb', 'past']],
    ['first-person, main-clause, past', ['verb', 'past']],
    ['comparative', ['adjective', 'comparative']],
    ['superlative', ['adjective', 'superlative']],
    ['feminine, indefinite, masculine', ['adjective', 'attributive']],
]);
const UNTRANSLATED_NAME = /given name|surname|\b(?:city|town|municipality|province|island|river)\b/;

export const FIRST_SENSE_WEIGHT = 3;
const DESCRIPTION_WEIGHT = 0.5;
const UNTRANSLATED_NAME_WEIGHT = 0.1;

/** "inflection of" does not say which inflection, so the ending decides. */
function inferInflection(form: string, partOfSpeech: PartOfSpeech): Inflection {
    if (partOfSpeech !== 'verb') {
        return partOfSpeech === 'adjective' ? 'attributive' : 'variant';
    }
    const [verb] = form.split(' ');
    if (/en?$/.test(verb)) {
        return verb.endsWith('n') ? 'pastPlural' : 'past';
    }
    return verb.endsWith('t') ? 'thirdPerson' : 'firstPerson';
}

function getArticle(tags: string[]): Article | undefined {
    const isCommon = tags.some(tag => ['masculine', 'feminine', 'common-gender'].includes(tag));
    if (tags.includes('neuter')) {
        return 'het';
    }
    return isCommon ? 'de' : undefined;
}

function getRegister(tags: string[]): Register | undefined {
    if (tags.some(tag => ['archaic', 'obsolete', 'dated'].includes(tag))) {
        return 'archaic';
    }
    return tags.some(tag => ['informal', 'colloquial'].includes(tag)) ? 'informal' : undefined;
}

function capitalizeName(word: string): string {
    return word.replace(/(?<=^|[ -])(?!(?:van|de|der|den|en|aan|op|het) )(?:ij|\p{L})|^\p{L}/gu, letter => letter.toUpperCase());
}

/** The source's headwords are in lower case. A capital shows in the listed forms: "duitser" has the plural "Duitsers". */
function restoreCapital(word: string, partOfSpeech: PartOfSpeech, translation: string, entry: WiktionaryEntry): string {
    const capitalizedWord = capitalizeName(word);
    const hasCapitalizedForm = entry.f?.some(form => form.startsWith(capitalizedWord.slice(0, 2)) && !form.includes('alternative'));
    return partOfSpeech === 'name' || (hasCapitalizedForm && /\p{Lu}/u.test(translation)) ? capitalizedWord : word;
}

function parseListedForms(word: string, entry: WiktionaryEntry): WordForm[] {
    return (entry.f ?? []).flatMap(listedForm => {
        const [, form, tags] = /^([\p{L}' -]+) \((.+)\)$/u.exec(listedForm) ?? [];
        const [partOfSpeech, inflection] = LISTED_FORMS.get(tags) ?? [];
        return partOfSpeech && inflection && form !== '-' ? [{ form, lemma: word, partOfSpeech, inflection }] : [];
    });
}

/** Returns each translation of a sense with its weights. Later senses and later translations weigh less. */
function weighTranslations(
    word: string,
    definition: string,
    partOfSpeech: PartOfSpeech,
    senseIndex: number,
): [string, WordPair['weights']][] {
    if (partOfSpeech === 'name' && !/^(?:the )?(?!An? |The )\p{Lu}/u.test(definition)) {
        const weights = { en: UNTRANSLATED_NAME_WEIGHT, nl: UNTRANSLATED_NAME_WEIGHT };
        return UNTRANSLATED_NAME.test(definition) ? [[capitalizeName(word), weights]] : [];
    }
    const isSentence = partOfSpeech !== 'name' && /^[A-Z][a-z]+\b.*\.$/.test(removeBrackets(definition));
    const text = isSentence ? definition[0].toLowerCase() + definition.slice(1) : definition;
    const translations = extractTranslations(text, partOfSpeech, word.split(' ').length).slice(0, partOfSpeech === 'name' ? 1 : undefined);
    const description = translations.length === 0 && senseIndex === 0 && extractDescription(text, partOfSpeech);
    if (description) {
        return [[description, { en: 0, nl: DESCRIPTION_WEIGHT }]];
    }
    return translations.map((translation, index) => {
        const weight = FIRST_SENSE_WEIGHT / (1 + 0.3 * senseIndex) / (1 + 0.5 * index);
        return [translation, { en: 0.7 * weight, nl: weight }];
    });
}

export function parseDutchEntry(word: string, entry: WiktionaryEntry): { pairs: WordPair[]; forms: WordForm[]; references: WordForm[] } {
    const pairs: WordPair[] = [];
    const references: WordForm[] = [];
    let senseIndex = 0;
    for (const { pos, def, tags = [] } of dedupeBy(entry.s ?? [], sense => sense.pos + sense.def)) {
        const partOfSpeech = PARTS_OF_SPEECH.get(pos);
        const [, relation, lemma, quotedTranslation] = (!/^(?:an?|the|to) /i.test(def) && CROSS_REFERENCE.exec(def)) || [];
        if (!partOfSpeech || (relation && IGNORED_REFERENCE.test(relation))) {
            continue;
        }
        if (relation && !(quotedTranslation && /synonym|equivalent/.test(relation))) {
            const inflection = REFERENCE_INFLECTIONS.find(([pattern]) => pattern.test(relation))?.[1] ?? 'variant';
            references.push({
                form: word,
                lemma: lemma.trim().replace(/\.$/, ''),
                partOfSpeech,
                inflection: relation === 'inflection' ? inferInflection(word, partOfSpeech) : inflection,
            });
            continue;
        }
        const translations = weighTranslations(word, quotedTranslation ?? def, partOfSpeech, senseIndex);
        for (const [en, weights] of translations) {
            const article = partOfSpeech === 'noun' ? getArticle(tags) : undefined;
            const lemmas = { en, nl: restoreCapital(word, partOfSpeech, en, entry) };
            pairs.push({ lemmas, partOfSpeech, weights, article, register: getRegister(tags) });
        }
        senseIndex += translations.length > 0 && getRegister(tags) !== 'archaic' ? 1 : 0;
    }
    return { pairs, forms: pairs.length > 0 ? parseListedForms(word, entry) : [], references };
}
