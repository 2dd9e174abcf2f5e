import type { PartOfSpeech } from '~/modules/api/schemas/dictionary';
import type { Inflection, Paradigm, WordForm } from '../build-types';
import { groupBy } from '../collections';

/** Returns the forms that the sources give for a lemma. They override the forms made by rule. */
export type FindKnownForms = (lemma: string, partOfSpeech: PartOfSpeech, homograph?: string) => Paradigm;

/** Of several `forms` for one inflection, the first counts. */
export function indexKnownForms(forms: WordForm[]): FindKnownForms {
    const formsByLemma = groupBy(forms, form => form.lemma.toLowerCase());
    return (lemma, partOfSpeech, homograph) => {
        const paradigm: Paradigm = {};
        for (const form of formsByLemma.get(lemma.toLowerCase()) ?? []) {
            if (form.partOfSpeech === partOfSpeech && (form.homograph ?? homograph) === homograph) {
                paradigm[form.inflection] ??= form.form;
            }
        }
        return paradigm;
    };
}

export function listForms(paradigm: Paradigm): [Inflection, string][] {
    return (Object.entries(paradigm) as [Inflection, string][]).filter(([, form]) => form);
}

export function mapForms(paradigm: Paradigm, mapForm: (form: string, inflection: Inflection) => string): Paradigm {
    return Object.fromEntries(listForms(paradigm).map(([inflection, form]) => [inflection, mapForm(form, inflection)]));
}
