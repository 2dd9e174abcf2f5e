import type { Language } from '~/modules/language';
import { capitalizeInitial, matchLetterCase } from '~/modules/translator/letter-case';
import type { ModelInput, TranslateSentence } from '~/modules/translator/neural/model-input';
import { joinAlternatives } from '~/modules/translator/patterns';
import { applyCue, type Cue } from './cue';
import { isDegenerateOutput } from './degenerate-output';
import { removeSubtitleArtifacts } from './subtitle-artifacts';

export interface ModelOptions {
    source: Language;
    cue?: Cue;
    translateSentence: TranslateSentence;
}

const SINGLE_WORD = /^(\p{L}\p{Ll}{2,})[.!?]*$/u;
const PERIOD_AFTER_TWO_WORDS = /^([^\s.]+(?: [^\s.]+)?)\.$/;
const DUTCH_WORD_CUE: Cue = { text: 'Het woord:', targetPrefix: 'The word:' };
const STARTS_WITH_GERUND = /^(?!Bring|During|Nothing)[A-Z][a-z]{2,}ing /;
const FINITE_CLAUSE = /\b(?:is|zijn|was|kan|kunnen|moet|moeten|mag|mogen|heeft|hebben|wordt|worden|te)\b/;
const INFINITIVE_INSTRUCTION = new RegExp(
    `^(?:\\S+ ){1,7}(?:aan|af|dicht|in|mee|op|terug|toe|uit|vrij|weg|achter|schoon)?${joinAlternatives(`
        houden sluiten bewaren plaatsen gebruiken wassen laten melden trekken zetten doen nemen schudden scannen tonen dragen leggen
        hangen vegen spoelen ruimen leveren vullen voegen drukken wachten bellen kloppen gooien brengen schakelen`)}(?:,? alstublieft)?[.!]?$`,
);

/** Returns the spelling of `text` that the model translates best. The caller restores the letter case and the punctuation. */
function normalizeModelText(text: string, source: Language): string {
    if (source === 'nl') {
        // With a period, a short Dutch text reads as a subtitle: "Ja." gives "Yeah. Yeah."
        return capitalizeInitial(text).replace(PERIOD_AFTER_TWO_WORDS, '$1');
    }
    // With a capital, an English word reads as a button label: "Run" gives "Uitvoeren".
    return SINGLE_WORD.test(text) ? text : capitalizeInitial(text);
}

/** Returns the input for a second pass when `output` shows that the model misread the kind of `dutchText`. */
function findCorrectiveInput(dutchText: string, output: string): ModelInput | undefined {
    // Alone, a Dutch word that is also an English one ("room", "links") is copied.
    const copiedWord = output === dutchText ? SINGLE_WORD.exec(dutchText)?.[1] : undefined;
    if (copiedWord !== undefined) {
        return applyCue(DUTCH_WORD_CUE, copiedWord.toLowerCase());
    }
    // Dutch signs give instructions in the infinitive: "Deur gesloten houden" is not "Keeping the door closed".
    const isInstruction = STARTS_WITH_GERUND.test(output) && INFINITIVE_INSTRUCTION.test(dutchText) && !FINITE_CLAUSE.test(dutchText);
    return isInstruction ? { text: dutchText, targetPrefix: 'Please' } : undefined;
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
    const correctiveInput = source === 'nl' ? findCorrectiveInput(modelText, output) : undefined;
    return correctiveInput ? matchLetterCase(modelText, await translateInput(correctiveInput)) || output : output;
}
