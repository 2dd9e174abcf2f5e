import { useState } from 'react';
import type { Language } from '~/modules/language';
import type { DisplayedTurn } from './use-turns';

export interface ComposerTarget {
    /** The half that is typing. */
    lang: Language;
    /** Set when the text replaces that of an earlier turn. */
    correctedTurn?: DisplayedTurn;
}

export interface ComposerState {
    /** Undefined while nobody is typing. */
    target?: ComposerTarget;
    text: string;
    /** Each half's unsent new message. */
    drafts: Record<Language, string>;
    openComposer(target: ComposerTarget): void;
    changeText(text: string): void;
    /** Keeps the text for the next time that the same target is opened. */
    closeComposer(): void;
    /** Closes the composer and forgets its text. */
    resetComposer(): void;
}

export function useComposer(): ComposerState {
    const [target, setTarget] = useState<ComposerTarget>();
    // By the id of the corrected turn, or by language for a new message.
    const [texts, setTexts] = useState<Record<string, string | undefined>>({});
    const textKey = target?.correctedTurn?.id ?? target?.lang ?? '';

    function setText(text: string | undefined): void {
        setTexts(current => ({ ...current, [textKey]: text }));
    }

    return {
        target,
        text: texts[textKey] ?? target?.correctedTurn?.original ?? '',
        drafts: { en: texts.en?.trim() ?? '', nl: texts.nl?.trim() ?? '' },
        openComposer: setTarget,
        changeText: setText,
        closeComposer: () => setTarget(undefined),
        resetComposer() {
            setText(undefined);
            setTarget(undefined);
        },
    };
}
