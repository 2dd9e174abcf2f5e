import type { PartOfSpeech } from '~/modules/api/schemas/dictionary';
import type { Inflection, Paradigm } from '../build-types';
import { mapForms, type FindKnownForms } from './paradigm';

const REFLEXIVE_PRONOUNS: Paradigm = { firstPerson: 'me', secondPerson: 'je' };
const AUXILIARIES = ['laten', 'gaan', 'doen', 'leren', 'blijven', 'komen', 'kunnen', 'willen'];
const NON_FINITE_INFLECTIONS: Inflection[] = ['participle', 'presentParticiple'];

/** Returns the stem as spelled before a vowel: groot → grot, dik → dikk, lief → liev. */
function openSyllable(stem: string): string {
    const voicedStem = stem.replace(/(?<=[aeiïou]{2}|ij|[lr])f$/, 'v').replace(/(?<=[aeiou]{2}|ij)s$/, 'z');
    if (/(aa|ee|oo|uu)[^aeiouw]$/.test(voicedStem)) {
        return voicedStem.slice(0, -2) + voicedStem.slice(-1);
    }
    const hasUnstressedEnding = /[aeiouy].*(?:e[lmnr]|ig)$/.test(stem);
    return /(?<![aeiou])[aeiou][^aeioujwxy]$/.test(stem) && !hasUnstressedEnding ? stem + stem.slice(-1) : voicedStem;
}

/** Returns the stem of an infinitive that is stressed on its stem: lopen → loop, zitten → zit, geven → geef. */
function getStrongStem(infinitive: string): string {
    return infinitive
        .replace(/(?<![aeiou])([aeou])([^aeiouw])en$/, '$1$1$2en')
        .replace(/([^aeiou])\1en$/, '$1en')
        .replace(/en$/, '')
        .replace(/v$/, 'f')
        .replace(/z$/, 's');
}

function getPastPlural(past: string): string {
    if (past.endsWith('e')) {
        return `${past}n`;
    }
    // The short vowel of "kwam" and "gaf" is long in the plural.
    return `${openSyllable(past.replace(/(?<![aeiou])a(?=[^aeiou]$)/, 'aa'))}en`;
}

function conjugateSimpleVerb(infinitive: string, knownForms: Paradigm): Paradigm {
    const { past } = knownForms;
    const stem = knownForms.firstPerson ?? (past && /[dt]e$/.test(past) ? past.slice(0, -2) : getStrongStem(infinitive));
    const presentSingular = stem.endsWith('t') ? stem : `${stem.replace(/(?<![aeiou])a$/, 'aa')}t`;
    return {
        firstPerson: stem,
        thirdPerson: presentSingular,
        secondPerson: presentSingular,
        past,
        pastPlural: past && getPastPlural(past),
        presentParticiple: `${infinitive}d`,
        ...knownForms,
    };
}

function conjugateVerb(infinitive: string, findKnownForms: FindKnownForms): Paradigm {
    const knownForms = findKnownForms(infinitive, 'verb');
    const [past, particle] = knownForms.past?.split(' ') ?? [];
    if (!past) {
        return knownForms;
    }
    if (!particle || !infinitive.startsWith(particle)) {
        return conjugateSimpleVerb(infinitive, knownForms);
    }
    const baseVerb = infinitive.slice(particle.length);
    const stem = knownForms.firstPerson?.split(' ')[0];
    const baseForms = conjugateSimpleVerb(baseVerb, { ...(stem && { firstPerson: stem }), ...findKnownForms(baseVerb, 'verb'), past });
    return {
        ...mapForms({ ...baseForms, presentPlural: baseVerb }, form => `${form} ${particle}`),
        participle: knownForms.participle ?? (baseForms.participle && particle + baseForms.participle),
        presentParticiple: `${infinitive}d`,
    };
}

/** In a main clause the finite verb precedes its complement: "nodig hebben" gives "heeft nodig" and "nodig gehad". */
function conjugateVerbPhrase(words: string[], findKnownForms: FindKnownForms): Paradigm {
    const verbs = words.filter(word => findKnownForms(word, 'verb').past);
    const verb = AUXILIARIES.includes(verbs[0]) ? verbs[0] : verbs.at(-1);
    if (!verb) {
        return {};
    }
    const complement = words.filter(word => word !== verb).join(' ');
    return mapForms({ presentPlural: verb, ...conjugateVerb(verb, findKnownForms) }, (form, inflection) => {
        // Before an infinitive, the auxiliary is an infinitive too: "heeft laten zien".
        if (inflection === 'participle' && verbs.length > 1 && AUXILIARIES.includes(verb)) {
            return words.join(' ');
        }
        if (NON_FINITE_INFLECTIONS.includes(inflection)) {
            return words.map(word => (word === verb ? form : word)).join(' ');
        }
        const [finiteVerb, ...particle] = form.split(' ');
        return [finiteVerb, complement.replace(/^zich\b/, REFLEXIVE_PRONOUNS[inflection] ?? 'zich'), ...particle].join(' ');
    });
}

function declineAdjective(lemma: string, knownForms: Paradigm): Paradigm {
    if (/[ aoyeé]$| /.test(lemma)) {
        return knownForms;
    }
    const stem = openSyllable(lemma).replace(/iel$/, 'iël');
    return {
        attributive: /[aeiou].*[^aeiou]en$/.test(lemma) ? lemma : `${stem}e`,
        comparative: lemma.endsWith('r') ? `${lemma}der` : `${stem}er`,
        superlative: lemma.endsWith('s') ? `${lemma}t` : `${lemma}st`,
        ...knownForms,
    };
}

export function buildDutchParadigm(lemma: string, partOfSpeech: PartOfSpeech, findKnownForms: FindKnownForms): Paradigm {
    if (partOfSpeech === 'verb') {
        return lemma.includes(' ') ? conjugateVerbPhrase(lemma.split(' '), findKnownForms) : conjugateVerb(lemma, findKnownForms);
    }
    const knownForms = findKnownForms(lemma, partOfSpeech);
    if (partOfSpeech === 'adjective') {
        return declineAdjective(lemma, knownForms);
    }
    return partOfSpeech === 'noun' ? { plural: knownForms.plural } : {};
}

/** Returns the second spelling that some forms have: "grotere" for "groter", and "opbelt" in a subordinate clause for "belt op". */
export function getSecondSpelling(lemma: string, inflection: Inflection, form: string): string | undefined {
    if (inflection === 'comparative' || inflection === 'superlative') {
        return `${form}e`;
    }
    const [verb, particle] = form.split(' ');
    return particle && !lemma.includes(' ') ? particle + verb : undefined;
}
