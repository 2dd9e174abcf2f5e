import type { Language } from '~/modules/language';
import { capitalizeInitial, matchLetterCase } from '~/modules/translator/letter-case';
import type { ModelInput, TranslateSentence } from '~/modules/translator/neural/model-input';
import { applyCue, type Cue } from './cue';
import { isDegenerateOutput } from './degenerate-output';
import { findImperativePrefix } from './instructions';
import { removeSubtitleArtifacts } from './subtitle-artifacts';

export interface ModelOptions {
    source: Language;
    cue?: Cue;
    translateSentence: TranslateSentence;
}

const SINGLE_WORD = /^(\p{L}\p{Ll}{2,})[.!?]*$/u;
const PERIOD_AFTER_TWO_WORDS = /^([^\s.]+(?: [^\s.]+)?)\.$/;
const DUTCH_WORD_CUE: Cue = { text: 'Het woord:', targetPrefix: 'The word:' };

/** Returns the spelling of `text` that the model translates best. The caller restores the letter case and the punctuation. */
function normalizeModelText(text: string, source: Language): string {
    if (source === 'nl') {
        // With a period, a short Dutch text reads as a subtitle: "Ja." gives "Yeah. Yeah."
        return capitalizeInitial(text).replace(PERIOD_AFTER_TWO_WORDS, '$1');
    }
    // With a capital, an English word reads as a button label: "Run" gives "Uitvoeren".
    return SINGLE_WORD.test(text) ? text : capitalizeInitial(text);
}

/** Translates `dutchText` again when `output` shows that the model misread its kind. Returns an empty string otherwise. */
async function retranslateMisreadText(dutchText: string, output: string, translateInput: TranslateSentence): Promise<string> {
    // Alone, a Dutch word that is also an English one ("room", "links") is copied.
    const copiedWord = output === dutchText ? SINGLE_WORD.exec(dutchText)?.[1] : undefined;
    if (copiedWord !== undefined) {
        return translateInput(applyCue(DUTCH_WORD_CUE, copiedWord.toLowerCase()));
    }
    const targetPrefix = findImperativePrefix(dutchText, output);
    const instruction = targetPrefix === undefined ? '' : await translateInput({ text: dutchText, targetPrefix });
    // The model's output excludes `targetPrefix`, whose negation is part of the meaning.
    return instruction && targetPrefix?.endsWith(' not') ? `${targetPrefix} ${instruction}` : instruction;
}

/** Runs `text` through the model and returns one answer. */
export async function runModel(text: string, { source, cue, translateSentence }: ModelOptions): Promise<string> {
    const modelText = normalizeModelText(text, source);
    const translateInput = async (input: ModelInput): Promise<string> => removeSubtitleArtifacts(text, await translateSentence(input));
    if (cue) {
        // The model may take a very short sentence for a part of the cue.
        const cuedOutput = await translateInput(applyCue(cue, modelText));
        return isDegenerateOutput(modelText, cuedOutput) ? translateInput({ text: modelText }) : cuedOutput;
    }
    const output = await translateInput({ text: modelText });
    const correctedOutput = source === 'nl' ? await retranslateMisreadText(modelText, output, translateInput) : '';
    return correctedOutput ? matchLetterCase(modelText, correctedOutput) : output;
}
