import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertDialog } from '~/components/ui/alert-dialog';
import type { ComposerState } from './hooks/use-composer';

interface UnsentTextGuardProps {
    hasUnsentText: boolean;
    composer: ComposerState;
}

/** Handles going back: it closes an open composer first, and asks before unsent text is lost. */
export function UnsentTextGuard({ hasUnsentText, composer }: UnsentTextGuardProps): ReactNode {
    const { t } = useTranslation('conversation');
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction>();

    usePreventRemove(hasUnsentText || composer.target !== undefined, ({ data }) => {
        if (composer.target) {
            composer.closeComposer();
        } else {
            setBlockedAction(data.action);
        }
    });

    function leaveScreen(action: NavigationAction): void {
        setBlockedAction(undefined);
        navigation.dispatch(action);
    }

    return (
        blockedAction && (
            <AlertDialog
                isDestructive
                title={t('leave.title')}
                message={t('leave.message')}
                confirmLabel={t('leave.confirm')}
                onConfirm={() => leaveScreen(blockedAction)}
                onCancel={() => setBlockedAction(undefined)}
            />
        )
    );
}
