import type { Cue } from './cue';

const FEMININE_CUE: Cue = { text: 'She.', targetPrefix: 'Zij.' };
const FEMININE_PRONOUN = /\b(?:she|her|hers|herself)\b/i;
const MASCULINE_PRONOUN = /\b(?:he|him|his|himself)\b/i;
const OWN_REFERENT = /\b(?:I|we|you|your|he|him|his|she|her|Mr)\b/i;

/**
 * Returns the cue that carries a woman from `previousSentence` into an English `sentence` that does not show her gender, so that
 * "teacher" becomes "lerares". The model's default is masculine.
 */
export function findGenderCue(sentence: string, previousSentence = ''): Cue | undefined {
    const isAboutWoman = FEMININE_PRONOUN.test(previousSentence) && !MASCULINE_PRONOUN.test(previousSentence);
    return isAboutWoman && !OWN_REFERENT.test(sentence) ? FEMININE_CUE : undefined;
}
