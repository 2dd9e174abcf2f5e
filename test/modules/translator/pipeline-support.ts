import * as fc from 'fast-check';
import type { TranslateRequest } from '~/modules/api/schemas/translate';
import type { Language } from '~/modules/language';
import type { ModelInput } from '~/modules/translator/neural/model-input';
import { segmentText } from '~/modules/translator/segmentation/segment-text';
import { translateText } from '~/modules/translator/translate-text';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };

export const languageArbitrary = fc.constantFrom<Language>('en', 'nl');

const WORDS = `De the en van woord Word WOORD Dhr. Mr. J. o.a. etc. half negen eight past ons pond twee vierentachtig je u you ZX1 ZX2
    constructor __proto__ $& 1. a) 3,50 1.250 8:30 pm € $ www.a.nl a@b.nl m² é e\u0301 😀 👨‍👩‍👧 你 \uD83D`.split(/\s+/);
const SEPARATORS = [...' ,.!?…:"\'()[]*-|>•\t\n\u00A0\u00AD\u200B', ' ', ' ', ' ', '. ', '\r\n', '\n\n', '-\n', '\n- ', '    ', '....'];

/** Any mix of the words, marks and whitespace that the pipeline has rules for. */
export const textArbitrary = fc
    .array(fc.oneof(fc.constantFrom(...WORDS), fc.constantFrom(...SEPARATORS)), { maxLength: 150, size: 'max' })
    .map(parts => parts.join(''));

export function listSentences(text: string, language: Language = 'nl') {
    return segmentText(text, language).sentences.map(sentence => sentence.text);
}

/** Runs the pipeline around a model whose output is `getOutput(input)`, by default its input. */
export async function translateWithStub(request: TranslateRequest, getOutput = (input: ModelInput) => input.text) {
    const inputs: ModelInput[] = [];
    const result = await translateText(request, async input => {
        inputs.push(input);
        return getOutput(input);
    });
    return { result, inputs, modelTexts: inputs.map(input => input.text) };
}
