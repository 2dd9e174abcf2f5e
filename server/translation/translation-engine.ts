import type { SegmentLine, TranslateRequest } from '~/modules/api/schemas/translate';
import { getDirection } from '~/modules/language';
import type { Lexicon } from '~/modules/lexicon/lexicon';
import { translateText } from '~/modules/translator/translate-text';
import type { Capability } from '../capability';
import { createOverloadError } from '../http/http-error';
import type { TranslationPool } from './translation-pool';

/** Translates `request`, and passes the segments to `onLine` in order. */
export type TranslationEngine = (request: TranslateRequest, signal: AbortSignal, onLine: (line: SegmentLine) => void) => Promise<void>;

/** Returns the engine that uses the neural model, or the lexicon on a server that has no model. */
export function createMachineEngine(translation: Capability<TranslationPool>, dictionary: Capability<Lexicon>): TranslationEngine {
    return async (request, signal, onLine) => {
        if (translation.status === 'unavailable') {
            const result = await dictionary.getService().translateWordByWord(request);
            onLine({ index: 0, count: 1, result, sourceStart: 0, sourceEnd: request.text.length, engine: 'lexicon' });
            return;
        }
        const pool = translation.getService();
        if (pool.isFull()) {
            throw createOverloadError('translation');
        }
        const translateSentence = pool.createTranslator(getDirection(request.source), signal);
        await translateText(request, translateSentence, segment => onLine({ ...segment, engine: 'neural' }));
    };
}

export async function collectLines(engine: TranslationEngine, request: TranslateRequest, signal: AbortSignal): Promise<SegmentLine[]> {
    const lines: SegmentLine[] = [];
    await engine(request, signal, line => lines.push(line));
    return lines;
}

export function joinResults(lines: SegmentLine[]): string {
    return lines.map(line => line.result).join('');
}
