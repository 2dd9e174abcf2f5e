import type { TranslateRequest } from '~/modules/api/schemas/translate';
import type { TranslateOptions } from '~/modules/api/translation-service';
import { getDirection, type Language } from '~/modules/language';
import { isSingleWord } from '~/modules/lexicon/single-word';
import { alignSentences } from '~/modules/translate-session/align-sentences';
import { matchesFormality } from '~/modules/translator/formality/detect-formality';
import { isGlossaryPhrase } from '~/modules/translator/glossary/glossary';
import { translateText } from '~/modules/translator/translate-text';
import { throwIfAborted } from './cancellation';
import type { OpenedPack } from './open-pack';

export interface OfflineTranslation {
    result: string;
    /** True for a word-by-word result. */
    isApproximate: boolean;
}

/** Returns the history's results for `sourceText` that are not approximate, newest first. */
export type FindEarlierResults = (sourceText: string, sourceLang: Language) => Promise<string[]>;

export interface OfflineSources extends OpenedPack {
    findEarlierResults: FindEarlierResults;
}

/** Returns the first translation of the whole `request.text` that the pack, then the history, has in the requested form of address. */
async function findStoredTranslation(
    request: TranslateRequest,
    { lexicon, findEarlierResults }: OfflineSources,
): Promise<string | undefined> {
    const { text, source, target, formality } = request;
    const lookups = await Promise.allSettled([
        isSingleWord(text) ? lexicon.translateWord(request) : lexicon.findSentencePair(request),
        findEarlierResults(text, source),
    ]);
    // An unreadable shard or history must not keep the model from translating.
    const candidates = lookups.flatMap(lookup => (lookup.status === 'fulfilled' ? (lookup.value ?? []) : []));
    return candidates.find(candidate => target !== 'nl' || matchesFormality(candidate, formality));
}

/** Returns undefined when the text needs the model and the model cannot run. A text of glossary entries does not need it. */
async function runPipeline(
    request: TranslateRequest,
    { engine }: OpenedPack,
    { signal, onSegment }: TranslateOptions,
): Promise<string | undefined> {
    const translateSentence = engine?.createTranslator(getDirection(request.source), signal) ?? rejectWithoutModel;
    try {
        return await translateText(request, translateSentence, onSegment);
    } catch (error) {
        throwIfAborted(signal);
        if (engine) {
            console.warn('The offline model failed, so the text is translated word by word', error);
        }
        return undefined;
    }
}

function rejectWithoutModel(): Promise<never> {
    return Promise.reject(new Error('No neural model is available'));
}

/**
 * Tries the glossary, the pack's dictionary or sentence pairs, the history, the neural model, and word by word, in that order.
 * When the model fails after some sentences, `onSegment` starts again at index 0.
 */
export async function translateOffline(
    request: TranslateRequest,
    sources: OfflineSources,
    options: TranslateOptions = {},
): Promise<OfflineTranslation> {
    const text = request.text.trim();
    // The pipeline answers a glossary entry without the model, exactly as it does on the server.
    const storedTranslation = isGlossaryPhrase(text, request.source)
        ? undefined
        : await findStoredTranslation({ ...request, text }, sources);
    throwIfAborted(options.signal);
    if (storedTranslation !== undefined) {
        const result = request.text.replace(text, () => storedTranslation);
        alignSentences(request, result).forEach(segment => options.onSegment?.(segment));
        return { result, isApproximate: false };
    }

    const pipelineResult = await runPipeline(request, sources, options);
    if (pipelineResult !== undefined) {
        return { result: pipelineResult, isApproximate: false };
    }

    const result = await sources.lexicon.translateWordByWord(request, options.onSegment);
    throwIfAborted(options.signal);
    return { result, isApproximate: true };
}
