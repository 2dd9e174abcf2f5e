import { addTranslation, updateTranslation } from '~/db/repositories/history.repository';
import { ignoreWriteError } from '~/db/storage-error';
import { getOtherLanguage } from '~/modules/language';
import { isSingleWord } from '~/modules/lexicon/single-word';
import { classifyEdit } from '~/modules/translate-session/classify-edit';
import type { CompletedTranslation } from '~/modules/translate-session/session-state';

/** Keeps one history item, the draft, for the text that the user is working on. Calls take effect in order. */
export interface HistoryRecorder {
    /**
     * Updates the draft for a revision of its text, and adds an item for another text. The rest of an erased text is added only when it
     * is submitted. Resolves to whether the history has the translation.
     */
    recordTranslation(translation: CompletedTranslation): Promise<boolean>;
    /** Keeps the draft's item as it is from now on. `savedText` is a text that stays in the source box and is already in the history. */
    finalizeDraft(savedText?: string): void;
}

export function createHistoryRecorder(): HistoryRecorder {
    let draftId: string | undefined;
    let recordedText: string | undefined;
    let queue: Promise<unknown> = Promise.resolve();

    async function writeTranslation({ input, outcome, isSubmitted }: CompletedTranslation): Promise<boolean> {
        const sourceText = input.text.trim();
        const editKind = recordedText === undefined ? 'replacement' : classifyEdit(recordedText, sourceText);
        if (editKind === 'erasure' && !isSubmitted) {
            return false;
        }
        const fields = {
            sourceLang: input.source,
            targetLang: getOtherLanguage(input.source),
            sourceText,
            resultText: outcome.result.trim(),
            engine: outcome.engine,
            isApproximate: outcome.isApproximate,
        };
        const updated = editKind === 'revision' && draftId ? await updateTranslation(draftId, fields) : undefined;
        const { translation, isDuplicate } = updated ?? (await addTranslation({ ...fields, mode: input.mode }));
        // A submitted word is complete: "card" after "car" is another word.
        const isFinal = isDuplicate || (isSubmitted && isSingleWord(sourceText));
        draftId = isFinal ? undefined : translation.id;
        recordedText = sourceText;
        return true;
    }

    return {
        async recordTranslation(translation) {
            const write = queue.then(() => writeTranslation(translation)).catch(ignoreWriteError);
            queue = write;
            return (await write) ?? false;
        },
        finalizeDraft(savedText) {
            queue = queue.then(() => {
                draftId = undefined;
                recordedText = savedText?.trim();
            });
        },
    };
}
