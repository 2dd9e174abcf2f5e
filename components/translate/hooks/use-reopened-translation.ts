import useMemoizedFn from 'ahooks/lib/useMemoizedFn';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { historyCollection } from '~/db/repositories/history.repository';
import type { Translation } from '~/db/schemas/translation';

/** Calls `onReopen` with the history item that the route's `translationId` names, and clears that param so that it can be set again. */
export function useReopenedTranslation(onReopen: (translation: Translation) => void): void {
    const { translationId } = useLocalSearchParams<{ translationId?: string }>();

    const reopenTranslation = useMemoizedFn(async (id: string) => {
        const translation = await historyCollection.findRecord(id).catch(() => undefined);
        router.setParams({ translationId: undefined });
        if (translation) {
            onReopen(translation);
        }
    });

    useEffect(() => {
        if (translationId) {
            reopenTranslation(translationId);
        }
    }, [translationId, reopenTranslation]);
}
