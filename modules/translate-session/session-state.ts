import type { TranslationOutcome } from '~/modules/api/fallback-translator';
import type { TranslatedSegment, TranslateRequest } from '~/modules/api/schemas/translate';
import type { Formality, Language } from '~/modules/language';

export interface SessionInput {
    text: string;
    source: Language;
    /** Undefined for Auto. */
    formality?: Formality;
    mode: 'text' | 'voice';
}

export interface SessionResult {
    request: TranslateRequest;
    segments: TranslatedSegment[];
    /** Undefined until the last segment has arrived. */
    outcome?: TranslationOutcome;
}

/** `pending` lasts from a change of the input to the first segment. In it, `result` and `error` still belong to the previous input. */
export type SessionStatus = 'empty' | 'too-long' | 'pending' | 'streaming' | 'done' | 'failed';

export interface SessionState {
    input: SessionInput;
    status: SessionStatus;
    result?: SessionResult;
    error?: unknown;
}

export interface CompletedTranslation {
    input: SessionInput;
    outcome: TranslationOutcome;
    /** True when the user asked for the translation, and false when a pause in typing started it. */
    isSubmitted: boolean;
}
