import type { Formality } from '~/modules/language';
import type { Cue } from '~/modules/translator/sentence/cue';

const FORMAL_PRONOUNS = ['u', 'uw', 'uzelf', 'U', 'Uw'];
const INFORMAL_PRONOUNS = ['je', 'jij', 'jou', 'jouw', 'jezelf', 'Je', 'Jij', 'Jouw'];

/**
 * The cue and its forced translation set the register, so that the model chooses the right verb before it reaches the pronoun. The
 * substitution catches the pronouns that it still gets wrong.
 */
export const FORMALITY_CUES: Record<Formality, Cue> = {
    formal: {
        text: 'You, sir.',
        targetPrefix: 'U, meneer.',
        substitution: { avoided: INFORMAL_PRONOUNS, preferred: [...FORMAL_PRONOUNS, 'zich'] },
    },
    informal: { text: 'You.', targetPrefix: 'Jij.', substitution: { avoided: FORMAL_PRONOUNS, preferred: INFORMAL_PRONOUNS } },
};
