import type { TranslateRequest } from '~/modules/api/schemas/translate';
import { detectLanguage } from '~/modules/translator/detect-language';
import { matchesFormality } from '~/modules/translator/formality/detect-formality';
import { findLostNumbers } from '~/modules/translator/numbers/number-check';
import { foldText } from '~/utils/fold-text';
import type { TranslatedParagraph } from './prompt';

export type ReplyFault = 'echo' | 'answer' | 'commentary' | 'omission' | 'lost_number' | 'wrong_formality' | 'unrelated';

const MIN_SIMILARITY = 0.25;
const MIN_LENGTH_RATIO = 0.65;
const MAX_LENGTH_RATIO = 1.4;
const LENGTH_MARGIN = 10;
const COMMENTARY_MARKERS = [
    /translat|verta[al]/gi,
    /^(sure|certainly|of course|okay|zeker|natuurlijk|oké)[!,.]/gi,
    /\b(dutch|english|nederlands|engels)\b/gi,
    /:(?!\d)/g,
    /[([]/g,
    /[*`<]/g,
    /^["“‘„]/g,
    /\n\s*\n/g,
];

function countMatches(text: string, pattern: RegExp): number {
    return text.match(pattern)?.length ?? 0;
}

function collectTrigrams(text: string): Set<string> {
    const words = ` ${foldText(text)} `.replace(/[^\p{L}\p{N}]+/gu, ' ');
    return new Set(Array.from({ length: Math.max(words.length - 2, 1) }, (_, start) => words.slice(start, start + 3)));
}

/** Returns the Dice coefficient (0 to 1) of the texts' character trigrams. */
function computeSimilarity(first: string, second: string): number {
    const [firstTrigrams, secondTrigrams] = [first, second].map(collectTrigrams);
    const sharedCount = [...firstTrigrams].filter(trigram => secondTrigrams.has(trigram)).length;
    return (2 * sharedCount) / (firstTrigrams.size + secondTrigrams.size);
}

/** Checks the LLM's `reply` against the paragraph's source and its machine translation. Returns undefined for a usable reply. */
export function findReplyFault(
    reply: string,
    { source, translation }: TranslatedParagraph,
    request: TranslateRequest,
): ReplyFault | undefined {
    const similarity = computeSimilarity(reply, translation);
    const isAdded = (pattern: RegExp): boolean =>
        countMatches(reply, pattern) > Math.max(countMatches(source, pattern), countMatches(translation, pattern));

    if (computeSimilarity(reply, source) === 1 || detectLanguage(reply) === request.source) {
        return 'echo';
    }
    if ((source.includes('?') && !reply.includes('?')) || (source.endsWith('?') && !reply.endsWith('?'))) {
        return 'answer';
    }
    if (COMMENTARY_MARKERS.some(isAdded) || isAdded(/\n/g) || reply.length > translation.length * MAX_LENGTH_RATIO + LENGTH_MARGIN) {
        return 'commentary';
    }
    if (reply.length < (translation.length - LENGTH_MARGIN) * MIN_LENGTH_RATIO) {
        return 'omission';
    }
    if (findLostNumbers(source, reply, request.source).length > 0) {
        return 'lost_number';
    }
    if (request.target === 'nl' && !matchesFormality(reply, request.formality)) {
        return 'wrong_formality';
    }
    return similarity < MIN_SIMILARITY ? 'unrelated' : undefined;
}
