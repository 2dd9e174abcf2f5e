import { formalitySchema, type Formality } from '~/modules/language';

/** The look-arounds exclude "14.00 u", "km/u", "a.u.b.", "U-bocht", "U.S." and the diminutive in "sms'je". */
export const ADDRESS_FORMS: Record<Formality, RegExp> = {
    formal: /\b(?<![à-ÿ./'’-]|\d[.:]\d\d )(u|uw|uwe|uzelf|alstublieft|dankuwel)\b(?![à-ÿ-]|\.[a-z])/gi,
    informal: /\b(?<![à-ÿ-]|\w['’])(je|jij|jou|jouw|jouwe|jezelf|jijzelf|jouzelf|alsjeblieft|dankjewel|dankje)\b(?![à-ÿ])/gi,
};

export function getOtherFormality(formality: Formality): Formality {
    return formality === 'formal' ? 'informal' : 'formal';
}

/** Returns whether `dutchText` has a pronoun or courtesy word of `formality`. */
function usesFormality(dutchText: string, formality: Formality): boolean {
    return dutchText.search(ADDRESS_FORMS[formality]) !== -1;
}

/** Returns whether `dutchText` is free of the form of address opposite to `formality`. Every text matches an undefined `formality`. */
export function matchesFormality(dutchText: string, formality: Formality | undefined): boolean {
    return formality === undefined || !usesFormality(dutchText, getOtherFormality(formality));
}

/** Returns the form of address that `dutchText` uses, "formal" when it has both, or undefined when it addresses nobody. */
export function detectFormality(dutchText: string): Formality | undefined {
    return formalitySchema.options.find(formality => usesFormality(dutchText, formality));
}
