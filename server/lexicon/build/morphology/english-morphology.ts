import type { PartOfSpeech } from '~/modules/api/schemas/dictionary';
import type { Paradigm } from '../build-types';
import { mapForms, type FindKnownForms } from './paradigm';

const SHORT_MONOSYLLABLE = /^(?:[^aeiou]*|s?qu)[aeiou][^aeiouwxy]$/;
const STRESSED_FINAL_SYLLABLE =
    /(?:(?:ad|com|per|sub|trans|^e|^o)mit|(?:re|de|in|con|trans)fer|cur|trol|pel|gret|get|gin|bid|set|quip|nap)$/;

/** Appends a suffix that starts with a vowel, with the spelling changes of "stopped", "loved" and "tried". */
function appendSuffix(word: string, suffix: 'ed' | 'er' | 'est' | 'ing'): string {
    if (SHORT_MONOSYLLABLE.test(word) || STRESSED_FINAL_SYLLABLE.test(word)) {
        return word + word.slice(-1) + suffix;
    }
    const stem =
        suffix === 'ing' ? word.replace(/ie$/, 'y').replace(/(?<=.[^eoy])e$/, '') : word.replace(/(?<=[^aeiou])y$/, 'i').replace(/e$/, '');
    return stem + suffix;
}

function appendS(word: string): string {
    return /(?:[sxz]|[cs]h|^(?:un|re)?[dg]o)$/.test(word) ? `${word}es` : `${word.replace(/(?<=[^aeiou])y$/, 'ie')}s`;
}

function conjugateVerb(lemma: string, findKnownForms: FindKnownForms): Paradigm {
    const [verb, ...complement] = lemma.split(' ');
    const past = appendSuffix(verb, 'ed');
    const regularForms = { past, participle: past, thirdPerson: appendS(verb), presentParticiple: appendSuffix(verb, 'ing') };
    return mapForms({ ...regularForms, ...findKnownForms(verb, 'verb') }, form => [form, ...complement].join(' '));
}

function declineNoun(lemma: string, findKnownForms: FindKnownForms): Paradigm {
    const [, modifiers, noun, complement] = /^(.*?)([^ ]+?)((?: (?:of|in|for|with|to) .*|-in-law)?)$/.exec(lemma) ?? ['', '', lemma, ''];
    const isPlural = /[^aiosu]s$/.test(noun);
    const regularForms = isPlural ? {} : { plural: /(?<!hu|Ger|Ro|sha)man$/.test(noun) ? noun.replace(/an$/, 'en') : appendS(noun) };
    return mapForms({ ...regularForms, ...findKnownForms(noun, 'noun') }, form => modifiers + form + complement);
}

function compareAdjective(lemma: string, findKnownForms: FindKnownForms): Paradigm {
    const takesSuffix = /^[^aeiouA-Z]*[aeiouy]+[^aeiouy -]*(?:e|y)?$/.test(lemma);
    return {
        comparative: takesSuffix ? appendSuffix(lemma, 'er') : `more ${lemma}`,
        superlative: takesSuffix ? appendSuffix(lemma, 'est') : `most ${lemma}`,
        ...findKnownForms(lemma, 'adjective'),
    };
}

export function buildEnglishParadigm(lemma: string, partOfSpeech: PartOfSpeech, findKnownForms: FindKnownForms): Paradigm {
    switch (partOfSpeech) {
        case 'verb':
            return conjugateVerb(lemma, findKnownForms);
        case 'noun':
            return declineNoun(lemma, findKnownForms);
        case 'adjective':
            return compareAdjective(lemma, findKnownForms);
        default:
            return {};
    }
}
