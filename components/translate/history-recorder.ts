import { addTranslation, historyCollection, updateTranslation } from '~/db/repositories/history.repository';
import type { Translation } from '~/db/schemas/translation';
import { ignoreWriteError } from '~/db/storage-error';
import { getOtherLanguage } from '~/modules/language';
import { isSingleWord } from '~/modules/lexicon/single-word';
import { classifyEdit, isOverwrite } from '~/modules/translate-session/classify-edit';
import type { CompletedTranslation } from '~/modules/translate-session/session-state';
import { createTaskQueue } from '~/utils/task-queue';

/**
 * Keeps one history item for a text that is being typed. A draft is an item that was saved automatically since the source box was last
 * emptied or overwritten; no other item is ever changed. Calls take effect in order.
 */
export interface HistoryRecorder {
    /**
     * Replaces the drafts that the text revises, or else adds an item. The rest of an erased text is added only when it is submitted.
     * Resolves to whether the history has the translation.
     */
    recordTranslation(translation: CompletedTranslation): Promise<boolean>;
    /** Takes each input event of the source box. */
    trackEdit(previousText: string, currentText: string): void;
    /** Keeps the drafts as they are. `savedText` is the text in the source box, when the history already has it. */
    finalizeDrafts(savedText?: string): void;
}

export function createHistoryRecorder(): HistoryRecorder {
    // The first word can have several: "Whet" proves to be a typing error, and not another word, only when "Wher" grows into "Where is".
    let drafts: Translation[] = [];
    let recordedText: string | undefined;
    const enqueueTask = createTaskQueue();

    async function writeTranslation({ input, outcome, isSubmitted }: CompletedTranslation): Promise<boolean> {
        const sourceText = input.text.trim();
        if (!isSubmitted && recordedText !== undefined && classifyEdit(recordedText, sourceText) === 'erasure') {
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
        const isWord = isSingleWord(sourceText);
        const candidates = isWord ? drafts.slice(-1) : drafts;
        const revisedIds = candidates.filter(draft => classifyEdit(draft.sourceText, sourceText) === 'revision').map(draft => draft.id);
        const updated = revisedIds.length > 0 ? await updateTranslation(revisedIds[0], fields) : undefined;
        const { translation, isDuplicate } = updated ?? (await addTranslation({ ...fields, mode: input.mode }));
        const supersededIds = revisedIds.filter(id => id !== translation.id);
        if (supersededIds.length > 0) {
            await historyCollection.deleteRecords(supersededIds);
        }

        // A submitted word is complete: "card" after "car" is another word.
        const isFinal = isDuplicate || (isSubmitted && isWord);
        const otherDrafts = drafts.filter(draft => isWord && isSingleWord(draft.sourceText) && !revisedIds.includes(draft.id));
        drafts = isFinal ? [] : [...otherDrafts, translation];
        recordedText = sourceText;
        return true;
    }

    function finalizeDrafts(savedText?: string): void {
        void enqueueTask(() => {
            drafts = [];
            recordedText = savedText?.trim();
        });
    }

    return {
        finalizeDrafts,

        async recordTranslation(translation) {
            return (await enqueueTask(() => writeTranslation(translation)).catch(ignoreWriteError)) ?? false;
        },

        trackEdit(previousText, currentText) {
            if (currentText.trim() === '') {
                finalizeDrafts();
            } else if (isOverwrite(previousText, currentText)) {
                void enqueueTask(() => {
                    drafts = [];
                });
            }
        },
    };
}
