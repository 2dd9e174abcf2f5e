import { buildDirectoryOnce } from '../resources/build-directory';
import type { ServerContext } from '../server-context';
import { LANGUAGE_DATA_VERSION, unpackLanguageData } from './language-data';
import { OcrService, type OcrLimits } from './ocr-service';

/** A full queue of pages is done within the 15 s that the app waits. */
const DEFAULT_LIMITS: OcrLimits = { maxQueueLength: 4, taskTimeoutMs: 30_000, idleTimeoutMs: 30_000 };

export async function prepareOcr(context: ServerContext, limits: Partial<OcrLimits> = {}): Promise<OcrService> {
    const languageDirectory = await buildDirectoryOnce(
        { name: 'ocr-languages', cacheKey: LANGUAGE_DATA_VERSION, writeFiles: unpackLanguageData },
        context,
    );
    const service = new OcrService(languageDirectory, { ...DEFAULT_LIMITS, ...limits }, context.logger);
    context.shutdownSignal.addEventListener('abort', () => service.stopRecognizer());
    return service;
}
