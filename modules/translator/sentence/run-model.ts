import type { Formality, Language } from '~/modules/language';
import { createSteeredInput } from '~/modules/translator/formality/steer-formality';
import { capitalizeInitial } from '~/modules/translator/letter-case';
import type { TranslateSentence } from '~/modules/translator/neural/model-input';
import { removeSubtitleArtifacts } from './subtitle-artifacts';

export interface ModelOptions {
    source: Language;
    /** The form of address to steer the Dutch output to. */
    formality?: Formality;
    translateSentence: TranslateSentence;
}

const SINGLE_WORD = /^(\p{L}\p{Ll}+)[.!?]*$/u;
const PERIOD_AFTER_TWO_WORDS = /^([^\s.]+(?: [^\s.]+)?)\.$/;

/** Returns the spelling of `text` that the model translates best. The caller restores the letter case and the punctuation. */
function normalizeModelText(text: string, source: Language): string {
    if (source === 'nl') {
        // With a period, a short Dutch text reads as a subtitle: "Ja." gives "Yeah. Yeah."
        return capitalizeInitial(text).replace(PERIOD_AFTER_TWO_WORDS, '$1');
    }
    // With a capital, an English word reads as a button label: "Run" gives "Uitvoeren".
    return SINGLE_WORD.test(text) ? text : capitalizeInitial(text);
}

/** Runs `text` through the model and returns one answer, in the requested form of address. */
export async function runModel(text: string, { source, formality, translateSentence }: ModelOptions): Promise<string> {
    const modelText = normalizeModelText(text, source);
    if (formality) {
        return removeSubtitleArtifacts(text, await translateSentence(createSteeredInput(modelText, formality)));
    }
    const output = removeSubtitleArtifacts(text, await translateSentence({ text: modelText }));
    const copiedWord = source === 'nl' && output === modelText ? SINGLE_WORD.exec(text)?.[1] : undefined;
    if (copiedWord === undefined) {
        return output;
    }
    // Alone, a Dutch word that is also an English one ("room", "links") is copied. The cue says that it is Dutch.
    return (await translateSentence({ text: `Het woord: ${copiedWord.toLowerCase()}`, targetPrefix: 'The word:' })) || output;
}
