import type { Language } from '~/modules/language';
import { normalizeSpelling } from '~/modules/lexicon/lookup-keys';
import type { Frequencies, Inflection, Lexeme, ReadingIndex, WordForm } from './build-types';
import { appendToGroup } from './collections';
import { getSecondSpelling } from './morphology/dutch-morphology';
import { listForms } from './morphology/paradigm';

/** Inflections that the rules make for every word, although most words do not use them. */
const RARE_INFLECTIONS: Inflection[] = ['comparative', 'superlative'];

const SPELLING_VARIANTS: [RegExp, string][] = [
    [/(?<=...[iy])z(?=e|ing|ation)/, 's'],
    [/(?<=...[iy])s(?=e|ing|ation)/, 'z'],
    [/(?<=...)our/, 'or'],
];

function addReading(index: ReadingIndex, form: string, lexeme: Lexeme, inflection: Inflection): void {
    const spelling = normalizeSpelling(form);
    if (spelling && !index.get(spelling)?.some(reading => reading.lexeme === lexeme)) {
        appendToGroup(index, spelling, { lexeme, inflection, matchCount: 0 });
    }
}

function addParadigm(index: ReadingIndex, lexeme: Lexeme, lang: Language, frequencies: Frequencies): void {
    for (const [inflection, form] of listForms(lexeme.paradigm)) {
        const secondSpelling = lang === 'nl' ? getSecondSpelling(lexeme.lemma, inflection, form) : undefined;
        for (const spelling of secondSpelling ? [form, secondSpelling] : [form]) {
            if (!RARE_INFLECTIONS.includes(inflection) || frequencies.size === 0 || frequencies.has(spelling)) {
                addReading(index, spelling, lexeme, inflection);
            }
        }
        const declinedParticiple = `${form}e`;
        if (lang === 'nl' && /participle/i.test(inflection) && frequencies.has(declinedParticiple)) {
            addReading(index, declinedParticiple, lexeme, inflection);
        }
    }
}

/** Adds the American or British spelling of a word that the sources have only in the other one. */
function addEnglishSpellingVariants(index: ReadingIndex, frequencies: Frequencies): void {
    for (const word of [...frequencies.keys()].filter(spelling => !index.has(spelling))) {
        const readings = SPELLING_VARIANTS.flatMap(([pattern, replacement]) => index.get(word.replace(pattern, replacement)) ?? []);
        readings.forEach(({ lexeme, inflection }) => addReading(index, word, lexeme, inflection === 'base' ? 'variant' : inflection));
    }
}

/** A listed lemma can itself be a form: "huisjes" is the plural of "huisje", the diminutive of "huis". */
function addListedForm(index: ReadingIndex, { form, lemma, partOfSpeech, inflection }: WordForm, lemmaInflections: Inflection[]): boolean {
    const readings = (index.get(lemma.toLowerCase()) ?? []).filter(
        reading => reading.lexeme.partOfSpeech === partOfSpeech && lemmaInflections.includes(reading.inflection),
    );
    readings.forEach(reading => addReading(index, form, reading.lexeme, inflection));
    return readings.length > 0;
}

/** Indexes the lexemes of `lang` by their lemmas, their paradigms, and the further forms that the sources list. */
export function indexReadings(lexemes: Lexeme[], listedForms: WordForm[], lang: Language, frequencies: Frequencies): ReadingIndex {
    const index: ReadingIndex = new Map();
    const listedLexemes = lexemes.filter(lexeme => lexeme.links.some(link => link.weights[lang] > 0));
    listedLexemes.forEach(lexeme => addReading(index, lexeme.lemma, lexeme, 'base'));
    listedLexemes.forEach(lexeme => addParadigm(index, lexeme, lang, frequencies));
    const unresolvedForms = listedForms.filter(form => !addListedForm(index, form, ['base']));
    unresolvedForms.forEach(form => addListedForm(index, form, ['variant', 'diminutive']));
    if (lang === 'en') {
        addEnglishSpellingVariants(index, frequencies);
    }
    return index;
}
