import { formalitySchema, type Formality } from '~/modules/language';

/** The look-arounds exclude "14.00 u", "km/u", "a.u.b.", "U-bocht", "U.S." and the diminutive in "sms'je". */
export const ADDRESS_FORMS: Record<Formality, RegExp> = {
    formal: /(?<![\p{L}\d./'’-]|\d[.:]\d\d )(u|uw|uwe|uzelf|alstublieft|dankuwel)(?![\p{L}\d-]|\.\p{L})/iu,
    informal: /(?<![\p{L}\d-]|[\p{L}\d]['’])(je|jij|jou|jouw|jouwe|jezelf|jijzelf|jouzelf|alsjeblieft|dankjewel|dankje)(?![\p{L}\d])/iu,
};

/** Returns whether `dutchText` has a pronoun or courtesy word of `formality`. */
export function usesFormality(dutchText: string, formality: Formality): boolean {
    return ADDRESS_FORMS[formality].test(dutchText);
}

/** Returns whether `dutchText` is free of the form of address opposite to `formality`. Every text matches an undefined `formality`. */
export function matchesFormality(dutchText: string, formality: Formality | undefined): boolean {
    return formality === undefined || !usesFormality(dutchText, formality === 'formal' ? 'informal' : 'formal');
}

/** Returns the form of address that `dutchText` uses, "formal" when it has both, or undefined when it addresses nobody. */
export function detectFormality(dutchText: string): Formality | undefined {
    return formalitySchema.options.find(formality => usesFormality(dutchText, formality));
}
