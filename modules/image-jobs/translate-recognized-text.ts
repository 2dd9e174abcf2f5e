import type { TranslationOutcome, Translator } from '~/modules/api/fallback-translator';
import { getOtherLanguage, type Language } from '~/modules/language';
import { detectLanguage } from '~/modules/translator/detect-language';
import type { ImageJob } from './image-job';

/** A translation that copies more of its words than this may have had the wrong source language. */
const MAX_COPIED_FRACTION = 0.6;

interface DirectedOutcome extends TranslationOutcome {
    sourceLang: Language;
}

function findWords(text: string): string[] {
    return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

function getCopiedFraction(text: string, { result }: TranslationOutcome): number {
    const words = findWords(text);
    const resultWords = new Set(findWords(result));
    return words.filter(word => resultWords.has(word)).length / Math.max(1, words.length);
}

/** Translates `text` from the language that it is in. A word or two, such as "EXIT", reveal theirs only by how they translate. */
export async function translateRecognizedText(
    text: string,
    job: ImageJob,
    translate: Translator,
    signal: AbortSignal,
): Promise<DirectedOutcome> {
    async function translateFrom(sourceLang: Language): Promise<DirectedOutcome> {
        return { ...(await translate({ text, source: sourceLang, target: getOtherLanguage(sourceLang) }, { signal })), sourceLang };
    }

    const knownLanguage = job.isDirectionChosen ? job.sourceLang : detectLanguage(text);
    const outcome = await translateFrom(knownLanguage ?? job.sourceLang);
    if (knownLanguage || getCopiedFraction(text, outcome) <= MAX_COPIED_FRACTION) {
        return outcome;
    }
    const reverseOutcome = await translateFrom(getOtherLanguage(job.sourceLang));
    return getCopiedFraction(text, reverseOutcome) < getCopiedFraction(text, outcome) ? reverseOutcome : outcome;
}
