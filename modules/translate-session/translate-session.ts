import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TranslationOutcome, Translator } from '~/modules/api/fallback-translator';
import { MAX_TEXT_LENGTH, type TranslatedSegment, type TranslateRequest } from '~/modules/api/schemas/translate';
import { hasErrorCode } from '~/modules/api/service-error';
import { getOtherLanguage } from '~/modules/language';
import { alignSentences } from './align-sentences';
import type { CompletedTranslation, SessionInput, SessionState } from './session-state';

export const TYPING_DELAY_MS = 600;
export const PREPARING_RETRY_DELAY_MS = 2000;
/** Anything but whitespace and format characters, such as a zero-width space or a soft hyphen. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

/** The input and result of the Translate screen. Each change cancels the translation before it, so a late response changes nothing. */
export interface TranslateSession {
    store: StoreApi<SessionState>;
    /** Translates after TYPING_DELAY_MS without another change. */
    editText(text: string): void;
    /** Applies `changes` and translates at once. */
    submitInput(changes?: Partial<SessionInput>): void;
    /** Translates again after a failure or an approximate result. */
    retryIfDegraded(): void;
    /** Shows a translation without making a request. */
    showTranslation(changes: Partial<SessionInput>, outcome: TranslationOutcome): void;
    cancelTranslation(): void;
}

interface SessionOptions {
    initialInput: SessionInput;
    translate: Translator;
    onComplete: (translation: CompletedTranslation) => void;
}

function createRequest({ text, source, formality }: SessionInput): TranslateRequest {
    return { text, source, target: getOtherLanguage(source), formality: source === 'en' ? formality : undefined };
}

export function createTranslateSession({ initialInput, translate, onComplete }: SessionOptions): TranslateSession {
    const store = createStore<SessionState>(() => ({ input: initialInput, status: 'empty' }));
    let controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function cancelTranslation(): void {
        clearTimeout(timer);
        controller.abort();
        controller = new AbortController();
    }

    async function runTranslation(isSubmitted: boolean): Promise<void> {
        const { signal } = controller;
        const { input } = store.getState();
        const request = createRequest(input);
        let segments: TranslatedSegment[] = [];

        function showSegment(segment: TranslatedSegment): void {
            segments = [...segments.slice(0, segment.index), segment];
            // The last segment is shown with the outcome, so that a one-sentence result replaces the previous one in a single step.
            if (!signal.aborted && segments.length < segment.count) {
                store.setState({ status: 'streaming', result: { request, segments }, error: undefined });
            }
        }

        try {
            const outcome = await translate(request, { signal, onSegment: showSegment });
            if (!signal.aborted) {
                store.setState({ status: 'done', result: { request, segments, outcome }, error: undefined });
                onComplete({ input, outcome, isSubmitted });
            }
        } catch (error) {
            if (signal.aborted) {
                return;
            }
            store.setState({ status: 'failed', result: undefined, error });
            if (hasErrorCode(error, 'preparing')) {
                timer = setTimeout(() => runTranslation(isSubmitted), PREPARING_RETRY_DELAY_MS);
            }
        }
    }

    /** Returns whether the changed input can be translated. */
    function changeInput(changes: Partial<SessionInput>): boolean {
        cancelTranslation();
        const input = { ...store.getState().input, ...changes };
        const isTooLong = input.text.length > MAX_TEXT_LENGTH;
        if (isTooLong || !VISIBLE_CHARACTER.test(input.text)) {
            store.setState({ input, status: isTooLong ? 'too-long' : 'empty', result: undefined, error: undefined });
            return false;
        }
        store.setState({ input, status: 'pending' });
        return true;
    }

    return {
        store,
        cancelTranslation,

        editText(text) {
            if (changeInput({ text, mode: 'text' })) {
                timer = setTimeout(() => runTranslation(false), TYPING_DELAY_MS);
            }
        },

        submitInput(changes = {}) {
            if (changeInput(changes)) {
                runTranslation(true);
            }
        },

        retryIfDegraded() {
            const { status, result } = store.getState();
            const isDegraded = status === 'failed' || (status === 'done' && result?.outcome?.isApproximate);
            if (isDegraded && changeInput({})) {
                runTranslation(false);
            }
        },

        showTranslation(changes, outcome) {
            cancelTranslation();
            const input = { ...store.getState().input, ...changes };
            const request = createRequest(input);
            store.setState({
                input,
                status: 'done',
                result: { request, segments: alignSentences(request, outcome.result), outcome },
                error: undefined,
            });
        },
    };
}
