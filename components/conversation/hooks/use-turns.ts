import useMemoizedFn from 'ahooks/lib/useMemoizedFn';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { mergeTurns, saveTurns } from '~/db/repositories/conversations.repository';
import { addTranslation, updateTranslation } from '~/db/repositories/history.repository';
import type { Side, Turn } from '~/db/schemas/conversation';
import { getRequestFormality } from '~/db/schemas/settings';
import type { NewTranslation } from '~/db/schemas/translation';
import { ignoreWriteError } from '~/db/storage-error';
import { useSettings } from '~/hooks/use-settings';
import { useSpeaker } from '~/hooks/use-speaker';
import { useTranslator } from '~/hooks/use-translator';
import type { TranslationOutcome } from '~/modules/api/fallback-translator';
import { getOtherLanguage, type Language } from '~/modules/language';
import { createId } from '~/utils/create-id';

/** A turn on screen. `translated` is empty while it is being translated and after an error. */
export interface DisplayedTurn extends Turn {
    isTranslating?: boolean;
    error?: unknown;
}

export interface Turns {
    turns: DisplayedTurn[];
    addTurn(side: Side, lang: Language, original: string): void;
    /** Translates `turn` again, as `original`. */
    reviseTurn(turn: DisplayedTurn, original: string): void;
}

/** Returns the id of the history item, unless `turn` shares an earlier identical one. */
async function saveToHistory(turn: Turn, engine: NewTranslation['engine']): Promise<string | undefined> {
    const fields: NewTranslation = {
        sourceLang: turn.lang,
        targetLang: getOtherLanguage(turn.lang),
        sourceText: turn.original,
        resultText: turn.translated,
        mode: 'conversation',
        engine,
        isApproximate: turn.isApproximate,
    };
    const updated = turn.translationId === undefined ? undefined : await updateTranslation(turn.translationId, fields);
    const { translation, isDuplicate } = updated ?? (await addTranslation(fields));
    return isDuplicate ? undefined : translation.id;
}

/** Translates, speaks and stores the turns of a conversation. */
export function useTurns(conversationId: string, storedTurns: readonly Turn[] | undefined): Turns {
    const translate = useTranslator();
    const { speakText } = useSpeaker();
    const { settings } = useSettings();
    // The turns that are being translated, failed, or could not be stored.
    const [unsavedTurns, setUnsavedTurns] = useState<DisplayedTurn[]>([]);
    const turns = useMemo(() => mergeTurns<DisplayedTurn>(storedTurns ?? [], unsavedTurns), [storedTurns, unsavedTurns]);

    function showTurn(turn: DisplayedTurn): void {
        setUnsavedTurns(current => mergeTurns(current, [turn]));
    }

    async function completeTurn(untranslatedTurn: Turn, { result, isApproximate, engine }: TranslationOutcome): Promise<void> {
        const turn = { ...untranslatedTurn, translated: result, isApproximate };
        showTurn(turn);
        speakText(result, getOtherLanguage(turn.lang), { isAutomatic: true });
        if (engine === 'offline') {
            AccessibilityInfo.announceForAccessibility(result);
        }
        const translationId = await saveToHistory(turn, engine).catch(ignoreWriteError);
        await saveTurns(conversationId, [{ ...turn, translationId }]);
        setUnsavedTurns(current => current.filter(unsavedTurn => unsavedTurn !== turn));
    }

    function translateTurn(fields: Omit<Turn, 'translated' | 'isApproximate'>): void {
        const turn = { ...fields, translated: '', isApproximate: false };
        const formality = turn.lang === 'en' ? getRequestFormality(settings.formality) : undefined;
        showTurn({ ...turn, isTranslating: true });
        translate({ text: turn.original, source: turn.lang, target: getOtherLanguage(turn.lang), formality }).then(
            outcome => completeTurn(turn, outcome).catch(ignoreWriteError),
            (error: unknown) => showTurn({ ...turn, error }),
        );
    }

    const addTurn = useMemoizedFn((side: Side, lang: Language, original: string) =>
        translateTurn({ id: createId(), side, lang, original, at: new Date().toISOString() }),
    );
    const reviseTurn = useMemoizedFn(({ id, side, lang, at, translationId }: DisplayedTurn, original: string) =>
        translateTurn({ id, side, lang, at, translationId, original }),
    );

    return { turns, addTurn, reviseTurn };
}
