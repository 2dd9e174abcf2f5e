import type { Article } from '~/modules/api/schemas/dictionary';
import { getOtherLanguage, type Language } from '~/modules/language';
import type { EntryRow, GrammarRow, SenseRow } from '~/modules/lexicon/lexicon-format';
import type { Frequencies, Link, Paradigm, SentencePair } from './build-types';

import { getTranslationShare } from './link-properties';

/** The first senses get two examples, and the others one. */
const MAIN_SENSE_COUNT = 2;
const MAX_SHARED_WORD_RATIO = 0.5;
/** Two frequent words that match more rarely than this are in one sentence pair by chance. */
const MIN_TRANSLATION_SHARE = 0.03;

function encodeGrammar(article: Article | undefined, paradigm: Paradigm): GrammarRow {
    const row: GrammarRow = [article ?? '', paradigm.plural ?? '', paradigm.past ?? '', paradigm.participle ?? ''];
    return row.slice(0, row.findLastIndex(Boolean) + 1) as GrammarRow;
}

/** The rules give every English noun a plural. It is shown only where the core or the frequency list attests it: not for "aviation". */
function getShownForms({ lexemes, coreRanks }: Link, lang: Language, englishFrequencies: Frequencies): Paradigm {
    const { paradigm } = lexemes[lang];
    const isAttested = coreRanks
        ? Boolean(lexemes.nl.paradigm.plural)
        : paradigm.plural?.split(' ').every(word => englishFrequencies.has(word.toLowerCase()));
    return lang === 'en' && paradigm.plural && !isAttested ? {} : paradigm;
}

function areSimilar(left: string, right: string): boolean {
    const [leftWords, rightWords] = [left, right].map(sentence => sentence.toLowerCase().split(/\W+/).filter(Boolean));
    return leftWords.filter(word => rightWords.includes(word)).length > MAX_SHARED_WORD_RATIO * leftWords.length;
}

function chooseExamples(link: Link, senseIndex: number): SentencePair[] {
    if (Math.max(getTranslationShare(link, 'en'), getTranslationShare(link, 'nl')) < MIN_TRANSLATION_SHARE) {
        return [];
    }
    const [best, ...others] = link.examples.map(example => example.pair);
    const second = senseIndex < MAIN_SENSE_COUNT && others.find(pair => !areSimilar(pair.en, best.en) && !areSimilar(pair.nl, best.nl));
    return [best, second].filter(pair => !!pair);
}

/** `senses` is ranked and not empty. */
export function encodeEntry(senses: Link[], lang: Language, ipa: Map<string, string>, englishFrequencies: Frequencies): EntryRow {
    const target = getOtherLanguage(lang);
    const headword = senses[0].lexemes[lang];
    const senseRows = senses.map((link, index): SenseRow => {
        const { article } = link.lexemes[lang];
        const examples = chooseExamples(link, index).map((pair): [string, string] => [pair[lang], pair[target]]);
        const grammar = encodeGrammar(link.lexemes[target].article, getShownForms(link, target, englishFrequencies));
        const row: SenseRow = [link.lemmas[target], link.partOfSpeech, grammar, examples];
        const labels = { headwordArticle: article === headword.article ? undefined : article, register: link.register };
        if (labels.headwordArticle || labels.register) {
            row.push(labels);
        }
        return row;
    });
    // A word that is first something else has the article of its noun only when that noun is common: "weer", "het weer".
    const article = headword.article ?? senses.find(link => link.partOfSpeech === 'noun' && link.coreRanks)?.lexemes[lang].article;
    const transcription = ipa.get(headword.lemma) ?? ipa.get(headword.lemma.toLowerCase()) ?? '';
    const [nounForms, verbForms] = ['noun', 'verb']
        .map(partOfSpeech => senses.find(link => link.partOfSpeech === partOfSpeech))
        .map(link => link && getShownForms(link, lang, englishFrequencies));
    return [headword.lemma, transcription, encodeGrammar(article, { ...verbForms, plural: nounForms?.plural }), senseRows];
}
