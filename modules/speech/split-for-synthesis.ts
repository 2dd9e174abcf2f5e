import type { Language } from '~/modules/language';
import { segmentText } from '~/modules/translator/segmentation/segment-text';
import { splitIntoPhrases } from './split-into-phrases';

/** About 12 s of speech. It bounds the wait for a text that starts with a very long sentence. */
const MAX_PHRASE_LENGTH = 200;

/** Returns the parts of `text` that are synthesized one by one: its sentences, and the clauses of long ones. */
export function splitForSynthesis(text: string, language: Language): string[] {
    return segmentText(text, language)
        .sentences.flatMap(sentence => splitIntoPhrases(sentence.text, MAX_PHRASE_LENGTH))
        .map(phrase => phrase.trim())
        .filter(Boolean);
}
