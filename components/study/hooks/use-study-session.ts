import useLockFn from 'ahooks/lib/useLockFn';
import { useState } from 'react';
import { gradeFavorite } from '~/db/repositories/favorites.repository';
import { ignoreWriteError } from '~/db/storage-error';
import type { Favorite } from '~/modules/favorites/favorite';
import { filterDueCards, selectSessionCards, type Grade } from '~/modules/flashcards/leitner';

interface SessionState {
    cards: Favorite[];
    /** The answers so far, in the order of `cards`. */
    grades: Grade[];
}

interface StudySession extends SessionState {
    /** Stores the answer to the current card and moves on. The card stays when the write fails. */
    answerCard(grade: Grade): Promise<void>;
    startSession(candidates: readonly Favorite[]): void;
}

function createSessionState(candidates: readonly Favorite[]): SessionState {
    return { cards: selectSessionCards(candidates), grades: [] };
}

/** Starts with the cards of `favorites` that are due on mount. */
export function useStudySession(favorites: readonly Favorite[]): StudySession {
    const [{ cards, grades }, setState] = useState(() => createSessionState(filterDueCards(favorites, new Date())));

    const answerCard = useLockFn((grade: Grade) =>
        gradeFavorite(cards[grades.length].id, grade).then(() => setState({ cards, grades: [...grades, grade] }), ignoreWriteError),
    );

    return { cards, grades, answerCard, startSession: candidates => setState(createSessionState(candidates)) };
}
