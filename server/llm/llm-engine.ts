import { hasLetters } from '~/modules/translator/letter-case';
import { collectLines, type TranslationEngine } from '../translation/translation-engine';
import type { LlmClient } from './llm-client';
import { getParagraphSource, mergeIntoParagraphs } from './paragraphs';
import { buildMessages, type TranslatedParagraph } from './prompt';
import { findReplyFault } from './validate-reply';

/** The LLM's time for all paragraphs of a request. It leaves room inside the app's 15 s timeout. */
const TIME_BUDGET_MS = 8000;
const REASONING_BLOCK = /^\s*<think>[\s\S]*?<\/think>/;

/**
 * Returns the engine that prefers the LLM's translation of each paragraph. The machine translation takes a fraction of the LLM's time, and
 * is computed beforehand: each reply is validated against it, and it replaces a reply that is missing or faulty.
 */
export function createLlmEngine(client: LlmClient, machineEngine: TranslationEngine): TranslationEngine {
    return async (request, signal, onLine) => {
        if (request.skipLlm || client.isSuspended || !hasLetters(request.text)) {
            return machineEngine(request, signal, onLine);
        }
        const deadline = Date.now() + TIME_BUDGET_MS;
        const paragraphs = mergeIntoParagraphs(request.text, await collectLines(machineEngine, request, signal));
        let previous: TranslatedParagraph | undefined;

        for (const paragraph of paragraphs) {
            const source = getParagraphSource(request.text, paragraphs, paragraph.index).trim();
            const fallback = { source, translation: paragraph.result.trim() };
            const content = await client.completeChat(buildMessages(request, source, previous), {
                signal,
                timeoutMs: deadline - Date.now(),
            });
            const reply = content?.replace(REASONING_BLOCK, '').trim();
            if (reply && !findReplyFault(reply, fallback, request)) {
                onLine({ ...paragraph, result: paragraph.result.replace(fallback.translation, () => reply), engine: 'llm' });
                previous = { source, translation: reply };
            } else {
                onLine(paragraph);
                previous = fallback;
            }
        }
    };
}
