import { detectFormality } from '~/modules/translator/formality/detect-formality';
import { segmentText } from '~/modules/translator/segmentation/segment-text';
import { splitIntoChunks } from '~/modules/translator/segmentation/split-into-chunks';
import { MAX_TEXT_LENGTH, type TranslateRequest } from './schemas/translate';
import { hasErrorCode } from './service-error';
import type { TranslateOptions, TranslationService } from './translation-service';

export interface TranslationOutcome {
    result: string;
    engine: 'online' | 'offline';
    /** True for a word-by-word result. */
    isApproximate: boolean;
}

/** A retry or a fallback reports segments again: a segment replaces the earlier one with its `index`, and all after that. */
export type Translator = (request: TranslateRequest, options?: TranslateOptions) => Promise<TranslationOutcome>;

interface TranslatorDependencies {
    translateOnline: TranslationService['translate'];
    translateOffline: (request: TranslateRequest, options?: TranslateOptions) => Promise<Omit<TranslationOutcome, 'engine'>>;
    checkIsOnline: () => Promise<boolean>;
}

/** Creates a translator for text of any length. It uses the offline pack when there is no network or the backend fails. */
export function createFallbackTranslator({ translateOnline, translateOffline, checkIsOnline }: TranslatorDependencies): Translator {
    async function translateChunk(request: TranslateRequest, options: TranslateOptions): Promise<TranslationOutcome> {
        let onlineError: unknown;
        if (await checkIsOnline()) {
            try {
                const { result, engine } = await translateOnline(request, options);
                return { result, engine: 'online', isApproximate: engine === 'lexicon' };
            } catch (error) {
                if (hasErrorCode(error, 'cancelled')) {
                    throw error;
                }
                onlineError = error;
            }
        }
        try {
            return { ...(await translateOffline(request, options)), engine: 'offline' };
        } catch (error) {
            // While the phone has a network, the cause is the backend and not the missing pack.
            const isBackendFailure = onlineError !== undefined && hasErrorCode(error, 'pack_missing') && (await checkIsOnline());
            throw isBackendFailure ? onlineError : error;
        }
    }

    async function translateInChunks(request: TranslateRequest, { signal, onSegment }: TranslateOptions): Promise<TranslationOutcome> {
        const chunks = splitIntoChunks(request.text, request.source, MAX_TEXT_LENGTH);
        // A chunk's sentence count is the estimate of its segment count until its first segment arrives.
        const segmentCounts = chunks.map(chunk => Math.max(1, segmentText(chunk, request.source).sentences.length));
        const outcomes: TranslationOutcome[] = [];
        let { formality } = request;
        let indexOffset = 0;
        let sourceOffset = 0;

        for (const [chunkIndex, text] of chunks.entries()) {
            const reportSegment: TranslateOptions['onSegment'] = segment => {
                segmentCounts[chunkIndex] = segment.count;
                onSegment?.({
                    index: indexOffset + segment.index,
                    count: segmentCounts.reduce((sum, count) => sum + count),
                    result: segment.result,
                    sourceStart: sourceOffset + segment.sourceStart,
                    sourceEnd: sourceOffset + segment.sourceEnd,
                });
            };
            const outcome = await translateChunk({ ...request, text, formality }, { signal, onSegment: reportSegment });
            outcomes.push(outcome);
            if (request.target === 'nl') {
                // With Auto, the first chunk that addresses the reader sets the form for the rest.
                formality ??= detectFormality(outcome.result);
            }
            indexOffset += segmentCounts[chunkIndex];
            sourceOffset += text.length;
        }

        return {
            result: outcomes.map(outcome => outcome.result).join(''),
            engine: outcomes.some(outcome => outcome.engine === 'offline') ? 'offline' : 'online',
            isApproximate: outcomes.some(outcome => outcome.isApproximate),
        };
    }

    return (request, options = {}) =>
        request.text.length > MAX_TEXT_LENGTH ? translateInChunks(request, options) : translateChunk(request, options);
}
