import type { ModelInput } from '~/modules/translator/neural/model-input';

/** A few words before a sentence, with their translation forced as the start of the output. They steer the rest and are then dropped. */
export type Cue = ModelInput & { targetPrefix: string };

export function applyCue(cue: Cue, text: string): ModelInput {
    return { ...cue, text: `${cue.text} ${text}` };
}
