import { foldText } from '~/utils/fold-text';
import type { WordForm, WordPair } from '../build-types';
import { groupBy } from '../collections';
import { FIRST_SENSE_WEIGHT } from './dutch-wiktionary';

/**
 * Corrects the English extract, which is older and less careful, by the Dutch one. Its translations get the accents and article of their
 * Dutch entry ("concierge"), and those that are only an inflected form ("heeft", "fatale", "boeken" beside "boek") are dropped.
 */
export function correctDutchLemmas(englishPairs: WordPair[], dutchPairs: WordPair[], dutchForms: WordForm[]): WordPair[] {
    const pairsByLemma = groupBy(dutchPairs, pair => `${foldText(pair.lemmas.nl)}\t${pair.partOfSpeech}`);
    const inflectedForms = new Set(
        dutchForms
            .filter(({ partOfSpeech, inflection }) => (partOfSpeech === 'verb' ? inflection !== 'variant' : inflection === 'attributive'))
            .map(({ form, partOfSpeech }) => `${form}\t${partOfSpeech}`),
    );
    const singulars = new Map(dutchForms.filter(({ inflection }) => inflection === 'plural').map(({ form, lemma }) => [form, lemma]));
    const listedPairs = new Set(englishPairs.map(({ lemmas }) => `${lemmas.en}\t${lemmas.nl}`));
    return englishPairs.flatMap(pair => {
        const entryPairs = pairsByLemma.get(`${foldText(pair.lemmas.nl)}\t${pair.partOfSpeech}`);
        if (!entryPairs || pair.partOfSpeech === 'name') {
            const repeatsSingular = pair.partOfSpeech === 'noun' && listedPairs.has(`${pair.lemmas.en}\t${singulars.get(pair.lemmas.nl)}`);
            return repeatsSingular || inflectedForms.has(`${pair.lemmas.nl}\t${pair.partOfSpeech}`) ? [] : [pair];
        }
        const isSpelledAlike = entryPairs.some(({ lemmas }) => lemmas.nl.toLowerCase() === pair.lemmas.nl.toLowerCase());
        const articles = entryPairs.map(({ article }) => article);
        return {
            ...pair,
            lemmas: isSpelledAlike ? pair.lemmas : { ...pair.lemmas, nl: entryPairs[0].lemmas.nl },
            article: articles.includes(pair.article) ? pair.article : undefined,
        };
    });
}

/**
 * Keeps the free phrases in Dutch definitions ("housing structure") from becoming English headwords. A phrase becomes one when the
 * English extract has it, when it translates several Dutch words, or when it is a word's main translation.
 */
export function limitEnglishHeadwords(dutchPairs: WordPair[], englishHeadwords: Set<string>): WordPair[] {
    const pairsByTranslation = groupBy(dutchPairs, pair => pair.lemmas.en);
    return dutchPairs.map(pair => {
        const { en, nl } = pair.lemmas;
        const isHeadword =
            !en.includes(' ') ||
            englishHeadwords.has(en) ||
            pairsByTranslation.get(en)?.some(other => other.lemmas.nl !== nl) ||
            (pair.weights.nl === FIRST_SENSE_WEIGHT && en.split(' ').length === 2);
        return isHeadword ? pair : { ...pair, weights: { ...pair.weights, en: 0 } };
    });
}
