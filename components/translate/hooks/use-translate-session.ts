import useMemoizedFn from 'ahooks/lib/useMemoizedFn';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getRequestFormality, type Settings } from '~/db/schemas/settings';
import type { Translation } from '~/db/schemas/translation';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useIsPackInstalled } from '~/hooks/use-offline-pack';
import { useSettings } from '~/hooks/use-settings';
import { useSpeaker } from '~/hooks/use-speaker';
import { useTranslator } from '~/hooks/use-translator';
import { getLanguagePair, getOtherLanguage } from '~/modules/language';
import type { CompletedTranslation, SessionInput, SessionState } from '~/modules/translate-session/session-state';
import { createTranslateSession } from '~/modules/translate-session/translate-session';
import { createHistoryRecorder } from '../history-recorder';

export interface TranslateActions {
    editText(text: string): void;
    submitText(): void;
    /** Puts a pasted or spoken text in the source box and translates it. */
    replaceText(text: string, mode: SessionInput['mode']): void;
    /** Reverses the direction and keeps the text. */
    toggleDirection(): void;
    /** Reverses the direction, and replaces the history item of the translation in the wrong direction. */
    correctDirection(): void;
    /** Reverses the direction and moves the result into the source box. Without a current result, the text stays. */
    swapLanguages(): void;
    changeFormality(formality: Settings['formality']): void;
    /** Stores the result in an item that later edits leave unchanged. Resolves to whether it was stored. */
    saveResult(): Promise<boolean>;
    reopenTranslation(translation: Translation): void;
}

/** Connects a translate session to the settings, the history and auto-speak. */
export function useTranslateSession(): { state: SessionState; actions: TranslateActions } {
    const { settings, changeSettings } = useSettings();
    const { speakText } = useSpeaker();
    const translate = useTranslator();
    const isOnline = useIsOnline();
    const isPackInstalled = useIsPackInstalled();
    const defaultSource = getLanguagePair(settings.defaultDirection).source;
    const [recorder] = useState(createHistoryRecorder);

    const handleComplete = useMemoizedFn((translation: CompletedTranslation) => {
        recorder.recordTranslation(translation);
        if (settings.autoSpeak && translation.isSubmitted) {
            speakText(translation.outcome.result.trim(), getOtherLanguage(translation.input.source), { isAutomatic: true });
        }
    });

    const [session] = useState(() =>
        createTranslateSession({
            initialInput: { text: '', source: defaultSource, formality: getRequestFormality(settings.formality), mode: 'text' },
            translate,
            onComplete: handleComplete,
        }),
    );
    const state = useStore(session.store);
    const { input } = state;
    const target = getOtherLanguage(input.source);
    const outcome = state.status === 'done' ? state.result?.outcome : undefined;

    useEffect(() => session.cancelTranslation, [session]);

    useEffect(() => {
        if (isOnline || isPackInstalled) {
            session.retryIfDegraded();
        }
    }, [session, isOnline, isPackInstalled]);

    useEffect(() => {
        if (session.store.getState().status === 'empty') {
            session.submitInput({ source: defaultSource });
        }
    }, [session, defaultSource]);

    const actions: TranslateActions = {
        editText(text) {
            recorder.trackEdit(input.text, text);
            session.editText(text);
        },
        submitText() {
            session.submitInput();
        },
        replaceText(text, mode) {
            recorder.finalizeDrafts();
            session.submitInput({ text, mode });
        },
        toggleDirection() {
            recorder.finalizeDrafts();
            session.submitInput({ source: target });
        },
        correctDirection() {
            session.submitInput({ source: target });
        },
        swapLanguages() {
            recorder.finalizeDrafts();
            session.submitInput({ source: target, text: outcome?.result ?? input.text, mode: 'text' });
        },
        changeFormality(formality) {
            changeSettings({ formality });
            session.submitInput({ formality: getRequestFormality(formality) });
        },
        async saveResult() {
            const isSaved = outcome !== undefined && recorder.recordTranslation({ input, outcome, isSubmitted: true });
            recorder.finalizeDrafts(input.text);
            return isSaved;
        },
        reopenTranslation({ sourceText, sourceLang, resultText, engine, isApproximate }) {
            recorder.finalizeDrafts(sourceText);
            session.showTranslation({ text: sourceText, source: sourceLang, mode: 'text' }, { result: resultText, engine, isApproximate });
        },
    };
    return { state, actions };
}
