import type { GlossedUnit } from './choose-glosses';

/** The forms whose gloss is a Dutch infinitive although they give no command, and "be", whose imperative is not its stem. */
const NON_IMPERATIVE_FORM = /^(?:are|be|\w*[aeiouy]\w*ing)\b/;

/** Translates the verb that opens an English command with the Dutch stem. `trailing` is the text after the last unit. */
export function applyImperative(units: GlossedUnit[], trailing: string): GlossedUnit[] {
    const [first, ...otherUnits] = units;
    const [stem, , , infinitive] = first?.gloss?.[2]?.persons ?? [];
    const isStatement = !trailing.includes('?') && (otherUnits.length > 0 || /[.!]/.test(trailing));
    if (!stem || !isStatement || first.gloss?.[0] !== infinitive || NON_IMPERATIVE_FORM.test(first.spelling)) {
        return units;
    }
    return [{ ...first, gloss: [stem, 'verb'] }, ...otherUnits];
}
