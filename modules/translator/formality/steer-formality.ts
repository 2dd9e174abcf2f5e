import type { Formality } from '~/modules/language';
import type { ModelInput, WordSubstitution } from '~/modules/translator/neural/model-input';

interface Steering {
    cue: string;
    targetPrefix: string;
    substitution: WordSubstitution;
}

const FORMAL_PRONOUNS = ['u', 'uw', 'uzelf', 'U', 'Uw'];
const INFORMAL_PRONOUNS = ['je', 'jij', 'jou', 'jouw', 'jezelf', 'Je', 'Jij', 'Jouw'];

/**
 * The cue and its forced translation set the register, so that the model chooses the right verb before it reaches the pronoun. The
 * substitution catches the pronouns that it still gets wrong.
 */
const STEERING: Record<Formality, Steering> = {
    formal: {
        cue: 'You, sir.',
        targetPrefix: 'U, meneer.',
        substitution: { avoided: INFORMAL_PRONOUNS, preferred: [...FORMAL_PRONOUNS, 'zich'] },
    },
    informal: { cue: 'You.', targetPrefix: 'Jij.', substitution: { avoided: FORMAL_PRONOUNS, preferred: INFORMAL_PRONOUNS } },
};

/** Returns the model input that translates `englishText` with the form of address `formality`. */
export function createSteeredInput(englishText: string, formality: Formality): ModelInput {
    const { cue, targetPrefix, substitution } = STEERING[formality];
    return { text: `${cue} ${englishText}`, targetPrefix, substitution };
}
